package account_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

// peerText marks the private text of the other user in createActiveMember.
const peerText = "text written by the peer"

func deleteAccount(t *testing.T, member *apptest.User) {
	t.Helper()
	apptest.RequireSuccess(t, lo.Must(member.Client.DeleteAccountWithResponse(t.Context())))
}

func requestPayout(t *testing.T, server *apptest.Server, creator *apptest.User) uuid.UUID {
	t.Helper()
	creator.SellContribution(500)
	server.Clock.Advance(14 * 24 * time.Hour)
	require.NoError(t, server.Services.Ledger.ReleaseEarnings(t.Context()))
	payoutID := uuid.New()
	apptest.RequireSuccess(t, creator.SendPayoutRequest(payoutID))
	return payoutID
}

// createActiveMember returns a user who is referenced by every foreign key to users.
func createActiveMember(t *testing.T, server *apptest.Server) *apptest.User {
	t.Helper()
	member, peer, staff := server.CreateCreator(), server.CreateCreator(), server.CreateStaff()
	member.Follow(peer)
	peer.Follow(member)
	member.Block(server.CreateUser())
	server.CreateUser().Block(member)
	addCredentials(t, server, member)
	addContent(member, peer)
	addConversations(t, member, peer)
	addPayments(member, peer)
	apptest.RequireSuccess(t, staff.SendPayoutDecision(requestPayout(t, server, member), api.PayoutOutcomePaid))

	member.CreateModerator(member.CreateCommunity().ID)
	member.CreateReport(api.ReportTargetTypeUser, peer.ID)
	staff.DecideReport(peer.CreateReport(api.ReportTargetTypeUser, member.ID), api.ReportDecisionDismiss)
	return member
}

func addCredentials(t *testing.T, server *apptest.Server, member *apptest.User) {
	t.Helper()
	ctx := t.Context()
	apptest.RequireSuccess(t, lo.Must(member.Client.RequestEmailChangeCodeWithResponse(ctx, api.CodeRequest{Email: "new@example.com"})))
	apptest.RequireSuccess(t, lo.Must(member.Client.BeginPasskeyRegistrationWithResponse(ctx)))
	lo.Must(member.Client.VerifySignInCodeWithResponse(ctx, api.CodeVerification{Email: member.Email, Code: "wrong"}))
	server.ExecSQL(`INSERT INTO passkeys (id, user_id, credential_id, credential, name, created_at)
		VALUES (gen_random_uuid(), ?, 'id', '{}', 'Pixel 9', ?)`, member.ID, server.DB.Now())
}

func addContent(member, peer *apptest.User) {
	member.Publish(api.ContributionTypeMedia, apptest.WithMedia(member.UploadImage().ID))
	member.AcceptReply(peer.CreateReply(member.PublishQuestion().ID))
	question := peer.PublishQuestion()
	peer.AcceptReply(member.CreateReply(question.ID))
	member.MarkContributionHelpful(question.ID)
	member.SaveContribution(question.ID)
	peer.MarkContributionHelpful(member.Publish(api.ContributionTypePoll, apptest.WithTags("solar")).ID)
	member.CastVote(peer.Publish(api.ContributionTypePoll), 0)
	member.JoinChallenge(peer.Publish(api.ContributionTypeChallenge).ID)
	member.SetOpportunityState(member.StartCollaboration(peer), api.OpportunityStateCompleted)
	peer.StartCollaboration(member)
}

func addConversations(t *testing.T, member, peer *apptest.User) {
	t.Helper()
	thread := member.OpenDirectThread(peer)
	member.SendMessage(thread.ID, "Hello")
	peer.SendMessage(thread.ID, peerText)
	member.StartLive()
	session := peer.StartLive()
	member.SendLiveMessage(session.ID, api.LiveStreamChat, "Hello")
	apptest.RequireSuccess(t, lo.Must(member.Client.RaiseHandWithResponse(t.Context(), session.ID)))
}

func addPayments(member, peer *apptest.User) {
	member.BuyCoins("coins_100")
	member.Unlock(peer.PublishText(apptest.WithCoinPrice(5), apptest.WithBody(peerText)).ID)
	member.JoinTier(peer.CreateTier(10))
	tier := member.CreateTier(10)
	member.PublishText(apptest.WithTier(tier.ID))
	peer.CreditCoins(10)
	peer.JoinTier(tier)
}
