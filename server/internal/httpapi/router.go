package httpapi

import (
	"net/http"
	"net/netip"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"

	"rosini.lv/server/internal/metrics"
	"rosini.lv/server/internal/refusal"
)

// RouterOptions configures what applies to every request.
type RouterOptions struct {
	// ResolvePublicURL returns the server's address as the client of a request reaches it, with no trailing slash.
	ResolvePublicURL func(*http.Request) string
	// TrustedProxies are the only peers whose X-Forwarded-For header counts.
	TrustedProxies []netip.Prefix
	// NewRateLimiter returns a limiter for the given number of requests a minute.
	NewRateLimiter func(requestsPerMinute int) RateLimiter
	Metrics        *metrics.Metrics
}

// NewRouter returns the handler of the whole API.
func NewRouter(handlers *Handlers, options RouterOptions) (http.Handler, error) {
	operations, err := loadOperations(options.NewRateLimiter)
	if err != nil {
		return nil, err
	}

	router := chi.NewRouter()
	router.Use(
		newClientIPMiddleware(options.TrustedProxies),
		newRequestInfoMiddleware(options.ResolvePublicURL),
		handlers.newRecordingMiddleware(options.Metrics),
		handlers.recoverPanics,
		setDefaultHeaders,
		handlers.newAddressLimitMiddleware(options.NewRateLimiter(requestsPerAddressPerMinute)),
		middleware.GetHead,
	)
	router.NotFound(func(w http.ResponseWriter, r *http.Request) { handlers.writeError(w, r, refusal.ErrNotFound) })
	router.MethodNotAllowed(func(w http.ResponseWriter, r *http.Request) {
		writeRefusal(w, r, http.StatusMethodNotAllowed, &refusal.Error{Code: "method_not_allowed"})
	})

	handlers.addBrowserRoutes(router, operations)

	strictHandler := NewStrictHandlerWithOptions(handlers, nil, StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  handlers.writeMalformedRequest,
		ResponseErrorHandlerFunc: handlers.writeError,
	})
	HandlerWithOptions(strictHandler, ChiServerOptions{
		// Middleware on an inline router runs after routing, so it knows the operation.
		BaseRouter:       router.With(handlers.newOperationMiddleware(operations)),
		ErrorHandlerFunc: handlers.writeMalformedRequest,
	})
	return router, nil
}

func newClientIPMiddleware(trustedProxies []netip.Prefix) func(http.Handler) http.Handler {
	if len(trustedProxies) == 0 {
		return middleware.ClientIPFromRemoteAddr
	}
	return middleware.ClientIPFromXFF(mapSlice(trustedProxies, netip.Prefix.String)...)
}

func setDefaultHeaders(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		w.Header().Set("Cache-Control", "no-store")
		w.Header().Set("X-Content-Type-Options", "nosniff")
		w.Header().Set("Strict-Transport-Security", "max-age=31536000")
		next.ServeHTTP(w, r)
	})
}
