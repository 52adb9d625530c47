package livecount

import (
	"sync/atomic"
	"time"

	"github.com/gorilla/websocket"
)

const (
	writeTimeout = 5 * time.Second
	closeTimeout = time.Second
)

// viewer is one connection. It has one permanent goroutine, which reads, and a second one only during a write.
type viewer struct {
	connection *websocket.Conn
	isWriting  atomic.Bool

	// The hub's mutex guards these fields.
	sentCount Count
	pingTime  time.Time
}

// sendIfDue starts a write if count is new to the viewer or a heartbeat is due. It queues nothing:
// a viewer that is still writing gets the latest count in a later broadcast.
func (v *viewer) sendIfDue(count Count, message []byte, heartbeatInterval time.Duration) {
	isPingDue := time.Since(v.pingTime) >= heartbeatInterval
	if count == v.sentCount && !isPingDue {
		return
	}
	if !v.isWriting.CompareAndSwap(false, true) {
		return
	}
	v.sentCount = count
	if isPingDue {
		v.pingTime = time.Now()
	}
	go func() {
		defer v.isWriting.Store(false)
		if err := v.writeMessage(message, isPingDue); err != nil {
			v.connection.Close()
		}
	}()
}

func (v *viewer) writeMessage(message []byte, includesPing bool) error {
	deadline := time.Now().Add(writeTimeout)
	if err := v.connection.SetWriteDeadline(deadline); err != nil {
		return err
	}
	if includesPing {
		if err := v.connection.WriteControl(websocket.PingMessage, nil, deadline); err != nil {
			return err
		}
	}
	return v.connection.WriteMessage(websocket.TextMessage, message)
}

// readUntilClosed processes control frames until the connection fails, pongTimeout passes without a pong,
// or the client sends a message, which the protocol does not allow.
func (v *viewer) readUntilClosed(pongTimeout time.Duration) {
	defer v.connection.Close()
	extendReadDeadline := func(string) error { return v.connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	v.connection.SetPongHandler(extendReadDeadline)
	if err := extendReadDeadline(""); err != nil {
		return
	}
	if _, _, err := v.connection.NextReader(); err == nil {
		v.closeWithCode(websocket.CloseUnsupportedData)
	}
}

func (v *viewer) closeWithCode(code int) {
	// The connection closes whether or not the client can still receive the code.
	_ = v.connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""), time.Now().Add(closeTimeout))
	v.connection.Close()
}
