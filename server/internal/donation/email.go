package donation

import (
	"context"

	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/notification"
)

// selectEmailMessageID names the e-mail about a payment that left donation in its current state, or returns "".
// A declined first payment needs none: the donor reads the decline in the app.
func selectEmailMessageID(donation database.Donation, payment database.DonationPayment, charge Charge) string {
	switch {
	case charge.Status == database.PaymentStatusSucceeded:
		return "email.donation_receipt"
	case donation.EndReason != nil && *donation.EndReason == database.DonationEndReasonRenewalFailed:
		return "email.donation_stopped"
	case donation.Status == database.DonationStatusSucceeded && payment.AttemptNumber == 1:
		return "email.donation_renewal_failed"
	default:
		return ""
	}
}

func (s *Service) enqueueDonorEmail(
	ctx context.Context, tx database.Tx, donation database.Donation, payment database.DonationPayment, charge Charge,
) error {
	messageID := selectEmailMessageID(donation, payment, charge)
	if donation.UserID == nil || messageID == "" {
		return nil
	}
	return s.Queue.Enqueue(ctx, tx, notification.PersonalEmailArgs{
		UserID:      *donation.UserID,
		MessageID:   messageID,
		AmountCents: int(donation.AmountCents),
		OccurredAt:  payment.AttemptedAt,
		Reference:   payment.ID.String(),
	}, nil)
}
