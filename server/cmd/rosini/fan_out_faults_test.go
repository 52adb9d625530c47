package main

import (
	"encoding/json"
	"io"
	"maps"
	"math"
	"net/http"
	"net/http/httptest"
	"slices"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/faulttest"
)

const (
	pageCount   = 6
	deviceCount = pageCount * 500
	// pushWorkerCount is the number of pages that an instance sends at once.
	pushWorkerCount = 4
)

// pushGateway stands in for gorush. It delivers the first acceptedRequestLimit requests, and lets later ones hang undelivered.
type pushGateway struct {
	requestCount, acceptedRequestLimit atomic.Int64

	mutex             sync.Mutex
	pushCountsByToken map[string]int
}

func startPushGateway(t *testing.T, acceptedRequestLimit int64) (gateway *pushGateway, settings map[string]string) {
	gateway = &pushGateway{pushCountsByToken: map[string]int{}}
	gateway.acceptedRequestLimit.Store(acceptedRequestLimit)
	server := httptest.NewServer(gateway)
	t.Cleanup(server.Close)
	return gateway, map[string]string{"PUSH_GATEWAY_URL": server.URL}
}

func (g *pushGateway) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	var request struct{ Notifications []struct{ Tokens []string } }
	body, err := io.ReadAll(r.Body)
	if err != nil || json.Unmarshal(body, &request) != nil {
		w.WriteHeader(http.StatusBadRequest)
		return
	}
	if g.requestCount.Add(1) > g.acceptedRequestLimit.Load() {
		<-r.Context().Done()
		return
	}
	g.mutex.Lock()
	defer g.mutex.Unlock()
	for _, notification := range request.Notifications {
		for _, token := range notification.Tokens {
			g.pushCountsByToken[token]++
		}
	}
	_, _ = io.WriteString(w, "{}")
}

func (g *pushGateway) assertEachDeviceIsPushedOnce(t *testing.T) {
	t.Helper()
	g.mutex.Lock()
	defer g.mutex.Unlock()
	assert.Equal(t, deviceCount, len(g.pushCountsByToken))
	assert.Equal(t, []int{1}, slices.Compact(slices.Sorted(maps.Values(g.pushCountsByToken))))
}

// publishNewsToDevices notifies deviceCount devices through the instance at serverURL.
func publishNewsToDevices(server *apitest.Server, serverURL string) {
	server.ExecuteSQL(`
		INSERT INTO push_tokens (token, platform, user_id, session_token_digest, updated_at)
		SELECT number::text, 'android', $1, '', now() FROM generate_series(1, $2) AS number`, server.SignInCitizen().UserID, deviceCount)
	moderator := server.SignInModerator().WithServerURL(serverURL)
	moderator.Post("/moderation/news", apitest.JSON{"title": "Title", "body": "Body"}).RequireStatus(http.StatusCreated)
}

func waitForAllPages(t *testing.T, server *apitest.Server) {
	t.Helper()
	faulttest.WaitUntil(t, "every push page is completed", func() bool {
		return apitest.QueryValue[int](server, "SELECT count(*) FROM river_job WHERE kind = 'push_page' AND state = 'completed'") == pageCount
	})
}

// skipRescueDelay ages what a killed instance left, since River reads the system clock: its leadership and its running jobs.
func skipRescueDelay(server *apitest.Server) {
	server.ExecuteSQL(`
		UPDATE river_leader SET elected_at = elected_at - interval '5 minutes', expires_at = expires_at - interval '5 minutes';
		UPDATE river_job SET attempted_at = attempted_at - interval '5 minutes' WHERE state = 'running'`)
}

func TestSIGKILL_DuringFanOutReachesEachDeviceOnce(t *testing.T) {
	server := newFixtureServer(t)
	gateway, settings := startPushGateway(t, pageCount-pushWorkerCount)
	process, serverURL := startProcess(t, server.Config.DatabaseURL, settings)
	publishNewsToDevices(server, serverURL)
	faulttest.WaitUntil(t, "two pages are sent and four hang", func() bool { return gateway.requestCount.Load() == pageCount })

	process.kill()

	gateway.acceptedRequestLimit.Store(math.MaxInt64)
	skipRescueDelay(server)
	startProcess(t, server.Config.DatabaseURL, settings)
	waitForAllPages(t, server)
	gateway.assertEachDeviceIsPushedOnce(t)
}

func TestTwoInstances_ReachEachDeviceOnce(t *testing.T) {
	server := newFixtureServer(t)
	gateway, settings := startPushGateway(t, math.MaxInt64)
	startProcess(t, server.Config.DatabaseURL, settings)
	_, serverURL := startProcess(t, server.Config.DatabaseURL, settings)

	publishNewsToDevices(server, serverURL)

	waitForAllPages(t, server)
	gateway.assertEachDeviceIsPushedOnce(t)
}
