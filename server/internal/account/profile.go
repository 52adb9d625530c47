package account

import (
	"context"
	"fmt"
	"strings"
	"unicode"

	"github.com/google/uuid"

	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/refusal"
	"rosini.lv/server/internal/text"
)

var displayNameLimit = text.LengthLimit{Min: 2, Max: 60}

// ProfileUpdate holds the new values of a profile. A nil field keeps its value.
type ProfileUpdate struct {
	DisplayName *string
	Language    *database.Language
}

// UpdateProfile changes the user's own profile, and returns the result. It refuses with validation_failed.
func (s *Service) UpdateProfile(ctx context.Context, userID uuid.UUID, update ProfileUpdate) (database.User, error) {
	if update.DisplayName != nil {
		update.DisplayName = new(text.NormalizeLine(*update.DisplayName))
		if err := validateDisplayName(*update.DisplayName); err != nil {
			return database.User{}, err
		}
	}
	user, err := s.DB.UpdateProfile(ctx, database.UpdateProfileParams{
		ID:          userID,
		DisplayName: update.DisplayName,
		Language:    update.Language,
	})
	if err != nil {
		return database.User{}, fmt.Errorf("update profile of user %s: %w", userID, database.RefuseIfNoRows(err))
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
