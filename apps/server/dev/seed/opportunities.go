package seed

import (
	"context"

	"github.com/google/uuid"

	"goodturn/server/internal/api"
)

const collaborationLength = 5 * day

type opportunityEntry struct {
	Author    string              `json:"author"`
	Age       duration            `json:"age"`
	Duration  duration            `json:"duration"`
	Kind      api.OpportunityKind `json:"kind"`
	Title     string              `json:"title"`
	Body      *string             `json:"body"`
	Skills    []string            `json:"skills"`
	Responses []messageEntry      `json:"responses"`
	// Outcome, if set, is the state that the opportunity reaches with its first response.
	Outcome api.OpportunityState `json:"outcome"`
	// Messages are sent in the collaboration thread.
	Messages []messageEntry `json:"messages"`
}

func (s *seeder) planOpportunity(entry opportunityEntry) {
	opportunityID, age := uuid.New(), entry.Age.Duration
	s.addStep(age, func(ctx context.Context) error {
		return dropResult(s.Opportunity.CreateOpportunity(ctx, s.userIDs[entry.Author], api.OpportunityInput{
			ID: opportunityID, Kind: entry.Kind, Title: entry.Title, Body: entry.Body, Skills: entry.Skills,
			Audience: api.AudiencePublic, EndsAt: s.getFutureTime(entry.Duration),
		}))
	})
	for index, response := range entry.Responses {
		age -= replyInterval
		input := api.OpportunityResponseInput{ID: uuid.New(), Message: response.Body}
		s.addStep(age, func(ctx context.Context) error {
			return dropResult(s.Opportunity.CreateResponse(ctx, s.userIDs[response.Author], opportunityID, input))
		})
		if index == 0 && entry.Outcome != "" {
			s.addStep(age-day, func(ctx context.Context) error {
				return dropResult(s.Opportunity.DecideResponse(ctx, s.userIDs[entry.Author], input.ID, api.OpportunityResponseStateAccepted))
			})
		}
	}
	for _, message := range entry.Messages {
		age -= messageInterval
		s.addStep(age-day, func(ctx context.Context) error {
			collaboration, err := s.Opportunity.GetCollaboration(ctx, s.userIDs[entry.Author], opportunityID)
			if err != nil {
				return err
			}
			return s.sendMessage(ctx, *collaboration.ThreadID, message)
		})
	}
	if entry.Outcome == api.OpportunityStateCompleted {
		s.addStep(age-collaborationLength, func(ctx context.Context) error {
			update := api.OpportunityUpdate{State: &entry.Outcome}
			return dropResult(s.Opportunity.UpdateOpportunity(ctx, s.userIDs[entry.Author], opportunityID, update))
		})
	}
}
