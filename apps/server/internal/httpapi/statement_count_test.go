package httpapi_test

import (
	"encoding/json"
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

const itemCount = 3

// assertConstantStatementCounts compares a page of one item with a page of itemCount items for each path.
func assertConstantStatementCounts(t *testing.T, server *apptest.Server, viewer *apptest.User, paths ...string) {
	t.Helper()
	for _, path := range paths {
		countPageStatements := func(limit int) int {
			var page struct{ Items []json.RawMessage }
			separator := lo.Ternary(strings.Contains(path, "?"), "&", "?")
			return server.CountStatements(func() {
				response := viewer.FetchPath(fmt.Sprintf("%s%slimit=%d", path, separator, limit))
				require.NoError(t, json.Unmarshal(response.GetBody(), &page))
				require.Len(t, page.Items, limit, path)
			})
		}

		assert.Equal(t, countPageStatements(1), countPageStatements(itemCount), path)
	}
}

// The feature packages test their own feeds, replies, threads, Activity and Studio lists.
func TestContentListStatementCountsDoNotGrowWithPageSize(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	viewer := server.CreateStaff()
	communityID := viewer.CreateCommunity().ID
	opportunityID := viewer.PublishOpportunity().ID
	sessionID := viewer.StartLive().ID
	threadID := viewer.OpenDirectThread(server.CreateUser()).ID
	for range itemCount {
		member := viewer.CreateMember(communityID)
		postID := member.PublishText(apptest.WithCommunity(communityID)).ID
		member.Follow(viewer)
		member.RespondToOpportunity(opportunityID)
		member.MarkContributionHelpful(viewer.PublishOpportunity().ID)
		member.SendLiveMessage(sessionID, api.LiveStreamChat, "Hello")
		member.StartLive()
		viewer.Follow(member)
		viewer.JoinCommunity(member.CreateCommunity().ID)
		viewer.SaveContribution(postID)
		viewer.CreateReply(postID)
		viewer.CreateReport(api.ReportTargetTypeContribution, postID)
		viewer.SendMessage(threadID, "Look", func(input *api.MessageInput) { input.ContributionID = &postID })
	}

	userPath, communityPath := "/users/"+viewer.ID.String(), "/communities/"+communityID.String()
	assertConstantStatementCounts(t, server, viewer,
		userPath+"/contributions", userPath+"/replies", userPath+"/reputation-events",
		userPath+"/followers", userPath+"/following", "/me/saved",
		"/communities", "/me/communities", communityPath+"/members", communityPath+"/reports",
		"/opportunities", "/opportunities/"+opportunityID.String()+"/responses",
		"/live", "/threads/"+threadID.String()+"/messages",
		"/live/"+sessionID.String()+"/messages?stream=chat", "/staff/reports?state=open",
		"/me/opportunities?role=poster", communityPath+"/moderated-contributions",
	)
}

func TestAccountListStatementCountsDoNotGrowWithPageSize(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	viewer, creator := server.CreateBuyer(itemCount), server.CreateCreator()
	for range itemCount {
		server.SignIn(viewer.Email)
		server.ExecSQL(`INSERT INTO passkeys (id, user_id, credential_id, credential, name, created_at)
			VALUES (gen_random_uuid(), ?, uuid_send(gen_random_uuid()), '{}', 'Phone', now())`, viewer.ID)
		viewer.Block(server.CreateUser())
		viewer.Unlock(creator.PublishText(apptest.WithCoinPrice(1)).ID)
		viewer.ScheduleLive(time.Hour)
	}

	assertConstantStatementCounts(t, server, viewer,
		"/auth/sessions", "/auth/passkey/credentials", "/me/blocked", "/me/unlocked", "/me/live-sessions")
}

func TestMemberListStatementCountsDoNotGrowWithPageSize(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	owner := server.CreateUser()
	communityID, challengeID := owner.CreateCommunity().ID, owner.Publish(api.ContributionTypeChallenge).ID
	for range itemCount {
		member := owner.CreateMember(communityID)
		member.JoinChallenge(challengeID)
		owner.RemoveMember(communityID, member.ID)
	}

	assertConstantStatementCounts(t, server, owner,
		"/contributions/"+challengeID.String()+"/participants", "/communities/"+communityID.String()+"/audit-log")
}

func TestStaffListStatementCountsDoNotGrowWithPageSize(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	for range itemCount {
		server.SuspendCreator(server.CreateCreator())
		applicant := server.CreateUser()
		server.ExecSQL("UPDATE users SET creator_status = 'pending', creator_status_changed_at = now() WHERE id = ?", applicant.ID)
		insertPayout(server, applicant, api.PayoutStateRequested)
	}

	assertConstantStatementCounts(t, server, server.CreateStaff(), "/staff/audit-log", "/staff/creators", "/staff/payouts")
}

func TestPayoutListStatementCountDoesNotGrowWithPageSize(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	creator := server.CreateCreator()
	for range itemCount {
		insertPayout(server, creator, api.PayoutStatePaid)
	}

	assertConstantStatementCounts(t, server, creator, "/studio/payouts")
}

func insertPayout(server *apptest.Server, creator *apptest.User, state api.PayoutState) {
	server.ExecSQL(`INSERT INTO payouts (id, creator_id, amount_minor, currency, state, created_at)
		VALUES (gen_random_uuid(), ?, 2500, 'USD', ?, now())`, creator.ID, state)
}
