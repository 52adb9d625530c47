// Package devserver builds the server with a fake at each outside boundary, and adds the /dev routes.
// The dev entry point and the tests both use it.
package devserver

import (
	"context"
	"log/slog"
	"maps"
	"net/http"

	"rosini.lv/server/dev/fakeclock"
	"rosini.lv/server/dev/fakedelivery"
	"rosini.lv/server/dev/fakeidentity"
	"rosini.lv/server/dev/fakeprocessor"
	"rosini.lv/server/dev/fixtures"
	"rosini.lv/server/internal/app"
	"rosini.lv/server/internal/httpapi"
)

// DefaultDatabaseURL applies when DATABASE_URL is not set.
const DefaultDatabaseURL = "postgres://postgres@127.0.0.1:5432/rosini_dev"

// defaultEnvironment holds the dev values of the settings that production requires.
var defaultEnvironment = map[string]string{
	"DATABASE_URL":           DefaultDatabaseURL,
	"PUBLIC_URL":             "http://localhost:8080",
	"PERSONAL_CODE_HASH_KEY": "AAECAwQFBgcICQoLDA0ODxAREhMUFRYXGBkaGxwdHh8=",
	"BUCKET_URL":             "mem://",
	"HANDOVER_PUBLIC_KEY":    "none",
	"DONATION_RECIPIENT":     "Biedrība Rosini",
	"DONATION_IBAN":          "LV80BANK0000435195001",
}

// Options configures a dev server.
type Options struct {
	// Environment overrides the dev defaults of the server's settings.
	Environment map[string]string
	Logger      *slog.Logger
	// Clock may be nil, for one that starts at the system time.
	Clock *fakeclock.Clock
	// PreviewOrigins may call the API from a browser, and receive the return link of an identification.
	PreviewOrigins []string
	HasRateLimits  bool
	// ReplaceDependencies, if set, swaps a fake for another implementation.
	ReplaceDependencies func(*app.Dependencies)
}

// Server is the app with its fakes.
type Server struct {
	*app.App
	Config     app.Config
	Clock      *fakeclock.Clock
	Provider   *fakeidentity.Provider
	Processor  *fakeprocessor.Processor
	PushSender fakedelivery.PushSender
	Mailbox    fakedelivery.Mailbox
	Fixtures   *fixtures.Factory
}

// New builds a dev server on an existing database. The caller must call Close.
func New(ctx context.Context, options Options) (*Server, error) {
	environment := maps.Clone(defaultEnvironment)
	maps.Copy(environment, options.Environment)
	config, err := app.ParseConfig(environment)
	if err != nil {
		return nil, err
	}
	config.IdentityReturnURLs = append(config.IdentityReturnURLs, options.PreviewOrigins...)

	server := &Server{Config: config, Clock: options.Clock, Provider: &fakeidentity.Provider{}}
	if server.Clock == nil {
		server.Clock = &fakeclock.Clock{}
	}
	server.Processor = fakeprocessor.New(server.Clock)
	if server.App, err = app.New(ctx, config, server.buildDependencies(options)); err != nil {
		return nil, err
	}
	server.Fixtures = &fixtures.Factory{DB: server.DB, Clock: server.Clock, HashKey: config.HashKey}
	server.Handler = server.buildRouter(server.Handler, options.PreviewOrigins)

	if _, err := server.Fixtures.CreateModerator(ctx, fakeidentity.Moderator); err != nil {
		server.Close()
		return nil, err
	}
	return server, nil
}

func (s *Server) buildDependencies(options Options) app.Dependencies {
	dependencies := app.Dependencies{
		Logger: options.Logger,
		Clock:  s.Clock,
		// A phone and the browser preview reach the dev server under different hosts.
		ResolvePublicURL: func(r *http.Request) string { return "http://" + r.Host },
		NewRateLimiter:   newUnlimitedRateLimiter,
		Providers:        s.Provider.MapToAllMethods(),
		Processor:        s.Processor,
		PushSender:       &s.PushSender,
		MailSender:       &s.Mailbox,
	}
	if options.HasRateLimits {
		dependencies.NewRateLimiter = httpapi.NewRateLimiter
	}
	if options.ReplaceDependencies != nil {
		options.ReplaceDependencies(&dependencies)
	}
	return dependencies
}

func newUnlimitedRateLimiter(int) httpapi.RateLimiter {
	return func(http.ResponseWriter, *http.Request, string) bool { return false }
}
