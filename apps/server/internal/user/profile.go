package user

import (
	"context"
	"fmt"
	"regexp"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/database"
	"goodturn/server/internal/media"
	"goodturn/server/internal/model"
	"goodturn/server/internal/textinput"
)

const (
	minHandleLength = 3
	maxHandleLength = 20
)

var handleCharacters = regexp.MustCompile(`^[a-z0-9_]*$`)

// UpdateProfile replaces the viewer's profile. The first call completes onboarding.
func (s *Service) UpdateProfile(ctx context.Context, viewerID uuid.UUID, input api.ProfileInput) (api.Account, error) {
	columns, err := parseProfile(input)
	if err != nil {
		return api.Account{}, err
	}
	err = s.db.RunTransaction(ctx, func(tx *database.Tx) error {
		_, err := media.ReplaceAttachments(tx, media.Attachments{
			Field:      "avatarMediaId",
			UploaderID: viewerID,
			ParentType: model.MediaParentUser,
			ParentID:   viewerID,
			MediaIDs:   media.ToIDs(input.AvatarMediaID),
		})
		if err != nil {
			return err
		}
		return tx.Model(&model.User{}).Where("id = ?", viewerID).Updates(columns).Error
	})
	if database.IsUniqueViolation(err, "users_handle_key") {
		return api.Account{}, apperror.New(apperror.Conflict, api.ErrorCodeHandleTaken, "Handle taken")
	}
	if err != nil {
		return api.Account{}, fmt.Errorf("update profile of user %s: %w", viewerID, err)
	}
	return s.GetAccount(ctx, viewerID)
}

// GetHandleAvailability reports whether the viewer can claim the handle.
func (s *Service) GetHandleAvailability(
	ctx context.Context, viewerID uuid.UUID, input string,
) (api.HandleAvailability, error) {
	handle, err := parseHandle(input)
	if err != nil {
		return api.HandleAvailability{}, err
	}
	// The redundant inequality lets a generic plan use the partial index users_handle_key.
	isTaken, err := database.HasRows(
		s.db.WithContext(ctx).Table("users").Where("handle = ? AND handle <> '' AND id <> ?", handle, viewerID))
	return api.HandleAvailability{IsAvailable: !isTaken}, err
}

func parseProfile(input api.ProfileInput) (map[string]any, error) {
	handle, err := parseHandle(input.Handle)
	if err != nil {
		return nil, err
	}
	displayName, err := textinput.TrimRequired("displayName", strings.Join(strings.Fields(input.DisplayName), " "))
	if err != nil {
		return nil, err
	}
	tags := textinput.NormalizeTags(input.Tags)
	if len(tags) == 0 {
		return nil, apperror.NewFieldLimit("tags", api.FieldErrorCodeTooFew, 1)
	}
	return map[string]any{
		"handle":          handle,
		"display_name":    displayName,
		"bio":             strings.TrimSpace(lo.FromPtr(input.Bio)),
		"tags":            model.StringArray(tags),
		"avatar_media_id": input.AvatarMediaID,
	}, nil
}

func parseHandle(input string) (string, error) {
	handle := textinput.NormalizeHandle(input)
	switch {
	case !handleCharacters.MatchString(handle):
		return "", apperror.NewInvalidField("handle", api.FieldErrorCodeInvalid)
	case len(handle) < minHandleLength:
		return "", apperror.NewFieldLimit("handle", api.FieldErrorCodeTooShort, minHandleLength)
	case len(handle) > maxHandleLength:
		return "", apperror.NewFieldLimit("handle", api.FieldErrorCodeTooLong, maxHandleLength)
	}
	return handle, nil
}
