import { randomUUID } from 'node:crypto';

import type {
  Community,
  CommunityInput,
  CommunityPage,
  ContributionInput,
  MembershipUpdate,
  ReportInput,
} from '../../apps/mobile/src/api/generated';
import type { Member } from './member';

export function createCommunity(owner: Member, input: Partial<CommunityInput> = {}) {
  return owner.sendRequest<Community>('POST', '/communities', {
    id: randomUUID(),
    name: 'Bookbinders’ Bench',
    category: 'profession',
    description: 'Paper, thread and glue, from people who bind for a living.',
    visibility: 'public',
    ...input,
  });
}

/** Returns a community that `member` has joined or asked to join. */
export async function findOwnCommunity(member: Member, name: string): Promise<Community> {
  const { items } = await member.sendRequest<CommunityPage>('GET', '/me/communities');
  const community = items.find((item) => item.name === name);
  if (!community) throw new Error(`user ${member.account.handle} has no community named "${name}"`);
  return community;
}

/** Joins a public community, or files a request to a private one. */
export function joinCommunity(member: Member, community: Community) {
  return member.sendRequest<Community>('POST', `/communities/${community.id}/join`);
}

export function updateMembership(
  moderator: Member,
  community: Community,
  member: Member,
  update: MembershipUpdate,
) {
  return moderator.sendRequest(
    'PUT',
    `/communities/${community.id}/members/${member.account.id}`,
    update,
  );
}

export function publishInCommunity(
  author: Member,
  community: Community,
  input: Partial<ContributionInput>,
) {
  return author.publishContribution({ audience: 'community', communityId: community.id, ...input });
}

/** Reports a contribution as a scam unless `input` says otherwise. Returns the report's id. */
export async function createReport(
  reporter: Member,
  targetId: string,
  input: Partial<ReportInput> = {},
): Promise<string> {
  const id = randomUUID();
  await reporter.sendRequest('POST', '/reports', {
    id,
    targetType: 'contribution',
    targetId,
    reason: 'scam',
    ...input,
  });
  return id;
}
