package signature

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/identity"
	"rosini.lv/server/internal/initiative"
)

// WithdrawSignature deletes the signature of the session's user, and returns the initiative's new count.
// It is idempotent. The follow and a reached threshold stay, and the person may sign again.
// It refuses with not_found, closed or session_expired.
func (s *Service) WithdrawSignature(ctx context.Context, session identity.Session, initiativeID uuid.UUID) (signatureCount int32, err error) {
	now := s.clock.Now()
	err = s.runLockingTransaction(ctx, func(tx database.Tx) error {
		locked, err := tx.LockInitiativeForSigning(ctx, initiativeID)
		if err != nil {
			return fmt.Errorf("lock initiative %s: %w", initiativeID, database.RefuseIfNoRows(err))
		}
		if !initiative.IsOpen(locked.Status, locked.Deadline, now) {
			return ErrClosed
		}
		if err := session.CheckSigningWindow(now); err != nil {
			return err
		}
		signatureCount, err = tx.DeleteSignature(ctx, database.DeleteSignatureParams{
			InitiativeID:     initiativeID,
			PersonalCodeHash: s.hashKey.HashSigner(initiativeID, session.User.PersonalCodeHash),
		})
		if err != nil {
			return fmt.Errorf("delete signature of initiative %s: %w", initiativeID, err)
		}
		return nil
	})
	return signatureCount, err
}
