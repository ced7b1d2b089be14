import { createContext, type ReactNode, use, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { fixedColors, tintColor } from '../theme/colors';
import { createStyles } from '../theme/theme';
import { durations, GUTTER, radius, sizes, spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

const TONES = {
  success: { icon: 'check-circle', color: 'reputation', durationMs: 3000 },
  error: { icon: 'alert-circle', color: 'danger', durationMs: 5000 },
} as const;

type ToastTone = keyof typeof TONES;
type ShowToast = (message: string, tone?: ToastTone) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider');
  return showToast;
}

/** Shows one toast at a time below the header, where the keyboard cannot cover it. */
export function ToastProvider({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; tone: ToastTone } | null>(null);
  const showToast = useCallback<ShowToast>(
    (message, tone = 'success') => setToast({ message, tone }),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(() => setToast(null), TONES[toast.tone].durationMs);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View style={[styles.overlay, { top: insets.top + sizes.header }]}>
          <Animated.View
            key={toast.message}
            role="alert"
            entering={FadeInUp.duration(durations.medium)}
            style={styles.toast}
          >
            <Icon name={TONES[toast.tone].icon} color={TONES[toast.tone].color} />
            <Text>{toast.message}</Text>
          </Animated.View>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = createStyles((colors) => ({
  overlay: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexShrink: 1,
    maxWidth: sizes.formColumn,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 6px 20px ${tintColor(fixedColors.black, 0.25)}`,
  },
}));
