package reputation

import (
	"database/sql"
	"fmt"
	"time"

	"github.com/google/uuid"

	"goodturn/server/internal/activity"
	"goodturn/server/internal/api"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
)

const (
	daysPerWeek         = 7
	activeWeekItemCount = 3
)

const weekUnawardedCondition = `NOT EXISTS (
	SELECT FROM reputation_events WHERE user_id = @user AND week_start = @week_start)`

const weekAwardDueQuery = `
	SELECT count(*) >= @item_count AND ` + weekUnawardedCondition + ` FROM (
		SELECT created_at FROM contributions WHERE author_id = @user AND removed_by IS NULL
		UNION ALL
		SELECT created_at FROM replies WHERE author_id = @user AND removed_by IS NULL
	) AS items
	WHERE created_at >= @week_start AND created_at < @week_end`

// RecordParticipation awards the active week and creates its Activity item, once per week, if the
// contribution or reply that tx has just inserted is at least the user's third of the week.
func RecordParticipation(tx *database.Tx, userID uuid.UUID) error {
	weekStart := getWeekStart(tx.Now)
	isDue, err := isWeekAwardDue(tx, userID, weekStart)
	if err != nil || !isDue {
		return err
	}
	const kind = api.ReputationEventKindParticipationWeek
	event := model.ReputationEvent{UserID: userID, Kind: kind, Points: pointsByKind[kind], WeekStart: &weekStart}
	if err := appendEvent(tx, event); err != nil {
		return err
	}
	return activity.CreateItem(tx, model.Activity{
		UserID: userID, Kind: api.ActivityKindParticipationWeek, RefID: userID, Points: event.Points,
	})
}

// isWeekAwardDue locks the user's row before it counts, so that concurrent posts see each other. A
// week that is already awarded costs one statement and takes no lock.
func isWeekAwardDue(tx *database.Tx, userID uuid.UUID, weekStart time.Time) (bool, error) {
	userArgument, weekArgument := sql.Named("user", userID), sql.Named("week_start", weekStart)
	isUnawarded, err := database.HasRows(tx.Table("users").Scopes(database.LockRows).
		Where("id = @user AND "+weekUnawardedCondition, userArgument, weekArgument))
	if err != nil || !isUnawarded {
		return false, err
	}
	var isDue bool
	err = tx.Raw(weekAwardDueQuery, userArgument, weekArgument, sql.Named("item_count", activeWeekItemCount),
		sql.Named("week_end", weekStart.AddDate(0, 0, daysPerWeek))).Scan(&isDue).Error
	if err != nil {
		return false, fmt.Errorf("count weekly contributions and replies of user %s: %w", userID, err)
	}
	return isDue, nil
}

// getWeekStart returns the latest Monday 00:00 UTC that is not after now.
func getWeekStart(now time.Time) time.Time {
	daysSinceMonday := int(now.Weekday()-time.Monday+daysPerWeek) % daysPerWeek
	return now.Truncate(dayDuration).AddDate(0, 0, -daysSinceMonday)
}
