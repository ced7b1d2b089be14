import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { TabPanels } from '../../components/TabPanels';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import type { InboxSegment, ScreenProps } from '../../navigation/routes';
import { useNavigator } from '../../navigation/useNavigator';
import { ActivityList } from '../activity/ActivityList';
import { RequestList } from '../messaging/RequestList';
import { ThreadList } from '../messaging/ThreadList';
import { useUnreadCounts } from './useUnreadCounts';

const SEGMENTS: InboxSegment[] = ['messages', 'activity', 'requests'];

export function InboxScreen({ route }: ScreenProps<'Inbox'>) {
  const { t } = useTranslation();
  const { openScreen, openTab } = useNavigator();
  const unreadCounts = useUnreadCounts();
  const selectedSegment = route.params?.segment ?? 'messages';

  return (
    <Screen
      title={t('common.tabs.Inbox')}
      leading={null}
      trailing={
        <IconButton
          icon="pencil-outline"
          label={t('messaging.newMessage')}
          onPress={() => openScreen('NewThread')}
        />
      }
    >
      <UnderlineTabs
        tabs={SEGMENTS.map((key) => ({
          key,
          label: t(`messaging.segments.${key}`),
          badgeCount: unreadCounts[key],
        }))}
        selectedKey={selectedSegment}
        onSelect={(segment) => openTab('Inbox', { segment })}
      />
      <TabPanels
        selectedKey={selectedSegment}
        panels={{
          messages: <ThreadList />,
          activity: <ActivityList isSelected={selectedSegment === 'activity'} />,
          requests: <RequestList />,
        }}
      />
    </Screen>
  );
}
