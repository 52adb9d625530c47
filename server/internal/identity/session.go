package identity

import (
	"context"
	"crypto/subtle"
	"encoding/base64"
	"fmt"
	"time"

	"github.com/google/uuid"

	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/refusal"
)

// Session is a valid token: the identification that issued it, and its user.
type Session struct {
	database.Session
	User database.User
}

// IsModerator reports whether the user has the moderator role.
func (s Session) IsModerator() bool {
	return s.User.Role == database.UserRoleModerator
}

// GetSigningWindowEnd returns the time from which the token can no longer sign.
func (s Session) GetSigningWindowEnd() time.Time {
	return s.IdentifiedAt.Add(SigningWindow)
}

// CheckSigningWindow refuses with session_expired unless the token's own identification is recent.
func (s Session) CheckSigningWindow(now time.Time) error {
	if !now.Before(s.GetSigningWindowEnd()) {
		return ErrSessionExpired
	}
	return nil
}

// getExpiryTime depends on the current role, so that granting the role also shortens existing tokens.
func (s Session) getExpiryTime() time.Time {
	if s.IsModerator() {
		return s.IdentifiedAt.Add(moderatorTokenLifetime)
	}
	return s.IdentifiedAt.Add(citizenTokenLifetime)
}

// ExchangeCode issues a token for a confirmed identity session, once. It needs both the authorization code
// from the return link and the PKCE verifier of the device that started the identification.
// It refuses with not_found, session_expired or identification_failed.
func (s *Service) ExchangeCode(
	ctx context.Context, identitySessionID uuid.UUID, authorizationCode, codeVerifier string,
) (token string, err error) {
	token = generateSecret()
	err = s.DB.RunTransaction(ctx, func(tx database.Tx) error {
		identitySession, err := tx.LockIdentitySession(ctx, identitySessionID)
		if err != nil {
			return fmt.Errorf("lock identity session %s: %w", identitySessionID, database.RefuseIfNoRows(err))
		}
		if err := checkExchange(identitySession, authorizationCode, codeVerifier, s.Clock.Now()); err != nil {
			return err
		}
		if err := tx.ConsumeAuthorizationCode(ctx, identitySessionID); err != nil {
			return fmt.Errorf("consume authorization code of %s: %w", identitySessionID, err)
		}
		return tx.CreateSession(ctx, database.CreateSessionParams{
			TokenDigest:        digestSecret(token),
			UserID:             *identitySession.UserID,
			Method:             identitySession.Method,
			IdentifiedAt:       *identitySession.ConfirmedAt,
			SealedPersonalCode: identitySession.SealedPersonalCode,
		})
	})
	return token, err
}

func checkExchange(identitySession database.IdentitySession, authorizationCode, codeVerifier string, now time.Time) error {
	if !now.Before(getExpiryTime(identitySession)) {
		return ErrSessionExpired
	}
	isCodeValid := subtle.ConstantTimeCompare(digestSecret(authorizationCode), identitySession.AuthorizationCodeDigest) == 1
	isVerifierValid := base64.RawURLEncoding.EncodeToString(digestSecret(codeVerifier)) == identitySession.CodeChallenge
	if !isCodeValid || !isVerifierValid {
		return ErrIdentificationFailed
	}
	return nil
}

// AuthenticateToken returns the session of token. It refuses an unknown or expired token with unauthenticated.
func (s *Service) AuthenticateToken(ctx context.Context, token string) (Session, error) {
	row, err := s.DB.GetSessionWithUser(ctx, digestSecret(token))
	if database.IsNoRows(err) {
		return Session{}, refusal.ErrUnauthenticated
	}
	if err != nil {
		return Session{}, fmt.Errorf("get session: %w", err)
	}
	session := Session{Session: row.Session, User: row.User}
	if !s.Clock.Now().Before(session.getExpiryTime()) {
		return Session{}, refusal.ErrUnauthenticated
	}
	return session, nil
}

// RevokeSession makes the token of session unknown.
func (s *Service) RevokeSession(ctx context.Context, session Session) error {
	if err := s.DB.DeleteSession(ctx, session.TokenDigest); err != nil {
		return fmt.Errorf("delete session of user %s: %w", session.UserID, err)
	}
	return nil
}
