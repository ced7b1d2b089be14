package messaging_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

func TestDirectThreadIsUnlistedUntilItsFirstMessage(t *testing.T) {
	t.Parallel()
	thread := createDirectThread(t)

	assert.Empty(t, thread.recipient.ListThreads(api.ThreadStateActive))
	assert.Empty(t, thread.recipient.ListThreads(api.ThreadStateRequested))
}

func TestMessageFromUnfollowedUserIsARequest(t *testing.T) {
	t.Parallel()
	thread := createDirectThread(t)

	thread.sender.SendMessage(thread.id, "Hello")

	requests := thread.recipient.ListThreads(api.ThreadStateRequested)
	require.Len(t, requests, 1)
	assert.Equal(t, thread.sender.ID, requests[0].Inviter.ID)
	assert.Empty(t, thread.recipient.ListThreads(api.ThreadStateActive))
	assert.Equal(t, api.UnreadThreadCounts{RequestCount: 1}, getUnreadCounts(t, thread.recipient))
}

func TestMessageFromFollowedUserSkipsRequests(t *testing.T) {
	t.Parallel()
	thread := createDirectThread(t)
	thread.recipient.Follow(thread.sender)

	thread.sender.SendMessage(thread.id, "Hello")

	assert.Equal(t, api.UnreadThreadCounts{UnreadThreadCount: 1}, getUnreadCounts(t, thread.recipient))
}

func TestReplyAcceptsRequest(t *testing.T) {
	t.Parallel()
	thread := createDirectThread(t)
	thread.sender.SendMessage(thread.id, "Hello")

	thread.recipient.SendMessage(thread.id, "Hi")

	assert.Equal(t, api.ThreadStateActive, thread.recipient.GetThread(thread.id).State)
	assert.Equal(t, api.ThreadStateActive, thread.sender.GetThread(thread.id).State)
}

func TestReadStateIsNotSentBeforeAccept(t *testing.T) {
	t.Parallel()
	thread := createDirectThread(t)
	message := thread.sender.SendMessage(thread.id, "Hello")
	socket := thread.server.OpenSocket(thread.sender)

	thread.recipient.MarkThreadRead(thread.id, message.Sequence)

	assert.NotContains(t, socket.DrainEventTypes(), "read")
	assert.Zero(t, thread.sender.GetThread(thread.id).Members[0].ReadSequence)
}

func TestReadStateIsSentAfterAccept(t *testing.T) {
	t.Parallel()
	thread := createDirectThread(t)
	message := thread.sender.SendMessage(thread.id, "Hello")
	thread.recipient.AcceptThread(thread.id)
	socket := thread.server.OpenSocket(thread.sender)

	thread.recipient.MarkThreadRead(thread.id, message.Sequence)

	expectedEvent := api.ReadEvent{Type: "read", ThreadID: thread.id, UserID: thread.recipient.ID, Sequence: 1}
	assert.Equal(t, expectedEvent, apptest.WaitForEvent[api.ReadEvent](socket, "read"))
	assert.Equal(t, 1, thread.sender.GetThread(thread.id).Members[0].ReadSequence)
}

func TestReadSequenceNeverDecreases(t *testing.T) {
	t.Parallel()
	thread := createDirectThread(t)
	thread.sender.SendMessage(thread.id, "Hello")
	thread.recipient.MarkThreadRead(thread.id, 1)

	thread.recipient.MarkThreadRead(thread.id, 0)

	assert.Zero(t, thread.recipient.GetThread(thread.id).UnreadCount)
}

func TestReadSequenceStopsAtLastMessage(t *testing.T) {
	t.Parallel()
	thread := createDirectThread(t)
	thread.sender.SendMessage(thread.id, "One")
	thread.recipient.MarkThreadRead(thread.id, 1000)

	thread.sender.SendMessage(thread.id, "Two")

	assert.Equal(t, 1, thread.recipient.GetThread(thread.id).UnreadCount)
}

func TestDeclinedRequestReceivesNoFurtherMessages(t *testing.T) {
	t.Parallel()
	thread := createDirectThread(t)
	socket := thread.server.OpenSocket(thread.recipient)
	thread.sender.SendMessage(thread.id, "One")
	thread.recipient.LeaveThread(thread.id)
	socket.DrainEventTypes()

	thread.sender.SendMessage(thread.id, "Two")

	assert.Empty(t, socket.DrainEventTypes())
	assert.Empty(t, thread.recipient.ListThreads(api.ThreadStateRequested))
}

func TestOpeningDeclinedThreadRestoresTheRequest(t *testing.T) {
	t.Parallel()
	thread := createDirectThread(t)
	thread.sender.SendMessage(thread.id, "Hello")
	thread.recipient.LeaveThread(thread.id)

	reopened := thread.recipient.OpenDirectThread(thread.sender)

	assert.Equal(t, api.ThreadStateRequested, reopened.State)
}

func TestBlockHidesRequest(t *testing.T) {
	t.Parallel()
	thread := createDirectThread(t)
	thread.sender.SendMessage(thread.id, "Hello")

	thread.recipient.Block(thread.sender)

	assert.Empty(t, thread.recipient.ListThreads(api.ThreadStateRequested))
	assert.Zero(t, getUnreadCounts(t, thread.recipient))
}

func TestActiveDirectThreadCannotBeLeft(t *testing.T) {
	t.Parallel()
	thread := createDirectThread(t)

	response := lo.Must(thread.sender.Client.LeaveThreadWithResponse(t.Context(), thread.id))

	apptest.AssertError(t, response, http.StatusConflict, api.ErrorCodeInvalidState)
}
