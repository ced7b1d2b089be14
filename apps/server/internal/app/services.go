package app

import (
	"github.com/redis/go-redis/v9"

	"goodturn/server/internal/account"
	"goodturn/server/internal/activity"
	"goodturn/server/internal/auth"
	"goodturn/server/internal/community"
	"goodturn/server/internal/contribution"
	"goodturn/server/internal/creator"
	"goodturn/server/internal/database"
	"goodturn/server/internal/discover"
	"goodturn/server/internal/helpfulmark"
	"goodturn/server/internal/httpapi"
	"goodturn/server/internal/ledger"
	"goodturn/server/internal/live"
	"goodturn/server/internal/media"
	"goodturn/server/internal/messaging"
	"goodturn/server/internal/moderation"
	"goodturn/server/internal/opportunity"
	"goodturn/server/internal/profile"
	"goodturn/server/internal/relationship"
	"goodturn/server/internal/reply"
	"goodturn/server/internal/share"
	"goodturn/server/internal/studio"
	"goodturn/server/internal/tier"
	"goodturn/server/internal/user"
)

func newServices(db *database.DB, redisClient *redis.Client, dependencies Dependencies) (httpapi.Services, error) {
	settings := dependencies.Config
	users := user.NewService(db, settings.PublicBaseURL)
	authentication, err := auth.NewService(db, users, dependencies.Mail, settings)
	if err != nil {
		return httpapi.Services{}, err
	}
	return httpapi.Services{
		Account:      account.NewService(db),
		Activity:     activity.NewService(db),
		Auth:         authentication,
		Community:    community.NewService(db),
		Contribution: contribution.NewService(db),
		Creator:      creator.NewService(db),
		Discover:     discover.NewService(db),
		HelpfulMark:  helpfulmark.NewService(db),
		Ledger:       ledger.NewService(db, dependencies.Receipts),
		Live:         live.NewService(db, redisClient, settings.GiftBlockedRegions),
		Media:        media.NewService(db, dependencies.Objects),
		Messaging:    messaging.NewService(db),
		Moderation:   moderation.NewService(db),
		Opportunity:  opportunity.NewService(db),
		Profile:      profile.NewService(db),
		Relationship: relationship.NewService(db),
		Reply:        reply.NewService(db),
		Share:        share.NewService(db, settings),
		Studio:       studio.NewService(db),
		Tier:         tier.NewService(db),
		User:         users,
	}, nil
}
