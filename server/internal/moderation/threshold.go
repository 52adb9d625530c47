package moderation

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"rosini.lv/server/internal/database"
)

// UpdateThreshold sets the threshold that a municipality's initiatives get at publication. Published ones keep theirs.
// It refuses with not_found.
func (s *Service) UpdateThreshold(
	ctx context.Context, moderatorID uuid.UUID, municipalityID, threshold int32,
) (municipality database.Municipality, err error) {
	err = s.DB.RunTransaction(ctx, func(tx database.Tx) error {
		if municipality, err = tx.LockMunicipality(ctx, municipalityID); err != nil {
			return fmt.Errorf("lock municipality %d: %w", municipalityID, database.RefuseIfNoRows(err))
		}
		previousThreshold := municipality.SignatureThreshold
		if threshold == previousThreshold {
			return nil
		}
		municipality.SignatureThreshold = threshold
		err := tx.UpdateSignatureThreshold(ctx, database.UpdateSignatureThresholdParams{ID: municipalityID, SignatureThreshold: threshold})
		if err != nil {
			return fmt.Errorf("update threshold of municipality %d: %w", municipalityID, err)
		}
		return RecordAuditEntry(ctx, tx, AuditEntry{
			Action:         database.AuditActionThresholdChanged,
			ActorID:        &moderatorID,
			MunicipalityID: &municipalityID,
			PreviousValue:  new(fmt.Sprint(previousThreshold)),
			NewValue:       new(fmt.Sprint(threshold)),
			Now:            s.Clock.Now(),
		})
	})
	return municipality, err
}
