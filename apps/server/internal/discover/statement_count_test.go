package discover_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"goodturn/server/internal/apptest"
)

func TestStatementCountsDoNotGrowWithPageSize(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	viewer := createFollower(server)
	communityID := viewer.CreateCommunity().ID
	for range 3 {
		author := viewer.CreateMember(communityID)
		viewer.Follow(author)
		viewer.MarkContributionHelpful(author.PublishText(apptest.WithTags("solar")).ID)
		insertContributions(server, author, &communityID, 20)
		server.CreateUser(withProfileTags("solar")).CreateCommunity(withCommunityTags("solar"))
	}

	// Each count includes the statement that authenticates the token.
	for path, expectedCount := range map[string]int{
		"/feed/following?": 2,
		"/feed/for-you?":   4,
		"/communities/" + communityID.String() + "/contributions?": 2,
		"/tags/contributions?tag=solar&":                           2,
		"/tags/people?tag=solar&":                                  3,
		"/suggestions/people?":                                     2,
		"/suggestions/communities?":                                2,
		"/search?query=solar&kind=contributions&":                  2,
		"/search?query=solar&":                                     6,
	} {
		for _, limit := range []string{"limit=1", "limit=50"} {
			actualCount := server.CountStatements(func() { apptest.RequireSuccess(t, viewer.FetchPath(path+limit)) })

			assert.Equal(t, expectedCount, actualCount, "GET %s%s", path, limit)
		}
	}
}
