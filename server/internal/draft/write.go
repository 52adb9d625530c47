package draft

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/initiative"
	"rosini.lv/server/internal/refusal"
)

// CreateDraft stores a new initiative under the id that the client chose. Any identified user may call it.
// A repeat stores nothing new, so that a client can retry after a lost response.
// It refuses with validation_failed, draft_limit_reached, revision_conflict if the id exists
// with other content, and not_found if the id belongs to another author.
func (s *Service) CreateDraft(ctx context.Context, request SaveRequest) (Record, error) {
	request = request.normalize()
	return s.runSave(ctx, request, func(tx database.Tx) error {
		if err := s.insertUnlessExists(ctx, tx, request); err != nil {
			return err
		}
		stored, err := lockOwnInitiative(ctx, tx, request.AuthorID, request.InitiativeID)
		if err != nil {
			return err
		}
		if !request.hasSameContent(stored) {
			return ErrRevisionConflict
		}
		if request.IsSubmission && stored.Status == initiative.Draft {
			return s.requestReview(ctx, tx, stored.Status, request)
		}
		return nil
	})
}

// UpdateDraft replaces the content of editedRevision. Only the author may call it. A repeat changes nothing.
// It refuses with validation_failed, not_found, revision_conflict, and invalid_transition
// unless the initiative is a draft or rejected.
func (s *Service) UpdateDraft(ctx context.Context, request SaveRequest, editedRevision int32) (Record, error) {
	request = request.normalize()
	return s.runSave(ctx, request, func(tx database.Tx) error {
		stored, err := lockOwnInitiative(ctx, tx, request.AuthorID, request.InitiativeID)
		if err != nil {
			return err
		}
		if isRepeatedUpdate(request, editedRevision, stored) {
			return nil
		}
		if !isEditable(stored.Status) {
			return initiative.ErrInvalidTransition
		}
		if editedRevision != stored.Revision {
			return ErrRevisionConflict
		}
		err = tx.UpdateDraft(ctx, database.UpdateDraftParams{
			ID:             request.InitiativeID,
			TargetType:     request.TargetType,
			MunicipalityID: request.MunicipalityID,
			Title:          request.Title,
			Problem:        request.Problem,
			Solution:       request.Solution,
			Now:            s.Clock.Now(),
		})
		if err != nil {
			return fmt.Errorf("update draft %s: %w", request.InitiativeID, err)
		}
		if request.IsSubmission {
			return s.requestReview(ctx, tx, stored.Status, request)
		}
		return nil
	})
}

// DeleteDraft deletes an initiative with its review history, of which the audit log keeps who rejected it and when.
// Only the author may call it.
// It refuses with not_found, and invalid_transition unless the initiative is a draft or rejected.
func (s *Service) DeleteDraft(ctx context.Context, authorID, initiativeID uuid.UUID) error {
	return s.DB.RunTransaction(ctx, func(tx database.Tx) error {
		stored, err := lockOwnInitiative(ctx, tx, authorID, initiativeID)
		if err != nil {
			return err
		}
		if !isEditable(stored.Status) {
			return initiative.ErrInvalidTransition
		}
		if err := tx.DeleteDraft(ctx, initiativeID); err != nil {
			return fmt.Errorf("delete draft %s: %w", initiativeID, err)
		}
		return nil
	})
}

// isEditable reports whether the author may change or delete an initiative: whenever they may submit it.
func isEditable(status initiative.Status) bool {
	return initiative.CheckTransition(status, initiative.InReview, initiative.RoleAuthor) == nil
}

// isRepeatedUpdate reports whether stored is what request has already produced from editedRevision.
func isRepeatedUpdate(request SaveRequest, editedRevision int32, stored database.Initiative) bool {
	isSubmitted := !isEditable(stored.Status)
	return stored.Revision-1 == editedRevision && request.hasSameContent(stored) && request.IsSubmission == isSubmitted
}

// runSave validates request, and runs write in a transaction. It reads the result in the same
// transaction, so that the revision in the response is the one that this request produced.
func (s *Service) runSave(ctx context.Context, request SaveRequest, write func(tx database.Tx) error) (record Record, err error) {
	if err := request.validate(); err != nil {
		return Record{}, err
	}
	err = s.DB.RunTransaction(ctx, func(tx database.Tx) error {
		if err := write(tx); err != nil {
			return err
		}
		record, err = GetRecord(ctx, tx.Queries, request.InitiativeID)
		return err
	})
	if database.IsViolation(err, "initiatives_municipality_id_fkey") {
		return Record{}, refusal.NewFieldError("municipality_id", "municipality_required")
	}
	return record, err
}

func (s *Service) insertUnlessExists(ctx context.Context, tx database.Tx, request SaveRequest) error {
	// The lock keeps concurrent requests of one author from passing the limit together.
	if err := tx.LockAuthor(ctx, request.AuthorID); err != nil {
		return fmt.Errorf("lock author %s: %w", request.AuthorID, err)
	}
	unpublishedCount, err := tx.CountUnpublishedInitiatives(ctx, request.AuthorID)
	if err != nil {
		return fmt.Errorf("count unpublished initiatives of author %s: %w", request.AuthorID, err)
	}
	insertedCount, err := tx.CreateDraft(ctx, database.CreateDraftParams{
		ID:             request.InitiativeID,
		AuthorID:       request.AuthorID,
		TargetType:     request.TargetType,
		MunicipalityID: request.MunicipalityID,
		Title:          request.Title,
		Problem:        request.Problem,
		Solution:       request.Solution,
		Now:            s.Clock.Now(),
	})
	if err != nil {
		return fmt.Errorf("insert draft %s: %w", request.InitiativeID, err)
	}
	if insertedCount > 0 && unpublishedCount >= MaxUnpublishedCount {
		return ErrDraftLimitReached
	}
	return nil
}

func (s *Service) requestReview(ctx context.Context, tx database.Tx, source initiative.Status, request SaveRequest) error {
	event := initiative.Event{InitiativeID: request.InitiativeID, ActorID: &request.AuthorID}
	if request.Reply != "" {
		event.Note = &request.Reply
	}
	return s.Initiatives.ApplyTransition(ctx, tx, initiative.Transition{
		Event:  event,
		Source: source,
		Target: initiative.InReview,
		Role:   initiative.RoleAuthor,
	})
}

// lockOwnInitiative refuses another author's initiative with not_found, as if it did not exist.
func lockOwnInitiative(ctx context.Context, tx database.Tx, authorID, initiativeID uuid.UUID) (database.Initiative, error) {
	stored, err := tx.LockInitiative(ctx, initiativeID)
	if err != nil {
		return database.Initiative{}, fmt.Errorf("lock initiative %s: %w", initiativeID, database.RefuseIfNoRows(err))
	}
	if !isAuthor(stored.AuthorID, authorID) {
		return database.Initiative{}, refusal.ErrNotFound
	}
	return stored, nil
}

func isAuthor(authorID *uuid.UUID, userID uuid.UUID) bool {
	return authorID != nil && *authorID == userID
}
