package seed

import (
	"context"
	"slices"

	"goodturn/server/internal/api"
)

type communityEntry struct {
	Name        string                  `json:"name"`
	Owner       string                  `json:"owner"`
	Category    api.CommunityCategory   `json:"category"`
	Visibility  api.CommunityVisibility `json:"visibility"`
	Banner      string                  `json:"banner"`
	Description string                  `json:"description"`
	Tags        []string                `json:"tags"`
	Rules       []string                `json:"rules"`
	Moderators  []string                `json:"moderators"`
	Members     []string                `json:"members"`
	Applicants  []string                `json:"applicants"`
}

func (s *seeder) planCommunity(entry communityEntry) {
	communityID := deriveID(entry.Name)
	s.addStep(historyLength-day, func(ctx context.Context) error {
		bannerID, err := s.uploadFile(ctx, s.userIDs[entry.Owner], entry.Banner, nil)
		if err != nil {
			return err
		}
		return dropResult(s.Community.CreateCommunity(ctx, s.userIDs[entry.Owner], api.CommunityInput{
			ID: communityID, Name: entry.Name, Category: entry.Category, Visibility: entry.Visibility,
			Description: entry.Description, Tags: &entry.Tags, Rules: &entry.Rules, BannerMediaID: bannerID,
		}))
	})
	for _, key := range slices.Concat(entry.Moderators, entry.Members) {
		s.addStep(historyLength-2*day, func(ctx context.Context) error { return s.addMember(ctx, entry, key) })
	}
	for _, key := range entry.Applicants {
		s.addStep(day, func(ctx context.Context) error {
			return dropResult(s.Community.JoinCommunity(ctx, s.userIDs[key], communityID))
		})
	}
}

func (s *seeder) addMember(ctx context.Context, entry communityEntry, key string) error {
	communityID, ownerID, userID := deriveID(entry.Name), s.userIDs[entry.Owner], s.userIDs[key]
	if _, err := s.Community.JoinCommunity(ctx, userID, communityID); err != nil {
		return err
	}
	var update api.MembershipUpdate
	switch {
	case entry.Visibility == api.CommunityVisibilityPrivate:
		update.State = new(api.MembershipStateActive)
	case slices.Contains(entry.Moderators, key):
		update.Role = new(api.MembershipRoleModerator)
	default:
		return nil
	}
	return s.Community.UpdateMembership(ctx, ownerID, communityID, userID, update)
}
