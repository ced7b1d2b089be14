package activity_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/activity"
	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
)

// createItems stores template for each recipient, as a feature does.
func createItems(t *testing.T, server *apptest.Server, template model.Activity, recipientIDs ...uuid.UUID) {
	t.Helper()
	require.NoError(t, server.DB.RunTransaction(t.Context(), func(tx *database.Tx) error {
		return activity.CreateItems(tx, template, recipientIDs)
	}))
}

func TestReplyItemCarriesItsSources(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	asker, answerer := server.CreateUser(), server.CreateUser()
	question := asker.PublishQuestion()
	answer := answerer.CreateReply(question.ID)

	item := asker.ListActivity(api.ActivityKindReply)[0]

	assert.Equal(t, answerer.ID, item.Actor.ID)
	assert.Equal(t, &api.ContributionSummary{ID: question.ID, Type: question.Type, Excerpt: *question.Title}, item.Contribution)
	assert.Equal(t, &answer.ID, item.ReplyID)
	assert.Equal(t, &answer.Body, item.ReplyExcerpt)
}

func TestItemsSkipActorAndDeletedRecipient(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	actor, recipient := server.CreateUser(), server.CreateUser()

	createItems(t, server, model.Activity{Kind: api.ActivityKindMention, ActorID: &actor.ID}, actor.ID, recipient.ID, uuid.New())

	assert.Empty(t, actor.ListActivity())
	assert.Len(t, recipient.ListActivity(), 1)
}

func TestMutedKindIsListedAsRead(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member := server.CreateUser()
	settings := api.NotificationSettings{MutedKinds: []api.NotificationKind{api.NotificationKindFollow}}
	apptest.RequireSuccess(t, lo.Must(member.Client.UpdateNotificationSettingsWithResponse(t.Context(), settings)))

	server.CreateUser().Follow(member)

	assert.True(t, member.ListActivity()[0].Read)
	assert.Zero(t, member.GetUnreadActivityCount())
}

func TestMarkReadKeepsNewerItemsUnread(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member := server.CreateUser()
	server.CreateUser().Follow(member)
	seenItem := member.ListActivity()[0]
	server.Clock.Advance(time.Second)
	server.CreateUser().Follow(member)

	member.MarkActivityRead(seenItem.CreatedAt.Truncate(time.Millisecond))

	assert.Equal(t, []bool{false, true}, lo.Map(member.ListActivity(), func(item api.Activity, _ int) bool { return item.Read }))
	assert.Equal(t, 1, member.GetUnreadActivityCount())
}

func TestStatementCountDoesNotGrowWithPageSize(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author, reader := server.CreateUser(), server.CreateUser()
	reader.Follow(author)
	expectedCount := server.CountStatements(func() { author.ListActivity() })
	for range 3 {
		post := author.PublishText()
		reader.CreateReply(post.ID)
		reader.MarkContributionHelpful(post.ID)
	}

	assert.Equal(t, expectedCount, server.CountStatements(func() { author.ListActivity() }))
}
