import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, use, useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../components/EmptyState';
import { InertView } from '../components/InertView';
import { CommunityScreen } from '../features/community/CommunityScreen';
import { ContributionScreen } from '../features/detail/ContributionScreen';
import { ThreadScreen } from '../features/messaging/ThreadScreen';
import { UserProfileScreen } from '../features/profile/UserProfileScreen';
import { useLayout } from '../hooks/useLayout';
import { createStyles } from '../theme/theme';
import { sizes } from '../theme/tokens';
import { TAB_ICONS } from './tabIcons';
import { useHiddenTabBar } from './useHiddenTabBar';
import { OpenItemIdContext } from './useIsOpenInPane';
import { type ExitGuard, type Pane, PaneContext, type PaneRoute } from './useNavigator';
import { useReturnToList } from './useReturnToList';

const PANE_SCREENS = {
  Contribution: ContributionScreen,
  Community: CommunityScreen,
  Thread: ThreadScreen,
  UserProfile: UserProfileScreen,
};

/** Aligns the placeholder with the list's empty state, which the list's header offsets. */
const PLACEHOLDER_TOP_PADDING = 44;

interface SplitViewProps {
  tab: 'Discover' | 'Communities' | 'Inbox';
  children: ReactNode;
}

/**
 * Shows a tab's list with the opened item beside it, or over it where only one pane fits. Both stay
 * mounted when the window changes size, so rotation keeps scroll positions and typed text.
 */
export function SplitView({ tab, children }: SplitViewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { hasRail, hasTwoPanes } = useLayout();
  const [detailRoute, setDetailRoute] = useState<PaneRoute | null>(null);
  const isListCovered = detailRoute !== null && !hasTwoPanes;

  // A pane stays open when the window shrinks, and the bottom bar would overlap its composer.
  const hasComposer = detailRoute?.[0] === 'Contribution' || detailRoute?.[0] === 'Thread';
  const isTabBarHidden = hasComposer && !hasRail;
  const tabBarLayout = use(TabBarLayoutContext);
  useHiddenTabBar(isTabBarHidden);

  const exitGuard = useRef<ExitGuard | null>(null);
  // A ref keeps changeDetail stable, so that opening an item does not render every row again.
  const detailId = useRef<string>(undefined);
  const changeDetail = useCallback((route: PaneRoute | null) => {
    const id = route?.[1].id;
    if (id === detailId.current) return;
    function applyChange() {
      detailId.current = id;
      setDetailRoute(route);
    }
    if (exitGuard.current) void exitGuard.current(applyChange);
    else applyChange();
  }, []);

  useReturnToList(isListCovered, () => changeDetail(null));

  const listPane = useMemo<Pane | null>(
    () => (hasRail ? { side: 'list', openDetail: changeDetail } : null),
    [hasRail, changeDetail],
  );
  const detailPane = useMemo<Pane>(
    () => ({
      side: 'detail',
      closeDetail: () => changeDetail(null),
      isBesideList: hasTwoPanes,
      registerExitGuard: (guard) => {
        exitGuard.current = guard;
        return () => {
          exitGuard.current = null;
        };
      },
    }),
    [hasTwoPanes, changeDetail],
  );

  return (
    <View style={styles.container}>
      <InertView
        isInert={isListCovered}
        style={hasTwoPanes ? styles.listBesideDetail : styles.fill}
      >
        <PaneContext value={listPane}>
          <OpenItemIdContext value={hasTwoPanes ? detailRoute?.[1].id : undefined}>
            {children}
          </OpenItemIdContext>
        </PaneContext>
      </InertView>
      {detailRoute && (
        <View style={hasTwoPanes ? styles.fill : StyleSheet.absoluteFill}>
          <PaneContext value={detailPane}>
            {/* Without the tab bar, the screen applies the bottom inset itself. */}
            <TabBarLayoutContext value={isTabBarHidden ? undefined : tabBarLayout}>
              <DetailPane key={detailRoute[1].id} route={detailRoute} />
            </TabBarLayoutContext>
          </PaneContext>
        </View>
      )}
      {!detailRoute && hasTwoPanes && (
        <View style={styles.placeholder}>
          <EmptyState
            icon={TAB_ICONS[tab].inactive}
            title={t(`common.pane.${tab}.title`)}
            description={t(`common.pane.${tab}.description`)}
          />
        </View>
      )}
    </View>
  );
}

function DetailPane({ route: [name, params] }: { route: PaneRoute }) {
  const PaneScreen = PANE_SCREENS[name];
  return <PaneScreen route={{ params }} />;
}

const useStyles = createStyles((colors) => ({
  container: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  placeholder: { flex: 1, paddingTop: PLACEHOLDER_TOP_PADDING },
  listBesideDetail: { width: sizes.listPane, borderRightWidth: 1, borderColor: colors.divider },
}));
