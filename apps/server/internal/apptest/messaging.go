package apptest

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"goodturn/server/internal/api"
)

// OpenDirectThread returns the user's direct thread with peer.
func (u *User) OpenDirectThread(peer *User) api.Thread {
	u.t.Helper()
	return u.createThread(api.ThreadInput{ID: uuid.New(), MemberIds: []uuid.UUID{peer.ID}})
}

// CreateGroup creates a group thread and invites members to it.
func (u *User) CreateGroup(members ...*User) api.Thread {
	u.t.Helper()
	memberIDs := lo.Map(members, func(member *User, _ int) uuid.UUID { return member.ID })
	return u.createThread(api.ThreadInput{ID: uuid.New(), MemberIds: memberIDs, Name: new("Repair club")})
}

func (u *User) createThread(input api.ThreadInput) api.Thread {
	u.t.Helper()
	response := lo.Must(u.Client.CreateThreadWithResponse(u.t.Context(), input))
	RequireSuccess(u.t, response)
	return *response.JSON201
}

// GetThread returns one of the user's threads.
func (u *User) GetThread(threadID uuid.UUID) api.Thread {
	u.t.Helper()
	response := lo.Must(u.Client.GetThreadWithResponse(u.t.Context(), threadID))
	RequireSuccess(u.t, response)
	return *response.JSON200
}

// ListThreads returns the first page of the user's threads in state.
func (u *User) ListThreads(state api.ThreadState) []api.Thread {
	u.t.Helper()
	response := lo.Must(u.Client.ListThreadsWithResponse(u.t.Context(), &api.ListThreadsParams{State: &state}))
	RequireSuccess(u.t, response)
	return response.JSON200.Items
}

// AcceptThread accepts a request.
func (u *User) AcceptThread(threadID uuid.UUID) {
	u.t.Helper()
	RequireSuccess(u.t, lo.Must(u.Client.AcceptThreadWithResponse(u.t.Context(), threadID)))
}

// LeaveThread leaves a group or declines a request.
func (u *User) LeaveThread(threadID uuid.UUID) {
	u.t.Helper()
	RequireSuccess(u.t, lo.Must(u.Client.LeaveThreadWithResponse(u.t.Context(), threadID)))
}

// SendMessage sends body to a thread. Each override may change the request.
func (u *User) SendMessage(threadID uuid.UUID, body string, overrides ...func(*api.MessageInput)) api.Message {
	u.t.Helper()
	input := api.MessageInput{ID: uuid.New(), Body: body}
	for _, override := range overrides {
		override(&input)
	}
	response := lo.Must(u.Client.SendMessageWithResponse(u.t.Context(), threadID, input))
	RequireSuccess(u.t, response)
	return *response.JSON201
}

// ListMessages returns the newest page of a thread.
func (u *User) ListMessages(threadID uuid.UUID) []api.Message {
	u.t.Helper()
	response := lo.Must(u.Client.ListMessagesWithResponse(u.t.Context(), threadID, nil))
	RequireSuccess(u.t, response)
	return response.JSON200.Items
}

// MarkThreadRead marks the messages up to sequence as read.
func (u *User) MarkThreadRead(threadID uuid.UUID, sequence int) {
	u.t.Helper()
	input := api.ThreadReadInput{Sequence: sequence}
	RequireSuccess(u.t, lo.Must(u.Client.MarkThreadReadWithResponse(u.t.Context(), threadID, input)))
}
