package live

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/realtime"
	"goodturn/server/internal/visibility"
)

const maxSpeakerCount = 6

var participantCondition = visibility.BuildLiveSessionCondition("live_participants.user_id")

// participant is a user other than the host in a locked session that is live.
type participant struct {
	actor
	row    model.LiveParticipant
	hostID uuid.UUID
}

// RaiseHand asks the host to make the viewer a speaker.
func (s *Service) RaiseHand(ctx context.Context, viewerID, sessionID uuid.UUID) error {
	return s.db.RunTransaction(ctx, func(tx *database.Tx) error {
		current, err := lockOwnParticipant(tx, viewerID, sessionID)
		if err != nil || current.row.Role != api.LiveParticipantRoleViewer {
			return err
		}
		return current.saveState(tx, api.LiveParticipantRoleViewer, true)
	})
}

// LowerHand withdraws the viewer's request to speak, or takes the viewer off the stage.
func (s *Service) LowerHand(ctx context.Context, viewerID, sessionID uuid.UUID) error {
	return s.db.RunTransaction(ctx, func(tx *database.Tx) error {
		current, err := lockOwnParticipant(tx, viewerID, sessionID)
		if err != nil || current.row.Role == api.LiveParticipantRoleRemoved {
			return err
		}
		return current.saveState(tx, api.LiveParticipantRoleViewer, false)
	})
}

// UpdateParticipant sets a user's role as the host, and lowers that user's hand.
func (s *Service) UpdateParticipant(
	ctx context.Context, viewerID, sessionID, userID uuid.UUID, role api.LiveParticipantRole,
) error {
	return s.db.RunTransaction(ctx, func(tx *database.Tx) error {
		session, err := lockHostedSession(tx, viewerID, sessionID)
		if err != nil {
			return err
		}
		current, err := loadParticipant(tx, session, userID)
		if err != nil {
			return err
		}
		if role == api.LiveParticipantRoleSpeaker && current.row.Role != role {
			return current.approveHand(tx)
		}
		return current.saveState(tx, role, false)
	})
}

func lockOwnParticipant(tx *database.Tx, viewerID, sessionID uuid.UUID) (participant, error) {
	access, err := requireRoomAccess(tx.Scopes(database.LockRows), viewerID, sessionID)
	if err != nil {
		return participant{}, err
	}
	return loadParticipant(tx, access.LiveSession, viewerID)
}

// loadParticipant is a statement apart from the one that locks session, so that it sees the writes
// of the lock's previous holder.
func loadParticipant(tx *database.Tx, session model.LiveSession, userID uuid.UUID) (participant, error) {
	if err := requireState(session, api.LiveStateLive); err != nil {
		return participant{}, err
	}
	if userID == session.HostID {
		return participant{}, apperror.NewInvalidState("user %s hosts Live session %s", userID, session.ID)
	}
	row := model.LiveParticipant{SessionID: session.ID, UserID: userID, Role: api.LiveParticipantRoleViewer}
	if err := tx.Where("session_id = ? AND user_id = ?", session.ID, userID).Find(&row).Error; err != nil {
		return participant{}, fmt.Errorf("select participant %s of Live session %s: %w", userID, session.ID, err)
	}
	user, err := loadActor(tx, userID)
	return participant{actor: user, row: row, hostID: session.HostID}, err
}

func (p participant) approveHand(tx *database.Tx) error {
	if p.row.HandRaisedAt == nil {
		return apperror.NewInvalidState("user %s has no raised hand", p.row.UserID)
	}
	var speakerCount int64
	err := selectParticipants(tx.DB, p.row.SessionID).Where("live_participants.role = 'speaker'").Count(&speakerCount).Error
	if err != nil {
		return fmt.Errorf("count speakers of Live session %s: %w", p.row.SessionID, err)
	}
	if speakerCount >= maxSpeakerCount {
		return apperror.New(apperror.Conflict, api.ErrorCodeStageFull, "the stage already has %d speakers", maxSpeakerCount)
	}
	if err := p.saveState(tx, api.LiveParticipantRoleSpeaker, false); err != nil {
		return err
	}
	announcement := model.LiveMessage{
		ID: uuid.New(), SessionID: p.row.SessionID, UserID: p.row.UserID, Kind: api.LiveMessageKindSystem, CreatedAt: tx.Now,
	}
	if err := tx.Create(&announcement).Error; err != nil {
		return fmt.Errorf("insert system message into Live session %s: %w", p.row.SessionID, err)
	}
	p.queueMessageEvent(tx, announcement, nil)
	return nil
}

// saveState stores a change and sends live.hand to the host and the user, and to the room if the
// stage changed.
func (p participant) saveState(tx *database.Tx, role api.LiveParticipantRole, isHandRaised bool) error {
	if role == p.row.Role && isHandRaised == (p.row.HandRaisedAt != nil) {
		return nil
	}
	updated := model.LiveParticipant{SessionID: p.row.SessionID, UserID: p.row.UserID, Role: role}
	if isHandRaised {
		updated.HandRaisedAt = &tx.Now
	}
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&updated).Error; err != nil {
		return fmt.Errorf("save participant %s of Live session %s: %w", updated.UserID, updated.SessionID, err)
	}

	envelope := realtime.Envelope{UserIDs: []uuid.UUID{p.hostID, updated.UserID}, Event: api.LiveHandEvent{
		Type: api.LiveHandEventTypeLiveHand, SessionID: updated.SessionID,
		User: p.User.ToSummary(), Role: role, IsHandRaised: isHandRaised,
	}}
	if role == api.LiveParticipantRoleSpeaker || p.row.Role == api.LiveParticipantRoleSpeaker {
		envelope.RoomID, envelope.ExcludedUserIDs = updated.SessionID, p.BlockedUserIDs
	}
	tx.QueueEvent(envelope)
	if role == api.LiveParticipantRoleRemoved {
		tx.QueueEvent(realtime.Envelope{RecheckedUserIDs: []uuid.UUID{updated.UserID}})
	}
	return nil
}

// selectParticipants omits those who have left the audience, so they do not count as speakers.
func selectParticipants(db *gorm.DB, sessionID uuid.UUID) *gorm.DB {
	return db.Table("live_participants").
		Joins("JOIN live_sessions ON live_sessions.id = live_participants.session_id").
		Where("live_participants.session_id = ?", sessionID).Where(participantCondition)
}
