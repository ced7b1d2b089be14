package opportunity

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/contribution"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/textinput"
)

// CreateOpportunity publishes an open opportunity. If input has no tags, its skills serve as its tags.
func (s *Service) CreateOpportunity(
	ctx context.Context, viewerID uuid.UUID, input api.OpportunityInput,
) (api.Contribution, error) {
	skills, err := parseSkills(input.Skills)
	if err != nil {
		return api.Contribution{}, err
	}
	if len(textinput.NormalizeTags(lo.FromPtr(input.Tags))) == 0 {
		input.Tags = &skills
	}
	return database.QueryInTransaction(ctx, s.db, func(tx *database.Tx) (api.Contribution, error) {
		if err := insertOpportunity(tx, viewerID, input, skills); err != nil {
			return api.Contribution{}, err
		}
		return contribution.LoadDetail(tx.DB, viewerID, input.ID)
	})
}

func insertOpportunity(tx *database.Tx, posterID uuid.UUID, input api.OpportunityInput, skills []string) error {
	isInserted, err := contribution.InsertContribution(tx, posterID, api.ContributionInput{
		ID:          input.ID,
		Type:        api.ContributionTypeOpportunity,
		Title:       &input.Title,
		Body:        input.Body,
		Tags:        input.Tags,
		EndsAt:      input.EndsAt,
		Audience:    input.Audience,
		CommunityID: input.CommunityID,
		Access:      input.Access,
		CoinPrice:   input.CoinPrice,
		TierID:      input.TierID,
		Preview:     input.Preview,
	})
	if err != nil || !isInserted {
		return err
	}
	row := model.Opportunity{
		ContributionID: input.ID, Kind: input.Kind, Skills: skills, State: api.OpportunityStateOpen, CreatedAt: tx.Now,
	}
	if err := tx.Create(&row).Error; err != nil {
		return fmt.Errorf("insert opportunity %s: %w", input.ID, err)
	}
	return nil
}

func parseSkills(input []string) ([]string, error) {
	skills := textinput.NormalizeTags(input)
	if len(skills) == 0 {
		return nil, apperror.NewFieldLimit("skills", api.FieldErrorCodeTooFew, 1)
	}
	return skills, nil
}
