// Package signature creates and lists signatures.
package signature

import (
	"context"
	"fmt"

	"rosini.lv/server/internal/clock"
	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/identity"
	"rosini.lv/server/internal/initiative"
	"rosini.lv/server/internal/refusal"
)

// maxLockingConnections bounds the connections that wait for an initiative's row lock.
// Without it, the signers of one popular initiative take the whole pool and every read stalls.
// More waiters also make PostgreSQL slower at handing the lock on.
const maxLockingConnections = 3

// Service signs initiatives.
type Service struct {
	db               *database.DB
	clock            clock.Clock
	hashKey          identity.HashKey
	initiatives      *initiative.Service
	lockingSemaphore chan struct{}
}

// NewService returns a service that stores signatures in db.
func NewService(db *database.DB, clock clock.Clock, hashKey identity.HashKey, initiatives *initiative.Service) *Service {
	return &Service{
		db:               db,
		clock:            clock,
		hashKey:          hashKey,
		initiatives:      initiatives,
		lockingSemaphore: make(chan struct{}, maxLockingConnections),
	}
}

// runWithLockingSlot calls run, which locks an initiative row, after waiting in the process for the semaphore.
// It refuses with unavailable if ctx ends first.
func (s *Service) runWithLockingSlot(ctx context.Context, run func() error) error {
	select {
	case s.lockingSemaphore <- struct{}{}:
		defer func() { <-s.lockingSemaphore }()
		return run()
	case <-ctx.Done():
		return fmt.Errorf("wait for a signing connection: %w", refusal.ErrUnavailable)
	}
}

// runLockingTransaction is runWithLockingSlot for a transaction.
func (s *Service) runLockingTransaction(ctx context.Context, run func(tx database.Tx) error) error {
	return s.runWithLockingSlot(ctx, func() error { return s.db.RunTransaction(ctx, run) })
}
