package database_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
)

type sampleRow struct {
	Parent    api.TagPoints `gorm:"embedded;embeddedPrefix:parent__"`
	ID        uuid.UUID
	Type      api.ContributionType
	Title     *string
	ItemCount int
	IsOpen    bool
	Tags      model.StringArray
	EndsAt    *time.Time
	Score     *api.TagPoints `gorm:"serializer:json"`
}

func buildQuery(t *testing.T, statement string) *gorm.DB {
	t.Helper()
	return apptest.NewServer(t).DB.WithContext(t.Context()).Raw(statement)
}

func TestFindRowsFillsEveryKindOfField(t *testing.T) {
	t.Parallel()
	query := buildQuery(t, `SELECT 'solar' AS parent__tag, CAST('`+uuid.Max.String()+`' AS uuid) AS id, 'poll' AS type,
		'Title' AS title, 3 AS item_count, true AS is_open, ARRAY['c++'] AS tags, to_timestamp(60) AS ends_at,
		json_build_object('points', 2) AS score`)

	rows, err := database.FindRows[sampleRow](query, 1)

	require.NoError(t, err)
	assert.Equal(t, []sampleRow{{
		Parent: api.TagPoints{Tag: "solar"}, ID: uuid.Max, Type: api.ContributionTypePoll, Title: new("Title"),
		ItemCount: 3, IsOpen: true, Tags: model.StringArray{"c++"}, EndsAt: new(time.Unix(60, 0)),
		Score: &api.TagPoints{Points: 2},
	}}, rows)
}

func TestFindRowsDoesNotCarryValuesIntoRowWithNulls(t *testing.T) {
	t.Parallel()
	query := buildQuery(t, "SELECT * FROM (VALUES ('Title', 3), (NULL, NULL)) AS sample (title, item_count)")

	rows, err := database.FindRows[sampleRow](query, 2)

	require.NoError(t, err)
	assert.Equal(t, []sampleRow{{Title: new("Title"), ItemCount: 3}, {}}, rows)
}

func TestFindRowsIgnoresColumnWithoutField(t *testing.T) {
	t.Parallel()

	rows, err := database.FindRows[sampleRow](buildQuery(t, "SELECT 1 AS unknown, 3 AS item_count"), 1)

	require.NoError(t, err)
	assert.Equal(t, []sampleRow{{ItemCount: 3}}, rows)
}

func TestFindRowsNamesColumnOfWrongType(t *testing.T) {
	t.Parallel()

	_, err := database.FindRows[sampleRow](buildQuery(t, "SELECT 'three' AS item_count"), 1)

	assert.ErrorContains(t, err, `"item_count": cannot store a string in a field of type int`)
}
