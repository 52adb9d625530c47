// Package account holds a user's own profile.
package account

import (
	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/notification"
)

// Service reads and changes accounts.
type Service struct {
	DB            *database.DB
	Notifications *notification.Service
}
