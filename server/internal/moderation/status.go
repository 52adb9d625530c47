package moderation

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"rosini.lv/server/internal/calendar"
	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/initiative"
	"rosini.lv/server/internal/refusal"
	"rosini.lv/server/internal/signature"
	"rosini.lv/server/internal/text"
)

const maxPublicNoteLength = 1000

var (
	publicNoteLimit    = text.LengthLimit{Max: maxPublicNoteLength}
	removalReasonLimit = text.LengthLimit{Min: 1, Max: maxPublicNoteLength}
)

// StatusChange records a step of a published initiative.
type StatusChange struct {
	// Status is submitted, accepted, declined or removed.
	Status initiative.Status
	// EffectiveDate is required, except for a removal, which takes effect now.
	EffectiveDate *time.Time
	// PublicNote is optional, except for a removal, whose reason it is.
	PublicNote string
}

// RecordStatus records the submission, the outcome or the removal of an initiative.
// It refuses with not_found, own_initiative, invalid_transition or validation_failed.
func (s *Service) RecordStatus(ctx context.Context, action Action, change StatusChange) error {
	change.PublicNote = text.Normalize(change.PublicNote)
	return s.RunAction(ctx, action, func(tx database.Tx, locked database.Initiative) error {
		if err := initiative.CheckTransition(locked.Status, change.Status, initiative.RoleModerator); err != nil {
			return err
		}
		effectiveTime, err := checkStatusChange(locked, change, s.Clock.Now())
		if err != nil {
			return err
		}
		transition := initiative.Transition{
			Event:  action.buildEvent(change.PublicNote),
			Source: locked.Status,
			Target: change.Status,
			Role:   initiative.RoleModerator,
		}
		transition.OccurredAt = effectiveTime
		if change.Status == initiative.Submitted {
			return s.submitInitiative(ctx, tx, locked, transition)
		}
		return s.closeInitiative(ctx, tx, transition)
	})
}

// checkStatusChange returns the instant at which change takes effect, or refuses with validation_failed.
func checkStatusChange(locked database.Initiative, change StatusChange, now time.Time) (time.Time, error) {
	fields := refusal.Fields{}
	if change.Status == initiative.Removed {
		removalReasonLimit.CheckField(fields, "public_note", change.PublicNote)
		return now, fields.ToError()
	}
	if change.EffectiveDate == nil {
		return time.Time{}, refusal.NewFieldError("effective_date", "required")
	}
	previousStepTime := *cmp.Or(locked.SubmittedAt, locked.ThresholdReachedAt)
	checkEffectiveDate(fields, *change.EffectiveDate, previousStepTime, now)
	publicNoteLimit.CheckField(fields, "public_note", change.PublicNote)
	return getEffectiveTime(*change.EffectiveDate, previousStepTime, now), fields.ToError()
}

// submitInitiative fixes the final count and the digest of the receipt list, which no signer can change afterwards.
func (s *Service) submitInitiative(ctx context.Context, tx database.Tx, locked database.Initiative, transition initiative.Transition) error {
	if _, err := s.repairCount(ctx, tx, locked); err != nil {
		return err
	}
	digest, err := signature.ComputeReceiptListSHA256(ctx, tx, locked.ID)
	if err != nil {
		return err
	}
	transition.ReceiptListSHA256 = &digest
	return s.Initiatives.ApplyTransition(ctx, tx, transition)
}

// ExtendDeadline makes deadlineDate, which must be later than the current one, the last signable day.
// It refuses with not_found, own_initiative, invalid_transition or validation_failed.
func (s *Service) ExtendDeadline(ctx context.Context, action Action, deadlineDate time.Time, publicNote string) error {
	publicNote = text.Normalize(publicNote)
	now := s.Clock.Now()
	return s.RunAction(ctx, action, func(tx database.Tx, locked database.Initiative) error {
		if locked.Status != initiative.Collecting && locked.Status != initiative.ThresholdReached {
			return initiative.ErrInvalidTransition
		}
		previousDate := calendar.GetLastDate(*locked.Deadline)
		fields := refusal.Fields{}
		if !deadlineDate.After(previousDate) {
			fields["deadline_date"] = refusal.FieldError{Code: "deadline_not_later"}
		}
		checkDeadlineDate(fields, deadlineDate, now)
		publicNoteLimit.CheckField(fields, "public_note", publicNote)
		if err := fields.ToError(); err != nil {
			return err
		}

		err := tx.UpdateDeadline(ctx, database.UpdateDeadlineParams{ID: locked.ID, Deadline: calendar.GetDeadline(deadlineDate), Now: now})
		if err != nil {
			return fmt.Errorf("update deadline of initiative %s: %w", locked.ID, err)
		}
		if err := s.Initiatives.RecordEvent(ctx, tx, database.EventKindDeadlineExtended, action.buildEvent(publicNote)); err != nil {
			return err
		}
		return RecordAuditEntry(ctx, tx, AuditEntry{
			Action:        database.AuditActionDeadlineExtended,
			ActorID:       &action.ModeratorID,
			InitiativeID:  &locked.ID,
			PreviousValue: new(previousDate.Format(time.DateOnly)),
			NewValue:      new(deadlineDate.Format(time.DateOnly)),
			Now:           now,
		})
	})
}
