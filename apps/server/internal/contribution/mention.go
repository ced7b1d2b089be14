package contribution

import (
	"fmt"
	"regexp"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"goodturn/server/internal/activity"
	"goodturn/server/internal/api"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/textinput"
	"goodturn/server/internal/visibility"
)

// maxMentionCount bounds the notifications that one text can send. Later handles notify nobody.
const maxMentionCount = 20

// mentionPattern excludes an "@" inside an e-mail address or a URL path. It captures accented letters,
// which no handle has, so that "@josé" does not mention "jos".
var mentionPattern = regexp.MustCompile(`(?:^|[^\pL\pN_@/])@([\w\p{Latin}\pM]{3,})`)

// MentionSource is the text of a contribution, or of one of its replies if ReplyID is set.
type MentionSource struct {
	AuthorID       uuid.UUID
	ContributionID uuid.UUID
	ReplyID        *uuid.UUID
	// Body is the text that a locked contribution hides, and ExposedText the text that it shows.
	Body        string
	ExposedText string
}

// NotifyMentionedUsers creates an Activity item for each mentioned user who can read the mention and
// has no mention or reply item for the source yet, so an edit notifies only the users that it adds.
// The caller holds the source's row lock.
func NotifyMentionedUsers(tx *database.Tx, source MentionSource) error {
	handles := parseMentions(source.ExposedText + "\n" + source.Body)
	if len(handles) == 0 {
		return nil
	}
	refID := lo.FromPtrOr(source.ReplyID, source.ContributionID)
	var recipientIDs []uuid.UUID
	err := tx.Table("users").Joins("JOIN contributions ON contributions.id = ?", source.ContributionID).
		Where("users.handle = ANY(?)", handles).
		Where(visibility.UserCondition, visibility.BindViewer(source.AuthorID)).
		Where(visibility.BuildContributionCondition("users.id")).
		Where("users.handle = ANY(?) OR "+visibility.BuildUnlockedCondition("users.id"), parseMentions(source.ExposedText)).
		Where(`NOT EXISTS (
			SELECT FROM activities
			WHERE activities.ref_id = ? AND activities.kind IN ('mention', 'reply')
				AND activities.reply_id IS NOT DISTINCT FROM ? AND activities.user_id = users.id)`, refID, source.ReplyID).
		Pluck("users.id", &recipientIDs).Error
	if err != nil {
		return fmt.Errorf("select users mentioned in %s: %w", refID, err)
	}
	return activity.CreateItems(tx, model.Activity{
		Kind:           api.ActivityKindMention,
		RefID:          refID,
		ActorID:        &source.AuthorID,
		ContributionID: &source.ContributionID,
		ReplyID:        source.ReplyID,
	}, recipientIDs)
}

// parseMentions returns the first maxMentionCount distinct handles that text mentions.
func parseMentions(text string) model.StringArray {
	handles := lo.UniqMap(mentionPattern.FindAllStringSubmatch(text, -1), func(match []string, _ int) string {
		return textinput.NormalizeHandle(match[1])
	})
	return handles[:min(len(handles), maxMentionCount)]
}
