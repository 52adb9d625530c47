package faulttest

import (
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"rosini.lv/server/dev/apitest"
)

// DatabaseProxy stands for the network between a test's server and its database.
type DatabaseProxy struct {
	// DatabaseURL reaches the database through the proxy.
	DatabaseURL string

	mutex       sync.Mutex
	isDown      bool
	connections []net.Conn
}

// StartDatabaseProxy creates a database, and a proxy to it that stops when the test ends.
func StartDatabaseProxy(t testing.TB) *DatabaseProxy {
	t.Helper()
	databaseURL, err := url.Parse(apitest.CreateDatabase(t))
	require.NoError(t, err)
	databaseAddress := databaseURL.Host

	proxy := &DatabaseProxy{}
	databaseURL.Host = startListener(t, func(client net.Conn) { proxy.forwardConnection(client, databaseAddress) })
	proxy.DatabaseURL = databaseURL.String()
	return proxy
}

// StartOutage closes every connection, and closes each new one until EndOutage.
func (p *DatabaseProxy) StartOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDown = true
	for _, connection := range p.connections {
		_ = connection.Close()
	}
	p.connections = nil
}

// EndOutage forwards new connections again.
func (p *DatabaseProxy) EndOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDown = false
}

func (p *DatabaseProxy) admitConnection(client net.Conn) (isAdmitted bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if !p.isDown {
		p.connections = append(p.connections, client)
	}
	return !p.isDown
}

func (p *DatabaseProxy) forwardConnection(client net.Conn, databaseAddress string) {
	if !p.admitConnection(client) {
		return
	}
	backend, err := net.Dial("tcp", databaseAddress)
	if err != nil {
		return
	}
	go func() {
		defer backend.Close()
		_, _ = io.Copy(backend, client)
	}()
	_, _ = io.Copy(client, backend)
}

// startListener calls handle for each connection to the returned loopback address, and then closes that connection.
func startListener(t testing.TB, handle func(net.Conn)) (address string) {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	go func() {
		for {
			connection, err := listener.Accept()
			if err != nil {
				return
			}
			go func() {
				defer connection.Close()
				handle(connection)
			}()
		}
	}()
	return listener.Addr().String()
}
