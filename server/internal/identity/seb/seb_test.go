package seb_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rosini.lv/server/dev/identitytest"
	"rosini.lv/server/internal/calendar"
	"rosini.lv/server/internal/identity"
)

var protocol = identitytest.Protocol{
	Method:        identity.MethodSEB,
	SettingPrefix: "SEB_",
	CheckRequest:  checkRequest,
	BuildResponse: buildResponse,
}

func checkRequest(t testing.TB, request url.Values, _ string) {
	assert.Equal(t, url.Values{"IB_SND_ID": {identitytest.ClientID}, "IB_SERVICE": {"0005"}, "IB_LANG": {"ENG"}}, request)
}

func buildResponse(t testing.TB, _ url.Values, statement identitytest.Statement) url.Values {
	localTime := statement.Time.In(calendar.Riga)
	response := url.Values{
		"IB_SND_ID":    {"SEBUB"},
		"IB_SERVICE":   {"0001"},
		"IB_REC_ID":    {identitytest.ClientID},
		"IB_USER":      {statement.PersonalCode},
		"IB_DATE":      {localTime.Format("02.01.2006")},
		"IB_TIME":      {localTime.Format("15:04:05")},
		"IB_USER_INFO": {"ID=" + statement.PersonalCode + ";NAME=" + statement.GivenName + " " + statement.Surname},
		"IB_VERSION":   {"001"},
		"IB_LANG":      {"LAT"},
	}
	statement.ApplyOverrides(response)
	signedText := identitytest.JoinWithLengths(response, "IB_SND_ID IB_SERVICE IB_REC_ID IB_USER IB_DATE IB_TIME IB_USER_INFO IB_VERSION")
	response.Set("IB_CRC", identitytest.SignWithOpenSSL(t, "sha512", signedText, statement.Signer))
	return response
}

// startFlowAtBank returns a flow whose browser has the cookie of the form page.
func startFlowAtBank(t *testing.T, bank *identitytest.Bank) *identitytest.Flow {
	flow := identitytest.StartFlow(t, bank.Server, identity.MethodSEB)
	flow.Browser.Get(flow.ProviderURL)
	return flow
}

func TestProvider(t *testing.T) {
	identitytest.RunBankTests(t, protocol)
}

func TestVerifyResponse_RejectsInvalidField(t *testing.T) {
	identitytest.RunFieldTests(t, protocol, map[string]string{
		"IB_SERVICE":   "0004",
		"IB_VERSION":   "002",
		"IB_SND_ID":    "EYP",
		"IB_REC_ID":    "OTHER_CLIENT",
		"IB_USER":      "38001085718",
		"IB_USER_INFO": "ID=290200-20017",
	})
}

func TestVerifyResponse_ReadsNameFromUserEntry(t *testing.T) {
	assertion, err := protocol.VerifyWithOverrides(t, map[string]string{"IB_USER_INFO": "ID=290200-20017;USER=DACE ĀBOLA"})

	require.NoError(t, err)
	assert.Equal(t, "DACE ĀBOLA", assertion.FullName)
}

func TestCallback_AcceptsQueryString(t *testing.T) {
	bank := protocol.StartBank(t)
	flow := startFlowAtBank(t, bank)

	page := flow.Browser.Get(flow.CallbackURL + "?" + buildResponse(t, nil, bank.Statement).Encode())

	assert.NotEmpty(t, flow.RequireGrant(page).Token)
}

func TestCallback_RejectsBrowserWithoutCookie(t *testing.T) {
	bank := protocol.StartBank(t)
	flow := startFlowAtBank(t, bank)

	page := identitytest.NewBrowser(t).PostForm(flow.CallbackURL, buildResponse(t, nil, bank.Statement))

	assert.Equal(t, http.StatusBadRequest, page.StatusCode)
}

func TestCallback_RejectsReplayWithChangedUnsignedField(t *testing.T) {
	bank := protocol.StartBank(t)
	response := buildResponse(t, nil, bank.Statement)
	require.NotEmpty(t, startFlowAtBank(t, bank).PostCallback(response).GetAuthorizationCode())
	response.Set("IB_LANG", "RUS")

	startFlowAtBank(t, bank).PostCallback(response).AssertReturnError(t, "failed")

	assert.Contains(t, bank.Log.String(), "already accepted for another identity session")
}

func FuzzVerifyResponse(f *testing.F) {
	identitytest.FuzzBankResponse(f, protocol)
}
