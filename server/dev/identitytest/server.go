// Package identitytest tests identifications from the outside: it acts as the app, the browser and a bank.
// Its banks sign and verify with the openssl and xmlsec1 commands.
package identitytest

import (
	"log/slog"
	"strings"
	"sync"
	"testing"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/devserver"
	"rosini.lv/server/internal/app"
	"rosini.lv/server/internal/identity"
)

// WithProviders replaces the fake provider of a test server.
func WithProviders(providers map[identity.Method]identity.Provider) apitest.Option {
	return func(options *devserver.Options) {
		options.ReplaceDependencies = func(dependencies *app.Dependencies) { dependencies.Providers = providers }
	}
}

// Log collects what a test server logs, at every level.
type Log struct {
	mutex sync.Mutex
	text  strings.Builder
}

// WithLog sends the log of a test server to log.
func WithLog(log *Log) apitest.Option {
	return func(options *devserver.Options) {
		options.Logger = slog.New(slog.NewTextHandler(log, &slog.HandlerOptions{Level: slog.LevelDebug}))
	}
}

// Write implements io.Writer.
func (l *Log) Write(line []byte) (int, error) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return l.text.Write(line)
}

// String returns the lines so far.
func (l *Log) String() string {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return l.text.String()
}

// AssertOmits fails the test if the log holds one of secrets, in any letter case.
func (l *Log) AssertOmits(t testing.TB, secrets ...string) {
	t.Helper()
	for _, secret := range secrets {
		if strings.Contains(strings.ToLower(l.String()), strings.ToLower(secret)) {
			t.Errorf("log holds %q:\n%s", secret, l)
		}
	}
}
