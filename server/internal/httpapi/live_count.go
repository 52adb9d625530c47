package httpapi

import (
	"net/http"

	"github.com/gorilla/websocket"

	"rosini.lv/server/internal/livecount"
	"rosini.lv/server/internal/refusal"
)

// liveCountBufferBytes holds the largest control frame and the largest message. The default is 4,096.
const liveCountBufferBytes = 128

var liveCountUpgrader = websocket.Upgrader{
	ReadBufferSize:  liveCountBufferBytes,
	WriteBufferSize: liveCountBufferBytes,
	// The count is public and the connection carries no credential, so any site may show it.
	CheckOrigin: func(*http.Request) bool { return true },
	Error: func(w http.ResponseWriter, r *http.Request, statusCode int, _ error) {
		writeRefusal(w, r, statusCode, refusal.ErrMalformed)
	},
}

func (h *Handlers) watchLiveCount(w http.ResponseWriter, r *http.Request) {
	if err := h.LiveCounts.CheckCapacity(); err != nil {
		h.writeError(w, r, err)
		return
	}
	summary, err := h.Campaigns.GetPublicSummary(r.Context(), getRoutedID(r))
	if err != nil {
		h.writeError(w, r, err)
		return
	}
	connection, err := liveCountUpgrader.Upgrade(w, r, nil)
	if err != nil {
		// Upgrade has responded.
		return
	}
	h.LiveCounts.AddViewer(connection, summary.ID, livecount.Count{SignatureCount: summary.SignatureCount, Status: summary.Status})
}
