package donation

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/pagination"
	"rosini.lv/server/internal/refusal"
)

// ErrNotMonthly refuses the cancellation of a one-time donation.
var ErrNotMonthly = refusal.New(refusal.Conflict, "donation_not_monthly")

// WithPayments is a donation and its payments, latest first.
type WithPayments struct {
	database.Donation
	Payments []database.DonationPayment
}

// Summary is what a user has given.
type Summary struct {
	// Monthly is the running monthly donation, or else the latest that has ended, or nil.
	Monthly       *database.Donation
	DonationCount int64
	TotalCents    int64
}

// canRead allows a user's donation to that user, and a visitor's to whoever knows its id or key.
func canRead(donation database.Donation, callerID *uuid.UUID) bool {
	if donation.UserID == nil {
		return donation.Kind == database.DonationKindOneTime
	}
	return callerID != nil && *callerID == *donation.UserID
}

func (s *Service) getReadableDonation(ctx context.Context, callerID *uuid.UUID, donationID uuid.UUID) (database.Donation, error) {
	donation, err := s.DB.GetDonation(ctx, donationID)
	if err != nil {
		return database.Donation{}, fmt.Errorf("get donation %s: %w", donationID, database.RefuseIfNoRows(err))
	}
	if !canRead(donation, callerID) {
		return database.Donation{}, refusal.ErrNotFound
	}
	return donation, nil
}

// GetDonation returns a donation, after asking the processor for the outcome of a pending one.
// callerID is nil for a visitor. It refuses another user's donation with not_found.
func (s *Service) GetDonation(ctx context.Context, callerID *uuid.UUID, donationID uuid.UUID) (database.Donation, error) {
	donation, err := s.getReadableDonation(ctx, callerID, donationID)
	if err != nil {
		return database.Donation{}, err
	}
	return s.refreshIfPending(ctx, donation)
}

// CancelDonation ends a monthly donation of the user. It is idempotent, and waits for a charge in progress.
// It refuses with not_found or donation_not_monthly.
func (s *Service) CancelDonation(ctx context.Context, userID, donationID uuid.UUID) error {
	donation, err := s.getReadableDonation(ctx, &userID, donationID)
	if err != nil {
		return err
	}
	if donation.Kind != database.DonationKindMonthly {
		return ErrNotMonthly
	}
	return s.DB.CancelMonthlyDonation(ctx, database.CancelMonthlyDonationParams{
		ID:        &donationID,
		UserID:    userID,
		EndReason: database.DonationEndReasonDonorRequest,
		Now:       s.Clock.Now(),
	})
}

// CancelForAccountDeletion ends the user's monthly donation, if there is one, when tx commits.
func (s *Service) CancelForAccountDeletion(ctx context.Context, tx database.Tx, userID uuid.UUID) error {
	return tx.CancelMonthlyDonation(ctx, database.CancelMonthlyDonationParams{
		UserID:    userID,
		EndReason: database.DonationEndReasonAccountDeletion,
		Now:       s.Clock.Now(),
	})
}

// ListDonations returns a page of the user's donations, latest first.
func (s *Service) ListDonations(ctx context.Context, userID uuid.UUID, request pagination.Request) (pagination.Page[WithPayments], error) {
	upperBound := request.GetUpperBound()
	donations, err := s.DB.ListUserDonations(ctx, database.ListUserDonationsParams{
		UserID:     userID,
		BeforeTime: upperBound.GetTime(),
		BeforeID:   upperBound.ID,
		RowLimit:   request.GetRowLimit(),
	})
	if err != nil {
		return pagination.Page[WithPayments]{}, fmt.Errorf("list donations of user %s: %w", userID, err)
	}
	items, err := s.attachPayments(ctx, donations)
	if err != nil {
		return pagination.Page[WithPayments]{}, err
	}
	return pagination.NewPage(request, items, func(item WithPayments) pagination.Cursor {
		return pagination.NewTimeCursor(item.CreatedAt, item.ID)
	}), nil
}

func (s *Service) attachPayments(ctx context.Context, donations []database.Donation) ([]WithPayments, error) {
	donationIDs := make([]uuid.UUID, len(donations))
	for index, donation := range donations {
		donationIDs[index] = donation.ID
	}
	payments, err := s.DB.ListDonationPayments(ctx, donationIDs)
	if err != nil {
		return nil, fmt.Errorf("list payments of %d donations: %w", len(donations), err)
	}
	paymentsByDonation := map[uuid.UUID][]database.DonationPayment{}
	for _, payment := range payments {
		paymentsByDonation[payment.DonationID] = append(paymentsByDonation[payment.DonationID], payment)
	}
	items := make([]WithPayments, len(donations))
	for index, donation := range donations {
		items[index] = WithPayments{Donation: donation, Payments: paymentsByDonation[donation.ID]}
	}
	return items, nil
}

// GetSummary returns the user's monthly donation and totals.
func (s *Service) GetSummary(ctx context.Context, userID uuid.UUID) (Summary, error) {
	totals, err := s.DB.GetUserDonationTotals(ctx, userID)
	if err != nil {
		return Summary{}, fmt.Errorf("sum donations of user %s: %w", userID, err)
	}
	summary := Summary{DonationCount: totals.DonationCount, TotalCents: totals.TotalCents}
	monthly, err := s.DB.GetLatestMonthlyDonation(ctx, userID)
	if database.IsNoRows(err) {
		return summary, nil
	}
	if err != nil {
		return Summary{}, fmt.Errorf("get monthly donation of user %s: %w", userID, err)
	}
	summary.Monthly = &monthly
	return summary, nil
}
