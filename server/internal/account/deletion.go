package account

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"rosini.lv/server/internal/database"
)

// deletionGracePeriod is the time in which a deletion request can be undone.
const deletionGracePeriod = 14 * 24 * time.Hour

// GetDeletionTime returns the time after which the nightly task anonymizes user, or nil if there is no request.
func GetDeletionTime(user database.User) *time.Time {
	if user.DeletionRequestedAt == nil {
		return nil
	}
	return new(user.DeletionRequestedAt.Add(deletionGracePeriod))
}

// RequestDeletion records the user's request, and cancels the monthly donation. A repeat keeps the first time.
func (s *Service) RequestDeletion(ctx context.Context, userID uuid.UUID) (user database.User, err error) {
	err = s.DB.RunTransaction(ctx, func(tx database.Tx) error {
		if err := s.Donations.CancelForAccountDeletion(ctx, tx, userID); err != nil {
			return err
		}
		user, err = tx.CreateDeletionRequest(ctx, database.CreateDeletionRequestParams{ID: userID, Now: s.Clock.Now()})
		return database.RefuseIfNoRows(err)
	})
	if err != nil {
		return database.User{}, fmt.Errorf("record deletion request of user %s: %w", userID, err)
	}
	return user, nil
}

// CancelDeletion undoes the user's request. It is idempotent, and does not restart the monthly donation.
func (s *Service) CancelDeletion(ctx context.Context, userID uuid.UUID) (database.User, error) {
	user, err := s.DB.DeleteDeletionRequest(ctx, userID)
	if err != nil {
		return database.User{}, fmt.Errorf("undo deletion request of user %s: %w", userID, database.RefuseIfNoRows(err))
	}
	return user, nil
}

// AnonymizeDueUsers anonymizes each user whose grace period has passed, one per transaction.
func (s *Service) AnonymizeDueUsers(ctx context.Context) error {
	requestedBefore := s.Clock.Now().Add(-deletionGracePeriod)
	for {
		err := s.DB.RunTransaction(ctx, func(tx database.Tx) error {
			// The lock keeps out a concurrent undo, and any new row that would refer to the user.
			userID, err := tx.LockUserDueForAnonymization(ctx, requestedBefore)
			if err != nil {
				return err
			}
			return anonymizeUser(ctx, tx, userID)
		})
		if database.IsNoRows(err) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("anonymize user: %w", err)
		}
	}
}

// anonymizeUser ends by deleting the user's row, whose foreign keys delete or unlink every other record.
func anonymizeUser(ctx context.Context, tx database.Tx, userID uuid.UUID) error {
	if err := tx.DeleteUnpublishedInitiativesOfAuthor(ctx, userID); err != nil {
		return fmt.Errorf("delete unpublished initiatives: %w", err)
	}
	if err := tx.AnonymizeInitiativesOfAuthor(ctx, userID); err != nil {
		return fmt.Errorf("anonymize published initiatives: %w", err)
	}
	if err := tx.AnonymizeSignaturesOfUser(ctx, userID); err != nil {
		return fmt.Errorf("anonymize signatures: %w", err)
	}
	return tx.DeleteUser(ctx, userID)
}
