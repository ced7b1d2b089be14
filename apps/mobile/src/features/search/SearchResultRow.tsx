import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { SearchKind } from '../../api/generated';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { SectionTitle } from '../../components/SectionTitle';
import { GUTTER, spacing } from '../../theme/tokens';
import { CommunityRow } from '../communityList/CommunityRow';
import { ContributionRow } from '../contribution/ContributionRow';
import { LiveSessionRow } from '../live/LiveSessionRow';
import { PersonRow } from '../people/PersonRow';
import type { SearchRow } from './searchRows';

interface SearchResultRowProps {
  row: SearchRow;
  onSelectKind: (kind: SearchKind) => void;
}

export function SearchResultRow({ row, onSelectKind }: SearchResultRowProps) {
  const { t } = useTranslation();
  if (row.contribution) return <ContributionRow contribution={row.contribution} />;
  if (row.person) return <PersonRow person={row.person} />;
  if (row.community) return <CommunityRow community={row.community} />;
  if (row.liveSession) return <LiveSessionRow session={row.liveSession} />;

  const title = t(`search.tabs.${row.kind}`);
  return (
    <Row wrap justify="space-between" style={styles.sectionTitle}>
      <SectionTitle>{title}</SectionTitle>
      <Button
        variant="text"
        size="pill"
        label={t('search.seeAll')}
        accessibilityLabel={t('search.seeAllOfKind', { kind: title })}
        onPress={() => onSelectKind(row.kind)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ sectionTitle: { paddingLeft: GUTTER, paddingTop: spacing.xs } });
