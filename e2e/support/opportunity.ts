import { randomUUID } from 'node:crypto';

import type {
  Contribution,
  OpportunityInput,
  OpportunityResponse,
} from '../../apps/mobile/src/api/generated';
import type { Member } from './member';

export function publishOpportunity(poster: Member, input: Partial<OpportunityInput> = {}) {
  return poster.sendRequest<Contribution>('POST', '/opportunities', {
    id: randomUUID(),
    kind: 'need',
    title: 'Survey our village hall for heat loss',
    body: 'One Saturday morning. We have the ladder; you bring the thermal camera.',
    skills: ['retrofit', 'surveying'],
    audience: 'public',
    ...input,
  });
}

export function createResponse(responder: Member, opportunityId: string, message: string) {
  return responder.sendRequest<OpportunityResponse>(
    'POST',
    `/opportunities/${opportunityId}/responses`,
    { id: randomUUID(), message },
  );
}
