// Package eparaksts identifies people through the OAuth 2.0 code flow of eParaksts.
//
// The provider issues no ID token. TLS authenticates it, and it redeems a code once, for the client that asked.
package eparaksts

import (
	"context"
	"crypto/rand"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"regexp"
	"strings"
	"time"

	"golang.org/x/oauth2"

	"rosini.lv/server/internal/identity"
)

// ProductionURL is the origin of the provider's endpoints.
const ProductionURL = "https://eidas.eparaksts.lv"

const (
	authorizationPath   = "/trustedx-authserver/oauth/lvrtc-eipsign-as"
	tokenPath           = authorizationPath + "/token"
	userInfoPath        = "/trustedx-resources/openid/v1/users/me"
	identificationScope = "urn:lvrtc:fpeil:aa"
	maxUserInfoBytes    = 64 << 10
)

var errorCodePattern = regexp.MustCompile(`^[a-z_]{1,40}$`)

// httpClient follows no redirect, which would send the credentials to an address that is not configured.
var httpClient = &http.Client{CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse }}

// Provider implements identity.Provider.
type Provider struct {
	URL          string
	ClientID     string
	ClientSecret string
	// ACRValues restricts the ways to log in. If it is empty, the provider's page offers them all.
	ACRValues string
}

type userInfo struct {
	SerialNumber string `json:"serial_number"`
	GivenName    string `json:"given_name"`
	FamilyName   string `json:"family_name"`
}

// GenerateNonce implements identity.Provider.
func (Provider) GenerateNonce() string {
	return rand.Text()
}

// UsesForm implements identity.Provider.
func (Provider) UsesForm() bool {
	return false
}

// BuildRequest implements identity.Provider.
func (p Provider) BuildRequest(attempt identity.Attempt, _ time.Time) (identity.Request, error) {
	options := []oauth2.AuthCodeOption{
		// Single sign-on would identify the previous person on a shared phone.
		oauth2.SetAuthURLParam("prompt", "login"),
		oauth2.SetAuthURLParam("ui_locales", string(attempt.Language)),
	}
	if p.ACRValues != "" {
		options = append(options, oauth2.SetAuthURLParam("acr_values", p.ACRValues))
	}
	return identity.Request{URL: p.buildConfig(attempt).AuthCodeURL(attempt.Nonce, options...)}, nil
}

// ReadNonce implements identity.Provider.
func (Provider) ReadNonce(values url.Values) string {
	return values.Get("state")
}

// VerifyResponse implements identity.Provider.
func (p Provider) VerifyResponse(ctx context.Context, attempt identity.Attempt, values url.Values, _ time.Time) (identity.Assertion, error) {
	switch {
	case values.Get("state") != attempt.Nonce:
		return identity.Assertion{}, errors.New("state is not the nonce of the identity session")
	case values.Get("error") == "access_denied":
		return identity.Assertion{}, identity.ErrCancelled
	case values.Has("error"):
		return identity.Assertion{}, fmt.Errorf("authorization failed with error %s", sanitizeErrorCode(values.Get("error")))
	case values.Get("code") == "":
		return identity.Assertion{}, errors.New("callback has neither code nor error")
	}

	token, err := p.exchangeCode(ctx, attempt, values.Get("code"))
	if err != nil {
		return identity.Assertion{}, fmt.Errorf("exchange code: %w", err)
	}
	person, err := p.fetchUserInfo(ctx, token)
	if err != nil {
		return identity.Assertion{}, fmt.Errorf("fetch user info: %w", err)
	}
	if !strings.HasPrefix(person.SerialNumber, "PNOLV-") {
		return identity.Assertion{}, errors.New("serial_number does not start with PNOLV-")
	}
	return identity.NewAssertion(person.SerialNumber, person.GivenName+" "+person.FamilyName)
}

func (p Provider) buildConfig(attempt identity.Attempt) *oauth2.Config {
	origin := strings.TrimSuffix(p.URL, "/")
	return &oauth2.Config{
		ClientID:     p.ClientID,
		ClientSecret: p.ClientSecret,
		RedirectURL:  attempt.CallbackURL,
		Scopes:       []string{identificationScope},
		Endpoint:     oauth2.Endpoint{AuthURL: origin + authorizationPath, TokenURL: origin + tokenPath, AuthStyle: oauth2.AuthStyleInHeader},
	}
}

func (p Provider) exchangeCode(ctx context.Context, attempt identity.Attempt, code string) (*oauth2.Token, error) {
	token, err := p.buildConfig(attempt).Exchange(context.WithValue(ctx, oauth2.HTTPClient, httpClient), code)
	// The text of a RetrieveError quotes the response body, which must not reach the log.
	if refused, isRefusal := errors.AsType[*oauth2.RetrieveError](err); isRefusal {
		return nil, fmt.Errorf("status %d with error %s", refused.Response.StatusCode, sanitizeErrorCode(refused.ErrorCode))
	}
	return token, err
}

func (p Provider) fetchUserInfo(ctx context.Context, token *oauth2.Token) (userInfo, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, strings.TrimSuffix(p.URL, "/")+userInfoPath, nil)
	if err != nil {
		return userInfo{}, err
	}
	token.SetAuthHeader(request)
	response, err := httpClient.Do(request)
	if err != nil {
		return userInfo{}, err
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return userInfo{}, fmt.Errorf("status %d, expected 200", response.StatusCode)
	}
	var person userInfo
	if err := json.NewDecoder(io.LimitReader(response.Body, maxUserInfoBytes)).Decode(&person); err != nil {
		return userInfo{}, fmt.Errorf("decode JSON: %w", err)
	}
	return person, nil
}

// sanitizeErrorCode keeps arbitrary text out of the log.
func sanitizeErrorCode(errorCode string) string {
	if !errorCodePattern.MatchString(errorCode) {
		return "(unrecognized)"
	}
	return errorCode
}
