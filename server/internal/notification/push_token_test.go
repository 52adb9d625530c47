package notification_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/fakeidentity"
)

var anna = fakeidentity.Person{PersonalCode: "290200-20017", FullName: "Anna Bērziņa", Citizenship: "LV"}

func listStoredTokens(server *apitest.Server) []string {
	return apitest.QueryValue[[]string](server, "SELECT ARRAY(SELECT token FROM push_tokens)")
}

func TestSignOut_DeletesTokenOfThatDeviceOnly(t *testing.T) {
	server := apitest.NewServer(t)
	phone, tablet := server.SignIn(anna), server.SignIn(anna)
	registerToken(phone, "phone")
	registerToken(tablet, "tablet")

	phone.Delete("/session").RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"tablet"}, listStoredTokens(server))
}

func TestReidentification_KeepsToken(t *testing.T) {
	server := apitest.NewServer(t)
	registerToken(server.SignIn(anna), "phone")

	notifyFollowers(t, server, server.SignIn(anna))

	assert.Equal(t, []string{"phone"}, listPushedTokens(server))
}

func TestSignOut_DeletesTokenThatMovedToNewSession(t *testing.T) {
	server := apitest.NewServer(t)
	registerToken(server.SignIn(anna), "phone")
	reidentified := server.SignIn(anna)
	registerToken(reidentified, "phone")

	reidentified.Delete("/session").RequireStatus(http.StatusNoContent)

	assert.Empty(t, listStoredTokens(server))
}

func TestSessionExpiry_KeepsToken(t *testing.T) {
	server := apitest.NewServer(t)
	signInWithDevice(server, "phone")
	advanceClock(server, 365*24*time.Hour)

	server.RunScheduledTasks()

	assert.Equal(t, []string{"phone"}, listStoredTokens(server))
}

func TestCleanup_DeletesTokenUnusedForTwoYears(t *testing.T) {
	server := apitest.NewServer(t)
	signInWithDevice(server, "phone")
	advanceClock(server, 2*365*24*time.Hour)

	server.RunScheduledTasks()

	assert.Empty(t, listStoredTokens(server))
}

func TestRegisterPushToken_TakesTokenFromPreviousUser(t *testing.T) {
	server := apitest.NewServer(t)
	previousUser := signInWithDevice(server, "shared-phone")
	signInWithDevice(server, "shared-phone")

	notifyFollowers(t, server, previousUser)

	assert.Empty(t, listPushedTokens(server))
}

func TestRegisterPushToken_KeepsTenLatest(t *testing.T) {
	server := apitest.NewServer(t)
	client := server.SignInCitizen()

	for index := range 11 {
		advanceClock(server, time.Second)
		registerToken(client, fmt.Sprintf("token-%d", index))
	}

	assert.Len(t, listStoredTokens(server), 10)
	assert.NotContains(t, listStoredTokens(server), "token-0")
}

func TestRegisterPushToken_RefusesInvalidBody(t *testing.T) {
	client := apitest.NewServer(t).SignInCitizen()
	for _, body := range []apitest.JSON{
		{"token": "", "platform": "ios"},
		{"token": "with space/", "platform": "ios"},
		{"token": "token", "platform": "web"},
	} {
		client.Put("/me/push-tokens", body).RequireRefusal(http.StatusBadRequest, "invalid_request")
	}
}
