package activity_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

func TestNewItemSendsEventToRecipient(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	follower, followee := server.CreateUser(), server.CreateUser()
	socket := server.OpenSocket(followee)

	follower.Follow(followee)

	expected := api.ActivityEvent{Type: api.ActivityEventTypeActivity, Kind: api.ActivityKindFollow, RefID: follower.ID}
	assert.Equal(t, expected, apptest.WaitForEvent[api.ActivityEvent](socket, "activity"))
}

func TestWithdrawalSendsEventToRecipient(t *testing.T) {
	t.Parallel()
	f := newGroupFixture(t)
	socket := f.server.OpenSocket(f.author)
	marker := f.createMarker()
	socket.DrainEventTypes()

	f.removeMark(t, marker)

	assert.Equal(t, []string{"activity"}, socket.DrainEventTypes())
}

func TestFollowUnfollowLoopSendsOneEvent(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	follower, followee := server.CreateUser(), server.CreateUser()
	socket := server.OpenSocket(followee)

	for range 3 {
		follower.Follow(followee)
		follower.Unfollow(followee)
	}

	assert.Equal(t, []string{"activity"}, socket.DrainEventTypes())
}

func TestMutedKindSendsNoEvent(t *testing.T) {
	t.Parallel()
	f := newGroupFixture(t)
	settings := api.NotificationSettings{MutedKinds: []api.NotificationKind{api.NotificationKindHelpfulMark}}
	apptest.RequireSuccess(t, lo.Must(f.author.Client.UpdateNotificationSettingsWithResponse(t.Context(), settings)))
	socket := f.server.OpenSocket(f.author)

	f.createMarker()

	assert.Empty(t, socket.DrainEventTypes())
}
