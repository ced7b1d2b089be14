package messaging_test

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
	"goodturn/server/internal/database"
	"goodturn/server/internal/messaging"
)

func getUnreadCounts(t *testing.T, member *apptest.User) api.UnreadThreadCounts {
	t.Helper()
	response := lo.Must(member.Client.GetUnreadThreadCountsWithResponse(t.Context()))
	apptest.RequireSuccess(t, response)
	return *response.JSON200
}

func postThread(t *testing.T, creator *apptest.User, input api.ThreadInput) *apiclient.CreateThreadResponse {
	return lo.Must(creator.Client.CreateThreadWithResponse(t.Context(), input))
}

func TestConcurrentOpensShareOneDirectThread(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	pair := []*apptest.User{server.CreateUser(), server.CreateUser()}

	statuses := apptest.CountStatuses(6, func(index int) apptest.Response {
		return postThread(t, pair[index%2], api.ThreadInput{ID: uuid.New(), MemberIds: []uuid.UUID{pair[1-index%2].ID}})
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 6}, statuses)
	assert.Equal(t, 1, server.QueryInt("SELECT count(*) FROM threads"))
}

func TestThreadIDOfOtherUsersConflicts(t *testing.T) {
	t.Parallel()
	thread := createDirectThread(t)
	unrelatedUser := thread.server.CreateUser()

	for _, name := range []*string{nil, new("Group")} {
		response := postThread(t, unrelatedUser, api.ThreadInput{ID: thread.id, MemberIds: []uuid.UUID{thread.sender.ID}, Name: name})

		apptest.AssertError(t, response, http.StatusConflict, api.ErrorCodeIDConflict)
	}
}

func TestThreadWithOneselfIsRefused(t *testing.T) {
	t.Parallel()
	member := apptest.NewServer(t).CreateUser()

	response := postThread(t, member, api.ThreadInput{ID: uuid.New(), MemberIds: []uuid.UUID{member.ID}})

	apptest.AssertFieldError(t, response, "memberIds", api.FieldErrorCodeInvalid)
}

func TestThreadIsNotFoundForNonMember(t *testing.T) {
	t.Parallel()
	thread := createDirectThread(t)
	thread.sender.SendMessage(thread.id, "Hello")
	client, ctx := thread.server.CreateUser().Client, t.Context()

	for _, response := range []apptest.Response{
		lo.Must(client.GetThreadWithResponse(ctx, thread.id)),
		lo.Must(client.ListMessagesWithResponse(ctx, thread.id, nil)),
		lo.Must(client.SendMessageWithResponse(ctx, thread.id, newMessageInput())),
		lo.Must(client.MarkThreadReadWithResponse(ctx, thread.id, api.ThreadReadInput{Sequence: 1})),
		lo.Must(client.AcceptThreadWithResponse(ctx, thread.id)),
		lo.Must(client.LeaveThreadWithResponse(ctx, thread.id)),
	} {
		apptest.AssertError(t, response, http.StatusNotFound, api.ErrorCodeNotFound)
	}
}

func TestThreadsAreSortedByLastMessage(t *testing.T) {
	t.Parallel()
	thread := createDirectThread(t)
	group := thread.sender.CreateGroup(thread.recipient)
	message := thread.sender.SendMessage(thread.id, "Hello")

	threads := thread.sender.ListThreads(api.ThreadStateActive)

	require.Len(t, threads, 2)
	assert.Equal(t, &message, threads[0].LastMessage)
	assert.Equal(t, group.ID, threads[1].ID)
}

func TestUnreadCountExcludesOwnAndReadMessages(t *testing.T) {
	t.Parallel()
	thread := createDirectThread(t)
	thread.recipient.MarkThreadRead(thread.id, thread.sender.SendMessage(thread.id, "Read").Sequence)
	thread.sender.SendMessage(thread.id, "Unread")
	thread.recipient.SendMessage(thread.id, "Own")

	assert.Equal(t, 1, thread.recipient.GetThread(thread.id).UnreadCount)
}

func TestThreadListStatementCountIsIndependentOfPageSize(t *testing.T) {
	t.Parallel()
	thread := createDirectThread(t)
	thread.sender.SendMessage(thread.id, "Hello")
	listThreads := func() { thread.sender.ListThreads(api.ThreadStateActive) }
	expectedCount := thread.server.CountStatements(listThreads)
	for range 4 {
		thread.sender.SendMessage(thread.sender.CreateGroup(thread.recipient).ID, "Hello")
	}

	assert.Equal(t, expectedCount, thread.server.CountStatements(listThreads))
}

func TestRemovedMessageIsHiddenUntilRestored(t *testing.T) {
	t.Parallel()
	thread := createDirectThread(t)
	message := thread.sender.SendMessage(thread.id, "Hello")
	runAction := func(action func(*database.Tx, uuid.UUID) error) {
		require.NoError(t, thread.server.DB.RunTransaction(t.Context(), func(tx *database.Tx) error { return action(tx, message.ID) }))
	}

	runAction(messaging.RemoveMessage)
	assert.Empty(t, thread.recipient.ListMessages(thread.id))

	runAction(messaging.RestoreMessage)
	assert.Len(t, thread.recipient.ListMessages(thread.id), 1)
}

func TestThreadWithDeletedAccountIsReadOnly(t *testing.T) {
	t.Parallel()
	thread := createDirectThread(t)
	thread.sender.SendMessage(thread.id, "Hello")

	require.NoError(t, thread.server.DB.RunTransaction(t.Context(), func(tx *database.Tx) error {
		return messaging.RemoveUserFromThreads(tx, thread.recipient.ID)
	}))

	actualThread := thread.sender.GetThread(thread.id)
	assert.False(t, actualThread.CanSend)
	assert.Empty(t, actualThread.Members)
}

func TestCollaborationThreadLinksToItsOpportunity(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	collaborator := server.CreateUser()
	opportunityID := server.CreateUser().StartCollaboration(collaborator)

	threads := collaborator.ListThreads(api.ThreadStateActive)

	require.Len(t, threads, 1)
	require.NotNil(t, threads[0].Opportunity)
	assert.Equal(t, opportunityID, threads[0].Opportunity.ContributionID)
}
