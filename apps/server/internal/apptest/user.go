package apptest

import (
	"crypto/rand"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest/apiclient"
)

// User is a signed-in account. Its factory methods stop the test if their request fails; to inspect
// a response, call Client directly.
type User struct {
	ID     uuid.UUID
	Email  string
	Handle string
	Token  string
	Client *apiclient.ClientWithResponses

	t      *testing.T
	server *Server
}

// RequestCode requests a sign-in code for a lower-case address and returns it.
func (s *Server) RequestCode(email string) string {
	s.t.Helper()
	RequireSuccess(s.t, lo.Must(s.NewClient("").RequestSignInCodeWithResponse(s.t.Context(), api.CodeRequest{Email: email})))
	code := s.getCode(email)
	require.NotEmpty(s.t, code, "no code was sent to %s", email)
	return code
}

// SignIn opens a session for email. A new address gives an account that is not onboarded.
func (s *Server) SignIn(email string) *User {
	s.t.Helper()
	verification := api.CodeVerification{Email: email, Code: s.RequestCode(email)}
	response := lo.Must(s.NewClient("").VerifySignInCodeWithResponse(s.t.Context(), verification))
	RequireSuccess(s.t, response)
	grant := response.JSON200
	return &User{
		ID: grant.Account.ID, Email: email, Handle: grant.Account.Handle, Token: grant.Token,
		Client: s.NewClient(grant.Token), t: s.t, server: s,
	}
}

// CreateUser signs up and onboards a user with a random handle. Each override may change the profile.
func (s *Server) CreateUser(overrides ...func(*api.ProfileInput)) *User {
	s.t.Helper()
	handle := "user_" + strings.ToLower(rand.Text()[:10])
	profile := api.ProfileInput{Handle: handle, DisplayName: "Test Member", Tags: []string{"general"}}
	for _, override := range overrides {
		override(&profile)
	}
	user := s.SignIn(handle + "@example.com")
	response := lo.Must(user.Client.UpdateProfileWithResponse(s.t.Context(), profile))
	RequireSuccess(s.t, response)
	user.Handle = response.JSON200.Handle
	return user
}

// CreateStaff returns a new user with the staff role.
func (s *Server) CreateStaff() *User {
	s.t.Helper()
	user := s.CreateUser()
	s.ExecSQL("UPDATE users SET is_staff = true WHERE id = ?", user.ID)
	return user
}

// CreateCreator returns a new user who is an eligible creator.
func (s *Server) CreateCreator() *User {
	s.t.Helper()
	user := s.CreateUser()
	s.ExecSQL("UPDATE users SET creator_status = 'eligible' WHERE id = ?", user.ID)
	return user
}

// GetAccount returns the user's account.
func (u *User) GetAccount() api.Account {
	u.t.Helper()
	response := lo.Must(u.Client.GetAccountWithResponse(u.t.Context()))
	RequireSuccess(u.t, response)
	return *response.JSON200
}
