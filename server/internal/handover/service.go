// Package handover produces what goes to the authority: the signer list and its cover sheet.
// Both are in Latvian, as the law requires of a submission.
package handover

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"rosini.lv/server/internal/clock"
	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/identity"
	"rosini.lv/server/internal/initiative"
	"rosini.lv/server/internal/moderation"
	"rosini.lv/server/internal/refusal"
)

// ErrNotSubmitted refuses an export in any status but submitted, the only one in which the list is final.
var ErrNotSubmitted = refusal.New(refusal.Conflict, "not_submitted")

// Service exports the hand-over documents.
type Service struct {
	DB          *database.DB
	Clock       clock.Clock
	Initiatives *initiative.Service
	Moderation  *moderation.Service
}

// authorizeExport checks that the moderator of session may export now, audits the export with recordExport,
// and returns the counts of the list. It refuses with not_found, own_initiative, not_submitted or session_expired.
func (s *Service) authorizeExport(
	ctx context.Context, session identity.Session, initiativeID uuid.UUID, recordExport func(database.Tx) error,
) (database.CountHandoverRowsRow, error) {
	action := moderation.Action{ModeratorID: session.UserID, InitiativeID: initiativeID}
	err := s.Moderation.RunAction(ctx, action, func(tx database.Tx, locked database.Initiative) error {
		if locked.Status != initiative.Submitted {
			return ErrNotSubmitted
		}
		if err := session.CheckSigningWindow(s.Clock.Now()); err != nil {
			return err
		}
		return recordExport(tx)
	})
	if err != nil {
		return database.CountHandoverRowsRow{}, err
	}
	counts, err := s.DB.CountHandoverRows(ctx, initiativeID)
	if err != nil {
		return database.CountHandoverRowsRow{}, fmt.Errorf("count signatures of initiative %s: %w", initiativeID, err)
	}
	return counts, nil
}
