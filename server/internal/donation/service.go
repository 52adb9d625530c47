// Package donation takes one-time and monthly card donations, and reports on them.
//
// A payment row commits before its charge is sent, and the row gives the charge its idempotency key.
// Any request or job can therefore finish a pending payment, and none can charge it twice.
package donation

import (
	"log/slog"

	"golang.org/x/sync/semaphore"

	"rosini.lv/server/internal/clock"
	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/jobs"
)

// maxSettlingTransactions bounds the connections that wait for the processor, so that a slow one cannot take the pool.
const maxSettlingTransactions = 4

// Method is a way to donate.
type Method string

// The ways to donate.
const (
	MethodCard         Method = "card"
	MethodBankTransfer Method = "bank_transfer"
)

// Dependencies are what a Service is built from.
type Dependencies struct {
	DB     *database.DB
	Clock  clock.Clock
	Logger *slog.Logger
	Queue  *jobs.Queue
	// Processor is nil on a server that takes no cards.
	Processor    Processor
	BankTransfer BankTransfer
}

// Service takes donations.
type Service struct {
	Dependencies
	settlingSemaphore *semaphore.Weighted
}

// NewService returns a service that stores donations in dependencies.DB.
func NewService(dependencies Dependencies) *Service {
	return &Service{Dependencies: dependencies, settlingSemaphore: semaphore.NewWeighted(maxSettlingTransactions)}
}

// ListMethods returns the ways to donate that this server offers.
func (s *Service) ListMethods() []Method {
	var methods []Method
	if s.Processor != nil {
		methods = append(methods, MethodCard)
	}
	if s.BankTransfer.IsSet() {
		methods = append(methods, MethodBankTransfer)
	}
	return methods
}
