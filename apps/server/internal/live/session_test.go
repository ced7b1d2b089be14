package live_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"goodturn/server/internal/api"
	"goodturn/server/internal/app"
	"goodturn/server/internal/apptest"
	"goodturn/server/internal/apptest/apiclient"
)

// testRoom is a session whose host the viewer follows.
type testRoom struct {
	id           uuid.UUID
	server       *apptest.Server
	host, viewer *apptest.User
}

func createRoomUsers(t *testing.T) testRoom {
	t.Helper()
	server := apptest.NewServer(t, func(dependencies *app.Dependencies) {
		dependencies.Config.GiftBlockedRegions = []string{"NZ"}
	})
	room := testRoom{server: server, host: server.CreateCreator(), viewer: server.CreateUser()}
	room.viewer.Follow(room.host)
	return room
}

func startRoom(t *testing.T, overrides ...func(*api.LiveSessionInput)) testRoom {
	t.Helper()
	room := createRoomUsers(t)
	room.id = room.host.StartLive(overrides...).ID
	return room
}

func scheduleRoom(t *testing.T, delay time.Duration) testRoom {
	t.Helper()
	room := createRoomUsers(t)
	room.id = room.host.ScheduleLive(delay).ID
	return room
}

func (r testRoom) joinAs(member *apptest.User) *apptest.Socket {
	return r.server.OpenSocket(member).JoinRoom(r.id)
}

func (r testRoom) getState() api.LiveState {
	return r.host.GetLiveRoom(r.id).Session.State
}

func (r testRoom) endSession(t *testing.T) {
	t.Helper()
	apptest.RequireSuccess(t, lo.Must(r.host.Client.EndLiveSessionWithResponse(t.Context(), r.id)))
}

func limitToFollowers(input *api.LiveSessionInput) {
	input.Audience = api.AudienceFollowers
}

func limitToCommunity(communityID uuid.UUID) func(*api.LiveSessionInput) {
	return func(input *api.LiveSessionInput) {
		input.Audience, input.CommunityID = api.AudienceCommunity, &communityID
	}
}

func getSessionIDs(page *api.LiveSessionPage) []uuid.UUID {
	return lo.Map(page.Items, func(session api.LiveSession, _ int) uuid.UUID { return session.ID })
}

func postSession(t *testing.T, host *apptest.User, input api.LiveSessionInput) *apiclient.CreateLiveSessionResponse {
	input.Title, input.Audience = "Office hours", api.AudiencePublic
	return lo.Must(host.Client.CreateLiveSessionWithResponse(t.Context(), input))
}

func TestRetriedCreationSucceedsAfterStartTime(t *testing.T) {
	t.Parallel()
	room := createRoomUsers(t)
	input := api.LiveSessionInput{ID: uuid.New(), ScheduledAt: new(room.server.Clock.Now().Add(time.Minute))}
	first := postSession(t, room.host, input)
	room.server.Clock.Advance(2 * time.Minute)

	retry := postSession(t, room.host, input)

	apptest.RequireSuccess(t, retry)
	assert.Equal(t, first.JSON201, retry.JSON201)
}

func TestSessionIDOfAnotherHostConflicts(t *testing.T) {
	t.Parallel()
	room := startRoom(t)

	response := postSession(t, room.viewer, api.LiveSessionInput{ID: room.id})

	apptest.AssertError(t, response, http.StatusConflict, api.ErrorCodeIDConflict)
}

func TestStartTimeMustBeWithinTheNextYear(t *testing.T) {
	t.Parallel()
	room := createRoomUsers(t)

	for dayOffset, expectedCode := range map[int]api.FieldErrorCode{-1: api.FieldErrorCodeInPast, 366: api.FieldErrorCodeTooLarge} {
		input := api.LiveSessionInput{ID: uuid.New(), ScheduledAt: new(room.server.Clock.Now().AddDate(0, 0, dayOffset))}

		apptest.AssertFieldError(t, postSession(t, room.host, input), "scheduledAt", expectedCode)
	}
}

func TestOnlyEligibleCreatorsEnableGifts(t *testing.T) {
	t.Parallel()
	member := apptest.NewServer(t).CreateUser()

	response := postSession(t, member, api.LiveSessionInput{ID: uuid.New(), GiftsEnabled: new(true)})

	assert.Equal(t, http.StatusForbidden, response.StatusCode())
	assert.Equal(t, api.LiveStateLive, member.StartLive().State)
}

func TestListPagesLiveRoomsThenScheduledOnes(t *testing.T) {
	t.Parallel()
	room := scheduleRoom(t, time.Hour)
	overdue := room.host.ScheduleLive(time.Minute)
	room.server.Clock.Advance(5 * time.Minute)
	started := room.host.StartLive()
	listPage := func(cursor *string) *api.LiveSessionPage {
		params := &api.ListLiveSessionsParams{Cursor: cursor, Limit: new(2)}
		return lo.Must(room.viewer.Client.ListLiveSessionsWithResponse(t.Context(), params)).JSON200
	}

	firstPage := listPage(nil)

	assert.Equal(t, []uuid.UUID{started.ID, overdue.ID}, getSessionIDs(firstPage))
	assert.Equal(t, []uuid.UUID{room.id}, getSessionIDs(listPage(firstPage.NextCursor)))
}

func TestEndedSessionIsListedOnlyForItsHost(t *testing.T) {
	t.Parallel()
	room := startRoom(t)

	room.endSession(t)

	assert.Empty(t, lo.Must(room.host.Client.ListLiveSessionsWithResponse(t.Context(), nil)).JSON200.Items)
	hostedPage := lo.Must(room.host.Client.ListHostedLiveSessionsWithResponse(t.Context(), nil)).JSON200
	assert.Equal(t, []uuid.UUID{room.id}, getSessionIDs(hostedPage))
}
