package discover_test

import (
	"encoding/base64"
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

func TestForYouPagingReturnsEachItemOnce(t *testing.T) {
	t.Parallel()
	const rowCount = 70
	server := apptest.NewServer(t)
	followee, unrelatedUser, viewer := server.CreateUser(), server.CreateUser(), server.CreateUser(withProfileTags("solar", "diy"))
	viewer.Follow(followee)
	communityID := viewer.JoinCommunity(unrelatedUser.CreateCommunity().ID).ID
	// The batches match one, two or three sources, and share their timestamps.
	for _, author := range []*apptest.User{followee, unrelatedUser} {
		insertContributions(server, author, nil, rowCount)
		insertContributions(server, author, &communityID, rowCount)
	}

	for _, limit := range []int{7, 20, 49, 50} {
		actualIDs := listIDs(listForYou(t, viewer, limit)...)

		assert.Len(t, actualIDs, 4*rowCount, "limit %d", limit)
		assert.Empty(t, lo.FindDuplicates(actualIDs), "limit %d", limit)
	}
}

func TestFollowBetweenPagesRepeatsNoItem(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author, viewer := server.CreateUser(), createFollower(server, server.CreateUser())
	insertContributions(server, author, nil, 60)
	firstPage := fetchForYouPage(t, viewer, nil, 20)

	viewer.Follow(author)
	secondPage := fetchForYouPage(t, viewer, firstPage.NextCursor, 50)

	assert.Len(t, secondPage.Items, 40)
	assert.Empty(t, lo.Intersect(listIDs(firstPage.Items...), listIDs(secondPage.Items...)))
}

func TestOldItemOfQuietSourceFollowsRecentItemsOfBusySource(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	followee := server.CreateUser()
	oldPost := followee.PublishText()
	server.Clock.Advance(30 * 24 * time.Hour)
	insertContributions(server, server.CreateUser(), nil, 70)

	page := fetchForYouPage(t, createFollower(server, followee), nil, 30)

	assert.NotContains(t, listIDs(page.Items...), oldPost.ID)
}

func TestBlockBetweenPagesHidesUnservedItems(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := server.CreateUser()
	viewer := createFollower(server, author, server.CreateUser())
	insertContributions(server, author, nil, 3)
	firstPage := fetchForYouPage(t, viewer, nil, 1)

	author.Block(viewer)

	assert.Empty(t, fetchForYouPage(t, viewer, firstPage.NextCursor, 20).Items)
}

func TestMalformedForYouCursorIsRefused(t *testing.T) {
	t.Parallel()
	viewer := apptest.NewServer(t).CreateUser()
	const truncatedEntry, unknownReason = `{"u":"AAAA"}`, `{"u":"/wAAAAAAAAAAAAAAAAAAAAA="}`

	for _, payload := range []string{"not JSON", truncatedEntry, unknownReason} {
		params := &api.ListForYouFeedParams{Cursor: new(base64.RawURLEncoding.EncodeToString([]byte(payload)))}
		response := lo.Must(viewer.Client.ListForYouFeedWithResponse(t.Context(), params))

		apptest.AssertError(t, response, http.StatusBadRequest, api.ErrorCodeInvalidCursor)
	}
}
