import dayjs from 'dayjs';

import type { Message, Thread, UserSummary } from '../../api/generated';
import type { QueuedMessage } from './messageQueueSlice';

/** A message that follows a longer pause gets a separator with its day and time. */
const SEPARATOR_GAP_MINUTES = 30;

type StoredOrQueuedMessage = QueuedMessage & Partial<Message>;

/** A message with everything that its row shows. */
export interface MessageItem extends StoredOrQueuedMessage {
  isOwn: boolean;
  isLast: boolean;
  hasSeparator: boolean;
  /** Whether the message starts a series from one sender. */
  isFirstInSeries: boolean;
  /** Set for other people's messages in a group. */
  groupSender?: UserSummary;
  status?: 'failed' | 'sending' | 'sent' | 'read';
  /** Set for the viewer's messages in a group. */
  readerCount?: number;
}

function needsSeparator(message: StoredOrQueuedMessage, previous?: StoredOrQueuedMessage): boolean {
  const createdAt = dayjs(message.createdAt);
  return (
    !previous ||
    !createdAt.isSame(previous.createdAt, 'day') ||
    createdAt.diff(previous.createdAt, 'minute') > SEPARATOR_GAP_MINUTES
  );
}

/** Returns the rows of a thread, oldest first, with its queued messages at the end. */
export function buildMessageItems(
  thread: Thread,
  storedMessages: Message[],
  queuedMessages: QueuedMessage[],
  viewerId: string,
): MessageItem[] {
  const storedById = new Map(storedMessages.map((message) => [message.id, message]));
  const messages: StoredOrQueuedMessage[] = [
    ...[...storedById.values()].sort((first, second) => first.sequence - second.sequence),
    // A message's event can arrive before the response that takes it off the queue.
    ...queuedMessages.filter(({ id }) => !storedById.has(id)),
  ];
  const isGroup = thread.kind === 'group';
  const getSenderId = (message?: StoredOrQueuedMessage) => message?.sender?.id ?? viewerId;
  const countReaders = ({ sequence = Infinity }: StoredOrQueuedMessage) =>
    thread.members.filter(({ readSequence }) => readSequence >= sequence).length;

  const statuses = messages.map((message): MessageItem['status'] => {
    if (getSenderId(message) !== viewerId) return undefined;
    if (message.error !== undefined) return 'failed';
    if (message.sequence === undefined) return 'sending';
    return countReaders(message) > 0 ? 'read' : 'sent';
  });
  const lastIndexByStatus = new Map(statuses.map((status, index) => [status, index]));

  return messages.map((message, index) => {
    const previous = messages[index - 1];
    const status = statuses[index];
    const isOwn = getSenderId(message) === viewerId;
    const hasSeparator = needsSeparator(message, previous);
    return {
      ...message,
      isOwn,
      isLast: index === messages.length - 1,
      hasSeparator,
      isFirstInSeries: hasSeparator || getSenderId(previous) !== getSenderId(message),
      groupSender: isGroup && !isOwn ? message.sender : undefined,
      // Every failure is shown; any other status only on the newest message that has it.
      status: status === 'failed' || lastIndexByStatus.get(status) === index ? status : undefined,
      readerCount: isGroup && isOwn ? countReaders(message) : undefined,
    };
  });
}
