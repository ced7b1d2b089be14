package contribution

import (
	"context"

	"github.com/google/uuid"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/reputation"
	"goodturn/server/internal/visibility"
)

// CreateContribution publishes a contribution of any type except opportunity, which has its own operation.
func (s *Service) CreateContribution(
	ctx context.Context, viewerID uuid.UUID, input api.ContributionInput,
) (api.Contribution, error) {
	if input.Type == api.ContributionTypeOpportunity {
		return api.Contribution{}, apperror.NewInvalidField("type", api.FieldErrorCodeInvalid)
	}
	return database.QueryInTransaction(ctx, s.db, func(tx *database.Tx) (api.Contribution, error) {
		if _, err := InsertContribution(tx, viewerID, input); err != nil {
			return api.Contribution{}, err
		}
		return LoadDetail(tx.DB, viewerID, input.ID)
	})
}

// InsertContribution validates and publishes input, notifies mentioned users and counts it toward the
// author's active week. It reports false, and writes nothing, if the author has already sent input.ID.
func InsertContribution(tx *database.Tx, authorID uuid.UUID, input api.ContributionInput) (bool, error) {
	// This check precedes validation because a retry can arrive after its endsAt has passed.
	if isRetry, err := detectRetry(tx, authorID, input); err != nil || isRetry {
		return false, err
	}
	if err := visibility.RequireAudience(tx.DB, authorID, input.Audience, input.CommunityID); err != nil {
		return false, err
	}
	blank := revision{Contribution: model.Contribution{
		ID:          input.ID,
		AuthorID:    authorID,
		Type:        input.Type,
		Audience:    input.Audience,
		CommunityID: input.CommunityID,
		Access:      api.AccessFree,
		State:       api.ContributionStatePublished,
		CreatedAt:   tx.Now,
	}}
	first, err := buildRevision(tx, blank, convertToUpdate(input))
	if err != nil {
		return false, err
	}

	isInserted, err := tx.InsertIfAbsent(&first.Contribution)
	if err != nil {
		return false, err
	}
	if !isInserted {
		// A concurrent request committed the same id after the first check.
		_, err := detectRetry(tx, authorID, input)
		return false, err
	}
	if err := writeDependentRows(tx, blank, first); err != nil {
		return false, err
	}
	return true, reputation.RecordParticipation(tx, authorID)
}

// detectRetry reports whether the author has already published input.ID. It refuses an id that
// belongs to another author or type.
func detectRetry(tx *database.Tx, authorID uuid.UUID, input api.ContributionInput) (bool, error) {
	query := tx.Select("author_id", "type").Where("id = ?", input.ID)
	existing, err := database.TakeRow[model.Contribution](query, "contribution", input.ID)
	switch {
	case apperror.IsKind(err, apperror.NotFound):
		return false, nil
	case err != nil:
		return false, err
	case existing.AuthorID != authorID || existing.Type != input.Type:
		return false, apperror.NewIDConflict("contribution", input.ID)
	}
	return true, nil
}

// convertToUpdate returns the editable fields of input, so that a create is validated as an edit of a
// blank contribution.
func convertToUpdate(input api.ContributionInput) api.ContributionUpdate {
	return api.ContributionUpdate{
		Title:         input.Title,
		Body:          input.Body,
		URL:           input.URL,
		Tags:          input.Tags,
		MediaIds:      input.MediaIds,
		MediaAltTexts: input.MediaAltTexts,
		PollOptions:   input.PollOptions,
		Steps:         input.Steps,
		EndsAt:        input.EndsAt,
		Access:        input.Access,
		CoinPrice:     input.CoinPrice,
		TierID:        input.TierID,
		Preview:       input.Preview,
	}
}
