package community_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
	"goodturn/server/internal/community"
	"goodturn/server/internal/database"
)

func releaseUser(t *testing.T, server *apptest.Server, user *apptest.User) {
	t.Helper()
	require.NoError(t, server.DB.RunTransaction(t.Context(), func(tx *database.Tx) error { return community.ReleaseUser(tx, user.ID) }))
}

func TestTransferMakesPreviousOwnerModerator(t *testing.T) {
	t.Parallel()
	_, owner, communityID := createCommunity(t)
	successor := owner.CreateMember(communityID)

	owner.SetMemberRole(communityID, successor.ID, api.MembershipRoleOwner)

	assert.Equal(t, api.MembershipRoleOwner, successor.GetCommunity(communityID).Membership.Role)
	assert.Equal(t, api.MembershipRoleModerator, owner.GetCommunity(communityID).Membership.Role)
}

func TestReleasedOwnershipPassesToLongestServingModerator(t *testing.T) {
	t.Parallel()
	server, owner, communityID := createCommunity(t)
	owner.CreateMember(communityID)
	expectedOwner := owner.CreateModerator(communityID)
	owner.CreateModerator(communityID)

	releaseUser(t, server, owner)

	assert.Equal(t, api.MembershipRoleOwner, expectedOwner.GetCommunity(communityID).Membership.Role)
	assert.Len(t, expectedOwner.ListActivity(api.ActivityKindOwnershipTransferred), 1)
}

func TestReleasedOwnershipPassesToLongestServingMemberWithoutModerators(t *testing.T) {
	t.Parallel()
	server, owner, communityID := createCommunity(t, apptest.MakePrivate)
	earlyRequester := server.CreateUser()
	earlyRequester.JoinCommunity(communityID)
	expectedOwner := owner.CreateMember(communityID)
	owner.ApproveMember(communityID, earlyRequester.ID)

	releaseUser(t, server, owner)

	assert.Equal(t, api.MembershipRoleOwner, expectedOwner.GetCommunity(communityID).Membership.Role)
}

func TestReleasingLastMemberDeletesCommunityAndDetachesMedia(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	owner := server.CreateUser()
	communityID := owner.CreateCommunity(func(input *api.CommunityInput) { input.BannerMediaID = new(owner.UploadImage().ID) }).ID
	formerMember := owner.CreateMember(communityID)
	formerMember.PublishText(apptest.WithCommunity(communityID), apptest.WithMedia(formerMember.UploadImage().ID))
	owner.RemoveMember(communityID, formerMember.ID)

	releaseUser(t, server, owner)

	assert.Zero(t, server.QueryInt("SELECT count(*) FROM communities"))
	assert.Zero(t, server.QueryInt("SELECT count(*) FROM media WHERE parent_id IS NOT NULL"))
}

func TestReleasingUserLowersOnlyCountsThatIncludeThem(t *testing.T) {
	t.Parallel()
	server, owner, joinedID := createCommunity(t)
	requestedID := owner.CreateCommunity(apptest.MakePrivate).ID
	member := owner.CreateMember(joinedID)
	member.JoinCommunity(requestedID)

	releaseUser(t, server, member)

	assert.Equal(t, 1, owner.GetCommunity(joinedID).MemberCount)
	assert.Equal(t, 1, owner.GetCommunity(requestedID).MemberCount)
}
