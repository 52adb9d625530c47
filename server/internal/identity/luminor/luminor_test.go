package luminor_test

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"rosini.lv/server/dev/identitytest"
	"rosini.lv/server/internal/calendar"
	"rosini.lv/server/internal/identity"
)

var protocol = identitytest.Protocol{
	Method:        identity.MethodLuminor,
	SettingPrefix: "LUMINOR_",
	CheckRequest:  checkRequest,
	BuildResponse: buildResponse,
}

func checkRequest(t testing.TB, request url.Values, callbackURL string) {
	assert.Subset(t, request, url.Values{
		"VK_SERVICE": {"3001"},
		"VK_VERSION": {"101"},
		"VK_SND_ID":  {identitytest.ClientID},
		"VK_RETURN":  {callbackURL},
		"VK_LANG":    {"ENG"},
	})
	assert.Regexp(t, `^\d{20}$`, request.Get("VK_STAMP"))
	signedText := identitytest.JoinWithLengths(request, "VK_SERVICE VK_VERSION VK_SND_ID VK_STAMP VK_RETURN")
	identitytest.VerifyWithOpenSSL(t, "sha1", signedText, request.Get("VK_MAC"))
}

func buildResponse(t testing.TB, request url.Values, statement identitytest.Statement) url.Values {
	response := url.Values{
		"VK_SERVICE":   {"2001"},
		"VK_VERSION":   {"101"},
		"VK_SND_ID":    {"RIKOLV2X"},
		"VK_REC_ID":    {request.Get("VK_SND_ID")},
		"VK_STAMP":     {request.Get("VK_STAMP")},
		"VK_T_NO":      {"1001"},
		"VK_PER_CODE":  {statement.PersonalCode},
		"VK_PER_FNAME": {statement.GivenName},
		"VK_PER_LNAME": {statement.Surname},
		"VK_COM_CODE":  {""},
		"VK_COM_NAME":  {""},
		"VK_TIME":      {statement.Time.In(calendar.Riga).Format("20060102150405")},
	}
	statement.ApplyOverrides(response)
	signedText := identitytest.JoinWithLengths(response,
		"VK_SERVICE VK_VERSION VK_SND_ID VK_REC_ID VK_STAMP VK_T_NO VK_PER_CODE VK_PER_FNAME VK_PER_LNAME VK_COM_CODE VK_COM_NAME VK_TIME")
	response.Set("VK_MAC", identitytest.SignWithOpenSSL(t, "sha1", signedText, statement.Signer))
	return response
}

func TestProvider(t *testing.T) {
	identitytest.RunBankTests(t, protocol)
}

func TestVerifyResponse_RejectsInvalidField(t *testing.T) {
	identitytest.RunFieldTests(t, protocol, map[string]string{
		"VK_SERVICE":  "2004",
		"VK_VERSION":  "109",
		"VK_SND_ID":   "RIKOEE22",
		"VK_REC_ID":   "OTHER_CLIENT",
		"VK_STAMP":    "00000000000000000000",
		"VK_PER_CODE": "38001085718",
	})
}

func TestVerifyResponse_RejectsCompanyWithoutPerson(t *testing.T) {
	_, err := protocol.VerifyWithOverrides(t, map[string]string{"VK_PER_CODE": "", "VK_COM_CODE": "40003000000", "VK_COM_NAME": "SIA TESTS"})

	assert.ErrorContains(t, err, "VK_PER_CODE")
}

func FuzzVerifyResponse(f *testing.F) {
	identitytest.FuzzBankResponse(f, protocol)
}
