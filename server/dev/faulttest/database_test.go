package faulttest_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/faulttest"
	"rosini.lv/server/dev/fixtures"
	"rosini.lv/server/internal/httpapi"
)

const clientCount = 48

// connectionFaults start a server, and return a function that ends all of its database connections.
var connectionFaults = map[string]func(t *testing.T) (server *apitest.Server, cutConnections func()){
	"PostgreSQL terminates the sessions": func(t *testing.T) (*apitest.Server, func()) {
		server := apitest.NewServer(t)
		return server, func() { terminateSessions(t, server.Config.DatabaseURL) }
	},
	"the network closes the connections": func(t *testing.T) (*apitest.Server, func()) {
		proxy := faulttest.StartDatabaseProxy(t)
		return apitest.NewServer(t, apitest.WithSetting("DATABASE_URL", proxy.DatabaseURL)), func() {
			proxy.StartOutage()
			proxy.EndOutage()
		}
	},
}

// terminateSessions affects only the database of databaseURL.
func terminateSessions(t *testing.T, databaseURL string) {
	connection, err := pgx.Connect(t.Context(), databaseURL)
	if !assert.NoError(t, err) {
		return
	}
	defer connection.Close(t.Context())
	_, err = connection.Exec(t.Context(),
		"SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid()")
	assert.NoError(t, err)
}

// retryWhileUnavailable repeats a request after each 503, as the app does, and returns the first other response.
func retryWhileUnavailable(t *testing.T, send func() apitest.Response) (response apitest.Response) {
	t.Helper()
	faulttest.WaitUntil(t, "the status is not 503", func() bool {
		response = send()
		return response.StatusCode != http.StatusServiceUnavailable
	})
	return response
}

// postDonation sends the same request on each call for one donor.
func postDonation(donor *apitest.Client) apitest.Response {
	body := apitest.JSON{"kind": "one_time", "amount_cents": 1000, "nonce": "nonce"}
	return donor.WithHeader("Idempotency-Key", donor.UserID.String()).Post("/donations", body)
}

func assertEachDonorIsChargedOnce(t *testing.T, server *apitest.Server, donors []*apitest.Client) {
	t.Helper()
	for _, donor := range donors {
		response := retryWhileUnavailable(t, func() apitest.Response { return postDonation(donor) })
		assert.Equal(t, httpapi.DonationStatusSucceeded, apitest.DecodeBody[httpapi.Donation](response, http.StatusCreated).Status)
	}
	assert.Len(t, server.Processor.ListCharges(), len(donors))
	assert.Equal(t, len(donors), apitest.QueryValue[int](server, "SELECT count(*) FROM donation_payments WHERE status = 'succeeded'"))
}

// discardStaleConnections keeps the test's own queries, which are not retried, from meeting a cut connection.
func discardStaleConnections(server *apitest.Server) {
	server.DB.Pool.Reset()
}

func assertCreatedOrUnavailable(t *testing.T, responses []apitest.Response) {
	t.Helper()
	for statusCode := range faulttest.CountStatusCodes(responses) {
		assert.Contains(t, []int{http.StatusCreated, http.StatusServiceUnavailable}, statusCode)
	}
}

func TestCutConnections_LoseAndDoubleNoSignature(t *testing.T) {
	for name, startServer := range connectionFaults {
		t.Run(name, func(t *testing.T) {
			server, cutConnections := startServer(t)
			initiativeID := server.CreateInitiative(fixtures.Initiative{})
			signers := server.SignInCitizens(clientCount)
			sign := func(signer *apitest.Client) apitest.Response { return signer.SignInitiative(initiativeID) }

			responses := faulttest.SendWithFault(signers, sign, cutConnections)

			assertCreatedOrUnavailable(t, responses)
			for _, signer := range signers {
				retried := retryWhileUnavailable(t, func() apitest.Response { return sign(signer) })
				assert.Contains(t, []int{http.StatusCreated, http.StatusConflict}, retried.StatusCode)
			}
			discardStaleConnections(server)
			faulttest.AssertReceiptsAreListed(t, server.NewVisitor(), initiativeID, responses)
			faulttest.AssertSignatureCount(t, server, clientCount)
		})
	}
}

func TestCutConnections_LoseAndDoubleNoPayment(t *testing.T) {
	for name, startServer := range connectionFaults {
		t.Run(name, func(t *testing.T) {
			server, cutConnections := startServer(t)
			donors := server.SignInCitizens(clientCount)

			responses := faulttest.SendWithFault(donors, postDonation, cutConnections)

			assertCreatedOrUnavailable(t, responses)
			discardStaleConnections(server)
			assertEachDonorIsChargedOnce(t, server, donors)
		})
	}
}

func TestDatabaseOutage_RequestsAndJobsResumeAfterwards(t *testing.T) {
	proxy := faulttest.StartDatabaseProxy(t)
	server := apitest.NewServer(t, apitest.WithSetting("DATABASE_URL", proxy.DatabaseURL))
	signer := signInWithDevice(server)
	initiativeID := server.CreateInitiative(fixtures.Initiative{Threshold: 1})
	proxy.StartOutage()
	signer.SignInitiative(initiativeID).RequireRefusal(http.StatusServiceUnavailable, "unavailable")

	proxy.EndOutage()

	retryWhileUnavailable(t, func() apitest.Response { return signer.SignInitiative(initiativeID) }).RequireStatus(http.StatusCreated)
	faulttest.WaitUntil(t, "the signer is notified of the threshold", func() bool { return len(server.PushSender.ListPushes()) == 1 })
}

func TestConnect_SetsIdleTransactionTimeout(t *testing.T) {
	server := apitest.NewStoppedServer(t)

	require.Equal(t, "15s", apitest.QueryValue[string](server, "SHOW idle_in_transaction_session_timeout"))
}

func TestConnect_SetsTCPTimeouts(t *testing.T) {
	server := apitest.NewStoppedServer(t)

	settingNames := apitest.QueryValue[[]string](server, "SELECT array_agg(name) FROM pg_settings WHERE source = 'session'")

	assert.Subset(t, settingNames, []string{"tcp_keepalives_idle", "tcp_keepalives_interval", "tcp_keepalives_count", "tcp_user_timeout"})
}

func signInWithDevice(server *apitest.Server) *apitest.Client {
	client := server.SignInCitizen()
	client.Put("/me/push-tokens", apitest.JSON{"token": uuid.NewString(), "platform": "ios"}).RequireStatus(http.StatusNoContent)
	return client
}
