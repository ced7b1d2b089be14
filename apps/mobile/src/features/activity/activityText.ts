import type { TFunction } from 'i18next';

import type { Activity, GiftName } from '../../api/generated';
import type { useFormat } from '../../i18n/useFormat';
import { collapseWhitespace } from '../richText/plainText';
import { ACTIVITY_KINDS } from './activityKinds';

/** The currency of every `amountMinor` in Activity. */
const EARNINGS_CURRENCY = 'USD';
const GIFT_NAMES: GiftName[] = ['thanks', 'coffee', 'bouquet', 'trophy'];

/** Returns the i18next context that selects a variant of the kind's sentence. */
function getSentenceContext({ kind, note, liveSession, contribution }: Activity) {
  if (kind === 'role_changed') return note;
  if (kind === 'live_reminder') return liveSession?.state;
  if (kind === 'reply') return contribution?.type;
  return undefined;
}

export function getActivitySentence(
  t: TFunction,
  { formatTime, formatMoney }: ReturnType<typeof useFormat>,
  item: Activity,
): string {
  const { kind, liveSession, otherActorCount } = item;
  const target = kind === 'helpful_mark' && item.replyId ? 'reply' : item.contribution?.type;
  const giftName = GIFT_NAMES.find((name) => name === item.note);
  return t(`activity.sentence.${otherActorCount > 0 ? 'helpful_mark_group' : kind}`, {
    context: getSentenceContext(item),
    count: otherActorCount,
    name: item.actor?.displayName ?? t('activity.unknownActor'),
    community: item.community?.name ?? t('activity.unknownCommunity'),
    target: t(`activity.target.${target ?? 'text'}`),
    gift: giftName ? t(`common.giftName.${giftName}`) : item.note,
    time: liveSession && formatTime(liveSession.scheduledAt),
    amount: formatMoney(item.amountMinor, EARNINGS_CURRENCY),
  });
}

/** Returns the title or the excerpt that identifies an item's source. */
export function getActivityExcerpt({ kind, replyExcerpt, contribution, liveSession }: Activity) {
  const replyText = kind === 'accepted_answer' ? undefined : replyExcerpt;
  return collapseWhitespace(replyText ?? contribution?.excerpt ?? liveSession?.title ?? '');
}

/** Returns a decision's reason or a payout's reference. Other notes are part of the sentence. */
export function getActivityNote({ kind, note }: Activity): string | undefined {
  return kind === 'gift' || ACTIVITY_KINDS[kind].topic === 'community' ? undefined : note;
}
