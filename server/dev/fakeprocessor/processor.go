// Package fakeprocessor provides an in-memory card processor. It accepts any nonce; the amount decides the outcome.
package fakeprocessor

import (
	"context"
	"crypto/rand"
	"strings"
	"sync"
	"time"

	"rosini.lv/server/internal/clock"
	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/donation"
)

const (
	// DeclinedAmountCents is the amount whose charge fails.
	DeclinedAmountCents = 1300
	// PendingAmountCents is the amount whose charge stays pending for PendingDuration, and then succeeds.
	PendingAmountCents = 1400
	// PendingDuration is measured on the processor's clock.
	PendingDuration = 4 * time.Second
	// ExpiringNoncePrefix marks the nonce of a card whose first charge succeeds and whose renewals fail.
	ExpiringNoncePrefix = "expiring-"
)

var declineMessages = map[database.Language]string{
	database.LanguageEn: "The card was declined.",
	database.LanguageLv: "Karte tika noraidīta.",
}

// Record is a charge that the processor has received.
type Record struct {
	IdempotencyKey string                 `json:"idempotency_key"`
	AmountCents    int32                  `json:"amount_cents"`
	Status         database.PaymentStatus `json:"status"`
}

type storedCharge struct {
	request   donation.ChargeRequest
	outcome   donation.Charge
	decidedAt time.Time
}

// Processor implements donation.Processor.
type Processor struct {
	clock            clock.Clock
	mutex            sync.Mutex
	charges          []storedCharge
	declinedMandates map[string]bool
}

// New returns a processor with no charges. It accepts an unknown mandate, so that donations outlive a restart.
func New(clock clock.Clock) *Processor {
	return &Processor{clock: clock, declinedMandates: map[string]bool{}}
}

// CreateCharge implements donation.Processor.
func (p *Processor) CreateCharge(_ context.Context, request donation.ChargeRequest) (donation.Charge, error) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if existing, err := p.findChargeLocked(request.IdempotencyKey); err == nil {
		return existing, nil
	}

	stored := storedCharge{request: request, outcome: p.decideCharge(request)}
	if request.AmountCents == PendingAmountCents {
		stored.decidedAt = p.clock.Now().Add(PendingDuration)
	}
	p.charges = append(p.charges, stored)
	return p.getCurrentState(stored), nil
}

func (p *Processor) decideCharge(request donation.ChargeRequest) donation.Charge {
	charge := donation.Charge{Ref: "charge_" + rand.Text(), Status: database.PaymentStatusSucceeded}
	if request.AmountCents == DeclinedAmountCents || p.declinedMandates[request.MandateRef] {
		charge.Status, charge.Message = database.PaymentStatusFailed, declineMessages[request.Language]
	} else if request.CreatesMandate {
		charge.MandateRef = "mandate_" + rand.Text()
		p.declinedMandates[charge.MandateRef] = strings.HasPrefix(request.Nonce, ExpiringNoncePrefix)
	}
	return charge
}

func (p *Processor) getCurrentState(stored storedCharge) donation.Charge {
	if p.clock.Now().Before(stored.decidedAt) {
		return donation.Charge{Ref: stored.outcome.Ref, Status: database.PaymentStatusPending}
	}
	return stored.outcome
}

// FindCharge implements donation.Processor.
func (p *Processor) FindCharge(_ context.Context, idempotencyKey string) (donation.Charge, error) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return p.findChargeLocked(idempotencyKey)
}

func (p *Processor) findChargeLocked(idempotencyKey string) (donation.Charge, error) {
	for _, stored := range p.charges {
		if stored.request.IdempotencyKey == idempotencyKey {
			return p.getCurrentState(stored), nil
		}
	}
	return donation.Charge{}, donation.ErrChargeNotFound
}

// RevokeMandate implements donation.Processor.
func (p *Processor) RevokeMandate(_ context.Context, mandateRef string) error {
	p.SetMandateDeclined(mandateRef, true)
	return nil
}

// SetMandateDeclined decides whether the later charges of a mandate fail.
func (p *Processor) SetMandateDeclined(mandateRef string, isDeclined bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.declinedMandates[mandateRef] = isDeclined
}

// IsMandateDeclined reports whether a charge of the mandate would fail.
func (p *Processor) IsMandateDeclined(mandateRef string) bool {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return p.declinedMandates[mandateRef]
}

// ListCharges returns every charge, oldest first.
func (p *Processor) ListCharges() []Record {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	records := make([]Record, len(p.charges))
	for index, stored := range p.charges {
		records[index] = Record{stored.request.IdempotencyKey, stored.request.AmountCents, p.getCurrentState(stored).Status}
	}
	return records
}
