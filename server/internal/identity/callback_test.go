package identity_test

import (
	"context"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/fakeidentity"
	"rosini.lv/server/dev/identitytest"
	"rosini.lv/server/internal/identity"
)

// barrierProvider accepts every response, but only once all the expected ones are being verified.
type barrierProvider struct {
	fakeidentity.Provider
	arrivals sync.WaitGroup
}

func (p *barrierProvider) VerifyResponse(context.Context, identity.Attempt, url.Values, time.Time) (identity.Assertion, error) {
	p.arrivals.Done()
	p.arrivals.Wait()
	return fakeidentity.Adult.BuildAssertion()
}

func TestCallback_StoresNameInOrdinaryCase(t *testing.T) {
	flow := startFlow(t, apitest.NewServer(t))

	grant := flow.RequireGrant(confirmPerson(flow, fakeidentity.Person{PersonalCode: "120390-10012", FullName: "ĒRIKS ŠĶĒLE"}))

	assert.Equal(t, "Ēriks Šķēle", grant.User.FullName)
	assert.Equal(t, "Ēriks Š.", grant.User.DisplayName)
}

func TestCallback_FindsSameUserThroughAnotherMethod(t *testing.T) {
	server := apitest.NewServer(t)
	throughBank := server.SignIn(fakeidentity.Person{PersonalCode: "12039010012", FullName: "Anna Bērziņa"})
	flow := startFlow(t, server)

	grant := flow.RequireGrant(confirmPerson(flow, fakeidentity.Person{PersonalCode: "PNOLV-120390-10012", FullName: "Anna Bērziņa"}))

	assert.Equal(t, throughBank.UserID, grant.User.ID)
}

func TestCallback_ReportsCancellation(t *testing.T) {
	flow := startFlow(t, apitest.NewServer(t))

	cancelAtProvider(flow).AssertReturnError(t, "cancelled")
}

func TestCallback_RejectsConfirmationAfterCancellation(t *testing.T) {
	flow := startFlow(t, apitest.NewServer(t))
	cancelAtProvider(flow)

	confirmPerson(flow, fakeidentity.Adult).AssertReturnError(t, "failed")
}

func TestCallback_ReportsExpiryAfterTenMinutes(t *testing.T) {
	server := apitest.NewServer(t)
	flow := startFlow(t, server)
	server.Clock.AdvanceBy(10 * time.Minute)

	confirmPerson(flow, fakeidentity.Adult).AssertReturnError(t, "session_expired")

	assert.Equal(t, "expired", apitest.QueryValue[string](server, "SELECT state::text FROM identity_sessions"))
}

func TestCallback_RejectsResponseThroughAnotherMethod(t *testing.T) {
	server := apitest.NewServer(t)
	flow := startFlow(t, server)

	page := flow.Browser.PostForm(server.URL+"/identity/callback/bank_1", buildCallbackValues(t, server, flow))

	page.AssertReturnError(t, "failed")
}

func TestCallback_SecondDeliveryFailsAndKeepsFirstCode(t *testing.T) {
	server := apitest.NewServer(t)
	flow := startFlow(t, server)
	values := buildCallbackValues(t, server, flow)
	firstPage := flow.PostCallback(values)

	flow.PostCallback(values).AssertReturnError(t, "failed")

	assert.NotEmpty(t, flow.RequireGrant(firstPage).Token)
}

func TestCallback_ConcurrentDeliveriesGiveOneCode(t *testing.T) {
	const deliveryCount = 8
	provider := &barrierProvider{}
	provider.arrivals.Add(deliveryCount)
	server := apitest.NewServer(t, identitytest.WithProviders(map[identity.Method]identity.Provider{identity.MethodEParaksts: provider}))
	flow := startFlow(t, server)
	values := buildCallbackValues(t, server, flow)

	pages := collectConcurrently(deliveryCount, func() identitytest.Page { return flow.PostCallback(values) })

	confirmedPages := slices.DeleteFunc(pages, func(page identitytest.Page) bool { return page.GetAuthorizationCode() == "" })
	require.Len(t, confirmedPages, 1)
	assert.NotEmpty(t, flow.RequireGrant(confirmedPages[0]).Token)
}

func TestCallback_ShowsNoticeWithoutIdentitySession(t *testing.T) {
	visitor := apitest.NewServer(t).NewVisitor()
	for _, path := range []string{
		"esign", "esign?state=UNKNOWN", "esign?state=%00", "esign?state=%FF", "esign?state=%ZZ", "bank_9?state=A", "%00%FF?state=A",
	} {
		response := visitor.Get("/identity/callback/" + path)

		assert.Equal(t, http.StatusBadRequest, response.StatusCode, path)
		assert.Contains(t, string(response.Body), "This identification is no longer valid", path)
	}
}

func TestCallback_RefusesOversizedBody(t *testing.T) {
	server := apitest.NewServer(t)
	flow := startFlow(t, server)
	values := buildCallbackValues(t, server, flow)
	values.Set("padding", strings.Repeat("a", 64<<10))

	assert.Equal(t, http.StatusBadRequest, flow.PostCallback(values).StatusCode)
}

func TestIdentification_LogsNoPersonalDataOrSecret(t *testing.T) {
	var log identitytest.Log
	server := apitest.NewServer(t, identitytest.WithLog(&log))
	flow := startFlow(t, server)
	values := buildCallbackValues(t, server, flow)

	page := flow.PostCallback(values)
	token := flow.RequireGrant(page).Token
	flow.PostCallback(values)
	flow.ExchangeCode(page.GetAuthorizationCode())
	flow.Browser.Get(flow.CallbackURL + "?state=120390-10012&name=Anna")
	server.NewVisitor().WithHeader("Authorization", "Bearer "+token).Delete("/session")

	require.Contains(t, log.String(), "identification not confirmed")
	log.AssertOmits(t, "120390-10012", "12039010012", "Anna", "Bērziņa",
		token, page.GetAuthorizationCode(), flow.CodeVerifier, values.Get("state"), values.Get("code"))
}

func FuzzCallback(f *testing.F) {
	server := apitest.NewServer(f)
	for _, body := range []string{"", "state=A", "state=%00", "state=%FF%FE", "state=%", "state=A;code=B", "state='--&error=access_denied"} {
		f.Add(body)
	}
	f.Fuzz(func(t *testing.T, body string) {
		response, err := http.Post(server.URL+"/identity/callback/esign", "application/x-www-form-urlencoded", strings.NewReader(body))

		require.NoError(t, err)
		defer response.Body.Close()
		assert.Equal(t, http.StatusBadRequest, response.StatusCode)
	})
}
