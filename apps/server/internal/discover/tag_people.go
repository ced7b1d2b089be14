package discover

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"goodturn/server/internal/api"
	"goodturn/server/internal/model"
	"goodturn/server/internal/pagination"
	"goodturn/server/internal/textinput"
	"goodturn/server/internal/user"
)

var tagPointsOrder = pagination.Order{RankColumn: "tag_scores.points", TimeColumn: "users.created_at", IDColumn: "users.id"}

// ListTagPeople returns the people who have earned points in tag, most points first.
func (s *Service) ListTagPeople(
	ctx context.Context, viewerID uuid.UUID, tag string, request pagination.Request,
) (api.PersonPage, error) {
	db := s.db.WithContext(ctx)
	tag = textinput.NormalizeTag(tag)
	query := db.Table("users").Joins("JOIN tag_scores ON tag_scores.user_id = users.id").
		Where("tag_scores.tag = ? AND tag_scores.points > 0", tag)
	page, err := user.FetchPersonPage(query, viewerID, request, tagPointsOrder)
	if err != nil {
		return api.PersonPage{}, err
	}

	userIDs := lo.Map(page.Items, func(person api.Person, _ int) uuid.UUID { return person.ID })
	var scores []model.TagScore
	if err := db.Where("tag = ? AND user_id = ANY(?)", tag, model.UUIDArray(userIDs)).Find(&scores).Error; err != nil {
		return api.PersonPage{}, fmt.Errorf("select tag scores of %d users: %w", len(userIDs), err)
	}
	scoresByUserID := lo.KeyBy(scores, func(score model.TagScore) uuid.UUID { return score.UserID })
	for index, person := range page.Items {
		page.Items[index].TagPoints = new(scoresByUserID[person.ID].Points)
	}
	return page, nil
}
