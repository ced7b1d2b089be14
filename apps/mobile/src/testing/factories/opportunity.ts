import type { Contribution, Opportunity, OpportunityResponse } from '../../api/generated';
import { buildContribution } from './contribution';
import { buildUser } from './user';

export function buildOpportunity(
  opportunity: Partial<Opportunity> = {},
  overrides: Partial<Contribution> = {},
): Contribution {
  return buildContribution({
    type: 'opportunity',
    title: 'Survey our village hall',
    tags: ['surveying'],
    opportunity: {
      kind: 'need',
      skills: ['surveying'],
      state: 'open',
      responseCount: 0,
      ...opportunity,
    },
    ...overrides,
  });
}

export function buildOpportunityResponse(
  overrides: Partial<OpportunityResponse> = {},
): OpportunityResponse {
  return {
    id: crypto.randomUUID(),
    responder: buildUser(),
    completedCollaborationCount: 10,
    message: 'I can come on the 23rd.',
    state: 'pending',
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}
