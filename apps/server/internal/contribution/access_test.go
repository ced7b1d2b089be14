package contribution_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

func TestMemberCannotPublishPaidContribution(t *testing.T) {
	t.Parallel()
	member := apptest.NewServer(t).CreateUser()

	response := sendCreate(t, member, member.NewContributionInput(api.ContributionTypeText, apptest.WithCoinPrice(5)))

	apptest.AssertError(t, response, http.StatusForbidden, api.ErrorCodeCreatorRequired)
}

func TestPaidAccessRequiresItsFields(t *testing.T) {
	t.Parallel()
	creator := apptest.NewServer(t).CreateCreator()
	item := creator.PublishText()
	for field, update := range map[string]api.ContributionUpdate{
		"coinPrice": {Access: new(api.AccessCoins), Preview: new("Preview")},
		"tierId":    {Access: new(api.AccessTier), Preview: new("Preview")},
		"preview":   {Access: new(api.AccessCoins), CoinPrice: new(5), Preview: new(" ")},
	} {
		apptest.AssertFieldError(t, sendUpdate(t, creator, item.ID, update), field, api.FieldErrorCodeRequired)
	}
}

func TestPriceOfFreeContributionIsRefused(t *testing.T) {
	t.Parallel()
	creator := apptest.NewServer(t).CreateCreator()

	response := sendUpdate(t, creator, creator.PublishText().ID, api.ContributionUpdate{CoinPrice: new(5)})

	apptest.AssertFieldError(t, response, "coinPrice", api.FieldErrorCodeInvalid)
}

func TestTierMustBeOwnAndActive(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	creator := server.CreateCreator()
	archivedTier := creator.CreateTier(10)
	server.ExecSQL("UPDATE tiers SET state = 'archived' WHERE id = ?", archivedTier.ID)

	for _, tier := range []api.Tier{archivedTier, server.CreateCreator().CreateTier(10)} {
		response := sendCreate(t, creator, creator.NewContributionInput(api.ContributionTypeText, apptest.WithTier(tier.ID)))

		apptest.AssertFieldError(t, response, "tierId", api.FieldErrorCodeInvalid)
	}
}

func TestLockedContentIsAbsentFromEveryResponse(t *testing.T) {
	t.Parallel()
	const secret = "paid-secret"
	server := apptest.NewServer(t)
	creator, viewer := server.CreateCreator(), server.CreateUser()
	var responses []apptest.Response
	for contributionType, content := range map[api.ContributionType]inputOverride{
		api.ContributionTypeMedia:    apptest.WithMedia(creator.UploadImage().ID),
		api.ContributionTypePoll:     withPollOptions(secret, "Other"),
		api.ContributionTypeGuide:    withSteps(api.GuideStepInput{Body: secret, MediaID: new(creator.UploadImage().ID)}),
		api.ContributionTypeResource: withURL("example.com/" + secret),
	} {
		item := creator.Publish(contributionType, content, apptest.WithBody(secret), apptest.WithCoinPrice(5))
		viewer.SaveContribution(item.ID)
		responses = append(responses, lo.Must(viewer.Client.GetContributionWithResponse(t.Context(), item.ID)))
	}
	responses = append(responses,
		lo.Must(viewer.Client.ListUserContributionsWithResponse(t.Context(), creator.ID, nil)),
		lo.Must(viewer.Client.ListSavedContributionsWithResponse(t.Context(), nil)))

	for _, response := range responses {
		assert.Contains(t, string(response.GetBody()), `"isLocked":true`)
		assert.NotContains(t, string(response.GetBody()), secret)
		assert.NotContains(t, string(response.GetBody()), "/media/")
	}
}

func TestBuyerReadsBody(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	item := server.CreateCreator().PublishText(apptest.WithCoinPrice(5))

	unlockedItem := createBuyer(server, item).GetContribution(item.ID)

	assert.False(t, unlockedItem.IsLocked)
	assert.Equal(t, item.Body, unlockedItem.Body)
}

func TestBuyerFeedbackCountsOnlyBuyersMarks(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	creator, nonBuyer := server.CreateCreator(), server.CreateUser()
	item := creator.PublishText()
	nonBuyer.MarkContributionHelpful(item.ID)
	item = creator.UpdateContribution(item.ID,
		api.ContributionUpdate{Access: new(api.AccessCoins), CoinPrice: new(5), Preview: new("Preview")})

	createBuyer(server, item)
	createBuyer(server, item).MarkContributionHelpful(item.ID)

	assert.Equal(t, &api.BuyerFeedback{BuyerCount: 2, HelpfulCount: 1}, nonBuyer.GetContribution(item.ID).BuyerFeedback)
}

func TestPriceEditDoesNotSetEditedAt(t *testing.T) {
	t.Parallel()
	creator := apptest.NewServer(t).CreateCreator()
	item := creator.Publish(api.ContributionTypeGuide, apptest.WithCoinPrice(5))

	edited := creator.UpdateContribution(item.ID, api.ContributionUpdate{CoinPrice: new(8)})

	assert.Equal(t, new(8), edited.CoinPrice)
	assert.Nil(t, edited.EditedAt)
}

func TestChangingAccessToTierReplacesPrice(t *testing.T) {
	t.Parallel()
	creator := apptest.NewServer(t).CreateCreator()
	item, tier := creator.PublishText(apptest.WithCoinPrice(5)), creator.CreateTier(10)

	edited := creator.UpdateContribution(item.ID, api.ContributionUpdate{Access: new(api.AccessTier), TierID: &tier.ID})

	assert.Nil(t, edited.CoinPrice)
	assert.Equal(t, &api.TierSummary{ID: tier.ID, Name: tier.Name, MonthlyCoins: 10}, edited.Tier)
}

func TestSuspendedCreatorCannotChangePrice(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	creator := server.CreateCreator()
	item := creator.PublishText(apptest.WithCoinPrice(5))
	server.ExecSQL("UPDATE users SET creator_status = 'suspended' WHERE id = ?", creator.ID)

	response := sendUpdate(t, creator, item.ID, api.ContributionUpdate{CoinPrice: new(8)})

	apptest.AssertError(t, response, http.StatusForbidden, api.ErrorCodeCreatorRequired)
}

func TestSuspendedCreatorCanMakeContributionFree(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	creator := server.CreateCreator()
	item := creator.PublishText(apptest.WithCoinPrice(5))
	server.ExecSQL("UPDATE users SET creator_status = 'suspended' WHERE id = ?", creator.ID)

	creator.UpdateContribution(item.ID, api.ContributionUpdate{Access: new(api.AccessFree)})

	assert.Equal(t, item.Body, server.CreateUser().GetContribution(item.ID).Body)
}
