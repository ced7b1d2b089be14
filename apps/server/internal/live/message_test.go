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
	"goodturn/server/internal/apptest/apiclient"
	"goodturn/server/internal/live"
)

func newMessageInput(stream api.LiveStream) api.LiveMessageInput {
	return api.LiveMessageInput{ID: uuid.New(), Kind: stream, Body: "Hello"}
}

func (r testRoom) postMessage(t *testing.T, sender *apptest.User, input api.LiveMessageInput) *apiclient.SendLiveMessageResponse {
	return lo.Must(sender.Client.SendLiveMessageWithResponse(t.Context(), r.id, input))
}

func TestChatAndStageMessagesReachTheRoom(t *testing.T) {
	t.Parallel()
	room := startRoom(t)
	socket := room.joinAs(room.server.CreateUser())

	chatMessage := room.viewer.SendLiveMessage(room.id, api.LiveStreamChat, "Question")
	stageMessage := room.host.SendLiveMessage(room.id, api.LiveStreamStage, "Answer")

	assert.Equal(t, chatMessage, apptest.WaitForEvent[api.LiveChatEvent](socket, "live.chat").Message)
	assert.Equal(t, stageMessage, apptest.WaitForEvent[api.LiveStageEvent](socket, "live.stage").Message)
}

func TestNonSpeakerCannotPostToStage(t *testing.T) {
	t.Parallel()
	room := startRoom(t)
	socket := room.joinAs(room.host)

	response := room.postMessage(t, room.viewer, newMessageInput(api.LiveStreamStage))

	apptest.AssertError(t, response, http.StatusForbidden, api.ErrorCodeSpeakerRequired)
	assert.Empty(t, room.host.ListLiveMessages(room.id, api.LiveStreamStage))
	assert.NotContains(t, socket.DrainEventTypes(), "live.stage")
}

func TestRetriedMessageReturnsFirstResultAfterEnd(t *testing.T) {
	t.Parallel()
	room := startRoom(t)
	input := newMessageInput(api.LiveStreamChat)
	first := room.postMessage(t, room.viewer, input)
	room.endSession(t)

	retry := room.postMessage(t, room.viewer, input)

	apptest.RequireSuccess(t, retry)
	assert.Equal(t, first.JSON201, retry.JSON201)
}

func TestMessageIDOfAnotherUserConflicts(t *testing.T) {
	t.Parallel()
	room := startRoom(t)
	input := newMessageInput(api.LiveStreamChat)
	room.postMessage(t, room.host, input)

	apptest.AssertError(t, room.postMessage(t, room.viewer, input), http.StatusConflict, api.ErrorCodeIDConflict)
}

func TestEndedRoomKeepsTranscriptByStream(t *testing.T) {
	t.Parallel()
	room := startRoom(t)
	older := room.viewer.SendLiveMessage(room.id, api.LiveStreamChat, "One")
	stageMessage := room.host.SendLiveMessage(room.id, api.LiveStreamStage, "Two")
	newer := room.viewer.SendLiveMessage(room.id, api.LiveStreamChat, "Three")

	room.endSession(t)

	assert.Equal(t, []api.LiveMessage{newer, older}, room.viewer.ListLiveMessages(room.id, api.LiveStreamChat))
	assert.Equal(t, []api.LiveMessage{stageMessage}, room.viewer.ListLiveMessages(room.id, api.LiveStreamStage))
}

func TestBlockHidesRoomMessagesInBothDirections(t *testing.T) {
	t.Parallel()
	room := startRoom(t)
	pair := []*apptest.User{room.viewer, room.server.CreateUser()}
	sockets := []*apptest.Socket{room.joinAs(pair[0]), room.joinAs(pair[1])}
	pair[0].Block(pair[1])

	for _, member := range pair {
		room.postMessage(t, member, newMessageInput(api.LiveStreamChat))
	}

	for index, member := range pair {
		messages := member.ListLiveMessages(room.id, api.LiveStreamChat)
		require.Len(t, messages, 1)
		assert.Equal(t, member.ID, messages[0].User.ID)
		assert.Equal(t, 1, lo.Count(sockets[index].DrainEventTypes(), "live.chat"))
	}
}

func TestHostDeletesMessage(t *testing.T) {
	t.Parallel()
	room := startRoom(t)
	socket := room.joinAs(room.viewer)
	message := room.viewer.SendLiveMessage(room.id, api.LiveStreamChat, "Spam")

	apptest.RequireSuccess(t, lo.Must(room.host.Client.DeleteLiveMessageWithResponse(t.Context(), room.id, message.ID)))

	assert.Equal(t, message.ID, apptest.WaitForEvent[api.LiveDeleteEvent](socket, "live.delete").MessageID)
	assert.Empty(t, room.viewer.ListLiveMessages(room.id, api.LiveStreamChat))
}

func TestHostCannotDeleteMessageOfAnotherRoom(t *testing.T) {
	t.Parallel()
	room := startRoom(t)
	message := room.host.SendLiveMessage(room.id, api.LiveStreamChat, "Hello")
	otherSession := room.viewer.StartLive()

	response := lo.Must(room.viewer.Client.DeleteLiveMessageWithResponse(t.Context(), otherSession.ID, message.ID))

	apptest.AssertError(t, response, http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestUserBlockedByHostCanReportMessage(t *testing.T) {
	t.Parallel()
	room := startRoom(t)
	message := room.host.SendLiveMessage(room.id, api.LiveStreamStage, "Insult")
	room.host.Block(room.viewer)

	reported, err := live.LoadReportedMessage(room.server.DB.WithContext(t.Context()), room.viewer.ID, message.ID)

	require.NoError(t, err)
	assert.Equal(t, message.Body, reported.Body)
}
