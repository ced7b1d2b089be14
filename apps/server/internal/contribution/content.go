package contribution

import (
	"cmp"
	"fmt"
	"slices"
	"time"

	"github.com/samber/lo"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/model"
	"goodturn/server/internal/textinput"
)

// maxOpenYears bounds endsAt. Without a bound, a zone offset can move it to year 10000, which JSON
// responses cannot encode.
const maxOpenYears = 100

// fieldsByType lists the request fields of each type. Every type also accepts title and body.
var fieldsByType = map[api.ContributionType]struct{ required, optional []string }{
	api.ContributionTypeText:        {required: []string{"body"}},
	api.ContributionTypeMedia:       {required: []string{"mediaIds"}, optional: []string{"mediaAltTexts"}},
	api.ContributionTypeQuestion:    {required: []string{"title"}},
	api.ContributionTypePoll:        {required: []string{"title", "pollOptions", "endsAt"}},
	api.ContributionTypeGuide:       {required: []string{"title", "steps"}, optional: []string{"mediaAltTexts"}},
	api.ContributionTypeResource:    {required: []string{"url", "body"}},
	api.ContributionTypeChallenge:   {required: []string{"body", "endsAt"}},
	api.ContributionTypeOpportunity: {required: []string{"title"}, optional: []string{"endsAt"}},
}

// validateFieldsOfType refuses a missing required field, and a field that belongs to another type.
func (r *revision) validateFieldsOfType() error {
	rule := fieldsByType[r.Type]
	allowedFields := slices.Concat([]string{"title", "body"}, rule.required, rule.optional)
	for _, field := range []struct {
		name  string
		isSet bool
	}{
		{"title", r.Title != nil},
		{"url", r.URL != nil},
		{"body", r.Body != nil},
		{"mediaIds", len(r.MediaIDs) > 0},
		{"mediaAltTexts", len(r.altTexts) > 0},
		{"pollOptions", len(r.pollLabels) > 0},
		{"steps", len(r.Steps) > 0},
		{"endsAt", r.EndsAt != nil},
	} {
		if !field.isSet && slices.Contains(rule.required, field.name) {
			return apperror.NewInvalidField(field.name, api.FieldErrorCodeRequired)
		}
		if field.isSet && !slices.Contains(allowedFields, field.name) {
			return apperror.NewInvalidField(field.name, api.FieldErrorCodeInvalid)
		}
	}
	return nil
}

// applyContent normalizes and stores the content fields that update sets.
func (r *revision) applyContent(update api.ContributionUpdate, now time.Time) error {
	r.Title = textinput.TrimOptional(cmp.Or(update.Title, r.Title))
	r.Body = textinput.TrimOptional(cmp.Or(update.Body, r.Body))
	r.altTexts = lo.FromPtr(update.MediaAltTexts)
	if update.Tags != nil {
		r.Tags = textinput.NormalizeTags(*update.Tags)
	}
	if update.MediaIds != nil {
		r.MediaIDs = *update.MediaIds
	}
	return cmp.Or(
		r.applyURL(update.URL),
		r.applyPollLabels(update.PollOptions),
		r.applySteps(update.Steps),
		r.applyEndsAt(update.EndsAt, now),
	)
}

func (r *revision) applySteps(inputs *api.GuideStepInputs) error {
	if inputs == nil {
		return nil
	}
	r.Steps = nil
	for index, input := range *inputs {
		body, err := textinput.TrimRequired(fmt.Sprintf("steps.%d.body", index), input.Body)
		if err != nil {
			return err
		}
		r.Steps = append(r.Steps, model.GuideStep{Body: body, MediaID: input.MediaID})
	}
	return nil
}

func (r *revision) applyEndsAt(input *time.Time, now time.Time) error {
	if input == nil {
		return nil
	}
	// JavaScript dates hold milliseconds, so a date that the app sends back unchanged compares equal.
	endsAt := input.UTC().Truncate(time.Millisecond)
	switch {
	case r.EndsAt != nil && r.EndsAt.Equal(endsAt):
		return nil
	case !endsAt.After(now):
		return apperror.NewInvalidField("endsAt", api.FieldErrorCodeInPast)
	case endsAt.After(now.AddDate(maxOpenYears, 0, 0)):
		return apperror.NewInvalidField("endsAt", api.FieldErrorCodeInvalid)
	}
	// A closed poll has shown its results to everyone, so it cannot reopen.
	if r.Type == api.ContributionTypePoll {
		if err := RequireOpen(r.Contribution, now); err != nil {
			return err
		}
	}
	r.EndsAt = &endsAt
	return nil
}
