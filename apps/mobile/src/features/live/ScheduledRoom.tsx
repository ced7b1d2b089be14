import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import type { LiveRoom, UserSummary } from '../../api/generated';
import { Button } from '../../components/Button';
import { Card } from '../../components/Layout';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import { UserLine } from '../../components/UserLine';
import { useAccount } from '../../hooks/useAccount';
import { useRequest } from '../../hooks/useRequest';
import { useFormat } from '../../i18n/useFormat';
import { FollowButton } from '../people/FollowButton';
import { ReminderPrompt } from './ReminderPrompt';
import { formatClock, useSecondsUntil } from './useSecondsUntil';

const SECONDS_PER_DAY = 86_400;

export function ScheduledRoom({ room: { session, role } }: { room: LiveRoom }) {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <Text role="heading" variant="display">
        {session.title}
      </Text>
      <Countdown scheduledAt={session.scheduledAt} />
      {role === 'host' ? (
        <HostControls sessionId={session.id} />
      ) : (
        <ReminderControls host={session.host} />
      )}
      <Text variant="caption" color="textTertiary">
        {t('live.explanation')}
      </Text>
    </ScrollContent>
  );
}

function Countdown({ scheduledAt }: { scheduledAt: string }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const seconds = useSecondsUntil(scheduledAt);
  return (
    <Card align="center" gap="sm" padding="xxl">
      <Text variant="overline" color="textTertiary">
        {t(seconds > 0 ? 'live.scheduled.startsIn' : 'live.scheduled.waiting')}
      </Text>
      <Text variant="numericDisplay" color="live" isCentered>
        {seconds > SECONDS_PER_DAY
          ? t('live.scheduled.days', { count: Math.round(seconds / SECONDS_PER_DAY) })
          : formatClock(seconds)}
      </Text>
      <Text color="textSecondary">{formatDateTime(scheduledAt)}</Text>
    </Card>
  );
}

function HostControls({ sessionId }: { sessionId: string }) {
  const { t } = useTranslation();
  const runRequest = useRequest();
  const [startSession, { isLoading }] = api.useStartLiveSessionMutation();
  return (
    <>
      <Button
        icon="access-point"
        label={t('live.start')}
        isLoading={isLoading}
        onPress={() => void runRequest(() => startSession({ id: sessionId }).unwrap())}
      />
      <Text color="textSecondary">{t('live.scheduled.hostHint')}</Text>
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
