import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import type { ScreenProps } from '../../navigation/routes';
import { ModeratedPostList } from './ModeratedPostList';
import { QueuedReportList } from './QueuedReportList';

const TAB_KEYS = ['queue', 'posts'] as const;

export function ModerationQueueScreen({ route }: ScreenProps<'ModerationQueue'>) {
  const { t } = useTranslation();
  const { communityId } = route.params;
  const [tabKey, setTabKey] = useState<(typeof TAB_KEYS)[number]>('queue');
  const tabs = TAB_KEYS.map((key) => ({ key, label: t(`moderation.${key}.tab`) }));
  return (
    <Screen title={t('moderation.queue.title')}>
      <UnderlineTabs tabs={tabs} selectedKey={tabKey} onSelect={setTabKey} />
      {tabKey === 'queue' ? (
        <QueuedReportList communityId={communityId} />
      ) : (
        <ModeratedPostList communityId={communityId} />
      )}
    </Screen>
  );
}
