import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Community } from '../../api/generated';
import { Avatar } from '../../components/Avatar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAccount } from '../../hooks/useAccount';
import { useNavigator } from '../../navigation/useNavigator';
import { createStyles } from '../../theme/theme';
import { GUTTER, radius, spacing } from '../../theme/tokens';
import { toCommunitySummary } from './communitySummary';

const AVATAR_SIZE = 40;

/** Opens Create with `community` as the audience. */
export function PostPrompt({ community }: { community: Community }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const account = useAccount();
  const { openScreen } = useNavigator();
  return (
    <Touchable
      onPress={() => openScreen('Create', { community: toCommunitySummary(community) })}
      style={styles.row}
    >
      <Avatar user={account} size={AVATAR_SIZE} />
      <View style={styles.placeholder}>
        <Text color="textTertiary">{t('community.home.postPrompt')}</Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: GUTTER,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  placeholder: {
    flex: 1,
    minHeight: AVATAR_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
}));
