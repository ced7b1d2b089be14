package user

import (
	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"goodturn/server/internal/api"
	"goodturn/server/internal/model"
	"goodturn/server/internal/pagination"
	"goodturn/server/internal/visibility"
)

type personRow struct {
	Summary    SummaryRow     `gorm:"embedded;embeddedPrefix:users__"`
	Key        pagination.Key `gorm:"embedded;embeddedPrefix:key__"`
	Bio        string
	SharedTags model.StringArray
	IsFollowed bool
}

var personColumns = BuildSummaryColumns("users") + ", users.bio, " + BuildSharedTagsColumn("users") + ", " +
	visibility.BuildFollowerCondition(visibility.Viewer, "users.id") + " AS is_followed"

// FetchPersonPage runs query, which reads the users table, for one page of the people that the
// viewer can see.
func FetchPersonPage(
	query *gorm.DB, viewerID uuid.UUID, request pagination.Request, order pagination.Order,
) (api.PersonPage, error) {
	viewer := visibility.BindViewer(viewerID)
	query = query.Select(personColumns+", "+order.BuildKeyColumns(), viewer).Where(visibility.UserCondition, viewer)
	rows, nextCursor, err := pagination.FetchPage(query, request, order,
		func(row personRow) pagination.Key { return row.Key })
	return api.PersonPage{Items: lo.Map(rows, buildPerson), NextCursor: nextCursor}, err
}

func buildPerson(row personRow, _ int) api.Person {
	return api.Person{
		ID:          row.Summary.UserID,
		Handle:      row.Summary.Handle,
		DisplayName: row.Summary.DisplayName,
		AvatarURL:   BuildAvatarURL(row.Summary.AvatarMediaID),
		Reputation:  row.Summary.Reputation,
		Bio:         row.Bio,
		SharedTags:  row.SharedTags,
		IsFollowed:  row.IsFollowed,
	}
}
