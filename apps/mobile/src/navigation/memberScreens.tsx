import { CommunityScreen } from '../features/community/CommunityScreen';
import { CommunitySettingsScreen } from '../features/community/CommunitySettingsScreen';
import { CreateCommunityScreen } from '../features/community/CreateCommunityScreen';
import { JoinRequestsScreen } from '../features/community/JoinRequestsScreen';
import { ManageCommunityScreen } from '../features/community/ManageCommunityScreen';
import { ComposeScreen } from '../features/create/ComposeScreen';
import { CreateScreen } from '../features/create/CreateScreen';
import { EditContributionScreen } from '../features/create/EditContributionScreen';
import { ChallengeParticipantsScreen } from '../features/detail/ChallengeParticipantsScreen';
import { ContributionScreen } from '../features/detail/ContributionScreen';
import { TagScreen } from '../features/discover/TagScreen';
import { HostedLivesScreen } from '../features/live/HostedLivesScreen';
import { LiveFormScreen } from '../features/live/LiveFormScreen';
import { LiveRoomScreen } from '../features/live/LiveRoomScreen';
import { MediaViewerScreen } from '../features/media/MediaViewerScreen';
import { AddThreadMembersScreen } from '../features/messaging/AddThreadMembersScreen';
import { NewThreadScreen } from '../features/messaging/NewThreadScreen';
import { ThreadDetailsScreen } from '../features/messaging/ThreadDetailsScreen';
import { ThreadScreen } from '../features/messaging/ThreadScreen';
import { AuditLogScreen } from '../features/moderation/AuditLogScreen';
import { ModerationQueueScreen } from '../features/moderation/ModerationQueueScreen';
import { ReportScreen } from '../features/moderation/ReportScreen';
import { ReviewReportScreen } from '../features/moderation/ReviewReportScreen';
import { ReviewReportsScreen } from '../features/moderation/ReviewReportsScreen';
import { ReviewScreen } from '../features/moderation/ReviewScreen';
import { OwnOpportunitiesScreen } from '../features/opportunity/OwnOpportunitiesScreen';
import { BlockedPeopleScreen } from '../features/people/BlockedPeopleScreen';
import { FollowersScreen } from '../features/profile/FollowersScreen';
import { FollowingScreen } from '../features/profile/FollowingScreen';
import { HandleProfileScreen } from '../features/profile/HandleProfileScreen';
import { UserProfileScreen } from '../features/profile/UserProfileScreen';
import { MembershipsScreen } from '../features/purchases/MembershipsScreen';
import { UnlockedItemsScreen } from '../features/purchases/UnlockedItemsScreen';
import { ReputationScreen } from '../features/reputation/ReputationScreen';
import { SearchScreen } from '../features/search/SearchScreen';
import { ChangeEmailScreen } from '../features/settings/ChangeEmailScreen';
import { DeleteAccountScreen } from '../features/settings/DeleteAccountScreen';
import { DevicesScreen } from '../features/settings/DevicesScreen';
import { EditProfileScreen } from '../features/settings/EditProfileScreen';
import { NotificationSettingsScreen } from '../features/settings/NotificationSettingsScreen';
import { PasskeysScreen } from '../features/settings/PasskeysScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { EarningsScreen } from '../features/studio/EarningsScreen';
import { EditAccessScreen } from '../features/studio/EditAccessScreen';
import { LockedContentScreen } from '../features/studio/LockedContentScreen';
import { PayoutsScreen } from '../features/studio/PayoutsScreen';
import { ReviewCreatorsScreen } from '../features/studio/ReviewCreatorsScreen';
import { ReviewPayoutsScreen } from '../features/studio/ReviewPayoutsScreen';
import { StudioScreen } from '../features/studio/StudioScreen';
import { JoinMembershipScreen } from '../features/tier/JoinMembershipScreen';
import { TierFormScreen } from '../features/tier/TierFormScreen';
import { TiersScreen } from '../features/tier/TiersScreen';
import { WalletScreen } from '../features/wallet/WalletScreen';
import { RootStack } from './navigators';

