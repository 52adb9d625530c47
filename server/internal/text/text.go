// Package text normalizes and measures the text that users type, exactly as the app does.
package text

import (
	"strings"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"rosini.lv/server/internal/refusal"
)

// Normalize converts value to NFC, replaces CRLF with LF, and trims it.
func Normalize(value string) string {
	return strings.TrimSpace(strings.ReplaceAll(norm.NFC.String(value), "\r\n", "\n"))
}

// NormalizeLine is Normalize for a single-line field: each run of white space becomes one space.
func NormalizeLine(value string) string {
	return strings.Join(strings.Fields(norm.NFC.String(value)), " ")
}

// LengthLimit is an inclusive range of lengths in code points.
type LengthLimit struct {
	Min, Max int
}

// CheckField adds an error for field to fields if the normalized value is outside the limit.
func (limit LengthLimit) CheckField(fields refusal.Fields, field, value string) {
	switch length := utf8.RuneCountInString(value); {
	case length == 0 && limit.Min == 1:
		fields[field] = refusal.FieldError{Code: "required"}
	case length < limit.Min:
		fields[field] = refusal.FieldError{Code: "too_short", Data: map[string]any{"Limit": limit.Min}}
	case length > limit.Max:
		fields[field] = refusal.FieldError{Code: "too_long", Data: map[string]any{"Limit": limit.Max}}
	}
}
