package activity_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
	"goodturn/server/internal/model"
)

func assertNoActivity(t *testing.T, viewer *apptest.User) {
	t.Helper()
	assert.Empty(t, viewer.ListActivity())
	assert.Zero(t, viewer.GetUnreadActivityCount())
}

func TestBlockHidesItemsOfActor(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	asker, answerer := server.CreateUser(), server.CreateUser()
	answerer.CreateReply(asker.PublishQuestion().ID)

	answerer.Block(asker)

	assertNoActivity(t, asker)
}

func TestDeletedReplyHidesItsItem(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	asker, answerer := server.CreateUser(), server.CreateUser()
	answer := answerer.CreateReply(asker.PublishQuestion().ID)

	answerer.DeleteReply(answer.ID)

	assertNoActivity(t, asker)
}

func TestUnfollowHidesMentionInFollowersOnlyPost(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author, follower := server.CreateUser(), server.CreateUser()
	follower.Follow(author)
	author.PublishText(apptest.WithFollowersAudience(), apptest.WithBody("Thanks @"+follower.Handle))
	require.Len(t, follower.ListActivity(api.ActivityKindMention), 1)

	follower.Unfollow(author)

	assertNoActivity(t, follower)
}

func TestReplyToLockedPostStaysHidden(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	creator, viewer := server.CreateCreator(), server.CreateUser()
	post := creator.PublishText(apptest.WithCoinPrice(5))
	reply := creator.CreateReply(post.ID)

	createItems(t, server, model.Activity{Kind: api.ActivityKindMention, ContributionID: &post.ID, ReplyID: &reply.ID}, viewer.ID)

	assertNoActivity(t, viewer)
}

func TestRemovedMemberSeesRemovalButNoPrivateContent(t *testing.T) {
	t.Parallel()
	owner := apptest.NewServer(t).CreateUser()
	community := owner.CreateCommunity(apptest.MakePrivate)
	member := owner.CreateMember(community.ID)
	owner.CreateReply(member.PublishText(apptest.WithCommunity(community.ID)).ID)

	owner.RemoveMember(community.ID, member.ID)

	assert.Empty(t, member.ListActivity(api.ActivityKindReply))
	assert.Equal(t, community.Name, member.ListActivity(api.ActivityKindMemberRemoved)[0].Community.Name)
}

func TestNoticeIsListedWithoutBlockedActor(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member, moderator := server.CreateUser(), server.CreateUser()
	member.Block(moderator)

	createItems(t, server, model.Activity{Kind: api.ActivityKindMemberRemoved, ActorID: &moderator.ID}, member.ID)

	assert.Nil(t, member.ListActivity()[0].Actor)
	assert.Equal(t, 1, member.GetUnreadActivityCount())
}

func TestRemovalNoticeShowsAuthorTheRemovedPost(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := server.CreateUser()
	question := author.PublishQuestion()
	server.ExecSQL("UPDATE contributions SET state = 'removed', removed_by = 'staff' WHERE id = ?", question.ID)

	createItems(t, server, model.Activity{Kind: api.ActivityKindReportUpheld, ContributionID: &question.ID}, author.ID)

	assert.Equal(t, *question.Title, author.ListActivity()[0].Contribution.Excerpt)
}

func TestRemovalNoticeShowsOwnReplyWithoutHiddenParent(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	asker, answerer := server.CreateUser(), server.CreateUser()
	question := asker.PublishQuestion()
	answer := answerer.CreateReply(question.ID)
	server.ExecSQL("UPDATE replies SET removed_by = 'moderator' WHERE id = ?", answer.ID)
	asker.Block(answerer)

	createItems(t, server, model.Activity{Kind: api.ActivityKindPostRemoved, ContributionID: &question.ID, ReplyID: &answer.ID}, answerer.ID)

	item := answerer.ListActivity()[0]
	assert.Equal(t, &answer.Body, item.ReplyExcerpt)
	assert.Nil(t, item.Contribution)
}

func TestUnfollowHidesReminderOfFollowersOnlyLive(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	host, follower, sessionID := server.CreateUser(), server.CreateUser(), uuid.New()
	follower.Follow(host)
	server.ExecSQL(`INSERT INTO live_sessions (id, host_id, title, audience, gifts_enabled, state, scheduled_at, created_at)
		VALUES (?, ?, 'Heat pump clinic', 'followers', false, 'scheduled', ?, ?)`,
		sessionID, host.ID, server.Clock.Now(), server.Clock.Now())
	createItems(t, server, model.Activity{Kind: api.ActivityKindLiveReminder, LiveSessionID: &sessionID}, follower.ID)
	require.Equal(t, "Heat pump clinic", follower.ListActivity()[0].LiveSession.Title)

	follower.Unfollow(host)

	assertNoActivity(t, follower)
}
