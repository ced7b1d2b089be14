package apptest

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"goodturn/server/internal/api"
)

// MakePrivate is an override of CreateCommunity.
func MakePrivate(input *api.CommunityInput) {
	input.Visibility = api.CommunityVisibilityPrivate
}

// CreateCommunity creates a public community that the user owns. Each override may change the input.
func (u *User) CreateCommunity(overrides ...func(*api.CommunityInput)) api.Community {
	u.t.Helper()
	input := api.CommunityInput{
		ID:          uuid.New(),
		Name:        "Home Retrofit",
		Category:    api.CommunityCategoryInterest,
		Description: "Insulation, heat pumps and draughts.",
		Visibility:  api.CommunityVisibilityPublic,
	}
	for _, override := range overrides {
		override(&input)
	}
	response := lo.Must(u.Client.CreateCommunityWithResponse(u.t.Context(), input))
	RequireSuccess(u.t, response)
	return *response.JSON201
}

// GetCommunity returns a community as the user sees it.
func (u *User) GetCommunity(communityID uuid.UUID) api.Community {
	u.t.Helper()
	response := lo.Must(u.Client.GetCommunityWithResponse(u.t.Context(), communityID))
	RequireSuccess(u.t, response)
	return *response.JSON200
}

// JoinCommunity joins a public community, or requests to join a private one.
func (u *User) JoinCommunity(communityID uuid.UUID) api.Community {
	u.t.Helper()
	response := lo.Must(u.Client.JoinCommunityWithResponse(u.t.Context(), communityID))
	RequireSuccess(u.t, response)
	return *response.JSON200
}

// LeaveCommunity leaves a community or cancels a request.
func (u *User) LeaveCommunity(communityID uuid.UUID) api.Community {
	u.t.Helper()
	response := lo.Must(u.Client.LeaveCommunityWithResponse(u.t.Context(), communityID))
	RequireSuccess(u.t, response)
	return *response.JSON200
}

// ApproveMember approves a request to join a community that the user moderates.
func (u *User) ApproveMember(communityID, userID uuid.UUID) {
	u.t.Helper()
	u.updateMembership(communityID, userID, api.MembershipUpdate{State: new(api.MembershipStateActive)})
}

// RemoveMember removes a member from, or declines a request to, a community that the user moderates.
func (u *User) RemoveMember(communityID, userID uuid.UUID) {
	u.t.Helper()
	u.updateMembership(communityID, userID, api.MembershipUpdate{State: new(api.MembershipStateRemoved)})
}

// SetMemberRole changes a member's role in a community that the user owns.
func (u *User) SetMemberRole(communityID, userID uuid.UUID, role api.MembershipRole) {
	u.t.Helper()
	u.updateMembership(communityID, userID, api.MembershipUpdate{Role: &role})
}

// CreateMember returns a new user who is an active member of a community that the user moderates.
func (u *User) CreateMember(communityID uuid.UUID) *User {
	u.t.Helper()
	member := u.server.CreateUser()
	member.JoinCommunity(communityID)
	u.ApproveMember(communityID, member.ID)
	return member
}

// CreateModerator returns a new user who moderates a community that the user owns.
func (u *User) CreateModerator(communityID uuid.UUID) *User {
	u.t.Helper()
	moderator := u.CreateMember(communityID)
	u.SetMemberRole(communityID, moderator.ID, api.MembershipRoleModerator)
	return moderator
}

func (u *User) updateMembership(communityID, userID uuid.UUID, update api.MembershipUpdate) {
	u.t.Helper()
	RequireSuccess(u.t, lo.Must(u.Client.UpdateMembershipWithResponse(u.t.Context(), communityID, userID, update)))
}
