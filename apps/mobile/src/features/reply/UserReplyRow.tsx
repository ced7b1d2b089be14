import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Reply } from '../../api/generated';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useNavigator } from '../../navigation/useNavigator';
import { createStyles } from '../../theme/theme';
import { GUTTER, sizes, spacing } from '../../theme/tokens';
import { CONTRIBUTION_ICONS } from '../contribution/contributionTypes';
import { ReplyHelpfulButton } from './ReplyHelpfulButton';
import { useReplyAge } from './useReplyAge';

/** A reply on its author's profile, under the contribution that it answers. Includes its hairline. */
export const UserReplyRow = memo(function UserReplyRow({ reply }: { reply: Reply }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openScreen } = useNavigator();
  const age = useReplyAge(reply);
  const { contribution } = reply;
  return (
    <View style={styles.row}>
      <Touchable
        onPress={() => openScreen('Contribution', { id: reply.contributionId })}
        style={styles.text}
      >
        {contribution && (
          <Row gap="sm">
            <Icon name={CONTRIBUTION_ICONS[contribution.type]} size={18} color="accent" />
            <Text variant="label" color="textSecondary" numberOfLines={1}>
              {contribution.excerpt || t(`common.contributionType.${contribution.type}`)}
            </Text>
          </Row>
        )}
        <Text variant="content" numberOfLines={4}>
          {reply.body}
        </Text>
      </Touchable>
      <Row wrap style={styles.footer}>
        {reply.isAccepted && (
          <Badge icon="check-circle" color="reputation" label={t('reply.accepted')} />
        )}
        <ReplyHelpfulButton reply={reply} />
        <Text variant="caption" color="textTertiary">
          {age}
        </Text>
      </Row>
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  row: { paddingHorizontal: GUTTER, borderBottomWidth: 1, borderColor: colors.divider },
  text: { gap: spacing.sm, paddingTop: spacing.lg },
  footer: { minHeight: sizes.touchTarget, alignContent: 'center', columnGap: spacing.lg },
}));
