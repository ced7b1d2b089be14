import type { ReactNode } from 'react';
import { Modal, ScrollView, type ViewProps } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { fixedColors } from '../theme/colors';
import { createStyles } from '../theme/theme';
import { durations, radius, spacing } from '../theme/tokens';
import { Column } from './Layout';

interface DialogProps extends Pick<ViewProps, 'testID'> {
  /** Read by screen readers. */
  label: string;
  /** Called for Android's back action and VoiceOver's escape gesture. */
  onDismiss: () => void;
  children: ReactNode;
}

/** A centered card that is open while it is mounted. Its own window confines screen readers to it. */
export function Dialog({ label, onDismiss, testID, children }: DialogProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onRequestClose={onDismiss}
    >
      <Animated.View
        entering={FadeIn.duration(durations.short)}
        style={[styles.backdrop, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.centered}
        >
          <Column
            role="alertdialog"
            testID={testID}
            aria-label={label}
            onAccessibilityEscape={onDismiss}
            gap="xl"
            padding="xl"
            style={styles.card}
          >
            {children}
          </Column>
        </ScrollView>
      </Animated.View>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: fixedColors.backdrop },
  centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xxl },
  card: {
    width: '100%',
    maxWidth: 380,
    borderRadius: radius.sheet,
    backgroundColor: colors.surfaceRaised,
  },
}));
