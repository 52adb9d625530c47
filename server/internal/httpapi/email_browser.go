package httpapi

import (
	"cmp"
	"errors"
	"net/http"

	"github.com/go-chi/chi/v5"

	"rosini.lv/server/internal/messages"
	"rosini.lv/server/internal/notification"
	"rosini.lv/server/internal/webpage"
)

// A GET only shows a button that posts, since mail scanners open every link in an e-mail.
func (h *Handlers) addEmailBrowserRoutes(router chi.Router) {
	router.Get("/email/confirm/{token}", h.serveEmailLink(notification.PurposeConfirm, h.showConfirmationForm))
	router.Post("/email/confirm/{token}", h.serveEmailLink(notification.PurposeConfirm, h.confirmEmail))
	router.Get("/email/unsubscribe/{token}", h.serveEmailLink(notification.PurposeUnsubscribe, h.showUnsubscribeForm))
	router.Post("/email/unsubscribe/{token}", h.serveEmailLink(notification.PurposeUnsubscribe, h.unsubscribeEmail))
}

// emailPage names the messages "email_page.<name>.*".
type emailPage struct {
	name    string
	hasForm bool
}

type emailLinkHandler func(r *http.Request, link notification.Link) (emailPage, error)

func (h *Handlers) showConfirmationForm(*http.Request, notification.Link) (emailPage, error) {
	return emailPage{name: "confirm", hasForm: true}, nil
}

func (h *Handlers) confirmEmail(r *http.Request, link notification.Link) (emailPage, error) {
	return emailPage{name: "confirmed"}, h.Notifications.ConfirmAddress(r.Context(), link)
}

func (h *Handlers) showUnsubscribeForm(_ *http.Request, link notification.Link) (emailPage, error) {
	if link.Address == "" {
		return emailPage{name: "unsubscribed"}, nil
	}
	return emailPage{name: "unsubscribe", hasForm: true}, nil
}

func (h *Handlers) unsubscribeEmail(r *http.Request, link notification.Link) (emailPage, error) {
	return emailPage{name: "unsubscribed"}, h.Notifications.UnsubscribeAddress(r.Context(), link)
}

// serveEmailLink verifies the link, passes it to handle, and responds with the resulting page.
func (h *Handlers) serveEmailLink(purpose notification.LinkPurpose, handle emailLinkHandler) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		var page emailPage
		link, err := h.Notifications.VerifyLink(r.Context(), purpose, chi.URLParam(r, "token"))
		if err == nil {
			page, err = handle(r, link)
		}
		language := cmp.Or(link.Language, getLanguage(r.Context()))
		if errors.Is(err, notification.ErrInvalidLink) {
			err = webpage.WriteNotice(w, http.StatusNotFound, buildEmailNotice(emailPage{name: "invalid"}, language, ""))
		} else if err == nil {
			err = webpage.WriteNotice(w, http.StatusOK, buildEmailNotice(page, language, link.Address))
		}
		if err != nil {
			h.writeError(w, r, err)
		}
	}
}

func buildEmailNotice(page emailPage, language, address string) webpage.Notice {
	prefix := "email_page." + page.name
	notice := webpage.Notice{
		Language: language,
		Title:    messages.Translate(language, prefix+".title", nil),
		Message:  messages.Translate(language, prefix+".message", map[string]any{"Address": address}),
	}
	if page.hasForm {
		notice.FormButtonLabel = messages.Translate(language, prefix+".action", nil)
	} else {
		notice.AppLinkLabel = messages.Translate(language, "email_page.open_app", nil)
	}
	return notice
}
