package apptest

import (
	"cmp"
	"context"
	"database/sql"
	"net/url"
	"sync"
	"testing"

	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"goodturn/server/dev/localdb"
	"goodturn/server/migrations"
)

var checkConnection = sync.OnceValue(func() error {
	connection, err := localdb.Connect(context.Background(), localdb.GetURL())
	if err != nil {
		return err
	}
	return connection.Close(context.Background())
})

// CreateDatabase returns the URL of a new migrated database, which is dropped if the test passes.
func CreateDatabase(t *testing.T) string {
	t.Helper()
	return cloneTemplate(t, templateMigrator{})
}

// CreateEmptyDatabase is CreateDatabase without the migrations.
func CreateEmptyDatabase(t *testing.T) string {
	t.Helper()
	return cloneTemplate(t, pgtestdb.NoopMigrator{})
}

func cloneTemplate(t *testing.T, migrator pgtestdb.Migrator) string {
	t.Helper()
	require.NoError(t, checkConnection())
	serverURL, err := url.Parse(localdb.GetURL())
	require.NoError(t, err, "parse DATABASE_URL")
	password, _ := serverURL.User.Password()

	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      serverURL.Hostname(),
		Port:                      cmp.Or(serverURL.Port(), "5432"),
		User:                      serverURL.User.Username(),
		Password:                  password,
		Database:                  "postgres",
		Options:                   serverURL.RawQuery,
		ForceTerminateConnections: true,
	}, migrator).URL()
}

// templateMigrator implements pgtestdb.Migrator.
type templateMigrator struct{}

func (templateMigrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (templateMigrator) Migrate(ctx context.Context, pool *sql.DB, _ pgtestdb.Config) error {
	return migrations.Apply(ctx, pool)
}
