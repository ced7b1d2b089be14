// Package visibility holds the one rule that decides what a viewer can see, as SQL conditions.
//
// The builders take SQL expressions, never user input. Pass Viewer and bind it with BindViewer, or
// pass a column to evaluate the rule for many users in one statement.
//
// OFFSET 0 keeps an EXISTS to one index lookup per row. Without it PostgreSQL may hash every community,
// or all of the viewer's follows or purchases, in each statement.
package visibility

// ModeratorCondition holds if the bound viewer owns or moderates the community of a row of contributions.
const ModeratorCondition = `EXISTS (
	SELECT FROM memberships
	WHERE memberships.community_id = contributions.community_id AND memberships.user_id = @viewer
		AND memberships.state = 'active' AND memberships.role <> 'member')`

// ThreadMemberJoin keeps the threads that the bound viewer is in, and names that row viewer_member.
const ThreadMemberJoin = `JOIN thread_members AS viewer_member ON viewer_member.thread_id = threads.id
	AND viewer_member.user_id = @viewer AND viewer_member.state <> 'declined'`

// The conditions for the bound viewer. Each reads the unaliased table that it is named after.
var (
	ContributionCondition = BuildContributionCondition(Viewer)
	UnlockedCondition     = BuildUnlockedCondition(Viewer)
	LiveSessionCondition  = BuildLiveSessionCondition(Viewer)

	// ListedCondition is ContributionCondition without the items that stay open only because the
	// viewer bought them. Feeds, profiles and search use it.
	ListedCondition = "(" + BuildUnblockedCondition(Viewer, "contributions.author_id") +
		" AND " + buildPublishedCondition(Viewer) + ")"

	// ReportableCondition is ContributionCondition without blocks, which never prevent a report.
	ReportableCondition = buildAccessCondition(Viewer)

	// ReplyCondition reads replies and its parent row in contributions.
	ReplyCondition = "(" + ContributionCondition + " AND " + ReplyOfVisibleParentCondition + ")"

	// ReplyOfVisibleParentCondition is ReplyCondition for a parent that has passed ContributionCondition.
	ReplyOfVisibleParentCondition = "(replies.removed_by IS NULL AND " +
		BuildUnblockedCondition(Viewer, "replies.author_id") + " AND " + UnlockedCondition + ")"

	// MessageCondition reads messages, threads and the viewer's row of thread_members, as viewer_member.
	// A two-person thread keeps its history after a block, so that either side can report it.
	MessageCondition = `(messages.thread_id = threads.id AND messages.removed_by IS NULL
		AND messages.sequence > viewer_member.joined_sequence
		AND (threads.kind <> 'group' OR ` + BuildUnblockedCondition(Viewer, "messages.sender_id") + `))`

	// UserCondition holds for onboarded users with no block to or from the viewer.
	UserCondition = "(users.handle <> '' AND " + BuildUnblockedCondition(Viewer, "users.id") + ")"
)

// BuildUnblockedCondition holds if neither user has blocked the other, or if otherUser is NULL.
func BuildUnblockedCondition(viewer, otherUser string) string {
	return "(" + otherUser + " = ANY (" + BuildBlockedUserIDs(viewer) + ")) IS NOT TRUE"
}

// BuildBlockedUserIDs gives the array of the users who have a block to or from viewer.
func BuildBlockedUserIDs(viewer string) string {
	return `ARRAY(
		SELECT blocks.blocked_id FROM blocks WHERE blocks.blocker_id = ` + viewer + `
		UNION ALL
		SELECT blocks.blocker_id FROM blocks WHERE blocks.blocked_id = ` + viewer + `)`
}

// BuildContributionCondition holds if viewer can open the contribution, locked or not. A buyer keeps
// it after an unfollow and after any removal except by staff.
func BuildContributionCondition(viewer string) string {
	return "(" + BuildUnblockedCondition(viewer, "contributions.author_id") + " AND " + buildAccessCondition(viewer) + ")"
}

// BuildUnlockedCondition holds if the contribution is free, or viewer wrote it, bought it or holds a
// tier that costs at least as much as its tier. It does not imply BuildContributionCondition.
func BuildUnlockedCondition(viewer string) string {
	return `(contributions.access = 'free'
		OR contributions.author_id = ` + viewer + `
		OR ` + buildPurchaseCondition(viewer) + `
		OR (contributions.access = 'tier' AND EXISTS (
			SELECT FROM tier_subscriptions AS subscription
			JOIN tiers AS held_tier ON held_tier.id = subscription.tier_id
			JOIN tiers AS required_tier ON required_tier.id = contributions.tier_id
			WHERE subscription.user_id = ` + viewer + `
				AND subscription.creator_id = contributions.author_id
				AND subscription.state = 'active'
				AND held_tier.monthly_coins >= required_tier.monthly_coins)))`
}

// BuildLiveSessionCondition holds if viewer is in the session's audience.
func BuildLiveSessionCondition(viewer string) string {
	return "(" + BuildUnblockedCondition(viewer, "live_sessions.host_id") +
		" AND " + buildAudienceCondition(viewer, "live_sessions", "live_sessions.host_id") + ")"
}

// BuildCommunityContentCondition holds if staff have not removed the community, and it is public or
// viewer is an active member.
func BuildCommunityContentCondition(viewer, communityID string) string {
	return "EXISTS (" + buildOpenCommunityQuery(viewer, communityID) + " AND NOT open_community.is_removed OFFSET 0)"
}

// BuildMemberCondition holds if viewer is an active member of the community.
func BuildMemberCondition(viewer, communityID string) string {
	return `EXISTS (
		SELECT FROM memberships AS viewer_membership
		WHERE viewer_membership.community_id = ` + communityID + `
			AND viewer_membership.user_id = ` + viewer + ` AND viewer_membership.state = 'active')`
}

// BuildFollowerCondition holds if viewer follows followee.
func BuildFollowerCondition(viewer, followee string) string {
	return `EXISTS (
		SELECT FROM follows AS viewer_follow
		WHERE viewer_follow.follower_id = ` + viewer + ` AND viewer_follow.followee_id = ` + followee + ` OFFSET 0)`
}

func buildAccessCondition(viewer string) string {
	return `(` + buildPublishedCondition(viewer) + `
		OR (contributions.removed_by IS DISTINCT FROM 'staff'
			AND ` + buildPurchaseCondition(viewer) + `
			AND (contributions.community_id IS NULL
				OR EXISTS (` + buildOpenCommunityQuery(viewer, "contributions.community_id") + ` OFFSET 0))))`
}

func buildPublishedCondition(viewer string) string {
	return "(contributions.state = 'published' AND " +
		buildAudienceCondition(viewer, "contributions", "contributions.author_id") + ")"
}

func buildAudienceCondition(viewer, table, author string) string {
	return `CASE ` + table + `.audience
		WHEN 'public' THEN true
		WHEN 'followers' THEN (` + author + ` = ` + viewer + ` OR ` + BuildFollowerCondition(viewer, author) + `)
		ELSE ` + BuildCommunityContentCondition(viewer, table+".community_id") + `
	END`
}

func buildOpenCommunityQuery(viewer, communityID string) string {
	return `SELECT FROM communities AS open_community
		WHERE open_community.id = ` + communityID + `
			AND (open_community.visibility = 'public' OR ` + BuildMemberCondition(viewer, "open_community.id") + `)`
}

func buildPurchaseCondition(viewer string) string {
	return `EXISTS (
		SELECT FROM unlocks AS viewer_unlock
		WHERE viewer_unlock.contribution_id = contributions.id AND viewer_unlock.user_id = ` + viewer + ` OFFSET 0)`
}
