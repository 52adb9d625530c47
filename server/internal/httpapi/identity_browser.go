package httpapi

import (
	"net/http"

	"github.com/go-chi/chi/v5"

	"rosini.lv/server/internal/identity"
)

func (h *Handlers) addIdentityBrowserRoutes(router chi.Router) {
	router.Get("/identity/callback/{method}", h.receiveIdentityCallback)
	router.Post("/identity/callback/{method}", h.receiveIdentityCallback)
}

func (h *Handlers) receiveIdentityCallback(w http.ResponseWriter, r *http.Request) {
	r.Body = http.MaxBytesReader(w, r.Body, defaultMaxBodyBytes)
	if err := r.ParseForm(); err != nil {
		h.writeMalformedRequest(w, r, err)
		return
	}
	returnLink, err := h.Identity.HandleCallback(r.Context(), identity.Callback{
		Method:    identity.Method(chi.URLParam(r, "method")),
		Values:    r.Form,
		PublicURL: getPublicURL(r.Context()),
	})
	if err != nil {
		h.writeError(w, r, err)
		return
	}
	http.Redirect(w, r, returnLink, http.StatusSeeOther)
}
