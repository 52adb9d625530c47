package sweeptest

import (
	"net/http"
	"strconv"
	"strings"
	"testing"
)

func TestMalformedJSON_IsRefused(t *testing.T) {
	bodies := []string{"", "{", "[]", "null", `"text"`, "\x00", `{"a":1,}`, strings.Repeat("[", 4000) + strings.Repeat("]", 4000)}
	s := newSweep(t)
	runForEachOperation(t, hasJSONBody, func(t *testing.T, o operation) {
		valid := s.buildValidRequest(t, o)
		for _, body := range append(bodies, string(valid.encodeBody(t))+"{") {
			assertRefusedWith(t, o, s.sendRequest(t, valid.withBody(body)), http.StatusBadRequest, body)
		}
	})
}

func TestWrongContentType_IsRefused(t *testing.T) {
	s := newSweep(t)
	runForEachOperation(t, func(o operation) bool { return o.RequestBody != nil }, func(t *testing.T, o operation) {
		valid := s.buildValidRequest(t, o)
		for _, contentType := range []string{"", "text/plain", "multipart/form-data", "multipart/form-data; boundary=other"} {
			assertRefusedWith(t, o, s.sendRequest(t, valid.withHeader("Content-Type", contentType)), http.StatusBadRequest, contentType)
		}
	})
}

func TestTruncatedUpload_IsRefused(t *testing.T) {
	s := newSweep(t)
	runForEachOperation(t, hasUpload, func(t *testing.T, o operation) {
		valid := s.buildValidRequest(t, o)

		assertRefused(t, o, s.sendRequest(t, valid.withBody(string(valid.rawBody[:len(valid.rawBody)/2]))), "half of the form")
	})
}

func TestOversizedBody_IsRefusedBeforeItIsSent(t *testing.T) {
	s := newSweep(t)
	runForEachOperation(t, isAnyOperation, func(t *testing.T, o operation) {
		oversized := s.buildValidRequest(t, o).withBody("").withHeader("Content-Length", strconv.Itoa(o.getMaxBodyBytes()+1))

		assertRefusedWith(t, o, s.sendRequest(t, oversized), http.StatusRequestEntityTooLarge, "Content-Length")
	})
}

func TestOversizedBody_IsRefusedWithoutContentLength(t *testing.T) {
	s := newSweep(t)
	runForEachOperation(t, hasJSONBody, func(t *testing.T, o operation) {
		valid := s.buildValidRequest(t, o)
		paddedBody := string(valid.encodeBody(t)) + strings.Repeat(" ", o.getMaxBodyBytes())

		received := s.sendRequest(t, valid.withBody(paddedBody).withHeader("Transfer-Encoding", "chunked"))

		assertRefusedWith(t, o, received, http.StatusRequestEntityTooLarge, "chunked body")
	})
}
