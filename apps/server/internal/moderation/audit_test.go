package moderation_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

func TestCommunityLogListsEveryModeratorActionNewestFirst(t *testing.T) {
	t.Parallel()
	f := newQueueFixture(t)
	postID := f.publishPost()
	settings := api.CommunitySettings{
		Name: "Warm Homes", Description: "Ending fuel poverty.", Rules: []string{}, Tags: []string{},
		Category: api.CommunityCategoryCause, Visibility: api.CommunityVisibilityPrivate,
	}
	lo.Must(f.moderator.Client.DismissCommunityReportWithResponse(t.Context(), f.communityID, f.reportContribution(postID)))
	f.moderator.RemoveCommunityContent(f.communityID, api.ReportTargetTypeReply, f.author.CreateReply(postID).ID)
	f.moderator.RemoveCommunityContent(f.communityID, api.ReportTargetTypeContribution, postID)
	f.moderator.RemoveMember(f.communityID, f.author.ID)
	lo.Must(f.owner.Client.UpdateCommunityWithResponse(t.Context(), f.communityID, settings))
	f.author.JoinCommunity(f.communityID)
	f.moderator.RemoveMember(f.communityID, f.author.ID)
	f.moderator.CreateMember(f.communityID)
	f.owner.SetMemberRole(f.communityID, f.moderator.ID, api.MembershipRoleOwner)
	f.createUpheldReport(api.ReportTargetTypeUser, f.author.ID)

	response := lo.Must(f.moderator.Client.ListCommunityAuditEntriesWithResponse(t.Context(), f.communityID, nil))

	assert.Equal(t, []api.AuditAction{
		api.AuditActionOwnershipTransferred, api.AuditActionRequestApproved, api.AuditActionRequestDeclined,
		api.AuditActionSettingsUpdated, api.AuditActionMemberRemoved, api.AuditActionPostRemoved,
		api.AuditActionReplyRemoved, api.AuditActionReportDismissed, api.AuditActionRoleChanged,
	}, getAuditActions(response.JSON200))
}

func TestStaffLogListsOnlyStaffActionsNewestFirst(t *testing.T) {
	t.Parallel()
	f := newQueueFixture(t)
	f.staff.DecideReport(f.reportContribution(f.publishPost()), api.ReportDecisionDismiss)
	f.staff.DecideReport(f.createUpheldReport(api.ReportTargetTypeContribution, f.publishPost()), api.ReportDecisionOverturn)

	response := lo.Must(f.staff.Client.ListStaffAuditEntriesWithResponse(t.Context(), nil))

	expectedActions := []api.AuditAction{api.AuditActionReportOverturned, api.AuditActionReportUpheld, api.AuditActionReportDismissed}
	assert.Equal(t, expectedActions, getAuditActions(response.JSON200))
}

func TestAuditEntryNamesActorTargetAndNote(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createUpheldReport(api.ReportTargetTypeUser, f.author.ID)

	entries := lo.Must(f.staff.Client.ListStaffAuditEntriesWithResponse(t.Context(), nil)).JSON200.Items

	require.Len(t, entries, 1)
	assert.Equal(t, f.staff.ID, entries[0].Actor.ID)
	assert.Equal(t, f.author.ID, entries[0].TargetUser.ID)
	assert.Equal(t, new(apptest.DecisionNote), entries[0].Note)
}
