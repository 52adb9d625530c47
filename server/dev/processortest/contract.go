// Package processortest defines, as tests, what the server requires of a donation.Processor.
package processortest

import (
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/donation"
)

const concurrentRequestCount = 5

// Subject is an adapter and the means to test it, such as its processor's sandbox cards.
type Subject struct {
	Processor donation.Processor
	// NewAcceptedRequest returns a request with an unused nonce and an amount that succeed at once.
	NewAcceptedRequest func() donation.ChargeRequest
	// NewDeclinedRequest returns a request with an unused nonce and an amount that are declined at once.
	NewDeclinedRequest func() donation.ChargeRequest
}

// RunContract runs every rule of the contract as a subtest.
func RunContract(t *testing.T, subject Subject) {
	t.Run("ChargesNonce", subject.testChargesNonce)
	t.Run("ReportsDeclineAsFailedCharge", subject.testReportsDecline)
	t.Run("ReturnsFirstChargeForRepeatedKey", subject.testRepeatedKey)
	t.Run("CreatesOneChargeForConcurrentRequests", subject.testConcurrentRequests)
	t.Run("FindsChargeWithItsMandate", subject.testFindsCharge)
	t.Run("FindsDeclinedCharge", subject.testFindsDeclinedCharge)
	t.Run("ReportsUnknownKey", subject.testUnknownKey)
	t.Run("ChargesMandate", subject.testChargesMandate)
	t.Run("DeclinesRevokedMandate", subject.testRevokedMandate)
	t.Run("RevokesMandateTwice", subject.testRevokesTwice)
}

func completeRequest(request donation.ChargeRequest) donation.ChargeRequest {
	request.IdempotencyKey, request.Language = uuid.NewString()+"-1", database.LanguageEn
	return request
}

func (s Subject) createCharge(t *testing.T, request donation.ChargeRequest) donation.Charge {
	t.Helper()
	charge, err := s.Processor.CreateCharge(t.Context(), request)
	require.NoError(t, err)
	return charge
}

// buildRenewalRequest stores a card, and returns a request that charges its mandate.
func (s Subject) buildRenewalRequest(t *testing.T) donation.ChargeRequest {
	t.Helper()
	firstRequest := completeRequest(s.NewAcceptedRequest())
	firstRequest.CreatesMandate = true
	mandateRef := s.createCharge(t, firstRequest).MandateRef
	require.NotEmpty(t, mandateRef)
	return completeRequest(donation.ChargeRequest{AmountCents: firstRequest.AmountCents, MandateRef: mandateRef})
}

func (s Subject) testChargesNonce(t *testing.T) {
	charge := s.createCharge(t, completeRequest(s.NewAcceptedRequest()))

	assert.Equal(t, database.PaymentStatusSucceeded, charge.Status)
	assert.NotEmpty(t, charge.Ref)
	assert.Empty(t, charge.MandateRef, "a card is stored only with CreatesMandate")
}

func (s Subject) testReportsDecline(t *testing.T) {
	request := completeRequest(s.NewDeclinedRequest())
	request.CreatesMandate = true

	charge := s.createCharge(t, request)

	assert.Equal(t, database.PaymentStatusFailed, charge.Status)
	assert.NotEmpty(t, charge.Message)
	assert.Empty(t, charge.MandateRef)
}

func (s Subject) testRepeatedKey(t *testing.T) {
	request := completeRequest(s.NewAcceptedRequest())
	firstCharge := s.createCharge(t, request)

	assert.Equal(t, firstCharge, s.createCharge(t, request))
}

func (s Subject) testConcurrentRequests(t *testing.T) {
	request := completeRequest(s.NewAcceptedRequest())
	charges := make([]donation.Charge, concurrentRequestCount)
	failures := make([]error, concurrentRequestCount)
	var waitGroup sync.WaitGroup
	for index := range charges {
		waitGroup.Go(func() { charges[index], failures[index] = s.Processor.CreateCharge(t.Context(), request) })
	}
	waitGroup.Wait()

	// A processor may answer a concurrent repeat with an error, but never with a second charge.
	chargeRefs := map[string]bool{}
	for index, charge := range charges {
		if failures[index] == nil {
			chargeRefs[charge.Ref] = true
		}
	}
	assert.Len(t, chargeRefs, 1)
}

func (s Subject) testFindsCharge(t *testing.T) {
	request := completeRequest(s.NewAcceptedRequest())
	request.CreatesMandate = true
	s.assertChargeIsFound(t, request)
}

func (s Subject) testFindsDeclinedCharge(t *testing.T) {
	s.assertChargeIsFound(t, completeRequest(s.NewDeclinedRequest()))
}

func (s Subject) assertChargeIsFound(t *testing.T, request donation.ChargeRequest) {
	t.Helper()
	expected := s.createCharge(t, request)

	actual, err := s.Processor.FindCharge(t.Context(), request.IdempotencyKey)

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func (s Subject) testUnknownKey(t *testing.T) {
	_, err := s.Processor.FindCharge(t.Context(), uuid.NewString())

	assert.ErrorIs(t, err, donation.ErrChargeNotFound)
}

func (s Subject) testChargesMandate(t *testing.T) {
	charge := s.createCharge(t, s.buildRenewalRequest(t))

	assert.Equal(t, database.PaymentStatusSucceeded, charge.Status)
}

func (s Subject) testRevokedMandate(t *testing.T) {
	request := s.buildRenewalRequest(t)
	require.NoError(t, s.Processor.RevokeMandate(t.Context(), request.MandateRef))

	assert.Equal(t, database.PaymentStatusFailed, s.createCharge(t, request).Status)
}

func (s Subject) testRevokesTwice(t *testing.T) {
	mandateRef := s.buildRenewalRequest(t).MandateRef
	require.NoError(t, s.Processor.RevokeMandate(t.Context(), mandateRef))

	assert.NoError(t, s.Processor.RevokeMandate(t.Context(), mandateRef))
}
