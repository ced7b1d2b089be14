package apptest

import "github.com/samber/lo"

// Follow makes the user a follower of followee.
func (u *User) Follow(followee *User) {
	u.t.Helper()
	RequireSuccess(u.t, lo.Must(u.Client.FollowUserWithResponse(u.t.Context(), followee.ID)))
}

// Unfollow ends the user's follow of followee.
func (u *User) Unfollow(followee *User) {
	u.t.Helper()
	RequireSuccess(u.t, lo.Must(u.Client.UnfollowUserWithResponse(u.t.Context(), followee.ID)))
}

// Block makes the user block target.
func (u *User) Block(target *User) {
	u.t.Helper()
	RequireSuccess(u.t, lo.Must(u.Client.BlockUserWithResponse(u.t.Context(), target.ID)))
}

// Unblock lifts the user's block of target.
func (u *User) Unblock(target *User) {
	u.t.Helper()
	RequireSuccess(u.t, lo.Must(u.Client.UnblockUserWithResponse(u.t.Context(), target.ID)))
}
