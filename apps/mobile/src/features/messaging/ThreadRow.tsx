import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Thread } from '../../api/generated';
import { CountBadge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { RowHighlight } from '../../components/RowHighlight';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAccount } from '../../hooks/useAccount';
import { useFormat } from '../../i18n/useFormat';
import { useIsOpenInPane } from '../../navigation/useIsOpenInPane';
import { useNavigator } from '../../navigation/useNavigator';
import { useAppSelector } from '../../store/hooks';
import { selectMessageDraft } from './messageQueueSlice';
import { ThreadAvatar } from './ThreadAvatar';
import { getMessageExcerpt, getThreadPreview, getThreadTitle } from './threadText';
import { useQueuedMessages } from './useQueuedMessages';

/** Unsent content takes the place of the last message. */
function usePreview(thread: Thread): { status?: 'failed' | 'sending' | 'draft'; text: string } {
  const { t } = useTranslation();
  const account = useAccount();
  const queuedMessages = useQueuedMessages(thread.id);
  const draft = useAppSelector((state) => selectMessageDraft(state, thread.id));
  const failedMessage = queuedMessages.find(({ error }) => error !== undefined);
  const pendingMessage = queuedMessages.at(-1);

  if (failedMessage) return { status: 'failed', text: getMessageExcerpt(t, failedMessage) };
  if (pendingMessage) return { status: 'sending', text: getMessageExcerpt(t, pendingMessage) };
  const hasDraft = draft && (draft.body.trim() !== '' || draft.attachments.length > 0);
  if (hasDraft && thread.unreadCount === 0)
    return { status: 'draft', text: getMessageExcerpt(t, draft) };
  return { text: getThreadPreview(t, thread, account.id) };
}

export const ThreadRow = memo(function ThreadRow({ thread }: { thread: Thread }) {
  const { t } = useTranslation();
  const { formatAge } = useFormat();
  const { openScreen } = useNavigator();
  const { status, text } = usePreview(thread);
  const isOpen = useIsOpenInPane(thread.id);
  const isUnread = thread.unreadCount > 0;
  const title = getThreadTitle(t, thread);
  const label = [title, thread.opportunity?.title, text].filter(Boolean).join(', ');

  return (
    <Touchable
      aria-label={
        isUnread ? t('common.withUnread', { label, value: thread.unreadCount }) : undefined
      }
      accessibilityState={{ selected: isOpen }}
      onPress={() => openScreen('Thread', { id: thread.id })}
    >
      {isOpen && <RowHighlight />}
      <Row gap="md" paddingHorizontal="lg" paddingVertical="md">
        <ThreadAvatar thread={thread} size={48} />
        <Column flex={1}>
          <Row gap="sm">
            <Column flex={1}>
              <Text isBold numberOfLines={1}>
                {title}
              </Text>
            </Column>
            <Text variant="caption" color={isUnread ? 'accent' : 'textTertiary'}>
              {formatAge(thread.lastMessageAt)}
            </Text>
          </Row>
          {thread.opportunity && (
            <Row gap="xs">
              <Icon name="handshake-outline" size={14} color="accent" />
              <Text variant="caption" color="accent" numberOfLines={1}>
                {thread.opportunity.title}
              </Text>
            </Row>
          )}
          <Row gap="sm" justify="space-between">
            <Text
              color={isUnread ? 'textPrimary' : 'textTertiary'}
              numberOfLines={thread.state === 'requested' ? 2 : 1}
            >
              {status && (
                <Text color={status === 'failed' ? 'danger' : 'accent'}>
                  {`${t(`messaging.status.${status}`)}: `}
                </Text>
              )}
              {text}
            </Text>
            <CountBadge count={thread.unreadCount} />
          </Row>
        </Column>
      </Row>
    </Touchable>
  );
});
