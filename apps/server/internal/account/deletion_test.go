package account_test

import (
	"net/http"
	"os"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

func TestDeletionSummaryStatesWhatIsForfeited(t *testing.T) {
	t.Parallel()
	creator := apptest.NewServer(t).CreateCreator()
	creator.CreditCoins(12)
	creator.SellContribution(10)
	creator.CreateCommunity()

	response := lo.Must(creator.Client.GetDeletionSummaryWithResponse(t.Context()))

	expected := &api.DeletionSummary{CoinBalance: 12, UnpaidEarningsMinor: 70, Currency: "USD", OwnedCommunityCount: 1}
	assert.Equal(t, expected, response.JSON200)
}

func TestDeletionRevokesEverySessionAndClosesSockets(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	phone := server.CreateUser()
	tablet := server.SignIn(phone.Email)
	socket := server.OpenSocket(tablet)

	deleteAccount(t, phone)

	apptest.AssertError(t, lo.Must(tablet.Client.GetAccountWithResponse(t.Context())), http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	assert.Equal(t, 4401, socket.ReadCloseCode())
}

func TestAccountWithoutProfileCanBeDeleted(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member := server.SignIn("ana@example.com")

	deleteAccount(t, member)

	assert.NotEqual(t, member.ID, server.SignIn(member.Email).ID)
}

func TestDeletionIsRefusedWhilePayoutIsInProgress(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	creator := server.CreateCreator()
	requestPayout(t, server, creator)

	response := lo.Must(creator.Client.DeleteAccountWithResponse(t.Context()))

	apptest.AssertError(t, response, http.StatusConflict, api.ErrorCodePayoutInProgress)
}

func TestDeletionRemovesStoredMedia(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member := server.CreateUser()
	member.UploadImage()
	photo := member.UploadImage()
	member.Publish(api.ContributionTypeMedia, apptest.WithMedia(photo.ID))

	deleteAccount(t, member)

	assert.Equal(t, http.StatusNotFound, server.FetchPath(photo.URL).StatusCode())
	require.NoError(t, server.Services.Media.DeleteUnusedMedia(t.Context()))
	assert.Empty(t, lo.Must(os.ReadDir(server.Objects.Directory)))
}

func TestDeletionKeepsAnonymizedLedgerRows(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	creator := server.CreateCreator()
	creator.BuyCoins("coins_20")
	apptest.RequireSuccess(t, server.CreateStaff().SendPayoutDecision(requestPayout(t, server, creator), api.PayoutOutcomePaid))

	deleteAccount(t, creator)

	for table, column := range map[string]string{
		"coin_ledger_entries": "user_id", "receipts": "user_id", "earnings": "creator_id", "payouts": "creator_id",
	} {
		assert.Equal(t, 1, server.QueryInt("SELECT count(*) FROM "+table+" WHERE "+column+" IS NULL"), table)
	}
}

func TestDeletionRefundsPendingUnlocksAndMemberships(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	creator, buyer := server.CreateCreator(), server.CreateBuyer(30)
	buyer.Unlock(creator.PublishText(apptest.WithCoinPrice(5)).ID)
	buyer.JoinTier(creator.CreateTier(20))

	deleteAccount(t, creator)

	assert.Equal(t, 30, buyer.GetBalance())
}

func TestOtherUsersKeepTheirReputation(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	asker, answerer := server.CreateUser(), server.CreateUser()
	answer := answerer.CreateReply(asker.PublishQuestion().ID)
	asker.AcceptReply(answer)
	asker.MarkReplyHelpful(answer.ID)

	deleteAccount(t, asker)

	assert.Equal(t, 17, answerer.GetAccount().Reputation)
	assert.Equal(t, 17, lo.SumBy(answerer.ListReputationEvents(answerer), func(event api.ReputationEvent) int { return event.Points }))
}

func TestOwnedCommunityPassesToModerator(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	owner := server.CreateUser()
	communityID := owner.CreateCommunity().ID
	owner.CreateMember(communityID)
	moderator := owner.CreateModerator(communityID)

	deleteAccount(t, owner)

	assert.Equal(t, 1, server.QueryInt("SELECT count(*) FROM communities WHERE owner_id = ?", moderator.ID))
}

func TestOwnedCommunityWithoutOtherMembersIsDeleted(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	owner := server.CreateUser()
	owner.PublishText(apptest.WithCommunity(owner.CreateCommunity().ID))

	deleteAccount(t, owner)

	assert.Zero(t, server.QueryInt("SELECT count(*) FROM communities"))
}

func TestDeletedCommunityRefundsPendingUnlocksExceptToItsOwner(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	owner, buyer, creator := server.CreateBuyer(5), server.CreateBuyer(15), server.CreateCreator()
	communityID := owner.CreateCommunity().ID
	creator.JoinCommunity(communityID)
	postID := creator.PublishText(apptest.WithCommunity(communityID), apptest.WithCoinPrice(5)).ID
	owner.Unlock(postID)
	buyer.Unlock(postID)
	buyer.Unlock(creator.PublishText(apptest.WithCoinPrice(10)).ID)
	creator.LeaveCommunity(communityID)

	deleteAccount(t, owner)

	assert.Equal(t, 5, buyer.GetBalance())
	assert.Equal(t, 35+70, creator.GetStudio().Earnings.PendingMinor)
}

func TestDeletionNotifiesCollaboratorOfOpportunityInProgress(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	poster, collaborator := server.CreateUser(), server.CreateUser()
	poster.SetOpportunityState(poster.StartCollaboration(collaborator), api.OpportunityStateCompleted)
	opportunityID := poster.StartCollaboration(collaborator)

	deleteAccount(t, poster)

	items := collaborator.ListActivity(api.ActivityKindCollabCancelled)
	require.Len(t, items, 1)
	assert.Equal(t, opportunityID, items[0].RefID)
}

func TestPeerKeepsOnlyOwnMessages(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member, peer := server.CreateUser(), server.CreateUser()
	member.Follow(peer)
	threadID := peer.OpenDirectThread(member).ID
	peer.SendMessage(threadID, "Question")
	member.SendMessage(threadID, "Answer")

	deleteAccount(t, member)

	messages := peer.ListMessages(threadID)
	require.Len(t, messages, 1)
	assert.Equal(t, "Question", messages[0].Body)
}

func TestDeletionWithdrawsMessageRequests(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	sender, recipient := server.CreateUser(), server.CreateUser()
	sender.SendMessage(sender.OpenDirectThread(recipient).ID, "Hello")

	deleteAccount(t, sender)

	assert.Empty(t, recipient.ListThreads(api.ThreadStateRequested))
}
