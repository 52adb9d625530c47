// Package signature creates and lists signatures.
package signature

import (
	"context"

	"github.com/google/uuid"

	"rosini.lv/server/internal/clock"
	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/identity"
	"rosini.lv/server/internal/initiative"
)

// Service signs initiatives.
type Service struct {
	db          *database.DB
	clock       clock.Clock
	hashKey     identity.HashKey
	initiatives *initiative.Service
	slots       lockingSlots
	writer      *batchWriter
}

// NewService returns a service that stores signatures in db.
func NewService(db *database.DB, clock clock.Clock, hashKey identity.HashKey, initiatives *initiative.Service) *Service {
	slots := make(lockingSlots, maxLockingConnections)
	return &Service{
		db:          db,
		clock:       clock,
		hashKey:     hashKey,
		initiatives: initiatives,
		slots:       slots,
		writer:      &batchWriter{db: db, slots: slots, queues: map[uuid.UUID][]queuedSignature{}},
	}
}

// runLockingTransaction runs a transaction that locks an initiative row.
func (s *Service) runLockingTransaction(ctx context.Context, run func(tx database.Tx) error) error {
	return s.slots.runWithSlot(ctx, func() error { return s.db.RunTransaction(ctx, run) })
}
