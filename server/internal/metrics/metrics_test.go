package metrics_test

import (
	"net"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/fixtures"
)

// startServer returns a server, and a function that scrapes its metrics listener.
func startServer(t *testing.T) (server *apitest.Server, scrapeMetrics func() string) {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	freeAddress := listener.Addr().String()
	require.NoError(t, listener.Close())

	server = apitest.NewServer(t, apitest.WithSetting("METRICS_ADDRESS", freeAddress))
	server.NewVisitor().Get("/health").RequireStatus(http.StatusOK)
	return server, func() string {
		return string(server.NewVisitor().WithServerURL("http://" + freeAddress).Get("/metrics").RequireStatus(http.StatusOK).Body)
	}
}

func TestMetrics_CountRequestsByRoutePattern(t *testing.T) {
	server, scrapeMetrics := startServer(t)
	initiativeID := server.CreateInitiative(fixtures.Initiative{})

	server.SignInCitizen().SignInitiative(initiativeID)

	metrics := scrapeMetrics()
	assert.Contains(t, metrics, `rosini_http_request_duration_seconds_count{method="POST",route="/initiatives/{id}/signatures",status="201"} 1`)
	assert.NotContains(t, metrics, initiativeID.String())
}

func TestMetrics_CountDiscardedJobs(t *testing.T) {
	server, scrapeMetrics := startServer(t)

	server.ExecuteSQL(`INSERT INTO river_job (kind, state, args, max_attempts, finalized_at) VALUES ('sample', 'discarded', '{}', 1, now())`)

	assert.Contains(t, scrapeMetrics(), `rosini_jobs{kind="sample",state="discarded"} 1`)
}

func TestMetrics_AreNotOnThePublicListener(t *testing.T) {
	server, _ := startServer(t)

	server.NewVisitor().Get("/metrics").RequireRefusal(http.StatusNotFound, "not_found")
}
