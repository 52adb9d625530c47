package donation

import (
	"errors"
	"fmt"
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"
)

// The field lengths of a SEPA credit transfer, which the app's EPC QR code must respect.
const (
	maxRecipientLength = 70
	maxReferenceLength = 140
)

var (
	ibanPattern = regexp.MustCompile(`^[A-Z]{2}\d{2}[A-Z\d]{11,30}$`)
	bicPattern  = regexp.MustCompile(`^[A-Z\d]{4}[A-Z]{2}[A-Z\d]{2}([A-Z\d]{3})?$`)
)

// BankTransfer holds the account that takes donations by transfer. Without an IBAN, none is offered.
type BankTransfer struct {
	Recipient          string `env:"DONATION_RECIPIENT"`
	RegistrationNumber string `env:"DONATION_REGISTRATION_NUMBER"`
	IBAN               IBAN   `env:"DONATION_IBAN"`
	BIC                string `env:"DONATION_BIC"`
	Reference          string `env:"DONATION_REFERENCE" envDefault:"Ziedojums"`
}

// IsSet reports whether an account is configured.
func (b BankTransfer) IsSet() bool {
	return b.IBAN != ""
}

// Validate returns an error that names the setting with which a transfer would fail.
func (b BankTransfer) Validate() error {
	if b.IsSet() != (b.Recipient != "") {
		return errors.New("DONATION_IBAN and DONATION_RECIPIENT must be set together")
	}
	if b.BIC != "" && !bicPattern.MatchString(b.BIC) {
		return fmt.Errorf("DONATION_BIC is %q, expected 8 or 11 upper-case letters and digits", b.BIC)
	}
	return errors.Join(
		checkSingleLine("DONATION_RECIPIENT", b.Recipient, maxRecipientLength),
		checkSingleLine("DONATION_REFERENCE", b.Reference, maxReferenceLength),
	)
}

func checkSingleLine(name, value string, maxLength int) error {
	if utf8.RuneCountInString(value) > maxLength || strings.ContainsFunc(value, unicode.IsControl) {
		return fmt.Errorf("%s is %q, expected one line of at most %d characters", name, value, maxLength)
	}
	return nil
}

// IBAN is an account number with valid check digits, in upper case with no spaces.
type IBAN string

// UnmarshalText accepts an IBAN in any letter case and with any spacing.
func (i *IBAN) UnmarshalText(text []byte) error {
	normalized := strings.ToUpper(strings.Join(strings.Fields(string(text)), ""))
	if !ibanPattern.MatchString(normalized) || !hasValidCheckDigits(normalized) {
		return fmt.Errorf("DONATION_IBAN is %q, expected an IBAN with valid check digits", text)
	}
	*i = IBAN(normalized)
	return nil
}

// hasValidCheckDigits applies ISO 7064 MOD 97-10, in which the letters A to Z stand for 10 to 35.
func hasValidCheckDigits(iban string) bool {
	remainder := 0
	for _, character := range iban[4:] + iban[:4] {
		if unicode.IsDigit(character) {
			remainder = (remainder*10 + int(character-'0')) % 97
		} else {
			remainder = (remainder*100 + int(character-'A') + 10) % 97
		}
	}
	return remainder == 1
}
