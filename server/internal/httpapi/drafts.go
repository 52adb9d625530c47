package httpapi

import (
	"context"

	"github.com/google/uuid"

	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/draft"
	"rosini.lv/server/internal/initiative"
	"rosini.lv/server/internal/pagination"
)

// NewDraftBody is the schema NewDraft.
type NewDraftBody struct {
	DraftContent
	ID uuid.UUID `json:"id"`
}

// DraftUpdateBody is the schema DraftUpdate.
type DraftUpdateBody struct {
	DraftContent
	Revision int32 `json:"revision"`
}

// CreateInitiative implements POST /initiatives.
func (h *Handlers) CreateInitiative(ctx context.Context, request CreateInitiativeRequestObject) (CreateInitiativeResponseObject, error) {
	record, err := h.Drafts.CreateDraft(ctx, buildSaveRequest(ctx, request.Body.ID, request.Body.DraftContent))
	if err != nil {
		return nil, err
	}
	return CreateInitiative201JSONResponse(convertAuthoredInitiative(record)), nil
}

// UpdateInitiative implements PUT /initiatives/{id}.
func (h *Handlers) UpdateInitiative(ctx context.Context, request UpdateInitiativeRequestObject) (UpdateInitiativeResponseObject, error) {
	record, err := h.Drafts.UpdateDraft(ctx, buildSaveRequest(ctx, request.ID, request.Body.DraftContent), request.Body.Revision)
	if err != nil {
		return nil, err
	}
	return UpdateInitiative200JSONResponse(convertAuthoredInitiative(record)), nil
}

// DeleteInitiative implements DELETE /initiatives/{id}.
func (h *Handlers) DeleteInitiative(ctx context.Context, request DeleteInitiativeRequestObject) (DeleteInitiativeResponseObject, error) {
	if err := h.Drafts.DeleteDraft(ctx, getSession(ctx).UserID, request.ID); err != nil {
		return nil, err
	}
	return DeleteInitiative204Response{}, nil
}

// ListAuthoredInitiatives implements GET /me/initiatives.
func (h *Handlers) ListAuthoredInitiatives(ctx context.Context, request ListAuthoredInitiativesRequestObject) (ListAuthoredInitiativesResponseObject, error) {
	pageRequest, err := pagination.ParseRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	page, err := h.Drafts.ListAuthored(ctx, getSession(ctx).UserID, pageRequest)
	if err != nil {
		return nil, err
	}
	return ListAuthoredInitiatives200JSONResponse{Items: mapSlice(page.Items, convertAuthoredInitiative), NextCursor: page.NextCursor}, nil
}

// GetAuthoredInitiative implements GET /me/initiatives/{id}.
func (h *Handlers) GetAuthoredInitiative(ctx context.Context, request GetAuthoredInitiativeRequestObject) (GetAuthoredInitiativeResponseObject, error) {
	record, err := h.Drafts.GetAuthored(ctx, getSession(ctx).UserID, request.ID)
	if err != nil {
		return nil, err
	}
	return GetAuthoredInitiative200JSONResponse(convertAuthoredInitiative(record)), nil
}

// ListSimilarInitiatives implements GET /similar-initiatives.
func (h *Handlers) ListSimilarInitiatives(ctx context.Context, request ListSimilarInitiativesRequestObject) (ListSimilarInitiativesResponseObject, error) {
	summaries, err := h.Drafts.ListSimilar(ctx, request.Params.Title, uuid.Nil)
	if err != nil {
		return nil, err
	}
	return ListSimilarInitiatives200JSONResponse{Items: mapSlice(summaries, convertSummary)}, nil
}

func buildSaveRequest(ctx context.Context, initiativeID uuid.UUID, content DraftContent) draft.SaveRequest {
	return draft.SaveRequest{
		InitiativeID:   initiativeID,
		AuthorID:       getSession(ctx).UserID,
		TargetType:     database.TargetType(content.TargetType),
		MunicipalityID: content.MunicipalityID,
		Title:          getValue(content.Title),
		Problem:        getValue(content.Problem),
		Solution:       getValue(content.Solution),
		IsSubmission:   getValue(content.Submit),
		Reply:          getValue(content.Reply),
	}
}

func convertAuthoredInitiative(record draft.Record) AuthoredInitiative {
	return AuthoredInitiative{
		ID:                 record.ID,
		Revision:           record.Revision,
		Status:             InitiativeStatus(record.Status),
		TargetType:         TargetType(record.TargetType),
		MunicipalityID:     record.MunicipalityID,
		MunicipalityName:   record.MunicipalityName,
		Title:              record.Title,
		Problem:            record.Problem,
		Solution:           record.Solution,
		Topic:              Topic(record.Topic),
		AuthorDisplayName:  record.AuthorDisplayName,
		Threshold:          record.Threshold,
		SignatureCount:     record.SignatureCount,
		ModeratorRemark:    record.ModeratorRemark,
		ReviewHistory:      mapSlice(record.ReviewHistory, convertReviewEvent),
		Timeline:           mapSlice(record.Timeline, convertTimelineEvent),
		PublishedAt:        record.PublishedAt,
		Deadline:           record.Deadline,
		ThresholdReachedAt: record.ThresholdReachedAt,
		SubmittedAt:        record.SubmittedAt,
		OutcomeAt:          record.OutcomeAt,
		CreatedAt:          record.CreatedAt,
		UpdatedAt:          record.UpdatedAt,
	}
}

func convertReviewEvent(event initiative.TimelineEvent) ReviewEvent {
	return ReviewEvent{Kind: ReviewEventKind(event.Kind), OccurredAt: event.OccurredAt.UTC(), Note: event.Note}
}
