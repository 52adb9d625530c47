package text_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"rosini.lv/server/internal/refusal"
	"rosini.lv/server/internal/text"
)

func TestNormalize_ComposesTrimsAndConvertsLineEndings(t *testing.T) {
	assert.Equal(t, "Rīga\nOgre", text.Normalize(" Ri\u0304ga\r\nOgre\n"))
}

func TestNormalizeLine_CollapsesWhiteSpace(t *testing.T) {
	assert.Equal(t, "Ceļu remonts", text.NormalizeLine(" Ceļu \r\n\tremonts "))
}

func TestCheckField_CountsCodePoints(t *testing.T) {
	for value, expectedCode := range map[string]string{"ā": "too_short", "āč": "", "āč🙂": "", "āčēģ": "too_long"} {
		fields := refusal.Fields{}

		text.LengthLimit{Min: 2, Max: 3}.CheckField(fields, "title", value)

		assert.Equal(t, expectedCode, fields["title"].Code, value)
	}
}
