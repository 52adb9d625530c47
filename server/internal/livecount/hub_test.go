package livecount_test

import (
	"context"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/fixtures"
	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/initiative"
	"rosini.lv/server/internal/livecount"
)

type queryCounter struct {
	database.DBTX
	queryCount atomic.Int32
}

func (c *queryCounter) Query(ctx context.Context, sql string, arguments ...any) (pgx.Rows, error) {
	c.queryCount.Add(1)
	return c.DBTX.Query(ctx, sql, arguments...)
}

// testHub is a hub that broadcasts only when a test makes it.
type testHub struct {
	*livecount.Hub
	t       *testing.T
	server  *apitest.Server
	queries *queryCounter
	url     string
}

func newTestHub(t *testing.T, timing livecount.Timing) *testHub {
	server := apitest.NewServer(t)
	queries := &queryCounter{DBTX: server.DB.Pool}
	hub := livecount.NewHub(database.New(queries), slog.New(slog.DiscardHandler), 100, timing)
	upgradeServer := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		connection, err := new(websocket.Upgrader).Upgrade(w, r, nil)
		if assert.NoError(t, err) {
			hub.AddViewer(connection, uuid.MustParse(r.URL.Path[1:]), livecount.Count{Status: initiative.Collecting})
		}
	}))
	t.Cleanup(upgradeServer.Close)
	return &testHub{Hub: hub, t: t, server: server, queries: queries, url: upgradeServer.URL}
}

// addViewer connects a viewer to a new initiative with no signatures, and reads the first message.
func (h *testHub) addViewer() *websocket.Conn {
	viewer := connectViewer(h.t, h.url+"/"+h.server.CreateInitiative(fixtures.Initiative{}).String())
	readCount(h.t, viewer)
	return viewer
}

// runInBackground starts the hub, and returns the function that stops it.
func (h *testHub) runInBackground() context.CancelFunc {
	ctx, stop := context.WithCancel(h.t.Context())
	go h.Run(ctx)
	return stop
}

func (h *testHub) waitForNoViewers() {
	require.Eventually(h.t, func() bool { return h.CountViewers() == 0 }, waitTimeout, waitInterval)
}

func TestBroadcastCounts_RunsOneQueryForAllViewers(t *testing.T) {
	hub := newTestHub(t, livecount.DefaultTiming)
	for range 20 {
		hub.addViewer()
	}

	require.NoError(t, hub.BroadcastCounts(t.Context()))

	assert.EqualValues(t, 1, hub.queries.queryCount.Load())
}

func TestBroadcastCounts_RunsNoQueryAfterLastViewerLeaves(t *testing.T) {
	hub := newTestHub(t, livecount.DefaultTiming)
	hub.addViewer().Close()
	hub.waitForNoViewers()

	require.NoError(t, hub.BroadcastCounts(t.Context()))

	assert.Zero(t, hub.queries.queryCount.Load())
}

func TestBroadcastCounts_SkipsUnchangedCount(t *testing.T) {
	hub := newTestHub(t, livecount.DefaultTiming)
	viewer := hub.addViewer()
	require.NoError(t, hub.BroadcastCounts(t.Context()))

	initiativeID := apitest.QueryValue[uuid.UUID](hub.server, "SELECT id FROM initiatives")
	hub.server.SignInCitizen().SignInitiative(initiativeID).RequireStatus(http.StatusCreated)
	hub.runInBackground()

	assert.EqualValues(t, 1, readCount(t, viewer).SignatureCount)
}

func TestRun_RepeatsCountAsHeartbeat(t *testing.T) {
	hub := newTestHub(t, livecount.Timing{PollInterval: waitInterval, HeartbeatInterval: waitInterval, PongTimeout: time.Minute})
	viewer := hub.addViewer()

	hub.runInBackground()

	assert.Equal(t, livecount.Count{Status: initiative.Collecting}, readCount(t, viewer))
}

func TestRun_DropsOnlyTheViewerThatStopsReading(t *testing.T) {
	hub := newTestHub(t, livecount.Timing{PollInterval: 20 * time.Millisecond, PongTimeout: 3 * time.Second})
	readingViewer := hub.addViewer()
	hub.addViewer()
	hub.runInBackground()

	for hub.CountViewers() == 2 {
		readCount(t, readingViewer)
	}

	readCount(t, readingViewer)
	assert.Equal(t, 1, hub.CountViewers())
}

func TestRun_ClosesViewersOnShutdown(t *testing.T) {
	hub := newTestHub(t, livecount.DefaultTiming)
	viewer := hub.addViewer()
	stopHub := hub.runInBackground()

	stopHub()

	_, _, err := viewer.ReadMessage()
	assert.True(t, websocket.IsCloseError(err, websocket.CloseGoingAway), "read error: %v", err)
}

func TestAddViewer_DropsViewerThatSendsData(t *testing.T) {
	hub := newTestHub(t, livecount.DefaultTiming)
	viewer := hub.addViewer()

	require.NoError(t, viewer.WriteMessage(websocket.TextMessage, []byte("unexpected")))

	hub.waitForNoViewers()
}
