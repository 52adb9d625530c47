// Package account holds a user's own profile.
package account

import "rosini.lv/server/internal/database"

// Service reads and changes accounts.
type Service struct {
	DB *database.DB
}
