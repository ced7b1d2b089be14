package community

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/audit"
	"goodturn/server/internal/database"
	"goodturn/server/internal/media"
	"goodturn/server/internal/model"
	"goodturn/server/internal/realtime"
	"goodturn/server/internal/textinput"
)

// CreateCommunity creates a community with the viewer as its owner and only member.
func (s *Service) CreateCommunity(ctx context.Context, viewerID uuid.UUID, input api.CommunityInput) (api.Community, error) {
	community, err := parseSettings(input.ID, api.CommunitySettings{
		Name:          input.Name,
		Category:      input.Category,
		Description:   input.Description,
		Visibility:    input.Visibility,
		Rules:         lo.FromPtr(input.Rules),
		Tags:          lo.FromPtr(input.Tags),
		BannerMediaID: input.BannerMediaID,
	})
	if err != nil {
		return api.Community{}, err
	}
	community.OwnerID = viewerID
	if err := s.db.RunTransaction(ctx, func(tx *database.Tx) error { return insertCommunity(tx, community) }); err != nil {
		return api.Community{}, fmt.Errorf("create community %s: %w", input.ID, err)
	}
	return s.GetCommunity(ctx, viewerID, input.ID)
}

// UpdateCommunity replaces the settings of a community that the viewer owns.
func (s *Service) UpdateCommunity(
	ctx context.Context, viewerID, communityID uuid.UUID, settings api.CommunitySettings,
) (api.Community, error) {
	updated, err := parseSettings(communityID, settings)
	if err != nil {
		return api.Community{}, err
	}
	if err := s.db.RunTransaction(ctx, func(tx *database.Tx) error { return updateSettings(tx, viewerID, updated) }); err != nil {
		return api.Community{}, fmt.Errorf("update community %s: %w", communityID, err)
	}
	return s.GetCommunity(ctx, viewerID, communityID)
}

func insertCommunity(tx *database.Tx, community model.Community) error {
	// The banner is validated before the insert, so concurrent repeats serialize on the id first.
	if err := tx.LockKey("community:" + community.ID.String()); err != nil {
		return err
	}
	existing, err := database.TakeRow[model.Community](tx.Where("id = ?", community.ID), "community", community.ID)
	if err == nil && existing.OwnerID != community.OwnerID {
		return apperror.NewIDConflict("community", community.ID)
	}
	if !apperror.IsKind(err, apperror.NotFound) {
		return err
	}

	if err := replaceBanner(tx, community.OwnerID, community); err != nil {
		return err
	}
	community.MemberCount, community.CreatedAt = 1, tx.Now
	if err := tx.Create(&community).Error; err != nil {
		return err
	}
	return tx.Create(&model.Membership{
		CommunityID: community.ID,
		UserID:      community.OwnerID,
		Role:        api.MembershipRoleOwner,
		State:       api.MembershipStateActive,
		CreatedAt:   tx.Now,
	}).Error
}

func updateSettings(tx *database.Tx, viewerID uuid.UUID, updated model.Community) error {
	current, err := lockCommunity(tx, updated.ID)
	if err != nil {
		return err
	}
	if current.OwnerID != viewerID {
		return apperror.NewForbidden("only the owner edits the settings of community %s", current.ID)
	}
	if current.Visibility != updated.Visibility {
		if current.Visibility == api.CommunityVisibilityPrivate {
			return apperror.NewInvalidState("private community %s cannot become public", current.ID)
		}
		if err := recheckLiveRooms(tx, current.ID); err != nil {
			return err
		}
	}
	if err := replaceBanner(tx, viewerID, updated); err != nil {
		return err
	}
	err = tx.Select("name", "category", "description", "visibility", "rules", "tags", "banner_media_id").Updates(&updated).Error
	if err != nil {
		return err
	}
	return audit.RecordAction(tx, model.AuditEntry{
		ActorID: &viewerID, CommunityID: &current.ID, Action: api.AuditActionSettingsUpdated,
	})
}

func parseSettings(communityID uuid.UUID, settings api.CommunitySettings) (model.Community, error) {
	name, err := textinput.TrimRequired("name", strings.Join(strings.Fields(settings.Name), " "))
	if err != nil {
		return model.Community{}, err
	}
	description, err := textinput.TrimRequired("description", settings.Description)
	if err != nil {
		return model.Community{}, err
	}
	rules := make([]string, len(settings.Rules))
	for index, rule := range settings.Rules {
		if rules[index], err = textinput.TrimRequired(fmt.Sprintf("rules.%d", index), rule); err != nil {
			return model.Community{}, err
		}
	}
	return model.Community{
		ID:            communityID,
		Name:          name,
		Category:      settings.Category,
		Description:   description,
		Visibility:    settings.Visibility,
		Rules:         rules,
		Tags:          textinput.NormalizeTags(settings.Tags),
		BannerMediaID: settings.BannerMediaID,
	}, nil
}

func replaceBanner(tx *database.Tx, uploaderID uuid.UUID, community model.Community) error {
	_, err := media.ReplaceAttachments(tx, media.Attachments{
		Field:      "bannerMediaId",
		UploaderID: uploaderID,
		ParentType: model.MediaParentCommunity,
		ParentID:   community.ID,
		MediaIDs:   media.ToIDs(community.BannerMediaID),
	})
	return err
}

// recheckLiveRooms has the hub check the access of everyone in the community's open Live rooms.
func recheckLiveRooms(tx *database.Tx, communityID uuid.UUID) error {
	var sessionIDs []uuid.UUID
	err := tx.Table("live_sessions").Where("community_id = ? AND state IN ('scheduled', 'live')", communityID).
		Pluck("id", &sessionIDs).Error
	if err != nil {
		return fmt.Errorf("select open Live sessions of community %s: %w", communityID, err)
	}
	tx.QueueEvent(realtime.Envelope{RecheckedRoomIDs: sessionIDs})
	return nil
}
