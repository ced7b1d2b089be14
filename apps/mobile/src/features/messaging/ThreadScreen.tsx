import { useRef } from 'react';

import { api } from '../../api/api';
import type { ChatListRef } from '../../components/ChatList';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { CollaborationCard } from './CollaborationCard';
import { MessageList } from './MessageList';
import { MessagesSkeleton } from './MessagesSkeleton';
import { ThreadFooter } from './ThreadFooter';
import { ThreadHeader } from './ThreadHeader';

export function ThreadScreen({ route }: ScreenProps<'Thread'>) {
  const query = api.useGetThreadQuery({ id: route.params.id });
  const listRef = useRef<ChatListRef>(null);
  return (
    <Screen
      header={query.currentData && <ThreadHeader thread={query.currentData} />}
      footer={
        query.currentData && (
          <ThreadFooter
            thread={query.currentData}
            onSend={() => listRef.current?.scrollToBottom()}
          />
        )
      }
    >
      <QueryView query={query} skeleton={<MessagesSkeleton />}>
        {(thread) => (
          <>
            {thread.opportunity && <CollaborationCard opportunity={thread.opportunity} />}
            <MessageList thread={thread} listRef={listRef} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
