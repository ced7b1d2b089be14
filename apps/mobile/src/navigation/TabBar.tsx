import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';

import { CountBadge } from '../components/Badge';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useInboxBadgeCount } from '../features/inbox/useInboxBadgeCount';
import { useLayout } from '../hooks/useLayout';
import { createStyles } from '../theme/theme';
import { controlText, radius, spacing } from '../theme/tokens';
import type { TabRootRoutes } from './routes';
import { TAB_ICONS } from './tabIcons';

const RAIL_WIDTH = 96;
const CREATE_BUTTON_SIZE = 64;
/** Five labels share a phone's width, so they grow less than other text. */
const MAX_LABEL_SCALE = 1.15;

/** The bottom bar on phones and the rail on tablets. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { hasRail } = useLayout();
  const inboxBadgeCount = useInboxBadgeCount();
  const activeRoute = state.routes[state.index];
  const tabBarStyle = activeRoute && descriptors[activeRoute.key]?.options.tabBarStyle;

  function renderTab(name: keyof TabRootRoutes, badgeCount = 0) {
    const route = state.routes.find((candidate) => candidate.name === `${name}Tab`);
    const isActive = route === activeRoute;
    const label = t(`common.tabs.${name}`);
    const color = isActive ? 'textPrimary' : 'textTertiary';

    function selectTab() {
      // On the active tab, the event pops its stack or scrolls its list to the top.
      navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
      if (!isActive) navigation.navigate(`${name}Tab`);
    }

    return (
      <Touchable
        role="tab"
        aria-selected={isActive}
        aria-label={badgeCount > 0 ? t('common.withUnread', { label, value: badgeCount }) : label}
        onPress={selectTab}
        style={hasRail ? styles.railTab : styles.barTab}
      >
        <View>
          <Icon
            name={isActive ? TAB_ICONS[name].active : TAB_ICONS[name].inactive}
            size={26}
            color={color}
          />
          <View style={styles.badge}>
            <CountBadge count={badgeCount} />
          </View>
        </View>
        <Text
          color={color}
          style={styles.label}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
        >
          {label}
        </Text>
      </Touchable>
    );
  }

  const railInsets = {
    width: RAIL_WIDTH + insets.left,
    paddingLeft: insets.left,
    paddingTop: insets.top + spacing.lg,
    paddingBottom: insets.bottom,
  };
  return (
    <Animated.View
      role="tablist"
      testID="tab-bar"
      style={[
        hasRail ? [styles.rail, railInsets] : [styles.bar, { paddingBottom: insets.bottom }],
        tabBarStyle,
      ]}
    >
      {renderTab('Discover')}
      {renderTab('Communities')}
      <Touchable
        role="tab"
        aria-selected={false}
        aria-label={t('common.tabs.Create')}
        onPress={() => navigation.navigate('Create')}
        style={[styles.createButton, !hasRail && styles.raised]}
      >
        <Icon name="plus" size={28} color="onAccent" />
      </Touchable>
      {renderTab('Inbox', inboxBadgeCount)}
      {renderTab('OwnProfile')}
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  rail: {
    alignItems: 'center',
    gap: spacing.sm,
    borderRightWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  // The negative margin lets a long label use its neighbors' spare width on a 320-point screen.
  label: { ...controlText.tabBar, maxWidth: RAIL_WIDTH, marginHorizontal: -spacing.sm },
  barTab: {
    flex: 1,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
  },
  railTab: {
    alignSelf: 'stretch',
    height: 64,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    left: spacing.lg,
    width: 40,
    alignItems: 'flex-start',
  },
  createButton: {
    width: CREATE_BUTTON_SIZE,
    height: CREATE_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: spacing.xs,
    borderColor: colors.background,
    backgroundColor: colors.accent,
  },
  raised: { marginTop: -spacing.xl, marginHorizontal: -spacing.sm, zIndex: 1 },
}));
