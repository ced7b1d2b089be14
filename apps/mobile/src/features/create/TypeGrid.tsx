import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { ContributionType } from '../../api/generated';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createStyles } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';
import { CONTRIBUTION_ICONS } from '../contribution/contributionTypes';

const TYPES: ContributionType[] = [
  'text',
  'media',
  'question',
  'poll',
  'guide',
  'resource',
  'challenge',
  'opportunity',
];
/** Above this font scale, the longest name no longer fits half of a phone's width. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

export function TypeGrid({ onSelect }: { onSelect: (type: ContributionType) => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSingleColumn = useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE;
  return (
    <View style={styles.grid}>
      {TYPES.map((type) => (
        <Touchable
          key={type}
          onPress={() => onSelect(type)}
          style={[styles.tile, isSingleColumn && styles.fullWidth]}
        >
          <Icon name={CONTRIBUTION_ICONS[type]} size={26} color="accent" />
          <View>
            <Text isBold>{t(`common.contributionType.${type}`)}</Text>
            <Text variant="caption" color="textTertiary">
              {t(`create.type.${type}.description`)}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    gap: spacing.md,
    padding: 14,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  fullWidth: { flexBasis: '100%' },
}));
