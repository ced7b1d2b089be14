package live

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/realtime"
	"goodturn/server/internal/visibility"
)

// roomAccess is a visible session and the viewer's participant row, whose columns are zero if there
// is none.
type roomAccess struct {
	model.LiveSession
	ParticipantRole api.LiveParticipantRole
	IsHandRaised    bool
}

var deniedViewersQuery = `
	SELECT room_id, user_id FROM unnest(?::uuid[], ?::uuid[]) AS viewers (room_id, user_id)
	WHERE NOT EXISTS (
			SELECT FROM live_sessions
			WHERE live_sessions.id = viewers.room_id AND ` + visibility.BuildLiveSessionCondition("viewers.user_id") + `)
		OR EXISTS (
			SELECT FROM live_participants
			WHERE session_id = viewers.room_id AND live_participants.user_id = viewers.user_id AND role = 'removed')`

// AdmitViewer implements realtime.Rooms. Admitting the host stops the grace period at once.
func (s *Service) AdmitViewer(ctx context.Context, viewer realtime.Viewer) (bool, error) {
	access, err := requireRoomAccess(s.db.WithContext(ctx), viewer.UserID, viewer.RoomID)
	switch {
	case apperror.IsKind(err, apperror.NotFound), apperror.IsKind(err, apperror.Forbidden):
		return false, nil
	case err != nil:
		return false, err
	case access.HostID == viewer.UserID:
		return true, s.updateLiveRoom(ctx, access.ID, map[string]any{"host_last_seen_at": s.db.Now()})
	default:
		return true, nil
	}
}

// FindDeniedViewers implements realtime.Rooms.
func (s *Service) FindDeniedViewers(ctx context.Context, viewers []realtime.Viewer) ([]realtime.Viewer, error) {
	roomIDs, userIDs := lo.UnzipBy2(viewers, func(viewer realtime.Viewer) (uuid.UUID, uuid.UUID) {
		return viewer.RoomID, viewer.UserID
	})
	var deniedViewers []realtime.Viewer
	err := s.db.WithContext(ctx).Raw(deniedViewersQuery, model.UUIDArray(roomIDs), model.UUIDArray(userIDs)).
		Scan(&deniedViewers).Error
	if err != nil {
		return nil, fmt.Errorf("select denied viewers: %w", err)
	}
	return deniedViewers, nil
}

// requireRoomAccess refuses a viewer who is outside the session's audience or whom the host removed.
func requireRoomAccess(db *gorm.DB, viewerID, sessionID uuid.UUID) (roomAccess, error) {
	query := db.Table("live_sessions").
		Select("live_sessions.*, participant.role AS participant_role, participant.hand_raised_at IS NOT NULL AS is_hand_raised").
		Joins(`LEFT JOIN live_participants AS participant
			ON participant.session_id = live_sessions.id AND participant.user_id = ?`, viewerID).
		Where("live_sessions.id = ?", sessionID).
		Where(visibility.LiveSessionCondition, visibility.BindViewer(viewerID))
	access, err := database.TakeRow[roomAccess](query, "Live session", sessionID)
	if err == nil && access.ParticipantRole == api.LiveParticipantRoleRemoved {
		return access, apperror.New(apperror.Forbidden, api.ErrorCodeRemovedFromRoom,
			"the host removed the viewer from Live session %s", sessionID)
	}
	return access, err
}

// lockHostedSession locks a session of which the viewer is the host.
func lockHostedSession(tx *database.Tx, viewerID, sessionID uuid.UUID) (model.LiveSession, error) {
	access, err := requireRoomAccess(tx.Scopes(database.LockRows), viewerID, sessionID)
	if err == nil && access.HostID != viewerID {
		err = apperror.NewForbidden("the viewer does not host Live session %s", sessionID)
	}
	return access.LiveSession, err
}

func requireState(session model.LiveSession, expectedState api.LiveState) error {
	if session.State != expectedState {
		return apperror.NewInvalidState("Live session %s is %s, not %s", session.ID, session.State, expectedState)
	}
	return nil
}

func (a roomAccess) getRole(viewerID uuid.UUID) api.LiveRole {
	switch {
	case a.HostID == viewerID:
		return api.LiveRoleHost
	case a.ParticipantRole == api.LiveParticipantRoleSpeaker:
		return api.LiveRoleSpeaker
	default:
		return api.LiveRoleViewer
	}
}
