package visibility_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

// audienceCase states who has access apart from blocks, which hide every item in every case.
type audienceCase struct {
	audience           api.Audience
	isCommunityPrivate bool
	isCommunityRemoved bool
	// audienceRoles can see the items, and buyerRoles can still open the item that they bought.
	audienceRoles, buyerRoles []role
	isPublic                  bool
}

var audienceCases = map[string]audienceCase{
	"public":            {audience: api.AudiencePublic, audienceRoles: allRoles, buyerRoles: allRoles, isPublic: true},
	"followers":         {audience: api.AudienceFollowers, audienceRoles: []role{author, follower}, buyerRoles: allRoles},
	"public community":  {audience: api.AudienceCommunity, audienceRoles: allRoles, buyerRoles: allRoles, isPublic: true},
	"private community": {audience: api.AudienceCommunity, isCommunityPrivate: true, audienceRoles: memberRoles, buyerRoles: memberRoles},
	"removed community": {audience: api.AudienceCommunity, isCommunityRemoved: true, buyerRoles: allRoles},
}

func TestEveryPathAppliesAudienceAndBlocks(t *testing.T) {
	t.Parallel()
	for name, testCase := range audienceCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t, testCase.audience,
				lo.Ternary(testCase.isCommunityPrivate, api.CommunityVisibilityPrivate, api.CommunityVisibilityPublic))
			if testCase.isCommunityRemoved {
				reportID := f.viewers[unrelatedUser].CreateReport(api.ReportTargetTypeCommunity, f.communityID)
				f.viewers[staff].DecideReport(reportID, api.ReportDecisionUphold)
			}
			visibleRoles := lo.Without(testCase.audienceRoles, blockedRoles...)

			assertReads(t, f, slices.Concat(f.listContributionReadPaths(), liveReadPaths, collaborationReadPaths), visibleRoles)
			assertModeratorReads(t, f, testCase.audience == api.AudienceCommunity && !testCase.isCommunityRemoved)
			assertTagPeople(t, f, testCase.audience != api.AudienceFollowers && !testCase.isCommunityPrivate)
			assertAnonymousReads(t, f, testCase.isPublic)
			assertPurchaseReads(t, f, lo.Without(testCase.buyerRoles, blockedRoles...))
			testCase.assertWrites(t, f, f.listReportPaths(), testCase.audienceRoles)
			testCase.assertWrites(t, f, f.listWritePaths(), visibleRoles)
		})
	}
}

func assertReads(t *testing.T, f *fixture, paths []readPath, visibleRoles []role) {
	for _, path := range paths {
		for _, viewerRole := range allRoles {
			response := f.fetchPath(path.template, f.viewers[viewerRole])

			effectiveRole := viewerRole
			if viewerRole == blockedModerator && path.isUsedInModeration && f.audience == api.AudienceCommunity {
				effectiveRole = moderator
			}
			switch {
			case !slices.Contains(visibleRoles, effectiveRole):
				assert.False(t, path.exposesAny(response, titleMarker, contentMarker), "GET %s leaks to %s", path.template, viewerRole)
			case path.isSourceOf(viewerRole):
				assert.True(t, path.exposesAny(response, path.marker), "GET %s omits the item for %s", path.template, viewerRole)
			}
		}
	}
}

func assertModeratorReads(t *testing.T, f *fixture, isModerated bool) {
	assertReads(t, f, []readPath{moderatorReadPath}, lo.Ternary(isModerated, []role{moderator}, nil))
}

// assertTagPeople checks that peer's accepted answer lists them under the question's tag only if the
// question was public when they earned the points.
func assertTagPeople(t *testing.T, f *fixture, wasPublic bool) {
	path := readPath{template: "/tags/people?tag=" + itemTag, marker: f.peer.Handle}
	for _, viewerRole := range allRoles {
		response := f.fetchPath(path.template, f.viewers[viewerRole])

		assert.Equal(t, wasPublic, path.exposesAny(response, path.marker), "GET %s as %s", path.template, viewerRole)
	}
}

func assertAnonymousReads(t *testing.T, f *fixture, isPublic bool) {
	for _, path := range anonymousReadPaths {
		response := f.fetchPath(path.template, nil)

		assert.Equal(t, isPublic, path.exposesAny(response, titleMarker, contentMarker), "anonymous GET %s", path.template)
	}
}

func assertPurchaseReads(t *testing.T, f *fixture, visibleRoles []role) {
	for _, path := range purchaseReadPaths {
		for _, viewerRole := range lo.Without(allRoles, author) {
			response := f.fetchPath(path.template, f.viewers[viewerRole])

			assert.Equal(t, slices.Contains(visibleRoles, viewerRole), path.exposesAny(response, path.marker),
				"GET %s as %s", path.template, viewerRole)
		}
	}
}

func (c audienceCase) assertWrites(t *testing.T, f *fixture, paths []writePath, visibleRoles []role) {
	for _, path := range paths {
		for _, viewerRole := range allRoles {
			actualCode := path.fetchErrorCode(t, f.viewers[viewerRole])

			expectedCodes := []api.ErrorCode{api.ErrorCodeNotFound}
			switch isVisible := slices.Contains(visibleRoles, viewerRole); {
			case isVisible && path.requirement == requiresAuthorship && viewerRole != author:
				expectedCodes = []api.ErrorCode{api.ErrorCodeForbidden}
			case isVisible && path.requirement != requiresAuthorship && viewerRole == author:
				expectedCodes = ownItemCodes
			case isVisible:
				expectedCodes = []api.ErrorCode{noError}
			case c.isCommunityPrivate && !slices.Contains(memberRoles, viewerRole):
				expectedCodes = append(expectedCodes, api.ErrorCodeMembershipRequired)
			}
			assert.Contains(t, expectedCodes, actualCode, "%s as %s", path.name, viewerRole)
		}
	}
}

func TestPrivateCommunityPostRevealsOnlyCommunityNameAndRequestState(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	owner, requester := server.CreateUser(), server.CreateUser()
	community := owner.CreateCommunity(apptest.MakePrivate)
	post := owner.PublishText(apptest.WithCommunity(community.ID))
	requester.JoinCommunity(community.ID)

	response := lo.Must(requester.Client.GetContributionWithResponse(t.Context(), post.ID))

	apptest.AssertError(t, response, http.StatusForbidden, api.ErrorCodeMembershipRequired)
	expectedGate := &api.CommunityGate{ID: community.ID, Name: community.Name, MembershipState: new(api.MembershipStateRequested)}
	assert.Equal(t, expectedGate, response.JSONDefault.Community)
}

func TestPrivateCommunityPostOfBlockerIsNotFound(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	owner, viewer := server.CreateUser(), server.CreateUser()
	post := owner.PublishText(apptest.WithCommunity(owner.CreateCommunity(apptest.MakePrivate).ID))
	owner.Block(viewer)

	response := lo.Must(viewer.Client.GetContributionWithResponse(t.Context(), post.ID))

	apptest.AssertError(t, response, http.StatusNotFound, api.ErrorCodeNotFound)
}
