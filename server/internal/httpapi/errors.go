package httpapi

import (
	"encoding/json"
	"errors"
	"net/http"

	"rosini.lv/server/internal/calendar"
	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/messages"
	"rosini.lv/server/internal/refusal"
)

var statusCodes = map[refusal.Kind]int{
	refusal.Malformed:       http.StatusBadRequest,
	refusal.Unauthenticated: http.StatusUnauthorized,
	refusal.Forbidden:       http.StatusForbidden,
	refusal.NotFound:        http.StatusNotFound,
	refusal.Conflict:        http.StatusConflict,
	refusal.TooLarge:        http.StatusRequestEntityTooLarge,
	refusal.Invalid:         http.StatusUnprocessableEntity,
	refusal.RateLimited:     http.StatusTooManyRequests,
	refusal.Unavailable:     http.StatusServiceUnavailable,
}

// writeError responds with the refusal in err. Any other error goes to the log, and the client learns nothing of it.
func (h *Handlers) writeError(w http.ResponseWriter, r *http.Request, err error) {
	if refused, isRefusal := errors.AsType[*refusal.Error](err); isRefusal {
		writeRefusal(w, r, statusCodes[refused.Kind], refused)
		return
	}
	if r.Context().Err() != nil {
		h.Logger.WarnContext(r.Context(), "request timed out or was cancelled", "route", getRoutePattern(r), "error", err)
		writeRefusal(w, r, http.StatusServiceUnavailable, refusal.ErrUnavailable)
		return
	}
	h.Logger.ErrorContext(r.Context(), "request failed", "route", getRoutePattern(r), "error", err)
	if database.IsUnavailable(err) {
		writeRefusal(w, r, http.StatusServiceUnavailable, refusal.ErrUnavailable)
		return
	}
	writeRefusal(w, r, http.StatusInternalServerError, &refusal.Error{Code: "internal"})
}

// writeMalformedRequest responds to a request that the generated code cannot decode.
func (h *Handlers) writeMalformedRequest(w http.ResponseWriter, r *http.Request, err error) {
	h.writeError(w, r, convertValidationError(err))
}

func writeRefusal(w http.ResponseWriter, r *http.Request, statusCode int, refused *refusal.Error) {
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(statusCode)
	// A write fails only if the client has disconnected.
	_ = json.NewEncoder(w).Encode(translateRefusal(refused, getLanguage(r.Context())))
}

func translateRefusal(refused *refusal.Error, language string) Refusal {
	var data map[string]any
	if refused.SignedAt != nil {
		data = map[string]any{"SignedOn": calendar.FormatDate(calendar.GetDate(*refused.SignedAt), language)}
	}
	body := Refusal{
		Code:     refused.Code,
		Message:  messages.Translate(language, "refusal."+refused.Code, data),
		SignedAt: refused.SignedAt,
	}
	if len(refused.Fields) > 0 {
		fields := make(map[string]string, len(refused.Fields))
		for name, fieldError := range refused.Fields {
			fields[name] = messages.Translate(language, "field."+fieldError.Code, fieldError.Data)
		}
		body.Fields = &fields
	}
	return body
}
