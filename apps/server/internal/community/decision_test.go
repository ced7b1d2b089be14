package community_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

func TestModeratorApprovesRequestOnce(t *testing.T) {
	t.Parallel()
	server, owner, communityID := createCommunity(t, apptest.MakePrivate)
	moderator, requester := owner.CreateModerator(communityID), server.CreateUser()
	requester.JoinCommunity(communityID)

	moderator.ApproveMember(communityID, requester.ID)
	moderator.ApproveMember(communityID, requester.ID)

	community := requester.GetCommunity(communityID)
	assert.Equal(t, api.MembershipStateActive, community.Membership.State)
	assert.Equal(t, 3, community.MemberCount)
	assert.Len(t, requester.ListActivity(api.ActivityKindJoinApproved), 1)
}

func TestDeclinedRequesterIsNotARemovedMember(t *testing.T) {
	t.Parallel()
	server, owner, communityID := createCommunity(t, apptest.MakePrivate)
	requester := server.CreateUser()
	requester.JoinCommunity(communityID)

	owner.RemoveMember(communityID, requester.ID)

	assert.Nil(t, requester.GetCommunity(communityID).Membership)
	assert.Len(t, requester.ListActivity(api.ActivityKindJoinDeclined), 1)
}

func TestDecliningApprovedRequestKeepsMember(t *testing.T) {
	t.Parallel()
	_, owner, communityID := createCommunity(t, apptest.MakePrivate)
	member := owner.CreateMember(communityID)
	decline := api.MembershipUpdate{State: new(api.MembershipStateRemoved), ExpectedState: new(api.MembershipStateRequested)}

	response := lo.Must(owner.Client.UpdateMembershipWithResponse(t.Context(), communityID, member.ID, decline))

	apptest.AssertError(t, response, http.StatusConflict, api.ErrorCodeInvalidState)
	assert.Equal(t, api.MembershipStateActive, member.GetCommunity(communityID).Membership.State)
}

func TestBlockedModeratorRemovesMember(t *testing.T) {
	t.Parallel()
	_, owner, communityID := createCommunity(t)
	moderator, member := owner.CreateModerator(communityID), owner.CreateMember(communityID)
	member.Block(moderator)

	moderator.RemoveMember(communityID, member.ID)

	assert.Equal(t, 2, owner.GetCommunity(communityID).MemberCount)
	assert.Len(t, member.ListActivity(api.ActivityKindMemberRemoved), 1)
}

func TestRemovedModeratorLosesRole(t *testing.T) {
	t.Parallel()
	_, owner, communityID := createCommunity(t)
	moderator := owner.CreateModerator(communityID)

	owner.RemoveMember(communityID, moderator.ID)

	expectedMembership := &api.Membership{Role: api.MembershipRoleMember, State: api.MembershipStateRemoved}
	assert.Equal(t, expectedMembership, moderator.GetCommunity(communityID).Membership)
}

func TestRemovedMemberCannotFetchKnownImageURL(t *testing.T) {
	t.Parallel()
	_, owner, communityID := createCommunity(t, apptest.MakePrivate)
	member, image := owner.CreateMember(communityID), owner.UploadImage()
	owner.Publish(api.ContributionTypeMedia, apptest.WithCommunity(communityID), apptest.WithMedia(image.ID))
	apptest.RequireSuccess(t, member.FetchPath(image.URL))

	owner.RemoveMember(communityID, member.ID)

	apptest.AssertError(t, member.FetchPath(image.URL), http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestAppointedModeratorIsToldTheNewRole(t *testing.T) {
	t.Parallel()
	_, owner, communityID := createCommunity(t)

	items := owner.CreateModerator(communityID).ListActivity(api.ActivityKindRoleChanged)

	require.Len(t, items, 1)
	assert.Equal(t, new("moderator"), items[0].Note)
	assert.Equal(t, communityID, items[0].Community.ID)
}

func TestIllegalMembershipUpdatesAreRefused(t *testing.T) {
	t.Parallel()
	server, owner, communityID := createCommunity(t, apptest.MakePrivate)
	moderator, otherModerator := owner.CreateModerator(communityID), owner.CreateModerator(communityID)
	member, removedMember := owner.CreateMember(communityID), owner.CreateMember(communityID)
	requester, unrelatedUser := server.CreateUser(), server.CreateUser()
	owner.RemoveMember(communityID, removedMember.ID)
	requester.JoinCommunity(communityID)
	approval := api.MembershipUpdate{State: new(api.MembershipStateActive)}
	removal := api.MembershipUpdate{State: new(api.MembershipStateRemoved)}
	appointment := api.MembershipUpdate{Role: new(api.MembershipRoleModerator)}
	transfer := api.MembershipUpdate{Role: new(api.MembershipRoleOwner)}

	testCases := map[string]struct {
		actor, subject *apptest.User
		update         api.MembershipUpdate
		expectedCode   api.ErrorCode
	}{
		"requester approves own request": {requester, requester, approval, api.ErrorCodeForbidden},
		"member approves request":        {member, requester, approval, api.ErrorCodeForbidden},
		"staff removes member":           {server.CreateStaff(), member, removal, api.ErrorCodeForbidden},
		"moderator removes moderator":    {moderator, otherModerator, removal, api.ErrorCodeForbidden},
		"moderator removes owner":        {moderator, owner, removal, api.ErrorCodeForbidden},
		"moderator appoints moderator":   {moderator, member, appointment, api.ErrorCodeForbidden},
		"moderator takes ownership":      {moderator, moderator, transfer, api.ErrorCodeForbidden},
		"owner removes self":             {owner, owner, removal, api.ErrorCodeOwnerMustTransfer},
		"owner demotes self":             {owner, owner, appointment, api.ErrorCodeOwnerMustTransfer},
		"approval without request":       {owner, unrelatedUser, approval, api.ErrorCodeNotFound},
		"approval of removed member":     {owner, removedMember, approval, api.ErrorCodeInvalidState},
		"transfer to requester":          {owner, requester, transfer, api.ErrorCodeInvalidState},
		"transfer to non-member":         {owner, unrelatedUser, transfer, api.ErrorCodeNotFound},
		"empty update":                   {owner, member, api.MembershipUpdate{}, api.ErrorCodeValidationFailed},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			response := lo.Must(
				testCase.actor.Client.UpdateMembershipWithResponse(t.Context(), communityID, testCase.subject.ID, testCase.update))

			assert.Equal(t, testCase.expectedCode, lo.FromPtr(response.JSONDefault).Code)
		})
	}
}
