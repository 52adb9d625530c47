package httpapi

import (
	"net/http"
	"time"

	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/httprate"

	"rosini.lv/server/internal/refusal"
)

// requestsPerAddressPerMinute allows for a few hundred active phones behind one carrier address.
const requestsPerAddressPerMinute = 6000

// RateLimiter counts a request under key, and reports whether it is over the limit.
type RateLimiter func(w http.ResponseWriter, r *http.Request, key string) (isOverLimit bool)

// NewRateLimiter returns a sliding-window limiter that counts in this instance's memory.
func NewRateLimiter(requestsPerMinute int) RateLimiter {
	onlyRetryAfter := httprate.WithResponseHeaders(httprate.ResponseHeaders{RetryAfter: "Retry-After"})
	return httprate.NewRateLimiter(requestsPerMinute, time.Minute, onlyRetryAfter).OnLimit
}

func (h *Handlers) newAddressLimitMiddleware(isOverLimit RateLimiter) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			if isOverLimit(w, r, getAddressKey(r)) {
				h.writeError(w, r, refusal.ErrRateLimited)
				return
			}
			next.ServeHTTP(w, r)
		})
	}
}

// getAddressKey returns the client's IPv4 address, or its IPv6 /64 prefix.
func getAddressKey(r *http.Request) string {
	return httprate.CanonicalizeIP(middleware.GetClientIP(r.Context()))
}

// getCallerKey returns the user id of an authenticated request, and otherwise the address.
func getCallerKey(r *http.Request) string {
	if session := getOptionalSession(r.Context()); session != nil {
		return session.UserID.String()
	}
	return getAddressKey(r)
}
