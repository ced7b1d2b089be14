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
  /** On a tablet, the footer then follows the field, where the keyboard does not reach. */
  hasSingleField?: boolean;
}

/** A screen of fields that scrolls the focused one above the keyboard and the footer. */
export function FormScreen({
  footer,
  hasSingleField = false,
  children,
  ...screenProps
}: FormScreenProps) {
  const styles = useStyles();
  const insets = useScreenInsets();
  const { hasRail, isShort } = useLayout();
  const isFooterInline = isShort || (hasRail && hasSingleField);
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen {...screenProps} maxWidth={sizes.formColumn} avoidsKeyboard={false}>
      <KeyboardAwareScrollView
        testID="form-fields"
        bottomOffset={isFooterInline ? spacing.xxl : footerHeight + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.fields}
      >
        {children}
        {footer !== undefined && isFooterInline && <Column gap="sm">{footer}</Column>}
      </KeyboardAwareScrollView>
      {footer !== undefined && !isFooterInline && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={styles.footer}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  fields: { flexGrow: 1, gap: spacing.xl, padding: GUTTER },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
}));
