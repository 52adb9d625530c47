package identity

import (
	"errors"
	"regexp"
	"strings"
	"time"
)

var personalCodePattern = regexp.MustCompile(`^(?:PNOLV-)?(\d{6})-?(\d{5})$`)

// centuryPrefixes maps the seventh digit of an old-format code to the first digits of the birth year.
var centuryPrefixes = map[byte]string{'0': "18", '1': "19", '2': "20"}

// PersonalCode is a Latvian personal code. The zero value is not valid; use ParsePersonalCode.
type PersonalCode struct {
	digits    string
	birthDate *time.Time
}

// ParsePersonalCode reads a code as providers write it: PNOLV-150385-12346, 150385-12346 or 15038512346.
// It ignores the check digit, which new-format codes need not have. Its errors never hold the code.
func ParsePersonalCode(value string) (PersonalCode, error) {
	match := personalCodePattern.FindStringSubmatch(strings.TrimSpace(value))
	if match == nil {
		return PersonalCode{}, errors.New("personal code is not 11 digits with an optional PNOLV- prefix")
	}
	digits := match[1] + match[2]
	if isNewFormat := digits[:2] >= "32" && digits[:2] <= "39"; isNewFormat {
		return PersonalCode{digits: digits}, nil
	}
	birthDate, err := time.Parse("02012006", digits[:4]+centuryPrefixes[digits[6]]+digits[4:6])
	if err != nil {
		return PersonalCode{}, errors.New("old-format personal code holds no valid birth date")
	}
	return PersonalCode{digits: digits, birthDate: &birthDate}, nil
}

// GetDigits returns the 11 digits.
func (c PersonalCode) GetDigits() string {
	return c.digits
}

// GetBirthDate returns the birth date of an old-format code, and nil for a new-format one.
func (c PersonalCode) GetBirthDate() *time.Time {
	return c.birthDate
}

// String keeps the code out of logs and error messages.
func (PersonalCode) String() string {
	return "[personal code]"
}
