package httpapi

import (
	"context"

	"goodturn/server/internal/api"
	"goodturn/server/internal/pagination"
)

func (h *handler) CreateContribution(ctx context.Context, request api.CreateContributionRequestObject) (api.CreateContributionResponseObject, error) {
	detail, err := h.Contribution.CreateContribution(ctx, getViewerID(ctx), *request.Body)
	return api.CreateContribution201JSONResponse(detail), err
}

func (h *handler) GetContribution(ctx context.Context, request api.GetContributionRequestObject) (api.GetContributionResponseObject, error) {
	detail, err := h.Contribution.GetContribution(ctx, getViewerID(ctx), request.ID)
	return api.GetContribution200JSONResponse(detail), err
}

func (h *handler) UpdateContribution(ctx context.Context, request api.UpdateContributionRequestObject) (api.UpdateContributionResponseObject, error) {
	detail, err := h.Contribution.UpdateContribution(ctx, getViewerID(ctx), request.ID, *request.Body)
	return api.UpdateContribution200JSONResponse(detail), err
}

func (h *handler) DeleteContribution(ctx context.Context, request api.DeleteContributionRequestObject) (api.DeleteContributionResponseObject, error) {
	err := h.Contribution.DeleteContribution(ctx, getViewerID(ctx), request.ID)
	return api.DeleteContribution204Response{}, err
}

func (h *handler) CastVote(ctx context.Context, request api.CastVoteRequestObject) (api.CastVoteResponseObject, error) {
	poll, err := h.Contribution.CastVote(ctx, getViewerID(ctx), request.ID, *request.Body)
	return api.CastVote200JSONResponse(poll), err
}

func (h *handler) JoinChallenge(ctx context.Context, request api.JoinChallengeRequestObject) (api.JoinChallengeResponseObject, error) {
	err := h.Contribution.JoinChallenge(ctx, getViewerID(ctx), request.ID)
	return api.JoinChallenge204Response{}, err
}

func (h *handler) LeaveChallenge(ctx context.Context, request api.LeaveChallengeRequestObject) (api.LeaveChallengeResponseObject, error) {
	err := h.Contribution.LeaveChallenge(ctx, getViewerID(ctx), request.ID)
	return api.LeaveChallenge204Response{}, err
}

func (h *handler) ListChallengeParticipants(ctx context.Context, request api.ListChallengeParticipantsRequestObject) (api.ListChallengeParticipantsResponseObject, error) {
	page, err := h.Contribution.ListChallengeParticipants(ctx, getViewerID(ctx), request.ID, pagination.NewRequest(request.Params.Cursor, request.Params.Limit))
	return api.ListChallengeParticipants200JSONResponse(page), err
}

func (h *handler) SaveContribution(ctx context.Context, request api.SaveContributionRequestObject) (api.SaveContributionResponseObject, error) {
	err := h.Contribution.SaveContribution(ctx, getViewerID(ctx), request.ID)
	return api.SaveContribution204Response{}, err
}

func (h *handler) UnsaveContribution(ctx context.Context, request api.UnsaveContributionRequestObject) (api.UnsaveContributionResponseObject, error) {
	err := h.Contribution.UnsaveContribution(ctx, getViewerID(ctx), request.ID)
	return api.UnsaveContribution204Response{}, err
}

func (h *handler) ListSavedContributions(ctx context.Context, request api.ListSavedContributionsRequestObject) (api.ListSavedContributionsResponseObject, error) {
	page, err := h.Contribution.ListSavedContributions(ctx, getViewerID(ctx), pagination.NewRequest(request.Params.Cursor, request.Params.Limit))
	return api.ListSavedContributions200JSONResponse(page), err
}

func (h *handler) ListUnlockedContributions(ctx context.Context, request api.ListUnlockedContributionsRequestObject) (api.ListUnlockedContributionsResponseObject, error) {
	page, err := h.Contribution.ListUnlockedContributions(ctx, getViewerID(ctx), pagination.NewRequest(request.Params.Cursor, request.Params.Limit))
	return api.ListUnlockedContributions200JSONResponse(page), err
}

func (h *handler) ListUserContributions(ctx context.Context, request api.ListUserContributionsRequestObject) (api.ListUserContributionsResponseObject, error) {
	page, err := h.Contribution.ListUserContributions(ctx, getViewerID(ctx), request.ID, pagination.NewRequest(request.Params.Cursor, request.Params.Limit))
	return api.ListUserContributions200JSONResponse(page), err
}
