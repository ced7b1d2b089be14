package apptest

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"goodturn/server/internal/api"
)

// StartLive starts a public Live. Each override may change the request.
func (u *User) StartLive(overrides ...func(*api.LiveSessionInput)) api.LiveSession {
	u.t.Helper()
	input := api.LiveSessionInput{ID: uuid.New(), Title: "Office hours", Audience: api.AudiencePublic}
	for _, override := range overrides {
		override(&input)
	}
	response := lo.Must(u.Client.CreateLiveSessionWithResponse(u.t.Context(), input))
	RequireSuccess(u.t, response)
	return *response.JSON201
}

// ScheduleLive schedules a public Live to start after delay. Each override may change the request.
func (u *User) ScheduleLive(delay time.Duration, overrides ...func(*api.LiveSessionInput)) api.LiveSession {
	u.t.Helper()
	return u.StartLive(append(overrides, func(input *api.LiveSessionInput) {
		input.ScheduledAt = new(u.server.Clock.Now().Add(delay))
	})...)
}

// GetLiveRoom returns a room as the user sees it from the United States.
func (u *User) GetLiveRoom(sessionID uuid.UUID) api.LiveRoom {
	u.t.Helper()
	response := lo.Must(u.Client.GetLiveRoomWithResponse(u.t.Context(), sessionID, &api.GetLiveRoomParams{Region: new("US")}))
	RequireSuccess(u.t, response)
	return *response.JSON200
}

// SendLiveMessage posts body to a stream of a room.
func (u *User) SendLiveMessage(sessionID uuid.UUID, stream api.LiveStream, body string) api.LiveMessage {
	u.t.Helper()
	input := api.LiveMessageInput{ID: uuid.New(), Kind: stream, Body: body}
	response := lo.Must(u.Client.SendLiveMessageWithResponse(u.t.Context(), sessionID, input))
	RequireSuccess(u.t, response)
	return *response.JSON201
}

// ListLiveMessages returns the newest page of a stream of a room.
func (u *User) ListLiveMessages(sessionID uuid.UUID, stream api.LiveStream) []api.LiveMessage {
	u.t.Helper()
	params := &api.ListLiveMessagesParams{Stream: stream}
	response := lo.Must(u.Client.ListLiveMessagesWithResponse(u.t.Context(), sessionID, params))
	RequireSuccess(u.t, response)
	return response.JSON200.Items
}
