package httpapi

import (
	"context"

	"rosini.lv/server/internal/pagination"
	"rosini.lv/server/internal/signature"
)

// SignedInitiativeBody is the schema SignedInitiative.
type SignedInitiativeBody struct {
	InitiativeSummary
	SignatureRecord
}

// GetSigningStatus implements GET /initiatives/{id}/signing-status.
func (h *Handlers) GetSigningStatus(ctx context.Context, request GetSigningStatusRequestObject) (GetSigningStatusResponseObject, error) {
	status, err := h.Signatures.GetSigningStatus(ctx, getSession(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return GetSigningStatus200JSONResponse{
		SignedAt:             status.SignedAt,
		ReceiptCode:          status.ReceiptCode,
		IsFollowing:          status.IsFollowing,
		IsAuthor:             status.IsAuthor,
		RefusalCode:          status.RefusalCode,
		RequiredAffirmations: convertStrings[Affirmation](status.RequiredAffirmations),
	}, nil
}

// CreateSignature implements POST /initiatives/{id}/signatures.
func (h *Handlers) CreateSignature(ctx context.Context, request CreateSignatureRequestObject) (CreateSignatureResponseObject, error) {
	affirmations := convertStrings[string](getValue(request.Body.Affirmations))
	created, err := h.Signatures.CreateSignature(ctx, getSession(ctx), request.ID, affirmations)
	if err != nil {
		return nil, err
	}
	return CreateSignature201JSONResponse{
		SignedAt:       created.SignedAt,
		SignatureCount: created.SignatureCount,
		Status:         InitiativeStatus(created.Status),
		ReceiptCode:    created.ReceiptCode,
	}, nil
}

// ListSignatures implements GET /me/signatures.
func (h *Handlers) ListSignatures(ctx context.Context, request ListSignaturesRequestObject) (ListSignaturesResponseObject, error) {
	pageRequest, err := pagination.ParseRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	page, err := h.Signatures.ListSigned(ctx, getSession(ctx).UserID, pageRequest)
	if err != nil {
		return nil, err
	}
	return ListSignatures200JSONResponse{Items: mapSlice(page.Items, convertSigned), NextCursor: page.NextCursor}, nil
}

func convertSigned(signed signature.Signed) SignedInitiative {
	return SignedInitiative{
		InitiativeSummary: convertSummary(signed.InitiativeSummary),
		SignatureRecord:   SignatureRecord{SignedAt: signed.SignedAt, ReceiptCode: signed.ReceiptCode},
	}
}
