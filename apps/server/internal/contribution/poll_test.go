package contribution_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

func sendVote(t *testing.T, voter *apptest.User, pollID uuid.UUID, option api.PollOption) apptest.Response {
	t.Helper()
	return lo.Must(voter.Client.CastVoteWithResponse(t.Context(), pollID, api.VoteInput{OptionID: option.ID}))
}

func listVoteCounts(poll *api.Poll) []*int {
	return lo.Map(poll.Options, func(option api.PollOption, _ int) *int { return option.VoteCount })
}

func TestPollShowsResultsAfterVoting(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	poll, voter := server.CreateUser().Publish(api.ContributionTypePoll), server.CreateUser()

	results := voter.CastVote(poll, 1)

	assert.Equal(t, []*int{new(0), new(1), new(0)}, listVoteCounts(&results))
	assert.Equal(t, &poll.Poll.Options[1].ID, results.VotedOptionID)
	assert.Equal(t, &results, voter.GetContribution(poll.ID).Poll)
}

func TestPollOmitsCountsBeforeVoting(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := server.CreateUser()
	poll := author.Publish(api.ContributionTypePoll)

	server.CreateUser().CastVote(poll, 0)

	assert.Equal(t, []*int{nil, nil, nil}, listVoteCounts(author.GetContribution(poll.ID).Poll))
	assert.Equal(t, []*int{nil, nil, nil}, listVoteCounts(listByAuthor(t, author, author)[0].Poll))
}

func TestClosedPollShowsResultsWithoutVoting(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := server.CreateUser()
	poll := author.Publish(api.ContributionTypePoll)
	server.CreateUser().CastVote(poll, 0)

	server.Clock.Advance(apptest.OpenDuration)

	closedPoll := author.GetContribution(poll.ID)
	assert.Equal(t, api.ContributionStateClosed, closedPoll.State)
	assert.Equal(t, []*int{new(1), new(0), new(0)}, listVoteCounts(closedPoll.Poll))
}

func TestSecondVoteIsRefused(t *testing.T) {
	t.Parallel()
	voter := apptest.NewServer(t).CreateUser()
	poll := voter.Publish(api.ContributionTypePoll)
	voter.CastVote(poll, 1)

	response := sendVote(t, voter, poll.ID, poll.Poll.Options[0])

	apptest.AssertError(t, response, http.StatusConflict, api.ErrorCodeAlreadyVoted)
}

func TestConcurrentVotesOfOneUserCountOnce(t *testing.T) {
	t.Parallel()
	voter := apptest.NewServer(t).CreateUser()
	poll := voter.Publish(api.ContributionTypePoll)

	statusCounts := apptest.CountStatuses(6, func(index int) apptest.Response {
		return sendVote(t, voter, poll.ID, poll.Poll.Options[index%3])
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 5}, statusCounts)
	assert.Equal(t, 1, lo.SumBy(listVoteCounts(voter.GetContribution(poll.ID).Poll), lo.FromPtr))
}

func TestVoteAfterEndsAtIsRefused(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	voter := server.CreateUser()
	poll := voter.Publish(api.ContributionTypePoll)
	server.Clock.Advance(apptest.OpenDuration)

	response := sendVote(t, voter, poll.ID, poll.Poll.Options[0])

	apptest.AssertError(t, response, http.StatusConflict, api.ErrorCodeContributionClosed)
}

func TestVoteForAnotherPollsOptionIsRefused(t *testing.T) {
	t.Parallel()
	voter := apptest.NewServer(t).CreateUser()
	poll, otherPoll := voter.Publish(api.ContributionTypePoll), voter.Publish(api.ContributionTypePoll)

	response := sendVote(t, voter, poll.ID, otherPoll.Poll.Options[0])

	apptest.AssertFieldError(t, response, "optionId", api.FieldErrorCodeInvalid)
}

func TestVoteInLockedPollIsRefused(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	poll := server.CreateCreator().Publish(api.ContributionTypePoll, apptest.WithCoinPrice(5))

	response := sendVote(t, server.CreateUser(), poll.ID, poll.Poll.Options[0])

	apptest.AssertError(t, response, http.StatusForbidden, api.ErrorCodeContentLocked)
}

func TestDuplicatePollOptionIsRefused(t *testing.T) {
	t.Parallel()
	author := apptest.NewServer(t).CreateUser()

	response := sendCreate(t, author, author.NewContributionInput(api.ContributionTypePoll, withPollOptions("Cork", " cork")))

	apptest.AssertFieldError(t, response, "pollOptions.1", api.FieldErrorCodeDuplicate)
}

func TestPollOptionsAreEditableBeforeFirstVote(t *testing.T) {
	t.Parallel()
	author := apptest.NewServer(t).CreateUser()
	poll := author.Publish(api.ContributionTypePoll)
	expectedLabels := []string{"Yes", "No"}

	edited := author.UpdateContribution(poll.ID, api.ContributionUpdate{PollOptions: &expectedLabels})

	assert.True(t, poll.Poll.AreOptionsEditable)
	assert.Equal(t, expectedLabels, lo.Map(edited.Poll.Options, func(option api.PollOption, _ int) string { return option.Label }))
}

func TestPollOptionsAreFixedAtFirstVote(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := server.CreateUser()
	poll := author.Publish(api.ContributionTypePoll)
	server.CreateUser().CastVote(poll, 0)

	response := sendUpdate(t, author, poll.ID, api.ContributionUpdate{PollOptions: &[]string{"Yes", "No"}})

	apptest.AssertError(t, response, http.StatusConflict, api.ErrorCodePollHasVotes)
	assert.False(t, author.GetContribution(poll.ID).Poll.AreOptionsEditable)
}

func TestEditOfClosedPollAcceptsUnchangedOptionsAndEndsAt(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := server.CreateUser()
	poll := author.Publish(api.ContributionTypePoll, withPollOptions("Yes", "No"))
	expectedResults := author.CastVote(poll, 0)
	server.Clock.Advance(apptest.OpenDuration)

	edited := author.UpdateContribution(poll.ID,
		api.ContributionUpdate{Title: new("New title"), PollOptions: &[]string{"Yes", "No"}, EndsAt: poll.EndsAt})

	assert.Equal(t, &expectedResults, edited.Poll)
}

func TestClosedPollCannotReopen(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := server.CreateUser()
	poll := author.Publish(api.ContributionTypePoll)
	server.Clock.Advance(apptest.OpenDuration)

	response := sendUpdate(t, author, poll.ID, api.ContributionUpdate{EndsAt: new(server.Clock.Now().Add(time.Hour))})

	apptest.AssertError(t, response, http.StatusConflict, api.ErrorCodeContributionClosed)
}
