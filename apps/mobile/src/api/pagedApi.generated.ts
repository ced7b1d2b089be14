// Code generated from openapi.yaml by `npm run generate`. DO NOT EDIT.
import type * as Generated from './generated';
import { generatedApi } from './generated';

const infiniteQueryOptions = {
  initialPageParam: null,
  getNextPageParam: (lastPage: { nextCursor?: string }) => lastPage.nextCursor,
};

export const pagedApi = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    activity: build.infiniteQuery<
      Generated.ListActivityApiResponse,
      Omit<Generated.ListActivityApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions,
      query: ({ queryArg: params, pageParam }) => ({
        url: `/activity`,
        params: { ...params, cursor: pageParam ?? undefined },
      }),
    }),
    sessions: build.infiniteQuery<
      Generated.ListSessionsApiResponse,
      Omit<Generated.ListSessionsApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions,
      query: ({ queryArg: params, pageParam }) => ({
        url: `/auth/sessions`,
        params: { ...params, cursor: pageParam ?? undefined },
      }),
    }),
    passkeys: build.infiniteQuery<
      Generated.ListPasskeysApiResponse,
      Omit<Generated.ListPasskeysApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions,
      query: ({ queryArg: params, pageParam }) => ({
        url: `/auth/passkey/credentials`,
        params: { ...params, cursor: pageParam ?? undefined },
      }),
    }),
    coinLedgerEntries: build.infiniteQuery<
      Generated.ListCoinLedgerEntriesApiResponse,
      Omit<Generated.ListCoinLedgerEntriesApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions,
      query: ({ queryArg: params, pageParam }) => ({
        url: `/coins/ledger`,
        params: { ...params, cursor: pageParam ?? undefined },
      }),
    }),
    communities: build.infiniteQuery<
      Generated.ListCommunitiesApiResponse,
      Omit<Generated.ListCommunitiesApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions,
      query: ({ queryArg: params, pageParam }) => ({
        url: `/communities`,
        params: { ...params, cursor: pageParam ?? undefined },
      }),
    }),
    ownCommunities: build.infiniteQuery<
      Generated.ListOwnCommunitiesApiResponse,
      Omit<Generated.ListOwnCommunitiesApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions,
      query: ({ queryArg: params, pageParam }) => ({
        url: `/me/communities`,
        params: { ...params, cursor: pageParam ?? undefined },
      }),
    }),
    communityMembers: build.infiniteQuery<
      Generated.ListCommunityMembersApiResponse,
      Omit<Generated.ListCommunityMembersApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions,
      query: ({ queryArg: { id, ...params }, pageParam }) => ({
        url: `/communities/${id}/members`,
        params: { ...params, cursor: pageParam ?? undefined },
      }),
    }),
    challengeParticipants: build.infiniteQuery<
      Generated.ListChallengeParticipantsApiResponse,
      Omit<Generated.ListChallengeParticipantsApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions,
      query: ({ queryArg: { id, ...params }, pageParam }) => ({
        url: `/contributions/${id}/participants`,
        params: { ...params, cursor: pageParam ?? undefined },
      }),
    }),
    savedContributions: build.infiniteQuery<
      Generated.ListSavedContributionsApiResponse,
      Omit<Generated.ListSavedContributionsApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions,
      query: ({ queryArg: params, pageParam }) => ({
        url: `/me/saved`,
        params: { ...params, cursor: pageParam ?? undefined },
      }),
    }),
    unlockedContributions: build.infiniteQuery<
      Generated.ListUnlockedContributionsApiResponse,
      Omit<Generated.ListUnlockedContributionsApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions,
      query: ({ queryArg: params, pageParam }) => ({
        url: `/me/unlocked`,
        params: { ...params, cursor: pageParam ?? undefined },
      }),
    }),
    userContributions: build.infiniteQuery<
      Generated.ListUserContributionsApiResponse,
      Omit<Generated.ListUserContributionsApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions,
      query: ({ queryArg: { id, ...params }, pageParam }) => ({
        url: `/users/${id}/contributions`,
        params: { ...params, cursor: pageParam ?? undefined },
      }),
    }),
    forYouFeed: build.infiniteQuery<
      Generated.ListForYouFeedApiResponse,
      Omit<Generated.ListForYouFeedApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions,
      query: ({ queryArg: params, pageParam }) => ({
        url: `/feed/for-you`,
        params: { ...params, cursor: pageParam ?? undefined },
      }),
    }),
    followingFeed: build.infiniteQuery<
      Generated.ListFollowingFeedApiResponse,
      Omit<Generated.ListFollowingFeedApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions,
      query: ({ queryArg: params, pageParam }) => ({
        url: `/feed/following`,
        params: { ...params, cursor: pageParam ?? undefined },
      }),
    }),
    communityFeed: build.infiniteQuery<
      Generated.ListCommunityFeedApiResponse,
      Omit<Generated.ListCommunityFeedApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions,
      query: ({ queryArg: { id, ...params }, pageParam }) => ({
        url: `/communities/${id}/contributions`,
        params: { ...params, cursor: pageParam ?? undefined },
      }),
    }),
    suggestedPeople: build.infiniteQuery<
      Generated.ListSuggestedPeopleApiResponse,
      Omit<Generated.ListSuggestedPeopleApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions,
      query: ({ queryArg: params, pageParam }) => ({
        url: `/suggestions/people`,
        params: { ...params, cursor: pageParam ?? undefined },
      }),
    }),
    suggestedCommunities: build.infiniteQuery<
      Generated.ListSuggestedCommunitiesApiResponse,
      Omit<Generated.ListSuggestedCommunitiesApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions,
      query: ({ queryArg: params, pageParam }) => ({
        url: `/suggestions/communities`,
        params: { ...params, cursor: pageParam ?? undefined },
      }),
    }),
    tagFeed: build.infiniteQuery<
      Generated.ListTagFeedApiResponse,
      Omit<Generated.ListTagFeedApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions,
      query: ({ queryArg: params, pageParam }) => ({
        url: `/tags/contributions`,
        params: { ...params, cursor: pageParam ?? undefined },
      }),
    }),
    tagPeople: build.infiniteQuery<
      Generated.ListTagPeopleApiResponse,
      Omit<Generated.ListTagPeopleApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions,
      query: ({ queryArg: params, pageParam }) => ({
        url: `/tags/people`,
        params: { ...params, cursor: pageParam ?? undefined },
      }),
    }),
    searchResults: build.infiniteQuery<
      Generated.ListSearchResultsApiResponse,
      Omit<Generated.ListSearchResultsApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions,
      query: ({ queryArg: params, pageParam }) => ({
        url: `/search`,
        params: { ...params, cursor: pageParam ?? undefined },
      }),
    }),
    liveSessions: build.infiniteQuery<
      Generated.ListLiveSessionsApiResponse,
      Omit<Generated.ListLiveSessionsApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions,
      query: ({ queryArg: params, pageParam }) => ({
        url: `/live`,
        params: { ...params, cursor: pageParam ?? undefined },
      }),
    }),
    hostedLiveSessions: build.infiniteQuery<
      Generated.ListHostedLiveSessionsApiResponse,
      Omit<Generated.ListHostedLiveSessionsApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions,
      query: ({ queryArg: params, pageParam }) => ({
        url: `/me/live-sessions`,
        params: { ...params, cursor: pageParam ?? undefined },
      }),
    }),
    liveMessages: build.infiniteQuery<
      Generated.ListLiveMessagesApiResponse,
      Omit<Generated.ListLiveMessagesApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions,
      query: ({ queryArg: { id, ...params }, pageParam }) => ({
        url: `/live/${id}/messages`,
        params: { ...params, cursor: pageParam ?? undefined },
      }),
    }),
    threads: build.infiniteQuery<
      Generated.ListThreadsApiResponse,
      Omit<Generated.ListThreadsApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions,
      query: ({ queryArg: params, pageParam }) => ({
        url: `/threads`,
        params: { ...params, cursor: pageParam ?? undefined },
      }),
    }),
    messages: build.infiniteQuery<
      Generated.ListMessagesApiResponse,
      Omit<Generated.ListMessagesApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions,
      query: ({ queryArg: { id, ...params }, pageParam }) => ({
        url: `/threads/${id}/messages`,
        params: { ...params, cursor: pageParam ?? undefined },
      }),
    }),
    communityReports: build.infiniteQuery<
      Generated.ListCommunityReportsApiResponse,
      Omit<Generated.ListCommunityReportsApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions,
      query: ({ queryArg: { id, ...params }, pageParam }) => ({
        url: `/communities/${id}/reports`,
        params: { ...params, cursor: pageParam ?? undefined },
      }),
    }),
    moderatedContributions: build.infiniteQuery<
      Generated.ListModeratedContributionsApiResponse,
      Omit<Generated.ListModeratedContributionsApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions,
      query: ({ queryArg: { id, ...params }, pageParam }) => ({
        url: `/communities/${id}/moderated-contributions`,
        params: { ...params, cursor: pageParam ?? undefined },
      }),
    }),
    communityAuditEntries: build.infiniteQuery<
      Generated.ListCommunityAuditEntriesApiResponse,
      Omit<Generated.ListCommunityAuditEntriesApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions,
      query: ({ queryArg: { id, ...params }, pageParam }) => ({
        url: `/communities/${id}/audit-log`,
        params: { ...params, cursor: pageParam ?? undefined },
      }),
    }),
    reports: build.infiniteQuery<
      Generated.ListReportsApiResponse,
      Omit<Generated.ListReportsApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions,
      query: ({ queryArg: params, pageParam }) => ({
        url: `/staff/reports`,
        params: { ...params, cursor: pageParam ?? undefined },
      }),
    }),
    staffAuditEntries: build.infiniteQuery<
      Generated.ListStaffAuditEntriesApiResponse,
      Omit<Generated.ListStaffAuditEntriesApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions,
      query: ({ queryArg: params, pageParam }) => ({
        url: `/staff/audit-log`,
        params: { ...params, cursor: pageParam ?? undefined },
      }),
    }),
    opportunities: build.infiniteQuery<
      Generated.ListOpportunitiesApiResponse,
      Omit<Generated.ListOpportunitiesApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions,
      query: ({ queryArg: params, pageParam }) => ({
        url: `/opportunities`,
        params: { ...params, cursor: pageParam ?? undefined },
      }),
    }),
    ownOpportunities: build.infiniteQuery<
      Generated.ListOwnOpportunitiesApiResponse,
      Omit<Generated.ListOwnOpportunitiesApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions,
      query: ({ queryArg: params, pageParam }) => ({
        url: `/me/opportunities`,
        params: { ...params, cursor: pageParam ?? undefined },
      }),
    }),
    opportunityResponses: build.infiniteQuery<
      Generated.ListOpportunityResponsesApiResponse,
      Omit<Generated.ListOpportunityResponsesApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions,
      query: ({ queryArg: { id, ...params }, pageParam }) => ({
        url: `/opportunities/${id}/responses`,
        params: { ...params, cursor: pageParam ?? undefined },
      }),
    }),
    reputationEvents: build.infiniteQuery<
      Generated.ListReputationEventsApiResponse,
      Omit<Generated.ListReputationEventsApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions,
      query: ({ queryArg: { id, ...params }, pageParam }) => ({
        url: `/users/${id}/reputation-events`,
        params: { ...params, cursor: pageParam ?? undefined },
      }),
    }),
    followers: build.infiniteQuery<
      Generated.ListFollowersApiResponse,
      Omit<Generated.ListFollowersApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions,
      query: ({ queryArg: { id, ...params }, pageParam }) => ({
        url: `/users/${id}/followers`,
        params: { ...params, cursor: pageParam ?? undefined },
      }),
    }),
    followees: build.infiniteQuery<
      Generated.ListFolloweesApiResponse,
      Omit<Generated.ListFolloweesApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions,
      query: ({ queryArg: { id, ...params }, pageParam }) => ({
        url: `/users/${id}/following`,
        params: { ...params, cursor: pageParam ?? undefined },
      }),
    }),
    blockedUsers: build.infiniteQuery<
      Generated.ListBlockedUsersApiResponse,
      Omit<Generated.ListBlockedUsersApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions,
      query: ({ queryArg: params, pageParam }) => ({
        url: `/me/blocked`,
        params: { ...params, cursor: pageParam ?? undefined },
      }),
    }),
    replies: build.infiniteQuery<
      Generated.ListRepliesApiResponse,
      Omit<Generated.ListRepliesApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions,
      query: ({ queryArg: { id, ...params }, pageParam }) => ({
        url: `/contributions/${id}/replies`,
        params: { ...params, cursor: pageParam ?? undefined },
      }),
    }),
    userReplies: build.infiniteQuery<
      Generated.ListUserRepliesApiResponse,
      Omit<Generated.ListUserRepliesApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions,
      query: ({ queryArg: { id, ...params }, pageParam }) => ({
        url: `/users/${id}/replies`,
        params: { ...params, cursor: pageParam ?? undefined },
      }),
    }),
    paidContributions: build.infiniteQuery<
      Generated.ListPaidContributionsApiResponse,
      Omit<Generated.ListPaidContributionsApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions,
      query: ({ queryArg: params, pageParam }) => ({
        url: `/studio/contributions`,
        params: { ...params, cursor: pageParam ?? undefined },
      }),
    }),
    earnings: build.infiniteQuery<
      Generated.ListEarningsApiResponse,
      Omit<Generated.ListEarningsApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions,
      query: ({ queryArg: params, pageParam }) => ({
        url: `/studio/earnings`,
        params: { ...params, cursor: pageParam ?? undefined },
      }),
    }),
    payouts: build.infiniteQuery<
      Generated.ListPayoutsApiResponse,
      Omit<Generated.ListPayoutsApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions,
      query: ({ queryArg: params, pageParam }) => ({
        url: `/studio/payouts`,
        params: { ...params, cursor: pageParam ?? undefined },
      }),
    }),
    pendingCreators: build.infiniteQuery<
      Generated.ListPendingCreatorsApiResponse,
      Omit<Generated.ListPendingCreatorsApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions,
      query: ({ queryArg: params, pageParam }) => ({
        url: `/staff/creators`,
        params: { ...params, cursor: pageParam ?? undefined },
      }),
    }),
    requestedPayouts: build.infiniteQuery<
      Generated.ListRequestedPayoutsApiResponse,
      Omit<Generated.ListRequestedPayoutsApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions,
      query: ({ queryArg: params, pageParam }) => ({
        url: `/staff/payouts`,
        params: { ...params, cursor: pageParam ?? undefined },
      }),
    }),
    tierSubscriptions: build.infiniteQuery<
      Generated.ListTierSubscriptionsApiResponse,
      Omit<Generated.ListTierSubscriptionsApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions,
      query: ({ queryArg: params, pageParam }) => ({
        url: `/me/tier-subscriptions`,
        params: { ...params, cursor: pageParam ?? undefined },
      }),
    }),
  }),
});
