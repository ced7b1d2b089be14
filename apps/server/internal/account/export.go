package account

import (
	"context"
	"encoding/json"
	"fmt"
	"strings"

	"goodturn/server/internal/visibility"

	"github.com/google/uuid"
	"github.com/samber/lo"
)

// exportSection selects one key of the export. Columns are listed, so that a new one is not exported
// by accident.
type exportSection struct {
	key, source, userColumn string
	// columns is a space-separated list.
	columns string
}

var exportSections = []exportSection{
	{"profile", "users", "id",
		"id email handle display_name bio avatar_media_id tags reputation creator_status muted_activity_kinds created_at"},
	{"sessions", "sessions", "user_id", "device_name last_used_at created_at"},
	{"passkeys", "passkeys", "user_id", "name last_used_at created_at"},
	{"media", "media", "owner_id", "id kind content_type width height duration_sec alt_text created_at"},
	{"following", "follows", "follower_id", "followee_id created_at"},
	{"followers", "follows", "followee_id", "follower_id created_at"},
	{"blocks", "blocks", "blocker_id", "blocked_id created_at"},
	{"communities", "communities", "owner_id", "id name category description visibility rules tags created_at"},
	{"memberships", "memberships", "user_id", "community_id role state created_at"},
	{"contributions", "contributions", "author_id",
		"id type title body steps url media_ids tags audience community_id access coin_price tier_id preview ends_at " +
			"state edited_at created_at"},
	{"pollOptions", "poll_options JOIN contributions ON contributions.id = contribution_id", "author_id",
		"contribution_id position label"},
	{"pollVotes", "poll_votes", "user_id", "contribution_id option_id"},
	{"challengeParticipations", "challenge_participants", "user_id", "contribution_id created_at"},
	{"replies", "replies", "author_id", "id contribution_id body is_entry removed_by edited_at created_at"},
	{"helpfulMarks", "helpful_marks", "user_id", "contribution_id reply_id created_at"},
	{"saves", "saves", "user_id", "contribution_id created_at"},
	{"opportunities", "opportunities JOIN contributions ON contributions.id = contribution_id", "author_id",
		"contribution_id kind skills collaborator_id"},
	{"opportunityResponses", "opportunity_responses", "responder_id", "opportunity_id message state created_at"},
	{"threads", "thread_members", "user_id", "thread_id state created_at"},
	{"messages", "messages", "sender_id", "thread_id body media_id contribution_id created_at"},
	{"liveSessions", "live_sessions", "host_id", "id title audience state scheduled_at started_at ended_at"},
	{"liveMessages", "live_messages", "user_id", "session_id kind body gift_id created_at"},
	{"reputationEvents", "reputation_events", "user_id", "kind points contribution_id created_at"},
	{"activity", "activities", "user_id", "kind points coins note read created_at"},
	{"coinLedger", "coin_ledger_entries", "user_id", "delta reason ref_id created_at"},
	{"receipts", "receipts", "user_id", "id store product_id created_at"},
	{"unlocks", "unlocks", "user_id", "contribution_id coins_paid created_at"},
	{"tiers", "tiers", "creator_id", "id name monthly_coins perks state created_at"},
	{"tierSubscriptions", "tier_subscriptions", "user_id", "creator_id tier_id state is_cancelled renews_at created_at"},
	{"earnings", "earnings", "creator_id", "source_type coins amount_minor currency state payout_id created_at"},
	{"payouts", "payouts", "creator_id", "id amount_minor currency state reference decided_at created_at"},
	{"reports", "reports", "reporter_id", "target_type target_id reason details created_at"},
}

var exportQuery = buildExportQuery()

// ExportAccount returns the viewer's own records as an encoded api.AccountExport, with one array per
// section. One statement reads every section from the same snapshot.
func (s *Service) ExportAccount(ctx context.Context, viewerID uuid.UUID) (json.RawMessage, error) {
	var document json.RawMessage
	if err := s.db.WithContext(ctx).Raw(exportQuery, visibility.BindViewer(viewerID)).Row().Scan(&document); err != nil {
		return nil, fmt.Errorf("export records of user %s: %w", viewerID, err)
	}
	return document, nil
}

func buildExportQuery() string {
	columns := lo.Map(exportSections, func(section exportSection, _ int) string {
		return fmt.Sprintf("(%s) AS %q", section.buildQuery(), section.key)
	})
	return "SELECT to_json(export) FROM (SELECT " + strings.Join(columns, ", ") + ") AS export"
}

func (s exportSection) buildQuery() string {
	fields := lo.Map(strings.Fields(s.columns), func(column string, _ int) string {
		return fmt.Sprintf("%s AS %q", column, lo.CamelCase(column))
	})
	return fmt.Sprintf("SELECT coalesce(json_agg(record), '[]') FROM (SELECT %s FROM %s WHERE %s = @viewer) AS record",
		strings.Join(fields, ", "), s.source, s.userColumn)
}
