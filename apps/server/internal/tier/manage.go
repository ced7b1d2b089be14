package tier

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/creator"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/textinput"
	"goodturn/server/internal/user"
)

const maxActiveTierCount = 5

// CreateTier adds a tier for the viewer, who must be an eligible creator.
func (s *Service) CreateTier(ctx context.Context, viewerID uuid.UUID, input api.TierInput) (api.Tier, error) {
	row, err := parseTier(api.TierUpdate{Name: input.Name, MonthlyCoins: input.MonthlyCoins, Perks: input.Perks})
	if err != nil {
		return api.Tier{}, err
	}
	return database.QueryInTransaction(ctx, s.db, func(tx *database.Tx) (api.Tier, error) {
		// The lock serializes the creator's requests, so that they cannot exceed maxActiveTierCount.
		if err := user.LockUsers(tx, viewerID); err != nil {
			return api.Tier{}, err
		}
		if err := creator.RequireEligible(tx.DB, viewerID); err != nil {
			return api.Tier{}, err
		}
		row.ID, row.CreatorID, row.State, row.CreatedAt = input.ID, viewerID, api.TierStateActive, tx.Now
		if _, err := tx.InsertIfAbsent(&row); err != nil {
			return api.Tier{}, err
		}
		if err := enforceTierLimit(tx, viewerID); err != nil {
			return api.Tier{}, err
		}
		created, err := loadOwnTier(tx.DB, viewerID, input.ID)
		if apperror.IsKind(err, apperror.NotFound) {
			return api.Tier{}, apperror.NewIDConflict("tier", input.ID)
		}
		return created, err
	})
}

// UpdateTier edits one of the viewer's active tiers.
func (s *Service) UpdateTier(ctx context.Context, viewerID, tierID uuid.UUID, input api.TierUpdate) (api.Tier, error) {
	update, err := parseTier(input)
	if err != nil {
		return api.Tier{}, err
	}
	return database.QueryInTransaction(ctx, s.db, func(tx *database.Tx) (api.Tier, error) {
		query := tx.Scopes(database.LockRows).Where("id = ? AND creator_id = ?", tierID, viewerID)
		row, err := database.TakeRow[model.Tier](query, "tier", tierID)
		if err != nil {
			return api.Tier{}, err
		}
		if err := authorizeUpdate(tx, row, update); err != nil {
			return api.Tier{}, err
		}
		if err := tx.Model(&row).Select("name", "monthly_coins", "perks").Updates(update).Error; err != nil {
			return api.Tier{}, fmt.Errorf("update tier %s: %w", tierID, err)
		}
		return loadOwnTier(tx.DB, viewerID, tierID)
	})
}

// ArchiveTier closes one of the viewer's tiers to joins and renewals. Members keep the paid period.
func (s *Service) ArchiveTier(ctx context.Context, viewerID, tierID uuid.UUID) error {
	result := s.db.WithContext(ctx).Model(&model.Tier{}).Where("id = ? AND creator_id = ?", tierID, viewerID).
		Update("state", api.TierStateArchived)
	if result.Error != nil {
		return fmt.Errorf("archive tier %s: %w", tierID, result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.NewNotFound("tier", tierID)
	}
	return nil
}

func parseTier(input api.TierUpdate) (model.Tier, error) {
	name, err := textinput.TrimRequired("name", input.Name)
	if err != nil {
		return model.Tier{}, err
	}
	perks, err := textinput.TrimRequired("perks", input.Perks)
	return model.Tier{Name: name, MonthlyCoins: input.MonthlyCoins, Perks: perks}, err
}

func enforceTierLimit(tx *database.Tx, creatorID uuid.UUID) error {
	var activeCount int64
	if err := tx.Table("tiers").Where("creator_id = ? AND state = 'active'", creatorID).Count(&activeCount).Error; err != nil {
		return fmt.Errorf("count active tiers of creator %s: %w", creatorID, err)
	}
	if activeCount > maxActiveTierCount {
		return apperror.New(apperror.Conflict, api.ErrorCodeTierLimitReached,
			"a creator can have at most %d active tiers", maxActiveTierCount)
	}
	return nil
}

func authorizeUpdate(tx *database.Tx, current, update model.Tier) error {
	if current.State != api.TierStateActive {
		return apperror.NewInvalidState("tier %s is archived", current.ID)
	}
	// A join holds the same lock, so the creator gains no member before this transaction commits.
	if err := user.LockUsers(tx, current.CreatorID); err != nil {
		return err
	}
	if err := creator.RequireEligible(tx.DB, current.CreatorID); err != nil {
		return err
	}
	if update.MonthlyCoins == current.MonthlyCoins {
		return nil
	}
	// Prices rank the tiers, so changing one would change what the members of any other can open.
	hasMembers, err := database.HasRows(
		tx.Table("tier_subscriptions").Where("creator_id = ? AND state = 'active'", current.CreatorID))
	if err == nil && hasMembers {
		return apperror.New(apperror.Conflict, api.ErrorCodeTierHasMembers,
			"monthlyCoins cannot change while the creator has active members")
	}
	return err
}
