// Package identity identifies people through banks and eParaksts, and issues and checks their tokens.
package identity

import (
	"context"
	"errors"
	"net/url"
	"time"

	"rosini.lv/server/internal/database"
)

// Method names a provider in the API and the database.
type Method = database.IdentificationMethod

// The identification methods.
const (
	MethodSwedbank  = database.IdentificationMethodBank1
	MethodSEB       = database.IdentificationMethodBank2
	MethodCitadele  = database.IdentificationMethodBank3
	MethodLuminor   = database.IdentificationMethodBank4
	MethodEParaksts = database.IdentificationMethodEsign
)

// ErrCancelled is the error of a provider whose response says that the person cancelled.
var ErrCancelled = errors.New("identification cancelled at the provider")

// Provider speaks the protocol of one bank or of eParaksts.
type Provider interface {
	// GenerateNonce returns a random value in the format that the protocol allows.
	GenerateNonce() string
	// UsesForm reports whether the request is a form, which the browser posts from a page of ours.
	UsesForm() bool
	// BuildRequest returns the request that the person's browser sends to the provider.
	BuildRequest(attempt Attempt, now time.Time) (Request, error)
	// ReadNonce returns the unverified Attempt.Nonce that callback values carry, or "" if the protocol has none.
	ReadNonce(values url.Values) string
	// VerifyResponse checks that values are the provider's response to attempt. Its errors hold no personal data.
	VerifyResponse(ctx context.Context, attempt Attempt, values url.Values, now time.Time) (Assertion, error)
}

// Attempt is what a provider knows of an identity session.
type Attempt struct {
	Nonce       string
	CallbackURL string
	Language    database.Language
}

// Request is a GET of URL, or a form POST to it if the provider uses a form.
type Request struct {
	URL  string
	Form url.Values
}

// Assertion is what a provider states about a person.
type Assertion struct {
	PersonalCode PersonalCode
	FullName     string
	// IsCitizen and MunicipalityID are nil if the provider does not report them.
	IsCitizen      *bool
	MunicipalityID *int32
	// ResponseDigest, if set, makes the response valid for one identity session only.
	// A protocol without a nonce needs it against replay.
	ResponseDigest []byte
}

// NewAssertion validates a personal code and a name as a provider writes them. Its errors hold neither.
func NewAssertion(personalCode, fullName string) (Assertion, error) {
	code, err := ParsePersonalCode(personalCode)
	if err != nil {
		return Assertion{}, err
	}
	normalizedName, err := parseName(fullName)
	if err != nil {
		return Assertion{}, err
	}
	return Assertion{PersonalCode: code, FullName: normalizedName}, nil
}
