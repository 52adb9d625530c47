package identity

import (
	"context"
	"errors"
	"fmt"
	"net/url"

	"github.com/google/uuid"

	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/refusal"
)

var errIdentitySessionEnded = errors.New("identity session has already received a response")

// Callback is a provider's response, as the person's browser delivers it.
type Callback struct {
	Method    Method
	Values    url.Values
	PublicURL string
}

// HandleCallback ends the identity session that callback answers, and returns the link back to the app,
// with an authorization_code or an error. It refuses with not_found if there is no such identity session.
func (s *Service) HandleCallback(ctx context.Context, callback Callback) (returnLink string, err error) {
	provider, isOffered := s.Providers[callback.Method]
	if !isOffered {
		return "", refusal.ErrNotFound
	}
	identitySession, err := s.DB.GetIdentitySessionByNonce(ctx, provider.ReadNonce(callback.Values))
	if err != nil {
		return "", fmt.Errorf("get identity session by nonce: %w", database.RefuseIfNoRows(err))
	}

	authorizationCode, failure := s.confirmIdentity(ctx, identitySession, callback)
	if failure == nil {
		return identitySession.ReturnURL + "?authorization_code=" + authorizationCode, nil
	}

	s.Logger.WarnContext(ctx, "identification not confirmed", "method", callback.Method, "cause", failure)
	state, errorCode := classifyFailure(failure)
	if err := s.DB.EndIdentitySession(ctx, database.EndIdentitySessionParams{ID: identitySession.ID, State: state}); err != nil {
		return "", fmt.Errorf("end identity session %s: %w", identitySession.ID, err)
	}
	return identitySession.ReturnURL + "?error=" + errorCode, nil
}

func classifyFailure(failure error) (state database.IdentitySessionState, errorCode string) {
	switch {
	case errors.Is(failure, ErrSessionExpired):
		return database.IdentitySessionStateExpired, "session_expired"
	case errors.Is(failure, ErrCancelled):
		return database.IdentitySessionStateFailed, "cancelled"
	default:
		return database.IdentitySessionStateFailed, "failed"
	}
}

func (s *Service) confirmIdentity(
	ctx context.Context, identitySession database.IdentitySession, callback Callback,
) (authorizationCode string, err error) {
	now := s.Clock.Now()
	switch {
	case identitySession.Method != callback.Method:
		return "", fmt.Errorf("identity session was started for method %s", identitySession.Method)
	case !now.Before(getExpiryTime(identitySession)):
		return "", ErrSessionExpired
	case identitySession.State != database.IdentitySessionStateStarted:
		return "", errIdentitySessionEnded
	}

	attempt := buildAttempt(identitySession, callback.PublicURL)
	assertion, err := s.Providers[callback.Method].VerifyResponse(ctx, attempt, callback.Values, now)
	if err != nil {
		return "", fmt.Errorf("verify response: %w", err)
	}
	return s.storeAssertion(ctx, identitySession, assertion)
}

func (s *Service) storeAssertion(
	ctx context.Context, identitySession database.IdentitySession, assertion Assertion,
) (authorizationCode string, err error) {
	sealedPersonalCode, err := s.HandoverKey.SealPersonalCode(assertion.PersonalCode)
	if err != nil {
		return "", fmt.Errorf("seal personal code: %w", err)
	}
	authorizationCode = generateSecret()

	err = s.DB.RunTransaction(ctx, func(tx database.Tx) error {
		userID, err := s.upsertUser(ctx, tx, identitySession, assertion)
		if err != nil {
			return fmt.Errorf("store user: %w", err)
		}
		confirmedCount, err := tx.ConfirmIdentitySession(ctx, database.ConfirmIdentitySessionParams{
			ID:                      identitySession.ID,
			UserID:                  userID,
			AuthorizationCodeDigest: digestSecret(authorizationCode),
			SealedPersonalCode:      sealedPersonalCode,
			ResponseDigest:          assertion.ResponseDigest,
			Now:                     s.Clock.Now(),
		})
		if err != nil {
			return fmt.Errorf("confirm identity session %s: %w", identitySession.ID, err)
		}
		// Of two concurrent deliveries of one response, only the first finds the state "started".
		if confirmedCount == 0 {
			return errIdentitySessionEnded
		}
		return nil
	})
	return authorizationCode, err
}

func (s *Service) upsertUser(
	ctx context.Context, tx database.Tx, identitySession database.IdentitySession, assertion Assertion,
) (uuid.UUID, error) {
	return tx.UpsertIdentifiedUser(ctx, database.UpsertIdentifiedUserParams{
		PersonalCodeHash: s.HashKey.HashPersonalCode(assertion.PersonalCode),
		FullName:         assertion.FullName,
		BirthDate:        assertion.PersonalCode.GetBirthDate(),
		IsCitizen:        assertion.IsCitizen,
		MunicipalityID:   assertion.MunicipalityID,
		DisplayName:      BuildDisplayName(assertion.FullName),
		Language:         identitySession.Language,
		IDMethod:         identitySession.Method,
		Now:              s.Clock.Now(),
	})
}
