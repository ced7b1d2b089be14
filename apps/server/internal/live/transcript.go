package live

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"goodturn/server/internal/api"
	"goodturn/server/internal/model"
	"goodturn/server/internal/pagination"
	"goodturn/server/internal/user"
	"goodturn/server/internal/visibility"
)

const giftJoin = "LEFT JOIN gifts ON gifts.id = live_messages.gift_id"

type messageRow struct {
	model.LiveMessage
	User         user.SummaryRow `gorm:"embedded;embeddedPrefix:users__"`
	GiftName     api.GiftName
	GiftCoinCost int
}

var (
	messageColumns = "live_messages.*, gifts.name AS gift_name, gifts.coin_cost AS gift_coin_cost, " +
		user.BuildSummaryColumns("users")
	messageCondition = "live_messages.removed_by IS NULL AND " +
		visibility.BuildUnblockedCondition(visibility.Viewer, "live_messages.user_id")
	messageOrder = pagination.Order{TimeColumn: "live_messages.created_at", IDColumn: "live_messages.id"}
)

// ListMessages returns one stream of a room, newest first.
func (s *Service) ListMessages(
	ctx context.Context, viewerID, sessionID uuid.UUID, stream api.LiveStream, request pagination.Request,
) (api.LiveMessagePage, error) {
	db := s.db.WithContext(ctx)
	if _, err := requireRoomAccess(db, viewerID, sessionID); err != nil {
		return api.LiveMessagePage{}, err
	}
	query := selectMessages(db).
		Where("live_messages.session_id = ? AND (live_messages.kind = 'stage') = ?", sessionID, stream == api.LiveStreamStage).
		Where(messageCondition, visibility.BindViewer(viewerID))
	rows, nextCursor, err := pagination.FetchPage(query, request, messageOrder,
		func(row messageRow) pagination.Key { return pagination.Key{Time: row.CreatedAt, ID: row.ID} })
	items := lo.Map(rows, func(row messageRow, _ int) api.LiveMessage { return row.toMessage() })
	return api.LiveMessagePage{Items: items, NextCursor: nextCursor}, err
}

func selectMessages(db *gorm.DB) *gorm.DB {
	return db.Table("live_messages").Select(messageColumns).
		Joins("JOIN users ON users.id = live_messages.user_id").Joins(giftJoin)
}

func (r messageRow) toMessage() api.LiveMessage {
	var gift *api.Gift
	if r.GiftID != nil {
		gift = &api.Gift{ID: *r.GiftID, Name: r.GiftName, CoinCost: r.GiftCoinCost}
	}
	return buildMessage(r.LiveMessage, r.User, gift)
}

func buildMessage(row model.LiveMessage, sender user.SummaryRow, gift *api.Gift) api.LiveMessage {
	return api.LiveMessage{
		ID:        row.ID,
		SessionID: row.SessionID,
		User:      sender.ToSummary(),
		Kind:      row.Kind,
		Body:      row.Body,
		Gift:      gift,
		CreatedAt: row.CreatedAt,
	}
}
