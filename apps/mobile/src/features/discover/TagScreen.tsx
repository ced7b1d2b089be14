import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { TabPanels } from '../../components/TabPanels';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import type { ScreenProps } from '../../navigation/routes';
import { TagFeed } from './TagFeed';
import { TagHeader } from './TagHeader';
import { TagPeople } from './TagPeople';

const TABS = ['latest', 'unanswered', 'people'] as const;

export function TagScreen({ route }: ScreenProps<'Tag'>) {
  const { t } = useTranslation();
  const { tag } = route.params;
  const [selectedTab, setSelectedTab] = useState<(typeof TABS)[number]>('latest');
  return (
    <Screen header={<TagHeader tag={tag} />}>
      <UnderlineTabs
        tabs={TABS.map((key) => ({ key, label: t(`discover.tag.${key}.label`) }))}
        selectedKey={selectedTab}
        onSelect={setSelectedTab}
      />
      <TabPanels
        selectedKey={selectedTab}
        panels={{
          latest: <TagFeed tag={tag} feed="latest" />,
          unanswered: <TagFeed tag={tag} feed="unanswered" />,
          people: <TagPeople tag={tag} onShowQuestions={() => setSelectedTab('unanswered')} />,
        }}
      />
    </Screen>
  );
}
