package faulttest

import (
	"net"
	"sync/atomic"
	"testing"
)

// HangingServer accepts TCP connections, and sends nothing on them until the test ends.
type HangingServer struct {
	Address         string
	ConnectionCount atomic.Int64
}

// StartHangingServer listens on a loopback address.
func StartHangingServer(t testing.TB) *HangingServer {
	t.Helper()
	server := &HangingServer{}
	server.Address = startListener(t, func(net.Conn) {
		server.ConnectionCount.Add(1)
		<-t.Context().Done()
	})
	return server
}
