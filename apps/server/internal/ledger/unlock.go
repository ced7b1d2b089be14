package ledger

import (
	"context"

	"github.com/google/uuid"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/visibility"
)

// UnlockContribution buys permanent access to a contribution. Repeating it returns the current balance.
func (s *Service) UnlockContribution(ctx context.Context, viewerID uuid.UUID, input api.UnlockInput) (api.CoinBalance, error) {
	return database.QueryInTransaction(ctx, s.db, func(tx *database.Tx) (api.CoinBalance, error) {
		// The lock delays a removal or a price change without serializing the buyers.
		contribution, err := visibility.RequireContribution(tx.DB, viewerID, input.ContributionID, database.LockRowsForShare)
		if err != nil {
			return api.CoinBalance{}, err
		}
		if contribution.CoinPrice == nil {
			return api.CoinBalance{}, apperror.New(apperror.Conflict, api.ErrorCodeNotForSale,
				"contribution %s has access %s, expected coins", contribution.ID, contribution.Access)
		}

		// The primary key makes a concurrent repeat wait here until the first request has finished.
		isInserted, err := tx.InsertIfAbsent(&model.Unlock{
			UserID: viewerID, ContributionID: contribution.ID, CoinsPaid: *contribution.CoinPrice, CreatedAt: tx.Now,
		})
		if err != nil {
			return api.CoinBalance{}, err
		}
		if !isInserted {
			return LoadBalance(tx.DB, viewerID)
		}
		return PayCreator(tx, Payment{
			BuyerID:       viewerID,
			CreatorID:     contribution.AuthorID,
			Source:        api.EarningSourceUnlock,
			RefID:         contribution.ID,
			Price:         *contribution.CoinPrice,
			ExpectedPrice: input.ExpectedPrice,
			Activity:      model.Activity{Kind: api.ActivityKindUnlock, RefID: contribution.ID, ContributionID: &contribution.ID},
		})
	})
}
