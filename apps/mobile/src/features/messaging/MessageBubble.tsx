import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { useFormat } from '../../i18n/useFormat';
import { tintColor } from '../../theme/colors';
import { createStyles } from '../../theme/theme';
import { radius } from '../../theme/tokens';
import { LinkedText } from '../richText/LinkedText';
import type { MessageItem } from './messageItems';

/** The lowest opacity of the accent fill at which its text keeps a contrast of 4.5 in both themes. */
const QUEUED_OPACITY = 0.8;

interface MessageBubbleProps {
  message: MessageItem;
  onPress: () => void;
  onLongPress: () => void;
}

export function MessageBubble({ message, onPress, onLongPress }: MessageBubbleProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDateTime } = useFormat();
  const senderName =
    message.isOwn || !message.sender ? t('messaging.group.viewer') : message.sender.displayName;
  return (
    // The text is the accessible element, because a button would hide the links inside it.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      onLongPress={onLongPress}
      style={[
        styles.bubble,
        message.isOwn ? styles.own : styles.received,
        message.sequence === undefined && styles.queued,
      ]}
    >
      <LinkedText
        // On Android, Text without onPress is not accessible by default.
        accessible
        color={message.isOwn ? 'onAccent' : 'textPrimary'}
        accessibilityHint={`${senderName}, ${formatDateTime(message.createdAt)}`}
        accessibilityActions={[{ name: 'openMenu', label: t('common.moreOptions') }]}
        onAccessibilityAction={onLongPress}
      >
        {message.body}
      </LinkedText>
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 11,
    borderRadius: radius.bubble,
  },
  received: { borderBottomLeftRadius: radius.small, backgroundColor: colors.surface },
  own: { borderBottomRightRadius: radius.small, backgroundColor: colors.accent },
  queued: { backgroundColor: tintColor(colors.accent, QUEUED_OPACITY) },
}));
