package live

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"golang.org/x/text/language"
	"gorm.io/gorm"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/database"
	"goodturn/server/internal/ledger"
	"goodturn/server/internal/model"
)

// SendGift pays the host once per input.ID, and returns the viewer's balance.
func (s *Service) SendGift(ctx context.Context, viewerID, sessionID uuid.UUID, input api.GiftInput) (api.CoinBalance, error) {
	return database.QueryInTransaction(ctx, s.db, func(tx *database.Tx) (api.CoinBalance, error) {
		access, err := requireRoomAccess(tx.Scopes(database.LockRows), viewerID, sessionID)
		if err != nil {
			return api.CoinBalance{}, err
		}
		gifts, err := s.listAvailableGifts(tx.DB, access.LiveSession, input.Region)
		if err != nil {
			return api.CoinBalance{}, err
		}
		gift := lo.FindOrElse(lo.ToSlicePtr(gifts), nil, func(gift *api.Gift) bool { return gift.ID == input.GiftID })
		draft := model.LiveMessage{
			ID: input.ID, SessionID: sessionID, UserID: viewerID, Kind: api.LiveMessageKindGift, CreatedAt: tx.Now,
		}
		_, isRepeated, err := postMessage(tx, draft, gift)
		switch {
		case err != nil:
			return api.CoinBalance{}, err
		case isRepeated:
			return ledger.LoadBalance(tx.DB, viewerID)
		case access.State != api.LiveStateLive:
			return api.CoinBalance{}, requireState(access.LiveSession, api.LiveStateLive)
		case gift == nil:
			return api.CoinBalance{}, apperror.New(apperror.Conflict, api.ErrorCodeGiftsUnavailable,
				"gift %s is not available in Live session %s from the viewer's region", input.GiftID, sessionID)
		}
		return ledger.PayCreator(tx, ledger.Payment{
			BuyerID: viewerID, CreatorID: access.HostID, Source: api.EarningSourceGift, RefID: input.ID,
			Price: gift.CoinCost, ExpectedPrice: input.ExpectedPrice,
			Activity: model.Activity{
				Kind: api.ActivityKindGift, RefID: sessionID, LiveSessionID: &sessionID, Note: new(string(gift.Name)),
			},
		})
	})
}

// listAvailableGifts is empty unless the session has gifts enabled, its host is still an eligible
// creator and region allows gifts.
func (s *Service) listAvailableGifts(db *gorm.DB, session model.LiveSession, region *string) ([]api.Gift, error) {
	gifts := []api.Gift{}
	if !session.GiftsEnabled || !s.isGiftRegion(lo.FromPtr(region)) {
		return gifts, nil
	}
	err := db.Table("gifts").Where("EXISTS (SELECT FROM users WHERE id = ? AND creator_status = 'eligible')", session.HostID).
		Order("coin_cost").Find(&gifts).Error
	if err != nil {
		return nil, fmt.Errorf("select gifts of Live session %s: %w", session.ID, err)
	}
	return gifts, nil
}

// isGiftRegion reports whether code names a country outside GIFT_BLOCKED_REGIONS. Parsing maps the
// alpha-3 and numeric forms of a code to alpha-2.
func (s *Service) isGiftRegion(code string) bool {
	region, err := language.ParseRegion(code)
	return err == nil && region.IsCountry() && !slices.ContainsFunc(s.giftBlockedRegions, func(blockedCode string) bool {
		return strings.EqualFold(strings.TrimSpace(blockedCode), region.Canonicalize().String())
	})
}
