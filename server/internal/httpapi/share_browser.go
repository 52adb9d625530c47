package httpapi

import (
	"encoding/json"
	"net/http"

	"github.com/go-chi/chi/v5"
)

func (h *Handlers) addCampaignBrowserRoutes(router chi.Router) {
	router.Get("/initiatives/{id}/live", h.watchLiveCount)
	router.Get("/.well-known/apple-app-site-association", h.newAssociationHandler(h.SharePages.AppLinks.BuildAppleAssociation))
	router.Get("/.well-known/assetlinks.json", h.newAssociationHandler(h.SharePages.AppLinks.BuildAndroidAssetLinks))
}

func (h *Handlers) newAssociationHandler(buildContent func() (any, error)) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		content, err := buildContent()
		if err != nil {
			h.writeError(w, r, err)
			return
		}
		w.Header().Set("Content-Type", "application/json")
		w.Header().Set("Cache-Control", "public, max-age=3600")
		// A write fails only if the client has disconnected.
		_ = json.NewEncoder(w).Encode(content)
	}
}
