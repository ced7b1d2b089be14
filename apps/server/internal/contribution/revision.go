package contribution

import (
	"slices"
	"strings"

	"github.com/samber/lo"

	"goodturn/server/internal/api"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
)

const wordsPerMinute = 200

// revision is the content of a contribution before or after one create or edit.
type revision struct {
	model.Contribution
	pollLabels []string
	// altTexts holds only the alt texts that the request sets, by media id.
	altTexts map[string]string
}

// buildRevision returns previous with update applied, or the refusal of its first invalid field.
func buildRevision(tx *database.Tx, previous revision, update api.ContributionUpdate) (revision, error) {
	next := previous
	if err := next.applyContent(update, tx.Now); err != nil {
		return revision{}, err
	}
	if err := next.validateFieldsOfType(); err != nil {
		return revision{}, err
	}
	if err := next.applyAccess(tx, update); err != nil {
		return revision{}, err
	}
	next.StepCount = len(next.Steps)
	wordCount := len(strings.Fields(next.joinBodyText()))
	next.ReadingMinutes = (wordCount + wordsPerMinute - 1) / wordsPerMinute
	return next, nil
}

// writeDependentRows updates the media, poll options and mentions of a contribution whose row already
// holds next.
func writeDependentRows(tx *database.Tx, previous, next revision) error {
	if !slices.Equal(previous.listMediaIDs(), next.listMediaIDs()) || len(next.altTexts) > 0 {
		if err := attachMedia(tx, next); err != nil {
			return err
		}
	}
	if !slices.Equal(previous.pollLabels, next.pollLabels) {
		if err := replacePollOptions(tx, next.ID, next.pollLabels); err != nil {
			return err
		}
	}
	return NotifyMentionedUsers(tx, MentionSource{
		AuthorID:       next.AuthorID,
		ContributionID: next.ID,
		Body:           next.joinBodyText(),
		ExposedText:    lo.FromPtr(next.Title) + "\n" + lo.FromPtr(next.Preview),
	})
}

// joinBodyText returns the body followed by the steps.
func (r *revision) joinBodyText() string {
	texts := []string{lo.FromPtr(r.Body)}
	for _, step := range r.Steps {
		texts = append(texts, step.Body)
	}
	return strings.Join(texts, "\n")
}
