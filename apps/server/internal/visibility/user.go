package visibility

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
)

// RequireUser returns the user if they are onboarded and there is no block in either direction.
func RequireUser(db *gorm.DB, viewerID, userID uuid.UUID) (model.User, error) {
	query := db.Where("users.id = ?", userID).Where(UserCondition, BindViewer(viewerID))
	return database.TakeRow[model.User](query, "user", userID)
}
