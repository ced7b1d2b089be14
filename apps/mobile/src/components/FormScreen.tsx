import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { useLayout, useScreenInsets } from '../hooks/useLayout';
import { createStyles } from '../theme/theme';
import { GUTTER, sizes, spacing } from '../theme/tokens';
import { Column } from './Layout';
import { Screen, type ScreenLayoutProps } from './Screen';

/** Room below the caret for a field's error or one row of suggestions. */
const CARET_CLEARANCE = sizes.touchTarget + spacing.xxl;

interface FormScreenProps extends Omit<ScreenLayoutProps, 'maxWidth' | 'avoidsKeyboard'> {
  /** The submit button, pinned above the keyboard. In a short window it scrolls with the fields. */
  footer?: ReactNode;
  /** Controls of the focused input, pinned above the keyboard at every window size. */
  accessory?: ReactNode;
  /** On a tablet, the footer then follows the field, where the keyboard does not reach. */
  hasSingleField?: boolean;
}

/** A screen of fields that scrolls the focused one above the keyboard and the footer. */
export function FormScreen({
  footer,
  accessory,
  hasSingleField = false,
  children,
  ...screenProps
}: FormScreenProps) {
  const styles = useStyles();
  const insets = useScreenInsets();
  const { hasRail, isShort } = useLayout();
  const isFooterInline = isShort || (hasRail && hasSingleField);
  const isFooterPinned = footer !== undefined && !isFooterInline;
  const [pinnedHeight, setPinnedHeight] = useState(0);
  return (
    <Screen {...screenProps} maxWidth={sizes.formColumn} avoidsKeyboard={false}>
      <KeyboardAwareScrollView
        testID="form-fields"
        bottomOffset={pinnedHeight + (isFooterInline ? spacing.xxl : CARET_CLEARANCE)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.fields}
      >
        {children}
        {footer !== undefined && isFooterInline && <Column gap="sm">{footer}</Column>}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View
          onLayout={(event) => setPinnedHeight(event.nativeEvent.layout.height)}
          style={[styles.pinned, isFooterPinned && styles.footer]}
        >
          {accessory}
          {isFooterPinned && footer}
        </View>
      </KeyboardStickyView>
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  fields: { flexGrow: 1, gap: spacing.xl, padding: GUTTER },
  pinned: { gap: spacing.sm, paddingHorizontal: GUTTER, backgroundColor: colors.background },
  footer: { paddingVertical: spacing.md, borderTopWidth: 1, borderColor: colors.divider },
}));
