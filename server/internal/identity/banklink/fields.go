package banklink

import (
	"crypto/rand"
	"fmt"
	"maps"
	"math/big"
	"net/url"
	"regexp"
	"slices"

	"rosini.lv/server/internal/database"
)

const nonceDigitCount = 20

var hyphenatedCodePattern = regexp.MustCompile(`^\d{6}-\d{5}$`)

// GenerateNumericNonce returns 20 random decimal digits.
func GenerateNumericNonce() string {
	limit := new(big.Int).Exp(big.NewInt(10), big.NewInt(nonceDigitCount), nil)
	// rand.Reader never fails.
	number, _ := rand.Int(rand.Reader, limit)
	return fmt.Sprintf("%0*d", nonceDigitCount, number)
}

// GetLanguageCode returns the three-letter code that selects the language of a bank's pages.
func GetLanguageCode(language database.Language) string {
	if language == database.LanguageEn {
		return "ENG"
	}
	return "LAT"
}

// CheckFields fails if a field of message differs from its value in expected.
// The error quotes the actual value, so expected must name no field with personal data.
func CheckFields(message url.Values, expected map[string]string) error {
	for _, field := range slices.Sorted(maps.Keys(expected)) {
		if actual := message.Get(field); actual != expected[field] {
			return fmt.Errorf("%s is %q, expected %q", field, actual, expected[field])
		}
	}
	return nil
}

// CheckLatvianCodeFormat is the country check of a protocol with no country field. Estonian and Lithuanian
// codes have 11 digits too, and many would pass as new-format Latvian ones, but they have no hyphen.
func CheckLatvianCodeFormat(message url.Values, field string) error {
	if !hyphenatedCodePattern.MatchString(message.Get(field)) {
		return fmt.Errorf("%s is not a Latvian personal code in the form 000000-00000", field)
	}
	return nil
}
