import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Contribution } from '../../api/generated';
import { UserLine } from '../../components/UserLine';
import { useFormat } from '../../i18n/useFormat';
import { describeType } from './contributionText';
import { useRemainingMinutes } from './useRemainingMinutes';

const MINUTES_PER_HOUR = 60;
const HOURS_PER_DAY = 24;

function describeDuration(t: TFunction, minutes: number): string {
  if (minutes < MINUTES_PER_HOUR) return t('contribution.duration.minutes', { count: minutes });
  const hours = Math.round(minutes / MINUTES_PER_HOUR);
  if (hours < HOURS_PER_DAY) return t('contribution.duration.hours', { count: hours });
  return t('contribution.duration.days', { count: Math.round(hours / HOURS_PER_DAY) });
}

interface AuthorLineProps {
  contribution: Contribution;
  /** The part of the caption that the screen already states. */
  omittedPart?: 'type' | 'community';
  /** Controls at the end of the line. */
  children?: ReactNode;
}

/** The author, with a caption such as "Question · Home Energy · 2h". */
export function AuthorLine({ contribution, omittedPart, children }: AuthorLineProps) {
  const { t } = useTranslation();
  const { formatAge } = useFormat();
  const remainingMinutes = useRemainingMinutes(contribution);
  const { type, stepCount, readingMinutes } = contribution;

  function describeTiming() {
    if (type === 'guide')
      return t('contribution.guide.length', { count: stepCount, minutes: readingMinutes });
    if (type !== 'poll' && type !== 'challenge') return formatAge(contribution.createdAt);
    return remainingMinutes === 0
      ? t(`contribution.${type}.ended`)
      : t(`contribution.${type}.endsIn`, { duration: describeDuration(t, remainingMinutes) });
  }

  const captionParts = [
    omittedPart !== 'type' && describeType(t, contribution),
    omittedPart !== 'community' && contribution.community?.name,
    contribution.audience === 'followers' && t('contribution.followersOnly'),
    describeTiming(),
    contribution.editedAt && t('contribution.edited'),
  ];
  return (
    <UserLine user={contribution.author} caption={captionParts.filter(Boolean).join(' · ')}>
      {children}
    </UserLine>
  );
}
