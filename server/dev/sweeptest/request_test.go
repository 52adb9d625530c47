package sweeptest

import (
	"bufio"
	"bytes"
	"cmp"
	"encoding/json"
	"fmt"
	"io"
	"maps"
	"net"
	"net/http"
	"net/url"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"
)

const (
	exchangeTimeout = time.Minute
	inBody          = "body"
)

// position is a place for a value in a request: a parameter, or a body field whose nested name is joined with dots.
type position struct {
	// location is inBody, or the `in` of a parameter.
	location string
	name     string
}

func (p position) String() string { return p.location + " " + p.name }

type request struct {
	operation operation
	values    map[position]any
	headers   map[string]string
	// rawBody, unless it is nil, replaces the JSON of the body fields.
	rawBody []byte
}

type response struct {
	statusCode int
	header     http.Header
	body       string
}

func (r request) withValue(target position, value any) request {
	r.values = maps.Clone(r.values)
	r.values[target] = value
	return r
}

// withHeader removes the header if value is empty.
func (r request) withHeader(name, value string) request {
	r.headers = maps.Clone(r.headers)
	r.headers[name] = value
	return r
}

func (r request) withBody(body string) request {
	r.rawBody = []byte(body)
	return r
}

func (r request) encodeBody(t *testing.T) []byte {
	if r.rawBody != nil || r.operation.getJSONSchema() == nil {
		return r.rawBody
	}
	fields := map[string]any{}
	for target, value := range r.values {
		if target.location == inBody {
			fields[target.name] = value
		}
	}
	body, err := json.Marshal(nestFields(fields))
	require.NoError(t, err)
	return body
}

// nestFields moves the value of "parent.child" into an object, and that of "parent.0" into an array, in place of "parent".
func nestFields(fields map[string]any) map[string]any {
	nested := maps.Clone(fields)
	for name, value := range fields {
		parentName, childName, isNested := strings.Cut(name, ".")
		if !isNested {
			continue
		}
		delete(nested, name)
		if childName == "0" {
			nested[parentName] = []any{value}
		} else {
			nested[parentName] = map[string]any{childName: value}
		}
	}
	return nested
}

// encode writes the HTTP message by hand, since net/http refuses to send a NUL or a wrong Content-Length.
func (r request) encode(t *testing.T, host string) []byte {
	path, query, headers := r.operation.path, url.Values{}, maps.Clone(r.headers)
	for target, value := range r.values {
		switch target.location {
		case openapi3.ParameterInPath:
			path = strings.Replace(path, "{"+target.name+"}", url.PathEscape(fmt.Sprint(value)), 1)
		case openapi3.ParameterInQuery:
			query.Set(target.name, fmt.Sprint(value))
		case openapi3.ParameterInHeader:
			headers[target.name] = fmt.Sprint(value)
		}
	}
	body := r.encodeBody(t)
	if headers["Transfer-Encoding"] == "chunked" {
		body = fmt.Appendf(nil, "%x\r\n%s\r\n0\r\n\r\n", len(body), body)
	} else {
		headers["Content-Length"] = cmp.Or(headers["Content-Length"], strconv.Itoa(len(body)))
	}

	var message bytes.Buffer
	fmt.Fprintf(&message, "%s %s?%s HTTP/1.1\r\nHost: %s\r\nConnection: close\r\n", r.operation.method, path, query.Encode(), host)
	for name, value := range headers {
		if value != "" {
			fmt.Fprintf(&message, "%s: %s\r\n", name, value)
		}
	}
	message.WriteString("\r\n")
	message.Write(body)
	return message.Bytes()
}

func (s *sweep) sendRequest(t *testing.T, sent request) response {
	t.Helper()
	host := strings.TrimPrefix(s.URL, "http://")
	connection, err := net.Dial("tcp", host)
	require.NoError(t, err)
	defer connection.Close()
	require.NoError(t, connection.SetDeadline(time.Now().Add(exchangeTimeout)))

	// The server may refuse a request, and close the connection, before all of it is written.
	_, _ = connection.Write(sent.encode(t, host))
	received, err := http.ReadResponse(bufio.NewReader(connection), nil)
	require.NoError(t, err)
	defer received.Body.Close()
	body, err := io.ReadAll(received.Body)
	require.NoError(t, err)
	return response{received.StatusCode, received.Header, string(body)}
}
