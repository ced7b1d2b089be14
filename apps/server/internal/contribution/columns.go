package contribution

import (
	"strconv"
	"strings"

	"goodturn/server/internal/user"
	"goodturn/server/internal/visibility"
)

// listBodyLength is the number of code points of the body that a list item carries.
const listBodyLength = 400

// summaryJoins adds the author and the community. OFFSET 0 keeps each to one index lookup per row:
// beside a costly page query, PostgreSQL rates a scan of all users as equally cheap.
const summaryJoins = `
	CROSS JOIN LATERAL (SELECT * FROM users WHERE users.id = contributions.author_id OFFSET 0) AS author
	LEFT JOIN LATERAL (SELECT * FROM communities WHERE communities.id = contributions.community_id OFFSET 0)
		AS communities ON true`

// Each optional part of a contribution is one JSON column, so that any mix of types loads in one
// statement. The CASE skips the subquery for the rows that lack the part.
const (
	tierColumn = `CASE WHEN contributions.access = 'tier' THEN (
		SELECT json_build_object('id', id, 'name', name, 'monthlyCoins', monthly_coins)
		FROM tiers WHERE id = contributions.tier_id
	) END AS tier`

	buyerFeedbackColumn = `CASE WHEN contributions.access = 'coins' THEN (
		SELECT json_build_object('buyerCount', count(*), 'helpfulCount', count(helpful_marks.user_id))
		FROM unlocks LEFT JOIN helpful_marks USING (contribution_id, user_id)
		WHERE contribution_id = contributions.id
	) END AS buyer_feedback`

	pollColumn = `CASE WHEN contributions.type = 'poll' THEN json_build_object(
		'options', ARRAY(
			SELECT json_build_object('id', id, 'label', label, 'voteCount', vote_count)
			FROM poll_options WHERE contribution_id = contributions.id ORDER BY position),
		'votedOptionId', (
			SELECT option_id FROM poll_votes WHERE contribution_id = contributions.id AND user_id = @viewer)
	) END AS poll`

	challengeColumn = `CASE WHEN contributions.type = 'challenge' THEN json_build_object(
		'participantCount', contributions.participant_count,
		'isJoined', EXISTS (
			SELECT FROM challenge_participants WHERE contribution_id = contributions.id AND user_id = @viewer),
		'hasEntry', EXISTS (
			SELECT FROM replies
			WHERE contribution_id = contributions.id AND author_id = @viewer AND is_entry AND removed_by IS NULL)
	) END AS challenge`

	opportunityColumn = `CASE WHEN contributions.type = 'opportunity' THEN (
		SELECT json_build_object('kind', kind, 'skills', skills, 'state', state,
			'responseCount', (SELECT count(*) FROM opportunity_responses WHERE opportunity_id = contributions.id),
			'viewerResponseState', (
				SELECT state FROM opportunity_responses WHERE opportunity_id = contributions.id AND responder_id = @viewer))
		FROM opportunities WHERE contribution_id = contributions.id
	) END AS opportunity`

	mediaSelection = `SELECT json_agg(json_build_object('id', id, 'kind', kind, 'width', width, 'height', height,
		'durationSec', duration_sec, 'posterMediaId', poster_media_id, 'altText', alt_text)) FROM media`

	listMediaColumn = `CASE WHEN contributions.media_ids <> '{}' THEN (` + mediaSelection + `
		WHERE id = ANY (contributions.media_ids)
	) END AS media`

	// A detail also needs the images of its steps, which only their parent links to the contribution.
	detailMediaColumn = `CASE WHEN contributions.media_ids <> '{}' OR contributions.step_count > 0 THEN (` +
		mediaSelection + ` WHERE parent_type = 'contribution' AND parent_id = contributions.id
	) END AS media`

	// OFFSET 0 stops PostgreSQL from hashing all of the viewer's marks and saves for each page.
	viewerStateColumns = `
		EXISTS (SELECT FROM helpful_marks WHERE contribution_id = contributions.id AND user_id = @viewer OFFSET 0)
			AS is_marked_helpful,
		EXISTS (SELECT FROM saves WHERE contribution_id = contributions.id AND user_id = @viewer OFFSET 0) AS is_saved`

	canModerateColumn = visibility.ModeratorCondition + " AS can_moderate"

	storedColumns = `contributions.id, contributions.type, contributions.state, contributions.title,
		contributions.url, contributions.media_ids, contributions.tags, contributions.audience,
		contributions.access, contributions.coin_price, contributions.preview, contributions.accepted_reply_id,
		contributions.step_count, contributions.reading_minutes, contributions.helpful_count,
		contributions.reply_count, contributions.ends_at, contributions.edited_at, contributions.created_at`
)

// The select lists of a contributionRow.
var (
	sharedColumns = joinColumns(
		storedColumns, user.BuildSummaryColumns("author"), visibility.UnlockedCondition+" AS is_unlocked",
		viewerStateColumns, visibility.CommunitySummaryColumns, tierColumn, buyerFeedbackColumn,
		pollColumn, challengeColumn, opportunityColumn)

	listColumns = joinColumns(
		sharedColumns, "left(contributions.body, "+strconv.Itoa(listBodyLength)+") AS body", listMediaColumn)

	detailColumns = joinColumns(
		sharedColumns, "contributions.body", "contributions.steps", detailMediaColumn, canModerateColumn,
		visibility.BuildFollowerCondition(visibility.Viewer, "author.id")+" AS is_author_followed")
)

func joinColumns(columns ...string) string {
	return strings.Join(columns, ", ")
}
