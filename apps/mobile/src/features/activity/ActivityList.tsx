import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { api } from '../../api/api';
import { EmptyState } from '../../components/EmptyState';
import { PagedRows, usePagedItems } from '../../components/PagedList';
import { SectionTitle } from '../../components/SectionTitle';
import { useNavigator } from '../../navigation/useNavigator';
import { GUTTER, spacing } from '../../theme/tokens';
import { ActivityRow } from './ActivityRow';
import { buildActivityRows } from './activitySections';
import { useMarkActivityRead } from './useMarkActivityRead';

/** `isSelected` is false while the list is mounted behind another segment of the Inbox. */
export function ActivityList({ isSelected }: { isSelected: boolean }) {
  const { t } = useTranslation();
  const { openScreen } = useNavigator();
  const query = api.useActivityInfiniteQuery({});
  const items = usePagedItems(query);
  const rows = useMemo(() => buildActivityRows(items), [items]);
  const [lastOpenedId, setLastOpenedId] = useState<string>();
  useMarkActivityRead(items, isSelected);

  return (
    <PagedRows
      query={query}
      rows={rows}
      getItemType={(row) => ('kind' in row ? 'item' : 'title')}
      renderItem={({ item: row }) =>
        'kind' in row ? (
          <ActivityRow item={row} isLastOpened={row.id === lastOpenedId} onOpen={setLastOpenedId} />
        ) : (
          <View style={styles.title}>
            <SectionTitle>{t(`activity.section.${row.id}`)}</SectionTitle>
          </View>
        )
      }
      empty={
        <EmptyState
          icon="bell-outline"
          title={t('activity.empty.title')}
          description={t('activity.empty.description')}
          action={{ label: t('activity.empty.action'), onPress: () => openScreen('Create') }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: GUTTER, paddingTop: spacing.lg, paddingBottom: spacing.xs },
});
