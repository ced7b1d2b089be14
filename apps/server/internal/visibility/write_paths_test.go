package visibility_test

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

// requirement is what a write needs besides seeing its item.
type requirement int

const (
	requiresNothing requirement = iota
	requiresUnlock
	requiresAuthorship
)

// writePath is one request that changes or refers to an item. A new feature adds its paths here.
type writePath struct {
	name        string
	requirement requirement
	sendRequest func(viewer *apptest.User) (apptest.Response, error)
}

// noError is the error code of a successful write.
const noError api.ErrorCode = ""

// ownItemCodes are the results for an author, who sees the item but cannot mark, buy or report it,
// or raise a hand as its host.
var ownItemCodes = []api.ErrorCode{
	noError, api.ErrorCodeForbidden, api.ErrorCodeSelfMark, api.ErrorCodeSelfPayment, api.ErrorCodeInvalidState,
}

func (p writePath) fetchErrorCode(t *testing.T, viewer *apptest.User) api.ErrorCode {
	t.Helper()
	response, err := p.sendRequest(viewer)
	require.NoError(t, err, p.name)
	if response.StatusCode() < http.StatusMultipleChoices {
		return noError
	}
	var body api.APIError
	require.NoError(t, json.Unmarshal(response.GetBody(), &body))
	return body.Code
}

