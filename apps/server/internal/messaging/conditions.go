package messaging

import "goodturn/server/internal/visibility"

// Each condition reads threads and viewer_member, and needs visibility.BindViewer.
var (
	// The first comparison skips the index lookup for a thread that is read to its end.
	unreadMessagesQuery = `SELECT FROM messages
		WHERE threads.last_sequence > viewer_member.read_sequence AND ` + visibility.MessageCondition + `
		AND messages.sequence > viewer_member.read_sequence AND messages.sender_id <> viewer_member.user_id`

	canSendCondition = `(threads.kind = 'group' OR EXISTS (
		SELECT FROM thread_members AS peer
		WHERE peer.thread_id = threads.id AND peer.user_id <> viewer_member.user_id
			AND ` + visibility.BuildUnblockedCondition(visibility.Viewer, "peer.user_id") + `))`

	// listedCondition omits direct threads without a message, and requests across a block.
	listedCondition = `((threads.kind <> 'direct' OR threads.last_sequence > 0)
		AND (viewer_member.state = 'active'
			OR ` + visibility.BuildUnblockedCondition(visibility.Viewer, "viewer_member.inviter_id") + `))`

	// recipientsQuery selects the members who receive the viewer's events, the viewer included.
	recipientsQuery = `SELECT recipient.user_id FROM thread_members AS recipient
		WHERE recipient.thread_id = threads.id AND recipient.state <> 'declined'
			AND ` + visibility.BuildUnblockedCondition(visibility.Viewer, "recipient.user_id")
)
