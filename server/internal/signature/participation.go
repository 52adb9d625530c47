package signature

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/identity"
	"rosini.lv/server/internal/pagination"
	"rosini.lv/server/internal/refusal"
)

// SigningStatus is a user's relation to one initiative.
type SigningStatus struct {
	SignedAt    *time.Time
	ReceiptCode *string
	IsFollowing bool
	IsAuthor    bool
	// RefusalCode is the code with which CreateSignature would refuse, or nil.
	RefusalCode          *string
	RequiredAffirmations []string
}

// Signed is an initiative that a user has signed.
type Signed = database.ListSignedInitiativesRow

// GetSigningStatus reports whether the user of session has signed, follows, and can sign now.
// It refuses an unpublished or unknown initiative with not_found.
func (s *Service) GetSigningStatus(ctx context.Context, session identity.Session, initiativeID uuid.UUID) (SigningStatus, error) {
	row, err := s.db.GetParticipation(ctx, database.GetParticipationParams{
		InitiativeID:     initiativeID,
		UserID:           session.UserID,
		PersonalCodeHash: s.hashKey.HashSigner(initiativeID, session.User.PersonalCodeHash),
	})
	if err != nil {
		return SigningStatus{}, fmt.Errorf("get participation in initiative %s: %w", initiativeID, database.RefuseIfNoRows(err))
	}

	status := SigningStatus{SignedAt: row.SignedAt, ReceiptCode: row.ReceiptCode, IsFollowing: row.IsFollowing, IsAuthor: row.IsAuthor}
	if row.SignedAt != nil {
		status.RefusalCode = &ErrDuplicate.Code
		return status, nil
	}
	summary := row.InitiativeSummary
	status.RequiredAffirmations, err = checkSigning(session, signingTerms{summary.Status, summary.Deadline, summary.MunicipalityID}, s.clock.Now())
	if refused, isRefusal := errors.AsType[*refusal.Error](err); isRefusal {
		status.RefusalCode = &refused.Code
	}
	return status, nil
}

// ListSigned returns a page of the initiatives that the user has signed, latest signature first.
func (s *Service) ListSigned(ctx context.Context, userID uuid.UUID, page pagination.Request) (pagination.Page[Signed], error) {
	bound := page.GetUpperBound()
	rows, err := s.db.ListSignedInitiatives(ctx, database.ListSignedInitiativesParams{
		UserID:     userID,
		BeforeTime: bound.GetTime(),
		BeforeID:   bound.ID,
		RowLimit:   page.GetRowLimit(),
	})
	if err != nil {
		return pagination.Page[Signed]{}, fmt.Errorf("list signatures of user %s: %w", userID, err)
	}
	return pagination.NewPage(page, rows, func(row Signed) pagination.Cursor {
		return pagination.NewTimeCursor(row.SignedAt, row.InitiativeSummary.ID)
	}), nil
}
