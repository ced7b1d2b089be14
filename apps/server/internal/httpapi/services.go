package httpapi

import (
	"goodturn/server/internal/account"
	"goodturn/server/internal/activity"
	"goodturn/server/internal/auth"
	"goodturn/server/internal/community"
	"goodturn/server/internal/contribution"
	"goodturn/server/internal/creator"
	"goodturn/server/internal/discover"
	"goodturn/server/internal/helpfulmark"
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

// Services holds the service of each feature.
type Services struct {
	Account      *account.Service
	Activity     *activity.Service
	Auth         *auth.Service
	Community    *community.Service
	Contribution *contribution.Service
	Creator      *creator.Service
	Discover     *discover.Service
	HelpfulMark  *helpfulmark.Service
	Ledger       *ledger.Service
	Live         *live.Service
	Media        *media.Service
	Messaging    *messaging.Service
	Moderation   *moderation.Service
	Opportunity  *opportunity.Service
	Profile      *profile.Service
	Relationship *relationship.Service
	Reply        *reply.Service
	Share        *share.Service
	Studio       *studio.Service
	Tier         *tier.Service
	User         *user.Service
}
