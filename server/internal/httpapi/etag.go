package httpapi

import (
	"bytes"
	"fmt"
	"net/http"
	"strings"
	"sync"

	"github.com/cespare/xxhash/v2"
)

var bodyPool = sync.Pool{New: func() any { return new(bytes.Buffer) }}

type bufferedResponse struct {
	http.ResponseWriter
	statusCode int
	body       *bytes.Buffer
}

func (b *bufferedResponse) WriteHeader(statusCode int) { b.statusCode = statusCode }

func (b *bufferedResponse) Write(data []byte) (int, error) { return b.body.Write(data) }

// serveWithETag lets any cache store the response, but has it revalidated on each use, so that no count is stale.
func serveWithETag(w http.ResponseWriter, r *http.Request, next http.Handler) {
	response := &bufferedResponse{ResponseWriter: w, statusCode: http.StatusOK, body: bodyPool.Get().(*bytes.Buffer)}
	response.body.Reset()
	defer bodyPool.Put(response.body)
	next.ServeHTTP(response, r)

	if response.statusCode == http.StatusOK {
		etag := fmt.Sprintf(`"%x"`, xxhash.Sum64(response.body.Bytes()))
		w.Header().Set("ETag", etag)
		w.Header().Set("Cache-Control", "public, no-cache")
		if strings.Contains(r.Header.Get("If-None-Match"), etag) {
			w.WriteHeader(http.StatusNotModified)
			return
		}
	}
	w.Header().Set("Content-Length", fmt.Sprint(response.body.Len()))
	w.WriteHeader(response.statusCode)
	// A write fails only if the client has disconnected.
	_, _ = response.body.WriteTo(w)
}
