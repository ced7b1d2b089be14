package apptest

import (
	"github.com/google/uuid"
	"github.com/samber/lo"
)

// MarkContributionHelpful marks a contribution helpful.
func (u *User) MarkContributionHelpful(contributionID uuid.UUID) {
	u.t.Helper()
	RequireSuccess(u.t, lo.Must(u.Client.MarkContributionHelpfulWithResponse(u.t.Context(), contributionID)))
}

// MarkReplyHelpful marks a reply helpful.
func (u *User) MarkReplyHelpful(replyID uuid.UUID) {
	u.t.Helper()
	RequireSuccess(u.t, lo.Must(u.Client.MarkReplyHelpfulWithResponse(u.t.Context(), replyID)))
}
