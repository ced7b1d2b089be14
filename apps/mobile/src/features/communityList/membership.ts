import type { Community } from '../../api/generated';

export function isActiveMember({ membership }: Community): boolean {
  return membership?.state === 'active';
}

export function isOwner({ membership }: Community): boolean {
  return membership?.role === 'owner';
}

export function canModerate(community: Community): boolean {
  return isOwner(community) || community.membership?.role === 'moderator';
}

export function canReadContent(community: Community): boolean {
  return community.visibility === 'public' || isActiveMember(community);
}

/** Whether joining files a request. A removed member needs approval in a public community too. */
export function requiresApproval({ visibility, membership }: Community): boolean {
  return visibility === 'private' || membership?.state === 'removed';
}
