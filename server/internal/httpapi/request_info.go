package httpapi

import (
	"context"
	"net/http"

	"rosini.lv/server/internal/identity"
	"rosini.lv/server/internal/messages"
)

type requestInfoKey struct{}

// requestInfo is what the middleware knows of a request, and the strict handlers read from its context.
type requestInfo struct {
	acceptLanguage string
	publicURL      string
	// session is nil until the request is authenticated.
	session *identity.Session
}

func newRequestInfoMiddleware(resolvePublicURL func(*http.Request) string) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			info := &requestInfo{acceptLanguage: r.Header.Get("Accept-Language"), publicURL: resolvePublicURL(r)}
			next.ServeHTTP(w, r.WithContext(context.WithValue(r.Context(), requestInfoKey{}, info)))
		})
	}
}

func getRequestInfo(ctx context.Context) *requestInfo {
	return ctx.Value(requestInfoKey{}).(*requestInfo)
}

// getLanguage returns "lv" or "en".
func getLanguage(ctx context.Context) string {
	return messages.MatchLanguage(getRequestInfo(ctx).acceptLanguage)
}

func getPublicURL(ctx context.Context) string {
	return getRequestInfo(ctx).publicURL
}

// getSession returns the caller of an operation whose security requires a token.
func getSession(ctx context.Context) identity.Session {
	return *getOptionalSession(ctx)
}

// getOptionalSession returns the caller, or nil for a visitor.
func getOptionalSession(ctx context.Context) *identity.Session {
	return getRequestInfo(ctx).session
}
