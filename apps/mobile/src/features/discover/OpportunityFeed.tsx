import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { api } from '../../api/api';
import { EmptyState } from '../../components/EmptyState';
import { Card } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { useNavigator } from '../../navigation/useNavigator';
import { GUTTER, spacing } from '../../theme/tokens';
import { ContributionList } from '../contribution/ContributionList';
import { CONTRIBUTION_ICONS } from '../contribution/contributionTypes';
import { type OpportunityFilter, OpportunityFilterStrip } from './OpportunityFilterStrip';

export function OpportunityFeed() {
  const { t } = useTranslation();
  const { openScreen } = useNavigator();
  const [filter, setFilter] = useState<OpportunityFilter>({});
  const query = api.useOpportunitiesInfiniteQuery(filter);
  const isFiltered = filter.kind !== undefined || filter.skill !== undefined;
  const emptyKey = isFiltered ? 'noMatches' : 'empty';

  const header = (
    <>
      <Card paddingHorizontal="md" paddingVertical="xs" style={styles.card}>
        <ListRow
          icon={CONTRIBUTION_ICONS.opportunity}
          title={t('discover.opportunities.own.title')}
          subtitle={t('discover.opportunities.own.subtitle')}
          onPress={() => openScreen('OwnOpportunities')}
        />
      </Card>
      <OpportunityFilterStrip filter={filter} onChange={setFilter} />
    </>
  );
  const empty = (
    <EmptyState
      icon={isFiltered ? 'filter-variant' : CONTRIBUTION_ICONS.opportunity}
      title={t(`discover.opportunities.${emptyKey}.title`)}
      description={t(`discover.opportunities.${emptyKey}.description`)}
      action={{
        label: t(`discover.opportunities.${emptyKey}.action`),
        onPress: () =>
          isFiltered ? setFilter({}) : openScreen('Compose', { type: 'opportunity' }),
      }}
    />
  );
  return <ContributionList query={query} header={header} empty={empty} />;
}

const styles = StyleSheet.create({ card: { margin: GUTTER, marginBottom: spacing.xs } });
