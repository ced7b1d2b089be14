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

func TestJoiningPublicCommunityIsImmediate(t *testing.T) {
	t.Parallel()
	server, _, communityID := createCommunity(t)

	community := server.CreateUser().JoinCommunity(communityID)

	assert.Equal(t, &api.Membership{Role: api.MembershipRoleMember, State: api.MembershipStateActive}, community.Membership)
	assert.Equal(t, 2, community.MemberCount)
}

func TestJoiningPrivateCommunityFilesRequest(t *testing.T) {
	t.Parallel()
	server, _, communityID := createCommunity(t, apptest.MakePrivate)

	community := server.CreateUser().JoinCommunity(communityID)

	assert.Equal(t, api.MembershipStateRequested, community.Membership.State)
	assert.Equal(t, 1, community.MemberCount)
}

func TestJoiningAgainKeepsRole(t *testing.T) {
	t.Parallel()
	_, owner, communityID := createCommunity(t)

	assert.Equal(t, api.MembershipRoleOwner, owner.JoinCommunity(communityID).Membership.Role)
}

func TestRequestNotifiesOnlyModerators(t *testing.T) {
	t.Parallel()
	server, owner, communityID := createCommunity(t, apptest.MakePrivate)
	moderator, member, requester := owner.CreateModerator(communityID), owner.CreateMember(communityID), server.CreateUser()

	requester.JoinCommunity(communityID)

	for _, recipient := range []*apptest.User{owner, moderator} {
		items := recipient.ListActivity(api.ActivityKindJoinRequested)
		require.Len(t, items, 1)
		assert.Equal(t, requester.ID, items[0].Actor.ID)
	}
	assert.Empty(t, member.ListActivity(api.ActivityKindJoinRequested))
}

func TestCancellingRequestWithdrawsIt(t *testing.T) {
	t.Parallel()
	server, owner, communityID := createCommunity(t, apptest.MakePrivate)
	requester := server.CreateUser()
	requester.JoinCommunity(communityID)

	community := requester.LeaveCommunity(communityID)

	assert.Nil(t, community.Membership)
	assert.Empty(t, owner.ListActivity(api.ActivityKindJoinRequested))
}

func TestLeavingEndsMembership(t *testing.T) {
	t.Parallel()
	_, owner, communityID := createCommunity(t)

	community := owner.CreateModerator(communityID).LeaveCommunity(communityID)

	assert.Nil(t, community.Membership)
	assert.Equal(t, 1, community.MemberCount)
}

func TestOwnerMustTransferBeforeLeaving(t *testing.T) {
	t.Parallel()
	_, owner, communityID := createCommunity(t)

	response := lo.Must(owner.Client.LeaveCommunityWithResponse(t.Context(), communityID))

	apptest.AssertError(t, response, http.StatusConflict, api.ErrorCodeOwnerMustTransfer)
}

func TestRemovedMemberRejoinsPublicCommunityOnlyByRequest(t *testing.T) {
	t.Parallel()
	_, owner, communityID := createCommunity(t)
	interimActions := map[string]func(member *apptest.User){
		"nothing": func(*apptest.User) {},
		"leave":   func(member *apptest.User) { member.LeaveCommunity(communityID) },
		"cancelled request": func(member *apptest.User) {
			member.JoinCommunity(communityID)
			member.LeaveCommunity(communityID)
		},
		"declined request": func(member *apptest.User) {
			member.JoinCommunity(communityID)
			owner.RemoveMember(communityID, member.ID)
		},
	}
	for name, runAction := range interimActions {
		member := owner.CreateMember(communityID)
		owner.RemoveMember(communityID, member.ID)
		runAction(member)

		community := member.JoinCommunity(communityID)

		assert.Equal(t, api.MembershipStateRequested, community.Membership.State, "after %s", name)
	}
}

func TestApprovedRequestLiftsRemoval(t *testing.T) {
	t.Parallel()
	_, owner, communityID := createCommunity(t)
	member := owner.CreateMember(communityID)
	owner.RemoveMember(communityID, member.ID)
	member.JoinCommunity(communityID)
	owner.ApproveMember(communityID, member.ID)
	member.LeaveCommunity(communityID)

	assert.Equal(t, api.MembershipStateActive, member.JoinCommunity(communityID).Membership.State)
}

func TestMemberCountIsExactUnderConcurrentJoinsAndLeaves(t *testing.T) {
	t.Parallel()
	const joinerCount, leaverCount, requestCount = 7, 4, 44
	server, owner, communityID := createCommunity(t)
	joiners := lo.Times(joinerCount, func(int) *apptest.User { return server.CreateUser() })
	leavers := lo.Times(leaverCount, func(int) *apptest.User { return owner.CreateMember(communityID) })

	statusCounts := apptest.CountStatuses(requestCount, func(index int) apptest.Response {
		if index%2 == 0 {
			return lo.Must(joiners[index/2%joinerCount].Client.JoinCommunityWithResponse(t.Context(), communityID))
		}
		return lo.Must(leavers[index/2%leaverCount].Client.LeaveCommunityWithResponse(t.Context(), communityID))
	})

	assert.Equal(t, map[int]int{http.StatusOK: requestCount}, statusCounts)
	assert.Equal(t, 1+joinerCount, owner.GetCommunity(communityID).MemberCount)
}
