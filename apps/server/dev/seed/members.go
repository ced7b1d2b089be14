package seed

import (
	"cmp"
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"goodturn/server/internal/api"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/user"
)

// EmailSuffix ends every seeded address. The domain is reserved for examples.
const EmailSuffix = "@example.com"

// unreadActivityAge is the age of the oldest Activity item that is still unread.
const unreadActivityAge = 100 * time.Minute

type memberEntry struct {
	Key      string   `json:"key"`
	Name     string   `json:"name"`
	Handle   string   `json:"handle"`
	Role     string   `json:"role"`
	Avatar   string   `json:"avatar"`
	Bio      string   `json:"bio"`
	Tags     []string `json:"tags"`
	Follows  []string `json:"follows"`
	CoinPack string   `json:"coinPack"`
	IsStaff  bool     `json:"isStaff"`
}

// DemoAccount is a seeded member that the dev app offers on its sign-in screen.
type DemoAccount struct {
	Email       string `json:"email"`
	DisplayName string `json:"displayName"`
	Role        string `json:"role"`
}

// ListDemoAccounts returns the members that have a role to demonstrate.
func ListDemoAccounts() ([]DemoAccount, error) {
	data, err := readDataset("data/members.yaml")
	return lo.FilterMap(data.Members, func(entry memberEntry, _ int) (DemoAccount, bool) {
		return DemoAccount{Email: entry.Key + EmailSuffix, DisplayName: entry.Name, Role: entry.Role}, entry.Role != ""
	}), err
}

func (s *seeder) planMember(entry memberEntry) {
	s.memberKeys = append(s.memberKeys, entry.Key)
	s.addStep(historyLength, func(ctx context.Context) error { return s.createMember(ctx, entry) })
	for index, followee := range entry.Follows {
		age := historyLength / time.Duration(2+index*index*4)
		s.addStep(age, func(ctx context.Context) error {
			return s.Relationship.FollowUser(ctx, s.userIDs[entry.Key], s.userIDs[followee])
		})
	}
	s.addStep(historyLength-30*day, func(ctx context.Context) error {
		receipt := cmp.Or(entry.CoinPack, "coins_500") + ":" + uuid.NewString()
		purchase := api.PurchaseInput{Store: api.StoreAppStore, Receipt: receipt}
		return dropResult(s.Ledger.PurchaseCoins(ctx, s.userIDs[entry.Key], purchase))
	})
	s.addStep(unreadActivityAge, func(ctx context.Context) error {
		return s.Activity.MarkItemsRead(ctx, s.userIDs[entry.Key], s.db.Now())
	})
}

func (s *seeder) createMember(ctx context.Context, entry memberEntry) error {
	account, err := database.QueryInTransaction(ctx, s.db, func(tx *database.Tx) (model.User, error) {
		return user.FindOrCreate(tx, entry.Key+EmailSuffix)
	})
	if err != nil {
		return err
	}
	s.userIDs[entry.Key] = account.ID

	avatarID, err := s.uploadFile(ctx, account.ID, entry.Avatar, nil)
	if err != nil {
		return err
	}
	_, err = s.User.UpdateProfile(ctx, account.ID, api.ProfileInput{
		Handle: entry.Handle, DisplayName: entry.Name, Bio: &entry.Bio, Tags: entry.Tags, AvatarMediaID: avatarID,
	})
	if err != nil || !entry.IsStaff {
		return err
	}
	s.staffID = account.ID
	return s.Moderation.GrantStaff(ctx, account.Email)
}
