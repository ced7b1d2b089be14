package live_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

func (r testRoom) raiseHand(t *testing.T, member *apptest.User) apptest.Response {
	return lo.Must(member.Client.RaiseHandWithResponse(t.Context(), r.id))
}

func (r testRoom) setRole(t *testing.T, member *apptest.User, role api.LiveParticipantRole) apptest.Response {
	update := api.LiveParticipantUpdate{Role: role}
	return lo.Must(r.host.Client.UpdateLiveParticipantWithResponse(t.Context(), r.id, member.ID, update))
}

func (r testRoom) promoteToSpeaker(t *testing.T, member *apptest.User) {
	t.Helper()
	apptest.RequireSuccess(t, r.raiseHand(t, member))
	apptest.RequireSuccess(t, r.setRole(t, member, api.LiveParticipantRoleSpeaker))
}

func TestRaisedHandIsVisibleOnlyToHostAndUser(t *testing.T) {
	t.Parallel()
	room := startRoom(t)
	otherViewer := room.server.CreateUser()
	hostSocket, otherSocket := room.joinAs(room.host), room.joinAs(otherViewer)

	apptest.RequireSuccess(t, room.raiseHand(t, room.viewer))

	assert.True(t, apptest.WaitForEvent[api.LiveHandEvent](hostSocket, "live.hand").IsHandRaised)
	assert.Len(t, room.host.GetLiveRoom(room.id).RaisedHands, 1)
	assert.True(t, room.viewer.GetLiveRoom(room.id).IsHandRaised)
	assert.NotContains(t, otherSocket.DrainEventTypes(), "live.hand")
	assert.Empty(t, otherViewer.GetLiveRoom(room.id).RaisedHands)
}

func TestApprovedSpeakerCanPostToStage(t *testing.T) {
	t.Parallel()
	room := startRoom(t)

	room.promoteToSpeaker(t, room.viewer)

	assert.Equal(t, api.LiveRoleSpeaker, room.viewer.GetLiveRoom(room.id).Role)
	apptest.RequireSuccess(t, room.postMessage(t, room.viewer, newMessageInput(api.LiveStreamStage)))
}

func TestNewSpeakerIsAnnouncedToTheRoom(t *testing.T) {
	t.Parallel()
	room := startRoom(t)
	socket := room.joinAs(room.server.CreateUser())

	room.promoteToSpeaker(t, room.viewer)

	assert.Equal(t, api.LiveParticipantRoleSpeaker, apptest.WaitForEvent[api.LiveHandEvent](socket, "live.hand").Role)
	assert.Equal(t, api.LiveMessageKindSystem, apptest.WaitForEvent[api.LiveChatEvent](socket, "live.chat").Message.Kind)
}

func TestApprovalRequiresRaisedHand(t *testing.T) {
	t.Parallel()
	room := startRoom(t)

	response := room.setRole(t, room.viewer, api.LiveParticipantRoleSpeaker)

	apptest.AssertError(t, response, http.StatusConflict, api.ErrorCodeInvalidState)
}

func TestViewerRoleDeclinesRaisedHand(t *testing.T) {
	t.Parallel()
	room := startRoom(t)
	apptest.RequireSuccess(t, room.raiseHand(t, room.viewer))

	room.setRole(t, room.viewer, api.LiveParticipantRoleViewer)

	assert.Empty(t, room.host.GetLiveRoom(room.id).RaisedHands)
}

func TestLoweringHandLeavesStage(t *testing.T) {
	t.Parallel()
	room := startRoom(t)
	room.promoteToSpeaker(t, room.viewer)

	lo.Must(room.viewer.Client.LowerHandWithResponse(t.Context(), room.id))

	assert.Empty(t, room.host.GetLiveRoom(room.id).Speakers)
}

func TestConcurrentApprovalsStopAtSixSpeakers(t *testing.T) {
	t.Parallel()
	room := startRoom(t)
	members := lo.Times(8, func(int) *apptest.User { return room.server.CreateUser() })

	statuses := apptest.CountStatuses(len(members), func(index int) apptest.Response {
		room.raiseHand(t, members[index])
		return room.setRole(t, members[index], api.LiveParticipantRoleSpeaker)
	})

	assert.Equal(t, map[int]int{http.StatusNoContent: 6, http.StatusConflict: 2}, statuses)
	assert.Len(t, room.viewer.GetLiveRoom(room.id).Speakers, 6)
}

func TestSpeakerWhoLeavesAudienceLeavesStage(t *testing.T) {
	t.Parallel()
	room := startRoom(t, limitToFollowers)
	room.promoteToSpeaker(t, room.viewer)

	room.viewer.Unfollow(room.host)

	assert.Empty(t, room.host.GetLiveRoom(room.id).Speakers)
}
