import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { LiveMessage } from '../../api/generated';
import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { tintColor } from '../../theme/colors';
import { createStyles } from '../../theme/theme';
import { GUTTER, radius, sizes, spacing } from '../../theme/tokens';
import { getFirstName } from './firstName';
import { GIFT_ICONS } from './giftIcons';

interface LiveMessageRowProps {
  message: LiveMessage;
  isFromHost: boolean;
  onSelect: (message: LiveMessage) => void;
}

export const LiveMessageRow = memo(function LiveMessageRow({
  message,
  isFromHost,
  onSelect,
}: LiveMessageRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = getFirstName(message.user);

  if (message.gift) {
    return (
      <Row gap="sm" style={styles.gift}>
        <Icon name={GIFT_ICONS[message.gift.name]} size={16} color="coin" />
        <Text variant="label" color="coin">
          {t('live.gift.sent', { name, gift: t(`live.gift.withArticle.${message.gift.name}`) })}
        </Text>
      </Row>
    );
  }
  if (message.kind === 'system') {
    return (
      <Row gap="sm" paddingHorizontal="xl" paddingVertical="sm">
        <Icon name="account-voice" size={18} color="textTertiary" />
        <Text variant="caption" color="textTertiary">
          {t('live.becameSpeaker', { name })}
        </Text>
      </Row>
    );
  }
  return (
    <Touchable onPress={() => onSelect(message)} style={styles.message}>
      {message.kind === 'stage' ? (
        <Column gap="xs" paddingVertical="xs">
          <Text variant="label" color={isFromHost ? 'live' : 'accent'} numberOfLines={1}>
            {name}
          </Text>
          <Text variant="content">{message.body}</Text>
        </Column>
      ) : (
        <Row align="stretch" gap="sm">
          <Avatar user={message.user} size={28} />
          <Column flex={1} justify="center">
            <Text>
              <Text isBold color="textSecondary">{`${name}  `}</Text>
              <Text>{message.body}</Text>
            </Text>
          </Column>
        </Row>
      )}
    </Touchable>
  );
});

const useStyles = createStyles((colors) => ({
  message: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: GUTTER,
    paddingVertical: spacing.xs,
  },
  gift: {
    alignSelf: 'flex-start',
    maxWidth: '90%',
    marginHorizontal: GUTTER,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.bubble,
    backgroundColor: tintColor(colors.coin),
  },
}));
