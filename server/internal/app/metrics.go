package app

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/http"
)

// startMetricsServer serves the metrics on METRICS_ADDRESS, if that is set, until stop is called.
func (a *App) startMetricsServer(ctx context.Context) (stop func(), err error) {
	if a.config.MetricsAddress == "" {
		return func() {}, nil
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", a.config.MetricsAddress)
	if err != nil {
		return nil, fmt.Errorf("listen on METRICS_ADDRESS: %w", err)
	}
	server := a.newHTTPServer(a.metrics.NewHandler())
	go func() {
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			a.dependencies.Logger.Error("metrics listener failed", "error", err)
		}
	}()
	return func() { _ = server.Close() }, nil
}
