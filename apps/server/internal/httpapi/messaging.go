package httpapi

import (
	"context"

	"github.com/samber/lo"

	"goodturn/server/internal/api"
	"goodturn/server/internal/pagination"
)

func (h *handler) CreateThread(ctx context.Context, request api.CreateThreadRequestObject) (api.CreateThreadResponseObject, error) {
	thread, err := h.Messaging.CreateThread(ctx, getViewerID(ctx), *request.Body)
	return api.CreateThread201JSONResponse(thread), err
}

func (h *handler) ListThreads(ctx context.Context, request api.ListThreadsRequestObject) (api.ListThreadsResponseObject, error) {
	pageRequest := pagination.NewRequest(request.Params.Cursor, request.Params.Limit)
	page, err := h.Messaging.ListThreads(ctx, getViewerID(ctx), lo.FromPtrOr(request.Params.State, api.ThreadStateActive), pageRequest)
	return api.ListThreads200JSONResponse(page), err
}

func (h *handler) GetUnreadThreadCounts(ctx context.Context, _ api.GetUnreadThreadCountsRequestObject) (api.GetUnreadThreadCountsResponseObject, error) {
	counts, err := h.Messaging.GetUnreadCounts(ctx, getViewerID(ctx))
	return api.GetUnreadThreadCounts200JSONResponse(counts), err
}

func (h *handler) GetThread(ctx context.Context, request api.GetThreadRequestObject) (api.GetThreadResponseObject, error) {
	thread, err := h.Messaging.GetThread(ctx, getViewerID(ctx), request.ID)
	return api.GetThread200JSONResponse(thread), err
}

func (h *handler) RenameThread(ctx context.Context, request api.RenameThreadRequestObject) (api.RenameThreadResponseObject, error) {
	thread, err := h.Messaging.RenameThread(ctx, getViewerID(ctx), request.ID, request.Body.Name)
	return api.RenameThread200JSONResponse(thread), err
}

func (h *handler) AddThreadMembers(ctx context.Context, request api.AddThreadMembersRequestObject) (api.AddThreadMembersResponseObject, error) {
	thread, err := h.Messaging.AddMembers(ctx, getViewerID(ctx), request.ID, request.Body.MemberIds)
	return api.AddThreadMembers200JSONResponse(thread), err
}

func (h *handler) AcceptThread(ctx context.Context, request api.AcceptThreadRequestObject) (api.AcceptThreadResponseObject, error) {
	thread, err := h.Messaging.AcceptThread(ctx, getViewerID(ctx), request.ID)
	return api.AcceptThread200JSONResponse(thread), err
}

func (h *handler) LeaveThread(ctx context.Context, request api.LeaveThreadRequestObject) (api.LeaveThreadResponseObject, error) {
	err := h.Messaging.LeaveThread(ctx, getViewerID(ctx), request.ID)
	return api.LeaveThread204Response{}, err
}

func (h *handler) ListMessages(ctx context.Context, request api.ListMessagesRequestObject) (api.ListMessagesResponseObject, error) {
	pageRequest := pagination.NewRequest(request.Params.Cursor, request.Params.Limit)
	page, err := h.Messaging.ListMessages(ctx, getViewerID(ctx), request.ID, pageRequest)
	return api.ListMessages200JSONResponse(page), err
}

func (h *handler) SendMessage(ctx context.Context, request api.SendMessageRequestObject) (api.SendMessageResponseObject, error) {
	message, err := h.Messaging.SendMessage(ctx, getViewerID(ctx), request.ID, *request.Body)
	return api.SendMessage201JSONResponse(message), err
}

func (h *handler) MarkThreadRead(ctx context.Context, request api.MarkThreadReadRequestObject) (api.MarkThreadReadResponseObject, error) {
	err := h.Messaging.MarkThreadRead(ctx, getViewerID(ctx), request.ID, request.Body.Sequence)
	return api.MarkThreadRead204Response{}, err
}
