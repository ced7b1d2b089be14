import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { InlineError } from '../../components/ErrorState';
import { PagedRows } from '../../components/PagedList';
import { SectionTitle } from '../../components/SectionTitle';
import { useNavigator } from '../../navigation/useNavigator';
import { GUTTER, spacing } from '../../theme/tokens';
import { CommunityRow } from '../communityList/CommunityRow';
import { JoinedCommunityRow } from './JoinedCommunityRow';
import { type OverviewRow, useOverviewRows } from './useOverviewRows';

const getItemType = (row: OverviewRow) => (row.community ? row.section : 'title');
const renderItem = ({ item }: { item: OverviewRow }) => <OverviewItem {...item} />;

/** The viewer's communities, their pending requests and their suggestions. */
export function CommunityOverview() {
  const { t } = useTranslation();
  const { openScreen } = useNavigator();
  const { rows, query, onRefresh } = useOverviewRows();
  // PagedRows reports a failed first page only while it has no rows.
  const hasSuggestionsError = rows.length > 0 && !query.currentData && query.isError;
  return (
    <PagedRows
      rows={rows}
      query={query}
      onRefresh={onRefresh}
      header={
        hasSuggestionsError && (
          <InlineError
            message={t('community.overview.suggestionsFailed')}
            onRetry={query.refetch}
          />
        )
      }
      getItemType={getItemType}
      renderItem={renderItem}
      empty={
        <EmptyState
          icon="account-group-outline"
          title={t('community.overview.emptyTitle')}
          description={t('community.suggested.emptyDescription')}
          action={{ label: t('community.create'), onPress: () => openScreen('CreateCommunity') }}
        />
      }
    />
  );
}

function OverviewItem({ section, community }: OverviewRow) {
  const { t } = useTranslation();
  if (!community) {
    return (
      <View style={styles.sectionTitle}>
        <SectionTitle>{t(`community.overview.${section}`)}</SectionTitle>
      </View>
    );
  }
  if (section === 'joined') return <JoinedCommunityRow community={community} />;
  return <CommunityRow community={community} />;
}

const styles = StyleSheet.create({
  sectionTitle: { paddingHorizontal: GUTTER, paddingTop: spacing.xl, paddingBottom: spacing.xs },
});
