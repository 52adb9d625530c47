package donation

import (
	"context"
	"errors"

	"rosini.lv/server/internal/database"
)

// ErrChargeNotFound is the result of FindCharge for a key that the processor has not received.
var ErrChargeNotFound = errors.New("the processor has no charge with this idempotency key")

// Processor is the adapter of a card processor. Package processortest holds its contract as tests.
//
// An error means that the outcome is unknown. A decline is a Charge with the status failed, not an error.
type Processor interface {
	// CreateCharge charges a nonce or a mandate. A repeated IdempotencyKey returns the first charge.
	CreateCharge(ctx context.Context, request ChargeRequest) (Charge, error)
	// FindCharge returns the current state of the charge with idempotencyKey, or ErrChargeNotFound.
	FindCharge(ctx context.Context, idempotencyKey string) (Charge, error)
	// RevokeMandate makes every later charge of the mandate fail. It is idempotent.
	RevokeMandate(ctx context.Context, mandateRef string) error
}

// ChargeRequest describes a charge in euros. Exactly one of Nonce and MandateRef is set.
type ChargeRequest struct {
	IdempotencyKey string
	AmountCents    int32
	// Nonce is the single-use token from the app's payment sheet.
	Nonce string
	// CreatesMandate asks the processor to store the card behind Nonce for later charges.
	CreatesMandate bool
	MandateRef     string
	// Language is the language of Charge.Message.
	Language database.Language
}

// Charge is the processor's record of a charge.
type Charge struct {
	Ref    string
	Status database.PaymentStatus
	// MandateRef is set once a charge with CreatesMandate has succeeded.
	MandateRef string
	// Message tells the donor why the charge failed.
	Message string
}
