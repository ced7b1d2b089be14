import { type Ref, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import { isServerError } from '../../api/errors';
import type { Thread } from '../../api/generated';
import { ChatList, type ChatListRef } from '../../components/ChatList';
import { EmptyState } from '../../components/EmptyState';
import { InlineError } from '../../components/ErrorState';
import { usePagedItems } from '../../components/PagedList';
import { ScrollContent } from '../../components/ScrollContent';
import { useAccount } from '../../hooks/useAccount';
import { buildMessageItems } from './messageItems';
import { MessageRow } from './MessageRow';
import { MessagesSkeleton } from './MessagesSkeleton';
import { useMarkThreadRead } from './useMarkThreadRead';
import { useMessageAnnouncements } from './useMessageAnnouncements';
import { useQueuedMessages } from './useQueuedMessages';

export function MessageList({ thread, listRef }: { thread: Thread; listRef: Ref<ChatListRef> }) {
  const { t } = useTranslation();
  const viewerId = useAccount().id;
  const query = api.useMessagesInfiniteQuery({ id: thread.id });
  const loadedMessages = usePagedItems(query);
  const queuedMessages = useQueuedMessages(thread.id);
  const hasFailed = query.error !== undefined;
  const items = useMemo(() => {
    // The thread's last message can be newer than the cached pages, or the only one on the device.
    const messages = hasFailed ? loadedMessages.concat(thread.lastMessage ?? []) : loadedMessages;
    return buildMessageItems(thread, messages, queuedMessages, viewerId);
  }, [thread, loadedMessages, hasFailed, queuedMessages, viewerId]);
  useMarkThreadRead(thread, loadedMessages);
  useMessageAnnouncements(thread.id);

  if (!query.currentData && !hasFailed && items.length === 0) return <MessagesSkeleton />;
  return (
    <>
      {hasFailed && (isServerError(query.error) || !query.currentData) && (
        <InlineError message={t('messaging.loadFailed')} onRetry={query.refetch} />
      )}
      {query.currentData && items.length === 0 ? (
        <ScrollContent>
          <EmptyState
            icon="hand-wave-outline"
            title={t('messaging.emptyThread.title')}
            description={t(`messaging.emptyThread.${thread.kind}`)}
          />
        </ScrollContent>
      ) : (
        <ChatList
          ref={listRef}
          rows={items}
          query={query}
          renderItem={({ item }) => <MessageRow message={item} />}
          getItemType={({ isOwn }) => (isOwn ? 'own' : 'received')}
        />
      )}
    </>
  );
}
