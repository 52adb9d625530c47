package signature

import (
	"context"
	"fmt"

	"rosini.lv/server/internal/refusal"
)

// maxLockingConnections bounds the connections that wait for an initiative's row lock.
// Without it, the signers of one popular initiative can take the whole pool, and every read stalls.
const maxLockingConnections = 4

// lockingSlots is a semaphore of maxLockingConnections.
type lockingSlots chan struct{}

// runWithSlot calls run, which locks an initiative row, after waiting in the process for a slot.
// It refuses with unavailable if ctx ends first.
func (slots lockingSlots) runWithSlot(ctx context.Context, run func() error) error {
	select {
	case slots <- struct{}{}:
		defer func() { <-slots }()
		return run()
	case <-ctx.Done():
		return fmt.Errorf("wait for a signing connection: %w", refusal.ErrUnavailable)
	}
}
