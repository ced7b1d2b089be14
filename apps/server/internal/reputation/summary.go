package reputation

import "strconv"

const maxSummaryTagCount = 20

// SummaryExpression gives the api.ReputationSummary of users.id as JSON. A person counts as helped
// while they have more awards than reversals.
var SummaryExpression = `json_build_object(
	'peopleHelpedCount', (
		SELECT count(*) FROM (
			SELECT FROM reputation_events WHERE user_id = users.id AND actor_id IS NOT NULL
			GROUP BY actor_id HAVING count(*) FILTER (WHERE reversed_event_id IS NULL) > count(reversed_event_id)
		) AS helped_people),
	'byKind', ARRAY(
		SELECT json_build_object('kind', kind, 'points', sum(points)) FROM reputation_events WHERE user_id = users.id
		GROUP BY kind HAVING sum(points) <> 0 ORDER BY sum(points) DESC, kind),
	'byTag', ARRAY(
		SELECT json_build_object('tag', tag, 'points', points) FROM tag_scores WHERE user_id = users.id AND points > 0
		ORDER BY points DESC, tag LIMIT ` + strconv.Itoa(maxSummaryTagCount) + `))`

// CollaborationCountExpression gives the number of collaborations that users.id completed on either
// side, less the reversed ones.
const CollaborationCountExpression = `(
	SELECT count(*) FILTER (WHERE points > 0) - count(*) FILTER (WHERE points < 0)
	FROM reputation_events WHERE user_id = users.id AND kind = 'collab_completed')`
