package identity_test

import (
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/identitytest"
	"rosini.lv/server/internal/identity"
	"rosini.lv/server/internal/identity/seb"
)

// startBankFlow starts an identification with a provider that takes a form.
func startBankFlow(t *testing.T, clientID string) (*apitest.Server, *identitytest.Flow) {
	server := apitest.NewServer(t, identitytest.WithProviders(map[identity.Method]identity.Provider{
		identity.MethodSEB: seb.Provider{URL: "http://127.0.0.1/unused", ClientID: clientID},
	}))
	return server, identitytest.StartFlow(t, server, identity.MethodSEB)
}

func TestCreateIdentitySession_ExpiresInTenMinutes(t *testing.T) {
	flow := startFlow(t, apitest.NewServer(t))

	assert.Equal(t, apitest.StartTime.Add(10*time.Minute), flow.ExpiresAt)
}

func TestCreateIdentitySession_ChecksReturnURLAgainstAllowlist(t *testing.T) {
	server := apitest.NewServer(t, apitest.WithSetting("IDENTITY_RETURN_URLS", "rosini://identity,https://app.example,https://web.example/return"))
	for returnURL, expectedStatusCode := range map[string]int{
		"rosini://identity":                 http.StatusCreated,
		"https://app.example/any/path":      http.StatusCreated,
		"https://web.example/return":        http.StatusCreated,
		"https://web.example/other":         http.StatusUnprocessableEntity,
		"https://app.example.other.example": http.StatusUnprocessableEntity,
		"https://app.example@other.example": http.StatusUnprocessableEntity,
		"http://app.example":                http.StatusUnprocessableEntity,
		"other://identity":                  http.StatusUnprocessableEntity,
		"rosini://identity?next=1":          http.StatusUnprocessableEntity,
		"rosini://identity#":                http.StatusUnprocessableEntity,
		"":                                  http.StatusUnprocessableEntity,
	} {
		response := server.NewVisitor().Post("/identity/sessions", apitest.JSON{
			"method":         identity.MethodEParaksts,
			"code_challenge": "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM",
			"return_url":     returnURL,
		})

		assert.Equal(t, expectedStatusCode, response.StatusCode, "return_url %q", returnURL)
	}
}

// countingBank counts its requests, each of which costs a real bank's adapter an RSA signature.
type countingBank struct {
	seb.Provider
	requestCount atomic.Int32
}

func (b *countingBank) BuildRequest(attempt identity.Attempt, now time.Time) (identity.Request, error) {
	b.requestCount.Add(1)
	return b.Provider.BuildRequest(attempt, now)
}

func TestBankIdentification_BuildsOneRequest(t *testing.T) {
	bank := &countingBank{}
	server := apitest.NewServer(t, identitytest.WithProviders(map[identity.Method]identity.Provider{identity.MethodSEB: bank}))

	flow := identitytest.StartFlow(t, server, identity.MethodSEB)
	flow.Browser.Get(flow.ProviderURL)

	assert.EqualValues(t, 1, bank.requestCount.Load())
}

func TestFormPage_SetsCookieForCrossSitePost(t *testing.T) {
	_, flow := startBankFlow(t, "ROSINI")

	cookie, err := http.ParseSetCookie(flow.Browser.Get(flow.ProviderURL).Header.Get("Set-Cookie"))

	require.NoError(t, err)
	assert.Equal(t, http.SameSiteNoneMode, cookie.SameSite)
	assert.True(t, cookie.Secure)
	assert.True(t, cookie.HttpOnly)
}

func TestFormPage_NamesBankInLanguageOfIdentitySession(t *testing.T) {
	_, flow := startBankFlow(t, "ROSINI")

	assert.Contains(t, flow.Browser.Get(flow.ProviderURL).Body, "<h1>Opening SEB</h1>")
}

func TestFormPage_EscapesFieldValues(t *testing.T) {
	_, flow := startBankFlow(t, `"><b>`)

	assert.Contains(t, flow.Browser.Get(flow.ProviderURL).Body, `value="&#34;&gt;&lt;b&gt;"`)
}

func TestFormPage_ReturnsToAppAfterExpiry(t *testing.T) {
	server, flow := startBankFlow(t, "ROSINI")
	server.Clock.AdvanceBy(10 * time.Minute)

	flow.Browser.Get(flow.ProviderURL).AssertReturnError(t, "session_expired")
}

func TestFormPage_ShowsNoticeWhenThereIsNoForm(t *testing.T) {
	server := apitest.NewServer(t)
	redirectFlow := startFlow(t, server)

	for _, id := range []string{uuid.NewString(), "not-a-uuid", redirectFlow.ID.String()} {
		response := server.NewVisitor().Get("/identity/sessions/" + id + "/form").RequireStatus(http.StatusBadRequest)

		assert.Contains(t, string(response.Body), "This identification is no longer valid")
	}
}
