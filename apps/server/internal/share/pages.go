package share

import (
	"cmp"
	"context"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/contribution"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/textinput"
	"goodturn/server/internal/user"
	"goodturn/server/internal/visibility"
)

const (
	contributionPathPrefix = "/c/"
	profilePathPrefix      = "/u/"
	communityPathPrefix    = "/g/"
	liveSessionPathPrefix  = "/l/"
	maxDescriptionLength   = 200
)

// Page is a rendered share page.
type Page struct {
	HTML []byte
	// IsFound is false if the subject is absent or not public. The page is the same for both, and still
	// links to the app, where a member may have access.
	IsFound bool
}

type profileRow struct {
	user.SummaryRow
	Bio  string
	Tags model.StringArray
}

type liveSessionRow struct {
	Host  user.SummaryRow `gorm:"embedded;embeddedPrefix:host__"`
	Title string
	State api.LiveState
}

// RenderContributionPage shows a contribution as an anonymous visitor sees it.
func (s *Service) RenderContributionPage(ctx context.Context, contributionID uuid.UUID) (Page, error) {
	path := contributionPathPrefix + contributionID.String()
	item, err := contribution.LoadDetail(s.db.WithContext(ctx), uuid.Nil, contributionID)
	if err != nil {
		return s.renderRefusal(path, err)
	}
	html, err := s.renderView(contributionTemplate, view{
		Path:        path,
		Type:        "article",
		Title:       lo.FromPtrOr(item.Title, "A post by "+item.Author.DisplayName),
		Description: truncateDescription(cmp.Or(lo.FromPtr(item.Body), lo.FromPtr(item.Preview))),
		ImagePath:   lo.FromPtr(cmp.Or(lo.FirstOrEmpty(item.Media).MediumURL, item.Author.AvatarURL)),
		Subject:     item,
	})
	return Page{HTML: html, IsFound: true}, err
}

// RenderProfilePage shows the public fields of the profile with the given handle.
func (s *Service) RenderProfilePage(ctx context.Context, handle string) (Page, error) {
	handle = textinput.NormalizeHandle(handle)
	path := profilePathPrefix + handle
	query := s.db.WithContext(ctx).Table("users").Select("id, handle, display_name, avatar_media_id, reputation, bio, tags").
		Where("handle = ? AND handle <> ''", handle)
	profile, err := database.TakeRow[profileRow](query, "user", "by handle")
	if err != nil {
		return s.renderRefusal(path, err)
	}
	html, err := s.renderView(profileTemplate, view{
		Path:        path,
		Type:        "profile",
		Title:       profile.DisplayName + " (@" + profile.Handle + ")",
		Description: truncateDescription(profile.Bio),
		ImagePath:   lo.FromPtr(user.BuildAvatarURL(profile.AvatarMediaID)),
		Subject:     profile,
	})
	return Page{HTML: html, IsFound: true}, err
}

// RenderCommunityPage shows the description of a public community.
func (s *Service) RenderCommunityPage(ctx context.Context, communityID uuid.UUID) (Page, error) {
	path := communityPathPrefix + communityID.String()
	query := s.db.WithContext(ctx).Where("communities.id = ?", communityID).
		Where(visibility.BuildCommunityContentCondition(visibility.Viewer, "communities.id"), visibility.BindViewer(uuid.Nil))
	community, err := database.TakeRow[model.Community](query, "community", communityID)
	if err != nil {
		return s.renderRefusal(path, err)
	}
	html, err := s.renderView(communityTemplate, view{
		Path:        path,
		Type:        "website",
		Title:       community.Name,
		Description: truncateDescription(community.Description),
		Subject:     community,
	})
	return Page{HTML: html, IsFound: true}, err
}

// RenderLiveSessionPage shows the title and host of a session that an anonymous visitor can see.
func (s *Service) RenderLiveSessionPage(ctx context.Context, sessionID uuid.UUID) (Page, error) {
	path := liveSessionPathPrefix + sessionID.String()
	query := s.db.WithContext(ctx).Table("live_sessions").
		Select("live_sessions.title, live_sessions.state, "+user.BuildSummaryColumns("host")).
		Joins("JOIN users AS host ON host.id = live_sessions.host_id").
		Where("live_sessions.id = ? AND live_sessions.state <> 'cancelled'", sessionID).
		Where(visibility.LiveSessionCondition, visibility.BindViewer(uuid.Nil))
	session, err := database.TakeRow[liveSessionRow](query, "Live session", sessionID)
	if err != nil {
		return s.renderRefusal(path, err)
	}
	html, err := s.renderView(liveSessionTemplate, view{
		Path:        path,
		Type:        "website",
		Title:       session.Title,
		Description: "A Live conversation with " + session.Host.DisplayName,
		ImagePath:   lo.FromPtr(user.BuildAvatarURL(session.Host.AvatarMediaID)),
		Subject:     session,
	})
	return Page{HTML: html, IsFound: true}, err
}

// renderRefusal renders the page for an absent or hidden subject. It returns any other lookupErr.
func (s *Service) renderRefusal(path string, lookupErr error) (Page, error) {
	if !apperror.IsKind(lookupErr, apperror.NotFound) && !apperror.IsKind(lookupErr, apperror.Forbidden) {
		return Page{}, lookupErr
	}
	html, err := s.renderView(notFoundTemplate, view{Path: path, Type: "website", Title: "Open this link in the app"})
	return Page{HTML: html}, err
}

func truncateDescription(text string) string {
	return lo.Ellipsis(strings.Join(strings.Fields(text), " "), maxDescriptionLength)
}
