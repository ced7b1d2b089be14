package contribution_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
	"goodturn/server/internal/contribution"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
)

func removeContribution(t *testing.T, server *apptest.Server, contributionID uuid.UUID, remover model.Remover) {
	t.Helper()
	require.NoError(t, server.DB.RunTransaction(t.Context(), func(tx *database.Tx) error {
		return contribution.RemoveContribution(tx, contributionID, remover)
	}))
}

func TestDeletedContributionIsHiddenFromItsAuthor(t *testing.T) {
	t.Parallel()
	author := apptest.NewServer(t).CreateUser()
	item := author.PublishText()

	author.DeleteContribution(item.ID)

	assertNotFound(t, author, item.ID)
	assert.Empty(t, listByAuthor(t, author, author))
}

func TestDeleteErasesTextAndReleasesMedia(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := server.CreateUser()
	guide := author.Publish(api.ContributionTypeGuide,
		apptest.WithBody("Introduction"), withSteps(api.GuideStepInput{Body: "Step", MediaID: new(author.UploadImage().ID)}))

	author.DeleteContribution(guide.ID)

	assert.Zero(t, server.QueryInt("SELECT num_nonnulls(title, body, steps) FROM contributions WHERE id = ?", guide.ID))
	assert.Zero(t, server.QueryInt("SELECT count(*) FROM media WHERE parent_id IS NOT NULL"))
}

func TestDeletedPaidContributionStaysOpenToBuyersOnly(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	creator := server.CreateCreator()
	item := creator.PublishText(apptest.WithMedia(creator.UploadImage().ID), apptest.WithCoinPrice(5))
	buyer := createBuyer(server, item)

	creator.DeleteContribution(item.ID)

	unlockedPage := lo.Must(buyer.Client.ListUnlockedContributionsWithResponse(t.Context(), nil)).JSON200
	assert.Equal(t, []uuid.UUID{item.ID}, listIDs(unlockedPage.Items))
	assert.Equal(t, item.Body, buyer.GetContribution(item.ID).Body)
	assert.Equal(t, http.StatusOK, buyer.FetchPath(item.Media[0].URL).StatusCode())
	assertNotFound(t, server.CreateUser(), item.ID)
}

func TestDeletedPaidContributionIsReadOnlyForBuyers(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	creator := server.CreateCreator()
	item := creator.PublishText(apptest.WithCoinPrice(5))
	buyer := createBuyer(server, item)
	creator.DeleteContribution(item.ID)

	for _, response := range []apptest.Response{
		lo.Must(buyer.Client.CreateReplyWithResponse(t.Context(), item.ID, api.ReplyInput{ID: uuid.New(), Body: "Thanks"})),
		lo.Must(buyer.Client.MarkContributionHelpfulWithResponse(t.Context(), item.ID)),
	} {
		apptest.AssertError(t, response, http.StatusConflict, api.ErrorCodeContributionClosed)
	}
}

func TestStaffRemovalReplacesAuthorRemoval(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	creator := server.CreateCreator()
	item := creator.PublishText(apptest.WithCoinPrice(5))
	buyer := createBuyer(server, item)
	creator.DeleteContribution(item.ID)

	removeContribution(t, server, item.ID, model.RemovedByStaff)

	assertNotFound(t, buyer, item.ID)
}

func TestOnlyModeratorRemovalKeepsPoints(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	reader := server.CreateUser()
	for remover, expectedScore := range map[model.Remover]int{
		model.RemovedByAuthor: 0, model.RemovedByModerator: 2, model.RemovedByStaff: 0,
	} {
		author := server.CreateUser()
		item := author.PublishText()
		reader.MarkContributionHelpful(item.ID)

		removeContribution(t, server, item.ID, remover)

		assert.Equal(t, expectedScore, author.GetAccount().Reputation, "remover %s", remover)
	}
}

func TestRestoreReturnsContentAndPoints(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := server.CreateUser()
	item := author.PublishText(apptest.WithMedia(author.UploadImage().ID))
	server.CreateUser().MarkContributionHelpful(item.ID)
	expected := author.GetContribution(item.ID)
	removeContribution(t, server, item.ID, model.RemovedByStaff)

	err := server.DB.RunTransaction(t.Context(), func(tx *database.Tx) error { return contribution.RestoreContribution(tx, item.ID) })

	require.NoError(t, err)
	assert.Equal(t, expected, author.GetContribution(item.ID))
}

func TestReleaseUserLowersVoteAndParticipantCounts(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author, releasedUser := server.CreateUser(), server.CreateUser()
	poll, challenge := author.Publish(api.ContributionTypePoll), author.Publish(api.ContributionTypeChallenge)
	for _, member := range []*apptest.User{author, releasedUser} {
		member.CastVote(poll, 0)
		member.JoinChallenge(challenge.ID)
	}

	err := server.DB.RunTransaction(t.Context(), func(tx *database.Tx) error { return contribution.ReleaseUser(tx, releasedUser.ID) })

	require.NoError(t, err)
	assert.Equal(t, new(1), author.GetContribution(poll.ID).Poll.Options[0].VoteCount)
	assert.Equal(t, 1, author.GetContribution(challenge.ID).Challenge.ParticipantCount)
}
