package notification_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/internal/notification"
)

func setEmail(client *apitest.Client, address any) apitest.Response {
	return client.Patch("/me", apitest.JSON{"email": address})
}

func TestNormalizeAddress_CleansTypedInput(t *testing.T) {
	for typed, expected := range map[string]string{
		" Anna.Berzina@Inbox.LV ": "anna.berzina@inbox.lv",
		"anna+rosini@example.com": "anna+rosini@example.com",
		"anna@rīga.lv":            "anna@xn--rga-uta.lv",
	} {
		actual, err := notification.NormalizeAddress(typed)
		require.NoError(t, err, typed)
		assert.Equal(t, expected, actual)
	}
}

func TestNormalizeAddress_RefusesInvalidInput(t *testing.T) {
	for _, typed := range []string{
		"anna", "anna@", "@inbox.lv", "anna@inbox", "anna@inbox,lv", "anna b@inbox.lv", "anna..b@inbox.lv", "jānis@inbox.lv",
		"Anna <anna@inbox.lv>", "a@inbox.lv, b@inbox.lv", "a@inbox.lv\nBcc: b@inbox.lv", strings.Repeat("a", 250) + "@inbox.lv",
	} {
		_, err := notification.NormalizeAddress(typed)
		assert.Error(t, err, typed)
	}
}

func TestChangeAddress_RefusalChangesNoOtherField(t *testing.T) {
	user := apitest.NewServer(t).SignInCitizen()

	response := user.Patch("/me", apitest.JSON{"email": "anna@inbox", "language": "lv"})

	refused := response.RequireRefusal(http.StatusUnprocessableEntity, "validation_failed")
	assert.Equal(t, "Enter an address like anna@example.lv", (*refused.Fields)["email"])
	assert.EqualValues(t, "en", getProfile(user).Language)
}

func TestChangeAddress_NewAddressIsUnconfirmed(t *testing.T) {
	server := apitest.NewServer(t)
	user := signInWithEmail(server, "old@example.lv")

	setEmail(user, "new@example.lv").RequireStatus(http.StatusOK)

	assert.Nil(t, getProfile(user).EmailConfirmedAt)
	assert.Equal(t, []string{"new@example.lv"}, listMailedAddresses(server))
}

func TestChangeAddress_SameAddressStaysConfirmed(t *testing.T) {
	server := apitest.NewServer(t)
	user := signInWithEmail(server, "anna@example.lv")

	setEmail(user, "Anna@example.lv").RequireStatus(http.StatusOK)

	assert.NotNil(t, getProfile(user).EmailConfirmedAt)
}

func TestChangeAddress_NullOrEmptyRemovesAddress(t *testing.T) {
	server := apitest.NewServer(t)
	for _, value := range []any{nil, ""} {
		user := signInWithEmail(server, "anna@example.lv")

		setEmail(user, value).RequireStatus(http.StatusOK)

		assert.Nil(t, getProfile(user).Email)
	}
}

func TestChangeAddress_AbsentFieldKeepsAddress(t *testing.T) {
	user := signInWithEmail(apitest.NewServer(t), "anna@example.lv")

	turnOffPreference(user, "news")

	assert.Equal(t, new("anna@example.lv"), getProfile(user).Email)
}

func TestChangeAddress_RefusesWithoutMailServer(t *testing.T) {
	user := apitest.NewServer(t, withMailSender(nil)).SignInCitizen()

	setEmail(user, "anna@example.lv").RequireRefusal(http.StatusConflict, "email_unavailable")
}

func TestResendConfirmation_SendsAnotherLink(t *testing.T) {
	server := apitest.NewServer(t)
	user := server.SignInCitizen()
	setEmail(user, "anna@example.lv").RequireStatus(http.StatusOK)
	server.WaitForJobs()

	user.Post("/me/email-confirmation", nil).RequireStatus(http.StatusNoContent)

	assert.Len(t, listMailedAddresses(server), 2)
}

func TestResendConfirmation_AllowsFiveLinksADay(t *testing.T) {
	server := apitest.NewServer(t)
	user := server.SignInCitizen()
	setEmail(user, "anna@example.lv").RequireStatus(http.StatusOK)
	for range 4 {
		user.Post("/me/email-confirmation", nil).RequireStatus(http.StatusNoContent)
	}

	setEmail(user, "other@example.lv").RequireRefusal(http.StatusTooManyRequests, "email_confirmation_limit")

	advanceClock(server, 24*time.Hour)
	setEmail(user, "other@example.lv").RequireStatus(http.StatusOK)
}
