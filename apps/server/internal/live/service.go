// Package live owns Live sessions and their rooms.
package live

import (
	"github.com/redis/go-redis/v9"

	"goodturn/server/internal/database"
)

// Service implements the Live operations.
type Service struct {
	db                 *database.DB
	redisClient        *redis.Client
	giftBlockedRegions []string
}

// NewService returns a Service.
func NewService(db *database.DB, redisClient *redis.Client, giftBlockedRegions []string) *Service {
	return &Service{db: db, redisClient: redisClient, giftBlockedRegions: giftBlockedRegions}
}
