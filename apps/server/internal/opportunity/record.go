package opportunity

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/contribution"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/visibility"
)

// record is an opportunity's row and the contribution that it extends. Every change to an opportunity
// or its responses holds the lock on the contribution's row.
type record struct {
	model.Opportunity
	parent model.Contribution
}

// requireRecord returns an opportunity that the viewer can see, locked behind a price or not.
func requireRecord(db *gorm.DB, viewerID, opportunityID uuid.UUID, scopes ...func(*gorm.DB) *gorm.DB) (record, error) {
	visible, err := visibility.RequireContribution(db, viewerID, opportunityID, scopes...)
	if err != nil {
		return record{}, err
	}
	return loadRecord(db, visible.Contribution)
}

// lockOwnRecord locks an opportunity and refuses a viewer who is not its poster.
func lockOwnRecord(tx *database.Tx, viewerID, opportunityID uuid.UUID) (record, error) {
	parent, err := contribution.LockOwnContribution(tx, viewerID, opportunityID)
	if err != nil {
		return record{}, err
	}
	return loadRecord(tx.DB, parent)
}

func loadRecord(db *gorm.DB, parent model.Contribution) (record, error) {
	row, err := database.TakeRow[model.Opportunity](db.Where("contribution_id = ?", parent.ID), "opportunity", parent.ID)
	return record{Opportunity: row, parent: parent}, err
}

func (r record) requireOpenState() error {
	if r.State != api.OpportunityStateOpen {
		return apperror.NewInvalidState("opportunity %s has state %s, expected open", r.ContributionID, r.State)
	}
	return nil
}

func (r record) updateColumns(tx *database.Tx, columns map[string]any) error {
	err := tx.Model(&model.Opportunity{}).Where("contribution_id = ?", r.ContributionID).Updates(columns).Error
	if err != nil {
		return fmt.Errorf("update opportunity %s: %w", r.ContributionID, err)
	}
	return nil
}

// buildActivityItem returns an item about the opportunity, without a recipient.
func (r record) buildActivityItem(kind api.ActivityKind, actorID *uuid.UUID) model.Activity {
	return model.Activity{
		Kind: kind, RefID: r.ContributionID, ActorID: actorID, ContributionID: &r.ContributionID,
		CommunityID: r.parent.CommunityID,
	}
}
