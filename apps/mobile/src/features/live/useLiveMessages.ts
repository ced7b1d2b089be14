import { useEffect, useMemo, useRef, useState } from 'react';

import { api } from '../../api/api';
import { removeCachedEntity } from '../../api/cachedEntities';
import type { LiveMessage, LiveSession, LiveStream, ServerEvent } from '../../api/generated';
import { usePagedItems } from '../../components/PagedList';
import { useServerEvents } from '../../hooks/useServerEvents';
import { useAppDispatch } from '../../store/hooks';

export const MAX_MESSAGE_COUNT = 200;
const HISTORY_PAGE_SIZE = 50;
/** A quiet room renders a message at once; a busy one renders once per interval. */
const FLUSH_INTERVAL_MS = 300;

interface ReceivedMessage {
  message: LiveMessage;
  receivedAt: number;
}

export function getStreamMessage(event: ServerEvent, stream: LiveStream): LiveMessage | undefined {
  if (stream === 'stage') return event.type === 'live.stage' ? event.message : undefined;
  return event.type === 'live.chat' || event.type === 'live.gift' ? event.message : undefined;
}

/** Returns one stream's history and the messages received since, oldest first. */
export function useLiveMessages(session: LiveSession, stream: LiveStream) {
  const dispatch = useAppDispatch();
  const query = api.useLiveMessagesInfiniteQuery({
    id: session.id,
    stream,
    limit: HISTORY_PAGE_SIZE,
  });
  const history = usePagedItems(query);
  const buffer = useRef<ReceivedMessage[]>([]);
  const [received, setReceived] = useState<ReceivedMessage[]>([]);
  const flushTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  function flushBuffer() {
    if (flushTimer.current !== undefined) return;
    const flushedMessages = buffer.current;
    setReceived(flushedMessages);
    flushTimer.current = setTimeout(() => {
      flushTimer.current = undefined;
      if (buffer.current !== flushedMessages) flushBuffer();
    }, FLUSH_INTERVAL_MS);
  }

  useServerEvents((event) => {
    const message = getStreamMessage(event, stream);
    if (message?.sessionId === session.id) {
      buffer.current = [...buffer.current, { message, receivedAt: Date.now() }].slice(
        -MAX_MESSAGE_COUNT,
      );
      flushBuffer();
    } else if (event.type === 'live.delete') {
      buffer.current = buffer.current.filter((entry) => entry.message.id !== event.messageId);
      flushBuffer();
      dispatch(removeCachedEntity(event.messageId));
    }
  });

  useEffect(
    () => () => {
      clearTimeout(flushTimer.current);
      flushTimer.current = undefined;
    },
    [],
  );

  // The history supersedes what arrived before its request, such as a newly blocked user's messages.
  const [historyRequestedAt, setHistoryRequestedAt] = useState<number>();
  if (query.isSuccess && !query.isFetching && query.startedTimeStamp !== historyRequestedAt)
    setHistoryRequestedAt(query.startedTimeStamp);

  const isLive = session.state === 'live';
  const messages = useMemo(() => {
    const newMessages = received
      .filter(({ receivedAt }) => receivedAt >= (historyRequestedAt ?? 0))
      .map(({ message }) => message);
    const messagesById = new Map(
      [...history]
        .reverse()
        .concat(newMessages)
        .map((message) => [message.id, message]),
    );
    return [...messagesById.values()].slice(isLive ? -MAX_MESSAGE_COUNT : 0);
  }, [history, received, historyRequestedAt, isLive]);

  return { query, messages };
}
