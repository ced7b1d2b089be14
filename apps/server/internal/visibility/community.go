package visibility

import (
	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/database"
)

// CommunityAccess is a community and the viewer's membership. State and Role are empty without one.
type CommunityAccess struct {
	ID         uuid.UUID
	Name       string
	Visibility api.CommunityVisibility
	State      api.MembershipState
	Role       api.MembershipRole
}

// IsMember reports whether the membership is active.
func (a CommunityAccess) IsMember() bool {
	return a.State == api.MembershipStateActive
}

// IsModerator reports whether the viewer is the owner or a moderator.
func (a CommunityAccess) IsModerator() bool {
	return a.IsMember() && a.Role != api.MembershipRoleMember
}

// RequireContent refuses the posts and members of a private community to a viewer who is not a member.
func (a CommunityAccess) RequireContent() error {
	if a.Visibility == api.CommunityVisibilityPrivate && !a.IsMember() {
		return a.newMembershipError()
	}
	return nil
}

// GetCommunityAccess returns the viewer's access to a community that staff have not removed.
func GetCommunityAccess(db *gorm.DB, viewerID, communityID uuid.UUID) (CommunityAccess, error) {
	query := selectCommunityAccess(db, viewerID).Where("communities.id = ?", communityID)
	return database.TakeRow[CommunityAccess](query, "community", communityID)
}

// RequireCommunityContent refuses a viewer who is not an active member of a private community.
func RequireCommunityContent(db *gorm.DB, viewerID, communityID uuid.UUID) error {
	access, err := GetCommunityAccess(db, viewerID, communityID)
	if err != nil {
		return err
	}
	return access.RequireContent()
}

// RequireModerator refuses a viewer who is neither the owner nor a moderator.
func RequireModerator(db *gorm.DB, viewerID, communityID uuid.UUID) error {
	access, err := GetCommunityAccess(db, viewerID, communityID)
	if err == nil && !access.IsModerator() {
		return apperror.NewForbidden("the viewer does not moderate community %s", communityID)
	}
	return err
}

// RequireAudience checks that the viewer can publish to audience. communityID must be set for the
// community audience, and only for it.
func RequireAudience(db *gorm.DB, viewerID uuid.UUID, audience api.Audience, communityID *uuid.UUID) error {
	switch {
	case audience != api.AudienceCommunity && communityID != nil:
		return apperror.NewInvalidField("communityId", api.FieldErrorCodeInvalid)
	case audience != api.AudienceCommunity:
		return nil
	case communityID == nil:
		return apperror.NewInvalidField("communityId", api.FieldErrorCodeRequired)
	}
	access, err := GetCommunityAccess(db, viewerID, *communityID)
	if err == nil && !access.IsMember() {
		return access.newMembershipError()
	}
	return err
}

func selectCommunityAccess(db *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	return db.Table("communities").
		Select("communities.id, communities.name, communities.visibility, memberships.state, memberships.role").
		Joins("LEFT JOIN memberships ON memberships.community_id = communities.id AND memberships.user_id = ?", viewerID).
		Where("NOT communities.is_removed")
}

func (a CommunityAccess) newMembershipError() error {
	refusal := apperror.New(apperror.Forbidden, api.ErrorCodeMembershipRequired,
		"the viewer is not an active member of community %s", a.ID)
	refusal.Community = &api.CommunityGate{ID: a.ID, Name: a.Name, MembershipState: lo.EmptyableToPtr(a.State)}
	return refusal
}
