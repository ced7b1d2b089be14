import type { TFunction } from 'i18next';

import type { Message, Thread, UserSummary } from '../../api/generated';
import { collapseWhitespace } from '../richText/plainText';

/** Returns the other person in a two-person thread, unless their account is deleted. */
export function getPeer(thread: Thread): UserSummary | undefined {
  return thread.kind === 'group' ? undefined : thread.members[0]?.user;
}

export function getThreadTitle(t: TFunction, thread: Thread): string {
  return thread.name ?? getPeer(thread)?.displayName ?? t('messaging.deletedAccount');
}

/** Returns a message as one paragraph. A message without text has a contribution or a photo. */
export function getMessageExcerpt(t: TFunction, message: Pick<Message, 'body' | 'contributionId'>) {
  if (message.body !== '') return collapseWhitespace(message.body);
  return t(message.contributionId ? 'messaging.preview.contribution' : 'messaging.preview.photo');
}

export function getThreadPreview(t: TFunction, thread: Thread, viewerId: string): string {
  const { kind, inviter, lastMessage } = thread;
  if (kind === 'group' && inviter)
    return t('messaging.request.group', { name: inviter.displayName });
  if (!lastMessage) return t('messaging.preview.empty');

  const text = getMessageExcerpt(t, lastMessage);
  if (lastMessage.sender.id === viewerId) return t('messaging.preview.own', { text });
  return kind === 'group' ? `${lastMessage.sender.displayName}: ${text}` : text;
}