// listWritePaths returns the writes in an order in which each is valid after the earlier ones.
func (f *fixture) listWritePaths() []writePath {
	ctx := f.t.Context()
	return []writePath{
		{"unsave", requiresNothing, func(viewer *apptest.User) (apptest.Response, error) {
			return viewer.Client.UnsaveContributionWithResponse(ctx, f.question.ID)
		}},
		{"save", requiresNothing, func(viewer *apptest.User) (apptest.Response, error) {
			return viewer.Client.SaveContributionWithResponse(ctx, f.question.ID)
		}},
		{"share in message", requiresNothing, func(viewer *apptest.User) (apptest.Response, error) {
			input := api.MessageInput{ID: uuid.New(), Body: "Look.", ContributionID: &f.question.ID}
			return viewer.Client.SendMessageWithResponse(ctx, f.threadIDs[viewer], input)
		}},
		{"unlock", requiresNothing, func(viewer *apptest.User) (apptest.Response, error) {
			return viewer.Client.UnlockContributionWithResponse(ctx, api.UnlockInput{ContributionID: f.unsoldItem.ID, ExpectedPrice: coinPrice})
		}},
		{"reply", requiresUnlock, func(viewer *apptest.User) (apptest.Response, error) {
			return viewer.Client.CreateReplyWithResponse(ctx, f.question.ID, api.ReplyInput{ID: uuid.New(), Body: "Thanks."})
		}},
		{"edit own reply", requiresUnlock, func(viewer *apptest.User) (apptest.Response, error) {
			return viewer.Client.UpdateReplyWithResponse(ctx, f.replyIDs[viewer], api.ReplyUpdate{Body: "Edited."})
		}},
		{"mark contribution", requiresUnlock, func(viewer *apptest.User) (apptest.Response, error) {
			return viewer.Client.MarkContributionHelpfulWithResponse(ctx, f.question.ID)
		}},
		{"unmark contribution", requiresNothing, func(viewer *apptest.User) (apptest.Response, error) {
			return viewer.Client.UnmarkContributionHelpfulWithResponse(ctx, f.question.ID)
		}},
		{"mark reply", requiresUnlock, func(viewer *apptest.User) (apptest.Response, error) {
			return viewer.Client.MarkReplyHelpfulWithResponse(ctx, f.peerReply.ID)
		}},
		{"unmark reply", requiresUnlock, func(viewer *apptest.User) (apptest.Response, error) {
			return viewer.Client.UnmarkReplyHelpfulWithResponse(ctx, f.peerReply.ID)
		}},
		{"vote", requiresUnlock, func(viewer *apptest.User) (apptest.Response, error) {
			return viewer.Client.CastVoteWithResponse(ctx, f.poll.ID, api.VoteInput{OptionID: f.poll.Poll.Options[0].ID})
		}},
		{"join challenge", requiresUnlock, func(viewer *apptest.User) (apptest.Response, error) {
			return viewer.Client.JoinChallengeWithResponse(ctx, f.challenge.ID)
		}},
		{"leave challenge", requiresUnlock, func(viewer *apptest.User) (apptest.Response, error) {
			return viewer.Client.LeaveChallengeWithResponse(ctx, f.challenge.ID)
		}},
		{"respond to opportunity", requiresUnlock, func(viewer *apptest.User) (apptest.Response, error) {
			f.server.ExecSQL("DELETE FROM opportunity_responses WHERE responder_id = ?", viewer.ID)
			input := api.OpportunityResponseInput{ID: uuid.New(), Message: "I can help."}
			return viewer.Client.CreateOpportunityResponseWithResponse(ctx, f.opportunity.ID, input)
		}},
		{"chat in Live", requiresNothing, func(viewer *apptest.User) (apptest.Response, error) {
			input := api.LiveMessageInput{ID: uuid.New(), Kind: api.LiveStreamChat, Body: "Hello."}
			return viewer.Client.SendLiveMessageWithResponse(ctx, f.liveSession.ID, input)
		}},
		{"raise hand", requiresNothing, func(viewer *apptest.User) (apptest.Response, error) {
			return viewer.Client.RaiseHandWithResponse(ctx, f.liveSession.ID)
		}},
		{"lower hand", requiresNothing, func(viewer *apptest.User) (apptest.Response, error) {
			return viewer.Client.LowerHandWithResponse(ctx, f.liveSession.ID)
		}},
		{"send gift", requiresNothing, func(viewer *apptest.User) (apptest.Response, error) {
			input := api.GiftInput{ID: uuid.New(), GiftID: f.gift.ID, ExpectedPrice: f.gift.CoinCost, Region: new("US")}
			return viewer.Client.SendGiftWithResponse(ctx, f.liveSession.ID, input)
		}},
		{"end Live", requiresAuthorship, func(viewer *apptest.User) (apptest.Response, error) {
			return viewer.Client.EndLiveSessionWithResponse(ctx, f.liveSession.ID)
		}},
		{"cancel opportunity", requiresAuthorship, func(viewer *apptest.User) (apptest.Response, error) {
			update := api.OpportunityUpdate{State: new(api.OpportunityStateCancelled)}
			return viewer.Client.UpdateOpportunityWithResponse(ctx, f.opportunity.ID, update)
		}},
		{"accept reply", requiresAuthorship, func(viewer *apptest.User) (apptest.Response, error) {
			return viewer.Client.AcceptReplyWithResponse(ctx, f.question.ID, api.AcceptedReplyInput{ReplyID: f.peerReply.ID})
		}},
		{"delete author's reply", requiresAuthorship, func(viewer *apptest.User) (apptest.Response, error) {
			return viewer.Client.DeleteReplyWithResponse(ctx, f.replyIDs[f.author])
		}},
		{"edit contribution", requiresAuthorship, func(viewer *apptest.User) (apptest.Response, error) {
			return viewer.Client.UpdateContributionWithResponse(ctx, f.question.ID, api.ContributionUpdate{Title: new(titleMarker)})
		}},
		{"delete contribution", requiresAuthorship, func(viewer *apptest.User) (apptest.Response, error) {
			return viewer.Client.DeleteContributionWithResponse(ctx, f.question.ID)
		}},
	}
}

// listReportPaths returns the writes that a block does not prevent.
func (f *fixture) listReportPaths() []writePath {
	newPath := func(targetType api.ReportTargetType, targetID uuid.UUID, requirement requirement) writePath {
		return writePath{"report " + string(targetType), requirement, func(viewer *apptest.User) (apptest.Response, error) {
			input := api.ReportInput{ID: uuid.New(), TargetType: targetType, TargetID: targetID, Reason: api.ReportReasonSpam}
			return viewer.Client.CreateReportWithResponse(f.t.Context(), input)
		}}
	}
	return []writePath{
		newPath(api.ReportTargetTypeContribution, f.question.ID, requiresNothing),
		newPath(api.ReportTargetTypeReply, f.peerReply.ID, requiresUnlock),
	}
}
