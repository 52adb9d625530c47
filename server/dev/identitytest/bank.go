package identitytest

import (
	"html/template"
	"net/http"
	"net/http/httptest"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/identity"
	"rosini.lv/server/internal/identity/providers"
)

const (
	// ClientID is our id at every test bank.
	ClientID = "ROSINI"
	// unusedURL is a provider or callback URL for a test that sends no request.
	unusedURL = "http://127.0.0.1/unused"
)

var responsePageTemplate = template.Must(template.New("response").Parse(`<form method="post" action="{{.URL}}">
{{range $name, $values := .Form}}<input type="hidden" name="{{$name}}" value="{{index $values 0}}">{{end}}
</form>`))

// Statement is what a test bank signs.
type Statement struct {
	// PersonalCode has a hyphen.
	PersonalCode, GivenName, Surname string
	Time                             time.Time
	Signer                           KeyPair
	// Overrides replaces fields of the response before it is signed.
	Overrides map[string]string
}

// NewStatement returns a statement that is valid at apitest.StartTime.
func NewStatement() Statement {
	return Statement{
		PersonalCode: "290200-20017",
		GivenName:    "ŽANETE",
		Surname:      "ĶĒNIŅA-ĀBOLA",
		Time:         apitest.StartTime,
		Signer:       GetBankKeyPair(),
	}
}

// ApplyOverrides sets the overridden fields in response.
func (s Statement) ApplyOverrides(response url.Values) {
	for field, value := range s.Overrides {
		response.Set(field, value)
	}
}

// Protocol is a bank's side of an identification. Its functions also run outside the test's goroutine.
type Protocol struct {
	Method        identity.Method
	SettingPrefix string
	// CheckRequest fails the test unless the bank accepts request, made in English at apitest.StartTime.
	CheckRequest func(t testing.TB, request url.Values, callbackURL string)
	// BuildResponse returns the signed response to request.
	BuildResponse func(t testing.TB, request url.Values, statement Statement) url.Values
}

func (p Protocol) loadProviders(t testing.TB, bankURL string) map[identity.Method]identity.Provider {
	t.Helper()
	loaded, err := providers.Load(BuildBankSettings(t, p.SettingPrefix, bankURL))
	require.NoError(t, err)
	return loaded
}

// Exchange is a request and its response, for a test of the adapter alone.
type Exchange struct {
	Provider identity.Provider
	Attempt  identity.Attempt
	Response url.Values
}

// BuildExchange has the bank answer a request of the adapter with statement.
func (p Protocol) BuildExchange(t testing.TB, statement Statement) Exchange {
	t.Helper()
	provider := p.loadProviders(t, unusedURL)[p.Method]
	attempt := identity.Attempt{Nonce: provider.GenerateNonce(), CallbackURL: unusedURL, Language: database.LanguageLv}
	request, err := provider.BuildRequest(attempt, statement.Time)
	require.NoError(t, err)
	return Exchange{Provider: provider, Attempt: attempt, Response: p.BuildResponse(t, request.Form, statement)}
}

// VerifyAt passes the response to the adapter.
func (e Exchange) VerifyAt(t testing.TB, now time.Time) (identity.Assertion, error) {
	return e.Provider.VerifyResponse(t.Context(), e.Attempt, e.Response, now)
}

// VerifyWithOverrides passes the adapter a current response that the bank signed with the overridden fields.
func (p Protocol) VerifyWithOverrides(t testing.TB, overrides map[string]string) (identity.Assertion, error) {
	t.Helper()
	statement := NewStatement()
	statement.Overrides = overrides
	return p.BuildExchange(t, statement).VerifyAt(t, statement.Time)
}

// Bank is a test bank on loopback, with a Rosini server that is configured for it.
type Bank struct {
	Server *apitest.Server
	Log    Log
	// Statement is signed for every request.
	Statement Statement
	// LastResponse answered the last request.
	LastResponse url.Values
}

// StartBank starts both servers, which stop when the test ends.
func (p Protocol) StartBank(t testing.TB) *Bank {
	t.Helper()
	bank := &Bank{Statement: NewStatement()}
	bankServer := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		callbackURL := bank.Server.URL + "/identity/callback/" + string(p.Method)
		assert.NoError(t, r.ParseForm())
		p.CheckRequest(t, r.PostForm, callbackURL)
		bank.LastResponse = p.BuildResponse(t, r.PostForm, bank.Statement)
		assert.NoError(t, responsePageTemplate.Execute(w, identity.Request{URL: callbackURL, Form: bank.LastResponse}))
	}))
	t.Cleanup(bankServer.Close)
	bank.Server = apitest.NewServer(t, WithProviders(p.loadProviders(t, bankServer.URL)), WithLog(&bank.Log))
	return bank
}
