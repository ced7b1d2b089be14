package messaging_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
	"goodturn/server/internal/apptest/apiclient"
)

// directThread is an empty thread between two users who do not follow each other.
type directThread struct {
	id                uuid.UUID
	server            *apptest.Server
	sender, recipient *apptest.User
}

func createDirectThread(t *testing.T) directThread {
	t.Helper()
	server := apptest.NewServer(t)
	sender, recipient := server.CreateUser(), server.CreateUser()
	return directThread{id: sender.OpenDirectThread(recipient).ID, server: server, sender: sender, recipient: recipient}
}

func newMessageInput() api.MessageInput {
	return api.MessageInput{ID: uuid.New(), Body: "Hello"}
}

func postMessage(t *testing.T, sender *apptest.User, threadID uuid.UUID, input api.MessageInput) *apiclient.SendMessageResponse {
	return lo.Must(sender.Client.SendMessageWithResponse(t.Context(), threadID, input))
}

func getBodies(messages []api.Message) []string {
	return lo.Map(messages, func(message api.Message, _ int) string { return message.Body })
}

func TestMessageReachesRecipientAndSenderSockets(t *testing.T) {
	t.Parallel()
	thread := createDirectThread(t)
	senderSocket, recipientSocket := thread.server.OpenSocket(thread.sender), thread.server.OpenSocket(thread.recipient)

	expectedMessage := thread.sender.SendMessage(thread.id, "Hello")

	assert.Equal(t, expectedMessage, apptest.WaitForEvent[api.MessageEvent](recipientSocket, "message").Message)
	assert.Equal(t, expectedMessage, apptest.WaitForEvent[api.MessageEvent](senderSocket, "message").Message)
}

func TestRetriedSendStoresAndDeliversOneMessage(t *testing.T) {
	t.Parallel()
	thread := createDirectThread(t)
	socket, input := thread.server.OpenSocket(thread.recipient), newMessageInput()
	first := postMessage(t, thread.sender, thread.id, input)

	retry := postMessage(t, thread.sender, thread.id, input)

	assert.Equal(t, first.JSON201, retry.JSON201)
	assert.Len(t, thread.recipient.ListMessages(thread.id), 1)
	assert.Equal(t, 1, lo.Count(socket.DrainEventTypes(), "message"))
}

func TestConcurrentRetriesUseOneSequence(t *testing.T) {
	t.Parallel()
	thread := createDirectThread(t)
	input := newMessageInput()

	statuses := apptest.CountStatuses(8, func(int) apptest.Response { return postMessage(t, thread.sender, thread.id, input) })

	assert.Equal(t, map[int]int{http.StatusCreated: 8}, statuses)
	assert.Equal(t, 2, thread.sender.SendMessage(thread.id, "Next").Sequence)
}

func TestConcurrentMessagesGetConsecutiveSequences(t *testing.T) {
	t.Parallel()
	thread := createDirectThread(t)
	senders := []*apptest.User{thread.sender, thread.recipient}

	apptest.CountStatuses(6, func(index int) apptest.Response {
		return postMessage(t, senders[index%2], thread.id, newMessageInput())
	})

	actualSequences := lo.Map(thread.sender.ListMessages(thread.id), func(message api.Message, _ int) int { return message.Sequence })
	assert.Equal(t, []int{6, 5, 4, 3, 2, 1}, actualSequences)
}

func TestMessageIDOfAnotherSenderConflicts(t *testing.T) {
	t.Parallel()
	thread := createDirectThread(t)
	message := thread.sender.SendMessage(thread.id, "Hello")

	response := postMessage(t, thread.recipient, thread.id, api.MessageInput{ID: message.ID, Body: "Hi"})

	apptest.AssertError(t, response, http.StatusConflict, api.ErrorCodeIDConflict)
}

func TestMessagesSentWhileDisconnectedArePagedInOrder(t *testing.T) {
	t.Parallel()
	thread := createDirectThread(t)
	thread.server.OpenSocket(thread.recipient).Close()
	for _, body := range []string{"One", "Two", "Three"} {
		thread.sender.SendMessage(thread.id, body)
	}
	listPage := func(cursor *string) *api.MessagePage {
		params := &api.ListMessagesParams{Cursor: cursor, Limit: new(2)}
		return lo.Must(thread.recipient.Client.ListMessagesWithResponse(t.Context(), thread.id, params)).JSON200
	}

	firstPage := listPage(nil)
	lastPage := listPage(firstPage.NextCursor)

	assert.Equal(t, []string{"Three", "Two"}, getBodies(firstPage.Items))
	assert.Equal(t, []string{"One"}, getBodies(lastPage.Items))
	assert.Nil(t, lastPage.NextCursor)
}

func TestBlockStopsMessagesInBothDirections(t *testing.T) {
	t.Parallel()
	thread := createDirectThread(t)

	thread.recipient.Block(thread.sender)

	for _, member := range []*apptest.User{thread.sender, thread.recipient} {
		apptest.AssertError(t, postMessage(t, member, thread.id, newMessageInput()), http.StatusForbidden, api.ErrorCodeBlocked)
		assert.False(t, member.GetThread(thread.id).CanSend)
	}
}

func TestBlankMessageIsRefused(t *testing.T) {
	t.Parallel()
	thread := createDirectThread(t)

	response := postMessage(t, thread.sender, thread.id, api.MessageInput{ID: uuid.New(), Body: " \n"})

	apptest.AssertFieldError(t, response, "body", api.FieldErrorCodeRequired)
}

func TestImageIsReadableOnlyByMembers(t *testing.T) {
	t.Parallel()
	thread := createDirectThread(t)
	image := thread.sender.UploadImage()

	thread.sender.SendMessage(thread.id, "", func(input *api.MessageInput) { input.MediaID = &image.ID })

	assert.Equal(t, &image, thread.recipient.ListMessages(thread.id)[0].Media)
	assert.Equal(t, http.StatusOK, thread.recipient.FetchPath(image.URL).StatusCode())
	assert.Equal(t, http.StatusNotFound, thread.server.CreateUser().FetchPath(image.URL).StatusCode())
}

func TestImageMustBeAnUploadOfTheSender(t *testing.T) {
	t.Parallel()
	thread := createDirectThread(t)

	for _, mediaID := range []uuid.UUID{thread.recipient.UploadImage().ID, uuid.New()} {
		response := postMessage(t, thread.sender, thread.id, api.MessageInput{ID: uuid.New(), MediaID: &mediaID})

		apptest.AssertFieldError(t, response, "mediaId", api.FieldErrorCodeInvalid)
	}
}

func TestSharedContributionIsSummarizedOnlyForItsAudience(t *testing.T) {
	t.Parallel()
	thread := createDirectThread(t)
	contribution := thread.sender.PublishText(apptest.WithFollowersAudience())
	socket := thread.server.OpenSocket(thread.recipient)

	sent := thread.sender.SendMessage(thread.id, "", func(input *api.MessageInput) { input.ContributionID = &contribution.ID })

	received := thread.recipient.ListMessages(thread.id)[0]
	assert.NotNil(t, sent.Contribution)
	assert.Equal(t, &contribution.ID, received.ContributionID)
	assert.Nil(t, received.Contribution)
	assert.Nil(t, apptest.WaitForEvent[api.MessageEvent](socket, "message").Message.Contribution)
}

func TestTextMessageCostsOneStatementAfterAuthentication(t *testing.T) {
	t.Parallel()
	thread := createDirectThread(t)

	actualCount := thread.server.CountStatements(func() { thread.sender.SendMessage(thread.id, "Hello") })

	assert.Equal(t, 2, actualCount)
}
