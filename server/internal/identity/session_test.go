package identity_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"golang.org/x/oauth2"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/fakeidentity"
	"rosini.lv/server/dev/fixtures"
)

func TestExchangeCode_IssuesTokenOfIdentifiedUser(t *testing.T) {
	server := apitest.NewServer(t)
	flow := startFlow(t, server)

	token := flow.RequireGrant(confirmPerson(flow, fakeidentity.Adult)).Token

	response := server.NewVisitor().WithHeader("Authorization", "Bearer "+token).Get("/me")
	assert.Equal(t, "Anna Bērziņa", apitest.DecodeBody[apitest.JSON](response, http.StatusOK)["full_name"])
}

func TestExchangeCode_StoresOnlyDigestOfToken(t *testing.T) {
	server := apitest.NewServer(t)
	flow := startFlow(t, server)

	token := flow.RequireGrant(confirmPerson(flow, fakeidentity.Adult)).Token

	assert.True(t, apitest.QueryValue[bool](server, "SELECT token_digest = sha256($1) FROM sessions", []byte(token)))
}

func TestExchangeCode_RefusesWrongVerifier(t *testing.T) {
	flow := startFlow(t, apitest.NewServer(t))
	authorizationCode := confirmPerson(flow, fakeidentity.Adult).GetAuthorizationCode()
	flow.CodeVerifier = oauth2.GenerateVerifier()

	flow.ExchangeCode(authorizationCode).RequireRefusal(http.StatusForbidden, "identification_failed")
}

func TestExchangeCode_RefusesCodeOfAnotherIdentitySession(t *testing.T) {
	server := apitest.NewServer(t)
	flow := startFlow(t, server)
	confirmPerson(flow, fakeidentity.Adult)
	otherCode := confirmPerson(startFlow(t, server), fakeidentity.NewFormat).GetAuthorizationCode()

	flow.ExchangeCode(otherCode).RequireRefusal(http.StatusForbidden, "identification_failed")
}

func TestExchangeCode_RefusesUnconfirmedIdentitySession(t *testing.T) {
	flow := startFlow(t, apitest.NewServer(t))

	flow.ExchangeCode("").RequireRefusal(http.StatusForbidden, "identification_failed")
}

func TestExchangeCode_RefusesUsedCode(t *testing.T) {
	flow := startFlow(t, apitest.NewServer(t))
	page := confirmPerson(flow, fakeidentity.Adult)
	flow.RequireGrant(page)

	flow.ExchangeCode(page.GetAuthorizationCode()).RequireRefusal(http.StatusForbidden, "identification_failed")
}

func TestExchangeCode_ConcurrentExchangesGiveOneToken(t *testing.T) {
	server := apitest.NewServer(t)
	flow := startFlow(t, server)
	authorizationCode := confirmPerson(flow, fakeidentity.Adult).GetAuthorizationCode()

	statusCodes := collectConcurrently(4, func() int { return flow.ExchangeCode(authorizationCode).StatusCode })

	slices.Sort(statusCodes)
	assert.Equal(t, []int{http.StatusOK, http.StatusForbidden, http.StatusForbidden, http.StatusForbidden}, statusCodes)
	assert.Equal(t, 1, countRows(server, "sessions"))
}

func TestExchangeCode_RefusesExpiredIdentitySession(t *testing.T) {
	server := apitest.NewServer(t)
	flow := startFlow(t, server)
	authorizationCode := confirmPerson(flow, fakeidentity.Adult).GetAuthorizationCode()
	server.Clock.AdvanceBy(10 * time.Minute)

	flow.ExchangeCode(authorizationCode).RequireRefusal(http.StatusForbidden, "session_expired")
}

func TestToken_ExpiresAfterLifetimeOfRole(t *testing.T) {
	testCases := []struct {
		role     string
		person   fakeidentity.Person
		lifetime time.Duration
	}{
		{"citizen", fakeidentity.Adult, 90 * 24 * time.Hour},
		{"moderator", fakeidentity.Moderator, 12 * time.Hour},
	}
	for _, testCase := range testCases {
		t.Run(testCase.role, func(t *testing.T) {
			server := apitest.NewServer(t)
			client := server.SignIn(testCase.person)

			server.Clock.AdvanceBy(testCase.lifetime - time.Second)
			client.Get("/me").RequireStatus(http.StatusOK)
			server.Clock.AdvanceBy(time.Second)
			client.Get("/me").RequireRefusal(http.StatusUnauthorized, "unauthenticated")
		})
	}
}

func TestToken_ShortensWhenUserBecomesModerator(t *testing.T) {
	server := apitest.NewServer(t)
	client := server.SignInCitizen()
	server.Clock.AdvanceBy(12 * time.Hour)

	server.ExecuteSQL("UPDATE users SET role = 'moderator' WHERE id = $1", client.UserID)

	client.Get("/me").RequireRefusal(http.StatusUnauthorized, "unauthenticated")
}

func TestSigningWindow_BelongsToToken(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID := server.CreateInitiative(fixtures.Initiative{})
	earlierDevice := server.SignIn(fakeidentity.Adult)
	server.Clock.AdvanceBy(10 * time.Minute)

	laterDevice := server.SignIn(fakeidentity.Adult)

	earlierDevice.SignInitiative(initiativeID).RequireRefusal(http.StatusForbidden, "session_expired")
	laterDevice.SignInitiative(initiativeID).RequireStatus(http.StatusCreated)
}

func TestDeleteSession_RevokesOnlyItsToken(t *testing.T) {
	server := apitest.NewServer(t)
	phone, tablet := server.SignIn(fakeidentity.Adult), server.SignIn(fakeidentity.Adult)

	phone.Delete("/session").RequireStatus(http.StatusNoContent)

	phone.Get("/me").RequireRefusal(http.StatusUnauthorized, "unauthenticated")
	tablet.Get("/me").RequireStatus(http.StatusOK)
}

func TestPurge_DeletesOnlyExpiredTokens(t *testing.T) {
	server := apitest.NewServer(t)
	server.SignInCitizen()
	server.Clock.AdvanceBy(89 * 24 * time.Hour)
	server.SignInModerator()
	recentCitizen := server.SignInCitizen()
	server.Clock.AdvanceBy(24 * time.Hour)

	server.RunScheduledTasks()

	assert.Equal(t, 1, countRows(server, "sessions"))
	recentCitizen.Get("/me").RequireStatus(http.StatusOK)
}

func TestPurge_KeepsIdentitySessionsForThreeHours(t *testing.T) {
	server := apitest.NewServer(t)
	startFlow(t, server)
	server.Clock.AdvanceBy(time.Second)
	laterFlow := startFlow(t, server)
	server.Clock.AdvanceBy(3*time.Hour - time.Second)

	server.RunScheduledTasks()

	assert.Equal(t, []string{laterFlow.ID.String()}, apitest.QueryValue[[]string](server, "SELECT array_agg(id::text) FROM identity_sessions"))
}
