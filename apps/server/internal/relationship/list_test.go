package relationship_test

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

func getPersonIDs(page *api.PersonPage) []uuid.UUID {
	return lo.Map(page.Items, func(person api.Person, _ int) uuid.UUID { return person.ID })
}

func TestFollowersArePagedNewestFirst(t *testing.T) {
	t.Parallel()
	server, older, newer := createUserPair(t)
	followee := server.CreateUser()
	older.Follow(followee)
	newer.Follow(followee)

	parameters := &api.ListFollowersParams{Limit: new(1)}
	firstPage := lo.Must(older.Client.ListFollowersWithResponse(t.Context(), followee.ID, parameters)).JSON200
	parameters.Cursor = firstPage.NextCursor
	secondPage := lo.Must(older.Client.ListFollowersWithResponse(t.Context(), followee.ID, parameters)).JSON200

	assert.Equal(t, []uuid.UUID{newer.ID}, getPersonIDs(firstPage))
	assert.Equal(t, []uuid.UUID{older.ID}, getPersonIDs(secondPage))
	assert.Nil(t, secondPage.NextCursor)
}

func TestFolloweesOmitUserWhoBlockedViewer(t *testing.T) {
	t.Parallel()
	server, viewer, subject := createUserPair(t)
	visible, blocker := server.CreateUser(), server.CreateUser()
	subject.Follow(visible)
	subject.Follow(blocker)
	blocker.Block(viewer)

	page := lo.Must(viewer.Client.ListFolloweesWithResponse(t.Context(), subject.ID, nil)).JSON200

	assert.Equal(t, []uuid.UUID{visible.ID}, getPersonIDs(page))
}

func TestFollowersOfBlockerAreNotFound(t *testing.T) {
	t.Parallel()
	_, blocker, blocked := createUserPair(t)
	blocker.Block(blocked)

	response := lo.Must(blocked.Client.ListFollowersWithResponse(t.Context(), blocker.ID, nil))

	apptest.AssertError(t, response, http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestBlockedListHoldsOnlyViewersBlocks(t *testing.T) {
	t.Parallel()
	server, viewer, blocked := createUserPair(t)
	viewer.Block(blocked)
	server.CreateUser().Block(viewer)

	page := lo.Must(viewer.Client.ListBlockedUsersWithResponse(t.Context(), nil)).JSON200

	require.Len(t, page.Items, 1)
	assert.Equal(t, blocked.Handle, page.Items[0].Handle)
}
