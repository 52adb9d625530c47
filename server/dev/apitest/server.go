// Package apitest runs the whole server for a test, on a database of its own, and calls its API over HTTP.
package apitest

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rosini.lv/server/dev/devserver"
	"rosini.lv/server/dev/fakeclock"
	"rosini.lv/server/dev/fakeidentity"
	"rosini.lv/server/dev/fixtures"
	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/identity"
)

const jobWaitTimeout = time.Minute

// StartTime is where the clock of a test server stands until the test moves it: noon in Riga.
var StartTime = time.Date(2027, time.January, 10, 10, 0, 0, 0, time.UTC)

// Server is a running dev server.
type Server struct {
	*devserver.Server
	URL string

	t           testing.TB
	personCount atomic.Int64
}

// Option changes the options of a test server.
type Option func(*devserver.Options)

// WithSetting sets an environment variable of the server. Two servers with one DATABASE_URL are two instances.
func WithSetting(name, value string) Option {
	return func(options *devserver.Options) { options.Environment[name] = value }
}

// WithRateLimits turns the rate limits on.
func WithRateLimits() Option {
	return func(options *devserver.Options) { options.HasRateLimits = true }
}

// NewServer starts a server, with its job runner, that stops when the test ends.
func NewServer(t testing.TB, options ...Option) *Server {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	serverURL := "http://" + listener.Addr().String()
	server := NewStoppedServer(t, append([]Option{WithSetting("PUBLIC_URL", serverURL)}, options...)...)
	server.URL = serverURL

	serveErrors := make(chan error, 1)
	ctx, stop := context.WithCancel(context.Background())
	go func() { serveErrors <- server.Serve(ctx, listener) }()
	t.Cleanup(func() {
		httpClient.CloseIdleConnections()
		stop()
		assert.NoError(t, <-serveErrors)
	})
	return server
}

// NewStoppedServer builds a server that answers no request and works no job. It prepares and inspects
// the database of a server in another process.
func NewStoppedServer(t testing.TB, options ...Option) *Server {
	t.Helper()
	serverOptions := devserver.Options{
		Environment: map[string]string{"DATABASE_MAX_CONNECTIONS": "10"},
		Logger:      slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn})),
		Clock:       &fakeclock.Clock{},
	}
	serverOptions.Clock.FreezeAt(StartTime)
	for _, option := range options {
		option(&serverOptions)
	}
	if serverOptions.Environment["DATABASE_URL"] == "" {
		serverOptions.Environment["DATABASE_URL"] = CreateDatabase(t)
	}
	server, err := devserver.New(t.Context(), serverOptions)
	require.NoError(t, err)
	t.Cleanup(server.Close)
	return &Server{Server: server, t: t}
}

// NewVisitor returns a client with no token, which asks for English.
func (s *Server) NewVisitor() *Client {
	return &Client{t: s.t, serverURL: s.URL, headers: map[string]string{"Accept-Language": "en"}}
}

// SignIn identifies person now, through Swedbank, and returns a client with the token. A new user's language is English.
func (s *Server) SignIn(person fakeidentity.Person) *Client {
	s.t.Helper()
	return s.SignInWith(person, identity.MethodSwedbank, database.LanguageEn)
}

// SignInWith is SignIn with a choice of the method and of a new user's language.
func (s *Server) SignInWith(person fakeidentity.Person, method identity.Method, language database.Language) *Client {
	s.t.Helper()
	token, err := s.IssueToken(s.t.Context(), person, method, language)
	require.NoError(s.t, err)
	session, err := s.Services.Identity.AuthenticateToken(s.t.Context(), token)
	require.NoError(s.t, err)

	client := s.NewVisitor().WithHeader("Authorization", "Bearer "+token)
	client.UserID, client.Token = session.UserID, token
	return client
}

// SignInCitizen signs in an adult citizen who is new to this server.
func (s *Server) SignInCitizen() *Client {
	s.t.Helper()
	number := s.personCount.Add(1)
	return s.SignIn(fakeidentity.Person{
		PersonalCode: fmt.Sprintf("010180-1%04d", number),
		FullName:     fmt.Sprintf("Signer%d Liepa", number),
		Citizenship:  "LV",
	})
}

// SignInCitizens is SignInCitizen for count people.
func (s *Server) SignInCitizens(count int) []*Client {
	s.t.Helper()
	clients := make([]*Client, count)
	for index := range clients {
		clients[index] = s.SignInCitizen()
	}
	return clients
}

// SignInModerator signs in the test moderator.
func (s *Server) SignInModerator() *Client {
	s.t.Helper()
	return s.SignIn(fakeidentity.Moderator)
}

// CreateInitiative inserts fixture, by default a collecting initiative to the Saeima, and returns its id.
func (s *Server) CreateInitiative(fixture fixtures.Initiative) uuid.UUID {
	s.t.Helper()
	initiativeID, err := s.Fixtures.CreateInitiative(s.t.Context(), fixture)
	require.NoError(s.t, err)
	return initiativeID
}

// RunScheduledTasks runs every scheduled task now, and waits for the jobs that they enqueue.
func (s *Server) RunScheduledTasks() {
	s.t.Helper()
	ctx, cancel := context.WithTimeout(s.t.Context(), jobWaitTimeout)
	defer cancel()
	require.NoError(s.t, s.Server.RunScheduledTasks(ctx))
}

// WaitForJobs returns when no job is running or due.
func (s *Server) WaitForJobs() {
	s.t.Helper()
	ctx, cancel := context.WithTimeout(s.t.Context(), jobWaitTimeout)
	defer cancel()
	require.NoError(s.t, s.Server.WaitForJobs(ctx))
}

// ExecuteSQL runs a statement that sets up a test.
func (s *Server) ExecuteSQL(statement string, arguments ...any) {
	s.t.Helper()
	_, err := s.DB.Pool.Exec(s.t.Context(), statement, arguments...)
	require.NoError(s.t, err)
}

// QueryValue returns the one value that query selects.
func QueryValue[Value any](server *Server, query string, arguments ...any) Value {
	server.t.Helper()
	var value Value
	require.NoError(server.t, server.DB.Pool.QueryRow(server.t.Context(), query, arguments...).Scan(&value))
	return value
}
