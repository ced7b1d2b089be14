import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { LiveMessage, LiveRoom, LiveStream } from '../../api/generated';
import { ChatList, type ChatListRef } from '../../components/ChatList';
import { InlineError } from '../../components/ErrorState';
import { Column } from '../../components/Layout';
import { SectionTitle } from '../../components/SectionTitle';
import { Skeleton, SkeletonLine } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useServerEvents } from '../../hooks/useServerEvents';
import { getFirstName } from './firstName';
import { LiveMessageRow } from './LiveMessageRow';
import { ParticipantSheet } from './ParticipantSheet';
import { getStreamMessage, useLiveMessages } from './useLiveMessages';

interface MessageStreamProps {
  room: LiveRoom;
  stream: LiveStream;
  hasTitle: boolean;
}

/** The stage or the chat of a room. */
export function MessageStream({ room, stream, hasTitle }: MessageStreamProps) {
  const { t } = useTranslation();
  const account = useAccount();
  const isVisible = useIsScreenVisible();
  const listRef = useRef<ChatListRef>(null);
  const { query, messages } = useLiveMessages(room.session, stream);
  const [selectedMessage, setSelectedMessage] = useState<LiveMessage | null>(null);
  // While the user reads earlier messages, new ones would push those out of the bounded list.
  const [frozenMessages, setFrozenMessages] = useState<LiveMessage[]>();
  const isLive = room.session.state === 'live';

  useServerEvents((event) => {
    const message = getStreamMessage(event, stream);
    if (message?.user.id === account.id) listRef.current?.scrollToBottom();
    // The chat can be faster than speech, so a screen reader follows only the stage.
    else if (message?.kind === 'stage' && isVisible)
      AccessibilityInfo.announceForAccessibility(`${getFirstName(message.user)}: ${message.body}`);
    if (event.type === 'live.delete')
      setFrozenMessages((frozen) => frozen?.filter(({ id }) => id !== event.messageId));
  });

  function renderPlaceholder() {
    if (query.currentData)
      return (
        <Text color="textTertiary">{t(isLive ? `live.${stream}.empty` : 'live.ended.empty')}</Text>
      );
    if (query.error)
      return <InlineError message={t('common.loadFailed')} onRetry={query.refetch} />;
    return (
      <Skeleton>
        <SkeletonLine />
      </Skeleton>
    );
  }

  return (
    <Column flex={1} testID={`live-${stream}`}>
      {hasTitle && (
        <Column paddingHorizontal="lg" paddingVertical="xs">
          <SectionTitle>{t(`live.${stream}.title`)}</SectionTitle>
        </Column>
      )}
      {messages.length === 0 ? (
        <Column paddingHorizontal="lg" paddingVertical="xs">
          {renderPlaceholder()}
        </Column>
      ) : (
        <ChatList
          ref={listRef}
          rows={isLive ? (frozenMessages ?? messages) : messages}
          query={isLive ? undefined : query}
          isTopAligned
          getItemType={({ kind }) => kind}
          onScrolledUpChange={(isScrolledUp) =>
            setFrozenMessages((frozen) => (isScrolledUp ? (frozen ?? messages) : undefined))
          }
          renderItem={({ item }) => (
            <LiveMessageRow
              message={item}
              isFromHost={item.user.id === room.session.host.id}
              onSelect={setSelectedMessage}
            />
          )}
        />
      )}
      {selectedMessage && (
        <ParticipantSheet
          room={room}
          user={selectedMessage.user}
          message={selectedMessage}
          onClose={() => setSelectedMessage(null)}
        />
      )}
    </Column>
  );
}
