package identity

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net/url"
	"regexp"
	"time"

	"github.com/google/uuid"

	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/refusal"
)

var (
	errIdentitySessionEnded = errors.New("identity session has already received a response")
	errResponseReplayed     = errors.New("response was already accepted for another identity session")
)

// noncePattern covers the nonces of all providers, and keeps NUL and invalid UTF-8 from PostgreSQL.
var noncePattern = regexp.MustCompile(`^[0-9A-Za-z-]{1,64}$`)

// Callback is a provider's response, as the person's browser delivers it.
type Callback struct {
	Method Method
	Values url.Values
	// CookieNonce is the nonce that the form page stored in this browser. It applies if Values carry none.
	CookieNonce string
	PublicURL   string
}

// HandleCallback ends the identity session that callback answers, and returns the link back to the app,
// with an authorization_code or an error. It refuses with not_found if there is no such identity session.
func (s *Service) HandleCallback(ctx context.Context, callback Callback) (returnLink string, err error) {
	identitySession, err := s.findIdentitySession(ctx, callback)
	if err != nil {
		return "", err
	}

	authorizationCode, failure := s.confirmIdentity(ctx, identitySession, callback)
	if failure == nil {
		return identitySession.ReturnURL + "?authorization_code=" + authorizationCode, nil
	}

	s.Logger.WarnContext(ctx, "identification not confirmed", "method", callback.Method, "cause", failure)
	state, _ := classifyFailure(failure)
	if err := s.DB.EndIdentitySession(ctx, database.EndIdentitySessionParams{ID: identitySession.ID, State: state}); err != nil {
		return "", fmt.Errorf("end identity session %s: %w", identitySession.ID, err)
	}
	return buildErrorLink(identitySession, failure), nil
}

func (s *Service) findIdentitySession(ctx context.Context, callback Callback) (database.IdentitySession, error) {
	provider, isOffered := s.Providers[callback.Method]
	if !isOffered {
		return database.IdentitySession{}, refusal.ErrNotFound
	}
	nonce := cmp.Or(provider.ReadNonce(callback.Values), callback.CookieNonce)
	if !noncePattern.MatchString(nonce) {
		return database.IdentitySession{}, fmt.Errorf("nonce is missing or malformed: %w", refusal.ErrNotFound)
	}
	identitySession, err := s.DB.GetIdentitySessionByNonce(ctx, nonce)
	if err != nil {
		return database.IdentitySession{}, fmt.Errorf("get identity session by nonce: %w", database.RefuseIfNoRows(err))
	}
	return identitySession, nil
}

// checkAwaitsResponse fails if identitySession has expired or ended.
func checkAwaitsResponse(identitySession database.IdentitySession, now time.Time) error {
	if !now.Before(getExpiryTime(identitySession)) {
		return ErrSessionExpired
	}
	if identitySession.State != database.IdentitySessionStateStarted {
		return errIdentitySessionEnded
	}
	return nil
}

func buildErrorLink(identitySession database.IdentitySession, failure error) string {
	_, errorCode := classifyFailure(failure)
	return identitySession.ReturnURL + "?error=" + errorCode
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
	if identitySession.Method != callback.Method {
		return "", fmt.Errorf("identity session was started for method %s", identitySession.Method)
	}
	if err := checkAwaitsResponse(identitySession, now); err != nil {
		return "", err
	}

	providerCtx, cancel := context.WithTimeout(ctx, cmp.Or(s.ProviderTimeout, DefaultProviderTimeout))
	defer cancel()
	attempt := buildAttempt(identitySession, callback.PublicURL)
	assertion, err := s.Providers[callback.Method].VerifyResponse(providerCtx, attempt, callback.Values, now)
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
			ResponseDigest:          s.HashKey.hashResponseDigest(assertion.ResponseDigest),
			Now:                     s.Clock.Now(),
		})
		if database.IsViolation(err, "identity_sessions_response_digest_unique") {
			return errResponseReplayed
		}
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
	fullName := ConvertToOrdinaryCase(assertion.FullName)
	return tx.UpsertIdentifiedUser(ctx, database.UpsertIdentifiedUserParams{
		PersonalCodeHash: s.HashKey.HashPersonalCode(assertion.PersonalCode),
		FullName:         fullName,
		BirthDate:        assertion.PersonalCode.GetBirthDate(),
		IsCitizen:        assertion.IsCitizen,
		MunicipalityID:   assertion.MunicipalityID,
		DisplayName:      BuildDisplayName(fullName),
		Language:         identitySession.Language,
		IDMethod:         identitySession.Method,
		Now:              s.Clock.Now(),
	})
}
