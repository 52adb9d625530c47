package httpapi

import (
	"github.com/go-chi/chi/v5"

	"rosini.lv/server/internal/webpage"
)

// addBrowserRoutes adds the operations tagged "browser", which have no generated handler.
func (h *Handlers) addBrowserRoutes(router chi.Router) {
	router.Get("/static/{name}", webpage.ServeStaticFile)
	h.addIdentityBrowserRoutes(router)
	h.addCampaignBrowserRoutes(router)
	h.addEmailBrowserRoutes(router)
}
