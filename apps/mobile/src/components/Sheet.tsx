import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, use, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  Keyboard,
  type Text as NativeText,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AccountContext } from '../hooks/useAccount';
import { useAndroidBack } from '../hooks/useAndroidBack';
import { createStyles } from '../theme/theme';
import { durations, GUTTER, radius, sizes, spacing } from '../theme/tokens';
import { IconButton } from './IconButton';
import { InertView } from './InertView';
import { Column, Row } from './Layout';
import { useSheetStack } from './SheetProvider';
import { Text } from './Text';

const ANIMATION = { duration: durations.medium };
const CLOSED_INDEX = -1;

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * A bottom sheet that is open while it is mounted. Its content renders at the navigator's root, so
 * it receives no context from the screen.
 */
export function Sheet({ title, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const account = use(AccountContext);
  const navigation = use(NavigationContext);
  const sheetRef = useRef<BottomSheetModal>(null);
  const titleRef = useRef<NativeText>(null);
  const { isCovered } = useSheetStack();

  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current?.present();
  }, []);
  useAndroidBack(true, onClose);
  // A link or a notification can open another screen, which the sheet would cover.
  useEffect(() => navigation?.addListener('blur', onClose), [navigation, onClose]);

  function handleDismiss() {
    // The library also reports the end of the closing animation after an unmount, when the ref is null.
    if (sheetRef.current) onClose();
  }

  function focusTitleOnOpen(index: number) {
    if (index !== CLOSED_INDEX && titleRef.current)
      AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
  }

  return (
    <BottomSheetModal
      ref={sheetRef}
      onChange={focusTitleOnOpen}
      onDismiss={handleDismiss}
      stackBehavior="push"
      topInset={insets.top + spacing.sm}
      animationConfigs={ANIMATION}
      keyboardBlurBehavior="restore"
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      // By default the sheet is one accessible element, which hides its controls from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      style={{
        marginHorizontal: Math.max(insets.left, insets.right, (width - sizes.formColumn) / 2),
      }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <InertView
          isInert={isCovered}
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <Row justify="space-between" style={styles.titleRow}>
            <Text ref={titleRef} role="heading" variant="title" numberOfLines={2}>
              {title}
            </Text>
            <IconButton
              icon="close"
              label={t('common.close')}
              color="textSecondary"
              onPress={onClose}
            />
          </Row>
          {/* The content keeps its account while the sheet closes after a sign-out. */}
          <AccountContext value={account}>{children}</AccountContext>
        </InertView>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={CLOSED_INDEX}
      opacity={0.6}
      accessibilityLabel={t('common.dismiss')}
      accessibilityHint={t('common.close')}
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  const styles = useStyles();
  return (
    <Column align="center" paddingVertical="sm">
      <View style={styles.handle} />
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.divider,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  handle: { width: 36, height: 4, borderRadius: radius.full, backgroundColor: colors.border },
  content: { gap: spacing.sm, paddingHorizontal: GUTTER },
  titleRow: { marginRight: -spacing.md },
}));
