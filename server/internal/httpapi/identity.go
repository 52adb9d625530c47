package httpapi

import (
	"context"

	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/identity"
)

// CreateIdentitySession implements POST /identity/sessions.
func (h *Handlers) CreateIdentitySession(ctx context.Context, request CreateIdentitySessionRequestObject) (CreateIdentitySessionResponseObject, error) {
	started, err := h.Identity.StartIdentification(ctx, identity.StartRequest{
		Method:        identity.Method(request.Body.Method),
		CodeChallenge: request.Body.CodeChallenge,
		ReturnURL:     request.Body.ReturnURL,
		Language:      database.Language(getLanguage(ctx)),
		PublicURL:     getPublicURL(ctx),
	})
	if err != nil {
		return nil, err
	}
	return CreateIdentitySession201JSONResponse{ID: started.ID, ProviderURL: started.ProviderURL, ExpiresAt: started.ExpiresAt}, nil
}

// ExchangeAuthorizationCode implements POST /identity/sessions/{id}/token.
func (h *Handlers) ExchangeAuthorizationCode(ctx context.Context, request ExchangeAuthorizationCodeRequestObject) (ExchangeAuthorizationCodeResponseObject, error) {
	token, err := h.Identity.ExchangeCode(ctx, request.ID, request.Body.AuthorizationCode, request.Body.CodeVerifier)
	if err != nil {
		return nil, err
	}
	session, err := h.Identity.AuthenticateToken(ctx, token)
	if err != nil {
		return nil, err
	}
	return ExchangeAuthorizationCode200JSONResponse{Token: token, User: convertUser(session)}, nil
}

// DeleteSession implements DELETE /session.
func (h *Handlers) DeleteSession(ctx context.Context, _ DeleteSessionRequestObject) (DeleteSessionResponseObject, error) {
	if err := h.Identity.RevokeSession(ctx, getSession(ctx)); err != nil {
		return nil, err
	}
	return DeleteSession204Response{}, nil
}
