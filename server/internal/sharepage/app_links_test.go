package sharepage_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/internal/sharepage"
)

const (
	appleAssociationPath = "/.well-known/apple-app-site-association"
	assetLinksPath       = "/.well-known/assetlinks.json"
)

func TestGetAppleAssociation_NamesConfiguredApps(t *testing.T) {
	server := apitest.NewServer(t, apitest.WithSetting("IOS_APP_IDS", "ABCDE12345.lv.rosini.app, ABCDE12345.lv.rosini.beta"))

	response := server.NewVisitor().Get(appleAssociationPath)

	assert.Equal(t, "application/json", response.Header.Get("Content-Type"))
	assert.JSONEq(t, `{"applinks": {"details": [{
		"appIDs": ["ABCDE12345.lv.rosini.app", "ABCDE12345.lv.rosini.beta"],
		"components": [{"/": "/i/*/*", "exclude": true}, {"/": "/i/*"}]
	}]}}`, string(response.Body))
}

func TestGetAndroidAssetLinks_NormalizesFingerprint(t *testing.T) {
	server := apitest.NewServer(t, apitest.WithSetting("ANDROID_CERTIFICATE_FINGERPRINTS", strings.Repeat("ab", 32)))

	response := server.NewVisitor().Get(assetLinksPath)

	assert.JSONEq(t, `[{
		"relation": ["delegate_permission/common.handle_all_urls"],
		"target": {
			"namespace": "android_app",
			"package_name": "lv.rosini.app",
			"sha256_cert_fingerprints": ["`+strings.Repeat("AB:", 31)+`AB"]
		}
	}]`, string(response.Body))
}

func TestAssociationFiles_AreAbsentWithoutSettings(t *testing.T) {
	visitor := apitest.NewServer(t).NewVisitor()

	visitor.Get(appleAssociationPath).RequireRefusal(http.StatusNotFound, "not_found")
	visitor.Get(assetLinksPath).RequireRefusal(http.StatusNotFound, "not_found")
}

func TestIOSAppID_RejectsMissingTeamID(t *testing.T) {
	assert.ErrorContains(t, new(sharepage.IOSAppID).UnmarshalText([]byte("lv.rosini.app")), "TEAM_ID.BUNDLE_ID")
}

func TestCertificateFingerprint_RejectsSHA1(t *testing.T) {
	assert.ErrorContains(t, new(sharepage.CertificateFingerprint).UnmarshalText([]byte(strings.Repeat("AB", 20))), "SHA-256")
}
