// Package app builds the server from its configuration and its outside dependencies.
// The production and the dev entry point both call it.
package app

import (
	"context"
	"log/slog"
	"net/http"

	"rosini.lv/server/internal/clock"
	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/donation"
	"rosini.lv/server/internal/httpapi"
	"rosini.lv/server/internal/identity"
	"rosini.lv/server/internal/initiative"
	"rosini.lv/server/internal/jobs"
	"rosini.lv/server/internal/metrics"
	"rosini.lv/server/internal/notification"
	"rosini.lv/server/internal/signature"
)

// Dependencies are the server's outside boundaries, which the entry point chooses.
type Dependencies struct {
	Logger           *slog.Logger
	Clock            clock.Clock
	ResolvePublicURL func(*http.Request) string
	NewRateLimiter   func(requestsPerMinute int) httpapi.RateLimiter
	Providers        map[identity.Method]identity.Provider
	// Processor is nil on a server that takes no cards.
	Processor donation.Processor
	// PushSender and MailSender apply only if no gateway or SMTP server is configured. Nil turns the channel off.
	PushSender notification.PushSender
	MailSender notification.MailSender
}

// App is a built server.
type App struct {
	// Handler serves the API. An entry point may wrap it before Serve.
	Handler  http.Handler
	Services *httpapi.Handlers
	DB       *database.DB
	Jobs     *jobs.Registry

	config       Config
	dependencies Dependencies
	queue        *jobs.Queue
	metrics      *metrics.Metrics
}

// New connects to the database, migrates it, and builds the services. The caller must call Close.
func New(ctx context.Context, config Config, dependencies Dependencies) (*App, error) {
	db, err := database.Connect(ctx, config.DatabaseURL, config.DatabaseMaxConnections)
	if err != nil {
		return nil, err
	}
	app := &App{
		Services:     &httpapi.Handlers{Logger: dependencies.Logger, DB: db},
		DB:           db,
		Jobs:         jobs.NewRegistry(),
		config:       config,
		dependencies: dependencies,
		metrics:      metrics.New(db),
	}
	if err := app.initialize(ctx); err != nil {
		app.Close()
		return nil, err
	}
	return app, nil
}

// Close releases the resources of the app.
func (a *App) Close() {
	if a.Services.News != nil {
		_ = a.Services.News.Bucket.Close()
	}
	a.DB.Close()
}

func (a *App) initialize(ctx context.Context) (err error) {
	if err := a.DB.Migrate(ctx); err != nil {
		return err
	}
	if err := a.config.HashKey.CheckFingerprint(ctx, a.DB); err != nil {
		return err
	}
	if a.queue, err = jobs.NewQueue(a.DB); err != nil {
		return err
	}

	a.addIdentity()
	a.addInitiatives()
	if err := a.addNotifications(); err != nil {
		return err
	}
	a.addDonations()
	a.addCampaign()
	a.addDrafts()
	a.addModeration()
	a.addAccount()
	if err := a.addNews(ctx); err != nil {
		return err
	}

	a.Handler, err = httpapi.NewRouter(a.Services, httpapi.RouterOptions{
		ResolvePublicURL: a.dependencies.ResolvePublicURL,
		Metrics:          a.metrics,
		TrustedProxies:   a.config.TrustedProxies,
		NewRateLimiter:   a.dependencies.NewRateLimiter,
	})
	return err
}

func (a *App) addIdentity() {
	a.Services.Identity = &identity.Service{
		DB:                a.DB,
		Clock:             a.dependencies.Clock,
		Logger:            a.dependencies.Logger,
		Providers:         a.dependencies.Providers,
		HashKey:           a.config.HashKey,
		HandoverKey:       a.config.HandoverKey,
		AllowedReturnURLs: a.config.IdentityReturnURLs,
	}
	a.Services.Identity.RegisterJobs(a.Jobs)
}

func (a *App) addInitiatives() {
	a.Services.Initiatives = &initiative.Service{DB: a.DB, Clock: a.dependencies.Clock, Queue: a.queue}
	a.Services.Initiatives.RegisterJobs(a.Jobs)
	a.Services.Signatures = signature.NewService(a.DB, a.dependencies.Clock, a.config.HashKey, a.Services.Initiatives)
}
