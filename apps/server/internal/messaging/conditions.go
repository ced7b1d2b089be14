package messaging

import "goodturn/server/internal/visibility"

// viewerMemberJoin keeps the threads that the viewer is in, and names that row viewer_member.
const viewerMemberJoin = `JOIN thread_members AS viewer_member ON viewer_member.thread_id = threads.id
	AND viewer_member.user_id = @viewer AND viewer_member.state <> 'declined'`

// Each condition reads threads and viewer_member, and needs visibility.BindViewer.
var (
	// messageCondition also reads messages. A two-person thread keeps its history after a block, so
	// that either side can report it.
	messageCondition = `(messages.thread_id = threads.id AND messages.removed_by IS NULL
		AND messages.sequence > viewer_member.joined_sequence
		AND (threads.kind <> 'group' OR ` + visibility.BuildUnblockedCondition(visibility.Viewer, "messages.sender_id") + `))`

	// The first comparison skips the index lookup for a thread that is read to its end.
	unreadMessagesQuery = `SELECT FROM messages
		WHERE threads.last_sequence > viewer_member.read_sequence AND ` + messageCondition + `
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
