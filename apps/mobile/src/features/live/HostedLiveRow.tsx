import type { LiveSession } from '../../api/generated';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { useNavigator } from '../../navigation/useNavigator';
import { useSessionSummary } from './useSessionSummary';

const STATE_ICONS = {
  live: { icon: 'access-point', iconColor: 'live' },
  scheduled: { icon: 'calendar-clock-outline', iconColor: 'live' },
  ended: { icon: 'text-box-outline', iconColor: 'accent' },
  cancelled: { icon: 'calendar-remove-outline', iconColor: 'textTertiary' },
} as const;

export function HostedLiveRow({ session }: { session: LiveSession }) {
  const { openScreen } = useNavigator();
  const summary = useSessionSummary(session);

  return (
    <Column paddingHorizontal="lg">
      <ListRow
        {...STATE_ICONS[session.state]}
        title={session.title}
        subtitle={summary}
        onPress={() => openScreen('LiveRoom', { id: session.id })}
      />
    </Column>
  );
}
