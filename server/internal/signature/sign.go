package signature

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"rosini.lv/server/internal/calendar"
	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/identity"
	"rosini.lv/server/internal/initiative"
	"rosini.lv/server/internal/refusal"
)

// Refusals of signing.
var (
	ErrDuplicate           = refusal.New(refusal.Conflict, "duplicate")
	ErrClosed              = refusal.New(refusal.Conflict, "closed")
	ErrAffirmationRequired = refusal.New(refusal.Forbidden, "affirmation_required")
)

// Created is a new signature, and its initiative's state after it.
type Created struct {
	SignedAt       time.Time
	ReceiptCode    string
	SignatureCount int32
	Status         initiative.Status
}

// signingTerms is what decides whether an initiative can be signed.
type signingTerms struct {
	status         initiative.Status
	deadline       time.Time
	municipalityID *int32
}

// checkSigning returns what the user must affirm to sign at now, or the first refusal that applies.
// With session_expired it returns both, since the affirmations stay the same after a new identification.
func checkSigning(session identity.Session, terms signingTerms, now time.Time) (requiredAffirmations []string, err error) {
	if !initiative.IsOpen(terms.status, terms.deadline, now) {
		return nil, ErrClosed
	}
	requiredAffirmations, err = CheckEligibility(session.User, terms.municipalityID, now)
	if err != nil {
		return nil, err
	}
	return requiredAffirmations, session.CheckSigningWindow(now)
}

// CreateSignature signs an initiative for the user of session, and makes the user follow it.
// It refuses with not_found, duplicate, closed, too_young, not_citizen, not_resident, session_expired
// or affirmation_required.
func (s *Service) CreateSignature(
	ctx context.Context, session identity.Session, initiativeID uuid.UUID, affirmations []string,
) (Created, error) {
	now := s.clock.Now()
	row := database.CreateSignaturesParams{
		InitiativeID:       initiativeID,
		UserID:             session.UserID,
		PersonalCodeHash:   s.hashKey.HashSigner(initiativeID, session.User.PersonalCodeHash),
		SealedPersonalCode: session.SealedPersonalCode,
		Method:             session.Method,
		ReceiptCode:        GenerateReceiptCode(),
		Day:                calendar.GetDate(now),
		Now:                now,
	}

	created, err := s.checkAndInsert(ctx, session, affirmations, row)
	if refused, isRefusal := errors.AsType[*refusal.Error](err); isRefusal && refused.Kind != refusal.Unavailable {
		return Created{}, s.preferDuplicateRefusal(ctx, row, refused)
	}
	return created, err
}

// checkAndInsert checks the signer without the row lock: the municipality never changes, the deadline only
// moves later, and the insert verifies the status.
func (s *Service) checkAndInsert(
	ctx context.Context, session identity.Session, affirmations []string, row database.CreateSignaturesParams,
) (Created, error) {
	terms, err := s.db.GetSigningTerms(ctx, row.InitiativeID)
	if err != nil {
		return Created{}, fmt.Errorf("get signing terms of initiative %s: %w", row.InitiativeID, database.RefuseIfNoRows(err))
	}
	row.ExpectedStatus = terms.Status
	row.Affirmations, err = checkSigning(session, signingTerms{terms.Status, terms.Deadline, terms.MunicipalityID}, row.Now)
	if err != nil {
		return Created{}, err
	}
	for _, required := range row.Affirmations {
		if !slices.Contains(affirmations, required) {
			return Created{}, ErrAffirmationRequired
		}
	}

	created := Created{SignedAt: row.Now, ReceiptCode: row.ReceiptCode, Status: terms.Status}
	created.SignatureCount, err = s.writer.insertSignature(ctx, row)
	if err == nil && created.SignatureCount == 0 {
		err = s.runLockingTransaction(ctx, func(tx database.Tx) (err error) {
			created.SignatureCount, created.Status, err = s.insertUnderLock(ctx, tx, row)
			return err
		})
	}
	if err != nil {
		return Created{}, fmt.Errorf("insert signature of initiative %s: %w", row.InitiativeID, err)
	}
	return created, nil
}

// insertUnderLock handles what a batch does not insert: the signature that reaches the threshold, a concurrent
// change of status, a duplicate, and the rows of a rejected batch. It returns the initiative's new count and status.
func (s *Service) insertUnderLock(ctx context.Context, tx database.Tx, row database.CreateSignaturesParams) (int32, initiative.Status, error) {
	locked, err := tx.LockInitiativeForSigning(ctx, row.InitiativeID)
	if err != nil {
		return 0, "", fmt.Errorf("lock initiative: %w", err)
	}
	if !initiative.IsOpen(locked.Status, locked.Deadline, row.Now) {
		return 0, "", ErrClosed
	}
	row.ExpectedStatus, row.MayReachThreshold = locked.Status, true
	signatureCounts, err := insertRows(ctx, tx.Queries, []database.CreateSignaturesParams{row})
	if err != nil {
		return 0, "", err
	}
	signatureCount := signatureCounts[0]
	if signatureCount == 0 {
		return 0, "", ErrDuplicate
	}
	if locked.Status != initiative.Collecting || signatureCount < locked.Threshold {
		return signatureCount, locked.Status, nil
	}
	return signatureCount, initiative.ThresholdReached, s.initiatives.ApplyTransition(ctx, tx, initiative.Transition{
		Event:  initiative.Event{InitiativeID: row.InitiativeID},
		Source: locked.Status,
		Target: initiative.ThresholdReached,
		Role:   initiative.RoleSystem,
	})
}

// preferDuplicateRefusal replaces refused with duplicate if the person has signed, so that a retry
// reports the existing signature even after the deadline or the signing window has passed.
func (s *Service) preferDuplicateRefusal(ctx context.Context, row database.CreateSignaturesParams, refused error) error {
	signedAt, err := s.db.GetSignatureTime(ctx, database.GetSignatureTimeParams{
		InitiativeID:     row.InitiativeID,
		PersonalCodeHash: row.PersonalCodeHash,
	})
	if database.IsNoRows(err) {
		return refused
	}
	if err != nil {
		return fmt.Errorf("get existing signature of initiative %s: %w", row.InitiativeID, err)
	}
	return &refusal.Error{Kind: ErrDuplicate.Kind, Code: ErrDuplicate.Code, SignedAt: &signedAt}
}
