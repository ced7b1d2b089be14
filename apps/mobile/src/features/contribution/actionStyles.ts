import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../theme/tokens';

export const ACTION_ICON_SIZE = 20;

export const actionStyles = StyleSheet.create({
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  /** Aligns the glyph of a line's last IconButton, not its touch target, with the gutter. */
  trailingIcon: { marginRight: -spacing.md },
});
