package identity_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rosini.lv/server/internal/identity"
)

var validCodes = []struct{ value, digits, birthDate string }{
	{"150385-12346", "15038512346", "1985-03-15"},
	{"15038512346", "15038512346", "1985-03-15"},
	{" PNOLV-150385-12346\n", "15038512346", "1985-03-15"},
	{"150385-12340", "15038512340", "1985-03-15"}, // The check digit is wrong.
	{"290200-20017", "29020020017", "2000-02-29"},
	{"311299-00010", "31129900010", "1899-12-31"},
	{"320000-12340", "32000012340", ""},
	{"351234-00013", "35123400013", ""},
	{"399999-99997", "39999999997", ""},
}

var invalidCodes = []string{
	"", "150385-1234", "150385-123456", "1503851-2346", "15O385-12346", "１５０３８５-12346", "150385-12346\x00",
	"PNOEE-38001085718", "PNOLT-38001085718", "290200-10011", "151385-12346", "150385-32346", "400000-12340",
}

func TestParsePersonalCode_ReadsDigitsAndBirthDate(t *testing.T) {
	for _, expected := range validCodes {
		t.Run(expected.value, func(t *testing.T) {
			code, err := identity.ParsePersonalCode(expected.value)

			require.NoError(t, err)
			assert.Equal(t, expected.digits, code.GetDigits())
			if expected.birthDate == "" {
				assert.Nil(t, code.GetBirthDate())
			} else {
				assert.Equal(t, expected.birthDate, code.GetBirthDate().Format(time.DateOnly))
			}
		})
	}
}

func TestParsePersonalCode_RejectsInvalidCode(t *testing.T) {
	for _, value := range invalidCodes {
		_, err := identity.ParsePersonalCode(value)

		assert.Error(t, err, "%q", value)
	}
}

func TestPersonalCode_HidesDigitsWhenFormatted(t *testing.T) {
	code, err := identity.ParsePersonalCode("150385-12346")

	require.NoError(t, err)
	assert.Equal(t, "[personal code]", fmt.Sprintf("%+v", code))
}

func FuzzParsePersonalCode(f *testing.F) {
	for _, code := range validCodes {
		f.Add(code.value)
	}
	for _, value := range invalidCodes {
		f.Add(value)
	}
	f.Fuzz(func(t *testing.T, value string) {
		code, err := identity.ParsePersonalCode(value)
		if err != nil {
			assert.NotRegexp(t, `\d{5}`, err.Error())
			return
		}
		assert.Regexp(t, `^[0-9]{11}$`, code.GetDigits())
		reparsed, err := identity.ParsePersonalCode(code.GetDigits())
		require.NoError(t, err)
		assert.Equal(t, code, reparsed)
	})
}
