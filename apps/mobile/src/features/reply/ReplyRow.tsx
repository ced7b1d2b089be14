import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { UserLine } from '../../components/UserLine';
import { useAccount } from '../../hooks/useAccount';
import { createStyles } from '../../theme/theme';
import { GUTTER, radius, spacing } from '../../theme/tokens';
import { ACTION_ICON_SIZE, actionStyles } from '../contribution/actionStyles';
import { LinkedText } from '../richText/LinkedText';
import { AcceptButton } from './AcceptButton';
import { ReplyHelpfulButton } from './ReplyHelpfulButton';
import { ReplyMenu, type ReplyProps } from './ReplyMenu';
import { useReplyAge } from './useReplyAge';

/** A reply in Detail. The accepted answer is a card. */
export const ReplyRow = memo(function ReplyRow({ reply, contribution, composerRef }: ReplyProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const age = useReplyAge(reply);
  const account = useAccount();
  const isOwnQuestion = account.id === contribution.author.id && contribution.type === 'question';
  const { author, authorTagPoints, isAccepted } = reply;
  const canReply = author.id !== account.id && contribution.state !== 'removed';
  const caption = authorTagPoints ? `${t('reply.tagPoints', authorTagPoints)} · ${age}` : age;

  return (
    <View role="article" style={[styles.row, isAccepted ? styles.accepted : styles.plain]}>
      {isAccepted && (
        <Row gap="xs" style={styles.acceptedLabel}>
          <Icon name="check-circle" size={18} color="reputation" />
          <Text variant="label" color="reputation">
            {t('reply.accepted')}
          </Text>
        </Row>
      )}
      <UserLine user={author} caption={caption} avatarSize={32}>
        <View style={actionStyles.trailingIcon}>
          <ReplyMenu
            key={reply.id}
            reply={reply}
            contribution={contribution}
            composerRef={composerRef}
          />
        </View>
      </UserLine>
      <LinkedText variant="content" selectable>
        {reply.body}
      </LinkedText>
      <Row wrap justify="space-between" style={styles.actions}>
        <Row gap="md">
          <ReplyHelpfulButton reply={reply} />
          {canReply && (
            <IconButton
              icon="reply-outline"
              label={t('reply.replyTo', { name: author.displayName })}
              size={ACTION_ICON_SIZE}
              color="textSecondary"
              onPress={() => composerRef.current?.mentionUser(author.handle)}
            />
          )}
        </Row>
        {isOwnQuestion && !isAccepted && (
          <AcceptButton key={reply.id} question={contribution} reply={reply} />
        )}
      </Row>
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  row: { gap: spacing.xs, marginHorizontal: GUTTER, paddingTop: spacing.sm },
  plain: { paddingBottom: spacing.xs, borderBottomWidth: 1, borderColor: colors.divider },
  accepted: {
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.reputation,
    backgroundColor: colors.surface,
  },
  acceptedLabel: { paddingTop: spacing.xs },
  actions: { minHeight: spacing.sm },
}));
