import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { api } from '../../api/api';
import type { Thread } from '../../api/generated';
import { EmptyState } from '../../components/EmptyState';
import { Divider } from '../../components/Layout';
import { PagedList, usePagedItems } from '../../components/PagedList';
import { RowHighlight } from '../../components/RowHighlight';
import { Text } from '../../components/Text';
import { useIsOpenInPane } from '../../navigation/useIsOpenInPane';
import { GUTTER, spacing } from '../../theme/tokens';
import { RequestActions } from './RequestActions';
import { ThreadRow } from './ThreadRow';

export function RequestList() {
  const { t } = useTranslation();
  const query = api.useThreadsInfiniteQuery({ state: 'requested' });
  const hasRequests = usePagedItems(query).length > 0;
  return (
    <PagedList
      query={query}
      header={
        hasRequests && (
          <Text variant="caption" color="textTertiary" style={styles.hint}>
            {t('messaging.request.listHint')}
          </Text>
        )
      }
      renderItem={({ item }) => <RequestRow thread={item} />}
      empty={
        <EmptyState
          icon="message-question-outline"
          title={t('messaging.request.empty.title')}
          description={t('messaging.request.empty.description')}
        />
      }
    />
  );
}

function RequestRow({ thread }: { thread: Thread }) {
  const isOpen = useIsOpenInPane(thread.id);
  return (
    <>
      <ThreadRow thread={thread} />
      <View style={styles.actions}>
        {isOpen && <RowHighlight />}
        <RequestActions key={thread.id} thread={thread} />
      </View>
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: GUTTER, paddingTop: spacing.lg, paddingBottom: spacing.sm },
  actions: { paddingHorizontal: GUTTER, paddingBottom: spacing.md },
});
