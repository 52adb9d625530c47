package initiative

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"rosini.lv/server/internal/database"
)

// Event is an entry of an initiative's history.
type Event struct {
	InitiativeID uuid.UUID
	// ActorID is nil for a system event.
	ActorID           *uuid.UUID
	Note              *string
	ReceiptListSHA256 *string
	// OccurredAt is when the event took effect. The zero value means now.
	OccurredAt time.Time
}

// Transition is a change of status, with the event that records it.
type Transition struct {
	Event
	Source, Target Status
	Role           Role
	// Deadline and Threshold are set by the transition to Collecting only.
	Deadline  *time.Time
	Threshold *int32
}

// EventRecordedArgs is the job that follows every event, in which package notification tells the people concerned.
type EventRecordedArgs struct {
	EventID int64 `json:"event_id"`
}

// Kind implements river.JobArgs.
func (EventRecordedArgs) Kind() string { return "initiative_event_recorded" }

// ApplyTransition changes the status and records the event. The caller has locked the initiative row in tx,
// and read transition.Source from it. It refuses with invalid_transition.
func (s *Service) ApplyTransition(ctx context.Context, tx database.Tx, transition Transition) error {
	if err := CheckTransition(transition.Source, transition.Target, transition.Role); err != nil {
		return err
	}
	now := s.Clock.Now()
	transition.OccurredAt = cmp.Or(transition.OccurredAt, now)
	err := tx.UpdateInitiativeStatus(ctx, database.UpdateInitiativeStatusParams{
		ID:         transition.InitiativeID,
		Status:     transition.Target,
		Deadline:   transition.Deadline,
		Threshold:  transition.Threshold,
		OccurredAt: transition.OccurredAt,
		Now:        now,
	})
	if err != nil {
		return fmt.Errorf("set status of initiative %s to %s: %w", transition.InitiativeID, transition.Target, err)
	}
	return s.RecordEvent(ctx, tx, transitionRules[transition.Target].eventKind, transition.Event)
}

// RecordEvent stores an event, and enqueues its notification in the same transaction.
func (s *Service) RecordEvent(ctx context.Context, tx database.Tx, kind database.EventKind, event Event) error {
	now := s.Clock.Now()
	eventID, err := tx.CreateInitiativeEvent(ctx, database.CreateInitiativeEventParams{
		InitiativeID:      event.InitiativeID,
		Kind:              kind,
		ActorID:           event.ActorID,
		Note:              event.Note,
		ReceiptListSHA256: event.ReceiptListSHA256,
		OccurredAt:        cmp.Or(event.OccurredAt, now),
		Now:               now,
	})
	if err != nil {
		return fmt.Errorf("record %s event of initiative %s: %w", kind, event.InitiativeID, err)
	}
	return s.Queue.Enqueue(ctx, tx, EventRecordedArgs{EventID: eventID}, nil)
}
