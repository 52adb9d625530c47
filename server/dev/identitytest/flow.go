package identitytest

import (
	"net/http"
	"net/url"
	"testing"

	"golang.org/x/oauth2"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/internal/httpapi"
	"rosini.lv/server/internal/identity"
)

// ReturnURL is where an identification returns to the app.
const ReturnURL = "rosini://identity"

// Flow is one identification, as the app and its in-app browser see it.
type Flow struct {
	httpapi.IdentitySession
	Browser      *Browser
	CodeVerifier string
	CallbackURL  string

	visitor *apitest.Client
}

// StartFlow creates an identity session, in English, with a new browser.
func StartFlow(t testing.TB, server *apitest.Server, method identity.Method) *Flow {
	t.Helper()
	flow := &Flow{
		Browser:      NewBrowser(t),
		CodeVerifier: oauth2.GenerateVerifier(),
		CallbackURL:  server.URL + "/identity/callback/" + string(method),
		visitor:      server.NewVisitor(),
	}
	response := flow.visitor.Post("/identity/sessions", apitest.JSON{
		"method":         method,
		"code_challenge": oauth2.S256ChallengeFromVerifier(flow.CodeVerifier),
		"return_url":     ReturnURL,
	})
	flow.IdentitySession = apitest.DecodeBody[httpapi.IdentitySession](response, http.StatusCreated)
	return flow
}

// OpenProviderURL goes through the provider's pages, and returns the last response.
func (f *Flow) OpenProviderURL() Page {
	return f.Browser.SubmitForms(f.Browser.Get(f.ProviderURL))
}

// PostCallback delivers a provider's response from this flow's browser.
func (f *Flow) PostCallback(values url.Values) Page {
	return f.Browser.PostForm(f.CallbackURL, values)
}

// ExchangeCode asks for a token.
func (f *Flow) ExchangeCode(authorizationCode string) apitest.Response {
	return f.visitor.Post("/identity/sessions/"+f.ID.String()+"/token",
		apitest.JSON{"authorization_code": authorizationCode, "code_verifier": f.CodeVerifier})
}

// RequireGrant exchanges the authorization code of page, which must succeed.
func (f *Flow) RequireGrant(page Page) httpapi.TokenGrant {
	return apitest.DecodeBody[httpapi.TokenGrant](f.ExchangeCode(page.GetAuthorizationCode()), http.StatusOK)
}
