import { type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PaneContext, useNavigator } from '../navigation/useNavigator';
import { sizes, spacing } from '../theme/tokens';
import type { IconColor } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

const MAX_TITLE_SCALE = 1.4;

const BACK_ICONS = { back: 'arrow-left', close: 'close', collapse: 'chevron-down' } as const;

interface BackButtonProps {
  kind?: keyof typeof BACK_ICONS;
  color?: IconColor;
  /** Defaults to leaving the screen. */
  onPress?: () => void;
}

/** Renders nothing in a detail pane that has its list beside it. */
export function BackButton({ kind = 'back', color, onPress }: BackButtonProps) {
  const { t } = useTranslation();
  const { goBack } = useNavigator();
  const pane = use(PaneContext);
  if (pane?.side === 'detail' && pane.isBesideList) return null;
  return (
    <IconButton
      icon={BACK_ICONS[kind]}
      label={t(kind === 'back' ? 'common.back' : 'common.close')}
      color={color}
      onPress={onPress ?? goBack}
    />
  );
}

export interface ScreenHeaderProps {
  title?: string;
  /** Defaults to a BackButton. Pass null on a tab's first screen. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ScreenHeader({ title, leading = <BackButton />, trailing }: ScreenHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.side}>{leading}</View>
      {title !== undefined && (
        <Text
          role="heading"
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TITLE_SCALE}
        >
          {title}
        </Text>
      )}
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  side: { flex: 1, minWidth: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  trailing: { justifyContent: 'flex-end' },
});
