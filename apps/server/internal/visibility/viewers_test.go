package visibility_test

import (
	"github.com/samber/lo"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

// role is a viewer's relationship to the author and to the community.
type role string

const (
	follower         role = "follower"
	unrelatedUser    role = "unrelated user"
	activeMember     role = "active member"
	requestedMember  role = "requested member"
	removedMember    role = "removed member"
	moderator        role = "moderator"
	blocked          role = "blocked"
	blocker          role = "blocker"
	blockedModerator role = "blocked moderator"
	staff            role = "staff"
	author           role = "author"
)

var (
	// allRoles ends with the author, whose writes can delete an item.
	allRoles = []role{
		follower, unrelatedUser, activeMember, requestedMember, removedMember, moderator,
		blocked, blocker, blockedModerator, staff, author,
	}
	blockedRoles = []role{blocked, blocker, blockedModerator}
	memberRoles  = []role{author, activeMember, moderator, blocked, blocker, blockedModerator}
)

// createViewers makes every viewer a follower and a member, so that each can save, buy and be
// notified about the items before assignRoles takes access away.
func (f *fixture) createViewers() {
	f.viewers = map[role]*apptest.User{author: f.author, staff: f.server.CreateStaff()}
	for _, viewerRole := range lo.Without(allRoles, author, staff) {
		f.viewers[viewerRole] = f.server.CreateUser()
	}
	for viewerRole, viewer := range f.viewers {
		viewer.CreditCoins(100)
		viewer.JoinCommunity(f.communityID)
		f.peer.ApproveMember(f.communityID, viewer.ID)
		if viewerRole != author {
			viewer.Follow(f.author)
		}
	}
}

// assignRoles leaves each viewer with only the relationship that their role names.
func (f *fixture) assignRoles() {
	for _, viewerRole := range lo.Without(allRoles, append([]role{author, follower}, blockedRoles...)...) {
		f.viewers[viewerRole].Unfollow(f.author)
	}
	for _, viewerRole := range []role{follower, unrelatedUser, staff} {
		f.viewers[viewerRole].LeaveCommunity(f.communityID)
	}
	f.peer.RemoveMember(f.communityID, f.viewers[removedMember].ID)
	// After a removal, joining files a request in a public community too.
	f.peer.RemoveMember(f.communityID, f.viewers[requestedMember].ID)
	f.viewers[requestedMember].JoinCommunity(f.communityID)
	f.peer.SetMemberRole(f.communityID, f.viewers[moderator].ID, api.MembershipRoleModerator)
	f.peer.SetMemberRole(f.communityID, f.viewers[blockedModerator].ID, api.MembershipRoleModerator)
	f.author.Block(f.viewers[blockedModerator])
	f.author.Block(f.viewers[blocked])
	f.viewers[blocker].Block(f.author)
}
