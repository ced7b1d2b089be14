package live_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
	"goodturn/server/internal/realtime"
)

// assertEvicted checks that socket is told of the loss of access, and misses the next room event.
func (r testRoom) assertEvicted(t *testing.T, socket *apptest.Socket) {
	t.Helper()
	r.host.SendLiveMessage(r.id, api.LiveStreamStage, "Members only")
	eventTypes := socket.DrainEventTypes()
	assert.Contains(t, eventTypes, "live.end")
	assert.NotContains(t, eventTypes, "live.stage")
}

func TestRoomIsNotFoundOutsideItsAudience(t *testing.T) {
	t.Parallel()
	room := startRoom(t, limitToFollowers)
	unrelatedUser := room.server.CreateUser()

	assert.Empty(t, lo.Must(unrelatedUser.Client.ListLiveSessionsWithResponse(t.Context(), nil)).JSON200.Items)
	for _, response := range []apptest.Response{
		lo.Must(unrelatedUser.Client.GetLiveRoomWithResponse(t.Context(), room.id, nil)),
		lo.Must(unrelatedUser.Client.ListLiveMessagesWithResponse(t.Context(), room.id, &api.ListLiveMessagesParams{Stream: "chat"})),
		room.postMessage(t, unrelatedUser, newMessageInput(api.LiveStreamChat)),
		room.raiseHand(t, unrelatedUser),
	} {
		apptest.AssertError(t, response, http.StatusNotFound, api.ErrorCodeNotFound)
	}
}

func TestJoinIsRefusedOutsideAudience(t *testing.T) {
	t.Parallel()
	room := startRoom(t, limitToFollowers)
	socket := room.server.OpenSocket(room.server.CreateUser())

	socket.SendCommand(api.JoinRoomCommand{Type: "live.join", SessionID: room.id})

	assert.Equal(t, api.LiveEndReasonAccessRevoked, waitForEndReason(socket))
}

func TestHostActionsAreForbiddenToViewers(t *testing.T) {
	t.Parallel()
	room := startRoom(t)
	client, ctx := room.viewer.Client, t.Context()

	for _, response := range []apptest.Response{
		lo.Must(client.UpdateLiveSessionWithResponse(ctx, room.id, api.LiveSessionUpdate{})),
		lo.Must(client.StartLiveSessionWithResponse(ctx, room.id)),
		lo.Must(client.EndLiveSessionWithResponse(ctx, room.id)),
		lo.Must(client.CancelLiveSessionWithResponse(ctx, room.id)),
		lo.Must(client.DeleteLiveMessageWithResponse(ctx, room.id, uuid.New())),
		lo.Must(client.UpdateLiveParticipantWithResponse(ctx, room.id, room.viewer.ID, api.LiveParticipantUpdate{Role: "speaker"})),
	} {
		apptest.AssertError(t, response, http.StatusForbidden, api.ErrorCodeForbidden)
	}
}

func TestMemberRemovedFromPrivateCommunityReceivesNoFurtherEvent(t *testing.T) {
	t.Parallel()
	room := createRoomUsers(t)
	community := room.host.CreateCommunity(apptest.MakePrivate)
	member := room.host.CreateMember(community.ID)
	room.id = room.host.StartLive(limitToCommunity(community.ID)).ID
	socket := room.server.StartInstance().OpenSocket(member).JoinRoom(room.id)

	room.host.RemoveMember(community.ID, member.ID)

	room.assertEvicted(t, socket)
}

func TestRoomRecheckEvictsOnlyViewersWithoutAccess(t *testing.T) {
	t.Parallel()
	room := startRoom(t)
	followerSocket, unrelatedSocket := room.joinAs(room.viewer), room.joinAs(room.server.CreateUser())
	room.server.ExecSQL("UPDATE live_sessions SET audience = 'followers'")

	room.server.DB.Publish(t.Context(), realtime.Envelope{RecheckedRoomIDs: []uuid.UUID{room.id}})

	room.assertEvicted(t, unrelatedSocket)
	assert.Contains(t, followerSocket.DrainEventTypes(), "live.stage")
}

func TestBlockByHostEvictsViewer(t *testing.T) {
	t.Parallel()
	room := startRoom(t)
	socket := room.joinAs(room.viewer)

	room.host.Block(room.viewer)

	room.assertEvicted(t, socket)
}

func TestRemovedParticipantLosesAccess(t *testing.T) {
	t.Parallel()
	room := startRoom(t)
	socket := room.joinAs(room.viewer)

	room.setRole(t, room.viewer, api.LiveParticipantRoleRemoved)

	room.assertEvicted(t, socket)
	response := room.postMessage(t, room.viewer, newMessageInput(api.LiveStreamChat))
	apptest.AssertError(t, response, http.StatusForbidden, api.ErrorCodeRemovedFromRoom)
}

func TestRevalidationEvictsViewerWhoseRecheckWasNeverPublished(t *testing.T) {
	t.Parallel()
	room := startRoom(t, limitToFollowers)
	socket := room.joinAs(room.viewer)
	room.server.ExecSQL("DELETE FROM follows")

	require.NoError(t, room.server.Hub.RevalidateSockets(t.Context()))

	room.assertEvicted(t, socket)
}

func TestJoiningAnotherRoomLeavesTheFirst(t *testing.T) {
	t.Parallel()
	room := startRoom(t)
	socket := room.joinAs(room.viewer).JoinRoom(room.host.StartLive().ID)

	room.host.SendLiveMessage(room.id, api.LiveStreamStage, "Hello")

	assert.NotContains(t, socket.DrainEventTypes(), "live.stage")
}
