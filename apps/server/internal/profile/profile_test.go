package profile_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

func TestNewProfileHasEmptyReputationSummary(t *testing.T) {
	t.Parallel()
	member := apptest.NewServer(t).CreateUser()

	expected := api.ReputationSummary{ByKind: []api.KindPoints{}, ByTag: []api.TagPoints{}}
	assert.Equal(t, expected, member.GetProfile(member).ReputationSummary)
}

func TestProfileStatesFollowDirection(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	follower, followee := server.CreateUser(), server.CreateUser()
	follower.Follow(followee)

	profile := followee.GetProfile(follower)

	assert.True(t, profile.IsFollower)
	assert.False(t, profile.IsFollowed)
}

func TestBlockerSeesProfileAsBlocked(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	blocker, blocked := server.CreateUser(), server.CreateUser()
	blocker.Block(blocked)

	assert.True(t, blocker.GetProfile(blocked).IsBlocked)
}

func TestBlockerIsNotFoundOnAnyProfilePath(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	blocker, blocked := server.CreateUser(), server.CreateUser()
	blocker.Block(blocked)

	for _, response := range []apptest.Response{
		lo.Must(blocked.Client.GetProfileWithResponse(t.Context(), blocker.ID)),
		lo.Must(blocked.Client.GetUserByHandleWithResponse(t.Context(), blocker.Handle)),
		lo.Must(blocked.Client.ListReputationEventsWithResponse(t.Context(), blocker.ID, nil)),
	} {
		apptest.AssertError(t, response, http.StatusNotFound, api.ErrorCodeNotFound)
	}
}

func TestAccountWithoutProfileIsNotFound(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	viewer, account := server.CreateUser(), server.SignIn("new@example.com")

	for _, response := range []apptest.Response{
		lo.Must(viewer.Client.GetProfileWithResponse(t.Context(), account.ID)),
		lo.Must(viewer.Client.GetUserByHandleWithResponse(t.Context(), "@")),
	} {
		apptest.AssertError(t, response, http.StatusNotFound, api.ErrorCodeNotFound)
	}
}

func TestHandleLookupIgnoresCaseAndPrefix(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member := server.CreateUser(func(profile *api.ProfileInput) { profile.Handle = "ana_build" })

	response := lo.Must(server.CreateUser().Client.GetUserByHandleWithResponse(t.Context(), "@Ana_Build"))

	assert.Equal(t, member.ID, response.JSON200.ID)
}

func TestSuspendedCreatorHasNoJoinableTier(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	creator, viewer := server.CreateCreator(), server.CreateUser()
	creator.CreateTier(10)
	require.True(t, viewer.GetProfile(creator).HasTiers)

	server.ExecSQL("UPDATE users SET creator_status = 'suspended' WHERE id = ?", creator.ID)

	assert.False(t, viewer.GetProfile(creator).HasTiers)
}
