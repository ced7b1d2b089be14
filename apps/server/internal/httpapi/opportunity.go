package httpapi

import (
	"context"

	"goodturn/server/internal/api"
	"goodturn/server/internal/pagination"
)

func (h *handler) CreateOpportunity(ctx context.Context, request api.CreateOpportunityRequestObject) (api.CreateOpportunityResponseObject, error) {
	opportunity, err := h.Opportunity.CreateOpportunity(ctx, getViewerID(ctx), *request.Body)
	return api.CreateOpportunity201JSONResponse(opportunity), err
}

func (h *handler) ListOpportunities(ctx context.Context, request api.ListOpportunitiesRequestObject) (api.ListOpportunitiesResponseObject, error) {
	page, err := h.Opportunity.ListOpenOpportunities(ctx, getViewerID(ctx), request.Params)
	return api.ListOpportunities200JSONResponse(page), err
}

func (h *handler) ListOwnOpportunities(ctx context.Context, request api.ListOwnOpportunitiesRequestObject) (api.ListOwnOpportunitiesResponseObject, error) {
	page, err := h.Opportunity.ListOwnOpportunities(ctx, getViewerID(ctx), request.Params.Role, pagination.NewRequest(request.Params.Cursor, request.Params.Limit))
	return api.ListOwnOpportunities200JSONResponse(page), err
}

func (h *handler) UpdateOpportunity(ctx context.Context, request api.UpdateOpportunityRequestObject) (api.UpdateOpportunityResponseObject, error) {
	opportunity, err := h.Opportunity.UpdateOpportunity(ctx, getViewerID(ctx), request.ID, *request.Body)
	return api.UpdateOpportunity200JSONResponse(opportunity), err
}

func (h *handler) GetCollaboration(ctx context.Context, request api.GetCollaborationRequestObject) (api.GetCollaborationResponseObject, error) {
	collaboration, err := h.Opportunity.GetCollaboration(ctx, getViewerID(ctx), request.ID)
	return api.GetCollaboration200JSONResponse(collaboration), err
}

func (h *handler) ListOpportunityResponses(ctx context.Context, request api.ListOpportunityResponsesRequestObject) (api.ListOpportunityResponsesResponseObject, error) {
	page, err := h.Opportunity.ListResponses(ctx, getViewerID(ctx), request.ID, pagination.NewRequest(request.Params.Cursor, request.Params.Limit))
	return api.ListOpportunityResponses200JSONResponse(page), err
}

func (h *handler) CreateOpportunityResponse(ctx context.Context, request api.CreateOpportunityResponseRequestObject) (api.CreateOpportunityResponseResponseObject, error) {
	response, err := h.Opportunity.CreateResponse(ctx, getViewerID(ctx), request.ID, *request.Body)
	return api.CreateOpportunityResponse201JSONResponse(response), err
}

func (h *handler) DecideOpportunityResponse(ctx context.Context, request api.DecideOpportunityResponseRequestObject) (api.DecideOpportunityResponseResponseObject, error) {
	response, err := h.Opportunity.DecideResponse(ctx, getViewerID(ctx), request.ID, request.Body.State)
	return api.DecideOpportunityResponse200JSONResponse(response), err
}

func (h *handler) WithdrawOpportunityResponse(ctx context.Context, request api.WithdrawOpportunityResponseRequestObject) (api.WithdrawOpportunityResponseResponseObject, error) {
	return api.WithdrawOpportunityResponse204Response{}, h.Opportunity.WithdrawResponse(ctx, getViewerID(ctx), request.ID)
}
