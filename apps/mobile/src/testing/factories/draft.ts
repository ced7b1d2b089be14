import {
  type ContributionValues,
  createEmptyValues,
} from '../../features/create/contributionValues';
import type { Draft } from '../../features/create/draftsSlice';

export function buildDraft(values: Partial<ContributionValues> = {}): Draft {
  return {
    id: crypto.randomUUID(),
    values: {
      ...createEmptyValues(values.type ?? 'question'),
      title: 'Which loft insulation?',
      ...values,
    },
    updatedAt: new Date().toISOString(),
  };
}
