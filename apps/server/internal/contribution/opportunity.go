package contribution

import (
	"fmt"

	"github.com/google/uuid"

	"goodturn/server/internal/activity"
	"goodturn/server/internal/api"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
)

// RecordSkillEdit stores the normalized tags of an opportunity whose skills have changed, and sets
// editedAt. The update also fires the trigger that indexes the skills for search and tag feeds.
func RecordSkillEdit(tx *database.Tx, opportunityID uuid.UUID, tags []string) error {
	err := tx.Table("contributions").Where("id = ?", opportunityID).
		Updates(map[string]any{"tags": model.StringArray(tags), "edited_at": tx.Now}).Error
	if err != nil {
		return fmt.Errorf("record skill edit of opportunity %s: %w", opportunityID, err)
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

// cancelCollaboration cancels a removed opportunity that is in progress, because its poster can no
// longer complete it, and notifies the collaborator. It ignores any other contribution.
func cancelCollaboration(tx *database.Tx, row model.Contribution, remover model.Remover) error {
	if row.Type != api.ContributionTypeOpportunity {
		return nil
	}
	var opportunity model.Opportunity
	err := tx.Raw(`
		UPDATE opportunities SET state = 'cancelled'
		WHERE contribution_id = ? AND state = 'in_progress' RETURNING collaborator_id`, row.ID).Scan(&opportunity).Error
	if err != nil {
		return fmt.Errorf("cancel opportunity %s: %w", row.ID, err)
	}
	if opportunity.CollaboratorID == nil {
		return nil
	}
	item := model.Activity{
		UserID: *opportunity.CollaboratorID, Kind: api.ActivityKindCollabCancelled, RefID: row.ID, ContributionID: &row.ID,
	}
	if remover == model.RemovedByAuthor {
		item.ActorID = &row.AuthorID
	}
	return activity.CreateItem(tx, item)
}
