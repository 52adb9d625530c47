package donation

import (
	"bytes"
	"context"
	"crypto/sha256"
	"fmt"
	"time"

	"github.com/google/uuid"

	"rosini.lv/server/internal/calendar"
	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/refusal"
)

const (
	minAmountCents = 200
	maxAmountCents = 100_000
)

// The limits against card testing. Visitors share one, because an attacker can change addresses.
const (
	declineWindow      = 10 * time.Minute
	maxUserDeclines    = 5
	maxVisitorDeclines = 50
)

// Refusals of a new donation.
var (
	ErrCardsUnavailable = refusal.New(refusal.Conflict, "card_donations_unavailable")
	ErrKeyReused        = refusal.New(refusal.Conflict, "idempotency_key_reused")
	ErrMonthlyExists    = refusal.New(refusal.Conflict, "monthly_donation_exists")
	ErrTooManyDeclines  = refusal.New(refusal.RateLimited, "too_many_declines")
)

// Request asks for a card donation.
type Request struct {
	// UserID is nil for a visitor.
	UserID         *uuid.UUID
	IdempotencyKey string
	Kind           database.DonationKind
	AmountCents    int32
	Nonce          string
	Language       database.Language
}

func (r Request) validate() error {
	if r.Kind == database.DonationKindMonthly && r.UserID == nil {
		return refusal.ErrUnauthenticated
	}
	if r.AmountCents < minAmountCents || r.AmountCents > maxAmountCents {
		return refusal.NewFieldError("amount_cents", "amount_out_of_range")
	}
	return nil
}

func (r Request) computeDigest() []byte {
	digest := sha256.Sum256(fmt.Appendf(nil, "%s %d %s", r.Kind, r.AmountCents, r.Nonce))
	return digest[:]
}

// CreateDonation records and charges a donation. A repeat of request returns the same donation.
// It refuses with unauthenticated, validation_failed, card_donations_unavailable, idempotency_key_reused,
// monthly_donation_exists or too_many_declines; after any of them, this call has charged nothing.
func (s *Service) CreateDonation(ctx context.Context, request Request) (database.Donation, error) {
	if s.Processor == nil {
		return database.Donation{}, ErrCardsUnavailable
	}
	if err := request.validate(); err != nil {
		return database.Donation{}, err
	}
	donation, err := s.DB.GetDonationByIdempotencyKey(ctx, request.IdempotencyKey)
	if database.IsNoRows(err) {
		donation, err = s.insertDonation(ctx, request)
	}
	if err != nil {
		return database.Donation{}, fmt.Errorf("get or insert donation: %w", err)
	}
	if !bytes.Equal(donation.RequestDigest, request.computeDigest()) || !canRead(donation, request.UserID) {
		return database.Donation{}, ErrKeyReused
	}
	return s.refreshIfPending(ctx, donation)
}

// insertDonation returns the donation with the request's key, which a concurrent request may have inserted first.
func (s *Service) insertDonation(ctx context.Context, request Request) (database.Donation, error) {
	now := s.Clock.Now()
	if err := s.checkDeclineLimit(ctx, request.UserID, now); err != nil {
		return database.Donation{}, err
	}
	err := s.DB.CreateDonation(ctx, database.CreateDonationParams{
		UserID:         request.UserID,
		Kind:           request.Kind,
		AmountCents:    request.AmountCents,
		IdempotencyKey: request.IdempotencyKey,
		RequestDigest:  request.computeDigest(),
		Language:       request.Language,
		Nonce:          request.Nonce,
		PeriodStart:    calendar.GetDate(now),
		Now:            now,
	})
	if err != nil {
		return database.Donation{}, err
	}
	donation, err := s.DB.GetDonationByIdempotencyKey(ctx, request.IdempotencyKey)
	if database.IsNoRows(err) {
		// The key is free, so the insert conflicted on donations_one_monthly_per_user.
		return database.Donation{}, ErrMonthlyExists
	}
	return donation, err
}

func (s *Service) checkDeclineLimit(ctx context.Context, userID *uuid.UUID, now time.Time) error {
	declineCount, err := s.DB.CountDeclinedDonations(ctx, database.CountDeclinedDonationsParams{
		UserID: userID,
		Since:  now.Add(-declineWindow),
	})
	if err != nil {
		return fmt.Errorf("count declined donations: %w", err)
	}
	if declineCount >= maxVisitorDeclines || (userID != nil && declineCount >= maxUserDeclines) {
		return ErrTooManyDeclines
	}
	return nil
}
