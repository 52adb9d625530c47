package sharepage

import (
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const longestLatvianTitle = "Par Ķekavas, Ādažu un Ropažu novadu šķērsojošo dzelzceļa līniju gājēju pāreju apgaismošanu, žogiem un ņirbošām gaismiņām"

func TestLayOutTitle_FitsEveryCharacterOfLongestTitles(t *testing.T) {
	titles := map[string]string{
		"Latvian":            longestLatvianTitle,
		"upper-case Latvian": strings.ToUpper(longestLatvianTitle),
		"one wide word":      strings.Repeat("W", 120),
		"half-line words":    strings.Repeat("WWWWWWWWWWWWWW ", 8),
	}
	for name, title := range titles {
		t.Run(name, func(t *testing.T) {
			require.Equal(t, 120, utf8.RuneCountInString(title))

			layout := layOutTitle(title)

			assert.LessOrEqual(t, layout.getHeight(), float64(titleHeight))
			for _, line := range layout.lines {
				assert.LessOrEqual(t, measureWidth(layout.face, line), float64(contentWidth), line)
			}
			assert.Equal(t, strings.ReplaceAll(title, " ", ""), strings.ReplaceAll(strings.Join(layout.lines, ""), " ", ""))
		})
	}
}

func TestLayOutTitle_BreaksBetweenWords(t *testing.T) {
	layout := layOutTitle(longestLatvianTitle)

	assert.Equal(t, longestLatvianTitle, strings.Join(layout.lines, " "))
}

func TestLayOutTitle_DropsCharactersMissingFromFont(t *testing.T) {
	layout := layOutTitle("Koki 🌳 Rīgā")

	assert.Equal(t, []string{"Koki Rīgā"}, layout.lines)
}
