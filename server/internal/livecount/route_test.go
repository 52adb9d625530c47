package livecount_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/fixtures"
	"rosini.lv/server/internal/initiative"
	"rosini.lv/server/internal/livecount"
)

const (
	waitTimeout  = 20 * time.Second
	waitInterval = 5 * time.Millisecond
)

func getLivePath(initiativeID uuid.UUID) string {
	return "/initiatives/" + initiativeID.String() + "/live"
}

func connectViewer(t *testing.T, httpURL string) *websocket.Conn {
	t.Helper()
	connection, response, err := websocket.DefaultDialer.DialContext(t.Context(), strings.Replace(httpURL, "http", "ws", 1), nil)
	require.NoError(t, err)
	response.Body.Close()
	t.Cleanup(func() { connection.Close() })
	require.NoError(t, connection.SetReadDeadline(time.Now().Add(waitTimeout)))
	return connection
}

func readCount(t *testing.T, connection *websocket.Conn) livecount.Count {
	t.Helper()
	var count livecount.Count
	require.NoError(t, connection.ReadJSON(&count))
	return count
}

func TestWatchLiveCount_SendsCountOnConnection(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID := server.CreateInitiative(fixtures.Initiative{SignatureCount: 41})

	_, message, err := connectViewer(t, server.URL+getLivePath(initiativeID)).ReadMessage()

	require.NoError(t, err)
	assert.JSONEq(t, `{"signature_count": 41, "status": "collecting"}`, string(message))
}

func TestWatchLiveCount_SendsSignatureMadeOnAnotherInstance(t *testing.T) {
	server := apitest.NewServer(t)
	otherInstance := apitest.NewServer(t, apitest.WithSetting("DATABASE_URL", server.Config.DatabaseURL))
	initiativeID := server.CreateInitiative(fixtures.Initiative{Threshold: 3, SignatureCount: 2})
	viewer := connectViewer(t, server.URL+getLivePath(initiativeID))
	readCount(t, viewer)

	otherInstance.SignInCitizen().SignInitiative(initiativeID).RequireStatus(http.StatusCreated)

	assert.Equal(t, livecount.Count{SignatureCount: 3, Status: initiative.ThresholdReached}, readCount(t, viewer))
}

func TestWatchLiveCount_RefusesPastConnectionLimit(t *testing.T) {
	server := apitest.NewServer(t, apitest.WithSetting("LIVE_MAX_CONNECTIONS", "1"))
	path := getLivePath(server.CreateInitiative(fixtures.Initiative{}))
	readCount(t, connectViewer(t, server.URL+path))

	server.NewVisitor().Get(path).RequireRefusal(http.StatusServiceUnavailable, "unavailable")
}

func TestWatchLiveCount_RefusesPlainRequest(t *testing.T) {
	server := apitest.NewServer(t)
	path := getLivePath(server.CreateInitiative(fixtures.Initiative{}))

	server.NewVisitor().Get(path).RequireRefusal(http.StatusBadRequest, "invalid_request")
}
