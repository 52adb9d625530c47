package httpapi

import (
	"context"

	"rosini.lv/server/internal/moderation"
	"rosini.lv/server/internal/refusal"
)

// GetHealth implements GET /health.
func (h *Handlers) GetHealth(ctx context.Context, _ GetHealthRequestObject) (GetHealthResponseObject, error) {
	if err := h.DB.Pool.Ping(ctx); err != nil {
		h.Logger.ErrorContext(ctx, "health check cannot reach PostgreSQL", "error", err)
		return nil, refusal.ErrUnavailable
	}
	return GetHealth200JSONResponse{Status: "ok"}, nil
}

// GetConfig implements GET /config.
func (h *Handlers) GetConfig(context.Context, GetConfigRequestObject) (GetConfigResponseObject, error) {
	return GetConfig200JSONResponse{
		IdentificationMethods:     convertStrings[IdentificationMethod](h.Identity.ListMethods()),
		ParliamentThreshold:       moderation.ParliamentThreshold,
		StoresSealedPersonalCodes: h.Identity.HandoverKey.IsSet(),
		PrivacyContact:            h.Accounts.PrivacyContact,
		SendsEmail:                h.Notifications.MailSender != nil,
		DonationMethods:           convertStrings[DonationMethod](h.Donations.ListMethods()),
		BankTransfer:              convertBankTransfer(h.Donations.BankTransfer),
	}, nil
}
