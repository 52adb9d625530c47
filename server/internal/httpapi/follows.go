package httpapi

import (
	"context"

	"rosini.lv/server/internal/initiative"
	"rosini.lv/server/internal/pagination"
)

// FollowInitiative implements POST /initiatives/{id}/follows.
func (h *Handlers) FollowInitiative(ctx context.Context, request FollowInitiativeRequestObject) (FollowInitiativeResponseObject, error) {
	if err := h.Initiatives.CreateFollow(ctx, getSession(ctx).UserID, request.ID); err != nil {
		return nil, err
	}
	return FollowInitiative204Response{}, nil
}

// UnfollowInitiative implements DELETE /initiatives/{id}/follows.
func (h *Handlers) UnfollowInitiative(ctx context.Context, request UnfollowInitiativeRequestObject) (UnfollowInitiativeResponseObject, error) {
	if err := h.Initiatives.DeleteFollow(ctx, getSession(ctx).UserID, request.ID); err != nil {
		return nil, err
	}
	return UnfollowInitiative204Response{}, nil
}

// ListFollowedInitiatives implements GET /me/follows.
func (h *Handlers) ListFollowedInitiatives(ctx context.Context, request ListFollowedInitiativesRequestObject) (ListFollowedInitiativesResponseObject, error) {
	pageRequest, err := pagination.ParseRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	page, err := h.Initiatives.ListFollowed(ctx, getSession(ctx).UserID, pageRequest)
	if err != nil {
		return nil, err
	}
	items := mapSlice(page.Items, func(followed initiative.Followed) InitiativeSummary {
		return convertSummary(followed.InitiativeSummary)
	})
	return ListFollowedInitiatives200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}
