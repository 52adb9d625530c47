package sharepage

import (
	"fmt"
	"regexp"
	"strings"

	"rosini.lv/server/internal/refusal"
)

var (
	iosAppIDPattern    = regexp.MustCompile(`^[A-Z0-9]{10}\.[A-Za-z0-9.-]+$`)
	fingerprintPattern = regexp.MustCompile(`^[0-9A-F]{64}$`)
)

// AppLinks holds the settings that tie share links to the published app.
type AppLinks struct {
	IOSAppIDs           []IOSAppID               `env:"IOS_APP_IDS"`
	AndroidPackageName  string                   `env:"ANDROID_PACKAGE_NAME" envDefault:"lv.rosini.app"`
	AndroidFingerprints []CertificateFingerprint `env:"ANDROID_CERTIFICATE_FINGERPRINTS"`
	AppStoreURL         string                   `env:"APP_STORE_URL"`
	PlayStoreURL        string                   `env:"PLAY_STORE_URL"`
}

// IOSAppID is an Apple team id and a bundle identifier, joined by a dot.
type IOSAppID string

// UnmarshalText implements encoding.TextUnmarshaler.
func (id *IOSAppID) UnmarshalText(text []byte) error {
	trimmed := strings.TrimSpace(string(text))
	if !iosAppIDPattern.MatchString(trimmed) {
		return fmt.Errorf("IOS_APP_IDS holds %q, expected TEAM_ID.BUNDLE_ID such as ABCDE12345.lv.rosini.app", trimmed)
	}
	*id = IOSAppID(trimmed)
	return nil
}

// CertificateFingerprint is the SHA-256 of an Android signing certificate, as upper-case pairs joined by colons.
type CertificateFingerprint string

// UnmarshalText implements encoding.TextUnmarshaler. It accepts either letter case, with or without colons.
func (fingerprint *CertificateFingerprint) UnmarshalText(text []byte) error {
	digits := strings.ToUpper(strings.ReplaceAll(strings.TrimSpace(string(text)), ":", ""))
	if !fingerprintPattern.MatchString(digits) {
		return fmt.Errorf("ANDROID_CERTIFICATE_FINGERPRINTS holds %q, expected a SHA-256 of 32 hexadecimal pairs", text)
	}
	var pairs []string
	for index := 0; index < len(digits); index += 2 {
		pairs = append(pairs, digits[index:index+2])
	}
	*fingerprint = CertificateFingerprint(strings.Join(pairs, ":"))
	return nil
}

type jsonObject = map[string]any

// BuildAppleAssociation returns the content of apple-app-site-association.
// It refuses with not_found if no iOS app is configured.
func (links AppLinks) BuildAppleAssociation() (any, error) {
	if len(links.IOSAppIDs) == 0 {
		return nil, refusal.ErrNotFound
	}
	components := []jsonObject{{"/": "/i/*/*", "exclude": true}, {"/": "/i/*"}}
	return jsonObject{"applinks": jsonObject{"details": []jsonObject{{"appIDs": links.IOSAppIDs, "components": components}}}}, nil
}

// BuildAndroidAssetLinks returns the content of assetlinks.json.
// It refuses with not_found if no Android certificate is configured.
func (links AppLinks) BuildAndroidAssetLinks() (any, error) {
	if len(links.AndroidFingerprints) == 0 {
		return nil, refusal.ErrNotFound
	}
	return []jsonObject{{
		"relation": []string{"delegate_permission/common.handle_all_urls"},
		"target": jsonObject{
			"namespace":                "android_app",
			"package_name":             links.AndroidPackageName,
			"sha256_cert_fingerprints": links.AndroidFingerprints,
		},
	}}, nil
}
