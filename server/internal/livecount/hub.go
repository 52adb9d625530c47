// Package livecount sends the counts of initiatives to WebSocket clients. An instance reads all watched counts
// with one query per interval, so the load on PostgreSQL does not depend on the number of viewers.
package livecount

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"maps"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/initiative"
	"rosini.lv/server/internal/refusal"
)

const queryTimeout = 5 * time.Second

// Count is the message that a viewer receives.
type Count struct {
	SignatureCount int32             `json:"signature_count"`
	Status         initiative.Status `json:"status"`
}

// Timing holds the intervals of a hub.
type Timing struct {
	PollInterval time.Duration
	// HeartbeatInterval is the time between two pings. Each comes with the count, since JavaScript cannot see a ping.
	HeartbeatInterval time.Duration
	// PongTimeout is the time without a pong after which a viewer is dropped. A client answers a ping only after
	// it has read all earlier messages, so this also drops one that reads too slowly.
	PongTimeout time.Duration
}

// DefaultTiming keeps connections alive through proxies that close them after 30 idle seconds.
var DefaultTiming = Timing{PollInterval: time.Second, HeartbeatInterval: 25 * time.Second, PongTimeout: time.Minute}

// Hub holds the viewers of one server instance.
type Hub struct {
	queries        *database.Queries
	logger         *slog.Logger
	maxViewerCount int
	timing         Timing

	mutex               sync.Mutex
	viewersByInitiative map[uuid.UUID]map[*viewer]struct{}
	viewerCount         int
	isClosed            bool
}

// NewHub returns a hub for at most maxViewerCount connections. It sends no update until Run is called.
func NewHub(queries *database.Queries, logger *slog.Logger, maxViewerCount int, timing Timing) *Hub {
	return &Hub{
		queries:             queries,
		logger:              logger,
		maxViewerCount:      maxViewerCount,
		timing:              timing,
		viewersByInitiative: map[uuid.UUID]map[*viewer]struct{}{},
	}
}

// CountViewers returns the number of open connections.
func (h *Hub) CountViewers() int {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return h.viewerCount
}

// CheckCapacity refuses with unavailable if the hub takes no further viewer.
func (h *Hub) CheckCapacity() error {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if !h.hasCapacity() {
		return refusal.ErrUnavailable
	}
	return nil
}

func (h *Hub) hasCapacity() bool {
	return !h.isClosed && h.viewerCount < h.maxViewerCount
}

// AddViewer takes ownership of connection, and sends it currentCount and then each change. It does not block,
// so that the HTTP server can free the request's goroutine and buffers.
func (h *Hub) AddViewer(connection *websocket.Conn, initiativeID uuid.UUID, currentCount Count) {
	added := &viewer{connection: connection}

	h.mutex.Lock()
	defer h.mutex.Unlock()
	if !h.hasCapacity() {
		go added.closeWithCode(websocket.CloseTryAgainLater)
		return
	}
	if h.viewersByInitiative[initiativeID] == nil {
		h.viewersByInitiative[initiativeID] = map[*viewer]struct{}{}
	}
	h.viewersByInitiative[initiativeID][added] = struct{}{}
	h.viewerCount++

	added.sendIfDue(currentCount, encodeCount(currentCount), h.timing.HeartbeatInterval)
	go func() {
		added.readUntilClosed(h.timing.PongTimeout)
		h.removeViewer(initiativeID, added)
	}()
}

func (h *Hub) removeViewer(initiativeID uuid.UUID, removed *viewer) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	delete(h.viewersByInitiative[initiativeID], removed)
	if len(h.viewersByInitiative[initiativeID]) == 0 {
		delete(h.viewersByInitiative, initiativeID)
	}
	h.viewerCount--
}

// Run sends updates until ctx ends, and then closes every connection with the code "going away".
func (h *Hub) Run(ctx context.Context) {
	ticker := time.NewTicker(h.timing.PollInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			h.closeViewers()
			return
		case <-ticker.C:
			if err := h.BroadcastCounts(ctx); err != nil && ctx.Err() == nil {
				h.logger.WarnContext(ctx, "live counts were not updated", "error", err)
			}
		}
	}
}

// BroadcastCounts reads all watched counts in one query, and sends each to the viewers that do not have it.
func (h *Hub) BroadcastCounts(ctx context.Context) error {
	h.mutex.Lock()
	initiativeIDs := slices.Collect(maps.Keys(h.viewersByInitiative))
	h.mutex.Unlock()
	if len(initiativeIDs) == 0 {
		return nil
	}

	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	rows, err := h.queries.ListLiveCounts(ctx, initiativeIDs)
	if err != nil {
		return fmt.Errorf("read the counts of %d initiatives: %w", len(initiativeIDs), err)
	}

	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, row := range rows {
		count := Count{SignatureCount: row.SignatureCount, Status: row.Status}
		message := encodeCount(count)
		for recipient := range h.viewersByInitiative[row.ID] {
			recipient.sendIfDue(count, message, h.timing.HeartbeatInterval)
		}
	}
	return nil
}

func (h *Hub) closeViewers() {
	var closing sync.WaitGroup
	h.mutex.Lock()
	h.isClosed = true
	for _, viewers := range h.viewersByInitiative {
		for closed := range viewers {
			closing.Go(func() { closed.closeWithCode(websocket.CloseGoingAway) })
		}
	}
	h.mutex.Unlock()
	closing.Wait()
}

func encodeCount(count Count) []byte {
	// Marshal cannot fail on an integer and a string.
	message, _ := json.Marshal(count)
	return message
}
