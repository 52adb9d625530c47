package notification

import (
	"context"
	"fmt"
	"regexp"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"
	"golang.org/x/net/idna"

	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/jobs"
	"rosini.lv/server/internal/messages"
	"rosini.lv/server/internal/refusal"
)

const (
	maxAddressLength        = 254
	maxConfirmationRequests = 5
	confirmationLimitWindow = 24 * time.Hour
)

// Refusals of a change of address.
var (
	ErrEmailUnavailable  = refusal.New(refusal.Conflict, "email_unavailable")
	ErrConfirmationLimit = refusal.New(refusal.RateLimited, "email_confirmation_limit")
)

// addressPattern accepts an unquoted local part of RFC 5322, and a domain name with at least two labels.
var addressPattern = regexp.MustCompile(
	"^[a-z0-9!#$%&'*+/=?^_`{|}~-]+(\\.[a-z0-9!#$%&'*+/=?^_`{|}~-]+)*@([a-z0-9-]+\\.)+[a-z][a-z0-9-]+$")

// NormalizeAddress trims address, converts it to lower case, and encodes a domain with diacritics as Punycode.
// It refuses with validation_failed.
func NormalizeAddress(address string) (string, error) {
	localPart, domain, _ := strings.Cut(strings.ToLower(strings.TrimSpace(address)), "@")
	asciiDomain, err := idna.Lookup.ToASCII(domain)
	normalized := localPart + "@" + asciiDomain
	if err != nil || len(normalized) > maxAddressLength || !addressPattern.MatchString(normalized) {
		return "", refusal.NewFieldError("email", "invalid_email")
	}
	return normalized, nil
}

// ChangeAddress stores the user's address as unconfirmed, and enqueues its confirmation link. An empty address
// removes the stored one. It refuses with validation_failed, email_unavailable or email_confirmation_limit.
func (s *Service) ChangeAddress(ctx context.Context, tx database.Tx, userID uuid.UUID, address string) error {
	if strings.TrimSpace(address) == "" {
		return setAddress(ctx, tx, userID, nil)
	}
	address, err := NormalizeAddress(address)
	if err != nil {
		return err
	}
	current, err := tx.LockUserEmail(ctx, userID)
	if err != nil {
		return fmt.Errorf("lock user %s: %w", userID, database.RefuseIfNoRows(err))
	}
	if current.Email != nil && *current.Email == address {
		return nil
	}
	if err := setAddress(ctx, tx, userID, &address); err != nil {
		return err
	}
	return s.requestConfirmation(ctx, tx, userID)
}

func setAddress(ctx context.Context, tx database.Tx, userID uuid.UUID, address *string) error {
	if err := tx.SetUserEmail(ctx, database.SetUserEmailParams{ID: userID, Email: address}); err != nil {
		return fmt.Errorf("set e-mail address of user %s: %w", userID, err)
	}
	return nil
}

// ResendConfirmation enqueues another link, if the user has an unconfirmed address.
// It refuses with email_unavailable or email_confirmation_limit.
func (s *Service) ResendConfirmation(ctx context.Context, userID uuid.UUID) error {
	return s.DB.RunTransaction(ctx, func(tx database.Tx) error {
		current, err := tx.LockUserEmail(ctx, userID)
		if err != nil {
			return fmt.Errorf("lock user %s: %w", userID, database.RefuseIfNoRows(err))
		}
		if current.Email == nil || current.EmailConfirmedAt != nil {
			return nil
		}
		return s.requestConfirmation(ctx, tx, userID)
	})
}

// requestConfirmation needs the lock on the user's row, so that concurrent requests cannot pass the limit.
func (s *Service) requestConfirmation(ctx context.Context, tx database.Tx, userID uuid.UUID) error {
	if s.MailSender == nil {
		return ErrEmailUnavailable
	}
	now := s.Clock.Now()
	requestCount, err := tx.CountEmailConfirmationRequests(ctx, database.CountEmailConfirmationRequestsParams{
		UserID:       userID,
		CreatedAfter: now.Add(-confirmationLimitWindow),
	})
	if err != nil {
		return fmt.Errorf("count confirmation requests of user %s: %w", userID, err)
	}
	if requestCount >= maxConfirmationRequests {
		return ErrConfirmationLimit
	}
	requestID, err := tx.CreateEmailConfirmationRequest(ctx, database.CreateEmailConfirmationRequestParams{UserID: userID, Now: now})
	if err != nil {
		return fmt.Errorf("store confirmation request of user %s: %w", userID, err)
	}
	return s.Queue.Enqueue(ctx, tx, confirmationEmailArgs{UserID: userID, RequestID: requestID},
		&river.InsertOpts{Queue: jobs.EmailQueue, MaxAttempts: maxDeliveryAttempts})
}

type confirmationEmailArgs struct {
	UserID    uuid.UUID `json:"user_id"`
	RequestID int64     `json:"request_id"`
}

func (confirmationEmailArgs) Kind() string { return "confirmation_email" }

func (s *Service) sendConfirmationEmail(ctx context.Context, job *river.Job[confirmationEmailArgs]) error {
	recipient, err := s.DB.GetEmailRecipient(ctx, job.Args.UserID)
	if err != nil {
		return ignoreNoRows(fmt.Errorf("get e-mail recipient: %w", err))
	}
	isSuperseded, err := s.DB.HasLaterEmailConfirmationRequest(ctx, database.HasLaterEmailConfirmationRequestParams{
		UserID: job.Args.UserID,
		ID:     job.Args.RequestID,
	})
	if err != nil {
		return fmt.Errorf("check for a confirmation request after %d: %w", job.Args.RequestID, err)
	}
	if recipient.IsConfirmed || isSuperseded {
		return nil
	}
	language := string(recipient.Language)
	return s.sendSingleMail(ctx, recipient, mailContent{
		Subject:     messages.Translate(language, "email.confirmation.subject", nil),
		Body:        messages.Translate(language, "email.confirmation.body", nil),
		ActionLabel: messages.Translate(language, "email.confirmation.action", nil),
		ActionURL:   s.buildLinkURL(PurposeConfirm, recipient),
	})
}
