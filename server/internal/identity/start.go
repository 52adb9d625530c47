package identity

import (
	"context"
	"fmt"
	"net/url"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/refusal"
)

// StartRequest asks for an identification.
type StartRequest struct {
	Method        Method
	CodeChallenge string
	ReturnURL     string
	Language      database.Language
	// PublicURL is the server's address, as the person's browser reaches it.
	PublicURL string
}

// StartedIdentification tells the app where to send the person.
type StartedIdentification struct {
	ID          uuid.UUID
	ProviderURL string
	ExpiresAt   time.Time
}

// StartIdentification creates an identity session. Anyone may call it.
// It refuses with validation_failed if the method has no provider or the return URL is not allowed.
func (s *Service) StartIdentification(ctx context.Context, request StartRequest) (StartedIdentification, error) {
	provider, isOffered := s.Providers[request.Method]
	if !isOffered {
		return StartedIdentification{}, refusal.NewFieldError("method", "method_not_offered")
	}
	if !isReturnURLAllowed(request.ReturnURL, s.AllowedReturnURLs) {
		return StartedIdentification{}, refusal.NewFieldError("return_url", "return_url_not_allowed")
	}

	now := s.Clock.Now()
	identitySession, err := s.DB.CreateIdentitySession(ctx, database.CreateIdentitySessionParams{
		Method:        request.Method,
		Nonce:         provider.GenerateNonce(),
		CodeChallenge: request.CodeChallenge,
		ReturnURL:     request.ReturnURL,
		Language:      request.Language,
		Now:           now,
	})
	if err != nil {
		return StartedIdentification{}, fmt.Errorf("create identity session: %w", err)
	}
	started := StartedIdentification{ID: identitySession.ID, ExpiresAt: getExpiryTime(identitySession)}
	if provider.UsesForm() {
		// An in-app browser can only open a URL, so a page of ours builds and posts the form.
		started.ProviderURL = request.PublicURL + "/identity/sessions/" + identitySession.ID.String() + "/form"
		return started, nil
	}
	providerRequest, err := provider.BuildRequest(buildAttempt(identitySession, request.PublicURL), now)
	if err != nil {
		return StartedIdentification{}, fmt.Errorf("build %s request: %w", request.Method, err)
	}
	started.ProviderURL = providerRequest.URL
	return started, nil
}

func buildAttempt(identitySession database.IdentitySession, publicURL string) Attempt {
	return Attempt{
		Nonce:       identitySession.Nonce,
		CallbackURL: publicURL + "/identity/callback/" + string(identitySession.Method),
		Language:    identitySession.Language,
	}
}

func getExpiryTime(identitySession database.IdentitySession) time.Time {
	return identitySession.CreatedAt.Add(IdentitySessionLifetime)
}

func isReturnURLAllowed(returnURL string, allowedURLs []string) bool {
	parsed, err := url.Parse(returnURL)
	if err != nil || parsed.User != nil || strings.ContainsAny(returnURL, "?#") {
		return false
	}
	origin := parsed.Scheme + "://" + parsed.Host
	return slices.Contains(allowedURLs, returnURL) || slices.Contains(allowedURLs, origin)
}
