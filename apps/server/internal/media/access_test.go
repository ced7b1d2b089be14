package media_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

// pathFetcher is an apptest.User, or an apptest.Server for an anonymous visitor.
type pathFetcher interface {
	FetchPath(path string, headers ...http.Header) apptest.RawResponse
}

func assertStatus(t *testing.T, expectedStatus int, url string, viewers ...pathFetcher) {
	t.Helper()
	for index, viewer := range viewers {
		assert.Equal(t, expectedStatus, viewer.FetchPath(url).StatusCode(), "viewer at index %d", index)
	}
}

func publishPhoto(author *apptest.User, overrides ...func(*api.ContributionInput)) (contributionID uuid.UUID, url string) {
	photo := author.UploadImage()
	return author.PublishText(append(overrides, apptest.WithMedia(photo.ID))...).ID, photo.URL
}

func createCommunityWithBanner(owner *apptest.User) (communityID uuid.UUID, url string) {
	banner := owner.UploadImage()
	return owner.CreateCommunity(func(input *api.CommunityInput) { input.BannerMediaID = &banner.ID }).ID, banner.URL
}

func setAvatar(t *testing.T, member *apptest.User) (url string) {
	t.Helper()
	avatar := member.UploadImage()
	profile := api.ProfileInput{Handle: member.Handle, DisplayName: "Ana", Tags: []string{"diy"}, AvatarMediaID: &avatar.ID}
	apptest.RequireSuccess(t, lo.Must(member.Client.UpdateProfileWithResponse(t.Context(), profile)))
	return avatar.URL
}

func sendPhoto(t *testing.T, sender *apptest.User, threadID uuid.UUID) (messageID uuid.UUID, url string) {
	t.Helper()
	photo := sender.UploadImage()
	input := api.MessageInput{ID: uuid.New(), MediaID: &photo.ID}
	apptest.RequireSuccess(t, lo.Must(sender.Client.SendMessageWithResponse(t.Context(), threadID, input)))
	return input.ID, photo.URL
}

func TestUnattachedUploadIsVisibleToOwnerOnly(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	owner := server.CreateUser()

	url := owner.UploadImage().URL

	assertStatus(t, http.StatusOK, url, owner)
	assertStatus(t, http.StatusNotFound, url, server, server.CreateUser(), server.CreateStaff())
}

func TestPublicMediaNeedsNoToken(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := server.CreateUser()
	_, photoURL := publishPhoto(author)
	_, bannerURL := createCommunityWithBanner(author)

	for _, url := range []string{photoURL, bannerURL, setAvatar(t, author)} {
		assertStatus(t, http.StatusOK, url, server)
	}
}

func TestReplacedAvatarIsNotPublic(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member := server.CreateUser()
	previousURL := setAvatar(t, member)

	setAvatar(t, member)

	assertStatus(t, http.StatusNotFound, previousURL, server)
}

func TestFollowersOnlyPhotoIsNotFoundForNonFollower(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author, follower := server.CreateUser(), server.CreateUser()
	follower.Follow(author)

	_, url := publishPhoto(author, apptest.WithFollowersAudience())

	assertStatus(t, http.StatusOK, url, author, follower)
	assertStatus(t, http.StatusNotFound, url, server, server.CreateUser(), server.CreateStaff())
}

func TestPaidPhotoIsVisibleToBuyersOnly(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	creator, buyer := server.CreateCreator(), server.CreateUser()
	contributionID, url := publishPhoto(creator, apptest.WithCoinPrice(5))
	buyer.CreditCoins(5)

	buyer.Unlock(contributionID)

	assertStatus(t, http.StatusOK, url, creator, buyer)
	assertStatus(t, http.StatusNotFound, url, server, server.CreateUser())
}

func TestRemovedMemberLosesPhotoOnNextRequest(t *testing.T) {
	t.Parallel()
	owner := apptest.NewServer(t).CreateUser()
	communityID := owner.CreateCommunity(apptest.MakePrivate).ID
	member := owner.CreateMember(communityID)
	_, url := publishPhoto(owner, apptest.WithCommunity(communityID))
	assertStatus(t, http.StatusOK, url, member)

	owner.RemoveMember(communityID, member.ID)

	assertStatus(t, http.StatusNotFound, url, member)
}

