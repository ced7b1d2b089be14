import { baseApi as api } from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
      query: () => ({ url: `/me` }),
    }),
    deleteAccount: build.mutation<DeleteAccountApiResponse, DeleteAccountApiArg>({
      query: () => ({ url: `/me`, method: 'DELETE' }),
    }),
    updateProfile: build.mutation<UpdateProfileApiResponse, UpdateProfileApiArg>({
      query: (queryArg) => ({
        url: `/me/profile`,
        method: 'PUT',
        body: queryArg.profileInput,
      }),
    }),
    updateNotificationSettings: build.mutation<
      UpdateNotificationSettingsApiResponse,
      UpdateNotificationSettingsApiArg
    >({
      query: (queryArg) => ({
        url: `/me/notification-settings`,
        method: 'PUT',
        body: queryArg.notificationSettings,
      }),
    }),
    getDeletionSummary: build.query<GetDeletionSummaryApiResponse, GetDeletionSummaryApiArg>({
      query: () => ({ url: `/me/deletion-summary` }),
    }),
    exportAccount: build.query<ExportAccountApiResponse, ExportAccountApiArg>({
      query: () => ({ url: `/me/export` }),
    }),
    getHandleAvailability: build.query<
      GetHandleAvailabilityApiResponse,
      GetHandleAvailabilityApiArg
    >({
      query: (queryArg) => ({
        url: `/handle-availability`,
        params: {
          handle: queryArg.handle,
        },
      }),
    }),
    getTagSuggestions: build.query<GetTagSuggestionsApiResponse, GetTagSuggestionsApiArg>({
      query: (queryArg) => ({
        url: `/tag-suggestions`,
        params: {
          prefix: queryArg.prefix,
        },
      }),
    }),
    listActivity: build.query<ListActivityApiResponse, ListActivityApiArg>({
      query: (queryArg) => ({
        url: `/activity`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    markActivityRead: build.mutation<MarkActivityReadApiResponse, MarkActivityReadApiArg>({
      query: (queryArg) => ({
        url: `/activity/read`,
        method: 'PUT',
        body: queryArg.activityReadInput,
      }),
    }),
    getUnreadActivityCount: build.query<
      GetUnreadActivityCountApiResponse,
      GetUnreadActivityCountApiArg
    >({
      query: () => ({ url: `/activity/unread-count` }),
    }),
    requestSignInCode: build.mutation<RequestSignInCodeApiResponse, RequestSignInCodeApiArg>({
      query: (queryArg) => ({
        url: `/auth/code`,
        method: 'POST',
        body: queryArg.codeRequest,
      }),
    }),
    verifySignInCode: build.mutation<VerifySignInCodeApiResponse, VerifySignInCodeApiArg>({
      query: (queryArg) => ({
        url: `/auth/verify`,
        method: 'POST',
        body: queryArg.codeVerification,
      }),
    }),
    signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
      query: () => ({ url: `/auth/sign-out`, method: 'POST' }),
    }),
    listSessions: build.query<ListSessionsApiResponse, ListSessionsApiArg>({
      query: (queryArg) => ({
        url: `/auth/sessions`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    revokeSession: build.mutation<RevokeSessionApiResponse, RevokeSessionApiArg>({
      query: (queryArg) => ({
        url: `/auth/sessions/${encodeURIComponent(String(queryArg.id))}`,
        method: 'DELETE',
      }),
    }),
    requestEmailChangeCode: build.mutation<
      RequestEmailChangeCodeApiResponse,
      RequestEmailChangeCodeApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/email/code`,
        method: 'POST',
        body: queryArg.codeRequest,
      }),
    }),
    changeEmail: build.mutation<ChangeEmailApiResponse, ChangeEmailApiArg>({
      query: (queryArg) => ({
        url: `/auth/email`,
        method: 'PUT',
        body: queryArg.emailChange,
      }),
    }),
    beginPasskeyRegistration: build.mutation<
      BeginPasskeyRegistrationApiResponse,
      BeginPasskeyRegistrationApiArg
    >({
      query: () => ({ url: `/auth/passkey/register/options`, method: 'POST' }),
    }),
    finishPasskeyRegistration: build.mutation<
      FinishPasskeyRegistrationApiResponse,
      FinishPasskeyRegistrationApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/passkey/register`,
        method: 'POST',
        body: queryArg.passkeyResponse,
      }),
    }),
    beginPasskeySignIn: build.mutation<BeginPasskeySignInApiResponse, BeginPasskeySignInApiArg>({
      query: () => ({ url: `/auth/passkey/sign-in/options`, method: 'POST' }),
    }),
    finishPasskeySignIn: build.mutation<FinishPasskeySignInApiResponse, FinishPasskeySignInApiArg>({
      query: (queryArg) => ({
        url: `/auth/passkey/sign-in`,
        method: 'POST',
        body: queryArg.passkeyResponse,
      }),
    }),
    listPasskeys: build.query<ListPasskeysApiResponse, ListPasskeysApiArg>({
      query: (queryArg) => ({
        url: `/auth/passkey/credentials`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    deletePasskey: build.mutation<DeletePasskeyApiResponse, DeletePasskeyApiArg>({
      query: (queryArg) => ({
        url: `/auth/passkey/credentials/${encodeURIComponent(String(queryArg.id))}`,
        method: 'DELETE',
      }),
    }),
    getCoinBalance: build.query<GetCoinBalanceApiResponse, GetCoinBalanceApiArg>({
      query: () => ({ url: `/coins/balance` }),
    }),
    getCoinPacks: build.query<GetCoinPacksApiResponse, GetCoinPacksApiArg>({
      query: () => ({ url: `/coins/packs` }),
    }),
    listCoinLedgerEntries: build.query<
      ListCoinLedgerEntriesApiResponse,
      ListCoinLedgerEntriesApiArg
    >({
      query: (queryArg) => ({
        url: `/coins/ledger`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    purchaseCoins: build.mutation<PurchaseCoinsApiResponse, PurchaseCoinsApiArg>({
      query: (queryArg) => ({
        url: `/coins/purchase`,
        method: 'POST',
        body: queryArg.purchaseInput,
      }),
    }),
    unlockContribution: build.mutation<UnlockContributionApiResponse, UnlockContributionApiArg>({
      query: (queryArg) => ({
        url: `/coins/unlock`,
        method: 'POST',
        body: queryArg.unlockInput,
      }),
    }),
    createCommunity: build.mutation<CreateCommunityApiResponse, CreateCommunityApiArg>({
      query: (queryArg) => ({
        url: `/communities`,
        method: 'POST',
        body: queryArg.communityInput,
      }),
    }),
    listCommunities: build.query<ListCommunitiesApiResponse, ListCommunitiesApiArg>({
      query: (queryArg) => ({
        url: `/communities`,
        params: {
          category: queryArg.category,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listOwnCommunities: build.query<ListOwnCommunitiesApiResponse, ListOwnCommunitiesApiArg>({
      query: (queryArg) => ({
        url: `/me/communities`,
        params: {
          state: queryArg.state,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getCommunity: build.query<GetCommunityApiResponse, GetCommunityApiArg>({
      query: (queryArg) => ({
        url: `/communities/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    updateCommunity: build.mutation<UpdateCommunityApiResponse, UpdateCommunityApiArg>({
      query: (queryArg) => ({
        url: `/communities/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PUT',
        body: queryArg.communitySettings,
      }),
    }),
    joinCommunity: build.mutation<JoinCommunityApiResponse, JoinCommunityApiArg>({
      query: (queryArg) => ({
        url: `/communities/${encodeURIComponent(String(queryArg.id))}/join`,
        method: 'POST',
      }),
    }),
    leaveCommunity: build.mutation<LeaveCommunityApiResponse, LeaveCommunityApiArg>({
      query: (queryArg) => ({
        url: `/communities/${encodeURIComponent(String(queryArg.id))}/join`,
        method: 'DELETE',
      }),
    }),
    listCommunityMembers: build.query<ListCommunityMembersApiResponse, ListCommunityMembersApiArg>({
      query: (queryArg) => ({
        url: `/communities/${encodeURIComponent(String(queryArg.id))}/members`,
        params: {
          state: queryArg.state,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    updateMembership: build.mutation<UpdateMembershipApiResponse, UpdateMembershipApiArg>({
      query: (queryArg) => ({
        url: `/communities/${encodeURIComponent(String(queryArg.id))}/members/${encodeURIComponent(String(queryArg.userId))}`,
        method: 'PUT',
        body: queryArg.membershipUpdate,
      }),
    }),
    createContribution: build.mutation<CreateContributionApiResponse, CreateContributionApiArg>({
      query: (queryArg) => ({
        url: `/contributions`,
        method: 'POST',
        body: queryArg.contributionInput,
      }),
    }),
    getContribution: build.query<GetContributionApiResponse, GetContributionApiArg>({
      query: (queryArg) => ({
        url: `/contributions/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    updateContribution: build.mutation<UpdateContributionApiResponse, UpdateContributionApiArg>({
      query: (queryArg) => ({
        url: `/contributions/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PATCH',
        body: queryArg.contributionUpdate,
      }),
    }),
    deleteContribution: build.mutation<DeleteContributionApiResponse, DeleteContributionApiArg>({
      query: (queryArg) => ({
        url: `/contributions/${encodeURIComponent(String(queryArg.id))}`,
        method: 'DELETE',
      }),
    }),
    castVote: build.mutation<CastVoteApiResponse, CastVoteApiArg>({
      query: (queryArg) => ({
        url: `/contributions/${encodeURIComponent(String(queryArg.id))}/vote`,
        method: 'POST',
        body: queryArg.voteInput,
      }),
    }),
    joinChallenge: build.mutation<JoinChallengeApiResponse, JoinChallengeApiArg>({
      query: (queryArg) => ({
        url: `/contributions/${encodeURIComponent(String(queryArg.id))}/participation`,
        method: 'PUT',
      }),
    }),
    leaveChallenge: build.mutation<LeaveChallengeApiResponse, LeaveChallengeApiArg>({
      query: (queryArg) => ({
        url: `/contributions/${encodeURIComponent(String(queryArg.id))}/participation`,
        method: 'DELETE',
      }),
    }),
    listChallengeParticipants: build.query<
      ListChallengeParticipantsApiResponse,
      ListChallengeParticipantsApiArg
    >({
      query: (queryArg) => ({
        url: `/contributions/${encodeURIComponent(String(queryArg.id))}/participants`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    saveContribution: build.mutation<SaveContributionApiResponse, SaveContributionApiArg>({
      query: (queryArg) => ({
        url: `/contributions/${encodeURIComponent(String(queryArg.id))}/save`,
        method: 'PUT',
      }),
    }),
    unsaveContribution: build.mutation<UnsaveContributionApiResponse, UnsaveContributionApiArg>({
      query: (queryArg) => ({
        url: `/contributions/${encodeURIComponent(String(queryArg.id))}/save`,
        method: 'DELETE',
      }),
    }),
    listSavedContributions: build.query<
      ListSavedContributionsApiResponse,
      ListSavedContributionsApiArg
    >({
      query: (queryArg) => ({
        url: `/me/saved`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listUnlockedContributions: build.query<
      ListUnlockedContributionsApiResponse,
      ListUnlockedContributionsApiArg
    >({
      query: (queryArg) => ({
        url: `/me/unlocked`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listUserContributions: build.query<
      ListUserContributionsApiResponse,
      ListUserContributionsApiArg
    >({
      query: (queryArg) => ({
        url: `/users/${encodeURIComponent(String(queryArg.id))}/contributions`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listForYouFeed: build.query<ListForYouFeedApiResponse, ListForYouFeedApiArg>({
      query: (queryArg) => ({
        url: `/feed/for-you`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listFollowingFeed: build.query<ListFollowingFeedApiResponse, ListFollowingFeedApiArg>({
      query: (queryArg) => ({
        url: `/feed/following`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listCommunityFeed: build.query<ListCommunityFeedApiResponse, ListCommunityFeedApiArg>({
      query: (queryArg) => ({
        url: `/communities/${encodeURIComponent(String(queryArg.id))}/contributions`,
        params: {
          unanswered: queryArg.unanswered,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listSuggestedPeople: build.query<ListSuggestedPeopleApiResponse, ListSuggestedPeopleApiArg>({
      query: (queryArg) => ({
        url: `/suggestions/people`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listSuggestedCommunities: build.query<
      ListSuggestedCommunitiesApiResponse,
      ListSuggestedCommunitiesApiArg
    >({
      query: (queryArg) => ({
        url: `/suggestions/communities`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listTagFeed: build.query<ListTagFeedApiResponse, ListTagFeedApiArg>({
      query: (queryArg) => ({
        url: `/tags/contributions`,
        params: {
          tag: queryArg.tag,
          unanswered: queryArg.unanswered,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listTagPeople: build.query<ListTagPeopleApiResponse, ListTagPeopleApiArg>({
      query: (queryArg) => ({
        url: `/tags/people`,
        params: {
          tag: queryArg.tag,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listSearchResults: build.query<ListSearchResultsApiResponse, ListSearchResultsApiArg>({
      query: (queryArg) => ({
        url: `/search`,
        params: {
          query: queryArg.query,
          kind: queryArg.kind,
          type: queryArg['type'],
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createLiveSession: build.mutation<CreateLiveSessionApiResponse, CreateLiveSessionApiArg>({
      query: (queryArg) => ({
        url: `/live`,
        method: 'POST',
        body: queryArg.liveSessionInput,
      }),
    }),
    listLiveSessions: build.query<ListLiveSessionsApiResponse, ListLiveSessionsApiArg>({
      query: (queryArg) => ({
        url: `/live`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listHostedLiveSessions: build.query<
      ListHostedLiveSessionsApiResponse,
      ListHostedLiveSessionsApiArg
    >({
      query: (queryArg) => ({
        url: `/me/live-sessions`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getLiveReminders: build.query<GetLiveRemindersApiResponse, GetLiveRemindersApiArg>({
      query: () => ({ url: `/me/live-reminders` }),
    }),
    getLiveRoom: build.query<GetLiveRoomApiResponse, GetLiveRoomApiArg>({
      query: (queryArg) => ({
        url: `/live/${encodeURIComponent(String(queryArg.id))}`,
        params: {
          region: queryArg.region,
        },
      }),
    }),
    updateLiveSession: build.mutation<UpdateLiveSessionApiResponse, UpdateLiveSessionApiArg>({
      query: (queryArg) => ({
        url: `/live/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PATCH',
        body: queryArg.liveSessionUpdate,
      }),
    }),
    startLiveSession: build.mutation<StartLiveSessionApiResponse, StartLiveSessionApiArg>({
      query: (queryArg) => ({
        url: `/live/${encodeURIComponent(String(queryArg.id))}/start`,
        method: 'POST',
      }),
    }),
    endLiveSession: build.mutation<EndLiveSessionApiResponse, EndLiveSessionApiArg>({
      query: (queryArg) => ({
        url: `/live/${encodeURIComponent(String(queryArg.id))}/end`,
        method: 'POST',
      }),
    }),
    cancelLiveSession: build.mutation<CancelLiveSessionApiResponse, CancelLiveSessionApiArg>({
      query: (queryArg) => ({
        url: `/live/${encodeURIComponent(String(queryArg.id))}/cancel`,
        method: 'POST',
      }),
    }),
    listLiveMessages: build.query<ListLiveMessagesApiResponse, ListLiveMessagesApiArg>({
      query: (queryArg) => ({
        url: `/live/${encodeURIComponent(String(queryArg.id))}/messages`,
        params: {
          stream: queryArg.stream,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    sendLiveMessage: build.mutation<SendLiveMessageApiResponse, SendLiveMessageApiArg>({
      query: (queryArg) => ({
        url: `/live/${encodeURIComponent(String(queryArg.id))}/messages`,
        method: 'POST',
        body: queryArg.liveMessageInput,
      }),
    }),
    deleteLiveMessage: build.mutation<DeleteLiveMessageApiResponse, DeleteLiveMessageApiArg>({
      query: (queryArg) => ({
        url: `/live/${encodeURIComponent(String(queryArg.id))}/messages/${encodeURIComponent(String(queryArg.messageId))}`,
        method: 'DELETE',
      }),
    }),
    raiseHand: build.mutation<RaiseHandApiResponse, RaiseHandApiArg>({
      query: (queryArg) => ({
        url: `/live/${encodeURIComponent(String(queryArg.id))}/hand`,
        method: 'PUT',
      }),
    }),
    lowerHand: build.mutation<LowerHandApiResponse, LowerHandApiArg>({
      query: (queryArg) => ({
        url: `/live/${encodeURIComponent(String(queryArg.id))}/hand`,
        method: 'DELETE',
      }),
    }),
    updateLiveParticipant: build.mutation<
      UpdateLiveParticipantApiResponse,
      UpdateLiveParticipantApiArg
    >({
      query: (queryArg) => ({
        url: `/live/${encodeURIComponent(String(queryArg.id))}/participants/${encodeURIComponent(String(queryArg.userId))}`,
        method: 'PUT',
        body: queryArg.liveParticipantUpdate,
      }),
    }),
    sendGift: build.mutation<SendGiftApiResponse, SendGiftApiArg>({
      query: (queryArg) => ({
        url: `/live/${encodeURIComponent(String(queryArg.id))}/gift`,
        method: 'POST',
        body: queryArg.giftInput,
      }),
    }),
    uploadMedia: build.mutation<UploadMediaApiResponse, UploadMediaApiArg>({
      query: (queryArg) => ({
        url: `/media`,
        method: 'POST',
        body: queryArg.body,
        params: {
          id: queryArg.id,
          posterMediaId: queryArg.posterMediaId,
        },
      }),
    }),
    createThread: build.mutation<CreateThreadApiResponse, CreateThreadApiArg>({
      query: (queryArg) => ({
        url: `/threads`,
        method: 'POST',
        body: queryArg.threadInput,
      }),
    }),
    listThreads: build.query<ListThreadsApiResponse, ListThreadsApiArg>({
      query: (queryArg) => ({
        url: `/threads`,
        params: {
          state: queryArg.state,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getUnreadThreadCounts: build.query<
      GetUnreadThreadCountsApiResponse,
      GetUnreadThreadCountsApiArg
    >({
      query: () => ({ url: `/me/unread-thread-counts` }),
    }),
    getThread: build.query<GetThreadApiResponse, GetThreadApiArg>({
      query: (queryArg) => ({
        url: `/threads/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    renameThread: build.mutation<RenameThreadApiResponse, RenameThreadApiArg>({
      query: (queryArg) => ({
        url: `/threads/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PATCH',
        body: queryArg.threadUpdate,
      }),
    }),
    addThreadMembers: build.mutation<AddThreadMembersApiResponse, AddThreadMembersApiArg>({
      query: (queryArg) => ({
        url: `/threads/${encodeURIComponent(String(queryArg.id))}/members`,
        method: 'POST',
        body: queryArg.threadMembersInput,
      }),
    }),
    acceptThread: build.mutation<AcceptThreadApiResponse, AcceptThreadApiArg>({
      query: (queryArg) => ({
        url: `/threads/${encodeURIComponent(String(queryArg.id))}/membership`,
        method: 'PUT',
      }),
    }),
    leaveThread: build.mutation<LeaveThreadApiResponse, LeaveThreadApiArg>({
      query: (queryArg) => ({
        url: `/threads/${encodeURIComponent(String(queryArg.id))}/membership`,
        method: 'DELETE',
      }),
    }),
    listMessages: build.query<ListMessagesApiResponse, ListMessagesApiArg>({
      query: (queryArg) => ({
        url: `/threads/${encodeURIComponent(String(queryArg.id))}/messages`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    sendMessage: build.mutation<SendMessageApiResponse, SendMessageApiArg>({
      query: (queryArg) => ({
        url: `/threads/${encodeURIComponent(String(queryArg.id))}/messages`,
        method: 'POST',
        body: queryArg.messageInput,
      }),
    }),
    markThreadRead: build.mutation<MarkThreadReadApiResponse, MarkThreadReadApiArg>({
      query: (queryArg) => ({
        url: `/threads/${encodeURIComponent(String(queryArg.id))}/read`,
        method: 'PUT',
        body: queryArg.threadReadInput,
      }),
    }),
    createReport: build.mutation<CreateReportApiResponse, CreateReportApiArg>({
      query: (queryArg) => ({
        url: `/reports`,
        method: 'POST',
        body: queryArg.reportInput,
      }),
    }),
    listCommunityReports: build.query<ListCommunityReportsApiResponse, ListCommunityReportsApiArg>({
      query: (queryArg) => ({
        url: `/communities/${encodeURIComponent(String(queryArg.id))}/reports`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    dismissCommunityReport: build.mutation<
      DismissCommunityReportApiResponse,
      DismissCommunityReportApiArg
    >({
      query: (queryArg) => ({
        url: `/communities/${encodeURIComponent(String(queryArg.id))}/reports/${encodeURIComponent(String(queryArg.reportId))}`,
        method: 'DELETE',
      }),
    }),
    listModeratedContributions: build.query<
      ListModeratedContributionsApiResponse,
      ListModeratedContributionsApiArg
    >({
      query: (queryArg) => ({
        url: `/communities/${encodeURIComponent(String(queryArg.id))}/moderated-contributions`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    removeCommunityContent: build.mutation<
      RemoveCommunityContentApiResponse,
      RemoveCommunityContentApiArg
    >({
      query: (queryArg) => ({
        url: `/communities/${encodeURIComponent(String(queryArg.id))}/removals`,
        method: 'POST',
        body: queryArg.removalInput,
      }),
    }),
    listCommunityAuditEntries: build.query<
      ListCommunityAuditEntriesApiResponse,
      ListCommunityAuditEntriesApiArg
    >({
      query: (queryArg) => ({
        url: `/communities/${encodeURIComponent(String(queryArg.id))}/audit-log`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getReviewCounts: build.query<GetReviewCountsApiResponse, GetReviewCountsApiArg>({
      query: () => ({ url: `/staff/counts` }),
    }),
    listReports: build.query<ListReportsApiResponse, ListReportsApiArg>({
      query: (queryArg) => ({
        url: `/staff/reports`,
        params: {
          state: queryArg.state,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getReport: build.query<GetReportApiResponse, GetReportApiArg>({
      query: (queryArg) => ({
        url: `/staff/reports/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    decideReport: build.mutation<DecideReportApiResponse, DecideReportApiArg>({
      query: (queryArg) => ({
        url: `/staff/reports/${encodeURIComponent(String(queryArg.id))}/decision`,
        method: 'POST',
        body: queryArg.reportDecisionInput,
      }),
    }),
    listStaffAuditEntries: build.query<
      ListStaffAuditEntriesApiResponse,
      ListStaffAuditEntriesApiArg
    >({
      query: (queryArg) => ({
        url: `/staff/audit-log`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createOpportunity: build.mutation<CreateOpportunityApiResponse, CreateOpportunityApiArg>({
      query: (queryArg) => ({
        url: `/opportunities`,
        method: 'POST',
        body: queryArg.opportunityInput,
      }),
    }),
    listOpportunities: build.query<ListOpportunitiesApiResponse, ListOpportunitiesApiArg>({
      query: (queryArg) => ({
        url: `/opportunities`,
        params: {
          kind: queryArg.kind,
          skill: queryArg.skill,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listOwnOpportunities: build.query<ListOwnOpportunitiesApiResponse, ListOwnOpportunitiesApiArg>({
      query: (queryArg) => ({
        url: `/me/opportunities`,
        params: {
          role: queryArg.role,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    updateOpportunity: build.mutation<UpdateOpportunityApiResponse, UpdateOpportunityApiArg>({
      query: (queryArg) => ({
        url: `/opportunities/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PATCH',
        body: queryArg.opportunityUpdate,
      }),
    }),
    getCollaboration: build.query<GetCollaborationApiResponse, GetCollaborationApiArg>({
      query: (queryArg) => ({
        url: `/opportunities/${encodeURIComponent(String(queryArg.id))}/collaboration`,
      }),
    }),
    listOpportunityResponses: build.query<
      ListOpportunityResponsesApiResponse,
      ListOpportunityResponsesApiArg
    >({
      query: (queryArg) => ({
        url: `/opportunities/${encodeURIComponent(String(queryArg.id))}/responses`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createOpportunityResponse: build.mutation<
      CreateOpportunityResponseApiResponse,
      CreateOpportunityResponseApiArg
    >({
      query: (queryArg) => ({
        url: `/opportunities/${encodeURIComponent(String(queryArg.id))}/responses`,
        method: 'POST',
        body: queryArg.opportunityResponseInput,
      }),
    }),
    decideOpportunityResponse: build.mutation<
      DecideOpportunityResponseApiResponse,
      DecideOpportunityResponseApiArg
    >({
      query: (queryArg) => ({
        url: `/opportunity-responses/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PATCH',
        body: queryArg.opportunityResponseUpdate,
      }),
    }),
    withdrawOpportunityResponse: build.mutation<
      WithdrawOpportunityResponseApiResponse,
      WithdrawOpportunityResponseApiArg
    >({
      query: (queryArg) => ({
        url: `/opportunity-responses/${encodeURIComponent(String(queryArg.id))}`,
        method: 'DELETE',
      }),
    }),
    getProfile: build.query<GetProfileApiResponse, GetProfileApiArg>({
      query: (queryArg) => ({
        url: `/users/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    getUserByHandle: build.query<GetUserByHandleApiResponse, GetUserByHandleApiArg>({
      query: (queryArg) => ({
        url: `/handles/${encodeURIComponent(String(queryArg.handle))}`,
      }),
    }),
    listReputationEvents: build.query<ListReputationEventsApiResponse, ListReputationEventsApiArg>({
      query: (queryArg) => ({
        url: `/users/${encodeURIComponent(String(queryArg.id))}/reputation-events`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listFollowers: build.query<ListFollowersApiResponse, ListFollowersApiArg>({
      query: (queryArg) => ({
        url: `/users/${encodeURIComponent(String(queryArg.id))}/followers`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listFollowees: build.query<ListFolloweesApiResponse, ListFolloweesApiArg>({
      query: (queryArg) => ({
        url: `/users/${encodeURIComponent(String(queryArg.id))}/following`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    followUser: build.mutation<FollowUserApiResponse, FollowUserApiArg>({
      query: (queryArg) => ({
        url: `/users/${encodeURIComponent(String(queryArg.id))}/follow`,
        method: 'PUT',
      }),
    }),
    unfollowUser: build.mutation<UnfollowUserApiResponse, UnfollowUserApiArg>({
      query: (queryArg) => ({
        url: `/users/${encodeURIComponent(String(queryArg.id))}/follow`,
        method: 'DELETE',
      }),
    }),
    removeFollower: build.mutation<RemoveFollowerApiResponse, RemoveFollowerApiArg>({
      query: (queryArg) => ({
        url: `/me/followers/${encodeURIComponent(String(queryArg.id))}`,
        method: 'DELETE',
      }),
    }),
    blockUser: build.mutation<BlockUserApiResponse, BlockUserApiArg>({
      query: (queryArg) => ({
        url: `/users/${encodeURIComponent(String(queryArg.id))}/block`,
        method: 'PUT',
      }),
    }),
    unblockUser: build.mutation<UnblockUserApiResponse, UnblockUserApiArg>({
      query: (queryArg) => ({
        url: `/users/${encodeURIComponent(String(queryArg.id))}/block`,
        method: 'DELETE',
      }),
    }),
    listBlockedUsers: build.query<ListBlockedUsersApiResponse, ListBlockedUsersApiArg>({
      query: (queryArg) => ({
        url: `/me/blocked`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    openSocket: build.query<OpenSocketApiResponse, OpenSocketApiArg>({
      query: () => ({ url: `/ws` }),
    }),
    listReplies: build.query<ListRepliesApiResponse, ListRepliesApiArg>({
      query: (queryArg) => ({
        url: `/contributions/${encodeURIComponent(String(queryArg.id))}/replies`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createReply: build.mutation<CreateReplyApiResponse, CreateReplyApiArg>({
      query: (queryArg) => ({
        url: `/contributions/${encodeURIComponent(String(queryArg.id))}/replies`,
        method: 'POST',
        body: queryArg.replyInput,
      }),
    }),
    acceptReply: build.mutation<AcceptReplyApiResponse, AcceptReplyApiArg>({
      query: (queryArg) => ({
        url: `/contributions/${encodeURIComponent(String(queryArg.id))}/accepted-reply`,
        method: 'PUT',
        body: queryArg.acceptedReplyInput,
      }),
    }),
    updateReply: build.mutation<UpdateReplyApiResponse, UpdateReplyApiArg>({
      query: (queryArg) => ({
        url: `/replies/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PATCH',
        body: queryArg.replyUpdate,
      }),
    }),
    deleteReply: build.mutation<DeleteReplyApiResponse, DeleteReplyApiArg>({
      query: (queryArg) => ({
        url: `/replies/${encodeURIComponent(String(queryArg.id))}`,
        method: 'DELETE',
      }),
    }),
    listUserReplies: build.query<ListUserRepliesApiResponse, ListUserRepliesApiArg>({
      query: (queryArg) => ({
        url: `/users/${encodeURIComponent(String(queryArg.id))}/replies`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    markContributionHelpful: build.mutation<
      MarkContributionHelpfulApiResponse,
      MarkContributionHelpfulApiArg
    >({
      query: (queryArg) => ({
        url: `/contributions/${encodeURIComponent(String(queryArg.id))}/helpful`,
        method: 'PUT',
      }),
    }),
    unmarkContributionHelpful: build.mutation<
      UnmarkContributionHelpfulApiResponse,
      UnmarkContributionHelpfulApiArg
    >({
      query: (queryArg) => ({
        url: `/contributions/${encodeURIComponent(String(queryArg.id))}/helpful`,
        method: 'DELETE',
      }),
    }),
    markReplyHelpful: build.mutation<MarkReplyHelpfulApiResponse, MarkReplyHelpfulApiArg>({
      query: (queryArg) => ({
        url: `/replies/${encodeURIComponent(String(queryArg.id))}/helpful`,
        method: 'PUT',
      }),
    }),
    unmarkReplyHelpful: build.mutation<UnmarkReplyHelpfulApiResponse, UnmarkReplyHelpfulApiArg>({
      query: (queryArg) => ({
        url: `/replies/${encodeURIComponent(String(queryArg.id))}/helpful`,
        method: 'DELETE',
      }),
    }),
    getStudio: build.query<GetStudioApiResponse, GetStudioApiArg>({
      query: () => ({ url: `/studio` }),
    }),
    listPaidContributions: build.query<
      ListPaidContributionsApiResponse,
      ListPaidContributionsApiArg
    >({
      query: (queryArg) => ({
        url: `/studio/contributions`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listEarnings: build.query<ListEarningsApiResponse, ListEarningsApiArg>({
      query: (queryArg) => ({
        url: `/studio/earnings`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listPayouts: build.query<ListPayoutsApiResponse, ListPayoutsApiArg>({
      query: (queryArg) => ({
        url: `/studio/payouts`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    requestPayout: build.mutation<RequestPayoutApiResponse, RequestPayoutApiArg>({
      query: (queryArg) => ({
        url: `/studio/payouts`,
        method: 'POST',
        body: queryArg.payoutInput,
      }),
    }),
    listPendingCreators: build.query<ListPendingCreatorsApiResponse, ListPendingCreatorsApiArg>({
      query: (queryArg) => ({
        url: `/staff/creators`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    decideCreator: build.mutation<DecideCreatorApiResponse, DecideCreatorApiArg>({
      query: (queryArg) => ({
        url: `/staff/creators/${encodeURIComponent(String(queryArg.id))}/decision`,
        method: 'POST',
        body: queryArg.creatorDecisionInput,
      }),
    }),
    listRequestedPayouts: build.query<ListRequestedPayoutsApiResponse, ListRequestedPayoutsApiArg>({
      query: (queryArg) => ({
        url: `/staff/payouts`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    decidePayout: build.mutation<DecidePayoutApiResponse, DecidePayoutApiArg>({
      query: (queryArg) => ({
        url: `/staff/payouts/${encodeURIComponent(String(queryArg.id))}/decision`,
        method: 'POST',
        body: queryArg.payoutDecisionInput,
      }),
    }),
    getCreatorTiers: build.query<GetCreatorTiersApiResponse, GetCreatorTiersApiArg>({
      query: (queryArg) => ({
        url: `/users/${encodeURIComponent(String(queryArg.id))}/tiers`,
      }),
    }),
    createTier: build.mutation<CreateTierApiResponse, CreateTierApiArg>({
      query: (queryArg) => ({
        url: `/tiers`,
        method: 'POST',
        body: queryArg.tierInput,
      }),
    }),
    updateTier: build.mutation<UpdateTierApiResponse, UpdateTierApiArg>({
      query: (queryArg) => ({
        url: `/tiers/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PUT',
        body: queryArg.tierUpdate,
      }),
    }),
    archiveTier: build.mutation<ArchiveTierApiResponse, ArchiveTierApiArg>({
      query: (queryArg) => ({
        url: `/tiers/${encodeURIComponent(String(queryArg.id))}`,
        method: 'DELETE',
      }),
    }),
    joinTier: build.mutation<JoinTierApiResponse, JoinTierApiArg>({
      query: (queryArg) => ({
        url: `/tiers/${encodeURIComponent(String(queryArg.id))}/join`,
        method: 'POST',
        body: queryArg.tierJoinInput,
      }),
    }),
    listTierSubscriptions: build.query<
      ListTierSubscriptionsApiResponse,
      ListTierSubscriptionsApiArg
    >({
      query: (queryArg) => ({
        url: `/me/tier-subscriptions`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    updateTierSubscription: build.mutation<
      UpdateTierSubscriptionApiResponse,
      UpdateTierSubscriptionApiArg
    >({
      query: (queryArg) => ({
        url: `/me/tier-subscriptions/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PATCH',
        body: queryArg.tierSubscriptionUpdate,
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type GetAccountApiResponse = /** status 200 OK */ Account;
export type GetAccountApiArg = void;
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type UpdateProfileApiResponse = /** status 200 OK */ Account;
export type UpdateProfileApiArg = {
  profileInput: ProfileInput;
};
export type UpdateNotificationSettingsApiResponse = /** status 200 OK */ Account;
export type UpdateNotificationSettingsApiArg = {
  notificationSettings: NotificationSettings;
};
export type GetDeletionSummaryApiResponse = /** status 200 OK */ DeletionSummary;
export type GetDeletionSummaryApiArg = void;
export type ExportAccountApiResponse = /** status 200 OK */ AccountExport;
export type ExportAccountApiArg = void;
export type GetHandleAvailabilityApiResponse = /** status 200 OK */ HandleAvailability;
export type GetHandleAvailabilityApiArg = {
  handle: string;
};
export type GetTagSuggestionsApiResponse = /** status 200 OK */ TagSuggestions;
export type GetTagSuggestionsApiArg = {
  prefix?: string;
};
export type ListActivityApiResponse = /** status 200 OK */ ActivityPage;
export type ListActivityApiArg = {
  /** The nextCursor of the previous page, which the last page omits. */
  cursor?: string;
  /** Page size; 20 if absent. */
  limit?: number;
};
export type MarkActivityReadApiResponse = unknown;
export type MarkActivityReadApiArg = {
  activityReadInput: ActivityReadInput;
};
export type GetUnreadActivityCountApiResponse = /** status 200 OK */ UnreadActivityCount;
export type GetUnreadActivityCountApiArg = void;
export type RequestSignInCodeApiResponse = unknown;
export type RequestSignInCodeApiArg = {
  codeRequest: CodeRequest;
};
export type VerifySignInCodeApiResponse = /** status 200 OK */ SessionGrant;
export type VerifySignInCodeApiArg = {
  codeVerification: CodeVerification;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type ListSessionsApiResponse = /** status 200 OK */ SessionPage;
export type ListSessionsApiArg = {
  /** The nextCursor of the previous page, which the last page omits. */
  cursor?: string;
  /** Page size; 20 if absent. */
  limit?: number;
};
export type RevokeSessionApiResponse = unknown;
export type RevokeSessionApiArg = {
  id: string;
};
export type RequestEmailChangeCodeApiResponse = unknown;
export type RequestEmailChangeCodeApiArg = {
  codeRequest: CodeRequest;
};
export type ChangeEmailApiResponse = /** status 200 OK */ Account;
export type ChangeEmailApiArg = {
  emailChange: EmailChange;
};
export type BeginPasskeyRegistrationApiResponse = /** status 200 OK */ PasskeyChallenge;
export type BeginPasskeyRegistrationApiArg = void;
export type FinishPasskeyRegistrationApiResponse = /** status 201 Created */ Passkey;
export type FinishPasskeyRegistrationApiArg = {
  passkeyResponse: PasskeyResponse;
};
export type BeginPasskeySignInApiResponse = /** status 200 OK */ PasskeyChallenge;
export type BeginPasskeySignInApiArg = void;
export type FinishPasskeySignInApiResponse = /** status 200 OK */ SessionGrant;
export type FinishPasskeySignInApiArg = {
  passkeyResponse: PasskeyResponse;
};
export type ListPasskeysApiResponse = /** status 200 OK */ PasskeyPage;
export type ListPasskeysApiArg = {
  /** The nextCursor of the previous page, which the last page omits. */
  cursor?: string;
  /** Page size; 20 if absent. */
  limit?: number;
};
export type DeletePasskeyApiResponse = unknown;
export type DeletePasskeyApiArg = {
  id: string;
};
export type GetCoinBalanceApiResponse = /** status 200 OK */ CoinBalance;
export type GetCoinBalanceApiArg = void;
export type GetCoinPacksApiResponse = /** status 200 OK */ CoinPacks;
export type GetCoinPacksApiArg = void;
export type ListCoinLedgerEntriesApiResponse = /** status 200 OK */ CoinLedgerEntryPage;
export type ListCoinLedgerEntriesApiArg = {
  /** The nextCursor of the previous page, which the last page omits. */
  cursor?: string;
  /** Page size; 20 if absent. */
  limit?: number;
};
export type PurchaseCoinsApiResponse = /** status 200 OK */ CoinBalance;
export type PurchaseCoinsApiArg = {
  purchaseInput: PurchaseInput;
};
export type UnlockContributionApiResponse = /** status 200 OK */ CoinBalance;
export type UnlockContributionApiArg = {
  unlockInput: UnlockInput;
};
export type CreateCommunityApiResponse = /** status 201 Created */ Community;
export type CreateCommunityApiArg = {
  communityInput: CommunityInput;
};
export type ListCommunitiesApiResponse = /** status 200 OK */ CommunityPage;
export type ListCommunitiesApiArg = {
  category?: CommunityCategory;
  /** The nextCursor of the previous page, which the last page omits. */
  cursor?: string;
  /** Page size; 20 if absent. */
  limit?: number;
};
export type ListOwnCommunitiesApiResponse = /** status 200 OK */ CommunityPage;
export type ListOwnCommunitiesApiArg = {
  state?: MembershipState;
  /** The nextCursor of the previous page, which the last page omits. */
  cursor?: string;
  /** Page size; 20 if absent. */
  limit?: number;
};
export type GetCommunityApiResponse = /** status 200 OK */ Community;
export type GetCommunityApiArg = {
  id: string;
};
export type UpdateCommunityApiResponse = /** status 200 OK */ Community;
export type UpdateCommunityApiArg = {
  id: string;
  communitySettings: CommunitySettings;
};
export type JoinCommunityApiResponse = /** status 200 OK */ Community;
export type JoinCommunityApiArg = {
  id: string;
};
export type LeaveCommunityApiResponse = /** status 200 OK */ Community;
export type LeaveCommunityApiArg = {
  id: string;
};
export type ListCommunityMembersApiResponse = /** status 200 OK */ CommunityMemberPage;
export type ListCommunityMembersApiArg = {
  id: string;
  state?: MembershipState;
  /** The nextCursor of the previous page, which the last page omits. */
  cursor?: string;
  /** Page size; 20 if absent. */
  limit?: number;
};
export type UpdateMembershipApiResponse = unknown;
export type UpdateMembershipApiArg = {
  id: string;
  userId: string;
  membershipUpdate: MembershipUpdate;
};
export type CreateContributionApiResponse = /** status 201 Created */ Contribution;
export type CreateContributionApiArg = {
  contributionInput: ContributionInput;
};
export type GetContributionApiResponse = /** status 200 OK */ Contribution;
export type GetContributionApiArg = {
  id: string;
};
export type UpdateContributionApiResponse = /** status 200 OK */ Contribution;
export type UpdateContributionApiArg = {
  id: string;
  contributionUpdate: ContributionUpdate;
};
export type DeleteContributionApiResponse = unknown;
export type DeleteContributionApiArg = {
  id: string;
};
export type CastVoteApiResponse = /** status 200 OK */ Poll;
export type CastVoteApiArg = {
  id: string;
  voteInput: VoteInput;
};
export type JoinChallengeApiResponse = unknown;
export type JoinChallengeApiArg = {
  id: string;
};
export type LeaveChallengeApiResponse = unknown;
export type LeaveChallengeApiArg = {
  id: string;
};
export type ListChallengeParticipantsApiResponse = /** status 200 OK */ PersonPage;
export type ListChallengeParticipantsApiArg = {
  id: string;
  /** The nextCursor of the previous page, which the last page omits. */
  cursor?: string;
  /** Page size; 20 if absent. */
  limit?: number;
};
export type SaveContributionApiResponse = unknown;
export type SaveContributionApiArg = {
  id: string;
};
export type UnsaveContributionApiResponse = unknown;
export type UnsaveContributionApiArg = {
  id: string;
};
export type ListSavedContributionsApiResponse = /** status 200 OK */ ContributionPage;
export type ListSavedContributionsApiArg = {
  /** The nextCursor of the previous page, which the last page omits. */
  cursor?: string;
  /** Page size; 20 if absent. */
  limit?: number;
};
export type ListUnlockedContributionsApiResponse = /** status 200 OK */ ContributionPage;
export type ListUnlockedContributionsApiArg = {
  /** The nextCursor of the previous page, which the last page omits. */
  cursor?: string;
  /** Page size; 20 if absent. */
  limit?: number;
};
export type ListUserContributionsApiResponse = /** status 200 OK */ ContributionPage;
export type ListUserContributionsApiArg = {
  id: string;
  /** The nextCursor of the previous page, which the last page omits. */
  cursor?: string;
  /** Page size; 20 if absent. */
  limit?: number;
};
export type ListForYouFeedApiResponse = /** status 200 OK */ ForYouPage;
export type ListForYouFeedApiArg = {
  /** The nextCursor of the previous page, which the last page omits. */
  cursor?: string;
  /** Page size; 20 if absent. */
  limit?: number;
};
export type ListFollowingFeedApiResponse = /** status 200 OK */ ContributionPage;
export type ListFollowingFeedApiArg = {
  /** The nextCursor of the previous page, which the last page omits. */
  cursor?: string;
  /** Page size; 20 if absent. */
  limit?: number;
};
export type ListCommunityFeedApiResponse = /** status 200 OK */ ContributionPage;
export type ListCommunityFeedApiArg = {
  id: string;
  unanswered?: boolean;
  /** The nextCursor of the previous page, which the last page omits. */
  cursor?: string;
  /** Page size; 20 if absent. */
  limit?: number;
};
export type ListSuggestedPeopleApiResponse = /** status 200 OK */ PersonPage;
export type ListSuggestedPeopleApiArg = {
  /** The nextCursor of the previous page, which the last page omits. */
  cursor?: string;
  /** Page size; 20 if absent. */
  limit?: number;
};
export type ListSuggestedCommunitiesApiResponse = /** status 200 OK */ CommunityPage;
export type ListSuggestedCommunitiesApiArg = {
  /** The nextCursor of the previous page, which the last page omits. */
  cursor?: string;
  /** Page size; 20 if absent. */
  limit?: number;
};
export type ListTagFeedApiResponse = /** status 200 OK */ ContributionPage;
export type ListTagFeedApiArg = {
  tag: Tag;
  unanswered?: boolean;
  /** The nextCursor of the previous page, which the last page omits. */
  cursor?: string;
  /** Page size; 20 if absent. */
  limit?: number;
};
export type ListTagPeopleApiResponse = /** status 200 OK */ PersonPage;
export type ListTagPeopleApiArg = {
  tag: Tag;
  /** The nextCursor of the previous page, which the last page omits. */
  cursor?: string;
  /** Page size; 20 if absent. */
  limit?: number;
};
export type ListSearchResultsApiResponse = /** status 200 OK */ SearchResultPage;
export type ListSearchResultsApiArg = {
  query: SearchQuery;
  kind?: SearchKind;
  type?: ContributionType;
  /** The nextCursor of the previous page, which the last page omits. */
  cursor?: string;
  /** Page size; 20 if absent. */
  limit?: number;
};
export type CreateLiveSessionApiResponse = /** status 201 Created */ LiveSession;
export type CreateLiveSessionApiArg = {
  liveSessionInput: LiveSessionInput;
};
export type ListLiveSessionsApiResponse = /** status 200 OK */ LiveSessionPage;
export type ListLiveSessionsApiArg = {
  /** The nextCursor of the previous page, which the last page omits. */
  cursor?: string;
  /** Page size; 20 if absent. */
  limit?: number;
};
export type ListHostedLiveSessionsApiResponse = /** status 200 OK */ LiveSessionPage;
export type ListHostedLiveSessionsApiArg = {
  /** The nextCursor of the previous page, which the last page omits. */
  cursor?: string;
  /** Page size; 20 if absent. */
  limit?: number;
};
export type GetLiveRemindersApiResponse = /** status 200 OK */ LiveReminders;
export type GetLiveRemindersApiArg = void;
export type GetLiveRoomApiResponse = /** status 200 OK */ LiveRoom;
export type GetLiveRoomApiArg = {
  id: string;
  region?: Region;
};
export type UpdateLiveSessionApiResponse = /** status 200 OK */ LiveSession;
export type UpdateLiveSessionApiArg = {
  id: string;
  liveSessionUpdate: LiveSessionUpdate;
};
export type StartLiveSessionApiResponse = /** status 200 OK */ LiveSession;
export type StartLiveSessionApiArg = {
  id: string;
};
export type EndLiveSessionApiResponse = /** status 200 OK */ LiveSession;
export type EndLiveSessionApiArg = {
  id: string;
};
export type CancelLiveSessionApiResponse = /** status 200 OK */ LiveSession;
export type CancelLiveSessionApiArg = {
  id: string;
};
export type ListLiveMessagesApiResponse = /** status 200 OK */ LiveMessagePage;
export type ListLiveMessagesApiArg = {
  id: string;
  stream: LiveStream;
  /** The nextCursor of the previous page, which the last page omits. */
  cursor?: string;
  /** Page size; 20 if absent. */
  limit?: number;
};
export type SendLiveMessageApiResponse = /** status 201 Created */ LiveMessage;
export type SendLiveMessageApiArg = {
  id: string;
  liveMessageInput: LiveMessageInput;
};
export type DeleteLiveMessageApiResponse = unknown;
export type DeleteLiveMessageApiArg = {
  id: string;
  messageId: string;
};
export type RaiseHandApiResponse = unknown;
export type RaiseHandApiArg = {
  id: string;
};
export type LowerHandApiResponse = unknown;
export type LowerHandApiArg = {
  id: string;
};
export type UpdateLiveParticipantApiResponse = unknown;
export type UpdateLiveParticipantApiArg = {
  id: string;
  userId: string;
  liveParticipantUpdate: LiveParticipantUpdate;
};
export type SendGiftApiResponse = /** status 200 OK */ CoinBalance;
export type SendGiftApiArg = {
  id: string;
  giftInput: GiftInput;
};
export type UploadMediaApiResponse = /** status 201 Created */ Media;
export type UploadMediaApiArg = {
  id?: string;
  posterMediaId?: string;
  body: {
    file: Blob;
  };
};
export type CreateThreadApiResponse = /** status 201 Created */ Thread;
export type CreateThreadApiArg = {
  threadInput: ThreadInput;
};
export type ListThreadsApiResponse = /** status 200 OK */ ThreadPage;
export type ListThreadsApiArg = {
  state?: ThreadState;
  /** The nextCursor of the previous page, which the last page omits. */
  cursor?: string;
  /** Page size; 20 if absent. */
  limit?: number;
};
export type GetUnreadThreadCountsApiResponse = /** status 200 OK */ UnreadThreadCounts;
export type GetUnreadThreadCountsApiArg = void;
export type GetThreadApiResponse = /** status 200 OK */ Thread;
export type GetThreadApiArg = {
  id: string;
};
export type RenameThreadApiResponse = /** status 200 OK */ Thread;
export type RenameThreadApiArg = {
  id: string;
  threadUpdate: ThreadUpdate;
};
export type AddThreadMembersApiResponse = /** status 200 OK */ Thread;
export type AddThreadMembersApiArg = {
  id: string;
  threadMembersInput: ThreadMembersInput;
};
export type AcceptThreadApiResponse = /** status 200 OK */ Thread;
export type AcceptThreadApiArg = {
  id: string;
};
export type LeaveThreadApiResponse = unknown;
export type LeaveThreadApiArg = {
  id: string;
};
export type ListMessagesApiResponse = /** status 200 OK */ MessagePage;
export type ListMessagesApiArg = {
  id: string;
  /** The nextCursor of the previous page, which the last page omits. */
  cursor?: string;
  /** Page size; 20 if absent. */
  limit?: number;
};
export type SendMessageApiResponse = /** status 201 Created */ Message;
export type SendMessageApiArg = {
  id: string;
  messageInput: MessageInput;
};
export type MarkThreadReadApiResponse = unknown;
export type MarkThreadReadApiArg = {
  id: string;
  threadReadInput: ThreadReadInput;
};
export type CreateReportApiResponse = unknown;
export type CreateReportApiArg = {
  reportInput: ReportInput;
};
export type ListCommunityReportsApiResponse = /** status 200 OK */ ReportPage;
export type ListCommunityReportsApiArg = {
  id: string;
  /** The nextCursor of the previous page, which the last page omits. */
  cursor?: string;
  /** Page size; 20 if absent. */
  limit?: number;
};
export type DismissCommunityReportApiResponse = unknown;
export type DismissCommunityReportApiArg = {
  id: string;
  reportId: string;
};
export type ListModeratedContributionsApiResponse = /** status 200 OK */ ContributionPage;
export type ListModeratedContributionsApiArg = {
  id: string;
  /** The nextCursor of the previous page, which the last page omits. */
  cursor?: string;
  /** Page size; 20 if absent. */
  limit?: number;
};
export type RemoveCommunityContentApiResponse = unknown;
export type RemoveCommunityContentApiArg = {
  id: string;
  removalInput: RemovalInput;
};
export type ListCommunityAuditEntriesApiResponse = /** status 200 OK */ AuditEntryPage;
export type ListCommunityAuditEntriesApiArg = {
  id: string;
  /** The nextCursor of the previous page, which the last page omits. */
  cursor?: string;
  /** Page size; 20 if absent. */
  limit?: number;
};
export type GetReviewCountsApiResponse = /** status 200 OK */ ReviewCounts;
export type GetReviewCountsApiArg = void;
export type ListReportsApiResponse = /** status 200 OK */ ReportPage;
export type ListReportsApiArg = {
  state: ReportState;
  /** The nextCursor of the previous page, which the last page omits. */
  cursor?: string;
  /** Page size; 20 if absent. */
  limit?: number;
};
export type GetReportApiResponse = /** status 200 OK */ Report;
export type GetReportApiArg = {
  id: string;
};
export type DecideReportApiResponse = /** status 200 OK */ Report;
export type DecideReportApiArg = {
  id: string;
  reportDecisionInput: ReportDecisionInput;
};
export type ListStaffAuditEntriesApiResponse = /** status 200 OK */ AuditEntryPage;
export type ListStaffAuditEntriesApiArg = {
  /** The nextCursor of the previous page, which the last page omits. */
  cursor?: string;
  /** Page size; 20 if absent. */
  limit?: number;
};
export type CreateOpportunityApiResponse = /** status 201 Created */ Contribution;
export type CreateOpportunityApiArg = {
  opportunityInput: OpportunityInput;
};
export type ListOpportunitiesApiResponse = /** status 200 OK */ ContributionPage;
export type ListOpportunitiesApiArg = {
  kind?: OpportunityKind;
  skill?: Tag;
  /** The nextCursor of the previous page, which the last page omits. */
  cursor?: string;
  /** Page size; 20 if absent. */
  limit?: number;
};
export type ListOwnOpportunitiesApiResponse = /** status 200 OK */ ContributionPage;
export type ListOwnOpportunitiesApiArg = {
  role: OpportunityRole;
  /** The nextCursor of the previous page, which the last page omits. */
  cursor?: string;
  /** Page size; 20 if absent. */
  limit?: number;
};
export type UpdateOpportunityApiResponse = /** status 200 OK */ Contribution;
export type UpdateOpportunityApiArg = {
  id: string;
  opportunityUpdate: OpportunityUpdate;
};
export type GetCollaborationApiResponse = /** status 200 OK */ Collaboration;
export type GetCollaborationApiArg = {
  id: string;
};
export type ListOpportunityResponsesApiResponse = /** status 200 OK */ OpportunityResponsePage;
export type ListOpportunityResponsesApiArg = {
  id: string;
  /** The nextCursor of the previous page, which the last page omits. */
  cursor?: string;
  /** Page size; 20 if absent. */
  limit?: number;
};
export type CreateOpportunityResponseApiResponse = /** status 201 Created */ OpportunityResponse;
export type CreateOpportunityResponseApiArg = {
  id: string;
  opportunityResponseInput: OpportunityResponseInput;
};
export type DecideOpportunityResponseApiResponse = /** status 200 OK */ OpportunityResponse;
export type DecideOpportunityResponseApiArg = {
  id: string;
  opportunityResponseUpdate: OpportunityResponseUpdate;
};
export type WithdrawOpportunityResponseApiResponse = unknown;
export type WithdrawOpportunityResponseApiArg = {
  id: string;
};
export type GetProfileApiResponse = /** status 200 OK */ Profile;
export type GetProfileApiArg = {
  id: string;
};
export type GetUserByHandleApiResponse = /** status 200 OK */ UserSummary;
export type GetUserByHandleApiArg = {
  handle: string;
};
export type ListReputationEventsApiResponse = /** status 200 OK */ ReputationEventPage;
export type ListReputationEventsApiArg = {
  id: string;
  /** The nextCursor of the previous page, which the last page omits. */
  cursor?: string;
  /** Page size; 20 if absent. */
  limit?: number;
};
export type ListFollowersApiResponse = /** status 200 OK */ PersonPage;
export type ListFollowersApiArg = {
  id: string;
  /** The nextCursor of the previous page, which the last page omits. */
  cursor?: string;
  /** Page size; 20 if absent. */
  limit?: number;
};
export type ListFolloweesApiResponse = /** status 200 OK */ PersonPage;
export type ListFolloweesApiArg = {
  id: string;
  /** The nextCursor of the previous page, which the last page omits. */
  cursor?: string;
  /** Page size; 20 if absent. */
  limit?: number;
};
export type FollowUserApiResponse = unknown;
export type FollowUserApiArg = {
  id: string;
};
export type UnfollowUserApiResponse = unknown;
export type UnfollowUserApiArg = {
  id: string;
};
export type RemoveFollowerApiResponse = unknown;
export type RemoveFollowerApiArg = {
  id: string;
};
export type BlockUserApiResponse = unknown;
export type BlockUserApiArg = {
  id: string;
};
export type UnblockUserApiResponse = unknown;
export type UnblockUserApiArg = {
  id: string;
};
export type ListBlockedUsersApiResponse = /** status 200 OK */ UserSummaryPage;
export type ListBlockedUsersApiArg = {
  /** The nextCursor of the previous page, which the last page omits. */
  cursor?: string;
  /** Page size; 20 if absent. */
  limit?: number;
};
export type OpenSocketApiResponse = unknown;
export type OpenSocketApiArg = void;
export type ListRepliesApiResponse = /** status 200 OK */ ReplyPage;
export type ListRepliesApiArg = {
  id: string;
  /** The nextCursor of the previous page, which the last page omits. */
  cursor?: string;
  /** Page size; 20 if absent. */
  limit?: number;
};
export type CreateReplyApiResponse = /** status 201 Created */ Reply;
export type CreateReplyApiArg = {
  id: string;
  replyInput: ReplyInput;
};
export type AcceptReplyApiResponse = unknown;
export type AcceptReplyApiArg = {
  id: string;
  acceptedReplyInput: AcceptedReplyInput;
};
export type UpdateReplyApiResponse = /** status 200 OK */ Reply;
export type UpdateReplyApiArg = {
  id: string;
  replyUpdate: ReplyUpdate;
};
export type DeleteReplyApiResponse = unknown;
export type DeleteReplyApiArg = {
  id: string;
};
export type ListUserRepliesApiResponse = /** status 200 OK */ ReplyPage;
export type ListUserRepliesApiArg = {
  id: string;
  /** The nextCursor of the previous page, which the last page omits. */
  cursor?: string;
  /** Page size; 20 if absent. */
  limit?: number;
};
export type MarkContributionHelpfulApiResponse = unknown;
export type MarkContributionHelpfulApiArg = {
  id: string;
};
export type UnmarkContributionHelpfulApiResponse = unknown;
export type UnmarkContributionHelpfulApiArg = {
  id: string;
};
export type MarkReplyHelpfulApiResponse = unknown;
export type MarkReplyHelpfulApiArg = {
  id: string;
};
export type UnmarkReplyHelpfulApiResponse = unknown;
export type UnmarkReplyHelpfulApiArg = {
  id: string;
};
export type GetStudioApiResponse = /** status 200 OK */ Studio;
export type GetStudioApiArg = void;
export type ListPaidContributionsApiResponse = /** status 200 OK */ ContributionPage;
export type ListPaidContributionsApiArg = {
  /** The nextCursor of the previous page, which the last page omits. */
  cursor?: string;
  /** Page size; 20 if absent. */
  limit?: number;
};
export type ListEarningsApiResponse = /** status 200 OK */ EarningPage;
export type ListEarningsApiArg = {
  /** The nextCursor of the previous page, which the last page omits. */
  cursor?: string;
  /** Page size; 20 if absent. */
  limit?: number;
};
export type ListPayoutsApiResponse = /** status 200 OK */ PayoutPage;
export type ListPayoutsApiArg = {
  /** The nextCursor of the previous page, which the last page omits. */
  cursor?: string;
  /** Page size; 20 if absent. */
  limit?: number;
};
export type RequestPayoutApiResponse = /** status 201 Created */ Payout;
export type RequestPayoutApiArg = {
  payoutInput: PayoutInput;
};
export type ListPendingCreatorsApiResponse = /** status 200 OK */ PendingCreatorPage;
export type ListPendingCreatorsApiArg = {
  /** The nextCursor of the previous page, which the last page omits. */
  cursor?: string;
  /** Page size; 20 if absent. */
  limit?: number;
};
export type DecideCreatorApiResponse = unknown;
export type DecideCreatorApiArg = {
  id: string;
  creatorDecisionInput: CreatorDecisionInput;
};
export type ListRequestedPayoutsApiResponse = /** status 200 OK */ PayoutPage;
export type ListRequestedPayoutsApiArg = {
  /** The nextCursor of the previous page, which the last page omits. */
  cursor?: string;
  /** Page size; 20 if absent. */
  limit?: number;
};
export type DecidePayoutApiResponse = /** status 200 OK */ Payout;
export type DecidePayoutApiArg = {
  id: string;
  payoutDecisionInput: PayoutDecisionInput;
};
export type GetCreatorTiersApiResponse = /** status 200 OK */ CreatorTiers;
export type GetCreatorTiersApiArg = {
  id: string;
};
export type CreateTierApiResponse = /** status 201 Created */ Tier;
export type CreateTierApiArg = {
  tierInput: TierInput;
};
export type UpdateTierApiResponse = /** status 200 OK */ Tier;
export type UpdateTierApiArg = {
  id: string;
  tierUpdate: TierUpdate;
};
export type ArchiveTierApiResponse = unknown;
export type ArchiveTierApiArg = {
  id: string;
};
export type JoinTierApiResponse = /** status 200 OK */ TierSubscription;
export type JoinTierApiArg = {
  id: string;
  tierJoinInput: TierJoinInput;
};
export type ListTierSubscriptionsApiResponse = /** status 200 OK */ TierSubscriptionPage;
export type ListTierSubscriptionsApiArg = {
  /** The nextCursor of the previous page, which the last page omits. */
  cursor?: string;
  /** Page size; 20 if absent. */
  limit?: number;
};
export type UpdateTierSubscriptionApiResponse = /** status 200 OK */ TierSubscription;
export type UpdateTierSubscriptionApiArg = {
  id: string;
  tierSubscriptionUpdate: TierSubscriptionUpdate;
};
export type CreatorStatus = 'none' | 'pending' | 'eligible' | 'suspended';
export type NotificationKind = 'follow' | 'reply' | 'mention' | 'helpful_mark' | 'live_reminder';
export type Account = {
  id: string;
  email: string;
  /** Empty until onboarding is complete. */
  handle: string;
  displayName: string;
  bio: string;
  avatarMediaId?: string;
  avatarUrl?: string;
  tags: string[];
  reputation: number;
  isOnboarded: boolean;
  isCreator: boolean;
  creatorStatus: CreatorStatus;
  isStaff: boolean;
  mutedKinds: NotificationKind[];
  /** Origin of share links, without a trailing slash. */
  shareBaseUrl: string;
  createdAt: string;
};
export type ErrorCode =
  | 'handle_taken'
  | 'payout_in_progress'
  | 'invalid_code'
  | 'email_taken'
  | 'mail_unavailable'
  | 'invalid_passkey'
  | 'insufficient_coins'
  | 'price_changed'
  | 'self_payment'
  | 'not_for_sale'
  | 'invalid_receipt'
  | 'receipt_used'
  | 'purchases_unavailable'
  | 'validation_failed'
  | 'invalid_cursor'
  | 'unauthorized'
  | 'forbidden'
  | 'onboarding_required'
  | 'not_found'
  | 'id_conflict'
  | 'invalid_state'
  | 'blocked'
  | 'membership_required'
  | 'content_locked'
  | 'payload_too_large'
  | 'rate_limited'
  | 'service_unavailable'
  | 'internal_error'
  | 'owner_must_transfer'
  | 'already_voted'
  | 'contribution_closed'
  | 'poll_has_votes'
  | 'creator_required'
  | 'removed_from_room'
  | 'speaker_required'
  | 'stage_full'
  | 'gifts_unavailable'
  | 'unsupported_media'
  | 'corrupt_media'
  | 'too_many_pixels'
  | 'video_too_long'
  | 'storage_unavailable'
  | 'group_full'
  | 'own_case'
  | 'response_exists'
  | 'entry_exists'
  | 'participation_required'
  | 'self_mark'
  | 'payout_below_minimum'
  | 'tier_limit_reached'
  | 'tier_has_members';
export type FieldErrorCode =
  | 'required'
  | 'invalid'
  | 'too_short'
  | 'too_long'
  | 'too_few'
  | 'too_many'
  | 'too_small'
  | 'too_large'
  | 'duplicate'
  | 'in_past';
export type FieldError = {
  code: FieldErrorCode;
  /** The bound that the value crossed. */
  limit?: number;
};
export type MembershipState = 'requested' | 'active' | 'removed';
export type CommunityGate = {
  id: string;
  name: string;
  membershipState?: MembershipState;
};
export type ApiError = {
  code: ErrorCode;
  message: string;
  /** Keyed by the field's dotted path, such as steps.2.body. */
  fields?: {
    [key: string]: FieldError;
  };
  community?: CommunityGate;
};
export type Tag = string;
export type ProfileInput = {
  /** Trimmed and lower-cased, then required to be 3 to 20 characters of a-z, 0-9 and underscore. */
  handle: string;
  displayName: string;
  tags: Tag[];
  bio?: string;
  /** Omit to have no avatar. */
  avatarMediaId?: string;
};
export type NotificationSettings = {
  mutedKinds: NotificationKind[];
};
export type DeletionSummary = {
  coinBalance: number;
  unpaidEarningsMinor: number;
  currency: string;
  hasPayoutInProgress: boolean;
  ownedCommunityCount: number;
};
export type AccountExport = {
  [key: string]: unknown;
};
export type HandleAvailability = {
  isAvailable: boolean;
};
export type TagSuggestions = {
  items: string[];
};
export type ActivityKind =
  | 'follow'
  | 'reply'
  | 'mention'
  | 'accepted_answer'
  | 'helpful_mark'
  | 'participation_week'
  | 'join_requested'
  | 'join_approved'
  | 'join_declined'
  | 'member_removed'
  | 'role_changed'
  | 'ownership_transferred'
  | 'post_removed'
  | 'report_upheld'
  | 'report_overturned'
  | 'unlock'
  | 'gift'
  | 'tier_joined'
  | 'tier_renewed'
  | 'tier_lapsed'
  | 'refund'
  | 'creator_pending'
  | 'creator_approved'
  | 'creator_declined'
  | 'creator_suspended'
  | 'payout_paid'
  | 'payout_failed'
  | 'live_reminder'
  | 'opportunity_response'
  | 'response_accepted'
  | 'response_declined'
  | 'collab_completed'
  | 'collab_cancelled';
export type UserSummary = {
  id: string;
  handle: string;
  displayName: string;
  /** Path relative to the API's base URL. */
  avatarUrl?: string;
  reputation: number;
  /** Whether the viewer follows the user. Present for a detail's author and for a new follower in Activity. */
  isFollowed?: boolean;
};
export type ContributionType =
  'text' | 'media' | 'question' | 'poll' | 'guide' | 'resource' | 'challenge' | 'opportunity';
export type ContributionSummary = {
  id: string;
  type: ContributionType;
  /** The title, else the preview of a paid item or the start of a free item's body. */
  excerpt: string;
};
export type CommunityVisibility = 'public' | 'private';
export type CommunitySummary = {
  id: string;
  name: string;
  visibility: CommunityVisibility;
};
export type LiveState = 'scheduled' | 'live' | 'ended' | 'cancelled';
export type LiveSummary = {
  id: string;
  title: string;
  state: LiveState;
  scheduledAt: string;
};
export type Activity = {
  id: string;
  kind: ActivityKind;
  refId: string;
  actor?: UserSummary;
  otherActorCount: number;
  contribution?: ContributionSummary;
  replyId?: string;
  replyExcerpt?: string;
  community?: CommunitySummary;
  liveSession?: LiveSummary;
  points: number;
  coins: number;
  amountMinor: number;
  /** The reason for a decision, the new role, or the gift's name. */
  note?: string;
  read: boolean;
  createdAt: string;
};
export type ActivityPage = {
  items: Activity[];
  nextCursor?: string;
};
export type ActivityReadInput = {
  /** The createdAt of the newest item that the viewer has seen. */
  until: string;
};
export type UnreadActivityCount = {
  count: number;
};
export type Email = string;
export type CodeRequest = {
  email: Email;
};
export type SessionGrant = {
  token: string;
  account: Account;
};
export type EmailCode = string;
export type DeviceName = string;
export type CodeVerification = {
  email: Email;
  code: EmailCode;
  deviceName?: DeviceName;
};
export type Session = {
  id: string;
  deviceName: string;
  isCurrent: boolean;
  lastUsedAt: string;
  createdAt: string;
};
export type SessionPage = {
  items: Session[];
  nextCursor?: string;
};
export type EmailChange = {
  email: Email;
  code: EmailCode;
};
export type PasskeyChallenge = {
  challengeId: string;
  /** WebAuthn public key options in their JSON form. */
  options: {
    [key: string]: unknown;
  };
};
export type Passkey = {
  id: string;
  name: string;
  lastUsedAt?: string;
  createdAt: string;
};
export type PasskeyResponse = {
  challengeId: string;
  /** The authenticator's PublicKeyCredential in its JSON form. */
  credential: {
    [key: string]: unknown;
  };
  deviceName?: DeviceName;
};
export type PasskeyPage = {
  items: Passkey[];
  nextCursor?: string;
};
export type CoinBalance = {
  balance: number;
};
export type CoinPack = {
  productId: string;
  coins: number;
};
export type CoinPacks = {
  items: CoinPack[];
};
export type LedgerReason = 'purchase' | 'unlock' | 'gift' | 'tier' | 'refund';
export type GiftName = 'thanks' | 'coffee' | 'bouquet' | 'trophy';
export type CoinLedgerEntry = {
  id: string;
  delta: number;
  reason: LedgerReason;
  refId: string;
  contribution?: ContributionSummary;
  tierName?: string;
  giftName?: GiftName;
  creator?: UserSummary;
  createdAt: string;
};
export type CoinLedgerEntryPage = {
  items: CoinLedgerEntry[];
  nextCursor?: string;
};
export type Store = 'app_store' | 'play_store';
export type PurchaseInput = {
  store: Store;
  /** For the App Store, the signed transaction. For Play, JSON with originalJson and signature. */
  receipt: string;
};
export type CoinPrice = number;
export type UnlockInput = {
  contributionId: string;
  expectedPrice: CoinPrice;
};
export type CommunityCategory = 'industry' | 'interest' | 'profession' | 'cause' | 'goal';
export type MediaKind = 'image' | 'video';
export type Media = {
  id: string;
  kind: MediaKind;
  width: number;
  height: number;
  durationSec?: number;
  altText?: string;
  /** The full-size image or the video. */
  url: string;
  /** Sized for the width of a feed row. */
  mediumUrl?: string;
  /** Sized for avatars and grids. */
  thumbnailUrl?: string;
};
export type MembershipRole = 'owner' | 'moderator' | 'member';
export type Membership = {
  role: MembershipRole;
  state: MembershipState;
};
export type Community = {
  id: string;
  name: string;
  category: CommunityCategory;
  description: string;
  visibility: CommunityVisibility;
  rules: string[];
  tags: string[];
  /** Tags that the viewer also chose. */
  sharedTags: string[];
  banner?: Media;
  memberCount: number;
  membership?: Membership;
  /** Present for moderators, outside lists. */
  pendingRequestCount?: number;
  /** Present for moderators, outside lists. */
  openReportCount?: number;
  createdAt: string;
};
export type CommunityName = string;
export type CommunityDescription = string;
export type CommunityRule = string;
export type CommunityRules = CommunityRule[];
export type CommunityTags = Tag[];
export type CommunityInput = {
  id: string;
  name: CommunityName;
  category: CommunityCategory;
  description: CommunityDescription;
  visibility: CommunityVisibility;
  rules?: CommunityRules;
  tags?: CommunityTags;
  bannerMediaId?: string;
};
export type CommunityPage = {
  items: Community[];
  nextCursor?: string;
};
export type CommunitySettings = {
  name: CommunityName;
  category: CommunityCategory;
  description: CommunityDescription;
  visibility: CommunityVisibility;
  rules: CommunityRules;
  tags: CommunityTags;
  /** Omit to have no banner. */
  bannerMediaId?: string;
};
export type CommunityMember = {
  user: UserSummary;
  role: MembershipRole;
  state: MembershipState;
  /** False for viewers who do not moderate the community. */
  wasRemoved: boolean;
  createdAt: string;
};
export type CommunityMemberPage = {
  items: CommunityMember[];
  nextCursor?: string;
};
export type MembershipUpdate = {
  expectedState?: MembershipState;
  state?: MembershipState;
  role?: MembershipRole;
};
export type ContributionState = 'published' | 'closed' | 'removed';
export type GuideStep = {
  /** Markdown. */
  body: string;
  media?: Media;
};
export type PollOption = {
  id: string;
  label: string;
  /** Absent until the viewer has voted or the poll has closed. */
  voteCount?: number;
};
export type Poll = {
  options: PollOption[];
  votedOptionId?: string;
  /** True for the author until the first vote. */
  areOptionsEditable: boolean;
};
export type Challenge = {
  participantCount: number;
  isJoined: boolean;
  hasEntry: boolean;
};
export type OpportunityKind = 'need' | 'offer';
export type OpportunityState = 'open' | 'in_progress' | 'completed' | 'cancelled';
export type OpportunityResponseState = 'pending' | 'accepted' | 'declined';
export type Opportunity = {
  kind: OpportunityKind;
  skills: string[];
  state: OpportunityState;
  responseCount: number;
  viewerResponseState?: OpportunityResponseState;
};
export type Audience = 'public' | 'followers' | 'community';
export type Access = 'free' | 'coins' | 'tier';
export type TierSummary = {
  id: string;
  name: string;
  monthlyCoins: number;
};
export type BuyerFeedback = {
  buyerCount: number;
  helpfulCount: number;
};
export type FeedReasonKind =
  'followed_author' | 'joined_community' | 'shared_tag' | 'unanswered_question' | 'open_need';
export type FeedReason = {
  kind: FeedReasonKind;
  /** The viewer's tag that matched. */
  tag?: string;
};
export type Contribution = {
  id: string;
  author: UserSummary;
  type: ContributionType;
  state: ContributionState;
  title?: string;
  /** Lists carry only the start of the body. */
  body?: string;
  url?: string;
  media: Media[];
  /** Absent in lists. */
  steps?: GuideStep[];
  stepCount: number;
  readingMinutes: number;
  poll?: Poll;
  challenge?: Challenge;
  opportunity?: Opportunity;
  tags: string[];
  audience: Audience;
  community?: CommunitySummary;
  access: Access;
  coinPrice?: number;
  tier?: TierSummary;
  preview?: string;
  buyerFeedback?: BuyerFeedback;
  isLocked: boolean;
  acceptedReplyId?: string;
  helpfulCount: number;
  replyCount: number;
  isMarkedHelpful: boolean;
  isSaved: boolean;
  /** Whether the viewer moderates the item's community. Absent in lists. */
  canModerate?: boolean;
  reason?: FeedReason;
  endsAt?: string;
  editedAt?: string;
  createdAt: string;
};
export type Title = string;
export type Body = string;
export type ResourceUrl = string;
export type ContributionTags = Tag[];
export type MediaIds = string[];
export type AltText = string;
export type MediaAltTexts = {
  [key: string]: AltText;
};
export type PollOptionLabel = string;
export type PollOptionLabels = PollOptionLabel[];
export type GuideStepInput = {
  /** Markdown. */
  body: string;
  mediaId?: string;
};
export type GuideStepInputs = GuideStepInput[];
export type Preview = string;
export type ContributionInput = {
  id: string;
  type: ContributionType;
  audience: Audience;
  communityId?: string;
  title?: Title;
  body?: Body;
  url?: ResourceUrl;
  tags?: ContributionTags;
  mediaIds?: MediaIds;
  mediaAltTexts?: MediaAltTexts;
  pollOptions?: PollOptionLabels;
  steps?: GuideStepInputs;
  endsAt?: string;
  access?: Access;
  coinPrice?: CoinPrice;
  tierId?: string;
  preview?: Preview;
};
export type ContributionUpdate = {
  title?: Title;
  body?: Body;
  url?: ResourceUrl;
  tags?: ContributionTags;
  mediaIds?: MediaIds;
  mediaAltTexts?: MediaAltTexts;
  pollOptions?: PollOptionLabels;
  steps?: GuideStepInputs;
  endsAt?: string;
  access?: Access;
  coinPrice?: CoinPrice;
  tierId?: string;
  preview?: Preview;
};
export type VoteInput = {
  optionId: string;
};
export type Person = {
  id: string;
  handle: string;
  displayName: string;
  avatarUrl?: string;
  reputation: number;
  bio: string;
  /** Tags that the person and the viewer both chose. */
  sharedTags: string[];
  isFollowed: boolean;
  /** Points in the requested tag. Present only in a tag's people. */
  tagPoints?: number;
};
export type PersonPage = {
  items: Person[];
  nextCursor?: string;
};
export type ContributionPage = {
  items: Contribution[];
  nextCursor?: string;
};
export type ForYouPage = {
  items: Contribution[];
  nextCursor?: string;
  /** False, with no items, until the viewer follows someone or joins a community. */
  hasSources: boolean;
};
export type SearchKind = 'contributions' | 'people' | 'communities' | 'opportunities' | 'live';
export type LiveSession = {
  id: string;
  host: UserSummary;
  title: string;
  state: LiveState;
  audience: Audience;
  community?: CommunitySummary;
  giftsEnabled: boolean;
  viewerCount: number;
  scheduledAt: string;
  startedAt?: string;
  endedAt?: string;
};
export type SearchResult = {
  kind: SearchKind;
  contribution?: Contribution;
  person?: Person;
  community?: Community;
  liveSession?: LiveSession;
};
export type SearchResultPage = {
  items: SearchResult[];
  nextCursor?: string;
};
export type SearchQuery = string;
export type LiveTitle = string;
export type LiveSessionInput = {
  id: string;
  title: LiveTitle;
  /** Omit to start now. */
  scheduledAt?: string;
  audience: Audience;
  communityId?: string;
  giftsEnabled?: boolean;
};
export type LiveSessionPage = {
  items: LiveSession[];
  nextCursor?: string;
};
export type LiveReminder = {
  sessionId: string;
  title: string;
  hostName: string;
  scheduledAt: string;
  remindAt: string;
};
export type LiveReminders = {
  items: LiveReminder[];
};
export type LiveRole = 'host' | 'speaker' | 'viewer';
export type Gift = {
  id: string;
  name: GiftName;
  coinCost: number;
};
export type LiveStatistics = {
  peakViewerCount: number;
  messageCount: number;
  giftCount: number;
  giftCoins: number;
};
export type LiveRoom = {
  session: LiveSession;
  role: LiveRole;
  isHandRaised: boolean;
  isHostConnected: boolean;
  speakers: UserSummary[];
  /** Empty except for the host. */
  raisedHands: UserSummary[];
  /** Empty when the viewer cannot send gifts. */
  gifts: Gift[];
  statistics?: LiveStatistics;
};
export type Region = string;
export type LiveSessionUpdate = {
  title?: LiveTitle;
  scheduledAt?: string;
  giftsEnabled?: boolean;
};
export type LiveMessageKind = 'chat' | 'stage' | 'gift' | 'system';
export type LiveMessage = {
  id: string;
  sessionId: string;
  user: UserSummary;
  kind: LiveMessageKind;
  body: string;
  gift?: Gift;
  createdAt: string;
};
export type LiveMessagePage = {
  items: LiveMessage[];
  nextCursor?: string;
};
export type LiveStream = 'chat' | 'stage';
export type LiveMessageInput = {
  id: string;
  kind: LiveStream;
  body: string;
};
export type LiveParticipantRole = 'speaker' | 'viewer' | 'removed';
export type LiveParticipantUpdate = {
  role: LiveParticipantRole;
};
export type GiftInput = {
  id: string;
  giftId: string;
  expectedPrice: CoinPrice;
  region?: Region;
};
export type ThreadKind = 'direct' | 'group' | 'collaboration';
export type ThreadState = 'active' | 'requested';
export type ThreadMember = {
  user: UserSummary;
  /** The newest message that the member has read; 0 until the member accepts the thread. */
  readSequence: number;
};
export type ThreadOpportunity = {
  contributionId: string;
  title: string;
  state: OpportunityState;
};
export type Message = {
  id: string;
  threadId: string;
  /** Position in the thread, from 1. */
  sequence: number;
  sender: UserSummary;
  body: string;
  media?: Media;
  /** A shared contribution. Its summary is present only if the viewer can see it. */
  contributionId?: string;
  contribution?: ContributionSummary;
  createdAt: string;
};
export type Thread = {
  id: string;
  kind: ThreadKind;
  name?: string;
  state: ThreadState;
  /** Members other than the viewer. */
  members: ThreadMember[];
  inviter?: UserSummary;
  opportunity?: ThreadOpportunity;
  lastMessage?: Message;
  unreadCount: number;
  /** False after a block, or when the other person has deleted their account. */
  canSend: boolean;
  lastMessageAt: string;
};
export type ThreadMemberIds = string[];
export type GroupName = string;
export type ThreadInput = {
  id: string;
  memberIds: ThreadMemberIds;
  name?: GroupName;
};
export type ThreadPage = {
  items: Thread[];
  nextCursor?: string;
};
export type UnreadThreadCounts = {
  unreadThreadCount: number;
  requestCount: number;
};
export type ThreadUpdate = {
  name: GroupName;
};
export type ThreadMembersInput = {
  memberIds: ThreadMemberIds;
};
export type MessagePage = {
  items: Message[];
  nextCursor?: string;
};
export type MessageInput = {
  id: string;
  body: string;
  mediaId?: string;
  contributionId?: string;
};
export type ThreadReadInput = {
  sequence: number;
};
export type ReportTargetType =
  'contribution' | 'reply' | 'user' | 'community' | 'message' | 'live_message';
export type ReportReason =
  | 'spam'
  | 'harassment'
  | 'hate'
  | 'violence'
  | 'sexual_content'
  | 'misinformation'
  | 'scam'
  | 'other';
export type ReportInput = {
  id: string;
  targetType: ReportTargetType;
  targetId: string;
  reason: ReportReason;
  details?: string;
};
export type ReportState = 'open' | 'upheld' | 'dismissed' | 'overturned';
export type Report = {
  id: string;
  targetType: ReportTargetType;
  targetId: string;
  targetUser: UserSummary;
  contributionId?: string;
  community?: CommunitySummary;
  reason: ReportReason;
  details?: string;
  /** The target's whole text at the time of the report. */
  snapshot: string;
  /** The target's current media. */
  media: Media[];
  state: ReportState;
  decisionNote?: string;
  decidedAt?: string;
  createdAt: string;
};
export type ReportPage = {
  items: Report[];
  nextCursor?: string;
};
export type DecisionNote = string;
export type RemovalInput = {
  targetType: ReportTargetType;
  /** A contribution in the community, or a reply to one. */
  targetId: string;
  note?: DecisionNote;
};
export type AuditAction =
  | 'request_approved'
  | 'request_declined'
  | 'member_removed'
  | 'role_changed'
  | 'ownership_transferred'
  | 'settings_updated'
  | 'post_removed'
  | 'reply_removed'
  | 'report_dismissed'
  | 'report_upheld'
  | 'report_overturned'
  | 'creator_approved'
  | 'creator_declined'
  | 'payout_paid'
  | 'payout_failed'
  | 'staff_granted';
export type AuditEntry = {
  id: string;
  action: AuditAction;
  actor?: UserSummary;
  targetUser?: UserSummary;
  note?: string;
  createdAt: string;
};
export type AuditEntryPage = {
  items: AuditEntry[];
  nextCursor?: string;
};
export type ReviewCounts = {
  openReportCount: number;
  pendingCreatorCount: number;
  requestedPayoutCount: number;
};
export type ReportDecision = 'uphold' | 'dismiss' | 'overturn';
export type ReportDecisionInput = {
  decision: ReportDecision;
  note?: DecisionNote;
};
export type Skills = Tag[];
export type OpportunityInput = {
  id: string;
  kind: OpportunityKind;
  skills: Skills;
  title: Title;
  body?: Body;
  tags?: ContributionTags;
  /** The deadline for responses. */
  endsAt?: string;
  audience: Audience;
  communityId?: string;
  access?: Access;
  coinPrice?: CoinPrice;
  tierId?: string;
  preview?: Preview;
};
export type OpportunityRole = 'poster' | 'responder';
export type OpportunityUpdate = {
  skills?: Skills;
  state?: OpportunityState;
};
export type Collaboration = {
  collaborator?: UserSummary;
  threadId?: string;
};
export type OpportunityResponse = {
  id: string;
  responder: UserSummary;
  completedCollaborationCount: number;
  message: string;
  state: OpportunityResponseState;
  createdAt: string;
};
export type OpportunityResponsePage = {
  items: OpportunityResponse[];
  nextCursor?: string;
};
export type OpportunityResponseInput = {
  id: string;
  message: string;
};
export type OpportunityResponseUpdate = {
  state: OpportunityResponseState;
};
export type ReputationEventKind =
  'accepted_answer' | 'helpful_mark' | 'collab_completed' | 'participation_week' | 'report_upheld';
export type KindPoints = {
  kind: ReputationEventKind;
  points: number;
};
export type TagPoints = {
  tag: string;
  points: number;
};
export type ReputationSummary = {
  peopleHelpedCount: number;
  byKind: KindPoints[];
  /** Highest first. */
  byTag: TagPoints[];
};
export type Profile = {
  id: string;
  handle: string;
  displayName: string;
  bio: string;
  avatarUrl?: string;
  tags: string[];
  reputation: number;
  reputationSummary: ReputationSummary;
  followerCount: number;
  followingCount: number;
  isFollowed: boolean;
  /** Whether the user follows the viewer. */
  isFollower: boolean;
  /** Whether the viewer has blocked the user. A user who has blocked the viewer is not found. */
  isBlocked: boolean;
  isCreator: boolean;
  /** Whether the user has a tier that can be joined. */
  hasTiers: boolean;
  createdAt: string;
};
export type ReputationEvent = {
  id: string;
  kind: ReputationEventKind;
  points: number;
  isReversal: boolean;
  contribution?: ContributionSummary;
  createdAt: string;
};
export type ReputationEventPage = {
  items: ReputationEvent[];
  nextCursor?: string;
};
export type UserSummaryPage = {
  items: UserSummary[];
  nextCursor?: string;
};
export type ReadyEvent = {
  type: 'ready';
};
export type PongEvent = {
  type: 'pong';
};
export type MessageEvent = {
  type: 'message';
  message: Message;
};
export type ReadEvent = {
  type: 'read';
  threadId: string;
  userId: string;
  sequence: number;
};
export type ThreadEvent = {
  type: 'thread';
  threadId: string;
};
export type ActivityEvent = {
  type: 'activity';
  kind: ActivityKind;
  refId: string;
};
export type LiveJoinedEvent = {
  type: 'live.joined';
  sessionId: string;
};
export type LiveChatEvent = {
  type: 'live.chat';
  message: LiveMessage;
};
export type LiveStageEvent = {
  type: 'live.stage';
  message: LiveMessage;
};
export type LiveGiftEvent = {
  type: 'live.gift';
  message: LiveMessage;
};
export type LiveDeleteEvent = {
  type: 'live.delete';
  sessionId: string;
  messageId: string;
};
export type LiveHandEvent = {
  type: 'live.hand';
  sessionId: string;
  user: UserSummary;
  role: LiveParticipantRole;
  isHandRaised: boolean;
};
export type LiveViewersEvent = {
  type: 'live.viewers';
  sessionId: string;
  viewerCount: number;
  isHostConnected: boolean;
};
export type LiveScheduleEvent = {
  type: 'live.schedule';
  sessionId: string;
};
export type LiveStartEvent = {
  type: 'live.start';
  sessionId: string;
};
export type LiveEndReason = 'ended' | 'cancelled' | 'access_revoked';
export type LiveEndEvent = {
  type: 'live.end';
  sessionId: string;
  reason: LiveEndReason;
};
export type ServerEvent =
  | ({
      type: 'ready';
    } & ReadyEvent)
  | ({
      type: 'pong';
    } & PongEvent)
  | ({
      type: 'message';
    } & MessageEvent)
  | ({
      type: 'read';
    } & ReadEvent)
  | ({
      type: 'thread';
    } & ThreadEvent)
  | ({
      type: 'activity';
    } & ActivityEvent)
  | ({
      type: 'live.joined';
    } & LiveJoinedEvent)
  | ({
      type: 'live.chat';
    } & LiveChatEvent)
  | ({
      type: 'live.stage';
    } & LiveStageEvent)
  | ({
      type: 'live.gift';
    } & LiveGiftEvent)
  | ({
      type: 'live.delete';
    } & LiveDeleteEvent)
  | ({
      type: 'live.hand';
    } & LiveHandEvent)
  | ({
      type: 'live.viewers';
    } & LiveViewersEvent)
  | ({
      type: 'live.schedule';
    } & LiveScheduleEvent)
  | ({
      type: 'live.start';
    } & LiveStartEvent)
  | ({
      type: 'live.end';
    } & LiveEndEvent);
export type AuthenticateCommand = {
  type: 'authenticate';
  token: string;
};
export type PingCommand = {
  type: 'ping';
};
export type JoinRoomCommand = {
  type: 'live.join';
  sessionId: string;
};
export type LeaveRoomCommand = {
  type: 'live.leave';
  sessionId: string;
};
export type ClientCommand =
  | ({
      type: 'authenticate';
    } & AuthenticateCommand)
  | ({
      type: 'ping';
    } & PingCommand)
  | ({
      type: 'live.join';
    } & JoinRoomCommand)
  | ({
      type: 'live.leave';
    } & LeaveRoomCommand);
export type Reply = {
  id: string;
  contributionId: string;
  author: UserSummary;
  authorTagPoints?: TagPoints;
  body: string;
  isEntry: boolean;
  isAccepted: boolean;
  helpfulCount: number;
  isMarkedHelpful: boolean;
  contribution?: ContributionSummary;
  editedAt?: string;
  createdAt: string;
};
export type ReplyPage = {
  items: Reply[];
  nextCursor?: string;
};
export type ReplyBody = string;
export type ReplyInput = {
  id: string;
  body: ReplyBody;
  isEntry?: boolean;
};
export type AcceptedReplyInput = {
  replyId: string;
};
export type ReplyUpdate = {
  body: ReplyBody;
};
export type Eligibility = {
  creatorStatus: CreatorStatus;
  reputation: number;
  requiredReputation: number;
  accountAgeDays: number;
  requiredAccountAgeDays: number;
  hasRecentUpheldReport: boolean;
  reportWindowDays: number;
  declineReason?: string;
  nextReviewAt?: string;
};
export type EarningSource = 'unlock' | 'gift' | 'tier';
export type SourceEarnings = {
  sourceType: EarningSource;
  amountMinor: number;
};
export type MonthEarnings = {
  /** A UTC month as YYYY-MM. */
  month: string;
  amountMinor: number;
};
export type EarningsSummary = {
  currency: string;
  pendingMinor: number;
  /** Excludes a payout in progress. */
  availableMinor: number;
  paidMinor: number;
  minimumPayoutMinor: number;
  bySource: SourceEarnings[];
  /** The last six months, oldest first. */
  byMonth: MonthEarnings[];
};
export type PayoutState = 'requested' | 'paid' | 'failed';
export type Payout = {
  id: string;
  amountMinor: number;
  currency: string;
  state: PayoutState;
  reference?: string;
  creator?: UserSummary;
  /** Present for staff. */
  creatorEmail?: string;
  decidedAt?: string;
  createdAt: string;
};
export type Studio = {
  eligibility: Eligibility;
  earnings: EarningsSummary;
  lockedContributionCount: number;
  unlockCount: number;
  activeTierCount: number;
  tierMemberCount: number;
  nextLiveAt?: string;
  latestPayout?: Payout;
};
export type EarningState = 'pending' | 'available' | 'paid' | 'reversed';
export type Earning = {
  id: string;
  sourceType: EarningSource;
  /** The contribution, tier or Live session that earned it. */
  sourceTitle?: string;
  coins: number;
  amountMinor: number;
  currency: string;
  state: EarningState;
  availableAt: string;
  createdAt: string;
};
export type EarningPage = {
  items: Earning[];
  nextCursor?: string;
};
export type PayoutPage = {
  items: Payout[];
  nextCursor?: string;
};
export type PayoutInput = {
  id: string;
};
export type SupporterPoints = {
  user: UserSummary;
  points: number;
};
export type PendingCreator = {
  user: UserSummary;
  accountAgeDays: number;
  /** The three accounts that the most points came from. */
  topSupporters: SupporterPoints[];
  pendingSince: string;
};
export type PendingCreatorPage = {
  items: PendingCreator[];
  nextCursor?: string;
};
export type CreatorDecision = 'approve' | 'decline';
export type CreatorDecisionInput = {
  decision: CreatorDecision;
  note?: DecisionNote;
};
export type PayoutOutcome = 'paid' | 'failed';
export type PayoutDecisionInput = {
  state: PayoutOutcome;
  /** The payment's reference, or why it failed. */
  reference: string;
};
export type TierState = 'active' | 'archived';
export type Tier = {
  id: string;
  name: string;
  monthlyCoins: number;
  perks: string;
  state: TierState;
  memberCount: number;
  /** What joining or upgrading costs the viewer now. Absent if the viewer cannot. */
  joinPrice?: number;
};
export type TierSubscriptionState = 'active' | 'lapsed';
export type TierSubscription = {
  id: string;
  tier: TierSummary;
  creator: UserSummary;
  state: TierSubscriptionState;
  isCancelled: boolean;
  /** False after cancelling, archiving, suspension or a block. */
  willRenew: boolean;
  renewsAt: string;
};
export type CreatorTiers = {
  /** Cheapest first. Archived tiers are listed only for their creator. */
  items: Tier[];
  subscription?: TierSubscription;
};
export type TierName = string;
export type TierPerks = string;
export type TierInput = {
  id: string;
  name: TierName;
  monthlyCoins: CoinPrice;
  perks: TierPerks;
};
export type TierUpdate = {
  name: TierName;
  monthlyCoins: CoinPrice;
  perks: TierPerks;
};
export type TierJoinInput = {
  id: string;
  expectedPrice: CoinPrice;
};
export type TierSubscriptionPage = {
  items: TierSubscription[];
  nextCursor?: string;
};
export type TierSubscriptionUpdate = {
  isCancelled: boolean;
};
