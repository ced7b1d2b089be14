package httpapi_test

import (
	"encoding/json"
	"fmt"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

// The feature packages test their own feeds, replies, threads, Activity and Studio lists.
func TestListStatementCountsDoNotGrowWithPageSize(t *testing.T) {
	t.Parallel()
	const itemCount = 3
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
	for _, path := range []string{
		userPath + "/contributions", userPath + "/replies", userPath + "/reputation-events",
		userPath + "/followers", userPath + "/following", "/me/saved",
		"/communities", "/me/communities", communityPath + "/members", communityPath + "/reports",
		"/opportunities", "/opportunities/" + opportunityID.String() + "/responses",
		"/live", "/threads/" + threadID.String() + "/messages",
		"/live/" + sessionID.String() + "/messages?stream=chat", "/staff/reports?state=open",
	} {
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
