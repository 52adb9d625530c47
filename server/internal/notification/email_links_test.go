package notification_test

import (
	"net/http"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"rosini.lv/server/dev/apitest"
)

var confirmationPathPattern = regexp.MustCompile(`/email/confirm/\S+`)

// emailLinks is a user with a new address, and the paths of the links in the confirmation e-mail.
type emailLinks struct {
	server          *apitest.Server
	user, browser   *apitest.Client
	confirmPath     string
	unsubscribePath string
}

func requestEmailLinks(t *testing.T) emailLinks {
	server := apitest.NewServer(t)
	user := server.SignInCitizen()
	setEmail(user, "anna@example.lv").RequireStatus(http.StatusOK)
	mail := requireOneMail(t, server)
	return emailLinks{
		server:          server,
		user:            user,
		browser:         server.NewVisitor().WithHeader("Content-Type", "application/x-www-form-urlencoded"),
		confirmPath:     confirmationPathPattern.FindString(mail.TextBody),
		unsubscribePath: strings.TrimPrefix(mail.UnsubscribeURL, server.URL),
	}
}

func TestConfirmationLink_GetChangesNothing(t *testing.T) {
	links := requestEmailLinks(t)

	page := links.browser.Get(links.confirmPath).RequireStatus(http.StatusOK)

	assert.Contains(t, string(page.Body), `<form method="post">`)
	assert.Nil(t, getProfile(links.user).EmailConfirmedAt)
}

func TestConfirmationLink_PostConfirmsAddress(t *testing.T) {
	links := requestEmailLinks(t)

	page := links.browser.Post(links.confirmPath, nil).RequireStatus(http.StatusOK)

	assert.Contains(t, string(page.Body), "Address confirmed")
	assert.NotNil(t, getProfile(links.user).EmailConfirmedAt)
}

func TestConfirmationLink_ExpiresAfter48Hours(t *testing.T) {
	links := requestEmailLinks(t)
	advanceClock(links.server, 48*time.Hour)

	page := links.browser.Post(links.confirmPath, nil).RequireStatus(http.StatusNotFound)

	assert.Contains(t, string(page.Body), "This link no longer works")
}

func TestConfirmationLink_DoesNotConfirmLaterAddress(t *testing.T) {
	links := requestEmailLinks(t)
	setEmail(links.user, "other@example.lv").RequireStatus(http.StatusOK)

	links.browser.Post(links.confirmPath, nil).RequireStatus(http.StatusNotFound)

	assert.Nil(t, getProfile(links.user).EmailConfirmedAt)
}

func TestConfirmationLink_RefusesDamagedToken(t *testing.T) {
	links := requestEmailLinks(t)
	truncatedPath := links.confirmPath[:len(links.confirmPath)-8]

	for _, path := range []string{truncatedPath, truncatedPath + "AAAAAAAA", "/email/confirm/%00"} {
		links.browser.Post(path, nil).RequireStatus(http.StatusNotFound)
	}
}

func TestConfirmationLink_RefusesUnsubscribeToken(t *testing.T) {
	links := requestEmailLinks(t)

	links.browser.Post(strings.Replace(links.unsubscribePath, "unsubscribe", "confirm", 1), nil).RequireStatus(http.StatusNotFound)
}

func TestUnsubscribeLink_GetChangesNothing(t *testing.T) {
	links := requestEmailLinks(t)

	links.browser.Get(links.unsubscribePath).RequireStatus(http.StatusOK)

	assert.NotNil(t, getProfile(links.user).Email)
}

func TestUnsubscribeLink_OneClickPostRemovesAddress(t *testing.T) {
	links := requestEmailLinks(t)
	advanceClock(links.server, 60*24*time.Hour)

	links.browser.Post(links.unsubscribePath, []byte("List-Unsubscribe=One-Click")).RequireStatus(http.StatusOK)

	assert.Nil(t, getProfile(links.user).Email)
}

func TestUnsubscribeLink_KeepsLaterAddress(t *testing.T) {
	links := requestEmailLinks(t)
	setEmail(links.user, "other@example.lv").RequireStatus(http.StatusOK)

	links.browser.Post(links.unsubscribePath, nil).RequireStatus(http.StatusOK)

	assert.Equal(t, new("other@example.lv"), getProfile(links.user).Email)
}
