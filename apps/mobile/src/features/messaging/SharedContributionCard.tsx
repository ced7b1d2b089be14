import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useNavigator } from '../../navigation/useNavigator';
import { createStyles } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';
import { CONTRIBUTION_ICONS } from '../contribution/contributionTypes';
import type { MessageItem } from './messageItems';

interface SharedContributionCardProps {
  message: MessageItem;
  onLongPress: () => void;
}

export function SharedContributionCard({ message, onLongPress }: SharedContributionCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openScreen } = useNavigator();
  const { contribution } = message;

  if (!contribution) {
    const isQueued = message.sequence === undefined;
    return (
      <View style={styles.card}>
        <Text color="textTertiary">
          {t(isQueued ? 'messaging.preview.contribution' : 'messaging.contributionUnavailable')}
        </Text>
      </View>
    );
  }
  return (
    <Touchable
      onPress={() => openScreen('Contribution', { id: contribution.id })}
      onLongPress={onLongPress}
      style={styles.card}
    >
      <Row gap="xs">
        <Icon name={CONTRIBUTION_ICONS[contribution.type]} size={16} color="accent" />
        <Text variant="overline" color="accent">
          {t(`common.contributionType.${contribution.type}`)}
        </Text>
      </Row>
      {contribution.excerpt !== '' && (
        <Text isBold numberOfLines={3}>
          {contribution.excerpt}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    width: 280,
    maxWidth: '100%',
    gap: spacing.xs,
    padding: 14,
    borderRadius: radius.bubble,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
