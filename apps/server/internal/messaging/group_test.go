package messaging_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

// groupThread is a group in which member has a pending invitation from creator.
type groupThread struct {
	id              uuid.UUID
	server          *apptest.Server
	creator, member *apptest.User
}

func createGroupThread(t *testing.T) groupThread {
	t.Helper()
	server := apptest.NewServer(t)
	creator, member := server.CreateUser(), server.CreateUser()
	return groupThread{id: creator.CreateGroup(member).ID, server: server, creator: creator, member: member}
}

func (g groupThread) addMember(t *testing.T, inviter, invitee *apptest.User) apptest.Response {
	input := api.ThreadMembersInput{MemberIds: []uuid.UUID{invitee.ID}}
	return lo.Must(inviter.Client.AddThreadMembersWithResponse(t.Context(), g.id, input))
}

func TestGroupInvitationSkipsRequestsOnlyForFollowers(t *testing.T) {
	t.Parallel()
	group := createGroupThread(t)
	follower := group.server.CreateUser()
	follower.Follow(group.creator)

	group.addMember(t, group.creator, follower)

	assert.Equal(t, api.ThreadStateActive, follower.GetThread(group.id).State)
	assert.Equal(t, api.ThreadStateRequested, group.member.GetThread(group.id).State)
}

func TestRetriedGroupCreationReturnsFirstResult(t *testing.T) {
	t.Parallel()
	group := createGroupThread(t)

	retry := postThread(t, group.creator, api.ThreadInput{ID: group.id, MemberIds: []uuid.UUID{group.member.ID}, Name: new("Other")})

	assert.Equal(t, new(group.creator.GetThread(group.id)), retry.JSON201)
}

func TestGroupRequiresName(t *testing.T) {
	t.Parallel()
	creator := apptest.NewServer(t).CreateUser()

	response := postThread(t, creator, api.ThreadInput{ID: uuid.New(), MemberIds: []uuid.UUID{uuid.New(), uuid.New()}})

	apptest.AssertFieldError(t, response, "name", api.FieldErrorCodeRequired)
}

func TestGroupHistoryStartsAtJoining(t *testing.T) {
	t.Parallel()
	group := createGroupThread(t)
	invitee := group.server.CreateUser()
	group.creator.SendMessage(group.id, "Before")
	group.addMember(t, group.creator, invitee)

	group.creator.SendMessage(group.id, "After")

	assert.Equal(t, []string{"After"}, getBodies(invitee.ListMessages(group.id)))
	assert.Equal(t, 1, invitee.GetThread(group.id).UnreadCount)
}

func TestConcurrentInvitationsStopAtFiftyMembers(t *testing.T) {
	t.Parallel()
	group := createGroupThread(t)
	group.server.ExecSQL(`
		WITH inserted AS (
			INSERT INTO users (id, email, created_at)
			SELECT gen_random_uuid(), index || '@example.com', now() FROM generate_series(1, 47) AS index RETURNING id)
		INSERT INTO thread_members (thread_id, user_id, state, created_at) SELECT ?, id, 'active', now() FROM inserted`, group.id)
	invitees := lo.Times(3, func(int) *apptest.User { return group.server.CreateUser() })

	statuses := apptest.CountStatuses(3, func(index int) apptest.Response { return group.addMember(t, group.creator, invitees[index]) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 2}, statuses)
}

func TestAddingExistingMemberChangesNothing(t *testing.T) {
	t.Parallel()
	group := createGroupThread(t)
	group.creator.SendMessage(group.id, "Hello")

	apptest.RequireSuccess(t, group.addMember(t, group.creator, group.member))

	assert.Len(t, group.member.ListMessages(group.id), 1)
}

func TestInviteeCannotAddMembersBeforeAccept(t *testing.T) {
	t.Parallel()
	group := createGroupThread(t)

	response := group.addMember(t, group.member, group.server.CreateUser())

	apptest.AssertError(t, response, http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestBlockStopsGroupInvitations(t *testing.T) {
	t.Parallel()
	group := createGroupThread(t)
	blocker := group.server.CreateUser()
	blocker.Block(group.creator)

	apptest.AssertError(t, group.addMember(t, group.creator, blocker), http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestBlockHidesGroupMessagesInBothDirections(t *testing.T) {
	t.Parallel()
	group := createGroupThread(t)
	group.member.Block(group.creator)
	socket := group.server.OpenSocket(group.member)

	group.creator.SendMessage(group.id, "From creator")
	group.member.SendMessage(group.id, "From member")

	assert.Equal(t, []string{"From creator"}, getBodies(group.creator.ListMessages(group.id)))
	assert.Equal(t, []string{"From member"}, getBodies(group.member.ListMessages(group.id)))
	assert.Equal(t, "From member", apptest.WaitForEvent[api.MessageEvent](socket, "message").Message.Body)
}

func TestRenameNotifiesMembers(t *testing.T) {
	t.Parallel()
	group := createGroupThread(t)
	socket := group.server.OpenSocket(group.member)
	socket.DrainEventTypes()

	lo.Must(group.creator.Client.RenameThreadWithResponse(t.Context(), group.id, api.ThreadUpdate{Name: " Book club "}))

	assert.Equal(t, []string{"thread"}, socket.DrainEventTypes())
	assert.Equal(t, new("Book club"), group.member.GetThread(group.id).Name)
}

func TestFormerMemberReceivesNoMessages(t *testing.T) {
	t.Parallel()
	group := createGroupThread(t)
	socket := group.server.OpenSocket(group.member)
	group.member.LeaveThread(group.id)

	group.creator.SendMessage(group.id, "Hello")

	assert.NotContains(t, socket.DrainEventTypes(), "message")
}

func TestGroupAndItsImagesAreReleasedWithLastMember(t *testing.T) {
	t.Parallel()
	group := createGroupThread(t)
	image := group.creator.UploadImage()
	group.creator.SendMessage(group.id, "", func(input *api.MessageInput) { input.MediaID = &image.ID })

	group.creator.LeaveThread(group.id)
	group.member.LeaveThread(group.id)

	assert.Zero(t, group.server.QueryInt("SELECT count(*) FROM threads"))
	assert.Zero(t, group.server.QueryInt("SELECT count(parent_id) FROM media"))
}
