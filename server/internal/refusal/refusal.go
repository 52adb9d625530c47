// Package refusal defines the errors that the API reports to its caller. Any other error is internal.
package refusal

import (
	"errors"
	"time"
)

// Kind classifies a refusal; the HTTP layer maps it to a status code.
type Kind int

// The kinds of refusal.
const (
	Malformed Kind = iota
	Unauthenticated
	Forbidden
	NotFound
	Conflict
	TooLarge
	Invalid
	RateLimited
	Unavailable
)

// Error is a refusal. Its text is the message "refusal.<Code>" of package messages.
type Error struct {
	Kind Kind
	Code string
	// Fields explains each invalid field of the request.
	Fields Fields
	// SignedAt is the time of the existing signature, with the code "duplicate".
	SignedAt *time.Time
}

// Fields maps the name of a request field to its error.
type Fields map[string]FieldError

// FieldError names the message "field.<Code>" of package messages, and its template data.
type FieldError struct {
	Code string
	Data map[string]any
}

// Refusals that any operation can return.
var (
	ErrMalformed       = New(Malformed, "invalid_request")
	ErrUnauthenticated = New(Unauthenticated, "unauthenticated")
	ErrForbidden       = New(Forbidden, "forbidden")
	ErrNotFound        = New(NotFound, "not_found")
	ErrTooLarge        = New(TooLarge, "too_large")
	ErrRateLimited     = New(RateLimited, "rate_limited")
	ErrUnavailable     = New(Unavailable, "unavailable")
)

// New returns a refusal with the given kind and code.
func New(kind Kind, code string) *Error {
	return &Error{Kind: kind, Code: code}
}

// NewFieldError returns a validation_failed refusal for one field.
func NewFieldError(field, code string) error {
	return Fields{field: {Code: code}}.ToError()
}

// ToError returns a validation_failed refusal, or nil if there are no field errors.
func (fields Fields) ToError() error {
	if len(fields) == 0 {
		return nil
	}
	return &Error{Kind: Invalid, Code: "validation_failed", Fields: fields}
}

func (e *Error) Error() string {
	return "request refused with code " + e.Code
}

// Is makes errors.Is compare refusals by code.
func (e *Error) Is(target error) bool {
	other, isRefusal := errors.AsType[*Error](target)
	return isRefusal && other.Code == e.Code
}
