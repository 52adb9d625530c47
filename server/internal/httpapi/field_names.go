package httpapi

import (
	"encoding/json"
	"strings"

	"rosini.lv/server/internal/refusal"
)

const fieldNameCharacters = "abcdefghijklmnopqrstuvwxyz0123456789_"

// checkFieldNames refuses a body that is not one JSON object with snake_case field names. encoding/json ignores
// the case of a name and the schema validator does not, so "KIND" would reach the handler as an unchecked "kind".
func checkFieldNames(body []byte) error {
	// The schema validator reports a missing body.
	if len(body) == 0 {
		return nil
	}
	var fields map[string]json.RawMessage
	if err := json.Unmarshal(body, &fields); err != nil {
		return newMalformedField("body", refusal.FieldError{Code: "invalid"})
	}
	for name := range fields {
		if strings.TrimLeft(name, fieldNameCharacters) != "" {
			return newMalformedField(name, refusal.FieldError{Code: "invalid"})
		}
	}
	return nil
}
