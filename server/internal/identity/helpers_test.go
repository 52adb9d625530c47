package identity_test

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/require"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/fakeidentity"
	"rosini.lv/server/dev/identitytest"
	"rosini.lv/server/internal/identity"
)

func startFlow(t *testing.T, server *apitest.Server) *identitytest.Flow {
	t.Helper()
	return identitytest.StartFlow(t, server, identity.MethodEParaksts)
}

// confirmPerson submits the fake provider's page.
func confirmPerson(flow *identitytest.Flow, person fakeidentity.Person) identitytest.Page {
	return flow.Browser.PostForm(flow.ProviderURL,
		url.Values{"decision": {"confirm"}, "personal_code": {person.PersonalCode}, "full_name": {person.FullName}})
}

func cancelAtProvider(flow *identitytest.Flow) identitytest.Page {
	return flow.Browser.PostForm(flow.ProviderURL, url.Values{"decision": {"cancel"}})
}

// buildCallbackValues returns a response of the fake provider that confirms an adult, without delivering it.
func buildCallbackValues(t *testing.T, server *apitest.Server, flow *identitytest.Flow) url.Values {
	t.Helper()
	nonce := apitest.QueryValue[string](server, "SELECT nonce FROM identity_sessions WHERE id = $1", flow.ID)
	values, err := server.Provider.BuildCallbackValues(nonce, fakeidentity.Adult)
	require.NoError(t, err)
	return values
}

func countRows(server *apitest.Server, table string) int {
	return apitest.QueryValue[int](server, "SELECT count(*) FROM "+table)
}

// collectConcurrently calls run from callCount goroutines, and returns the results.
func collectConcurrently[Result any](callCount int, run func() Result) []Result {
	resultChannel := make(chan Result)
	for range callCount {
		go func() { resultChannel <- run() }()
	}
	results := make([]Result, callCount)
	for index := range results {
		results[index] = <-resultChannel
	}
	return results
}
