package migrations_test

import (
	_ "embed"
	"testing"

	"github.com/pressly/goose/v3"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/api"
	"goodturn/server/internal/app"
	"goodturn/server/internal/apptest"
	"goodturn/server/internal/database"
	"goodturn/server/migrations"
)

// firstReleaseVersion is the schema version of release 1.0.0.
const firstReleaseVersion = 12

//go:embed testdata/version_12.sql
var firstReleaseRows string

// startUpgradedServer starts a server on a database that the first release wrote.
func startUpgradedServer(t *testing.T) *apptest.Server {
	t.Helper()
	databaseURL := apptest.CreateEmptyDatabase(t)
	pool := lo.Must(database.OpenPool(databaseURL, 1, 0))
	provider := lo.Must(goose.NewProvider(goose.DialectPostgres, pool.DB, migrations.Files))
	lo.Must(provider.UpTo(t.Context(), firstReleaseVersion))
	lo.Must(pool.ExecContext(t.Context(), firstReleaseRows))
	require.NoError(t, pool.Close())
	return apptest.NewServer(t, func(dependencies *app.Dependencies) { dependencies.Config.DatabaseURL = databaseURL })
}

func TestSearchFindsRowsOfFirstRelease(t *testing.T) {
	t.Parallel()
	viewer := startUpgradedServer(t).CreateUser()

	for query, expectedKind := range map[string]api.SearchKind{
		"public":    api.SearchKindContributions,
		"carpentry": api.SearchKindOpportunities,
		"munoz":     api.SearchKindPeople,
	} {
		response := lo.Must(viewer.Client.ListSearchResultsWithResponse(t.Context(), &api.ListSearchResultsParams{Query: query}))

		apptest.RequireSuccess(t, response)
		actualKinds := lo.Map(response.JSON200.Items, func(result api.SearchResult, _ int) api.SearchKind { return result.Kind })
		assert.Equal(t, []api.SearchKind{expectedKind}, actualKinds, query)
	}
}

func TestForYouListsVisibleTaggedRowsOfFirstRelease(t *testing.T) {
	t.Parallel()
	viewer := startUpgradedServer(t).CreateUser(func(input *api.ProfileInput) { input.Tags = []string{"beekeeping"} })
	viewer.CreateCommunity()

	response := lo.Must(viewer.Client.ListForYouFeedWithResponse(t.Context(), nil))

	apptest.RequireSuccess(t, response)
	actualTitles := lo.Map(response.JSON200.Items, func(item api.Contribution, _ int) string { return *item.Title })
	assert.ElementsMatch(t, []string{"Public post", "Open need"}, actualTitles)
}
