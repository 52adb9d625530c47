package httpapi_test

import (
	"bytes"
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/fixtures"
)

// tokenExchangeLimit is the x-rate-limit of the token exchange, which counts by address.
const tokenExchangeLimit = 300

func TestRefusal_IsLatvianByDefault(t *testing.T) {
	server := apitest.NewServer(t)

	refusal := server.NewVisitor().WithHeader("Accept-Language", "").Get("/me").RequireRefusal(http.StatusUnauthorized, "unauthenticated")

	assert.Equal(t, "Lai turpinātu, apliecini savu identitāti.", refusal.Message)
}

func TestRefusal_HidesInternalError(t *testing.T) {
	server := apitest.NewServer(t)
	server.ExecuteSQL("ALTER TABLE municipalities RENAME TO missing_table")

	response := server.NewVisitor().Get("/municipalities")

	response.RequireRefusal(http.StatusInternalServerError, "internal")
	assert.NotContains(t, string(response.Body), "municipalities")
}

func TestValidation_NamesTheInvalidParameter(t *testing.T) {
	server := apitest.NewServer(t)

	for path, expectedField := range map[string]string{
		"/initiatives?limit=101":                          "limit",
		"/initiatives?sort=random":                        "sort",
		"/initiatives?municipality_id=99999999999":        "municipality_id",
		"/initiatives?search=%00":                         "search",
		"/initiatives?search=%FF":                         "search",
		"/initiatives?search=" + strings.Repeat("a", 121): "search",
		"/initiatives/not-a-uuid":                         "id",
	} {
		refusal := server.NewVisitor().Get(path).RequireRefusal(http.StatusBadRequest, "invalid_request")
		assert.Contains(t, *refusal.Fields, expectedField, path)
	}
}

func TestValidation_NamesTheFieldWithNUL(t *testing.T) {
	server := apitest.NewServer(t)

	response := server.NewVisitor().Post("/identity/sessions", apitest.JSON{"return_url": "rosini://identity\x00"})

	refusal := response.RequireRefusal(http.StatusBadRequest, "invalid_request")
	assert.Equal(t, map[string]string{"return_url": "Contains a character that cannot be stored"}, *refusal.Fields)
}

func TestValidation_RejectsOversizedBody(t *testing.T) {
	server := apitest.NewServer(t)

	response := server.NewVisitor().Post("/identity/sessions", bytes.Repeat([]byte(" "), 128<<10+1))

	response.RequireRefusal(http.StatusRequestEntityTooLarge, "too_large")
}

func TestETag_AnswersNotModifiedUntilCountChanges(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID := server.CreateInitiative(fixtures.Initiative{})
	visitor := server.NewVisitor()
	revalidatingVisitor := visitor.WithHeader("If-None-Match", visitor.Get("/initiatives").Header.Get("ETag"))

	revalidatingVisitor.Get("/initiatives").RequireStatus(http.StatusNotModified)
	server.SignInCitizen().SignInitiative(initiativeID)
	revalidatingVisitor.Get("/initiatives").RequireStatus(http.StatusOK)
}

func TestPrivateResponse_IsNotStored(t *testing.T) {
	server := apitest.NewServer(t)

	assert.Equal(t, "no-store", server.SignInCitizen().Get("/me").Header.Get("Cache-Control"))
}

func TestRateLimit_CountsEachUserSeparately(t *testing.T) {
	const signingLimit = 60
	server := apitest.NewServer(t, apitest.WithRateLimits())
	user := server.SignInCitizen()

	// Twice the limit, since the sliding window may start a new minute during the loop.
	var lastResponse apitest.Response
	for range 2*signingLimit + 1 {
		lastResponse = user.SignInitiative(uuid.New())
	}

	lastResponse.RequireRefusal(http.StatusTooManyRequests, "rate_limited")
	server.SignInCitizen().SignInitiative(uuid.New()).RequireStatus(http.StatusNotFound)
}

func TestRateLimit_AppliesToBankFormPage(t *testing.T) {
	const formPageLimit = 300
	visitor := apitest.NewServer(t, apitest.WithRateLimits()).NewVisitor()

	var statusCodes []int
	for range 2*formPageLimit + 1 {
		statusCodes = append(statusCodes, visitor.Get("/identity/sessions/"+uuid.NewString()+"/form").StatusCode)
	}

	assert.Contains(t, statusCodes, http.StatusTooManyRequests)
}

// countRateLimited sends more token exchanges than the limit, each with another X-Forwarded-For address.
func countRateLimited(server *apitest.Server) (limitedCount int) {
	for index := range 2*tokenExchangeLimit + 1 {
		visitor := server.NewVisitor().WithHeader("X-Forwarded-For", fmt.Sprintf("2001:db8:%x::1", index))
		if visitor.Post("/identity/sessions/"+uuid.NewString()+"/token", apitest.JSON{}).StatusCode == http.StatusTooManyRequests {
			limitedCount++
		}
	}
	return limitedCount
}

func TestRateLimit_IgnoresForwardedAddressFromUntrustedPeer(t *testing.T) {
	assert.Positive(t, countRateLimited(apitest.NewServer(t, apitest.WithRateLimits())))
}

func TestRateLimit_UsesForwardedAddressFromTrustedProxy(t *testing.T) {
	server := apitest.NewServer(t, apitest.WithRateLimits(), apitest.WithSetting("TRUSTED_PROXIES", "127.0.0.1/32"))

	assert.Zero(t, countRateLimited(server))
}
