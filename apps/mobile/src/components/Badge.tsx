import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../i18n/useFormat';
import { type ColorName, tintColor } from '../theme/colors';
import { useColors } from '../theme/theme';
import { controlText, radius, spacing } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const MAX_SHOWN_COUNT = 99;

interface BadgeProps {
  label: string;
  color?: ColorName;
  icon?: IconName;
}

export function Badge({ label, color = 'accent', icon }: BadgeProps) {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: tintColor(colors[color]) }]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text color={color} style={controlText.badge} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

export function ReputationBadge({ points }: { points: number }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  return (
    <View accessible role="img" aria-label={t('common.reputationPoints', { value: points })}>
      <Badge icon="leaf" color="reputation" label={formatNumber(points)} />
    </View>
  );
}

/** An unread count, hidden at zero. The control that contains it announces the count. */
export function CountBadge({ count }: { count: number }) {
  const colors = useColors();
  if (count === 0) return null;
  return (
    <View aria-hidden style={[styles.count, { backgroundColor: colors.accent }]}>
      <Text color="onAccent" style={controlText.badge} allowFontScaling={false} numberOfLines={1}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.full,
  },
  count: {
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radius.full,
  },
});
