package swedbank_test

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"rosini.lv/server/dev/identitytest"
	"rosini.lv/server/internal/calendar"
	"rosini.lv/server/internal/identity"
)

var protocol = identitytest.Protocol{
	Method:        identity.MethodSwedbank,
	SettingPrefix: "SWEDBANK_",
	CheckRequest:  checkRequest,
	BuildResponse: buildResponse,
}

func checkRequest(t testing.TB, request url.Values, callbackURL string) {
	assert.Subset(t, request, url.Values{
		"VK_SERVICE":  {"4012"},
		"VK_VERSION":  {"009"},
		"VK_SND_ID":   {identitytest.ClientID},
		"VK_REC_ID":   {"SWEDBANK_LV"},
		"VK_RETURN":   {callbackURL},
		"VK_DATETIME": {"2027-01-10T12:00:00+0200"},
		"VK_RID":      {""},
		"VK_ENCODING": {"UTF-8"},
		"VK_LANG":     {"ENG"},
	})
	signedText := identitytest.JoinWithLengths(request, "VK_SERVICE VK_VERSION VK_SND_ID VK_REC_ID VK_NONCE VK_RETURN VK_DATETIME VK_RID")
	identitytest.VerifyWithOpenSSL(t, "sha512", signedText, request.Get("VK_MAC"))
}

func buildResponse(t testing.TB, request url.Values, statement identitytest.Statement) url.Values {
	response := url.Values{
		"VK_SERVICE":   {"3013"},
		"VK_VERSION":   {"009"},
		"VK_DATETIME":  {statement.Time.In(calendar.Riga).Format("2006-01-02T15:04:05-0700")},
		"VK_SND_ID":    {"SWEDBANK_LV"},
		"VK_REC_ID":    {request.Get("VK_SND_ID")},
		"VK_NONCE":     {request.Get("VK_NONCE")},
		"VK_USER_NAME": {statement.GivenName + " " + statement.Surname},
		"VK_USER_ID":   {statement.PersonalCode},
		"VK_COUNTRY":   {"LV"},
		"VK_OTHER":     {""},
		"VK_TOKEN":     {"7"},
		"VK_RID":       {""},
		"VK_ENCODING":  {"UTF-8"},
	}
	statement.ApplyOverrides(response)
	signedText := identitytest.JoinWithLengths(response,
		"VK_SERVICE VK_VERSION VK_DATETIME VK_SND_ID VK_REC_ID VK_NONCE VK_USER_NAME VK_USER_ID VK_COUNTRY VK_OTHER VK_TOKEN VK_RID")
	response.Set("VK_MAC", identitytest.SignWithOpenSSL(t, "sha512", signedText, statement.Signer))
	return response
}

func TestProvider(t *testing.T) {
	identitytest.RunBankTests(t, protocol)
}

func TestVerifyResponse_RejectsInvalidField(t *testing.T) {
	identitytest.RunFieldTests(t, protocol, map[string]string{
		"VK_SERVICE":  "3012",
		"VK_VERSION":  "008",
		"VK_SND_ID":   "SWEDBANK_EE",
		"VK_REC_ID":   "OTHER_CLIENT",
		"VK_COUNTRY":  "EE",
		"VK_NONCE":    "00000000000000000000",
		"VK_DATETIME": "2027-01-10T12:00:00",
	})
}

func TestVerifyResponse_AcceptsUTCOffsetWithColon(t *testing.T) {
	_, err := protocol.VerifyWithOverrides(t, map[string]string{"VK_DATETIME": "2027-01-10T12:00:00+02:00"})

	assert.NoError(t, err)
}

func FuzzVerifyResponse(f *testing.F) {
	identitytest.FuzzBankResponse(f, protocol)
}
