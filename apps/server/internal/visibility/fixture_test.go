package visibility_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

// A response exposes an item if it contains one of these markers.
const (
	// titleMarker is in every title and opportunity response, which stay readable while an item is locked.
	titleMarker = "zephyr"
	// contentMarker is in every body, step, URL, poll option, reply and Live message.
	contentMarker = "obsidian"
	// purchaseMarker is the whole text of the item that every viewer buys.
	purchaseMarker = "marzipan"
)

const (
	itemTag   = "retrofit"
	coinPrice = 5
)

// fixture holds one item of each kind, all by one author for one audience, and a viewer per role.
type fixture struct {
	t       *testing.T
	server  *apptest.Server
	author  *apptest.User
	viewers map[role]*apptest.User
	// peer owns the community, sees every item and is visible to every viewer. Their replies, marks
	// and messages are the indirect ways to an item.
	peer        *apptest.User
	communityID uuid.UUID
	audience    api.Audience

	question, poll, challenge, opportunity api.Contribution
	// Both cost Coins. Every viewer has bought purchase, and none has bought unsoldItem.
	purchase, unsoldItem api.Contribution
	// freeItems are all other contributions.
	freeItems   []api.Contribution
	image       api.Media
	peerReply   api.Reply
	liveSession api.LiveSession
	gift        api.Gift
	// By viewer: their reply to the question, their direct thread with peer, and an opportunity of
	// which they are the collaborator or the poster.
	replyIDs, threadIDs, collaborationIDs map[*apptest.User]uuid.UUID
}

func newFixture(t *testing.T, audience api.Audience, communityVisibility api.CommunityVisibility) *fixture {
	t.Helper()
	server := apptest.NewServer(t)
	f := &fixture{
		t: t, server: server, author: server.CreateCreator(), peer: server.CreateUser(), audience: audience,
		replyIDs: map[*apptest.User]uuid.UUID{}, threadIDs: map[*apptest.User]uuid.UUID{},
		collaborationIDs: map[*apptest.User]uuid.UUID{},
	}
	f.communityID = f.peer.CreateCommunity(func(input *api.CommunityInput) { input.Visibility = communityVisibility }).ID
	f.peer.Follow(f.author)
	f.createViewers()
	f.publishContributions()
	f.startLiveSession()
	for _, viewer := range f.viewers {
		f.createReferences(viewer)
	}
	f.assignRoles()
	return f
}

func (f *fixture) getAudienceCommunityID() *uuid.UUID {
	return lo.Ternary(f.audience == api.AudienceCommunity, &f.communityID, nil)
}

func (f *fixture) publishContribution(contributionType api.ContributionType, overrides ...func(*api.ContributionInput)) api.Contribution {
	setDefaults := func(input *api.ContributionInput) {
		input.Audience, input.CommunityID = f.audience, f.getAudienceCommunityID()
		input.Title, input.Body, input.Tags = new(titleMarker), new(contentMarker), &[]string{itemTag}
	}
	return f.author.Publish(contributionType, append([]func(*api.ContributionInput){setDefaults}, overrides...)...)
}

func (f *fixture) publishContributions() {
	f.image = f.author.UploadImage()
	f.question = f.publishContribution(api.ContributionTypeQuestion)
	f.challenge = f.publishContribution(api.ContributionTypeChallenge)
	f.poll = f.publishContribution(api.ContributionTypePoll, func(input *api.ContributionInput) {
		input.PollOptions = &[]string{contentMarker, "granite"}
	})
	f.opportunity = f.author.PublishOpportunity(func(input *api.OpportunityInput) {
		input.Audience, input.CommunityID = f.audience, f.getAudienceCommunityID()
		input.Title, input.Body = titleMarker, new(contentMarker)
	})
	f.freeItems = []api.Contribution{
		f.question, f.challenge, f.poll, f.opportunity,
		f.publishContribution(api.ContributionTypeQuestion),
		f.publishContribution(api.ContributionTypeMedia, apptest.WithMedia(f.image.ID)),
		f.publishContribution(api.ContributionTypeGuide, func(input *api.ContributionInput) {
			input.Steps = &api.GuideStepInputs{{Body: contentMarker}}
		}),
		f.publishContribution(api.ContributionTypeResource, func(input *api.ContributionInput) {
			input.URL = new("https://example.com/" + contentMarker)
		}),
	}
	f.purchase = f.publishContribution(api.ContributionTypeText, apptest.WithCoinPrice(coinPrice), func(input *api.ContributionInput) {
		input.Title, input.Body = new(purchaseMarker), new(purchaseMarker)
	})
	f.unsoldItem = f.publishContribution(api.ContributionTypeText, apptest.WithCoinPrice(coinPrice))
	f.peerReply = f.peer.CreateReply(f.question.ID, func(input *api.ReplyInput) { input.Body = contentMarker })
	f.author.AcceptReply(f.peerReply)
}

func (f *fixture) startLiveSession() {
	f.liveSession = f.author.StartLive(func(input *api.LiveSessionInput) {
		input.Audience, input.CommunityID = f.audience, f.getAudienceCommunityID()
		input.Title, input.GiftsEnabled = titleMarker, new(true)
	})
	f.peer.SendLiveMessage(f.liveSession.ID, api.LiveStreamChat, contentMarker)
	f.gift = f.peer.GetLiveRoom(f.liveSession.ID).Gifts[0]
}

// createReferences puts the items into the viewer's Saved, Activity, threads and purchases.
func (f *fixture) createReferences(viewer *apptest.User) {
	viewer.SaveContribution(f.question.ID)
	f.replyIDs[viewer] = viewer.CreateReply(f.question.ID).ID
	f.peer.MarkReplyHelpful(f.replyIDs[viewer])
	f.peer.CreateReply(f.question.ID, func(input *api.ReplyInput) { input.Body = contentMarker + " @" + viewer.Handle })

	f.threadIDs[viewer] = viewer.OpenDirectThread(f.peer).ID
	viewer.SendMessage(f.threadIDs[viewer], "Anything new?")
	f.peer.AcceptThread(f.threadIDs[viewer])
	f.peer.SendMessage(f.threadIDs[viewer], "This one.", func(input *api.MessageInput) { input.ContributionID = &f.question.ID })

	if viewer == f.author {
		f.collaborationIDs[viewer] = f.opportunity.ID
		return
	}
	f.collaborationIDs[viewer] = f.author.StartCollaboration(viewer, func(input *api.OpportunityInput) {
		input.Audience, input.CommunityID = f.audience, f.getAudienceCommunityID()
	})
	viewer.RespondToOpportunity(f.opportunity.ID, func(input *api.OpportunityResponseInput) { input.Message = titleMarker })
	viewer.Unlock(f.purchase.ID)
}
