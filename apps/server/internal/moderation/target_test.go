package moderation_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

const reportedText = "Buy followers here"

// reportedItem is an item of the fixture's author that contains reportedText.
type reportedItem struct {
	targetType api.ReportTargetType
	id         uuid.UUID
	// path is where the reporter reads the item.
	path string
}

var itemFactories = map[api.ReportTargetType]func(f fixture) (id uuid.UUID, path string){
	api.ReportTargetTypeContribution: func(f fixture) (uuid.UUID, string) {
		post := f.author.PublishText(apptest.WithBody(reportedText))
		return post.ID, "/contributions/" + post.ID.String()
	},
	api.ReportTargetTypeReply: func(f fixture) (uuid.UUID, string) {
		question := f.reporter.PublishQuestion()
		reply := f.author.CreateReply(question.ID, func(input *api.ReplyInput) { input.Body = reportedText })
		return reply.ID, "/contributions/" + question.ID.String() + "/replies"
	},
	api.ReportTargetTypeUser: func(f fixture) (uuid.UUID, string) {
		f.updateAuthorProfile(reportedText, nil)
		return f.author.ID, "/users/" + f.author.ID.String()
	},
	api.ReportTargetTypeCommunity: func(f fixture) (uuid.UUID, string) {
		return f.author.CreateCommunity(func(input *api.CommunityInput) { input.Description = reportedText }).ID, "/communities"
	},
	api.ReportTargetTypeMessage: func(f fixture) (uuid.UUID, string) {
		thread := f.author.OpenDirectThread(f.reporter)
		return f.author.SendMessage(thread.ID, reportedText).ID, "/threads/" + thread.ID.String() + "/messages"
	},
	api.ReportTargetTypeLiveMessage: func(f fixture) (uuid.UUID, string) {
		session := f.author.StartLive()
		message := f.author.SendLiveMessage(session.ID, api.LiveStreamChat, reportedText)
		return message.ID, "/live/" + session.ID.String() + "/messages?stream=chat"
	},
}

func runForEachTargetType(t *testing.T, runTest func(t *testing.T, f fixture, item reportedItem)) {
	for targetType, createItem := range itemFactories {
		t.Run(string(targetType), func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			id, path := createItem(f)
			runTest(t, f, reportedItem{targetType: targetType, id: id, path: path})
		})
	}
}

func (f fixture) isReadable(item reportedItem) bool {
	return strings.Contains(string(f.reporter.FetchPath(item.path).GetBody()), reportedText)
}

func TestBlockedUserReportsBlocker(t *testing.T) {
	t.Parallel()
	runForEachTargetType(t, func(t *testing.T, f fixture, item reportedItem) {
		f.author.Block(f.reporter)
		f.author.Block(f.staff)

		report := f.getReport(f.reporter.CreateReport(item.targetType, item.id))

		assert.Equal(t, f.author.ID, report.TargetUser.ID)
		assert.Contains(t, report.Snapshot, reportedText)
	})
}

func TestUpholdingRemovesItemAndTakesThirtyPoints(t *testing.T) {
	t.Parallel()
	runForEachTargetType(t, func(t *testing.T, f fixture, item reportedItem) {
		f.createUpheldReport(item.targetType, item.id)

		assert.False(t, f.isReadable(item))
		assert.Equal(t, -30, f.author.GetAccount().Reputation)
	})
}

func TestOverturningRestoresItemAndPoints(t *testing.T) {
	t.Parallel()
	runForEachTargetType(t, func(t *testing.T, f fixture, item reportedItem) {
		f.staff.DecideReport(f.createUpheldReport(item.targetType, item.id), api.ReportDecisionOverturn)

		assert.True(t, f.isReadable(item))
		assert.Zero(t, f.author.GetAccount().Reputation)
	})
}

func TestReportOfUnknownTargetIsNotFound(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for targetType := range itemFactories {
		apptest.AssertError(t, f.sendReport(f.reporter, uuid.New(), targetType, uuid.New()), http.StatusNotFound, api.ErrorCodeNotFound)
	}
}

func TestAvatarIsRemovedOnlyWhileUserReportIsUpheld(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	avatar := f.author.UploadImage()
	f.updateAuthorProfile("", &avatar.ID)

	reportID := f.createUpheldReport(api.ReportTargetTypeUser, f.author.ID)
	assert.Nil(t, f.author.GetAccount().AvatarMediaID)

	f.staff.DecideReport(reportID, api.ReportDecisionOverturn)
	assert.Equal(t, &avatar.ID, f.author.GetAccount().AvatarMediaID)
}

func TestOverturningKeepsBioWrittenSinceRemoval(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.updateAuthorProfile(reportedText, nil)
	reportID := f.createUpheldReport(api.ReportTargetTypeUser, f.author.ID)
	f.updateAuthorProfile("Solar installer", nil)

	f.staff.DecideReport(reportID, api.ReportDecisionOverturn)

	assert.Equal(t, "Solar installer", f.author.GetAccount().Bio)
}
