package donation

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"rosini.lv/server/internal/calendar"
	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/jobs"
)

const (
	taskInterval = time.Minute
	// maxBatchDuration keeps the runs of a task from piling up behind a slow processor. The next run continues.
	maxBatchDuration = 30 * time.Second
	maxBatchSize     = 500
)

// RegisterJobs schedules the tasks that call the processor.
func (s *Service) RegisterJobs(registry *jobs.Registry) {
	if s.Processor == nil {
		return
	}
	schedule := jobs.RepeatEvery(taskInterval)
	registry.AddTask(jobs.Task{Name: "settle_pending_payments", Schedule: schedule, Run: s.SettlePendingPayments})
	registry.AddTask(jobs.Task{Name: "renew_donations", Schedule: schedule, Run: s.RenewDonations})
	registry.AddTask(jobs.Task{Name: "revoke_mandates", Schedule: schedule, Run: s.RevokeUnusedMandates})
}

// SettlePendingPayments finishes the payments that the processor left undecided, or a timeout or a crash interrupted.
func (s *Service) SettlePendingPayments(ctx context.Context) error {
	donationIDs, err := s.DB.ListDonationsWithPendingPayment(ctx, maxBatchSize)
	if err != nil {
		return fmt.Errorf("list pending payments: %w", err)
	}
	return processBatch(ctx, donationIDs, s.settlePayment)
}

// RenewDonations charges each monthly donation that is due, for its current period only: missed periods are not made up.
func (s *Service) RenewDonations(ctx context.Context) error {
	donationIDs, err := s.DB.ListDonationsDueForRenewal(ctx, database.ListDonationsDueForRenewalParams{
		Today:    calendar.GetDate(s.Clock.Now()),
		RowLimit: maxBatchSize,
	})
	if err != nil {
		return fmt.Errorf("list donations due for renewal: %w", err)
	}
	return processBatch(ctx, donationIDs, s.renewDonation)
}

func (s *Service) renewDonation(ctx context.Context, donationID uuid.UUID) error {
	donation, err := s.DB.GetDonation(ctx, donationID)
	if err != nil {
		return fmt.Errorf("get donation %s: %w", donationID, err)
	}
	now := s.Clock.Now()
	today := calendar.GetDate(now)
	periodStart, _ := GetPeriod(calendar.GetDate(donation.CreatedAt), today)
	err = s.DB.OpenRenewalPayment(ctx, database.OpenRenewalPaymentParams{
		DonationID:  donationID,
		Today:       today,
		PeriodStart: periodStart,
		Now:         now,
	})
	if err != nil {
		return fmt.Errorf("open renewal payment of donation %s: %w", donationID, err)
	}
	return s.settlePayment(ctx, donationID)
}

// RevokeUnusedMandates makes the processor forget the cards of the donations that have ended.
func (s *Service) RevokeUnusedMandates(ctx context.Context) error {
	donations, err := s.DB.ListDonationsWithUnusedMandate(ctx, maxBatchSize)
	if err != nil {
		return fmt.Errorf("list unused mandates: %w", err)
	}
	return processBatch(ctx, donations, s.revokeMandate)
}

func (s *Service) revokeMandate(ctx context.Context, donation database.Donation) error {
	processorCtx, cancel := context.WithTimeout(ctx, processorTimeout)
	defer cancel()
	if err := s.Processor.RevokeMandate(processorCtx, *donation.ProcessorRef); err != nil {
		s.Logger.WarnContext(ctx, "mandate is not revoked; the next run retries", "donation_id", donation.ID, "error", err)
		return nil
	}
	return s.DB.ClearDonationMandate(ctx, donation.ID)
}

// processBatch continues past an item that fails, and stops after maxBatchDuration.
func processBatch[Item any](ctx context.Context, items []Item, process func(context.Context, Item) error) error {
	startTime := time.Now()
	var failures []error
	for _, item := range items {
		if ctx.Err() != nil || time.Since(startTime) > maxBatchDuration {
			break
		}
		failures = append(failures, process(ctx, item))
	}
	return errors.Join(failures...)
}
