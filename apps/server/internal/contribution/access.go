package contribution

import (
	"cmp"

	"github.com/samber/lo"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/creator"
	"goodturn/server/internal/database"
	"goodturn/server/internal/textinput"
)

// applyAccess stores the access fields that update sets. Only a change of the terms of sale requires
// an eligible creator, so a suspended one can still edit the text or make the item free.
func (r *revision) applyAccess(tx *database.Tx, update api.ContributionUpdate) error {
	previousPrice, previousTierID := lo.FromPtr(r.CoinPrice), lo.FromPtr(r.TierID)
	if update.Access != nil && *update.Access != r.Access {
		r.Access, r.CoinPrice, r.TierID = *update.Access, nil, nil
	}
	r.CoinPrice = cmp.Or(update.CoinPrice, r.CoinPrice)
	r.TierID = cmp.Or(update.TierID, r.TierID)
	r.Preview = textinput.TrimOptional(cmp.Or(update.Preview, r.Preview))
	if r.Access == api.AccessFree {
		r.Preview = nil
	}

	isNewPrice := r.CoinPrice != nil && *r.CoinPrice != previousPrice
	isNewTier := r.TierID != nil && *r.TierID != previousTierID
	if r.Access != api.AccessFree && (isNewPrice || isNewTier) {
		if err := creator.RequireEligible(tx.DB, r.AuthorID); err != nil {
			return err
		}
	}
	err := cmp.Or(
		validatePresence("coinPrice", r.CoinPrice != nil, r.Access == api.AccessCoins),
		validatePresence("tierId", r.TierID != nil, r.Access == api.AccessTier),
		validatePresence("preview", r.Preview != nil, r.Access != api.AccessFree),
	)
	if err != nil || !isNewTier {
		return err
	}
	return r.requireOwnActiveTier(tx)
}

func (r *revision) requireOwnActiveTier(tx *database.Tx) error {
	isOwnActiveTier, err := database.HasRows(
		tx.Table("tiers").Where("id = ? AND creator_id = ? AND state = 'active'", r.TierID, r.AuthorID))
	if err == nil && !isOwnActiveTier {
		return apperror.NewInvalidField("tierId", api.FieldErrorCodeInvalid)
	}
	return err
}

// validatePresence refuses field unless it is set exactly when it is expected.
func validatePresence(field string, isSet, isExpected bool) error {
	switch {
	case isExpected && !isSet:
		return apperror.NewInvalidField(field, api.FieldErrorCodeRequired)
	case isSet && !isExpected:
		return apperror.NewInvalidField(field, api.FieldErrorCodeInvalid)
	}
	return nil
}
