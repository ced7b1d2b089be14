import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { createStyles } from '../theme/theme';
import { GUTTER, sizes, spacing } from '../theme/tokens';
import { CountBadge } from './Badge';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TAB_PADDING = 10;
/** How much of the preceding tabs stays visible when the strip scrolls to the selected one. */
const SCROLL_MARGIN = 96;

interface UnderlineTabsProps<Key extends string> {
  tabs: readonly { key: Key; label: string; badgeCount?: number }[];
  selectedKey: Key;
  onSelect: (key: Key) => void;
}

export function UnderlineTabs<Key extends string>({
  tabs,
  selectedKey,
  onSelect,
}: UnderlineTabsProps<Key>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Record<string, number>>({});
  const [stripWidth, setStripWidth] = useState(0);
  const selectedOffset = offsets[selectedKey] ?? 0;

  // A rotation changes stripWidth and can leave the selected tab out of view.
  useEffect(() => {
    scrollRef.current?.scrollTo({
      x: Math.max(0, selectedOffset - SCROLL_MARGIN),
      animated: !isMotionReduced,
    });
  }, [selectedOffset, stripWidth, isMotionReduced]);

  return (
    <View style={styles.strip} onLayout={(event) => setStripWidth(event.nativeEvent.layout.width)}>
      <ScrollView
        ref={scrollRef}
        role="tablist"
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.tabs}
      >
        {tabs.map(({ key, label, badgeCount = 0 }) => (
          <Touchable
            key={key}
            role="tab"
            aria-selected={key === selectedKey}
            aria-label={
              badgeCount > 0 ? t('common.withUnread', { label, value: badgeCount }) : label
            }
            onPress={() => onSelect(key)}
            onLayout={({ nativeEvent: { layout } }) =>
              setOffsets((current) => ({ ...current, [key]: layout.x }))
            }
            style={styles.tab}
          >
            <View style={[styles.label, key === selectedKey && styles.selectedLabel]}>
              <Text isBold color={key === selectedKey ? 'textPrimary' : 'textTertiary'}>
                {label}
              </Text>
              <CountBadge count={badgeCount} />
            </View>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  strip: { borderBottomWidth: 1, borderColor: colors.divider },
  tabs: { paddingHorizontal: GUTTER - TAB_PADDING },
  tab: { paddingHorizontal: TAB_PADDING },
  label: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget - 2 * TAB_PADDING,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  selectedLabel: { borderColor: colors.accent },
}));
