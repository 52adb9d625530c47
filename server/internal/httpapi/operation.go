package httpapi

import (
	"context"
	"net/http"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"

	"rosini.lv/server/api"
	"rosini.lv/server/internal/refusal"
)

const (
	defaultMaxBodyBytes = 128 << 10
	// defaultTimeoutSeconds ends a request before the app's own timeout of 15 seconds does.
	defaultTimeoutSeconds = 12
	// responseWriteTimeout is the time that a client has to read the response after the handler's timeout.
	responseWriteTimeout = 20 * time.Second
)

type accessLevel int

const (
	accessPublic accessLevel = iota
	accessOptionalToken
	accessUser
	accessModerator
)

// operation holds the rules that the OpenAPI document states for one method and path.
type operation struct {
	route        *routers.Route
	access       accessLevel
	isCacheable  bool
	maxBodyBytes int64
	timeout      time.Duration
	// rateLimiter is nil if only the limit per address applies.
	rateLimiter RateLimiter
}

// checkLimits refuses a request that exceeds the rate limit, or that declares too large a body.
func (o operation) checkLimits(w http.ResponseWriter, r *http.Request) error {
	if o.rateLimiter != nil && o.rateLimiter(w, r, getCallerKey(r)) {
		return refusal.ErrRateLimited
	}
	if r.ContentLength > o.maxBodyBytes {
		return refusal.ErrTooLarge
	}
	return nil
}

type operationKey struct {
	method, path string
}

// getRoutedOperation returns the default body limit for a route that the document omits, such as a static file.
func getRoutedOperation(operations map[operationKey]operation, r *http.Request) operation {
	if routed, isDocumented := operations[operationKey{r.Method, getRoutePattern(r)}]; isDocumented {
		return routed
	}
	return operation{maxBodyBytes: defaultMaxBodyBytes}
}

func loadOperations(newRateLimiter func(int) RateLimiter) (map[operationKey]operation, error) {
	document, err := api.LoadDocument()
	if err != nil {
		return nil, err
	}
	operations := map[operationKey]operation{}
	for path, pathItem := range document.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			loaded := operation{
				route:        &routers.Route{Spec: document, Path: path, PathItem: pathItem, Method: method, Operation: definition},
				access:       getAccessLevel(definition),
				isCacheable:  definition.Extensions["x-cacheable"] == true,
				maxBodyBytes: int64(getIntegerExtension(definition, "x-max-body-bytes", defaultMaxBodyBytes)),
				timeout:      time.Duration(getIntegerExtension(definition, "x-timeout-seconds", defaultTimeoutSeconds)) * time.Second,
			}
			if requestsPerMinute := getIntegerExtension(definition, "x-rate-limit", 0); requestsPerMinute > 0 {
				loaded.rateLimiter = newRateLimiter(requestsPerMinute)
			}
			operations[operationKey{method, path}] = loaded
			if method == http.MethodGet {
				operations[operationKey{http.MethodHead, path}] = loaded
			}
		}
	}
	return operations, nil
}

func getIntegerExtension(definition *openapi3.Operation, name string, defaultValue int) int {
	if value, isSet := definition.Extensions[name].(float64); isSet {
		return int(value)
	}
	return defaultValue
}

// getAccessLevel reads the operation's security, in which an empty requirement makes the token optional.
func getAccessLevel(definition *openapi3.Operation) accessLevel {
	access := accessPublic
	for _, requirement := range getValue(definition.Security) {
		if len(requirement) == 0 {
			return accessOptionalToken
		}
		access = accessUser
		if _, requiresModerator := requirement["moderatorAuth"]; requiresModerator {
			access = accessModerator
		}
	}
	return access
}

// newOperationMiddleware enforces the rules of the routed operation before its handler runs.
func (h *Handlers) newOperationMiddleware(operations map[operationKey]operation) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			routed := getRoutedOperation(operations, r)
			if routed.timeout > defaultTimeoutSeconds*time.Second {
				extendConnectionDeadlines(w, routed.timeout)
			}
			ctx, cancel := context.WithTimeout(r.Context(), routed.timeout)
			defer cancel()
			r = r.WithContext(ctx)

			if err := h.checkRequest(w, r, routed); err != nil {
				h.writeError(w, r, err)
			} else if routed.isCacheable {
				serveWithETag(w, r, next)
			} else {
				next.ServeHTTP(w, r)
			}
		})
	}
}

// extendConnectionDeadlines ignores errors: they mean a closed connection, which the next read or write reports.
func extendConnectionDeadlines(w http.ResponseWriter, timeout time.Duration) {
	controller := http.NewResponseController(w)
	_ = controller.SetReadDeadline(time.Now().Add(timeout))
	_ = controller.SetWriteDeadline(time.Now().Add(timeout + responseWriteTimeout))
}

func (h *Handlers) checkRequest(w http.ResponseWriter, r *http.Request, routed operation) error {
	if err := h.authorizeRequest(r, routed.access); err != nil {
		return err
	}
	if err := routed.checkLimits(w, r); err != nil {
		return err
	}
	r.Body = http.MaxBytesReader(w, r.Body, routed.maxBodyBytes)
	return validateRequest(r, routed.route)
}

func (h *Handlers) authorizeRequest(r *http.Request, access accessLevel) error {
	authorization := r.Header.Get("Authorization")
	if access == accessPublic || (access == accessOptionalToken && authorization == "") {
		return nil
	}
	scheme, token, _ := strings.Cut(authorization, " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return refusal.ErrUnauthenticated
	}
	session, err := h.Identity.AuthenticateToken(r.Context(), token)
	if err != nil {
		return err
	}
	if access == accessModerator && !session.IsModerator() {
		return refusal.ErrForbidden
	}
	getRequestInfo(r.Context()).session = &session
	return nil
}
