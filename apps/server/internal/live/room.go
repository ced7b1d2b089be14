package live

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"goodturn/server/internal/api"
	"goodturn/server/internal/model"
	"goodturn/server/internal/user"
	"goodturn/server/internal/visibility"
)

// maxListedParticipantCount bounds a room's speakers plus its oldest raised hands.
const maxListedParticipantCount = 100

// GetRoom returns a room as the viewer sees it. Only the host gets the raised hands and, after the
// end, the statistics.
func (s *Service) GetRoom(ctx context.Context, viewerID, sessionID uuid.UUID, region *string) (api.LiveRoom, error) {
	db := s.db.WithContext(ctx)
	access, err := requireRoomAccess(db, viewerID, sessionID)
	if err != nil {
		return api.LiveRoom{}, err
	}
	isHost, isLive := access.HostID == viewerID, access.State == api.LiveStateLive
	room := api.LiveRoom{
		Role:            access.getRole(viewerID),
		IsHandRaised:    access.IsHandRaised && isLive,
		IsHostConnected: isHostConnected(access.LiveSession, s.db.Now()),
		Gifts:           []api.Gift{},
	}
	if room.Session, err = loadSession(db, sessionID); err != nil {
		return api.LiveRoom{}, err
	}
	if room.Speakers, room.RaisedHands, err = listParticipants(db, viewerID, sessionID, isHost && isLive); err != nil {
		return api.LiveRoom{}, err
	}
	switch {
	case isLive && !isHost:
		room.Gifts, err = s.listAvailableGifts(db, access.LiveSession, region)
	case isHost && access.State == api.LiveStateEnded:
		room.Statistics, err = loadStatistics(db, access.LiveSession)
	}
	return room, err
}

func listParticipants(
	db *gorm.DB, viewerID, sessionID uuid.UUID, includesRaisedHands bool,
) (speakers, raisedHands []api.UserSummary, err error) {
	var rows []struct {
		Role api.LiveParticipantRole
		User user.SummaryRow `gorm:"embedded;embeddedPrefix:users__"`
	}
	err = selectParticipants(db, sessionID).Select("live_participants.role, "+user.BuildSummaryColumns("users")).
		Joins("JOIN users ON users.id = live_participants.user_id").
		Where("live_participants.role = 'speaker' OR (? AND live_participants.hand_raised_at IS NOT NULL)", includesRaisedHands).
		Where(visibility.UserCondition, visibility.BindViewer(viewerID)).
		Order("live_participants.hand_raised_at NULLS FIRST, users.handle").Limit(maxListedParticipantCount).
		Find(&rows).Error
	if err != nil {
		return nil, nil, fmt.Errorf("select participants of Live session %s: %w", sessionID, err)
	}
	speakers, raisedHands = []api.UserSummary{}, []api.UserSummary{}
	for _, row := range rows {
		if row.Role == api.LiveParticipantRoleSpeaker {
			speakers = append(speakers, row.User.ToSummary())
		} else {
			raisedHands = append(raisedHands, row.User.ToSummary())
		}
	}
	return speakers, raisedHands, nil
}

func loadStatistics(db *gorm.DB, session model.LiveSession) (*api.LiveStatistics, error) {
	var statistics api.LiveStatistics
	err := db.Table("live_messages").
		Select(`count(*) FILTER (WHERE kind IN ('chat', 'stage') AND removed_by IS NULL) AS message_count,
			count(gifts.id) AS gift_count, coalesce(sum(gifts.coin_cost), 0) AS gift_coins`).
		Joins(giftJoin).Where("session_id = ?", session.ID).Scan(&statistics).Error
	if err != nil {
		return nil, fmt.Errorf("select statistics of Live session %s: %w", session.ID, err)
	}
	statistics.PeakViewerCount = session.PeakViewerCount
	return &statistics, nil
}
