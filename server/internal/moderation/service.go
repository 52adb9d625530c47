// Package moderation holds what moderators do to initiatives, the audit log of it, and the nightly expiry and recount.
//
// The HTTP layer checks the moderator role. This package refuses a moderator's action on their own initiative.
package moderation

import (
	"context"
	"fmt"
	"log/slog"

	"github.com/google/uuid"

	"rosini.lv/server/internal/clock"
	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/draft"
	"rosini.lv/server/internal/initiative"
	"rosini.lv/server/internal/refusal"
)

// ErrOwnInitiative refuses a moderator who wrote the initiative.
var ErrOwnInitiative = refusal.New(refusal.Forbidden, "own_initiative")

// Service moderates initiatives.
type Service struct {
	DB          *database.DB
	Clock       clock.Clock
	Logger      *slog.Logger
	Initiatives *initiative.Service
	Drafts      *draft.Service
}

// Action names who acts on which initiative.
type Action struct {
	ModeratorID  uuid.UUID
	InitiativeID uuid.UUID
}

// buildEvent returns the event of the action. An empty note is stored as NULL.
func (a Action) buildEvent(note string) initiative.Event {
	event := initiative.Event{InitiativeID: a.InitiativeID, ActorID: &a.ModeratorID}
	if note != "" {
		event.Note = &note
	}
	return event
}

// IsAuthor reports whether userID is authorID, which is nil after the author's data is deleted.
func IsAuthor(userID uuid.UUID, authorID *uuid.UUID) bool {
	return authorID != nil && *authorID == userID
}

// RunAction calls run in a transaction that holds the initiative's row lock, so of two concurrent
// actions the second sees the result of the first. It refuses with not_found or own_initiative.
func (s *Service) RunAction(ctx context.Context, action Action, run func(database.Tx, database.Initiative) error) error {
	return s.runWithLock(ctx, action.InitiativeID, func(tx database.Tx, locked database.Initiative) error {
		if IsAuthor(action.ModeratorID, locked.AuthorID) {
			return ErrOwnInitiative
		}
		return run(tx, locked)
	})
}

func (s *Service) runWithLock(ctx context.Context, initiativeID uuid.UUID, run func(database.Tx, database.Initiative) error) error {
	return s.DB.RunTransaction(ctx, func(tx database.Tx) error {
		locked, err := tx.LockInitiative(ctx, initiativeID)
		if err != nil {
			return fmt.Errorf("lock initiative %s: %w", initiativeID, database.RefuseIfNoRows(err))
		}
		return run(tx, locked)
	})
}

// closeInitiative applies a transition after which no hand-over can follow, and erases the sealed personal codes.
func (s *Service) closeInitiative(ctx context.Context, tx database.Tx, transition initiative.Transition) error {
	if err := s.Initiatives.ApplyTransition(ctx, tx, transition); err != nil {
		return err
	}
	if err := tx.EraseSealedCodesOfInitiative(ctx, transition.InitiativeID); err != nil {
		return fmt.Errorf("erase sealed codes of initiative %s: %w", transition.InitiativeID, err)
	}
	return nil
}
