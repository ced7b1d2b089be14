package activity_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

func fetchPage(t *testing.T, viewer *apptest.User, cursor *string, limit int) api.ActivityPage {
	t.Helper()
	response := lo.Must(viewer.Client.ListActivityWithResponse(t.Context(), &api.ListActivityParams{Cursor: cursor, Limit: &limit}))
	apptest.RequireSuccess(t, response)
	return *response.JSON200
}

func getKinds(items []api.Activity) []api.ActivityKind {
	return lo.Map(items, func(item api.Activity, _ int) api.ActivityKind { return item.Kind })
}

type groupFixture struct {
	server *apptest.Server
	author *apptest.User
	postID uuid.UUID
}

func newGroupFixture(t *testing.T) groupFixture {
	t.Helper()
	server := apptest.NewServer(t)
	author := server.CreateUser()
	return groupFixture{server: server, author: author, postID: author.PublishText().ID}
}

// createMarker returns a new user who has marked the post as helpful.
func (f groupFixture) createMarker() *apptest.User {
	marker := f.server.CreateUser()
	marker.MarkContributionHelpful(f.postID)
	return marker
}

func (f groupFixture) removeMark(t *testing.T, marker *apptest.User) {
	t.Helper()
	apptest.RequireSuccess(t, lo.Must(marker.Client.UnmarkContributionHelpfulWithResponse(t.Context(), f.postID)))
}

func TestMarksOnOneItemInOneDayFormOneGroup(t *testing.T) {
	t.Parallel()
	f := newGroupFixture(t)
	f.createMarker()
	f.createMarker()
	newestMarker := f.createMarker()

	items := f.author.ListActivity()

	require.Len(t, items, 1)
	assert.Equal(t, newestMarker.ID, items[0].Actor.ID)
	assert.Equal(t, 2, items[0].OtherActorCount)
	assert.Equal(t, 6, items[0].Points)
	assert.Equal(t, 1, f.author.GetUnreadActivityCount())
}

func TestMarksAcrossUTCMidnightFormTwoGroups(t *testing.T) {
	t.Parallel()
	f := newGroupFixture(t)
	f.createMarker()
	f.server.Clock.Advance(12 * time.Hour)
	f.createMarker()

	assert.Len(t, f.author.ListActivity(), 2)
}

func TestMarksOnPostAndItsReplyFormTwoGroups(t *testing.T) {
	t.Parallel()
	f := newGroupFixture(t)

	f.createMarker().MarkReplyHelpful(f.author.CreateReply(f.postID).ID)

	assert.Len(t, f.author.ListActivity(), 2)
}

func TestNewMarkMakesSameGroupUnread(t *testing.T) {
	t.Parallel()
	f := newGroupFixture(t)
	f.createMarker()
	seenItem := f.author.ListActivity()[0]
	f.author.MarkActivityRead(seenItem.CreatedAt)

	f.createMarker()

	item := f.author.ListActivity()[0]
	assert.Equal(t, seenItem.ID, item.ID)
	assert.False(t, item.Read)
}

func TestGroupOmitsWithdrawnAndBlockedMarks(t *testing.T) {
	t.Parallel()
	f := newGroupFixture(t)
	remainingMarker := f.createMarker()
	f.removeMark(t, f.createMarker())
	f.author.Block(f.createMarker())

	item := f.author.ListActivity()[0]

	assert.Equal(t, remainingMarker.ID, item.Actor.ID)
	assert.Zero(t, item.OtherActorCount)
	assert.Equal(t, 2, item.Points)
}

func TestGroupWithoutMarksIsNotListed(t *testing.T) {
	t.Parallel()
	f := newGroupFixture(t)

	f.removeMark(t, f.createMarker())

	assertNoActivity(t, f.author)
}

func TestMarkBetweenPagesDoesNotSkipGroup(t *testing.T) {
	t.Parallel()
	f := newGroupFixture(t)
	f.createMarker()
	f.server.CreateUser().Follow(f.author)
	firstPage := fetchPage(t, f.author, nil, 1)
	f.createMarker()

	secondPage := fetchPage(t, f.author, firstPage.NextCursor, 10)

	assert.Equal(t, []api.ActivityKind{api.ActivityKindFollow}, getKinds(firstPage.Items))
	assert.Equal(t, []api.ActivityKind{api.ActivityKindHelpfulMark}, getKinds(secondPage.Items))
}

func TestWithdrawalBetweenPagesDoesNotRepeatGroup(t *testing.T) {
	t.Parallel()
	f := newGroupFixture(t)
	f.createMarker()
	f.server.CreateUser().Follow(f.author)
	newestMarker := f.createMarker()
	firstPage := fetchPage(t, f.author, nil, 1)
	f.removeMark(t, newestMarker)

	secondPage := fetchPage(t, f.author, firstPage.NextCursor, 10)

	assert.Equal(t, []api.ActivityKind{api.ActivityKindHelpfulMark}, getKinds(firstPage.Items))
	assert.Equal(t, []api.ActivityKind{api.ActivityKindFollow}, getKinds(secondPage.Items))
}
