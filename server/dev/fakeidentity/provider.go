// Package fakeidentity is an identification provider that confirms whoever is entered on its page.
package fakeidentity

import (
	"context"
	"crypto/rand"
	"errors"
	"net/url"
	"strings"
	"sync"
	"time"

	"rosini.lv/server/internal/identity"
)

// Provider stands in for all five methods.
type Provider struct {
	// assertionsByCode keeps personal data out of the callback URL, as an OAuth provider does.
	assertionsByCode sync.Map
}

// MapToAllMethods returns the provider under every identification method.
func (p *Provider) MapToAllMethods() map[identity.Method]identity.Provider {
	return map[identity.Method]identity.Provider{
		identity.MethodSwedbank:  p,
		identity.MethodSEB:       p,
		identity.MethodCitadele:  p,
		identity.MethodLuminor:   p,
		identity.MethodEParaksts: p,
	}
}

// GenerateNonce implements identity.Provider.
func (p *Provider) GenerateNonce() string {
	return rand.Text()
}

// UsesForm implements identity.Provider.
func (p *Provider) UsesForm() bool {
	return false
}

// BuildRequest implements identity.Provider. The page is on the same host as the callback.
func (p *Provider) BuildRequest(attempt identity.Attempt, _ time.Time) (identity.Request, error) {
	pageURL := strings.Replace(attempt.CallbackURL, "/identity/callback/", "/dev/identity/", 1)
	return identity.Request{URL: pageURL + "?state=" + attempt.Nonce}, nil
}

// ReadNonce implements identity.Provider.
func (p *Provider) ReadNonce(values url.Values) string {
	return values.Get("state")
}

// VerifyResponse implements identity.Provider.
func (p *Provider) VerifyResponse(_ context.Context, _ identity.Attempt, values url.Values, _ time.Time) (identity.Assertion, error) {
	if values.Get("error") == "access_denied" {
		return identity.Assertion{}, identity.ErrCancelled
	}
	assertion, isIssued := p.assertionsByCode.LoadAndDelete(values.Get("code"))
	if !isIssued {
		return identity.Assertion{}, errors.New("code is unknown or already used")
	}
	return assertion.(identity.Assertion), nil
}

// BuildCallbackValues returns the response that confirms person for the identity session with nonce.
func (p *Provider) BuildCallbackValues(nonce string, person Person) (url.Values, error) {
	assertion, err := person.BuildAssertion()
	if err != nil {
		return nil, err
	}
	code := rand.Text()
	p.assertionsByCode.Store(code, assertion)
	return url.Values{"state": {nonce}, "code": {code}}, nil
}
