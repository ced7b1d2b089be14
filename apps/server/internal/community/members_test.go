package community_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

var requestedParams = &api.ListCommunityMembersParams{State: new(api.MembershipStateRequested)}

func getMemberIDs(page *api.CommunityMemberPage) []uuid.UUID {
	return lo.Map(page.Items, func(member api.CommunityMember, _ int) uuid.UUID { return member.User.ID })
}

func TestMembersPageByRoleThenSeniority(t *testing.T) {
	t.Parallel()
	server, owner, communityID := createCommunity(t)
	firstMember, secondMember := owner.CreateMember(communityID), owner.CreateMember(communityID)
	moderator, unrelatedUser := owner.CreateModerator(communityID), server.CreateUser()
	params := &api.ListCommunityMembersParams{Limit: new(2)}

	firstPage := lo.Must(unrelatedUser.Client.ListCommunityMembersWithResponse(t.Context(), communityID, params)).JSON200
	params.Cursor = firstPage.NextCursor
	secondPage := lo.Must(unrelatedUser.Client.ListCommunityMembersWithResponse(t.Context(), communityID, params)).JSON200

	assert.Equal(t, []uuid.UUID{owner.ID, moderator.ID}, getMemberIDs(firstPage))
	assert.Equal(t, []uuid.UUID{firstMember.ID, secondMember.ID}, getMemberIDs(secondPage))
}

func TestMembersOfPrivateCommunityRequireMembership(t *testing.T) {
	t.Parallel()
	server, _, communityID := createCommunity(t, apptest.MakePrivate)

	response := lo.Must(server.CreateUser().Client.ListCommunityMembersWithResponse(t.Context(), communityID, nil))

	apptest.AssertError(t, response, http.StatusForbidden, api.ErrorCodeMembershipRequired)
}

func TestMemberCannotListRequests(t *testing.T) {
	t.Parallel()
	_, owner, communityID := createCommunity(t, apptest.MakePrivate)

	response := lo.Must(owner.CreateMember(communityID).Client.ListCommunityMembersWithResponse(t.Context(), communityID, requestedParams))

	apptest.AssertError(t, response, http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestRequestShowsEarlierRemovalToModerators(t *testing.T) {
	t.Parallel()
	_, owner, communityID := createCommunity(t)
	member := owner.CreateMember(communityID)
	owner.RemoveMember(communityID, member.ID)
	member.JoinCommunity(communityID)

	response := lo.Must(owner.Client.ListCommunityMembersWithResponse(t.Context(), communityID, requestedParams))

	require.Len(t, response.JSON200.Items, 1)
	assert.True(t, response.JSON200.Items[0].WasRemoved)
}

func TestBlockHidesMemberExceptFromModerators(t *testing.T) {
	t.Parallel()
	_, owner, communityID := createCommunity(t)
	member, blocker := owner.CreateMember(communityID), owner.CreateMember(communityID)
	blocker.Block(member)
	blocker.Block(owner)

	memberResponse := lo.Must(member.Client.ListCommunityMembersWithResponse(t.Context(), communityID, nil))
	ownerResponse := lo.Must(owner.Client.ListCommunityMembersWithResponse(t.Context(), communityID, nil))

	assert.NotContains(t, getMemberIDs(memberResponse.JSON200), blocker.ID)
	assert.Contains(t, getMemberIDs(ownerResponse.JSON200), blocker.ID)
}
