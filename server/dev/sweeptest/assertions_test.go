package sweeptest

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"rosini.lv/server/internal/httpapi"
)

// assertRefused checks for a 4xx status with a refusal that has a code and a message, or with a web page.
func assertRefused(t *testing.T, o operation, received response, description string) {
	t.Helper()
	isClientError := received.statusCode >= http.StatusBadRequest && received.statusCode < http.StatusInternalServerError
	if !assert.True(t, isClientError, "%.80q gave %d: %.200q", description, received.statusCode, received.body) {
		return
	}
	if isBrowserOperation(o) && received.header.Get("Content-Type") == "text/html; charset=utf-8" {
		return
	}
	var refusal httpapi.Refusal
	assert.NoError(t, json.Unmarshal([]byte(received.body), &refusal), "%.80q gave %.200q", description, received.body)
	assert.NotEmpty(t, refusal.Code, "%.80q", description)
	assert.NotEmpty(t, refusal.Message, "%.80q", description)
}

func assertRefusedWith(t *testing.T, o operation, received response, expectedStatusCode int, description string) {
	t.Helper()
	assertRefused(t, o, received, description)
	assert.Equal(t, expectedStatusCode, received.statusCode, "%.80q", description)
}

// assertAcceptedOrRefused applies to input that the contract allows but that the operation may refuse.
func assertAcceptedOrRefused(t *testing.T, o operation, received response, description string) {
	t.Helper()
	if received.statusCode >= http.StatusBadRequest {
		assertRefused(t, o, received, description)
	}
}
