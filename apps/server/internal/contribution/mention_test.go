package contribution_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

func TestRepeatedMentionInAnyCaseNotifiesOnce(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	mentionedUser := server.CreateUser()
	body := fmt.Sprintf("Thanks (@%[1]s), and again @%[1]s.", strings.ToUpper(mentionedUser.Handle))

	server.CreateUser().PublishText(apptest.WithBody(body))

	assert.Equal(t, 1, countMentions(server, mentionedUser))
}

func TestMentionInGuideStepLinksToGuide(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	mentionedUser := server.CreateUser()

	guide := server.CreateUser().Publish(api.ContributionTypeGuide, withSteps(api.GuideStepInput{Body: "@" + mentionedUser.Handle}))

	items := mentionedUser.ListActivity(api.ActivityKindMention)
	require.Len(t, items, 1)
	assert.Equal(t, guide.ID, items[0].Contribution.ID)
}

func TestHandleInEmailAddressOrURLIsNotMention(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member := server.CreateUser()

	server.CreateUser().PublishText(apptest.WithBody(fmt.Sprintf("ana@%[1]s.example https://example.com/@%[1]s", member.Handle)))

	assert.Zero(t, countMentions(server, member))
}

func TestEditNotifiesOnlyNewlyMentionedUsers(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author, firstUser, secondUser := server.CreateUser(), server.CreateUser(), server.CreateUser()
	item := author.PublishText(apptest.WithBody("@" + firstUser.Handle))
	author.UpdateContribution(item.ID, api.ContributionUpdate{Body: new("No mention")})

	author.UpdateContribution(item.ID, api.ContributionUpdate{Body: new("@" + firstUser.Handle + " @" + secondUser.Handle)})

	assert.Equal(t, 1, countMentions(server, firstUser))
	assert.Equal(t, 1, countMentions(server, secondUser))
}

func TestMentionNotifiesOnlyTheAudience(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author, follower, nonFollower := server.CreateUser(), server.CreateUser(), server.CreateUser()
	follower.Follow(author)

	author.PublishText(apptest.WithFollowersAudience(), apptest.WithBody("@"+follower.Handle+" @"+nonFollower.Handle))

	assert.Equal(t, 1, countMentions(server, follower))
	assert.Zero(t, countMentions(server, nonFollower))
}

func TestMentionInTitleDoesNotNotifyBlocker(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author, blocker := server.CreateUser(), server.CreateUser()
	blocker.Block(author)

	author.PublishQuestion(func(input *api.ContributionInput) { input.Title = new("@" + blocker.Handle) })

	assert.Zero(t, countMentions(server, blocker))
}

func TestLockedContributionNotifiesOnlyForExposedText(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	previewUser, bodyUser := server.CreateUser(), server.CreateUser()

	server.CreateCreator().PublishText(apptest.WithCoinPrice(5), func(input *api.ContributionInput) {
		input.Preview, input.Body = new("@"+previewUser.Handle), new("@"+bodyUser.Handle)
	})

	assert.Equal(t, 1, countMentions(server, previewUser))
	assert.Zero(t, countMentions(server, bodyUser))
}

// countMentions reads the table, because the Activity list groups items and hides invisible ones.
func countMentions(server *apptest.Server, recipient *apptest.User) int {
	return server.QueryInt("SELECT count(*) FROM activities WHERE kind = 'mention' AND user_id = ?", recipient.ID)
}

func TestHandleFollowedByAccentedLetterIsNotMention(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member := server.CreateUser(func(profile *api.ProfileInput) { profile.Handle = "jos" })

	server.CreateUser().PublishText(apptest.WithBody("Gracias, @josé"))

	assert.Zero(t, countMentions(server, member))
}
