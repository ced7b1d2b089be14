package contribution_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

// uploadVideo returns an upload whose row has kind video; attachment rules never read the file.
func uploadVideo(server *apptest.Server, uploader *apptest.User) uuid.UUID {
	mediaID := uploader.UploadImage().ID
	server.ExecSQL("UPDATE media SET kind = 'video', duration_sec = 30 WHERE id = ?", mediaID)
	return mediaID
}

func TestPhotosKeepTheirOrderInDetailAndLists(t *testing.T) {
	t.Parallel()
	author := apptest.NewServer(t).CreateUser()
	first, second, third := author.UploadImage(), author.UploadImage(), author.UploadImage()

	item := author.PublishText(apptest.WithMedia(third.ID, first.ID, second.ID))

	expectedMedia := []api.Media{third, first, second}
	assert.Equal(t, expectedMedia, item.Media)
	assert.Equal(t, expectedMedia, listByAuthor(t, author, author)[0].Media)
}

func TestAltTextIsEditableWithoutMediaIDs(t *testing.T) {
	t.Parallel()
	author := apptest.NewServer(t).CreateUser()
	image := author.UploadImage()
	item := author.PublishText(apptest.WithMedia(image.ID))

	edited := author.UpdateContribution(item.ID, api.ContributionUpdate{MediaAltTexts: &api.MediaAltTexts{image.ID.String(): "A valve"}})

	assert.Equal(t, new("A valve"), edited.Media[0].AltText)
}

func TestSingleVideoIsAttached(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := server.CreateUser()

	item := author.PublishText(apptest.WithMedia(uploadVideo(server, author)))

	assert.Equal(t, new(30), item.Media[0].DurationSec)
}

func TestVideoWithAnotherAttachmentIsRefused(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := server.CreateUser()
	attachments := apptest.WithMedia(uploadVideo(server, author), author.UploadImage().ID)

	response := sendCreate(t, author, author.NewContributionInput(api.ContributionTypeMedia, attachments))

	apptest.AssertFieldError(t, response, "mediaIds", api.FieldErrorCodeTooMany)
}

func TestAnotherUsersUploadIsRefused(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author, image := server.CreateUser(), server.CreateUser().UploadImage()

	response := sendCreate(t, author, author.NewContributionInput(api.ContributionTypeMedia, apptest.WithMedia(image.ID)))

	apptest.AssertFieldError(t, response, "mediaIds", api.FieldErrorCodeInvalid)
}

func TestEditReleasesRemovedPhoto(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := server.CreateUser()
	keptImage, removedImage := author.UploadImage(), author.UploadImage()
	item := author.PublishText(apptest.WithMedia(keptImage.ID, removedImage.ID))

	author.UpdateContribution(item.ID, api.ContributionUpdate{MediaIds: &api.MediaIds{keptImage.ID}})

	assert.Equal(t, http.StatusOK, server.FetchPath(keptImage.URL).StatusCode())
	assert.Equal(t, http.StatusNotFound, server.FetchPath(removedImage.URL).StatusCode())
}

func TestGuideStepsKeepTheirOrderAndImages(t *testing.T) {
	t.Parallel()
	author := apptest.NewServer(t).CreateUser()
	image := author.UploadImage()

	guide := author.Publish(api.ContributionTypeGuide,
		withSteps(api.GuideStepInput{Body: "First"}, api.GuideStepInput{Body: "Second", MediaID: &image.ID}))

	assert.Equal(t, []api.GuideStep{{Body: "First"}, {Body: "Second", Media: &image}}, guide.Steps)
}

func TestVideoInGuideStepIsRefused(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := server.CreateUser()
	steps := withSteps(api.GuideStepInput{Body: "First", MediaID: new(uploadVideo(server, author))})

	response := sendCreate(t, author, author.NewContributionInput(api.ContributionTypeGuide, steps))

	apptest.AssertFieldError(t, response, "steps", api.FieldErrorCodeInvalid)
}
