package apptest

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"goodturn/server/internal/api"
)

// CreateReply replies to a contribution. Each override may change the input.
func (u *User) CreateReply(contributionID uuid.UUID, overrides ...func(*api.ReplyInput)) api.Reply {
	u.t.Helper()
	input := api.ReplyInput{ID: uuid.New(), Body: "Start with a room-by-room survey."}
	for _, override := range overrides {
		override(&input)
	}
	response := lo.Must(u.Client.CreateReplyWithResponse(u.t.Context(), contributionID, input))
	RequireSuccess(u.t, response)
	return *response.JSON201
}

// SubmitEntry joins a challenge and submits an entry.
func (u *User) SubmitEntry(challengeID uuid.UUID) api.Reply {
	u.t.Helper()
	u.JoinChallenge(challengeID)
	return u.CreateReply(challengeID, func(input *api.ReplyInput) { input.IsEntry = new(true) })
}

// ListReplies returns the first page of a contribution's replies as the user sees them.
func (u *User) ListReplies(contributionID uuid.UUID) []api.Reply {
	u.t.Helper()
	response := lo.Must(u.Client.ListRepliesWithResponse(u.t.Context(), contributionID, nil))
	RequireSuccess(u.t, response)
	return response.JSON200.Items
}

// AcceptReply accepts a reply to the user's question.
func (u *User) AcceptReply(reply api.Reply) {
	u.t.Helper()
	input := api.AcceptedReplyInput{ReplyID: reply.ID}
	RequireSuccess(u.t, lo.Must(u.Client.AcceptReplyWithResponse(u.t.Context(), reply.ContributionID, input)))
}

// DeleteReply deletes the user's reply.
func (u *User) DeleteReply(replyID uuid.UUID) {
	u.t.Helper()
	RequireSuccess(u.t, lo.Must(u.Client.DeleteReplyWithResponse(u.t.Context(), replyID)))
}
