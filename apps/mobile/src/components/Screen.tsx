import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { useScreenInsets } from '../hooks/useLayout';
import { createStyles } from '../theme/theme';
import { sizes } from '../theme/tokens';
import { OfflineStrip } from './OfflineStrip';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

export interface ScreenLayoutProps extends ScreenHeaderProps {
  /** Replaces the standard header. With null, the content starts under the status bar. */
  header?: ReactNode;
  /** Pinned above the keyboard and the home indicator. */
  footer?: ReactNode;
  maxWidth?: number | '100%';
  /** Whether the screen shrinks above the keyboard. Turn it off for content that handles the keyboard. */
  avoidsKeyboard?: boolean;
  children: ReactNode;
}

/** The frame of every screen: safe areas, header, offline strip, content column and keyboard. */
export function Screen({
  header,
  footer,
  maxWidth = sizes.contentColumn,
  avoidsKeyboard = true,
  children,
  ...headerProps
}: ScreenLayoutProps) {
  const styles = useStyles();
  const insets = useScreenInsets();
  const isFullBleed = header === null;
  // Side insets are outside the column, so that they do not narrow it where the window has room.
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  const verticalInsets = { paddingTop: isFullBleed ? 0 : insets.top, paddingBottom: insets.bottom };
  return (
    // The keyboard covers the bottom inset, so the offset takes the inset back.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={avoidsKeyboard}
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.page, sideInsets]}
    >
      <View style={[styles.column, verticalInsets, { maxWidth }]}>
        {header === undefined ? <ScreenHeader {...headerProps} /> : header}
        <OfflineStrip topInset={isFullBleed ? insets.top : 0} />
        <View style={styles.content}>{children}</View>
        {footer}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1, width: '100%', alignSelf: 'center' },
  content: { flex: 1 },
}));
