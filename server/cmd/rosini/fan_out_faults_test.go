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
	"time"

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

func countCompletedPages(server *apitest.Server) int {
	return apitest.QueryValue[int](server, "SELECT count(*) FROM river_job WHERE kind = 'push_page' AND state = 'completed'")
}

func waitForAllPages(t *testing.T, server *apitest.Server) {
	t.Helper()
	faulttest.WaitUntil(t, "every push page is completed", func() bool { return countCompletedPages(server) == pageCount })
}

// killDuringFanOut leaves four pages running, and ends the leadership of the killed instance.
func killDuringFanOut(t *testing.T, server *apitest.Server) (gateway *pushGateway, settings map[string]string) {
	gateway, settings = startPushGateway(t, pageCount-pushWorkerCount)
	process, serverURL := startProcess(t, server.Config.DatabaseURL, settings)
	publishNewsToDevices(server, serverURL)
	faulttest.WaitUntil(t, "two pages are completed and four hang", func() bool {
		return gateway.requestCount.Load() == pageCount && countCompletedPages(server) == pageCount-pushWorkerCount
	})
	process.kill()
	gateway.acceptedRequestLimit.Store(math.MaxInt64)
	server.ExecuteSQL("DELETE FROM river_leader")
	return gateway, settings
}

// ageRunningJobs moves the start of jobCount running jobs back by age, since River reads the system clock.
func ageRunningJobs(server *apitest.Server, jobCount int, age time.Duration) {
	server.ExecuteSQL(`
		UPDATE river_job SET attempted_at = attempted_at - $2::interval
		WHERE id IN (SELECT id FROM river_job WHERE kind = 'push_page' AND state = 'running' LIMIT $1)`, jobCount, age)
}

func TestSIGKILL_DuringFanOutReachesEachDeviceOnceAfterTwoMinutes(t *testing.T) {
	server := newFixtureServer(t)
	gateway, settings := killDuringFanOut(t, server)
	ageRunningJobs(server, pushWorkerCount, 2*time.Minute)

	startProcess(t, server.Config.DatabaseURL, settings)

	waitForAllPages(t, server)
	gateway.assertEachDeviceIsPushedOnce(t)
}

func TestRescue_SkipsPageThatMayStillWaitForSlowGateway(t *testing.T) {
	server := newFixtureServer(t)
	_, settings := killDuringFanOut(t, server)
	settings["PUSH_GATEWAY_TIMEOUT"] = "10m"
	ageRunningJobs(server, pushWorkerCount, 9*time.Minute)
	// The rescue of this page shows that River has examined all four.
	ageRunningJobs(server, 1, time.Hour)

	startProcess(t, server.Config.DatabaseURL, settings)

	faulttest.WaitUntil(t, "the oldest page is completed", func() bool { return countCompletedPages(server) > pageCount-pushWorkerCount })
	assert.Equal(t, 1, apitest.QueryValue[int](server, "SELECT count(*) FROM river_job WHERE kind = 'push_page' AND errors IS NOT NULL"))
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
