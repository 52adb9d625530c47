package eparaksts_test

import (
	"crypto/rand"
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"net/url"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
)

const (
	// The credentials and their encoding are the example in the provider's documentation.
	clientID            = "portāls"
	clientSecret        = "drošība"
	clientAuthorization = "Basic cG9ydCVDNCU4MWxzOmRybyVDNSVBMSVDNCVBQmJh"
	accessToken         = "a2b46daf"
)

// testProvider serves the three endpoints of eParaksts.
type testProvider struct {
	URL      string
	userInfo map[string]string
	// authorizationError, if set, is returned in place of a code.
	authorizationError string
	// isHanging makes the token endpoint wait until the client gives up.
	isHanging bool

	t                  testing.TB
	redirectURIsByCode sync.Map
	lastCallbackURL    string
}

func startTestProvider(t testing.TB) *testProvider {
	provider := &testProvider{t: t, userInfo: map[string]string{
		"serial_number": "PNOLV-290200-20017",
		"given_name":    "ŽANETE",
		"family_name":   "ĶĒNIŅA-ĀBOLA",
	}}
	router := http.NewServeMux()
	router.HandleFunc("GET /trustedx-authserver/oauth/lvrtc-eipsign-as", provider.authorizeClient)
	router.HandleFunc("POST /trustedx-authserver/oauth/lvrtc-eipsign-as/token", provider.issueToken)
	router.HandleFunc("GET /trustedx-resources/openid/v1/users/me", provider.serveUserInfo)
	server := httptest.NewServer(router)
	t.Cleanup(server.Close)
	provider.URL = server.URL
	return provider
}

func (p *testProvider) issueCode(redirectURI string) string {
	code := rand.Text()
	p.redirectURIsByCode.Store(code, redirectURI)
	return code
}

func (p *testProvider) authorizeClient(w http.ResponseWriter, r *http.Request) {
	query := r.URL.Query()
	assert.Subset(p.t, query, url.Values{"response_type": {"code"}, "client_id": {clientID}, "scope": {"urn:lvrtc:fpeil:aa"}})
	response := url.Values{"state": {query.Get("state")}}
	if p.authorizationError != "" {
		response.Set("error", p.authorizationError)
	} else {
		response.Set("code", p.issueCode(query.Get("redirect_uri")))
	}
	p.lastCallbackURL = query.Get("redirect_uri") + "?" + response.Encode()
	http.Redirect(w, r, p.lastCallbackURL, http.StatusFound)
}

func (p *testProvider) issueToken(w http.ResponseWriter, r *http.Request) {
	if p.isHanging {
		// The server notices a closed connection only after it has read the body.
		_, _ = io.Copy(io.Discard, r.Body)
		<-r.Context().Done()
		return
	}
	redirectURI, isIssued := p.redirectURIsByCode.LoadAndDelete(r.PostFormValue("code"))
	switch {
	case r.Header.Get("Authorization") != clientAuthorization:
		p.writeJSON(w, http.StatusUnauthorized, map[string]string{"error": "invalid_client"})
	case !isIssued || r.PostFormValue("redirect_uri") != redirectURI || r.PostFormValue("grant_type") != "authorization_code":
		p.writeJSON(w, http.StatusBadRequest, map[string]string{"error": "invalid_grant", "error_description": r.PostFormValue("code")})
	default:
		p.writeJSON(w, http.StatusOK, map[string]any{"access_token": accessToken, "token_type": "Bearer", "expires_in": 120})
	}
}

func (p *testProvider) serveUserInfo(w http.ResponseWriter, r *http.Request) {
	if r.Header.Get("Authorization") != "Bearer "+accessToken || p.userInfo == nil {
		w.WriteHeader(http.StatusUnauthorized)
		return
	}
	p.writeJSON(w, http.StatusOK, p.userInfo)
}

func (p *testProvider) writeJSON(w http.ResponseWriter, statusCode int, body any) {
	w.Header().Set("Content-Type", "application/json;charset=utf-8")
	w.WriteHeader(statusCode)
	assert.NoError(p.t, json.NewEncoder(w).Encode(body))
}
