package httpapi

import "encoding/json"

// ClearableString is a field of a PATCH body that tells null from absent, which a pointer cannot.
type ClearableString struct {
	// Value is nil if the field is absent, and points to "" if it is null.
	Value *string
}

// UnmarshalJSON implements json.Unmarshaler.
func (s *ClearableString) UnmarshalJSON(encoded []byte) error {
	s.Value = new(string)
	return json.Unmarshal(encoded, s.Value)
}
