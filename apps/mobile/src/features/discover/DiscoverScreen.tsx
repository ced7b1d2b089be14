import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../components/Screen';
import { SearchButton } from '../../components/SearchField';
import { TabPanels } from '../../components/TabPanels';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import type { DiscoverSegment, ScreenProps } from '../../navigation/routes';
import { useNavigator } from '../../navigation/useNavigator';
import { GUTTER, spacing } from '../../theme/tokens';
import { SuggestedCommunityList } from '../communityList/SuggestedCommunityList';
import { LiveSessionList } from '../live/LiveSessionList';
import { FollowingFeed } from './FollowingFeed';
import { ForYouFeed } from './ForYouFeed';
import { OpportunityFeed } from './OpportunityFeed';
import { SuggestedPeople } from './SuggestedPeople';

const SEGMENTS: DiscoverSegment[] = [
  'forYou',
  'following',
  'people',
  'communities',
  'opportunities',
  'live',
];

export function DiscoverScreen({ route }: ScreenProps<'Discover'>) {
  const { t } = useTranslation();
  const { openScreen, openTab } = useNavigator();
  const segment = route.params?.segment ?? 'forYou';

  const header = (
    <>
      <View style={styles.search}>
        <SearchButton label={t('search.placeholder')} onPress={() => openScreen('Search')} />
      </View>
      <UnderlineTabs
        tabs={SEGMENTS.map((key) => ({ key, label: t(`discover.segments.${key}`) }))}
        selectedKey={segment}
        onSelect={(key) => openTab('Discover', { segment: key })}
      />
    </>
  );
  return (
    <Screen header={header}>
      <TabPanels
        selectedKey={segment}
        panels={{
          forYou: <ForYouFeed isSelected={segment === 'forYou'} />,
          following: <FollowingFeed />,
          people: <SuggestedPeople />,
          communities: <SuggestedCommunityList />,
          opportunities: <OpportunityFeed />,
          live: <LiveSessionList />,
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: GUTTER, paddingTop: spacing.sm } });
