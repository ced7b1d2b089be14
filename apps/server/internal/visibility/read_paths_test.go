package visibility_test

import (
	"net/http"
	"slices"
	"strings"

	"github.com/stretchr/testify/assert"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

// readPath is one GET that can return an item or a part of it. A new feature adds its paths here.
type readPath struct {
	template string
	// marker is what the response contains for a viewer with access. Without one, status 200 shows access.
	marker string
	// sourceRoles, if set, are the only roles whose feed must draw from the author. The others are
	// checked only for leaks.
	sourceRoles []role
	// isUsedInModeration is set if a block does not hide a community's post from its moderators.
	isUsedInModeration bool
}

var contributionReadPaths = []readPath{
	{template: "/contributions/{question}", marker: contentMarker},
	{template: "/contributions/{poll}", marker: contentMarker},
	{template: "/contributions/{question}/replies", marker: contentMarker},
	{template: "/contributions/{challenge}/participants"},
	{template: "/media/{image}/full", isUsedInModeration: true},
	{template: "/media/{image}/thumbnail", isUsedInModeration: true},
	{template: "/feed/following", marker: contentMarker, sourceRoles: []role{follower}},
	{template: "/feed/for-you", marker: contentMarker, sourceRoles: []role{follower}},
	{template: "/tags/contributions?tag=" + itemTag, marker: contentMarker},
	{template: "/tags/contributions?unanswered=true&tag=" + itemTag, marker: contentMarker},
	{template: "/search?query=" + titleMarker, marker: contentMarker},
	{template: "/search?kind=contributions&query=" + titleMarker, marker: contentMarker},
	{template: "/search?kind=opportunities&query=" + titleMarker, marker: contentMarker},
	{template: "/users/{author}/contributions", marker: contentMarker},
	{template: "/users/{peer}/replies", marker: contentMarker},
	{template: "/users/{peer}/reputation-events", marker: titleMarker},
	{template: "/me/saved", marker: contentMarker},
	{template: "/activity?limit=50", marker: contentMarker},
	{template: "/opportunities", marker: contentMarker},
	{template: "/opportunities/{opportunity}/responses", marker: titleMarker},
	{template: "/me/opportunities?role={opportunityRole}", marker: contentMarker},
	{template: "/threads?state=active", marker: titleMarker},
	{template: "/threads/{thread}/messages", marker: titleMarker},
}

var communityReadPaths = []readPath{
	{template: "/communities/{community}/contributions", marker: contentMarker},
	{template: "/communities/{community}/contributions?unanswered=true", marker: contentMarker},
}

var moderatorReadPath = readPath{
	template: "/communities/{community}/moderated-contributions?limit=50", marker: contentMarker, isUsedInModeration: true,
}

var liveReadPaths = []readPath{
	{template: "/live", marker: titleMarker},
	{template: "/live/{live}", marker: titleMarker},
	{template: "/live/{live}/messages?stream=chat", marker: contentMarker},
	{template: "/search?kind=live&query=" + titleMarker, marker: titleMarker},
}

var collaborationReadPaths = []readPath{
	{template: "/opportunities/{collaboration}/collaboration"},
}

var purchaseReadPaths = []readPath{
	{template: "/contributions/{purchase}", marker: purchaseMarker},
	{template: "/me/unlocked", marker: purchaseMarker},
	{template: "/coins/ledger", marker: purchaseMarker},
}

var anonymousReadPaths = []readPath{
	{template: "/c/{question}", marker: titleMarker},
	{template: "/media/{image}/full"},
}

func (f *fixture) listContributionReadPaths() []readPath {
	if f.audience == api.AudienceCommunity {
		return slices.Concat(contributionReadPaths, communityReadPaths)
	}
	return contributionReadPaths
}

// fetchPath sends the request as viewer, or as an anonymous visitor if viewer is nil.
func (f *fixture) fetchPath(template string, viewer *apptest.User) apptest.Response {
	opportunityRole := "responder"
	if viewer == f.author {
		opportunityRole = "poster"
	}
	path := strings.NewReplacer(
		"{author}", f.author.ID.String(),
		"{peer}", f.peer.ID.String(),
		"{community}", f.communityID.String(),
		"{question}", f.question.ID.String(),
		"{poll}", f.poll.ID.String(),
		"{challenge}", f.challenge.ID.String(),
		"{opportunity}", f.opportunity.ID.String(),
		"{collaboration}", f.collaborationIDs[viewer].String(),
		"{purchase}", f.purchase.ID.String(),
		"{image}", f.image.ID.String(),
		"{live}", f.liveSession.ID.String(),
		"{thread}", f.threadIDs[viewer].String(),
		"{opportunityRole}", opportunityRole,
	).Replace(template)
	sendRequest := f.server.FetchPath
	if viewer != nil {
		sendRequest = viewer.FetchPath
	}
	response := sendRequest(path)
	assert.Contains(f.t, []int{http.StatusOK, http.StatusForbidden, http.StatusNotFound}, response.StatusCode(), "GET %s", template)
	return response
}

func (p readPath) isSourceOf(viewerRole role) bool {
	return p.sourceRoles == nil || slices.Contains(p.sourceRoles, viewerRole)
}

// exposesAny reports whether response has one of markers, or has status 200 if the path has no marker.
func (p readPath) exposesAny(response apptest.Response, markers ...string) bool {
	if p.marker == "" {
		return response.StatusCode() == http.StatusOK
	}
	return slices.ContainsFunc(markers, func(marker string) bool { return strings.Contains(string(response.GetBody()), marker) })
}
