package donation

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"rosini.lv/server/internal/database"
)

const (
	// processorTimeout leaves a request the time to answer "pending" before its own timeout.
	processorTimeout = 8 * time.Second
	settleTimeout    = 30 * time.Second
	// maxChargeTransitTime is how long after it was sent a charge might still reach the processor.
	maxChargeTransitTime = time.Hour
)

// refreshIfPending settles the first payment of a pending donation, and returns the donation's current state.
func (s *Service) refreshIfPending(ctx context.Context, donation database.Donation) (database.Donation, error) {
	if donation.Status != database.DonationStatusPending || s.Processor == nil {
		return donation, nil
	}
	if err := s.settlePayment(ctx, donation.ID); err != nil {
		return database.Donation{}, err
	}
	return s.DB.GetDonation(ctx, donation.ID)
}

// settlePayment records the outcome of the donation's pending payment, if it has one and the processor has decided.
// The donation row stays locked while the processor is called, so no charge is sent after a cancellation commits.
func (s *Service) settlePayment(ctx context.Context, donationID uuid.UUID) error {
	if err := s.settlingSemaphore.Acquire(ctx, 1); err != nil {
		return fmt.Errorf("wait for a connection to settle donation %s: %w", donationID, err)
	}
	defer s.settlingSemaphore.Release(1)

	// A client that disconnects must not interrupt the recording of its charge.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), settleTimeout)
	defer cancel()
	return s.DB.RunTransaction(ctx, func(tx database.Tx) error {
		donation, err := tx.LockDonation(ctx, donationID)
		if err != nil {
			return fmt.Errorf("lock donation %s: %w", donationID, err)
		}
		payment, err := tx.GetPendingPayment(ctx, donationID)
		if database.IsNoRows(err) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("get pending payment of donation %s: %w", donationID, err)
		}

		charge, err := s.findOrCreateCharge(ctx, donation, payment)
		if err != nil {
			s.Logger.WarnContext(ctx, "charge outcome is unknown", "payment_id", payment.ID, "error", err)
		}
		if err != nil || charge.Status == database.PaymentStatusPending {
			return tx.RecordPaymentCheck(ctx, database.RecordPaymentCheckParams{ID: payment.ID, Now: s.Clock.Now()})
		}
		return s.recordOutcome(ctx, tx, donation, payment, charge)
	})
}

func (s *Service) findOrCreateCharge(
	ctx context.Context, donation database.Donation, payment database.DonationPayment,
) (Charge, error) {
	ctx, cancel := context.WithTimeout(ctx, processorTimeout)
	defer cancel()

	request := buildChargeRequest(donation, payment)
	charge, err := s.Processor.FindCharge(ctx, request.IdempotencyKey)
	switch {
	case !errors.Is(err, ErrChargeNotFound):
		return charge, err
	case donation.Status != database.DonationStatusCancelled:
		return s.Processor.CreateCharge(ctx, request)
	case s.Clock.Now().Sub(*donation.EndedAt) < maxChargeTransitTime:
		// A charge that timed out just before the cancellation may still arrive, and must then be recorded.
		return Charge{Status: database.PaymentStatusPending}, nil
	default:
		return Charge{Status: database.PaymentStatusFailed}, nil
	}
}

func buildChargeRequest(donation database.Donation, payment database.DonationPayment) ChargeRequest {
	request := ChargeRequest{
		// The key holds no payment id: a restored backup opens the same renewal under a new id, and must find its charge.
		IdempotencyKey: fmt.Sprintf("%s-%s-%d", donation.ID, payment.PeriodStart.Format(time.DateOnly), payment.AttemptNumber),
		AmountCents:    donation.AmountCents,
		Language:       donation.Language,
	}
	if payment.Nonce != nil {
		request.Nonce = *payment.Nonce
		request.CreatesMandate = donation.Kind == database.DonationKindMonthly
	} else if donation.ProcessorRef != nil {
		request.MandateRef = *donation.ProcessorRef
	}
	return request
}

func (s *Service) recordOutcome(
	ctx context.Context, tx database.Tx, donation database.Donation, payment database.DonationPayment, charge Charge,
) error {
	now := s.Clock.Now()
	err := tx.RecordPaymentOutcome(ctx, database.RecordPaymentOutcomeParams{
		ID:           payment.ID,
		Status:       charge.Status,
		ProcessorRef: charge.Ref,
		Now:          now,
	})
	if err != nil {
		return fmt.Errorf("record outcome of payment %s: %w", payment.ID, err)
	}

	updated := applyOutcome(donation, payment, charge, now)
	err = tx.UpdateDonationState(ctx, database.UpdateDonationStateParams{
		ID:             updated.ID,
		Status:         updated.Status,
		ProcessorRef:   updated.ProcessorRef,
		FailureMessage: updated.FailureMessage,
		NextChargeDate: updated.NextChargeDate,
		EndReason:      updated.EndReason,
		EndedAt:        updated.EndedAt,
	})
	if err != nil {
		return fmt.Errorf("update donation %s: %w", donation.ID, err)
	}
	return s.enqueueDonorEmail(ctx, tx, updated, payment, charge)
}
