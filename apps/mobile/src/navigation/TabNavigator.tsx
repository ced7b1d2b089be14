import type { ReactElement } from 'react';

import { CommunitiesScreen } from '../features/community/CommunitiesScreen';
import { CommunityScreen } from '../features/community/CommunityScreen';
import { DiscoverScreen } from '../features/discover/DiscoverScreen';
import { TagScreen } from '../features/discover/TagScreen';
import { InboxScreen } from '../features/inbox/InboxScreen';
import { useLiveReminders } from '../features/live/useLiveReminders';
import { OwnProfileScreen } from '../features/profile/OwnProfileScreen';
import { UserProfileScreen } from '../features/profile/UserProfileScreen';
import { useLayout } from '../hooks/useLayout';
import { Tabs, TabStack } from './navigators';
import { SplitView } from './SplitView';
import { TabBar } from './TabBar';

/** Communities, tags and profiles open inside the current tab, so the tab bar stays visible. */
function createTabStack(rootScreen: ReactElement) {
  return function TabStackNavigator() {
    return (
      <TabStack.Navigator screenOptions={{ headerShown: false }}>
        {rootScreen}
        <TabStack.Screen name="Community" component={CommunityScreen} />
        <TabStack.Screen name="Tag" component={TagScreen} />
        <TabStack.Screen name="UserProfile" component={UserProfileScreen} />
      </TabStack.Navigator>
    );
  };
}

const DiscoverTab = createTabStack(
  <TabStack.Screen
    name="Discover"
    component={DiscoverScreen}
    layout={({ children }) => <SplitView tab="Discover">{children}</SplitView>}
  />,
);
const CommunitiesTab = createTabStack(
  <TabStack.Screen
    name="Communities"
    component={CommunitiesScreen}
    layout={({ children }) => <SplitView tab="Communities">{children}</SplitView>}
  />,
);
const InboxTab = createTabStack(
  <TabStack.Screen
    name="Inbox"
    component={InboxScreen}
    layout={({ children }) => <SplitView tab="Inbox">{children}</SplitView>}
  />,
);
const OwnProfileTab = createTabStack(
  <TabStack.Screen name="OwnProfile" component={OwnProfileScreen} />,
);

export function TabNavigator() {
  const { hasRail } = useLayout();
  useLiveReminders();
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: hasRail ? 'left' : 'bottom' }}
    >
      <Tabs.Screen name="DiscoverTab" component={DiscoverTab} />
      <Tabs.Screen name="CommunitiesTab" component={CommunitiesTab} />
      <Tabs.Screen name="InboxTab" component={InboxTab} />
      <Tabs.Screen name="OwnProfileTab" component={OwnProfileTab} />
    </Tabs.Navigator>
  );
}
