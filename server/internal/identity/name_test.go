package identity_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rosini.lv/server/internal/identity"
)

func TestConvertToOrdinaryCase(t *testing.T) {
	for fullName, expected := range map[string]string{
		"DACE ĀBOLA": "Dace Ābola",
		"ĀČĒĢĪĶĻŅŠŪŽ ŽŪŠŅĻĶĪĢĒČĀ":   "Āčēģīķļņšūž Žūšņļķīģēčā",
		"ANNA MARIJA OZOLA-KĻAVIŅA": "Anna Marija Ozola-Kļaviņa",
		"ŠONS O'BRAIENS":            "Šons O'Braiens",
		"Ian McDonald":              "Ian McDonald",
		"Jans van der BERGS":        "Jans van der Bergs",
	} {
		assert.Equal(t, expected, identity.ConvertToOrdinaryCase(fullName))
	}
}

func TestBuildDisplayName(t *testing.T) {
	for fullName, expected := range map[string]string{
		"Dace Ābola":                "Dace Ā.",
		"Anna Marija Ozola-Kļaviņa": "Anna O.",
		"Dace":                      "Dace",
	} {
		assert.Equal(t, expected, identity.BuildDisplayName(fullName))
	}
}

func TestNewAssertion_NormalizesName(t *testing.T) {
	assertion, err := identity.NewAssertion("150385-12346", " DACE  A\u0304BOLA ")

	require.NoError(t, err)
	assert.Equal(t, "DACE ĀBOLA", assertion.FullName)
}

func TestNewAssertion_RejectsUnusableName(t *testing.T) {
	for _, fullName := range []string{" ", "DACE\x00", "DACE \xc2BOLA", strings.Repeat("A", 201)} {
		_, err := identity.NewAssertion("150385-12346", fullName)

		assert.ErrorContains(t, err, "name ", "%q", fullName)
	}
}
