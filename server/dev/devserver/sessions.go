package devserver

import (
	"cmp"
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"net/http/httptest"
	"net/url"

	"golang.org/x/oauth2"

	"rosini.lv/server/dev/fakeidentity"
	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/identity"
	"rosini.lv/server/internal/messages"
)

// IssueToken takes person through a whole identification with the fake provider, and returns the token.
func (s *Server) IssueToken(
	ctx context.Context, person fakeidentity.Person, method identity.Method, language database.Language,
) (string, error) {
	service := s.Services.Identity
	codeVerifier := oauth2.GenerateVerifier()
	started, err := service.StartIdentification(ctx, identity.StartRequest{
		Method:        method,
		CodeChallenge: oauth2.S256ChallengeFromVerifier(codeVerifier),
		ReturnURL:     s.Config.IdentityReturnURLs[0],
		Language:      language,
	})
	if err != nil {
		return "", err
	}
	nonce, err := getQueryValue(started.ProviderURL, "state")
	if err != nil {
		return "", err
	}
	values, err := s.Provider.BuildCallbackValues(nonce, person)
	if err != nil {
		return "", err
	}
	returnLink, err := service.HandleCallback(ctx, identity.Callback{Method: method, Values: values})
	if err != nil {
		return "", err
	}
	authorizationCode, err := getQueryValue(returnLink, "authorization_code")
	if err != nil {
		return "", err
	}
	return service.ExchangeCode(ctx, started.ID, authorizationCode, codeVerifier)
}

func getQueryValue(link, name string) (string, error) {
	parsed, err := url.Parse(link)
	if err != nil || !parsed.Query().Has(name) {
		return "", fmt.Errorf("link %q has no query parameter %s", link, name)
	}
	return parsed.Query().Get(name), nil
}

type sessionRequest struct {
	fakeidentity.Person
	Method identity.Method `json:"method"`
}

// createSession responds as the token exchange does, with the user as GET /me returns it.
func (s *Server) createSession(w http.ResponseWriter, r *http.Request) {
	language := database.Language(messages.MatchLanguage(r.Header.Get("Accept-Language")))
	serveJSON(func(ctx context.Context, request sessionRequest) (map[string]any, error) {
		token, err := s.IssueToken(ctx, request.Person, cmp.Or(request.Method, identity.MethodSwedbank), language)
		if err != nil {
			return nil, err
		}
		profileRequest := httptest.NewRequest(http.MethodGet, "/me", nil)
		profileRequest.Header.Set("Authorization", "Bearer "+token)
		profileResponse := httptest.NewRecorder()
		s.Handler.ServeHTTP(profileResponse, profileRequest)
		return map[string]any{"token": token, "user": json.RawMessage(profileResponse.Body.Bytes())}, nil
	})(w, r)
}
