import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import type { LiveRoom, LiveSession, UserSummary } from '../../api/generated';
import { Button } from '../../components/Button';
import { IconDisc } from '../../components/IconDisc';
import { Card } from '../../components/Layout';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import { UserLine } from '../../components/UserLine';
import { useAccount } from '../../hooks/useAccount';
import { useRequest } from '../../hooks/useRequest';
import { useFormat } from '../../i18n/useFormat';
import { FollowButton } from '../people/FollowButton';
import { LiveShareSheet } from './LiveShareSheet';
import { ReminderPrompt } from './ReminderPrompt';
import { formatClock, useSecondsUntil } from './useSecondsUntil';

const SECONDS_PER_DAY = 86_400;
/** A longer title uses the smaller style, which keeps the main action on a small screen. */
const MAX_DISPLAY_TITLE_LENGTH = 40;

export function ScheduledRoom({ room: { session, role } }: { room: LiveRoom }) {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <Text
        role="heading"
        variant={session.title.length > MAX_DISPLAY_TITLE_LENGTH ? 'title' : 'display'}
      >
        {session.title}
      </Text>
      <Countdown scheduledAt={session.scheduledAt} isHost={role === 'host'} />
      {role === 'host' ? (
        <HostControls session={session} />
      ) : (
        <ReminderControls host={session.host} />
      )}
      <Text variant="caption" color="textTertiary">
        {t('live.explanation')}
      </Text>
    </ScrollContent>
  );
}

function Countdown({ scheduledAt, isHost }: { scheduledAt: string; isHost: boolean }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const seconds = useSecondsUntil(scheduledAt);
  return (
    <Card align="center" gap="sm" padding="xxl">
      {seconds > 0 ? (
        <>
          <Text variant="overline" color="textTertiary">
            {t('live.scheduled.startsIn')}
          </Text>
          <Text variant="numericDisplay" color="live" numberOfLines={1} adjustsFontSizeToFit>
            {seconds > SECONDS_PER_DAY
              ? t('live.scheduled.days', { count: Math.round(seconds / SECONDS_PER_DAY) })
              : formatClock(seconds)}
          </Text>
        </>
      ) : (
        <>
          <IconDisc icon="timer-sand" color="live" />
          <Text variant="title" isCentered>
            {t(isHost ? 'live.scheduled.due' : 'live.scheduled.waiting')}
          </Text>
        </>
      )}
      <Text color="textSecondary">{formatDateTime(scheduledAt)}</Text>
    </Card>
  );
}

function HostControls({ session }: { session: LiveSession }) {
  const { t } = useTranslation();
  const runRequest = useRequest();
  const [startSession, { isLoading }] = api.useStartLiveSessionMutation();
  const [isShareSheetOpen, setIsShareSheetOpen] = useState(false);
  return (
    <>
      <Button
        icon="access-point"
        label={t('live.start')}
        isLoading={isLoading}
        onPress={() => void runRequest(() => startSession({ id: session.id }).unwrap())}
      />
      <Button
        variant="outline"
        icon="export-variant"
        label={t('live.share.invite')}
        onPress={() => setIsShareSheetOpen(true)}
      />
      <Text color="textSecondary">{t('live.scheduled.hostHint')}</Text>
      {isShareSheetOpen && (
        <LiveShareSheet session={session} onClose={() => setIsShareSheetOpen(false)} />
      )}
    </>
  );
}

/** Reminders go to the host's followers. */
function ReminderControls({ host }: { host: UserSummary }) {
  const { t } = useTranslation();
  const isMuted = useAccount().mutedKinds.includes('live_reminder');
  const { currentData: profile } = api.useGetProfileQuery({ id: host.id });
  return (
    <>
      <UserLine
        user={host}
        caption={t(profile?.isFollowed === false ? 'live.scheduled.followHint' : 'live.role.host')}
      >
        {profile && <FollowButton user={profile} />}
      </UserLine>
      {profile?.isFollowed && !isMuted && <ReminderPrompt />}
    </>
  );
}
