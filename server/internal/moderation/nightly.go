package moderation

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/initiative"
	"rosini.lv/server/internal/jobs"
)

// RegisterJobs schedules the nightly recount and expiry.
func (s *Service) RegisterJobs(registry *jobs.Registry) {
	registry.AddTask(jobs.Task{Name: "recount_and_expire_initiatives", Schedule: jobs.Nightly, Run: s.RecountAndExpireInitiatives})
}

// RecountAndExpireInitiatives recounts first, so that an initiative whose stored count is too low does not expire.
// Each initiative is checked again under its row lock, which makes concurrent runs safe.
func (s *Service) RecountAndExpireInitiatives(ctx context.Context) error {
	miscountedIDs, err := s.DB.ListMiscountedInitiativeIDs(ctx)
	if err != nil {
		return fmt.Errorf("list miscounted initiatives: %w", err)
	}
	recountErr := s.updateEach(ctx, miscountedIDs, s.recountInitiative)

	overdueIDs, err := s.DB.ListOverdueInitiativeIDs(ctx, s.Clock.Now())
	if err != nil {
		return errors.Join(recountErr, fmt.Errorf("list overdue initiatives: %w", err))
	}
	return errors.Join(recountErr, s.updateEach(ctx, overdueIDs, s.expireInitiative))
}

// updateEach gives each initiative its own transaction, so that one failure does not block the others.
func (s *Service) updateEach(
	ctx context.Context, initiativeIDs []uuid.UUID, update func(context.Context, database.Tx, database.Initiative) error,
) error {
	var failures []error
	for _, initiativeID := range initiativeIDs {
		failures = append(failures, s.runWithLock(ctx, initiativeID, func(tx database.Tx, locked database.Initiative) error {
			return update(ctx, tx, locked)
		}))
	}
	return errors.Join(failures...)
}

func (s *Service) recountInitiative(ctx context.Context, tx database.Tx, locked database.Initiative) error {
	signatureCount, err := s.repairCount(ctx, tx, locked)
	if err != nil || locked.Status != initiative.Collecting || signatureCount < *locked.Threshold {
		return err
	}
	return s.Initiatives.ApplyTransition(ctx, tx, initiative.Transition{
		Event:  initiative.Event{InitiativeID: locked.ID},
		Source: locked.Status,
		Target: initiative.ThresholdReached,
		Role:   initiative.RoleSystem,
	})
}

// repairCount sets the stored count to the number of signature rows, returns it, and logs a difference.
func (s *Service) repairCount(ctx context.Context, tx database.Tx, locked database.Initiative) (int32, error) {
	signatureCount, err := tx.RecountSignatures(ctx, locked.ID)
	if err != nil {
		return 0, fmt.Errorf("recount signatures of initiative %s: %w", locked.ID, err)
	}
	if signatureCount == locked.SignatureCount {
		return signatureCount, nil
	}
	s.Logger.ErrorContext(ctx, "repaired signature count",
		"initiative_id", locked.ID, "stored_count", locked.SignatureCount, "actual_count", signatureCount)
	return signatureCount, RecordAuditEntry(ctx, tx, AuditEntry{
		Action:        database.AuditActionCountRepaired,
		InitiativeID:  &locked.ID,
		PreviousValue: new(fmt.Sprint(locked.SignatureCount)),
		NewValue:      new(fmt.Sprint(signatureCount)),
		Now:           s.Clock.Now(),
	})
}

func (s *Service) expireInitiative(ctx context.Context, tx database.Tx, locked database.Initiative) error {
	// Another run may have expired it, or a moderator extended its deadline, since it was listed.
	if locked.Status != initiative.Collecting || s.Clock.Now().Before(*locked.Deadline) {
		return nil
	}
	return s.closeInitiative(ctx, tx, initiative.Transition{
		Event:  initiative.Event{InitiativeID: locked.ID, OccurredAt: *locked.Deadline},
		Source: locked.Status,
		Target: initiative.Expired,
		Role:   initiative.RoleSystem,
	})
}
