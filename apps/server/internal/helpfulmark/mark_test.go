package helpfulmark_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
	"goodturn/server/internal/database"
	"goodturn/server/internal/helpfulmark"
)

// markFixture is one author's contribution and reply, and a reader who has marked neither.
type markFixture struct {
	server                  *apptest.Server
	author, reader          *apptest.User
	contributionID, replyID uuid.UUID
}

func newMarkFixture(t *testing.T) markFixture {
	t.Helper()
	server := apptest.NewServer(t)
	author := server.CreateUser()
	item := author.PublishText(apptest.WithTags("heating"))
	return markFixture{server, author, server.CreateUser(), item.ID, author.CreateReply(item.ID).ID}
}

// markState is what the reader sees of the fixture.
type markState struct {
	contributionCount, replyCount, reputation int
	isContributionMarked, isReplyMarked       bool
}

func (f markFixture) getState() markState {
	item, comment := f.reader.GetContribution(f.contributionID), f.reader.ListReplies(f.contributionID)[0]
	return markState{item.HelpfulCount, comment.HelpfulCount, item.Author.Reputation, item.IsMarkedHelpful, comment.IsMarkedHelpful}
}

func (f markFixture) sendMarks(t *testing.T, viewer *apptest.User) []apptest.Response {
	t.Helper()
	return []apptest.Response{
		lo.Must(viewer.Client.MarkContributionHelpfulWithResponse(t.Context(), f.contributionID)),
		lo.Must(viewer.Client.MarkReplyHelpfulWithResponse(t.Context(), f.replyID)),
	}
}

// reachDailyCap gives the author ten marks from users other than the reader.
func (f markFixture) reachDailyCap() {
	for range 5 {
		member := f.server.CreateUser()
		member.MarkContributionHelpful(f.contributionID)
		member.MarkReplyHelpful(f.replyID)
	}
}

func TestConcurrentMarksOfOneUserCountOnce(t *testing.T) {
	t.Parallel()
	fixture := newMarkFixture(t)

	statusCounts := apptest.CountStatuses(8, func(int) apptest.Response {
		return lo.Must(fixture.reader.Client.MarkContributionHelpfulWithResponse(t.Context(), fixture.contributionID))
	})

	assert.Equal(t, map[int]int{http.StatusNoContent: 8}, statusCounts)
	assert.Equal(t, markState{contributionCount: 1, isContributionMarked: true, reputation: 2}, fixture.getState())
}

func TestMarkNotifiesAuthorWithAwardedPoints(t *testing.T) {
	t.Parallel()
	fixture := newMarkFixture(t)

	fixture.reader.MarkContributionHelpful(fixture.contributionID)

	items := fixture.author.ListActivity(api.ActivityKindHelpfulMark)
	require.Len(t, items, 1)
	assert.Equal(t, 2, items[0].Points)
}

func TestReplyMarkEarnsPointsInContributionTags(t *testing.T) {
	t.Parallel()
	fixture := newMarkFixture(t)

	fixture.reader.MarkReplyHelpful(fixture.replyID)

	assert.Equal(t, &api.TagPoints{Tag: "heating", Points: 2}, fixture.reader.ListReplies(fixture.contributionID)[0].AuthorTagPoints)
}

func TestRepeatedContributionUnmarkReversesOnlyThatMark(t *testing.T) {
	t.Parallel()
	fixture := newMarkFixture(t)
	fixture.sendMarks(t, fixture.reader)

	for range 2 {
		apptest.RequireSuccess(t, lo.Must(fixture.reader.Client.UnmarkContributionHelpfulWithResponse(t.Context(), fixture.contributionID)))
	}

	assert.Equal(t, markState{replyCount: 1, isReplyMarked: true, reputation: 2}, fixture.getState())
}

func TestReplyUnmarkReversesPointsAndActivity(t *testing.T) {
	t.Parallel()
	fixture := newMarkFixture(t)
	fixture.reader.MarkReplyHelpful(fixture.replyID)

	apptest.RequireSuccess(t, lo.Must(fixture.reader.Client.UnmarkReplyHelpfulWithResponse(t.Context(), fixture.replyID)))

	assert.Equal(t, markState{}, fixture.getState())
	assert.Empty(t, fixture.author.ListActivity())
}

func TestMarkPastDailyCapCountsWithoutPoints(t *testing.T) {
	t.Parallel()
	fixture := newMarkFixture(t)
	fixture.reachDailyCap()

	fixture.reader.MarkReplyHelpful(fixture.replyID)

	assert.Equal(t, markState{contributionCount: 5, replyCount: 6, isReplyMarked: true, reputation: 20}, fixture.getState())
}

func TestRemovingMarkPastDailyCapTakesNoPoints(t *testing.T) {
	t.Parallel()
	fixture := newMarkFixture(t)
	fixture.reachDailyCap()
	fixture.reader.MarkReplyHelpful(fixture.replyID)

	apptest.RequireSuccess(t, lo.Must(fixture.reader.Client.UnmarkReplyHelpfulWithResponse(t.Context(), fixture.replyID)))

	assert.Equal(t, 20, fixture.author.GetAccount().Reputation)
}

func TestSelfMarkIsRefused(t *testing.T) {
	t.Parallel()
	fixture := newMarkFixture(t)

	for _, response := range fixture.sendMarks(t, fixture.author) {
		apptest.AssertError(t, response, http.StatusForbidden, api.ErrorCodeSelfMark)
	}
}

func TestBlockedUserCannotMark(t *testing.T) {
	t.Parallel()
	fixture := newMarkFixture(t)
	fixture.author.Block(fixture.reader)

	for _, response := range fixture.sendMarks(t, fixture.reader) {
		apptest.AssertError(t, response, http.StatusNotFound, api.ErrorCodeNotFound)
	}
}

func TestLockedContributionCannotBeMarked(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	item := server.CreateCreator().PublishText(apptest.WithCoinPrice(5))

	response := lo.Must(server.CreateUser().Client.MarkContributionHelpfulWithResponse(t.Context(), item.ID))

	apptest.AssertError(t, response, http.StatusForbidden, api.ErrorCodeContentLocked)
}

func TestReleaseUserLowersCountsAndKeepsPoints(t *testing.T) {
	t.Parallel()
	fixture := newMarkFixture(t)
	releasedUser := fixture.server.CreateUser()
	fixture.sendMarks(t, releasedUser)

	err := fixture.server.DB.RunTransaction(t.Context(), func(tx *database.Tx) error { return helpfulmark.ReleaseUser(tx, releasedUser.ID) })

	require.NoError(t, err)
	assert.Equal(t, markState{reputation: 4}, fixture.getState())
}
