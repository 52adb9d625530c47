package account

import (
	"context"
	"fmt"
	"strings"
	"unicode"

	"github.com/google/uuid"

	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/notification"
	"rosini.lv/server/internal/refusal"
	"rosini.lv/server/internal/text"
)

var displayNameLimit = text.LengthLimit{Min: 2, Max: 60}

// ProfileUpdate holds the new values of a profile. A nil field keeps its value.
type ProfileUpdate struct {
	DisplayName *string
	Language    *database.Language
	// Email removes the address if it is empty.
	Email       *string
	Preferences notification.PreferencesUpdate
}

// UpdateProfile changes the user's own profile, and returns the result. It refuses with validation_failed,
// email_unavailable or email_confirmation_limit.
func (s *Service) UpdateProfile(ctx context.Context, userID uuid.UUID, update ProfileUpdate) (database.User, error) {
	if update.DisplayName != nil {
		update.DisplayName = new(text.NormalizeLine(*update.DisplayName))
		if err := validateDisplayName(*update.DisplayName); err != nil {
			return database.User{}, err
		}
	}
	var user database.User
	err := s.DB.RunTransaction(ctx, func(tx database.Tx) (err error) {
		if update.Email != nil {
			if err := s.Notifications.ChangeAddress(ctx, tx, userID, *update.Email); err != nil {
				return err
			}
		}
		if err := notification.UpdatePreferences(ctx, tx, userID, update.Preferences); err != nil {
			return err
		}
		user, err = tx.UpdateProfile(ctx, database.UpdateProfileParams{
			ID:          userID,
			DisplayName: update.DisplayName,
			Language:    update.Language,
		})
		return database.RefuseIfNoRows(err)
	})
	if err != nil {
		return database.User{}, fmt.Errorf("update profile of user %s: %w", userID, err)
	}
	return user, nil
}

// validateDisplayName refuses control and format characters, which can hide a name or reverse the text after it.
func validateDisplayName(displayName string) error {
	if strings.ContainsFunc(displayName, func(character rune) bool { return unicode.In(character, unicode.Cc, unicode.Cf) }) {
		return refusal.NewFieldError("display_name", "forbidden_character")
	}
	fields := refusal.Fields{}
	displayNameLimit.CheckField(fields, "display_name", displayName)
	return fields.ToError()
}
