package community_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

func getCommunityIDs(page *api.CommunityPage) []uuid.UUID {
	return lo.Map(page.Items, func(community api.Community, _ int) uuid.UUID { return community.ID })
}

func TestNonMemberSeesDescriptionAndRulesOfPrivateCommunity(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	expected := server.CreateUser().CreateCommunity(apptest.MakePrivate, func(input *api.CommunityInput) {
		input.Rules = &[]string{"Be kind."}
	})

	actual := server.CreateUser().GetCommunity(expected.ID)

	expected.Membership, expected.PendingRequestCount, expected.OpenReportCount = nil, nil, nil
	assert.Equal(t, expected, actual)
}

func TestOnlyModeratorsSeePendingRequestCount(t *testing.T) {
	t.Parallel()
	server, owner, communityID := createCommunity(t, apptest.MakePrivate)
	moderator, member := owner.CreateModerator(communityID), owner.CreateMember(communityID)

	server.CreateUser().JoinCommunity(communityID)

	assert.Equal(t, new(1), moderator.GetCommunity(communityID).PendingRequestCount)
	assert.Nil(t, member.GetCommunity(communityID).PendingRequestCount)
}

func TestSharedTagsAreThoseThatViewerChose(t *testing.T) {
	t.Parallel()
	server, _, communityID := createCommunity(t, func(input *api.CommunityInput) { input.Tags = &[]string{"solar", "retrofit"} })
	viewer := server.CreateUser(func(profile *api.ProfileInput) { profile.Tags = []string{"retrofit", "bees"} })

	assert.Equal(t, []string{"retrofit"}, viewer.GetCommunity(communityID).SharedTags)
}

func TestBrowsingFiltersByCategory(t *testing.T) {
	t.Parallel()
	_, owner, _ := createCommunity(t)
	cause := owner.CreateCommunity(func(input *api.CommunityInput) { input.Category = api.CommunityCategoryCause })

	response := lo.Must(owner.Client.ListCommunitiesWithResponse(t.Context(), &api.ListCommunitiesParams{Category: &cause.Category}))

	assert.Equal(t, []uuid.UUID{cause.ID}, getCommunityIDs(response.JSON200))
}

func TestBrowsingPagesNewestFirst(t *testing.T) {
	t.Parallel()
	_, owner, olderID := createCommunity(t)
	newerID := owner.CreateCommunity().ID
	params := &api.ListCommunitiesParams{Limit: new(1)}

	firstPage := lo.Must(owner.Client.ListCommunitiesWithResponse(t.Context(), params)).JSON200
	params.Cursor = firstPage.NextCursor
	secondPage := lo.Must(owner.Client.ListCommunitiesWithResponse(t.Context(), params)).JSON200

	assert.Equal(t, []uuid.UUID{newerID, olderID}, append(getCommunityIDs(firstPage), getCommunityIDs(secondPage)...))
	assert.Nil(t, secondPage.NextCursor)
}

func TestListedCommunityHasItsBanner(t *testing.T) {
	t.Parallel()
	owner := apptest.NewServer(t).CreateUser()
	banner := owner.UploadImage()
	owner.CreateCommunity(func(input *api.CommunityInput) { input.BannerMediaID = &banner.ID })

	response := lo.Must(owner.Client.ListCommunitiesWithResponse(t.Context(), nil))

	assert.Equal(t, &banner, response.JSON200.Items[0].Banner)
}

func TestOwnCommunitiesFilterByMembershipState(t *testing.T) {
	t.Parallel()
	_, owner, joinedID := createCommunity(t)
	requestedID, removedID := owner.CreateCommunity(apptest.MakePrivate).ID, owner.CreateCommunity().ID
	owner.CreateCommunity()
	member := owner.CreateMember(joinedID)
	member.JoinCommunity(requestedID)
	member.JoinCommunity(removedID)
	owner.RemoveMember(removedID, member.ID)
	expectedIDsByState := map[api.MembershipState][]uuid.UUID{
		"":                           {requestedID, joinedID},
		api.MembershipStateActive:    {joinedID},
		api.MembershipStateRequested: {requestedID},
	}
	for state, expectedIDs := range expectedIDsByState {
		params := &api.ListOwnCommunitiesParams{State: lo.EmptyableToPtr(state)}

		response := lo.Must(member.Client.ListOwnCommunitiesWithResponse(t.Context(), params))

		assert.Equal(t, expectedIDs, getCommunityIDs(response.JSON200), "state %q", state)
	}
}
