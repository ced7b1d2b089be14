package seed

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"goodturn/server/internal/api"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
)

const messageInterval = 3 * time.Minute

type messageEntry struct {
	Author string `json:"author"`
	Body   string `json:"body"`
	Image  string `json:"image"`
}

type threadEntry struct {
	Age  duration `json:"age"`
	Name *string  `json:"name"`
	// Members starts with the member who creates the thread.
	Members  []string       `json:"members"`
	Messages []messageEntry `json:"messages"`
}

type liveSessionEntry struct {
	Title string   `json:"title"`
	Host  string   `json:"host"`
	Age   duration `json:"age"`
	// StartsAfter schedules the session. Without it, the session starts at once and then ends.
	StartsAfter duration                `json:"startsAfter"`
	Messages    []messageEntry          `json:"messages"`
	Gifts       map[string]api.GiftName `json:"gifts"`
}

func (s *seeder) planThread(entry threadEntry) {
	threadID, age := uuid.New(), entry.Age.Duration
	s.addStep(age, func(ctx context.Context) error {
		memberIDs := lo.Map(entry.Members, func(key string, _ int) uuid.UUID { return s.userIDs[key] })
		input := api.ThreadInput{ID: threadID, MemberIds: memberIDs[1:], Name: entry.Name}
		return dropResult(s.Messaging.CreateThread(ctx, memberIDs[0], input))
	})
	for _, message := range entry.Messages {
		age -= messageInterval
		s.addStep(age, func(ctx context.Context) error {
			return s.sendMessage(ctx, threadID, message)
		})
	}
}

func (s *seeder) sendMessage(ctx context.Context, threadID uuid.UUID, entry messageEntry) error {
	senderID := s.userIDs[entry.Author]
	imageID, err := s.uploadFile(ctx, senderID, entry.Image, nil)
	if err != nil {
		return err
	}
	input := api.MessageInput{ID: uuid.New(), Body: entry.Body, MediaID: imageID}
	message, err := s.Messaging.SendMessage(ctx, senderID, threadID, input)
	if err != nil {
		return err
	}
	return s.Messaging.MarkThreadRead(ctx, senderID, threadID, message.Sequence)
}

func (s *seeder) planLiveSession(entry liveSessionEntry) {
	sessionID, age := uuid.New(), entry.Age.Duration
	s.addStep(age, func(ctx context.Context) error {
		return dropResult(s.Live.CreateSession(ctx, s.userIDs[entry.Host], api.LiveSessionInput{
			ID: sessionID, Title: entry.Title, Audience: api.AudiencePublic, GiftsEnabled: new(true),
			ScheduledAt: s.getFutureTime(entry.StartsAfter),
		}))
	})
	if entry.StartsAfter.Duration > 0 {
		return
	}
	for _, message := range entry.Messages {
		age -= messageInterval
		stream := lo.Ternary(message.Author == entry.Host, api.LiveStreamStage, api.LiveStreamChat)
		s.addStep(age, func(ctx context.Context) error {
			input := api.LiveMessageInput{ID: uuid.New(), Kind: stream, Body: message.Body}
			return dropResult(s.Live.SendMessage(ctx, s.userIDs[message.Author], sessionID, input))
		})
	}
	for sender, giftName := range entry.Gifts {
		age -= messageInterval
		s.addStep(age, func(ctx context.Context) error { return s.sendGift(ctx, s.userIDs[sender], sessionID, giftName) })
	}
	s.addStep(age-messageInterval, func(ctx context.Context) error {
		return dropResult(s.Live.EndSession(ctx, s.userIDs[entry.Host], sessionID))
	})
}

func (s *seeder) sendGift(ctx context.Context, senderID, sessionID uuid.UUID, name api.GiftName) error {
	gift, err := database.TakeRow[model.Gift](s.db.WithContext(ctx).Where("name = ?", name), "gift", name)
	if err != nil {
		return err
	}
	input := api.GiftInput{ID: uuid.New(), GiftID: gift.ID, ExpectedPrice: gift.CoinCost, Region: new("US")}
	return dropResult(s.Live.SendGift(ctx, senderID, sessionID, input))
}
