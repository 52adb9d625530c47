package httpapi

import (
	"context"

	"github.com/google/uuid"

	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/donation"
	"rosini.lv/server/internal/pagination"
)

// DonationWithPaymentsBody is the schema DonationWithPayments.
type DonationWithPaymentsBody struct {
	Donation
	Payments []DonationPayment `json:"payments"`
}

// CreateDonation implements POST /donations.
func (h *Handlers) CreateDonation(ctx context.Context, request CreateDonationRequestObject) (CreateDonationResponseObject, error) {
	created, err := h.Donations.CreateDonation(ctx, donation.Request{
		UserID:         getDonorID(ctx),
		IdempotencyKey: request.Params.IdempotencyKey,
		Kind:           database.DonationKind(request.Body.Kind),
		AmountCents:    request.Body.AmountCents,
		Nonce:          request.Body.Nonce,
		Language:       database.Language(getLanguage(ctx)),
	})
	if err != nil {
		return nil, err
	}
	return CreateDonation201JSONResponse(convertDonation(created)), nil
}

// GetDonation implements GET /donations/{id}.
func (h *Handlers) GetDonation(ctx context.Context, request GetDonationRequestObject) (GetDonationResponseObject, error) {
	found, err := h.Donations.GetDonation(ctx, getDonorID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return GetDonation200JSONResponse(convertDonation(found)), nil
}

// CancelDonation implements DELETE /donations/{id}.
func (h *Handlers) CancelDonation(ctx context.Context, request CancelDonationRequestObject) (CancelDonationResponseObject, error) {
	if err := h.Donations.CancelDonation(ctx, getSession(ctx).UserID, request.ID); err != nil {
		return nil, err
	}
	return CancelDonation204Response{}, nil
}

// ListDonations implements GET /me/donations.
func (h *Handlers) ListDonations(ctx context.Context, request ListDonationsRequestObject) (ListDonationsResponseObject, error) {
	pageRequest, err := pagination.ParseRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	page, err := h.Donations.ListDonations(ctx, getSession(ctx).UserID, pageRequest)
	if err != nil {
		return nil, err
	}
	return ListDonations200JSONResponse{Items: mapSlice(page.Items, convertDonationWithPayments), NextCursor: page.NextCursor}, nil
}

// GetDonationSummary implements GET /me/donations/summary.
func (h *Handlers) GetDonationSummary(ctx context.Context, _ GetDonationSummaryRequestObject) (GetDonationSummaryResponseObject, error) {
	summary, err := h.Donations.GetSummary(ctx, getSession(ctx).UserID)
	if err != nil {
		return nil, err
	}
	response := GetDonationSummary200JSONResponse{DonationCount: summary.DonationCount, TotalCents: summary.TotalCents}
	if summary.Monthly != nil {
		response.Monthly = new(convertDonation(*summary.Monthly))
	}
	return response, nil
}

// getDonorID returns the caller's user id, or nil for a visitor.
func getDonorID(ctx context.Context) *uuid.UUID {
	if session := getOptionalSession(ctx); session != nil {
		return &session.UserID
	}
	return nil
}

func convertDonation(row database.Donation) Donation {
	return Donation{
		ID:             row.ID,
		Kind:           DonationKind(row.Kind),
		AmountCents:    row.AmountCents,
		Currency:       row.Currency,
		Status:         DonationStatus(row.Status),
		Message:        row.FailureMessage,
		NextChargeDate: convertOptionalDate(row.NextChargeDate),
		EndReason:      (*DonationEndReason)(row.EndReason),
		EndedAt:        row.EndedAt,
		CreatedAt:      row.CreatedAt,
	}
}

func convertDonationWithPayments(item donation.WithPayments) DonationWithPayments {
	return DonationWithPayments{
		Donation: convertDonation(item.Donation),
		Payments: mapSlice(item.Payments, func(payment database.DonationPayment) DonationPayment {
			return DonationPayment{ID: payment.ID, Status: DonationPaymentStatus(payment.Status), AttemptedAt: payment.AttemptedAt}
		}),
	}
}

func convertBankTransfer(transfer donation.BankTransfer) *BankTransferDetails {
	if !transfer.IsSet() {
		return nil
	}
	return &BankTransferDetails{
		Recipient:          transfer.Recipient,
		RegistrationNumber: transfer.RegistrationNumber,
		Iban:               string(transfer.IBAN),
		Bic:                transfer.BIC,
		Reference:          transfer.Reference,
	}
}
