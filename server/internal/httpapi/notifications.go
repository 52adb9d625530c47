package httpapi

import (
	"context"

	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/notification"
	"rosini.lv/server/internal/pagination"
)

// ListNotifications implements GET /me/notifications.
func (h *Handlers) ListNotifications(ctx context.Context, request ListNotificationsRequestObject) (ListNotificationsResponseObject, error) {
	pageRequest, err := pagination.ParseRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	page, err := h.Notifications.ListInbox(ctx, getSession(ctx).User, pageRequest)
	if err != nil {
		return nil, err
	}
	return ListNotifications200JSONResponse{Items: mapSlice(page.Items, convertInboxItem), NextCursor: page.NextCursor}, nil
}

// GetNotification implements GET /me/notifications/{id}.
func (h *Handlers) GetNotification(ctx context.Context, request GetNotificationRequestObject) (GetNotificationResponseObject, error) {
	item, err := h.Notifications.GetInboxItem(ctx, getSession(ctx).User, request.ID)
	if err != nil {
		return nil, err
	}
	return GetNotification200JSONResponse(convertInboxItem(item)), nil
}

// MarkNotificationsRead implements PUT /me/notifications-read-at.
func (h *Handlers) MarkNotificationsRead(ctx context.Context, request MarkNotificationsReadRequestObject) (MarkNotificationsReadResponseObject, error) {
	if err := h.Notifications.MarkInboxRead(ctx, getSession(ctx).UserID, request.Body.ReadAt); err != nil {
		return nil, err
	}
	return MarkNotificationsRead204Response{}, nil
}

// RegisterPushToken implements PUT /me/push-tokens.
func (h *Handlers) RegisterPushToken(ctx context.Context, request RegisterPushTokenRequestObject) (RegisterPushTokenResponseObject, error) {
	err := h.Notifications.RegisterPushToken(ctx, getSession(ctx), request.Body.Token, database.PushPlatform(request.Body.Platform))
	if err != nil {
		return nil, err
	}
	return RegisterPushToken204Response{}, nil
}

// ResendEmailConfirmation implements POST /me/email-confirmation.
func (h *Handlers) ResendEmailConfirmation(ctx context.Context, _ ResendEmailConfirmationRequestObject) (ResendEmailConfirmationResponseObject, error) {
	if err := h.Notifications.ResendConfirmation(ctx, getSession(ctx).UserID); err != nil {
		return nil, err
	}
	return ResendEmailConfirmation204Response{}, nil
}

func convertInboxItem(item notification.InboxItem) Notification {
	return Notification{
		ID:        item.ID,
		Kind:      NotificationKind(item.Kind),
		SubjectID: item.SubjectID,
		Title:     item.Title,
		Note:      item.Note,
		IsAuthor:  item.IsAuthor,
		IsUnread:  item.IsUnread,
		CreatedAt: item.CreatedAt,
	}
}
