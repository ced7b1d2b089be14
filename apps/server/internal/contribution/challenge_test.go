package contribution_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

func TestJoiningChallengeTwiceCountsOnce(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	challenge, participant := server.CreateUser().Publish(api.ContributionTypeChallenge), server.CreateUser()

	participant.JoinChallenge(challenge.ID)
	participant.JoinChallenge(challenge.ID)

	assert.Equal(t, &api.Challenge{ParticipantCount: 1, IsJoined: true}, participant.GetContribution(challenge.ID).Challenge)
}

func TestLeavingChallengeTwiceCountsOnce(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author, participant := server.CreateUser(), server.CreateUser()
	challenge := author.Publish(api.ContributionTypeChallenge)
	author.JoinChallenge(challenge.ID)
	participant.JoinChallenge(challenge.ID)

	for range 2 {
		apptest.RequireSuccess(t, lo.Must(participant.Client.LeaveChallengeWithResponse(t.Context(), challenge.ID)))
	}

	assert.Equal(t, &api.Challenge{ParticipantCount: 1}, participant.GetContribution(challenge.ID).Challenge)
}

func TestParticipantWithEntryCannotLeave(t *testing.T) {
	t.Parallel()
	participant := apptest.NewServer(t).CreateUser()
	challenge := participant.Publish(api.ContributionTypeChallenge)
	participant.SubmitEntry(challenge.ID)

	response := lo.Must(participant.Client.LeaveChallengeWithResponse(t.Context(), challenge.ID))

	apptest.AssertError(t, response, http.StatusConflict, api.ErrorCodeEntryExists)
	assert.True(t, participant.GetContribution(challenge.ID).Challenge.HasEntry)
}

func TestJoiningAfterEndsAtIsRefused(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member := server.CreateUser()
	challenge := member.Publish(api.ContributionTypeChallenge)
	server.Clock.Advance(apptest.OpenDuration)

	response := lo.Must(member.Client.JoinChallengeWithResponse(t.Context(), challenge.ID))

	apptest.AssertError(t, response, http.StatusConflict, api.ErrorCodeContributionClosed)
}

func TestJoiningAnotherTypeIsRefused(t *testing.T) {
	t.Parallel()
	member := apptest.NewServer(t).CreateUser()

	response := lo.Must(member.Client.JoinChallengeWithResponse(t.Context(), member.PublishText().ID))

	apptest.AssertError(t, response, http.StatusConflict, api.ErrorCodeInvalidState)
}

func TestParticipantsAreListedInJoiningOrderWithoutBlockedUsers(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	viewer, blockedUser, participant := server.CreateUser(), server.CreateUser(), server.CreateUser()
	challenge := participant.Publish(api.ContributionTypeChallenge)
	for _, member := range []*apptest.User{participant, blockedUser, viewer} {
		member.JoinChallenge(challenge.ID)
	}
	viewer.Block(blockedUser)

	response := lo.Must(viewer.Client.ListChallengeParticipantsWithResponse(t.Context(), challenge.ID, nil))

	actualIDs := lo.Map(response.JSON200.Items, func(person api.Person, _ int) uuid.UUID { return person.ID })
	assert.Equal(t, []uuid.UUID{participant.ID, viewer.ID}, actualIDs)
}
