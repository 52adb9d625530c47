package providers_test

import (
	"maps"
	"net/http"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/identitytest"
	"rosini.lv/server/internal/identity"
	"rosini.lv/server/internal/identity/providers"
)

const loopbackURL = "http://127.0.0.1/unused"

func buildAllSettings(t *testing.T) map[string]string {
	settings := map[string]string{"EPARAKSTS_URL": loopbackURL, "EPARAKSTS_CLIENT_ID": "rosini", "EPARAKSTS_CLIENT_SECRET": "secret"}
	for _, prefix := range []string{"SWEDBANK_", "SEB_", "CITADELE_", "LUMINOR_"} {
		maps.Copy(settings, identitytest.BuildBankSettings(t, prefix, loopbackURL))
	}
	return settings
}

func startServerWithOnlySEB(t *testing.T) *apitest.Server {
	loaded, err := providers.Load(identitytest.BuildBankSettings(t, "SEB_", loopbackURL))
	require.NoError(t, err)
	return apitest.NewServer(t, identitytest.WithProviders(loaded))
}

func TestLoad_BuildsAllFiveProviders(t *testing.T) {
	loaded, err := providers.Load(buildAllSettings(t))

	require.NoError(t, err)
	assert.Len(t, loaded, 5)
}

func TestLoad_FailsWithNoProvider(t *testing.T) {
	_, err := providers.Load(map[string]string{"SWEDBANK_CLIENT_ID": ""})

	assert.ErrorContains(t, err, "no identification provider is configured: set one of SWEDBANK_CLIENT_ID, SEB_CLIENT_ID")
}

func TestLoad_NamesMissingSetting(t *testing.T) {
	for _, name := range []string{
		"SWEDBANK_CLIENT_ID", "SWEDBANK_PRIVATE_KEY_FILE", "SWEDBANK_BANK_CERTIFICATES_FILE",
		"SEB_CLIENT_ID", "SEB_BANK_CERTIFICATES_FILE",
		"CITADELE_CLIENT_ID", "CITADELE_PRIVATE_KEY_FILE", "CITADELE_CLIENT_CERTIFICATE_FILE", "CITADELE_BANK_CERTIFICATES_FILE",
		"LUMINOR_CLIENT_ID", "LUMINOR_PRIVATE_KEY_FILE", "LUMINOR_BANK_CERTIFICATES_FILE",
		"EPARAKSTS_CLIENT_ID", "EPARAKSTS_CLIENT_SECRET",
	} {
		t.Run(name, func(t *testing.T) {
			settings := buildAllSettings(t)
			delete(settings, name)

			_, err := providers.Load(settings)

			assert.ErrorContains(t, err, name+": required")
		})
	}
}

func TestLoad_NamesInvalidSetting(t *testing.T) {
	otherKeyPair := identitytest.GetUnknownKeyPair()
	testCases := []struct{ name, value, expectedError string }{
		{"EPARAKSTS_URL", "http://provider.example", "expected an https:// URL"},
		{"SEB_URL", "provider.example", "expected an https:// URL"},
		{"SEB_BANK_CERTIFICATES_FILE", identitytest.WriteFile(t, "text"), "no PEM certificate found"},
		{"LUMINOR_BANK_CERTIFICATES_FILE", filepath.Join(t.TempDir(), "missing.pem"), "open "},
		{"LUMINOR_PRIVATE_KEY_FILE", identitytest.WriteFile(t, otherKeyPair.Certificate), `PEM block "CERTIFICATE" is not`},
		{"SWEDBANK_PRIVATE_KEY_FILE", otherKeyPair.PrivateKey, "expected the path of a PEM file, not its content"},
		{"CITADELE_CLIENT_CERTIFICATE_FILE", identitytest.WriteFile(t, otherKeyPair.Certificate), "certificate does not belong"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			settings := buildAllSettings(t)
			settings[testCase.name] = testCase.value

			_, err := providers.Load(settings)

			assert.ErrorContains(t, err, testCase.name+": "+testCase.expectedError)
		})
	}
}

func TestGetConfig_ListsOnlyConfiguredProviders(t *testing.T) {
	response := startServerWithOnlySEB(t).NewVisitor().Get("/config")

	assert.Equal(t, []any{"bank_2"}, apitest.DecodeBody[apitest.JSON](response, http.StatusOK)["identification_methods"])
}

func TestCreateIdentitySession_RefusesUnconfiguredProvider(t *testing.T) {
	response := startServerWithOnlySEB(t).NewVisitor().Post("/identity/sessions", apitest.JSON{
		"method":         identity.MethodSwedbank,
		"code_challenge": "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM",
		"return_url":     identitytest.ReturnURL,
	})

	assert.Contains(t, *response.RequireRefusal(http.StatusUnprocessableEntity, "validation_failed").Fields, "method")
}
