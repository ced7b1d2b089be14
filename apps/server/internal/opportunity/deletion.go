package opportunity

import (
	"fmt"

	"github.com/google/uuid"

	"goodturn/server/internal/activity"
	"goodturn/server/internal/api"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
)

// NotifyCollaboratorsOfDeletion reports each collaboration in progress as cancelled before its poster's
// account is deleted. An item references neither the poster nor the opportunity, whose deletion would
// cascade to it.
func NotifyCollaboratorsOfDeletion(tx *database.Tx, posterID uuid.UUID) error {
	var rows []model.Opportunity
	err := tx.Select("contribution_id", "collaborator_id").
		Where("contribution_id IN (SELECT id FROM contributions WHERE author_id = ?)", posterID).
		Where("state = 'in_progress' AND collaborator_id IS NOT NULL").Find(&rows).Error
	if err != nil {
		return fmt.Errorf("select collaborations of poster %s: %w", posterID, err)
	}
	for _, row := range rows {
		item := model.Activity{UserID: *row.CollaboratorID, Kind: api.ActivityKindCollabCancelled, RefID: row.ContributionID}
		if err := activity.CreateItem(tx, item); err != nil {
			return err
		}
	}
	return nil
}
