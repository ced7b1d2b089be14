import { useRecyclingState } from '@shopify/flash-list';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';
import { GUTTER, spacing } from '../../theme/tokens';
import { MessageBubble } from './MessageBubble';
import type { MessageItem } from './messageItems';
import { MessagePhoto } from './MessagePhoto';
import { MessageSheet } from './MessageSheet';
import { MessageStatus } from './MessageStatus';
import { SharedContributionCard } from './SharedContributionCard';

const AVATAR_SIZE = 28;

/** A press on the text shows its time. A long press on any part opens the message's actions. */
export const MessageRow = memo(function MessageRow({ message }: { message: MessageItem }) {
  const { formatDateTime, formatTime } = useFormat();
  const [isTimeShown, setIsTimeShown] = useRecyclingState(false, [message.id]);
  const [isSheetOpen, setIsSheetOpen] = useRecyclingState(false, [message.id]);
  const { groupSender, isFirstInSeries } = message;
  const side = message.isOwn ? 'flex-end' : 'flex-start';
  const openSheet = () => setIsSheetOpen(true);

  return (
    <Column
      gap="xs"
      style={[styles.row, isFirstInSeries && styles.firstInSeries, message.isLast && styles.last]}
    >
      {message.hasSeparator && (
        <Text variant="caption" color="textTertiary" isCentered style={styles.separator}>
          {formatDateTime(message.createdAt)}
        </Text>
      )}
      <Row align="flex-start" justify={side} gap="sm">
        {groupSender && (
          <View style={styles.avatar}>
            {isFirstInSeries && <Avatar user={groupSender} size={AVATAR_SIZE} />}
          </View>
        )}
        <Column align={side} gap="xs" style={styles.content}>
          {groupSender && isFirstInSeries && (
            <Text variant="caption" isBold color="textSecondary" numberOfLines={1}>
              {groupSender.displayName}
            </Text>
          )}
          <MessagePhoto message={message} onLongPress={openSheet} />
          {message.contributionId && (
            <SharedContributionCard message={message} onLongPress={openSheet} />
          )}
          {message.body !== '' && (
            <MessageBubble
              message={message}
              onPress={() => setIsTimeShown(!isTimeShown)}
              onLongPress={openSheet}
            />
          )}
          {isTimeShown && (
            <Text variant="caption" color="textTertiary">
              {formatTime(message.createdAt)}
            </Text>
          )}
        </Column>
      </Row>
      <MessageStatus message={message} />
      {isSheetOpen && <MessageSheet message={message} onClose={() => setIsSheetOpen(false)} />}
    </Column>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: GUTTER, paddingBottom: spacing.xs },
  firstInSeries: { paddingTop: spacing.sm },
  last: { paddingBottom: spacing.md },
  separator: { paddingVertical: spacing.sm },
  avatar: { width: AVATAR_SIZE },
  content: { width: '80%' },
});
