package eparaksts_test

import (
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/identitytest"
	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/identity"
	"rosini.lv/server/internal/identity/eparaksts"
	"rosini.lv/server/internal/identity/providers"
)

var attempt = identity.Attempt{Nonce: "NONCE", CallbackURL: "http://127.0.0.1/identity/callback/esign", Language: database.LanguageLv}

func newAdapter(provider *testProvider) eparaksts.Provider {
	return eparaksts.Provider{URL: provider.URL, ClientID: clientID, ClientSecret: clientSecret}
}

func startServer(t *testing.T, provider *testProvider, options ...apitest.Option) *apitest.Server {
	loaded, err := providers.Load(map[string]string{
		"EPARAKSTS_URL":           provider.URL,
		"EPARAKSTS_CLIENT_ID":     clientID,
		"EPARAKSTS_CLIENT_SECRET": clientSecret,
	})
	require.NoError(t, err)
	return apitest.NewServer(t, append(options, identitytest.WithProviders(loaded))...)
}

func verifyCode(t *testing.T, adapter eparaksts.Provider, code string) error {
	_, err := adapter.VerifyResponse(t.Context(), attempt, url.Values{"state": {attempt.Nonce}, "code": {code}}, apitest.StartTime)
	return err
}

func TestFlow_IdentifiesPersonWithDiacritics(t *testing.T) {
	flow := identitytest.StartFlow(t, startServer(t, startTestProvider(t)), identity.MethodEParaksts)

	grant := flow.RequireGrant(flow.OpenProviderURL())

	assert.Equal(t, "Žanete Ķēniņa-Ābola", grant.User.FullName)
}

func TestFlow_SpansEndOfSummerTime(t *testing.T) {
	server := startServer(t, startTestProvider(t))
	server.Clock.FreezeAt(time.Date(2027, time.October, 31, 0, 59, 0, 0, time.UTC))
	flow := identitytest.StartFlow(t, server, identity.MethodEParaksts)
	server.Clock.AdvanceBy(2 * time.Minute)

	assert.NotEmpty(t, flow.RequireGrant(flow.OpenProviderURL()).Token)
}

func TestFlow_ReportsCancellation(t *testing.T) {
	provider := startTestProvider(t)
	provider.authorizationError = "access_denied"

	page := identitytest.StartFlow(t, startServer(t, provider), identity.MethodEParaksts).OpenProviderURL()

	page.AssertReturnError(t, "cancelled")
}

func TestFlow_RejectsRepeatedCallback(t *testing.T) {
	provider := startTestProvider(t)
	flow := identitytest.StartFlow(t, startServer(t, provider), identity.MethodEParaksts)
	flow.RequireGrant(flow.OpenProviderURL())

	flow.Browser.Get(provider.lastCallbackURL).AssertReturnError(t, "failed")
}

func TestFlow_RejectsForeignPersonAndLogsOnlyCause(t *testing.T) {
	provider := startTestProvider(t)
	provider.userInfo["serial_number"] = "PNOEE-38001085718"
	var log identitytest.Log
	server := startServer(t, provider, identitytest.WithLog(&log))

	identitytest.StartFlow(t, server, identity.MethodEParaksts).OpenProviderURL().AssertReturnError(t, "failed")

	assert.Contains(t, log.String(), "serial_number does not start with PNOLV-")
	log.AssertOmits(t, "38001085718", "ŽANETE", "ĶĒNIŅA", accessToken)
}

func TestFlow_FailsWhenProviderHangs(t *testing.T) {
	provider := startTestProvider(t)
	provider.isHanging = true
	server := startServer(t, provider)
	server.Services.Identity.ProviderTimeout = 50 * time.Millisecond

	identitytest.StartFlow(t, server, identity.MethodEParaksts).OpenProviderURL().AssertReturnError(t, "failed")

	assert.Equal(t, "failed", apitest.QueryValue[string](server, "SELECT state::text FROM identity_sessions"))
}

func TestBuildRequest_ForcesNewLoginInChosenLanguageAndFlow(t *testing.T) {
	adapter := newAdapter(startTestProvider(t))
	adapter.ACRValues = "urn:eparaksts:authentication:flow:mobileid"

	request, err := adapter.BuildRequest(attempt, apitest.StartTime)

	require.NoError(t, err)
	parsed, err := url.Parse(request.URL)
	require.NoError(t, err)
	assert.Subset(t, parsed.Query(), url.Values{"prompt": {"login"}, "ui_locales": {"lv"}, "acr_values": {adapter.ACRValues}})
}

func TestVerifyResponse_RejectsInvalidCallback(t *testing.T) {
	adapter := newAdapter(startTestProvider(t))
	for query, expectedError := range map[string]string{
		"state=OTHER&code=1":              "state is not the nonce of the identity session",
		"state=NONCE":                     "callback has neither code nor error",
		"state=NONCE&error=server_error":  "authorization failed with error server_error",
		"state=NONCE&error=290200-20017":  "authorization failed with error (unrecognized)",
		"state=NONCE&code=never-issued-1": "exchange code: status 400 with error invalid_grant",
	} {
		t.Run(query, func(t *testing.T) {
			values, err := url.ParseQuery(query)
			require.NoError(t, err)

			_, err = adapter.VerifyResponse(t.Context(), attempt, values, apitest.StartTime)

			assert.EqualError(t, err, expectedError)
		})
	}
}

func TestVerifyResponse_RejectsReplayedCode(t *testing.T) {
	provider := startTestProvider(t)
	code := provider.issueCode(attempt.CallbackURL)
	require.NoError(t, verifyCode(t, newAdapter(provider), code))

	assert.ErrorContains(t, verifyCode(t, newAdapter(provider), code), "invalid_grant")
}

func TestVerifyResponse_RejectsCodeOfAnotherRecipient(t *testing.T) {
	provider := startTestProvider(t)

	err := verifyCode(t, newAdapter(provider), provider.issueCode("http://127.0.0.1/other-client"))

	assert.ErrorContains(t, err, "invalid_grant")
}

func TestVerifyResponse_ReportsWrongClientSecret(t *testing.T) {
	provider := startTestProvider(t)
	adapter := newAdapter(provider)
	adapter.ClientSecret = "wrong"

	err := verifyCode(t, adapter, provider.issueCode(attempt.CallbackURL))

	assert.EqualError(t, err, "exchange code: status 401 with error invalid_client")
}

func TestVerifyResponse_ReportsRefusedUserInfoRequest(t *testing.T) {
	provider := startTestProvider(t)
	provider.userInfo = nil

	err := verifyCode(t, newAdapter(provider), provider.issueCode(attempt.CallbackURL))

	assert.EqualError(t, err, "fetch user info: status 401, expected 200")
}

func FuzzVerifyResponse(f *testing.F) {
	adapter := newAdapter(startTestProvider(f))
	for _, query := range []string{"", "state=NONCE&code=1", "state=NONCE&code=%00%FF%0D%0A", "state=NONCE&error=", "state=%FF;code"} {
		f.Add(query)
	}
	f.Fuzz(func(t *testing.T, query string) {
		values, _ := url.ParseQuery(query)
		adapter.ReadNonce(values)

		_, err := adapter.VerifyResponse(t.Context(), attempt, values, apitest.StartTime)

		assert.Error(t, err, "the provider has issued no code")
	})
}
