package fakeprocessor_test

import (
	"crypto/rand"
	"testing"

	"rosini.lv/server/dev/fakeprocessor"
	"rosini.lv/server/dev/processortest"
	"rosini.lv/server/internal/clock"
	"rosini.lv/server/internal/donation"
)

func TestProcessor_MeetsContract(t *testing.T) {
	processortest.RunContract(t, processortest.Subject{
		Processor: fakeprocessor.New(clock.System{}),
		NewAcceptedRequest: func() donation.ChargeRequest {
			return donation.ChargeRequest{AmountCents: 1000, Nonce: rand.Text()}
		},
		NewDeclinedRequest: func() donation.ChargeRequest {
			return donation.ChargeRequest{AmountCents: fakeprocessor.DeclinedAmountCents, Nonce: rand.Text()}
		},
	})
}
