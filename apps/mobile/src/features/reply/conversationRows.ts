import type { TFunction } from 'i18next';

import type { Contribution, Reply } from '../../api/generated';

interface SectionTitleRow {
  id: string;
  title: string;
}

export type ConversationRow = Reply | SectionTitleRow;

function buildSection(id: string, title: string, replies: Reply[]): ConversationRow[] {
  return replies.length > 0 ? [{ id, title }, ...replies] : [];
}

/** Groups replies under their section titles, with a challenge's entries first. */
export function buildConversationRows(
  t: TFunction,
  { type, replyCount: count }: Contribution,
  replies: Reply[],
): ConversationRow[] {
  if (type === 'question')
    return buildSection('replies', t('reply.answers.title', { count }), replies);
  if (type !== 'challenge')
    return buildSection('replies', t('contribution.replyCount', { count }), replies);

  const entries = replies.filter((reply) => reply.isEntry);
  const otherReplies = replies.filter((reply) => !reply.isEntry);
  return [
    ...buildSection('entries', t('reply.entries'), entries),
    ...buildSection('replies', t('reply.replies.title'), otherReplies),
  ];
}
