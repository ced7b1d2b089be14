package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
	"goodturn/server/internal/database"
)

func TestNilUUIDIsRefusedAsIDOfNewEntity(t *testing.T) {
	t.Parallel()
	member := apptest.NewServer(t).CreateUser()
	input := member.NewContributionInput(api.ContributionTypeText)
	input.ID = uuid.Nil

	for _, response := range []apptest.Response{
		lo.Must(member.Client.CreateContributionWithResponse(t.Context(), input)),
		member.SendUpload(apptest.EncodeJPEG(4, 3), api.UploadMediaParams{ID: new(uuid.Nil)}),
	} {
		apptest.AssertFieldError(t, response, "id", api.FieldErrorCodeInvalid)
	}
}

func TestWriteThatWaitsForDeletionOfItsUserIsNotFound(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member, post := server.CreateUser(), server.CreateUser().PublishText()
	responses := make(chan apptest.Response, 1)

	require.NoError(t, server.DB.RunTransaction(t.Context(), func(tx *database.Tx) error {
		require.NoError(t, tx.Exec("DELETE FROM users WHERE id = ?", member.ID).Error)
		go func() { responses <- lo.Must(member.Client.SaveContributionWithResponse(t.Context(), post.ID)) }()
		waitForBlockedStatement(t, server)
		return nil
	}))

	apptest.AssertError(t, <-responses, http.StatusNotFound, api.ErrorCodeNotFound)
}

func waitForBlockedStatement(t *testing.T, server *apptest.Server) {
	t.Helper()
	const query = "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
	require.Eventually(t, func() bool { return server.QueryInt(query) > 0 }, time.Minute, 10*time.Millisecond)
}
