package httpapi

import (
	"context"

	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/initiative"
	"rosini.lv/server/internal/pagination"
	"rosini.lv/server/internal/sharepage"
)

// InitiativeDetailBody is the schema InitiativeDetail.
type InitiativeDetailBody struct {
	InitiativeSummary
	InitiativeContent
}

// ListMunicipalities implements GET /municipalities.
func (h *Handlers) ListMunicipalities(ctx context.Context, _ ListMunicipalitiesRequestObject) (ListMunicipalitiesResponseObject, error) {
	municipalities, err := h.Initiatives.ListMunicipalities(ctx)
	if err != nil {
		return nil, err
	}
	return ListMunicipalities200JSONResponse{Items: mapSlice(municipalities, convertMunicipality)}, nil
}

// ListInitiatives implements GET /initiatives.
func (h *Handlers) ListInitiatives(ctx context.Context, request ListInitiativesRequestObject) (ListInitiativesResponseObject, error) {
	params := request.Params
	pageRequest, err := pagination.ParseRequest(params.Cursor, params.Limit)
	if err != nil {
		return nil, err
	}
	page, err := h.Initiatives.ListPublished(ctx, initiative.ListRequest{
		Status:         string(getValue(params.Status)),
		TargetType:     (*database.TargetType)(params.TargetType),
		MunicipalityID: params.MunicipalityID,
		Topic:          (*database.Topic)(params.Topic),
		Search:         getValue(params.Search),
		Sort:           database.InitiativeSort(getValue(params.Sort)),
		Page:           pageRequest,
	})
	if err != nil {
		return nil, err
	}
	return ListInitiatives200JSONResponse{Items: mapSlice(page.Items, convertSummary), NextCursor: page.NextCursor}, nil
}

// GetInitiative implements GET /initiatives/{id}.
func (h *Handlers) GetInitiative(ctx context.Context, request GetInitiativeRequestObject) (GetInitiativeResponseObject, error) {
	detail, err := h.Initiatives.GetPublished(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return GetInitiative200JSONResponse{
		InitiativeSummary: convertSummary(detail.Summary),
		InitiativeContent: InitiativeContent{
			Problem:            detail.Problem,
			Solution:           detail.Solution,
			AuthorDisplayName:  detail.AuthorDisplayName,
			ThresholdReachedAt: detail.ThresholdReachedAt,
			OutcomeAt:          detail.OutcomeAt,
			Timeline:           mapSlice(detail.Timeline, convertTimelineEvent),
			ShareURL:           sharepage.BuildURL(getPublicURL(ctx), detail.ID),
		},
	}, nil
}

func convertMunicipality(municipality database.Municipality) Municipality {
	return Municipality{ID: municipality.ID, Name: municipality.Name, SignatureThreshold: municipality.SignatureThreshold}
}

func convertSummary(summary initiative.Summary) InitiativeSummary {
	return InitiativeSummary{
		ID:               summary.ID,
		Title:            summary.Title,
		TargetType:       TargetType(summary.TargetType),
		MunicipalityID:   summary.MunicipalityID,
		MunicipalityName: summary.MunicipalityName,
		Topic:            Topic(summary.Topic),
		Status:           InitiativeStatus(summary.Status),
		Threshold:        summary.Threshold,
		SignatureCount:   summary.SignatureCount,
		TrendingScore:    summary.TrendingScore,
		PublishedAt:      summary.PublishedAt,
		Deadline:         summary.Deadline,
		SubmittedAt:      summary.SubmittedAt,
	}
}

func convertTimelineEvent(event initiative.TimelineEvent) TimelineEvent {
	return TimelineEvent{
		Kind:              TimelineEventKind(event.Kind),
		OccurredAt:        event.OccurredAt.UTC(),
		Note:              event.Note,
		ReceiptListSha256: event.ReceiptListSHA256,
	}
}
