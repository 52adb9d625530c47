package citadele_test

import (
	"encoding/xml"
	"maps"
	"net/url"
	"strings"
	"testing"
	"text/template"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/identitytest"
	"rosini.lv/server/internal/calendar"
	"rosini.lv/server/internal/identity"
)

var protocol = identitytest.Protocol{
	Method:        identity.MethodCitadele,
	SettingPrefix: "CITADELE_",
	CheckRequest:  checkRequest,
	BuildResponse: buildResponse,
}

var responseTemplate = template.Must(template.ParseFiles("testdata/response.xml.tmpl"))

type requestHeader struct {
	Timestamp  string `xml:"Header>Timestamp"`
	From       string `xml:"Header>From"`
	Request    string `xml:"Header>Extension>Amai>Request"`
	RequestUID string `xml:"Header>Extension>Amai>RequestUID"`
	Version    string `xml:"Header>Extension>Amai>Version"`
	Language   string `xml:"Header>Extension>Amai>Language"`
	ReturnURL  string `xml:"Header>Extension>Amai>ReturnURL"`
}

func parseRequest(t testing.TB, request url.Values) (header requestHeader) {
	assert.NoError(t, xml.Unmarshal([]byte(request.Get("xmldata")), &header))
	return header
}

func checkRequest(t testing.TB, request url.Values, callbackURL string) {
	header := parseRequest(t, request)
	assert.NoError(t, uuid.Validate(header.RequestUID))
	assert.Equal(t, requestHeader{
		Timestamp:  "20270110120000000",
		From:       identitytest.ClientID,
		Request:    "AUTHREQ",
		RequestUID: header.RequestUID,
		Version:    "5.0",
		Language:   "EN",
		ReturnURL:  callbackURL,
	}, header)
	certificatePath := identitytest.WriteFile(t, identitytest.GetClientKeyPair().Certificate)
	identitytest.RunCommand(t, request.Get("xmldata"),
		"xmlsec1", "--verify", "--trusted-pem", certificatePath, "--verification-time", "2027-01-10 10:00:00", "-")
}

func buildResponse(t testing.TB, request url.Values, statement identitytest.Statement) url.Values {
	fields := map[string]string{
		"Timestamp":     statement.Time.In(calendar.Riga).Format("20060102150405") + "000",
		"From":          "10000",
		"Request":       "AUTHRESP",
		"RequestUID":    parseRequest(t, request).RequestUID,
		"Version":       "5.0",
		"PersonCode":    strings.ReplaceAll(statement.PersonalCode, "-", ""),
		"Person":        statement.GivenName + " " + statement.Surname,
		"Code":          "100",
		"ExtraElements": "",
	}
	maps.Copy(fields, statement.Overrides)
	var unsigned strings.Builder
	assert.NoError(t, responseTemplate.Execute(&unsigned, fields))
	keyPaths := identitytest.WriteFile(t, statement.Signer.PrivateKey) + "," + identitytest.WriteFile(t, statement.Signer.Certificate)
	signed := identitytest.RunCommand(t, unsigned.String(), "xmlsec1", "--sign", "--privkey-pem", keyPaths, "-")
	// A browser submits each line break of a form as CRLF.
	return url.Values{"xmldata": {strings.ReplaceAll(signed, "\n", "\r\n")}}
}

func TestProvider(t *testing.T) {
	identitytest.RunBankTests(t, protocol)
}

func TestVerifyResponse_RejectsInvalidField(t *testing.T) {
	identitytest.RunFieldTests(t, protocol, map[string]string{
		"Request":    "AUTHREQ",
		"Version":    "4.0",
		"From":       "20000",
		"RequestUID": uuid.Nil.String(),
		"Timestamp":  "2027",
		"Code":       "300",
	})
}

func TestCallback_ReportsCancellation(t *testing.T) {
	bank := protocol.StartBank(t)
	bank.Statement.Overrides = map[string]string{"Code": "200", "PersonCode": "", "Person": ""}

	page := identitytest.StartFlow(t, bank.Server, identity.MethodCitadele).OpenProviderURL()

	page.AssertReturnError(t, "cancelled")
}

func TestVerifyResponse_RejectsUnsignedElement(t *testing.T) {
	const unsignedElement = "<PersonCode>12039010012</PersonCode>"
	testCases := []struct{ name, anchor, replacement, expectedError string }{
		{"beside a signed field", "<PersonCode>", unsignedElement + "<PersonCode>", "signature matches no"},
		{"inside a signed field", "</Person>", unsignedElement + "</Person>", "signature matches no"},
		{"beside the signature", "</SignatureData>", unsignedElement + "</SignatureData>", "signature matches no"},
		{"inside the signature", "</Signature>", "<Object>" + unsignedElement + "</Object></Signature>", "not part of XML-DSig"},
		{"inside KeyInfo", "</X509Data>", unsignedElement + "</X509Data>", "not part of XML-DSig"},
		{"as a second signature", "</SignatureData>", "<Signature/></SignatureData>", "2 signatures"},
		{"as a second root", "</FIDAVISTA>", "</FIDAVISTA><FIDAVISTA>" + unsignedElement + "</FIDAVISTA>", "exactly one root"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			exchange := protocol.BuildExchange(t, identitytest.NewStatement())
			exchange.Response.Set("xmldata", strings.Replace(exchange.Response.Get("xmldata"), testCase.anchor, testCase.replacement, 1))

			_, err := exchange.VerifyAt(t, apitest.StartTime)

			assert.ErrorContains(t, err, testCase.expectedError)
		})
	}
}

func TestVerifyResponse_RejectsRepeatedSignedElement(t *testing.T) {
	_, err := protocol.VerifyWithOverrides(t, map[string]string{"ExtraElements": "<PersonCode>12039010012</PersonCode>"})

	assert.EqualError(t, err, "element PersonCode is repeated")
}

func TestVerifyResponse_RejectsOversizedDocument(t *testing.T) {
	_, err := protocol.VerifyWithOverrides(t, map[string]string{"ExtraElements": strings.Repeat(" ", 16<<10)})

	assert.ErrorContains(t, err, "expected at most 16384")
}

func TestVerifyResponse_PutsGivenNamesFirst(t *testing.T) {
	testCases := []struct{ name, person, expected string }{
		{"given name first", "ANNA BĒRZIŅA", "ANNA BĒRZIŅA"},
		{"surname first", "BĒRZIŅA ANNA", "ANNA BĒRZIŅA"},
		{"surname before two given names", "OZOLA-KĻAVIŅA ANNA MARIJA", "ANNA MARIJA OZOLA-KĻAVIŅA"},
		{"surname before a comma", "NGUYEN, THI", "THI NGUYEN"},
		{"surname that is also a given name", "JĀNIS ROBERTS", "JĀNIS ROBERTS"},
		{"unknown first given name", "XAVIER ANDRIS DUPONT", "XAVIER ANDRIS DUPONT"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			assertion, err := protocol.VerifyWithOverrides(t, map[string]string{"Person": testCase.person})

			require.NoError(t, err)
			assert.Equal(t, testCase.expected, assertion.FullName)
		})
	}
}

func FuzzVerifyResponse(f *testing.F) {
	identitytest.FuzzBankResponse(f, protocol)
}
