import type { UserSummary } from '../../api/generated';

/** A room has space only for the first word of a name. */
export function getFirstName({ displayName }: UserSummary): string {
  return displayName.split(' ')[0] ?? displayName;
}
