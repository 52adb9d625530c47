package httpapi

import "github.com/go-chi/chi/v5"

// addBrowserRoutes adds the operations tagged "browser", which have no generated handler.
func (h *Handlers) addBrowserRoutes(router chi.Router) {
	h.addIdentityBrowserRoutes(router)
	h.addCampaignBrowserRoutes(router)
}
