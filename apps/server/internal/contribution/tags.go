package contribution

import (
	"fmt"

	"github.com/google/uuid"

	"goodturn/server/internal/api"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
)

// ReplaceTags stores normalized tags without setting editedAt. An opportunity whose tags are its
// skills uses it when the skills change.
func ReplaceTags(tx *database.Tx, contributionID uuid.UUID, tags []string) error {
	err := tx.Table("contributions").Where("id = ?", contributionID).Update("tags", model.StringArray(tags)).Error
	if err != nil {
		return fmt.Errorf("replace tags of contribution %s: %w", contributionID, err)
	}
	return nil
}

// applyDefaultTags gives a stored opportunity that has no tags its skills as tags.
func (r *revision) applyDefaultTags(tx *database.Tx) error {
	if r.Type != api.ContributionTypeOpportunity || len(r.Tags) > 0 {
		return nil
	}
	query := tx.Select("skills").Where("contribution_id = ?", r.ID)
	opportunity, err := database.TakeRow[model.Opportunity](query, "opportunity", r.ID)
	r.Tags = opportunity.Skills
	return err
}