func TestReportOpensPhotoToStaffButNotToBlockedMember(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	owner, staff := server.CreateUser(), server.CreateStaff()
	communityID := owner.CreateCommunity(apptest.MakePrivate).ID
	author, blockedMember := owner.CreateMember(communityID), owner.CreateMember(communityID)
	contributionID, url := publishPhoto(author, apptest.WithCommunity(communityID))
	author.Block(blockedMember)
	assertStatus(t, http.StatusNotFound, url, staff)

	owner.CreateMember(communityID).CreateReport(api.ReportTargetTypeContribution, contributionID)

	assertStatus(t, http.StatusOK, url, staff)
	assertStatus(t, http.StatusNotFound, url, blockedMember)
}

func TestReportOpensPaidPhotoToStaffButNotToModerator(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	owner, creator := server.CreateUser(), server.CreateCreator()
	communityID := creator.JoinCommunity(owner.CreateCommunity().ID).ID
	contributionID, url := publishPhoto(creator, apptest.WithCommunity(communityID), apptest.WithCoinPrice(5))

	owner.CreateReport(api.ReportTargetTypeContribution, contributionID)

	assertStatus(t, http.StatusOK, url, server.CreateStaff())
	assertStatus(t, http.StatusNotFound, url, owner)
}

func TestUpheldReportHidesAvatarAndBannerExceptFromStaff(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	owner, reporter, staff := server.CreateUser(), server.CreateUser(), server.CreateStaff()
	avatarURL := setAvatar(t, owner)
	communityID, bannerURL := createCommunityWithBanner(owner)

	staff.DecideReport(reporter.CreateReport(api.ReportTargetTypeUser, owner.ID), api.ReportDecisionUphold)
	staff.DecideReport(reporter.CreateReport(api.ReportTargetTypeCommunity, communityID), api.ReportDecisionUphold)

	for _, url := range []string{avatarURL, bannerURL} {
		assertStatus(t, http.StatusNotFound, url, server, reporter)
		assert.Equal(t, "private, no-cache", staff.FetchPath(url).Header.Get("Cache-Control"))
	}
}

func TestMessagePhotoIsVisibleToMembersWhoJoinedBeforeIt(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	sender, member, lateMember := server.CreateUser(), server.CreateUser(), server.CreateUser()
	threadID := sender.CreateGroup(member, server.CreateUser()).ID

	_, url := sendPhoto(t, sender, threadID)
	addition := api.ThreadMembersInput{MemberIds: []uuid.UUID{lateMember.ID}}
	apptest.RequireSuccess(t, lo.Must(sender.Client.AddThreadMembersWithResponse(t.Context(), threadID, addition)))

	assertStatus(t, http.StatusOK, url, sender, member)
	assertStatus(t, http.StatusNotFound, url, lateMember, server, server.CreateUser(), server.CreateStaff())
}

func TestBlockHidesMessagePhotoInGroupsOnly(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	sender, recipient := server.CreateUser(), server.CreateUser()
	recipient.Follow(sender)
	_, groupURL := sendPhoto(t, sender, sender.CreateGroup(recipient, server.CreateUser()).ID)
	_, directURL := sendPhoto(t, sender, sender.OpenDirectThread(recipient).ID)

	recipient.Block(sender)

	assertStatus(t, http.StatusNotFound, groupURL, recipient)
	assertStatus(t, http.StatusOK, directURL, recipient)
}

func TestReportOpensMessagePhotoToStaff(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	sender, recipient := server.CreateUser(), server.CreateUser()
	messageID, url := sendPhoto(t, sender, sender.OpenDirectThread(recipient).ID)

	recipient.CreateReport(api.ReportTargetTypeMessage, messageID)

	assertStatus(t, http.StatusOK, url, server.CreateStaff())
}
