// Package account holds a user's own profile, its export and its deletion.
package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"rosini.lv/server/internal/clock"
	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/donation"
	"rosini.lv/server/internal/jobs"
	"rosini.lv/server/internal/notification"
)

// Service reads and changes accounts.
type Service struct {
	DB            *database.DB
	Clock         clock.Clock
	Notifications *notification.Service
	Donations     *donation.Service
	// PrivacyContact is the operator's name and address for the privacy notice, or "".
	PrivacyContact string
}

// RegisterJobs schedules the anonymization of the users who asked for it.
func (s *Service) RegisterJobs(registry *jobs.Registry) {
	registry.AddTask(jobs.Task{Name: "anonymize_users", Schedule: jobs.Nightly, Run: s.AnonymizeDueUsers})
}

// ExportData returns the user's own data as an indented JSON document.
func (s *Service) ExportData(ctx context.Context, userID uuid.UUID) ([]byte, error) {
	document, err := s.DB.ExportUserData(ctx, database.ExportUserDataParams{UserID: userID, Now: s.Clock.Now()})
	if err != nil {
		return nil, fmt.Errorf("export data of user %s: %w", userID, err)
	}
	return []byte(document), nil
}
