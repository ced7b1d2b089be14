package reputation

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"goodturn/server/internal/api"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/user"
	"goodturn/server/internal/visibility"
)

const (
	dayDuration        = 24 * time.Hour
	maxDailyMarkPoints = 20
)

var pointsByKind = map[api.ReputationEventKind]int{
	api.ReputationEventKindAcceptedAnswer:    15,
	api.ReputationEventKindHelpfulMark:       2,
	api.ReputationEventKindCollabCompleted:   20,
	api.ReputationEventKindParticipationWeek: 3,
	api.ReputationEventKindReportUpheld:      -30,
}

// Award describes why a user gains or loses points. UserID, Kind and RefID identify it.
type Award struct {
	UserID uuid.UUID
	Kind   api.ReputationEventKind
	// RefID is, by Kind, the reply, the helpful mark, the opportunity or the reported item.
	RefID uuid.UUID
	// ActorID is the user who was helped. It is nil for a penalty.
	ActorID *uuid.UUID
	// ContributionID is the source of the points, or the parent of ReplyID.
	ContributionID *uuid.UUID
	// ReplyID is set if a reply is the source of the points.
	ReplyID *uuid.UUID
	// Tags are the tags of ContributionID. They are empty for a penalty.
	Tags []string
}

// AwardPoints applies the points of award.Kind and returns the points actually applied. They are 0 if
// the actor is the recipient, if the same award is already active, or for a mark past the daily cap.
// It locks the recipient's row, so a transaction that changes two users calls user.LockUsers first.
func AwardPoints(tx *database.Tx, award Award) (int, error) {
	if lo.FromPtr(award.ActorID) == award.UserID {
		return 0, nil
	}
	if err := user.LockUsers(tx, award.UserID); err != nil {
		return 0, err
	}
	isAwarded, err := database.HasRows(selectActiveAwards(tx).Scopes(filterAward(award.UserID, award.Kind, award.RefID)))
	if err != nil || isAwarded {
		return 0, err
	}
	points, err := calculatePoints(tx, award)
	if err != nil {
		return 0, err
	}
	tags, err := getPublicTags(tx, award)
	if err != nil {
		return 0, err
	}
	return points, appendEvent(tx, model.ReputationEvent{
		UserID:         award.UserID,
		Kind:           award.Kind,
		Points:         points,
		ActorID:        award.ActorID,
		RefID:          &award.RefID,
		ContributionID: award.ContributionID,
		ReplyID:        award.ReplyID,
		Tags:           tags,
	})
}

// calculatePoints applies the daily cap to a mark. The cap counts the day's active awards, not the
// day's net points, so reversing an earlier day's mark does not raise it. Restored marks were capped
// on their own day.
func calculatePoints(tx *database.Tx, award Award) (int, error) {
	points := pointsByKind[award.Kind]
	if award.Kind != api.ReputationEventKindHelpfulMark {
		return points, nil
	}
	dayStart := tx.Now.Truncate(dayDuration)
	var dayPoints int
	err := selectActiveAwards(tx).Select("coalesce(sum(points), 0)").
		Where("user_id = ? AND kind = ? AND points > 0 AND restored_event_id IS NULL", award.UserID, award.Kind).
		Where("created_at >= ? AND created_at < ?", dayStart, dayStart.Add(dayDuration)).
		Scan(&dayPoints).Error
	if err != nil {
		return 0, fmt.Errorf("sum daily mark points of user %s: %w", award.UserID, err)
	}
	return lo.Clamp(maxDailyMarkPoints-dayPoints, 0, points), nil
}

// getPublicTags returns award.Tags only if anyone can see the source. Points by tag are public, so
// they would otherwise reveal the subject of a followers-only or private community post.
func getPublicTags(tx *database.Tx, award Award) ([]string, error) {
	if len(award.Tags) == 0 {
		return nil, nil
	}
	isPublic, err := database.HasRows(tx.Table("contributions").Where("contributions.id = ?", award.ContributionID).
		Where(visibility.ListedCondition, visibility.BindViewer(uuid.Nil)))
	if err != nil || !isPublic {
		return nil, err
	}
	return award.Tags, nil
}

// eventFilter is a GORM scope on reputation_events.
type eventFilter = func(*gorm.DB) *gorm.DB

func selectActiveAwards(tx *database.Tx) *gorm.DB {
	return tx.Table("reputation_events").Where(activeAwardCondition)
}

func filterAward(userID uuid.UUID, kind api.ReputationEventKind, refID uuid.UUID) eventFilter {
	return func(query *gorm.DB) *gorm.DB {
		return query.Where("user_id = ? AND kind = ? AND ref_id = ?", userID, kind, refID)
	}
}
