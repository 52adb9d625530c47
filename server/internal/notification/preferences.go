package notification

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"rosini.lv/server/internal/database"
)

// PreferencesUpdate holds the new values of a user's preferences. A nil field keeps its value.
type PreferencesUpdate struct {
	NewInitiatives *bool
	MySignatures   *bool
	MyInitiatives  *bool
	News           *bool
}

// UpdatePreferences changes what the user is told of.
func UpdatePreferences(ctx context.Context, tx database.Tx, userID uuid.UUID, update PreferencesUpdate) error {
	err := tx.UpdateNotificationPreferences(ctx, database.UpdateNotificationPreferencesParams{
		ID:             userID,
		NewInitiatives: update.NewInitiatives,
		MySignatures:   update.MySignatures,
		MyInitiatives:  update.MyInitiatives,
		News:           update.News,
	})
	if err != nil {
		return fmt.Errorf("update notification preferences: %w", err)
	}
	return nil
}
