package httpapi

import (
	"context"

	"goodturn/server/internal/api"
	"goodturn/server/internal/pagination"
)

func (h *handler) CreateLiveSession(ctx context.Context, request api.CreateLiveSessionRequestObject) (api.CreateLiveSessionResponseObject, error) {
	session, err := h.Live.CreateSession(ctx, getViewerID(ctx), *request.Body)
	return api.CreateLiveSession201JSONResponse(session), err
}

func (h *handler) ListLiveSessions(ctx context.Context, request api.ListLiveSessionsRequestObject) (api.ListLiveSessionsResponseObject, error) {
	pageRequest := pagination.NewRequest(request.Params.Cursor, request.Params.Limit)
	page, err := h.Live.ListSessions(ctx, getViewerID(ctx), pageRequest)
	return api.ListLiveSessions200JSONResponse(page), err
}

func (h *handler) ListHostedLiveSessions(ctx context.Context, request api.ListHostedLiveSessionsRequestObject) (api.ListHostedLiveSessionsResponseObject, error) {
	pageRequest := pagination.NewRequest(request.Params.Cursor, request.Params.Limit)
	page, err := h.Live.ListHostedSessions(ctx, getViewerID(ctx), pageRequest)
	return api.ListHostedLiveSessions200JSONResponse(page), err
}

func (h *handler) GetLiveReminders(ctx context.Context, _ api.GetLiveRemindersRequestObject) (api.GetLiveRemindersResponseObject, error) {
	reminders, err := h.Live.GetReminders(ctx, getViewerID(ctx))
	return api.GetLiveReminders200JSONResponse(reminders), err
}

func (h *handler) GetLiveRoom(ctx context.Context, request api.GetLiveRoomRequestObject) (api.GetLiveRoomResponseObject, error) {
	room, err := h.Live.GetRoom(ctx, getViewerID(ctx), request.ID, request.Params.Region)
	return api.GetLiveRoom200JSONResponse(room), err
}

func (h *handler) UpdateLiveSession(ctx context.Context, request api.UpdateLiveSessionRequestObject) (api.UpdateLiveSessionResponseObject, error) {
	session, err := h.Live.UpdateSession(ctx, getViewerID(ctx), request.ID, *request.Body)
	return api.UpdateLiveSession200JSONResponse(session), err
}

func (h *handler) StartLiveSession(ctx context.Context, request api.StartLiveSessionRequestObject) (api.StartLiveSessionResponseObject, error) {
	session, err := h.Live.StartSession(ctx, getViewerID(ctx), request.ID)
	return api.StartLiveSession200JSONResponse(session), err
}

func (h *handler) EndLiveSession(ctx context.Context, request api.EndLiveSessionRequestObject) (api.EndLiveSessionResponseObject, error) {
	session, err := h.Live.EndSession(ctx, getViewerID(ctx), request.ID)
	return api.EndLiveSession200JSONResponse(session), err
}

func (h *handler) CancelLiveSession(ctx context.Context, request api.CancelLiveSessionRequestObject) (api.CancelLiveSessionResponseObject, error) {
	session, err := h.Live.CancelSession(ctx, getViewerID(ctx), request.ID)
	return api.CancelLiveSession200JSONResponse(session), err
}

func (h *handler) ListLiveMessages(ctx context.Context, request api.ListLiveMessagesRequestObject) (api.ListLiveMessagesResponseObject, error) {
	pageRequest := pagination.NewRequest(request.Params.Cursor, request.Params.Limit)
	page, err := h.Live.ListMessages(ctx, getViewerID(ctx), request.ID, request.Params.Stream, pageRequest)
	return api.ListLiveMessages200JSONResponse(page), err
}

func (h *handler) SendLiveMessage(ctx context.Context, request api.SendLiveMessageRequestObject) (api.SendLiveMessageResponseObject, error) {
	message, err := h.Live.SendMessage(ctx, getViewerID(ctx), request.ID, *request.Body)
	return api.SendLiveMessage201JSONResponse(message), err
}

func (h *handler) DeleteLiveMessage(ctx context.Context, request api.DeleteLiveMessageRequestObject) (api.DeleteLiveMessageResponseObject, error) {
	err := h.Live.DeleteMessage(ctx, getViewerID(ctx), request.ID, request.MessageID)
	return api.DeleteLiveMessage204Response{}, err
}

func (h *handler) RaiseHand(ctx context.Context, request api.RaiseHandRequestObject) (api.RaiseHandResponseObject, error) {
	err := h.Live.RaiseHand(ctx, getViewerID(ctx), request.ID)
	return api.RaiseHand204Response{}, err
}

func (h *handler) LowerHand(ctx context.Context, request api.LowerHandRequestObject) (api.LowerHandResponseObject, error) {
	err := h.Live.LowerHand(ctx, getViewerID(ctx), request.ID)
	return api.LowerHand204Response{}, err
}

func (h *handler) UpdateLiveParticipant(ctx context.Context, request api.UpdateLiveParticipantRequestObject) (api.UpdateLiveParticipantResponseObject, error) {
	err := h.Live.UpdateParticipant(ctx, getViewerID(ctx), request.ID, request.UserID, request.Body.Role)
	return api.UpdateLiveParticipant204Response{}, err
}

func (h *handler) SendGift(ctx context.Context, request api.SendGiftRequestObject) (api.SendGiftResponseObject, error) {
	balance, err := h.Live.SendGift(ctx, getViewerID(ctx), request.ID, *request.Body)
	return api.SendGift200JSONResponse(balance), err
}
