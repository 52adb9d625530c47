package httpapi

import (
	"context"
	"encoding/json"
	"net/http"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/google/uuid"

	"rosini.lv/server/internal/messages"
	"rosini.lv/server/internal/sharepage"
)

func (h *Handlers) addCampaignBrowserRoutes(router chi.Router) {
	router = router.With(applyDefaultTimeout)
	router.Get("/initiatives/{id}/live", h.watchLiveCount)
	router.Get("/i/{id}", func(w http.ResponseWriter, r *http.Request) { serveWithETag(w, r, http.HandlerFunc(h.getSharePage)) })
	router.Get("/i/{id}/image.png", h.newFileHandler("image/png", "public, max-age=300", h.getShareImage))
	router.Get("/i/{id}/qr.svg", h.newFileHandler("image/svg+xml", "public, max-age=86400", h.getShareQRCode))
	router.Get("/.well-known/apple-app-site-association", h.newAssociationHandler(h.SharePages.AppLinks.BuildAppleAssociation))
	router.Get("/.well-known/assetlinks.json", h.newAssociationHandler(h.SharePages.AppLinks.BuildAndroidAssetLinks))
}

func applyDefaultTimeout(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		ctx, cancel := context.WithTimeout(r.Context(), defaultTimeoutSeconds*time.Second)
		defer cancel()
		next.ServeHTTP(w, r.WithContext(ctx))
	})
}

// getRoutedID returns the path's id, or uuid.Nil, which names nothing, if it is malformed.
func getRoutedID(r *http.Request) uuid.UUID {
	id, err := uuid.Parse(chi.URLParam(r, "id"))
	if err != nil {
		return uuid.Nil
	}
	return id
}

// negotiateLanguage returns the language of the lang parameter, or else that of Accept-Language.
func negotiateLanguage(w http.ResponseWriter, r *http.Request) string {
	if requested := r.URL.Query().Get("lang"); requested != "" {
		return messages.MatchLanguage(requested)
	}
	w.Header().Add("Vary", "Accept-Language")
	return getLanguage(r.Context())
}

func (h *Handlers) getSharePage(w http.ResponseWriter, r *http.Request) {
	request := sharepage.PageRequest{InitiativeID: getRoutedID(r), Language: negotiateLanguage(w, r), PublicURL: getPublicURL(r.Context())}
	if err := h.SharePages.WritePage(r.Context(), w, request); err != nil {
		h.Logger.WarnContext(r.Context(), "share page failed", "error", err)
		if err := sharepage.WriteErrorPage(w, request.Language); err != nil {
			h.writeError(w, r, err)
		}
	}
}

func (h *Handlers) getShareImage(w http.ResponseWriter, r *http.Request) ([]byte, error) {
	summary, err := h.Campaigns.GetPublicSummary(r.Context(), getRoutedID(r))
	if err != nil {
		return nil, err
	}
	return h.SharePages.GetImage(r.Context(), summary, negotiateLanguage(w, r))
}

func (h *Handlers) getShareQRCode(_ http.ResponseWriter, r *http.Request) ([]byte, error) {
	summary, err := h.Campaigns.GetPublicSummary(r.Context(), getRoutedID(r))
	if err != nil {
		return nil, err
	}
	return sharepage.RenderQRCode(sharepage.BuildURL(getPublicURL(r.Context()), summary.ID))
}

func (h *Handlers) newAssociationHandler(buildContent func() (any, error)) http.HandlerFunc {
	return h.newFileHandler("application/json", "public, max-age=3600", func(http.ResponseWriter, *http.Request) ([]byte, error) {
		content, err := buildContent()
		if err != nil {
			return nil, err
		}
		return json.Marshal(content)
	})
}

func (h *Handlers) newFileHandler(
	contentType, cacheControl string, getFile func(http.ResponseWriter, *http.Request) ([]byte, error),
) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		file, err := getFile(w, r)
		if err != nil {
			h.writeError(w, r, err)
			return
		}
		w.Header().Set("Content-Type", contentType)
		w.Header().Set("Cache-Control", cacheControl)
		// A write fails only if the client has disconnected.
		_, _ = w.Write(file)
	}
}
