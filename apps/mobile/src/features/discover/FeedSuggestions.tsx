import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { api } from '../../api/api';
import { EmptyState } from '../../components/EmptyState';
import { useTabIndex } from '../../components/InertView';
import { useRefreshControl } from '../../components/useRefreshControl';
import { spacing } from '../../theme/tokens';
import { CommunityRow } from '../communityList/CommunityRow';
import { PersonRow } from '../people/PersonRow';
import { SuggestionSection } from './SuggestionSection';

/**
 * The limit also gives these queries their own cache entries, so opening the People or Communities
 * segment does not refetch them and drop the rows that the viewer has picked.
 */
const SUGGESTION_PAGE = { limit: 3 };

/** For you's empty state. `onRefresh` is also called on pull-to-refresh. */
export function FeedSuggestions({ onRefresh }: { onRefresh: () => unknown }) {
  const { t } = useTranslation();
  const tabIndex = useTabIndex();
  const peopleQuery = api.useSuggestedPeopleInfiniteQuery(SUGGESTION_PAGE);
  const communitiesQuery = api.useSuggestedCommunitiesInfiniteQuery(SUGGESTION_PAGE);
  const refreshControl = useRefreshControl(() =>
    Promise.all([peopleQuery.refetch(), communitiesQuery.refetch(), onRefresh()]),
  );
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={tabIndex}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    >
      <EmptyState
        icon="compass-outline"
        title={t('discover.suggestions.title')}
        description={t('discover.suggestions.description')}
      />
      <SuggestionSection
        title={t('discover.suggestions.people')}
        nextPageLabel={t('discover.suggestions.morePeople')}
        query={peopleQuery}
        renderItem={(person) => <PersonRow person={person} />}
      />
      <SuggestionSection
        title={t('discover.suggestions.communities')}
        nextPageLabel={t('discover.suggestions.moreCommunities')}
        query={communitiesQuery}
        renderItem={(community) => <CommunityRow community={community} />}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: spacing.xl } });
