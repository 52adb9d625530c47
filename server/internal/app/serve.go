package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"runtime/debug"
	"sync"
	"time"

	"rosini.lv/server/internal/jobs"
)

const (
	readHeaderTimeout = 10 * time.Second
	readTimeout       = 30 * time.Second
	writeTimeout      = 45 * time.Second
	idleTimeout       = 2 * time.Minute
	maxHeaderBytes    = 32 << 10
	shutdownTimeout   = 15 * time.Second
)

// defaultGCPercent halves the number of collections, which are frequent because the live heap is small.
const defaultGCPercent = 200

// ListenAndServe is Serve on the configured HTTP address, for an entry point: it also sets the process's GC target.
func (a *App) ListenAndServe(ctx context.Context) error {
	if os.Getenv("GOGC") == "" {
		debug.SetGCPercent(defaultGCPercent)
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", a.config.HTTPAddress)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDRESS: %w", err)
	}
	return a.Serve(ctx, listener)
}

// Serve answers requests and works jobs until ctx ends, and then lets those in progress finish.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	stopMetricsServer, err := a.startMetricsServer(ctx)
	if err != nil {
		return err
	}
	defer stopMetricsServer()

	logger := a.dependencies.Logger
	// The SMTP timeout applies to a message, and again to the RSET after it.
	maxCallDuration := max(a.config.PushGateway.Timeout, 2*a.config.SMTP.Timeout)
	runner, err := jobs.NewRunner(a.DB, a.Jobs, maxCallDuration, logger)
	if err != nil {
		return err
	}
	if err := runner.Start(context.WithoutCancel(ctx)); err != nil {
		return fmt.Errorf("start job runner: %w", err)
	}

	// Server.Shutdown does not close WebSockets, so the hub does when liveCtx ends.
	liveCtx, stopLiveCounts := context.WithCancel(ctx)
	var liveCounts sync.WaitGroup
	liveCounts.Go(func() { a.Services.LiveCounts.Run(liveCtx) })
	defer liveCounts.Wait()
	defer stopLiveCounts()

	server := a.newHTTPServer(a.Handler)
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	logger.Info("listening", "address", listener.Addr().String())

	select {
	case err = <-serveErrors:
	case <-ctx.Done():
	}

	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	// A cancelled job is retried, so only requests need the time to finish.
	return errors.Join(err, server.Shutdown(shutdownCtx), runner.StopAndCancel(shutdownCtx))
}

func (a *App) newHTTPServer(handler http.Handler) *http.Server {
	return &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(a.dependencies.Logger.Handler(), slog.LevelWarn),
	}
}
