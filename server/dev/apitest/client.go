package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rosini.lv/server/internal/httpapi"
)

// httpClient follows no redirect, so that a test can read the Location header.
var httpClient = &http.Client{CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse }}

// JSON is a request body.
type JSON = map[string]any

// Client calls the API as one user or visitor. It is safe for concurrent use.
type Client struct {
	// UserID and Token are zero for a visitor.
	UserID uuid.UUID
	Token  string

	t         testing.TB
	serverURL string
	headers   map[string]string
	// allowsTransportErrors is false unless the test stops the server on purpose.
	allowsTransportErrors bool
}

// Response is a whole HTTP response.
type Response struct {
	StatusCode int
	Header     http.Header
	Body       []byte

	t testing.TB
}

// WithHeader returns a copy of the client that sends the header with every request.
func (c *Client) WithHeader(name, value string) *Client {
	copied := *c
	copied.headers = maps.Clone(c.headers)
	copied.headers[name] = value
	return &copied
}

// WithServerURL returns a copy of the client that calls another instance.
func (c *Client) WithServerURL(serverURL string) *Client {
	copied := *c
	copied.serverURL = serverURL
	return &copied
}

// WithTransportErrorsAllowed returns a copy of the client whose transport errors do not fail the test.
func (c *Client) WithTransportErrorsAllowed() *Client {
	copied := *c
	copied.allowsTransportErrors = true
	return &copied
}

// Get sends a GET request.
func (c *Client) Get(path string) Response { return c.SendRequest(http.MethodGet, path, nil) }

// Post sends a POST request.
func (c *Client) Post(path string, body any) Response {
	return c.SendRequest(http.MethodPost, path, body)
}

// Put sends a PUT request.
func (c *Client) Put(path string, body any) Response {
	return c.SendRequest(http.MethodPut, path, body)
}

// Patch sends a PATCH request.
func (c *Client) Patch(path string, body any) Response {
	return c.SendRequest(http.MethodPatch, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) Response { return c.SendRequest(http.MethodDelete, path, nil) }

// SignInitiative signs with every affirmation.
func (c *Client) SignInitiative(initiativeID uuid.UUID) Response {
	return c.Post("/initiatives/"+initiativeID.String()+"/signatures", JSON{"affirmations": []string{"age", "citizenship", "residency"}})
}

// SendRequest sends body as it is if it is a []byte, and otherwise as JSON.
// After a transport error the test fails, and the response has the status code 0.
func (c *Client) SendRequest(method, path string, body any) Response {
	c.t.Helper()
	response, err := c.exchangeMessages(method, path, body)
	if !c.allowsTransportErrors {
		assert.NoError(c.t, err, "%s %s", method, path)
	}
	response.t = c.t
	return response
}

func (c *Client) exchangeMessages(method, path string, body any) (response Response, err error) {
	encodedBody, isEncoded := body.([]byte)
	if !isEncoded && body != nil {
		if encodedBody, err = json.Marshal(body); err != nil {
			return Response{}, err
		}
	}
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.serverURL+path, bytes.NewReader(encodedBody))
	if err != nil {
		return Response{}, err
	}
	if body != nil {
		request.Header.Set("Content-Type", "application/json")
	}
	for name, value := range c.headers {
		request.Header.Set(name, value)
	}

	httpResponse, err := httpClient.Do(request)
	if err != nil {
		return Response{}, err
	}
	defer httpResponse.Body.Close()
	responseBody, err := io.ReadAll(httpResponse.Body)
	if err != nil {
		return Response{}, err
	}
	return Response{StatusCode: httpResponse.StatusCode, Header: httpResponse.Header, Body: responseBody}, nil
}

// RequireStatus stops the test unless the response has expectedStatusCode.
func (r Response) RequireStatus(expectedStatusCode int) Response {
	r.t.Helper()
	require.Equal(r.t, expectedStatusCode, r.StatusCode, "response body: %s", r.Body)
	return r
}

// RequireRefusal stops the test unless the response is the expected refusal, and returns it.
func (r Response) RequireRefusal(expectedStatusCode int, expectedCode string) httpapi.Refusal {
	r.t.Helper()
	refusal := DecodeBody[httpapi.Refusal](r, expectedStatusCode)
	require.Equal(r.t, expectedCode, refusal.Code)
	require.NotEmpty(r.t, refusal.Message)
	return refusal
}

// DecodeBody returns the JSON body of a response that must have expectedStatusCode.
func DecodeBody[Body any](response Response, expectedStatusCode int) Body {
	response.t.Helper()
	var body Body
	require.NoError(response.t, json.Unmarshal(response.RequireStatus(expectedStatusCode).Body, &body))
	return body
}
