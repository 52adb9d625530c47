package httpapi

import (
	"context"
	"io"
	"net/http"

	"github.com/oapi-codegen/runtime/types"

	"rosini.lv/server/internal/campaign"
	"rosini.lv/server/internal/signature"
)

// ListDailyCounts implements GET /initiatives/{id}/daily-counts.
func (h *Handlers) ListDailyCounts(ctx context.Context, request ListDailyCountsRequestObject) (ListDailyCountsResponseObject, error) {
	dailyCounts, err := h.Campaigns.ListDailyCounts(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return ListDailyCounts200JSONResponse{Items: mapSlice(dailyCounts, convertDailyCount)}, nil
}

// WithdrawSignature implements DELETE /me/signatures/{id}.
func (h *Handlers) WithdrawSignature(ctx context.Context, request WithdrawSignatureRequestObject) (WithdrawSignatureResponseObject, error) {
	signatureCount, err := h.Signatures.WithdrawSignature(ctx, getSession(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return WithdrawSignature200JSONResponse{SignatureCount: signatureCount}, nil
}

// GetReceiptList implements GET /initiatives/{id}/receipts.txt.
func (h *Handlers) GetReceiptList(ctx context.Context, request GetReceiptListRequestObject) (GetReceiptListResponseObject, error) {
	if _, err := h.Campaigns.GetPublicSummary(ctx, request.ID); err != nil {
		return nil, err
	}
	return receiptListResponse(func(w io.Writer) {
		if err := signature.WriteReceiptList(ctx, h.DB.Queries, request.ID, w); err != nil {
			h.abortDownload(ctx, err)
		}
	}), nil
}

// receiptListResponse streams the list, which the generated response type would hold as one string.
type receiptListResponse func(w io.Writer)

func (writeList receiptListResponse) VisitGetReceiptListResponse(w http.ResponseWriter) error {
	w.Header().Set("Content-Type", "text/plain; charset=utf-8")
	w.WriteHeader(http.StatusOK)
	writeList(w)
	return nil
}

func convertDailyCount(dailyCount campaign.DailyCount) DailyCount {
	return DailyCount{Day: types.Date{Time: dailyCount.Day}, SignatureCount: dailyCount.SignatureCount}
}
