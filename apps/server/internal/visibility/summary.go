package visibility

import (
	"github.com/google/uuid"

	"goodturn/server/internal/api"
)

// ContributionSummaryColumns is the select list of a ContributionSummaryRow. The excerpt of a paid
// item never comes from its body, so every viewer who passes ContributionCondition may read it.
const ContributionSummaryColumns = `contributions.id AS contributions__id, contributions.type AS contributions__type,
	COALESCE(contributions.title,
		CASE contributions.access WHEN 'free' THEN left(contributions.body, 140) ELSE contributions.preview END,
		'') AS contributions__excerpt`

// CommunitySummaryColumns is the select list of a CommunitySummaryRow, which every viewer may read.
const CommunitySummaryColumns = `communities.id AS communities__id, communities.name AS communities__name,
	communities.visibility AS communities__visibility`

// ContributionSummaryRow receives ContributionSummaryColumns. Embed it in a row struct with
// `gorm:"embedded;embeddedPrefix:contributions__"`.
type ContributionSummaryRow struct {
	ContributionID uuid.UUID `gorm:"column:id"`
	Type           api.ContributionType
	Excerpt        string
}

// CommunitySummaryRow receives CommunitySummaryColumns. Embed it in a row struct with
// `gorm:"embedded;embeddedPrefix:communities__"`.
type CommunitySummaryRow struct {
	CommunityID uuid.UUID `gorm:"column:id"`
	Name        string
	Visibility  api.CommunityVisibility
}

// BuildContributionJoin returns a LEFT JOIN that matches the contribution in idColumn only if the
// bound viewer can see it.
func BuildContributionJoin(idColumn string) string {
	return "LEFT JOIN contributions ON contributions.id = " + idColumn + " AND " + ContributionCondition
}

// ToSummary converts the row to its API form.
func (r ContributionSummaryRow) ToSummary() api.ContributionSummary {
	return api.ContributionSummary{ID: r.ContributionID, Type: r.Type, Excerpt: r.Excerpt}
}

// ToOptionalSummary is ToSummary for a LEFT JOIN. It returns nil if no contribution matched.
func (r ContributionSummaryRow) ToOptionalSummary() *api.ContributionSummary {
	if r.ContributionID == uuid.Nil {
		return nil
	}
	return new(r.ToSummary())
}

// ToOptionalSummary converts the row to its API form. It returns nil if no community matched.
func (r CommunitySummaryRow) ToOptionalSummary() *api.CommunitySummary {
	if r.CommunityID == uuid.Nil {
		return nil
	}
	return &api.CommunitySummary{ID: r.CommunityID, Name: r.Name, Visibility: r.Visibility}
}
