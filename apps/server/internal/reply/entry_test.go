package reply_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

func newEntryInput() api.ReplyInput {
	return api.ReplyInput{ID: uuid.New(), Body: "I repaired a lamp.", IsEntry: new(true)}
}

func TestEntryRequiresParticipation(t *testing.T) {
	t.Parallel()
	member := apptest.NewServer(t).CreateUser()

	response := sendReply(t, member, member.Publish(api.ContributionTypeChallenge).ID, newEntryInput())

	apptest.AssertError(t, response, http.StatusConflict, api.ErrorCodeParticipationRequired)
}

func TestEntryOutsideChallengeIsRefused(t *testing.T) {
	t.Parallel()
	member := apptest.NewServer(t).CreateUser()

	response := sendReply(t, member, member.PublishQuestion().ID, newEntryInput())

	apptest.AssertFieldError(t, response, "isEntry", api.FieldErrorCodeInvalid)
}

func TestSecondEntryIsRefused(t *testing.T) {
	t.Parallel()
	member := apptest.NewServer(t).CreateUser()
	entry := member.SubmitEntry(member.Publish(api.ContributionTypeChallenge).ID)

	response := sendReply(t, member, entry.ContributionID, newEntryInput())

	apptest.AssertError(t, response, http.StatusConflict, api.ErrorCodeEntryExists)
}

func TestRetriedEntrySucceedsAfterEndsAt(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member := server.CreateUser()
	entry := member.SubmitEntry(member.Publish(api.ContributionTypeChallenge).ID)
	server.Clock.Advance(apptest.OpenDuration)

	retriedEntry := member.CreateReply(entry.ContributionID, func(input *api.ReplyInput) {
		input.ID, input.IsEntry = entry.ID, new(true)
	})

	assert.Equal(t, entry, retriedEntry)
}

func TestDeletedEntryCanBeReplaced(t *testing.T) {
	t.Parallel()
	member := apptest.NewServer(t).CreateUser()
	entry := member.SubmitEntry(member.Publish(api.ContributionTypeChallenge).ID)

	member.DeleteReply(entry.ID)

	assert.True(t, member.SubmitEntry(entry.ContributionID).IsEntry)
}

func TestEndedChallengeTakesRepliesButNoEntries(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member := server.CreateUser()
	challenge := member.Publish(api.ContributionTypeChallenge)
	member.JoinChallenge(challenge.ID)

	server.Clock.Advance(apptest.OpenDuration)

	apptest.AssertError(t, sendReply(t, member, challenge.ID, newEntryInput()), http.StatusConflict, api.ErrorCodeContributionClosed)
	apptest.RequireSuccess(t, sendReply(t, member, challenge.ID, newReplyInput()))
}
