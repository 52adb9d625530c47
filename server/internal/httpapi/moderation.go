package httpapi

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/initiative"
	"rosini.lv/server/internal/moderation"
	"rosini.lv/server/internal/pagination"
)

// ModeratedInitiativeBody is the schema ModeratedInitiative.
type ModeratedInitiativeBody struct {
	AuthoredInitiative
	ModerationContext
}

// GetQueueCounts implements GET /moderation/queue-counts.
func (h *Handlers) GetQueueCounts(ctx context.Context, _ GetQueueCountsRequestObject) (GetQueueCountsResponseObject, error) {
	counts, err := h.Moderation.CountQueues(ctx)
	if err != nil {
		return nil, err
	}
	return GetQueueCounts200JSONResponse{InReview: counts.InReview, ThresholdReached: counts.ThresholdReached, Submitted: counts.Submitted}, nil
}

// ListQueue implements GET /moderation/initiatives.
func (h *Handlers) ListQueue(ctx context.Context, request ListQueueRequestObject) (ListQueueResponseObject, error) {
	pageRequest, err := pagination.ParseRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	page, err := h.Moderation.ListQueue(ctx, initiative.Status(getValue(request.Params.Status)), pageRequest)
	if err != nil {
		return nil, err
	}
	items := mapSlice(page.Items, func(item moderation.QueueItem) QueueItem { return convertQueueItem(item, getSession(ctx).UserID) })
	return ListQueue200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

// GetModeratedInitiative implements GET /moderation/initiatives/{id}.
func (h *Handlers) GetModeratedInitiative(ctx context.Context, request GetModeratedInitiativeRequestObject) (GetModeratedInitiativeResponseObject, error) {
	body, err := h.readModeratedInitiative(ctx, request.ID)
	return GetModeratedInitiative200JSONResponse(body), err
}

// ApproveInitiative implements POST /moderation/initiatives/{id}/approval.
func (h *Handlers) ApproveInitiative(ctx context.Context, request ApproveInitiativeRequestObject) (ApproveInitiativeResponseObject, error) {
	err := h.Moderation.ApproveInitiative(ctx, buildModerationAction(ctx, request.ID), moderation.Approval{
		Revision:     request.Body.Revision,
		DeadlineDate: unwrapOptionalDate(request.Body.DeadlineDate),
		Topic:        database.Topic(getValue(request.Body.Topic)),
	})
	if err != nil {
		return nil, err
	}
	body, err := h.readModeratedInitiative(ctx, request.ID)
	return ApproveInitiative200JSONResponse(body), err
}

// RejectInitiative implements POST /moderation/initiatives/{id}/rejection.
func (h *Handlers) RejectInitiative(ctx context.Context, request RejectInitiativeRequestObject) (RejectInitiativeResponseObject, error) {
	if err := h.Moderation.RejectInitiative(ctx, buildModerationAction(ctx, request.ID), request.Body.Revision, request.Body.Remark); err != nil {
		return nil, err
	}
	body, err := h.readModeratedInitiative(ctx, request.ID)
	return RejectInitiative200JSONResponse(body), err
}

// RecordInitiativeStatus implements POST /moderation/initiatives/{id}/status.
func (h *Handlers) RecordInitiativeStatus(ctx context.Context, request RecordInitiativeStatusRequestObject) (RecordInitiativeStatusResponseObject, error) {
	err := h.Moderation.RecordStatus(ctx, buildModerationAction(ctx, request.ID), moderation.StatusChange{
		Status:        initiative.Status(request.Body.Status),
		EffectiveDate: unwrapOptionalDate(request.Body.EffectiveDate),
		PublicNote:    getValue(request.Body.PublicNote),
	})
	if err != nil {
		return nil, err
	}
	body, err := h.readModeratedInitiative(ctx, request.ID)
	return RecordInitiativeStatus200JSONResponse(body), err
}

// ExtendDeadline implements POST /moderation/initiatives/{id}/deadline-extension.
func (h *Handlers) ExtendDeadline(ctx context.Context, request ExtendDeadlineRequestObject) (ExtendDeadlineResponseObject, error) {
	action := buildModerationAction(ctx, request.ID)
	if err := h.Moderation.ExtendDeadline(ctx, action, request.Body.DeadlineDate.Time, getValue(request.Body.PublicNote)); err != nil {
		return nil, err
	}
	body, err := h.readModeratedInitiative(ctx, request.ID)
	return ExtendDeadline200JSONResponse(body), err
}

// UpdateMunicipality implements PATCH /moderation/municipalities/{id}.
func (h *Handlers) UpdateMunicipality(ctx context.Context, request UpdateMunicipalityRequestObject) (UpdateMunicipalityResponseObject, error) {
	municipality, err := h.Moderation.UpdateThreshold(ctx, getSession(ctx).UserID, request.ID, request.Body.SignatureThreshold)
	if err != nil {
		return nil, err
	}
	return UpdateMunicipality200JSONResponse(convertMunicipality(municipality)), nil
}

// ListAuditLog implements GET /moderation/audit-log.
func (h *Handlers) ListAuditLog(ctx context.Context, request ListAuditLogRequestObject) (ListAuditLogResponseObject, error) {
	pageRequest, err := pagination.ParseRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	page, err := h.Moderation.ListAuditLog(ctx, pageRequest)
	if err != nil {
		return nil, err
	}
	return ListAuditLog200JSONResponse{Items: mapSlice(page.Items, convertAuditLogEntry), NextCursor: page.NextCursor}, nil
}

func buildModerationAction(ctx context.Context, initiativeID uuid.UUID) moderation.Action {
	return moderation.Action{ModeratorID: getSession(ctx).UserID, InitiativeID: initiativeID}
}

func (h *Handlers) readModeratedInitiative(ctx context.Context, initiativeID uuid.UUID) (ModeratedInitiative, error) {
	detail, err := h.Moderation.GetDetail(ctx, initiativeID)
	if err != nil {
		return ModeratedInitiative{}, err
	}
	return ModeratedInitiative{
		AuthoredInitiative: convertAuthoredInitiative(detail.Record),
		ModerationContext: ModerationContext{
			IsOwn:              moderation.IsAuthor(getSession(ctx).UserID, detail.AuthorID),
			SimilarInitiatives: mapSlice(detail.Similar, convertSummary),
		},
	}, nil
}

func unwrapOptionalDate(date *types.Date) *time.Time {
	if date == nil {
		return nil
	}
	return &date.Time
}

func convertQueueItem(item moderation.QueueItem, moderatorID uuid.UUID) QueueItem {
	return QueueItem{
		ID:               item.ID,
		Title:            item.Title,
		TargetType:       TargetType(item.TargetType),
		MunicipalityName: item.MunicipalityName,
		Status:           InitiativeStatus(item.Status),
		SignatureCount:   item.SignatureCount,
		WaitingSince:     item.WaitingSince,
		IsResubmission:   item.IsResubmission,
		IsOwn:            moderation.IsAuthor(moderatorID, item.AuthorID),
	}
}

func convertAuditLogEntry(entry moderation.AuditLogEntry) AuditLogEntry {
	return AuditLogEntry{
		ID:            entry.ID,
		Action:        AuditLogEntryAction(entry.Action),
		ActorName:     entry.ActorName,
		Subject:       entry.Subject,
		InitiativeID:  entry.InitiativeID,
		Note:          entry.Note,
		PreviousValue: entry.PreviousValue,
		NewValue:      entry.NewValue,
		CreatedAt:     entry.CreatedAt,
	}
}
