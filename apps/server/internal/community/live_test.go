package community_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

func TestTurningPrivateStopsLiveEventsOnlyForNonMembers(t *testing.T) {
	t.Parallel()
	server, owner, communityID := createCommunity(t)
	session := owner.StartLive(func(input *api.LiveSessionInput) {
		input.Audience, input.CommunityID = api.AudienceCommunity, &communityID
	})
	memberSocket := server.OpenSocket(owner.CreateMember(communityID)).JoinRoom(session.ID)
	unrelatedSocket := server.OpenSocket(server.CreateUser()).JoinRoom(session.ID)

	settings := newSettings(api.CommunityVisibilityPrivate)
	apptest.RequireSuccess(t, lo.Must(owner.Client.UpdateCommunityWithResponse(t.Context(), communityID, settings)))
	owner.SendLiveMessage(session.ID, api.LiveStreamChat, "Members only from here on.")

	assert.Contains(t, memberSocket.DrainEventTypes(), "live.chat")
	assert.NotContains(t, unrelatedSocket.DrainEventTypes(), "live.chat")
}
