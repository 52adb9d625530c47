package messages

import (
	"encoding/json"
	"io/fs"
	"maps"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func listMessageIDs(t *testing.T, languageCode string) []string {
	t.Helper()
	paths, err := fs.Glob(localeFiles, "locales/*."+languageCode+".json")
	require.NoError(t, err)

	var messageIDs []string
	for _, path := range paths {
		content, err := localeFiles.ReadFile(path)
		require.NoError(t, err)
		var fileMessages map[string]any
		require.NoError(t, json.Unmarshal(content, &fileMessages))
		messageIDs = slices.AppendSeq(messageIDs, maps.Keys(fileMessages))
	}
	slices.Sort(messageIDs)
	return messageIDs
}

func TestLocales_HaveTheSameMessages(t *testing.T) {
	assert.Equal(t, listMessageIDs(t, "lv"), listMessageIDs(t, "en"))
}

func TestLocales_DefineEachMessageOnce(t *testing.T) {
	messageIDs := listMessageIDs(t, "lv")

	assert.Equal(t, slices.Compact(slices.Clone(messageIDs)), messageIDs)
}

func TestMatchLanguage(t *testing.T) {
	for acceptLanguage, expected := range map[string]string{
		"": "lv", "*": "lv", "ru": "lv", "lv-LV,en;q=0.8": "lv", "en-GB": "en", "ru,en;q=0.5": "en",
	} {
		assert.Equal(t, expected, MatchLanguage(acceptLanguage), acceptLanguage)
	}
}

// The expected values are those of Intl.NumberFormat, which the app uses.
func TestFormatNumber_GroupsDigitsAsTheAppDoes(t *testing.T) {
	for number, expected := range map[int]struct{ latvian, english string }{
		999:       {"999", "999"},
		1000:      {"1000", "1,000"},
		9999:      {"9999", "9,999"},
		10_000:    {"10\u00a0000", "10,000"},
		1_234_567: {"1\u00a0234\u00a0567", "1,234,567"},
	} {
		assert.Equal(t, expected.latvian, FormatNumber("lv", number))
		assert.Equal(t, expected.english, FormatNumber("en", number))
	}
}
