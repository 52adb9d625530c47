package identity

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/refusal"
)

// FormPage is the content of the page that posts a request to a bank.
type FormPage struct {
	Method  Method
	Attempt Attempt
	Request Request
	// ReturnLink is set in place of the other fields if the identity session has expired or ended.
	ReturnLink string
}

// BuildFormPage signs a new request for an identity session, so that a reloaded page carries the current time.
// It refuses with not_found if there is no such identity session, or its provider takes no form.
func (s *Service) BuildFormPage(ctx context.Context, identitySessionID uuid.UUID, publicURL string) (FormPage, error) {
	identitySession, err := s.DB.GetIdentitySession(ctx, identitySessionID)
	if err != nil {
		return FormPage{}, fmt.Errorf("get identity session %s: %w", identitySessionID, database.RefuseIfNoRows(err))
	}
	provider, isOffered := s.Providers[identitySession.Method]
	if !isOffered || !provider.UsesForm() {
		return FormPage{}, refusal.ErrNotFound
	}
	now := s.Clock.Now()
	if failure := checkAwaitsResponse(identitySession, now); failure != nil {
		return FormPage{ReturnLink: buildErrorLink(identitySession, failure)}, nil
	}

	attempt := buildAttempt(identitySession, publicURL)
	request, err := provider.BuildRequest(attempt, now)
	if err != nil {
		return FormPage{}, fmt.Errorf("build %s request: %w", identitySession.Method, err)
	}
	return FormPage{Method: identitySession.Method, Attempt: attempt, Request: request}, nil
}
