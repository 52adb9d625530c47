package httpapi

import (
	"net/http"
	"strings"

	"github.com/go-chi/chi/v5"

	"rosini.lv/server/internal/refusal"
	"rosini.lv/server/internal/webpage"
)

// addBrowserRoutes adds the operations tagged "browser", which have no generated handler.
func (h *Handlers) addBrowserRoutes(router chi.Router, operations map[operationKey]operation) {
	router = router.With(h.newBrowserLimitMiddleware(operations))
	router.Get("/static/{name}", webpage.ServeStaticFile)
	h.addIdentityBrowserRoutes(router)
	h.addCampaignBrowserRoutes(router.With(h.refuseNULInQuery))
	h.addEmailBrowserRoutes(router.With(applyDefaultTimeout))
}

// newBrowserLimitMiddleware enforces the routed operation's rate limit and body limit.
func (h *Handlers) newBrowserLimitMiddleware(operations map[operationKey]operation) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			if err := getRoutedOperation(operations, r).checkLimits(w, r); err != nil {
				h.writeError(w, r, err)
				return
			}
			next.ServeHTTP(w, r)
		})
	}
}

func (h *Handlers) refuseNULInQuery(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if strings.Contains(r.URL.RawQuery, "%00") {
			h.writeError(w, r, newMalformedField("query", refusal.FieldError{Code: "forbidden_character"}))
			return
		}
		next.ServeHTTP(w, r)
	})
}
