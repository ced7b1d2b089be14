package account_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/apptest"
)

// A new reference to users fails this test until createActiveMember covers it, which puts it under
// TestDeletionLeavesNoTraceInAnyTable. Check whether it also needs a deletion step or an export section.
func TestFixtureCoversEveryForeignKeyToUsers(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member := createActiveMember(t, server)
	var references []struct{ TableName, ColumnName string }
	require.NoError(t, server.DB.WithContext(t.Context()).Raw(`
		SELECT CAST(conrelid AS regclass) AS table_name, attname AS column_name
		FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = ANY(conkey)
		WHERE confrelid = CAST('users' AS regclass)`).Scan(&references).Error)

	require.NotEmpty(t, references)
	for _, reference := range references {
		rowCount := server.QueryInt("SELECT count(*) FROM "+reference.TableName+" WHERE "+reference.ColumnName+" = ?", member.ID)
		assert.Positive(t, rowCount, "createActiveMember creates no row for %s.%s", reference.TableName, reference.ColumnName)
	}
}

func TestDeletionLeavesNoTraceInAnyTable(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member := createActiveMember(t, server)
	var tableNames []string
	require.NoError(t, server.DB.WithContext(t.Context()).Table("pg_tables").Where("schemaname = 'public'").
		Pluck("tablename", &tableNames).Error)

	deleteAccount(t, member)

	require.NotEmpty(t, tableNames)
	identifiers := member.ID.String() + "|" + member.Email + "|" + member.Handle
	for _, tableName := range tableNames {
		rowCount := server.QueryInt("SELECT count(*) FROM "+tableName+" AS record WHERE CAST(record AS text) ~ ?", identifiers)
		assert.Zero(t, rowCount, "table %s holds the id, e-mail address or handle", tableName)
	}
}

func TestExportHasRecordsInEverySection(t *testing.T) {
	t.Parallel()
	member := createActiveMember(t, apptest.NewServer(t))

	response := lo.Must(member.Client.ExportAccountWithResponse(t.Context()))

	apptest.RequireSuccess(t, response)
	assert.Contains(t, string(response.Body), `"displayName":"Test Member"`)
	for key, records := range *response.JSON200 {
		assert.NotEmpty(t, records, key)
	}
}

func TestExportOmitsTextOfOtherUsers(t *testing.T) {
	t.Parallel()
	member := createActiveMember(t, apptest.NewServer(t))

	response := lo.Must(member.Client.ExportAccountWithResponse(t.Context()))

	apptest.RequireSuccess(t, response)
	assert.NotContains(t, string(response.Body), peerText)
}
