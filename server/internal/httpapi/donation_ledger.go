package httpapi

import (
	"context"
	"io"
	"net/http"
	"time"

	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/refusal"
)

const monthLayout = "2006-01"

// GetDonationTotals implements GET /moderation/donation-totals.
func (h *Handlers) GetDonationTotals(ctx context.Context, _ GetDonationTotalsRequestObject) (GetDonationTotalsResponseObject, error) {
	totals, err := h.Donations.GetTotals(ctx)
	if err != nil {
		return nil, err
	}
	return GetDonationTotals200JSONResponse{
		ActiveMonthlyCount: totals.ActiveMonthly.DonationCount,
		ActiveMonthlyCents: totals.ActiveMonthly.TotalCents,
		Months:             mapSlice(totals.Months, convertMonthTotal),
	}, nil
}

// ExportPaymentLedger implements GET /moderation/payments.csv.
func (h *Handlers) ExportPaymentLedger(ctx context.Context, request ExportPaymentLedgerRequestObject) (ExportPaymentLedgerResponseObject, error) {
	var monthStart *time.Time
	if request.Params.Month != nil {
		parsed, err := time.Parse(monthLayout, *request.Params.Month)
		if err != nil {
			return nil, refusal.NewFieldError("month", "invalid")
		}
		monthStart = &parsed
	}
	if err := h.Moderation.RecordLedgerExport(ctx, getSession(ctx).UserID); err != nil {
		return nil, err
	}
	return paymentLedgerResponse(func(w io.Writer) {
		if err := h.Donations.WriteLedger(ctx, w, monthStart, getLanguage(ctx)); err != nil {
			h.abortDownload(ctx, err)
		}
	}), nil
}

// paymentLedgerResponse streams the ledger without a goroutine and a pipe, which the generated type would need.
type paymentLedgerResponse func(w io.Writer)

func (writeLedger paymentLedgerResponse) VisitExportPaymentLedgerResponse(w http.ResponseWriter) error {
	w.Header().Set("Content-Type", "text/csv; charset=utf-8")
	w.Header().Set("Content-Disposition", `attachment; filename="payments.csv"`)
	writeLedger(w)
	return nil
}

func convertMonthTotal(row database.DonationMonthTotal) DonationMonthTotal {
	return DonationMonthTotal{
		Month:        row.MonthStart.Format(monthLayout),
		PaymentCount: row.PaymentCount,
		OneTimeCents: row.OneTimeCents,
		MonthlyCents: row.MonthlyCents,
	}
}
