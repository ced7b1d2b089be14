import type { ListRenderItem } from '@shopify/flash-list';
import { type RefObject, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { api } from '../../api/api';
import type { Contribution, Reply } from '../../api/generated';
import { EmptyState } from '../../components/EmptyState';
import { type PagedListProps, PagedRows, usePagedItems } from '../../components/PagedList';
import { SectionTitle } from '../../components/SectionTitle';
import { useAccount } from '../../hooks/useAccount';
import { GUTTER, spacing } from '../../theme/tokens';
import { buildConversationRows, type ConversationRow } from './conversationRows';
import { ReplyComposer, type ReplyComposerHandle } from './ReplyComposer';
import { ReplyRow } from './ReplyRow';
import { useRowScroll } from './useRowScroll';

interface ConversationProps extends Pick<
  PagedListProps<Reply>,
  'header' | 'onRefresh' | 'onScroll'
> {
  contribution: Contribution;
  composerRef: RefObject<ReplyComposerHandle | null>;
}

const getRowType = (row: ConversationRow) => ('title' in row ? 'title' : 'reply');

/** The replies to an unlocked contribution, between `header` and the composer. */
export function Conversation({ contribution, composerRef, ...listProps }: ConversationProps) {
  const { t } = useTranslation();
  const query = api.useRepliesInfiniteQuery({ id: contribution.id });
  const replies = usePagedItems(query);
  const rows = useMemo(
    () => buildConversationRows(t, contribution, replies),
    [t, contribution, replies],
  );
  const { listRef, scrollToRow } = useRowScroll(rows);

  const renderItem = useCallback<ListRenderItem<ConversationRow>>(
    ({ item }) =>
      'title' in item ? (
        <View style={styles.sectionTitle}>
          <SectionTitle>{item.title}</SectionTitle>
        </View>
      ) : (
        <ReplyRow reply={item} contribution={contribution} composerRef={composerRef} />
      ),
    [contribution, composerRef],
  );

  return (
    <>
      <PagedRows
        {...listProps}
        listRef={listRef}
        query={query}
        rows={rows}
        renderItem={renderItem}
        getItemType={getRowType}
        empty={<NoReplies contribution={contribution} />}
      />
      {contribution.state !== 'removed' && (
        <ReplyComposer ref={composerRef} contribution={contribution} onCreated={scrollToRow} />
      )}
    </>
  );
}

function NoReplies({ contribution }: { contribution: Contribution }) {
  const { t } = useTranslation();
  const isOwn = useAccount().id === contribution.author.id;
  const kind = contribution.type === 'question' ? 'answers' : 'replies';
  if (contribution.state === 'removed') return null;
  return (
    <EmptyState
      icon="message-outline"
      title={t(`reply.${kind}.emptyTitle`)}
      description={t(
        isOwn ? `reply.${kind}.ownEmptyDescription` : `reply.${kind}.emptyDescription`,
      )}
    />
  );
}

const styles = StyleSheet.create({
  sectionTitle: { paddingHorizontal: GUTTER, paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