export function createMemberScreens({ isMotionReduced }: { isMotionReduced: boolean }) {
  // A native modal would cover the app's sheets and toasts on iOS, so these screens only slide up.
  // iOS does not apply Reduce Motion to a custom transition.
  const slideUp = { animation: isMotionReduced ? 'fade' : 'slide_from_bottom' } as const;
  return (
    <>
      <RootStack.Screen name="UserProfile" component={UserProfileScreen} />
      <RootStack.Screen name="HandleProfile" component={HandleProfileScreen} />
      <RootStack.Screen name="Followers" component={FollowersScreen} />
      <RootStack.Screen name="Following" component={FollowingScreen} />
      <RootStack.Screen name="Reputation" component={ReputationScreen} />
      <RootStack.Screen name="BlockedPeople" component={BlockedPeopleScreen} />
      <RootStack.Screen name="Search" component={SearchScreen} options={{ animation: 'fade' }} />
      <RootStack.Screen name="Tag" component={TagScreen} />
      <RootStack.Screen name="Contribution" component={ContributionScreen} />
      <RootStack.Screen name="ChallengeParticipants" component={ChallengeParticipantsScreen} />
      <RootStack.Screen name="Create" component={CreateScreen} options={slideUp} />
      <RootStack.Screen name="Compose" component={ComposeScreen} />
      <RootStack.Screen name="EditContribution" component={EditContributionScreen} />
      <RootStack.Screen
        name="MediaViewer"
        component={MediaViewerScreen}
        // The back swipe would compete with swiping to the previous photo.
        options={{ animation: 'fade', gestureEnabled: false }}
      />
      <RootStack.Screen name="OwnOpportunities" component={OwnOpportunitiesScreen} />
      <RootStack.Screen name="Community" component={CommunityScreen} />
      <RootStack.Screen
        name="CreateCommunity"
        component={CreateCommunityScreen}
        options={slideUp}
      />
      <RootStack.Screen name="ManageCommunity" component={ManageCommunityScreen} />
      <RootStack.Screen name="CommunitySettings" component={CommunitySettingsScreen} />
      <RootStack.Screen name="JoinRequests" component={JoinRequestsScreen} />
      <RootStack.Screen name="ModerationQueue" component={ModerationQueueScreen} />
      <RootStack.Screen name="AuditLog" component={AuditLogScreen} />
      <RootStack.Screen name="Report" component={ReportScreen} options={slideUp} />
      <RootStack.Screen name="Review" component={ReviewScreen} />
      <RootStack.Screen name="ReviewReports" component={ReviewReportsScreen} />
      <RootStack.Screen name="ReviewReport" component={ReviewReportScreen} />
      <RootStack.Screen name="Thread" component={ThreadScreen} />
      <RootStack.Screen name="NewThread" component={NewThreadScreen} options={slideUp} />
      <RootStack.Screen name="ThreadDetails" component={ThreadDetailsScreen} />
      <RootStack.Screen name="AddThreadMembers" component={AddThreadMembersScreen} />
      <RootStack.Screen name="Wallet" component={WalletScreen} />
      <RootStack.Screen name="UnlockedItems" component={UnlockedItemsScreen} />
      <RootStack.Screen name="Memberships" component={MembershipsScreen} />
      <RootStack.Screen name="JoinMembership" component={JoinMembershipScreen} />
      <RootStack.Screen name="Tiers" component={TiersScreen} />
      <RootStack.Screen name="TierForm" component={TierFormScreen} />
      <RootStack.Screen name="Studio" component={StudioScreen} />
      <RootStack.Screen name="LockedContent" component={LockedContentScreen} />
      <RootStack.Screen name="EditAccess" component={EditAccessScreen} />
      <RootStack.Screen name="Earnings" component={EarningsScreen} />
      <RootStack.Screen name="Payouts" component={PayoutsScreen} />
      <RootStack.Screen name="ReviewCreators" component={ReviewCreatorsScreen} />
      <RootStack.Screen name="ReviewPayouts" component={ReviewPayoutsScreen} />
      <RootStack.Screen name="LiveRoom" component={LiveRoomScreen} options={slideUp} />
      <RootStack.Screen name="LiveForm" component={LiveFormScreen} />
      <RootStack.Screen name="HostedLives" component={HostedLivesScreen} />
      <RootStack.Screen name="Settings" component={SettingsScreen} />
      <RootStack.Screen name="EditProfile" component={EditProfileScreen} />
      <RootStack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
      <RootStack.Screen name="Passkeys" component={PasskeysScreen} />
      <RootStack.Screen name="Devices" component={DevicesScreen} />
      <RootStack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
      <RootStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </>
  );
}
