package moderation

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"rosini.lv/server/internal/calendar"
	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/draft"
	"rosini.lv/server/internal/initiative"
	"rosini.lv/server/internal/refusal"
	"rosini.lv/server/internal/text"
)

// ParliamentThreshold is the number of signatures that the Rules of Procedure of the Saeima require.
const ParliamentThreshold = 10_000

var remarkLimit = text.LengthLimit{Min: 1, Max: 2000}

// Approval is a decision to publish.
type Approval struct {
	// Revision is the revision that the moderator read.
	Revision int32
	// DeadlineDate is the last signable day. nil means 12 months from today.
	DeadlineDate *time.Time
	// Topic is "other" if empty.
	Topic database.Topic
}

// ApproveInitiative publishes an initiative in review, with the current threshold and display name of its author.
// It refuses with not_found, own_initiative, invalid_transition, revision_conflict or validation_failed.
func (s *Service) ApproveInitiative(ctx context.Context, action Action, approval Approval) error {
	now := s.Clock.Now()
	deadlineDate := calendar.AddMonths(calendar.GetDate(now), defaultCollectionMonths)
	if approval.DeadlineDate != nil {
		deadlineDate = *approval.DeadlineDate
	}
	fields := refusal.Fields{}
	checkDeadlineDate(fields, deadlineDate, now)
	if err := fields.ToError(); err != nil {
		return err
	}

	return s.RunAction(ctx, action, func(tx database.Tx, locked database.Initiative) error {
		if err := checkDecision(locked, initiative.Collecting, approval.Revision); err != nil {
			return err
		}
		threshold, err := getThreshold(ctx, tx, locked)
		if err != nil {
			return err
		}
		details := database.SetPublicationDetailsParams{ID: locked.ID, Topic: cmp.Or(approval.Topic, database.TopicOther)}
		if err := tx.SetPublicationDetails(ctx, details); err != nil {
			return fmt.Errorf("set topic and author name of initiative %s: %w", locked.ID, err)
		}
		return s.Initiatives.ApplyTransition(ctx, tx, initiative.Transition{
			Event:     action.buildEvent(""),
			Source:    locked.Status,
			Target:    initiative.Collecting,
			Role:      initiative.RoleModerator,
			Deadline:  new(calendar.GetDeadline(deadlineDate)),
			Threshold: &threshold,
		})
	})
}

// RejectInitiative returns an initiative in review to its author, with a remark on the revision that was read.
// It refuses with not_found, own_initiative, invalid_transition, revision_conflict or validation_failed.
func (s *Service) RejectInitiative(ctx context.Context, action Action, revision int32, remark string) error {
	remark = text.Normalize(remark)
	fields := refusal.Fields{}
	remarkLimit.CheckField(fields, "remark", remark)
	if err := fields.ToError(); err != nil {
		return err
	}

	return s.RunAction(ctx, action, func(tx database.Tx, locked database.Initiative) error {
		if err := checkDecision(locked, initiative.Rejected, revision); err != nil {
			return err
		}
		return s.Initiatives.ApplyTransition(ctx, tx, initiative.Transition{
			Event:  action.buildEvent(remark),
			Source: locked.Status,
			Target: initiative.Rejected,
			Role:   initiative.RoleModerator,
		})
	})
}

func checkDecision(locked database.Initiative, target initiative.Status, revision int32) error {
	if err := initiative.CheckTransition(locked.Status, target, initiative.RoleModerator); err != nil {
		return err
	}
	if revision != locked.Revision {
		return draft.ErrRevisionConflict
	}
	return nil
}

func getThreshold(ctx context.Context, tx database.Tx, locked database.Initiative) (int32, error) {
	if locked.MunicipalityID == nil {
		return ParliamentThreshold, nil
	}
	threshold, err := tx.GetSignatureThreshold(ctx, *locked.MunicipalityID)
	if err != nil {
		return 0, fmt.Errorf("get threshold of municipality %d: %w", *locked.MunicipalityID, err)
	}
	return threshold, nil
}
