package httpapi

import (
	"context"
	"crypto/rand"
	_ "embed"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/google/uuid"

	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/identity"
	"rosini.lv/server/internal/messages"
	"rosini.lv/server/internal/refusal"
	"rosini.lv/server/internal/webpage"
)

const (
	// identityRouteTimeout leaves time to store the outcome after the provider's own timeout.
	identityRouteTimeout = identity.DefaultProviderTimeout + 5*time.Second
	maxCallbackBodyBytes = 64 << 10
	// nonceCookieLifetime outlasts the identity session, so that a late callback returns to the app as session_expired.
	nonceCookieLifetime = time.Hour
	// formPagePolicy has no form-action, which browsers also apply to the bank's redirects.
	formPagePolicy = "default-src 'none'; script-src 'nonce-%s'; style-src 'self'; font-src 'self'; img-src 'self'; " +
		"base-uri 'none'; frame-ancestors 'none'"
)

//go:embed identity_form.html
var identityFormSource string

var identityFormTemplate = webpage.MustParse(identityFormSource)

type identityFormContent struct {
	Request                           identity.Request
	Message, ButtonLabel, ScriptNonce string
}

func (h *Handlers) addIdentityBrowserRoutes(router chi.Router) {
	router.Get("/identity/sessions/{id}/form", h.adaptIdentityHandler(h.serveIdentityForm))

	callbackRouter := router.With(middleware.RequestSize(maxCallbackBodyBytes))
	callbackRouter.Get("/identity/callback/{method}", h.adaptIdentityHandler(h.receiveIdentityCallback))
	callbackRouter.Post("/identity/callback/{method}", h.adaptIdentityHandler(h.receiveIdentityCallback))
}

// adaptIdentityHandler gives handle a timeout, and shows its error as a page.
func (h *Handlers) adaptIdentityHandler(handle func(http.ResponseWriter, *http.Request) error) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		ctx, cancel := context.WithTimeout(r.Context(), identityRouteTimeout)
		defer cancel()
		if err := handle(w, r.WithContext(ctx)); err != nil {
			h.writeIdentityErrorPage(w, r, err)
		}
	}
}

func (h *Handlers) serveIdentityForm(w http.ResponseWriter, r *http.Request) error {
	identitySessionID, err := uuid.Parse(chi.URLParam(r, "id"))
	if err != nil {
		return refusal.ErrNotFound
	}
	page, err := h.Identity.BuildFormPage(r.Context(), identitySessionID, getPublicURL(r.Context()))
	if err != nil {
		return err
	}
	if page.ReturnLink != "" {
		http.Redirect(w, r, page.ReturnLink, http.StatusSeeOther)
		return nil
	}

	http.SetCookie(w, &http.Cookie{
		Name:     getNonceCookieName(page.Method),
		Value:    page.Attempt.Nonce,
		Path:     "/",
		MaxAge:   int(nonceCookieLifetime.Seconds()),
		Secure:   true,
		HttpOnly: true,
		// The bank returns with a cross-site POST.
		SameSite: http.SameSiteNoneMode,
	})
	language := string(page.Attempt.Language)
	bankName := map[string]any{"Bank": messages.Translate(language, "identity.bank_name."+string(page.Method), nil)}
	content := identityFormContent{
		Request:     page.Request,
		Message:     messages.Translate(language, "identity.form.message", nil),
		ButtonLabel: messages.Translate(language, "identity.form.button", nil),
		ScriptNonce: rand.Text(),
	}
	w.Header().Set("Content-Security-Policy", fmt.Sprintf(formPagePolicy, content.ScriptNonce))
	return identityFormTemplate.Write(w, http.StatusOK, webpage.Page{
		Language: language,
		Title:    messages.Translate(language, "identity.form.title", bankName),
		Content:  content,
	})
}

func (h *Handlers) receiveIdentityCallback(w http.ResponseWriter, r *http.Request) error {
	// The parser's error can quote the response.
	if err := r.ParseForm(); err != nil {
		return fmt.Errorf("form is malformed or over %d bytes: %w", maxCallbackBodyBytes, refusal.ErrMalformed)
	}
	callback := identity.Callback{
		Method:    identity.Method(chi.URLParam(r, "method")),
		Values:    r.Form,
		PublicURL: getPublicURL(r.Context()),
	}
	if cookie, err := r.Cookie(getNonceCookieName(callback.Method)); err == nil {
		callback.CookieNonce = cookie.Value
	}
	returnLink, err := h.Identity.HandleCallback(r.Context(), callback)
	if err != nil {
		return err
	}
	http.Redirect(w, r, returnLink, http.StatusSeeOther)
	return nil
}

// getNonceCookieName uses the __Host- prefix, so that no other host of the domain can set the cookie.
func getNonceCookieName(method identity.Method) string {
	return "__Host-identity-" + string(method)
}

// writeIdentityErrorPage is the last resort: with no identity session, there is no return URL to redirect to.
func (h *Handlers) writeIdentityErrorPage(w http.ResponseWriter, r *http.Request, cause error) {
	statusCode, messagePrefix := http.StatusBadRequest, "identity.unknown_session"
	if _, isRefusal := errors.AsType[*refusal.Error](cause); isRefusal {
		h.Logger.WarnContext(r.Context(), "request belongs to no identity session", "route", getRoutePattern(r), "cause", cause)
	} else {
		statusCode, messagePrefix = http.StatusInternalServerError, "identity.server_error"
		h.Logger.ErrorContext(r.Context(), "request failed", "route", getRoutePattern(r), "error", cause)
	}
	if database.IsUnavailable(cause) {
		statusCode = http.StatusServiceUnavailable
	}
	language := getLanguage(r.Context())
	err := webpage.WriteNotice(w, statusCode, webpage.Notice{
		Language:     language,
		Title:        messages.Translate(language, messagePrefix+".title", nil),
		Message:      messages.Translate(language, messagePrefix+".message", nil),
		AppLinkLabel: messages.Translate(language, "identity.return_to_app", nil),
	})
	if err != nil {
		h.writeError(w, r, err)
	}
}
