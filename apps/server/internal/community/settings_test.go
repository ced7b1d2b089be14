package community_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

// createCommunity starts a server with one community, and returns it with the owner and the community's id.
func createCommunity(t *testing.T, overrides ...func(*api.CommunityInput)) (*apptest.Server, *apptest.User, uuid.UUID) {
	t.Helper()
	server := apptest.NewServer(t)
	owner := server.CreateUser()
	return server, owner, owner.CreateCommunity(overrides...).ID
}

func newInput() api.CommunityInput {
	return api.CommunityInput{
		ID:          uuid.New(),
		Name:        "Beekeepers",
		Category:    api.CommunityCategoryInterest,
		Description: "Hives in towns.",
		Visibility:  api.CommunityVisibilityPublic,
	}
}

func newSettings(visibility api.CommunityVisibility) api.CommunitySettings {
	return api.CommunitySettings{
		Name:        "Warm Homes",
		Category:    api.CommunityCategoryCause,
		Description: "Ending fuel poverty.",
		Visibility:  visibility,
		Rules:       []string{},
		Tags:        []string{},
	}
}

func TestCreatorOfCommunityIsItsOwnerAndOnlyMember(t *testing.T) {
	t.Parallel()

	community := apptest.NewServer(t).CreateUser().CreateCommunity()

	assert.Equal(t, &api.Membership{Role: api.MembershipRoleOwner, State: api.MembershipStateActive}, community.Membership)
	assert.Equal(t, 1, community.MemberCount)
}

func TestCommunityTextIsNormalized(t *testing.T) {
	t.Parallel()

	community := apptest.NewServer(t).CreateUser().CreateCommunity(func(input *api.CommunityInput) {
		input.Name, input.Rules, input.Tags = " Home \n Retrofit ", &[]string{" Be kind. "}, &[]string{"#Solar", "solar"}
	})

	assert.Equal(t, "Home Retrofit", community.Name)
	assert.Equal(t, []string{"Be kind."}, community.Rules)
	assert.Equal(t, []string{"solar"}, community.Tags)
}

func TestBlankCommunityTextIsRefused(t *testing.T) {
	t.Parallel()
	owner := apptest.NewServer(t).CreateUser()
	overrides := map[string]func(*api.CommunityInput){
		"name":        func(input *api.CommunityInput) { input.Name = " " },
		"description": func(input *api.CommunityInput) { input.Description = " " },
		"rules.1":     func(input *api.CommunityInput) { input.Rules = &[]string{"Be kind.", " "} },
	}
	for field, override := range overrides {
		input := newInput()
		override(&input)

		response := lo.Must(owner.Client.CreateCommunityWithResponse(t.Context(), input))

		apptest.AssertFieldError(t, response, field, api.FieldErrorCodeRequired)
	}
}

func TestConcurrentRepeatsCreateOneCommunity(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	owner, input := server.CreateUser(), newInput()
	input.BannerMediaID = new(owner.UploadImage().ID)

	statusCounts := apptest.CountStatuses(4, func(int) apptest.Response {
		return lo.Must(owner.Client.CreateCommunityWithResponse(t.Context(), input))
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 4}, statusCounts)
	assert.Equal(t, 1, server.QueryInt("SELECT sum(member_count) FROM communities"))
}

func TestCommunityIDOfAnotherUserConflicts(t *testing.T) {
	t.Parallel()
	server, _, communityID := createCommunity(t)
	input := newInput()
	input.ID = communityID

	response := lo.Must(server.CreateUser().Client.CreateCommunityWithResponse(t.Context(), input))

	apptest.AssertError(t, response, http.StatusConflict, api.ErrorCodeIDConflict)
}

func TestBannerMustBeOwnUpload(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	owner := server.CreateUser()
	for _, mediaID := range []uuid.UUID{uuid.New(), server.CreateUser().UploadImage().ID} {
		input := newInput()
		input.BannerMediaID = &mediaID

		response := lo.Must(owner.Client.CreateCommunityWithResponse(t.Context(), input))

		apptest.AssertFieldError(t, response, "bannerMediaId", api.FieldErrorCodeInvalid)
	}
}

func TestSettingsUpdateReplacesEveryField(t *testing.T) {
	t.Parallel()
	owner := apptest.NewServer(t).CreateUser()
	expected := owner.CreateCommunity(func(input *api.CommunityInput) {
		input.Rules, input.Tags, input.BannerMediaID = &[]string{"Be kind."}, &[]string{"solar"}, new(owner.UploadImage().ID)
	})
	settings := newSettings(api.CommunityVisibilityPrivate)

	response := lo.Must(owner.Client.UpdateCommunityWithResponse(t.Context(), expected.ID, settings))

	expected.Name, expected.Category, expected.Description = settings.Name, settings.Category, settings.Description
	expected.Visibility, expected.Rules, expected.Tags, expected.Banner = settings.Visibility, settings.Rules, settings.Tags, nil
	assert.Equal(t, &expected, response.JSON200)
}

func TestNewOwnerKeepsBannerOfPreviousOwner(t *testing.T) {
	t.Parallel()
	owner := apptest.NewServer(t).CreateUser()
	banner := owner.UploadImage()
	communityID := owner.CreateCommunity(func(input *api.CommunityInput) { input.BannerMediaID = &banner.ID }).ID
	successor := owner.CreateMember(communityID)
	owner.SetMemberRole(communityID, successor.ID, api.MembershipRoleOwner)
	settings := newSettings(api.CommunityVisibilityPublic)
	settings.BannerMediaID = &banner.ID

	response := lo.Must(successor.Client.UpdateCommunityWithResponse(t.Context(), communityID, settings))

	apptest.RequireSuccess(t, response)
	assert.Equal(t, &banner, response.JSON200.Banner)
}

func TestModeratorCannotEditSettings(t *testing.T) {
	t.Parallel()
	_, owner, communityID := createCommunity(t)
	moderator := owner.CreateModerator(communityID)

	response := lo.Must(moderator.Client.UpdateCommunityWithResponse(t.Context(), communityID, newSettings(api.CommunityVisibilityPublic)))

	apptest.AssertError(t, response, http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestPrivateCommunityCannotBecomePublic(t *testing.T) {
	t.Parallel()
	_, owner, communityID := createCommunity(t, apptest.MakePrivate)

	response := lo.Must(owner.Client.UpdateCommunityWithResponse(t.Context(), communityID, newSettings(api.CommunityVisibilityPublic)))

	apptest.AssertError(t, response, http.StatusConflict, api.ErrorCodeInvalidState)
}
