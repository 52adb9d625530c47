// Command dev runs the server for development, with fakes, test persons and the /dev routes.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"maps"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"

	"rosini.lv/server/dev/devserver"
	"rosini.lv/server/dev/sampledata"
	"rosini.lv/server/internal/app"
	"rosini.lv/server/internal/identity/providers"
)

type settings struct {
	DatabaseURL    string     `env:"DATABASE_URL"`
	BucketURL      string     `env:"BUCKET_URL" envDefault:"file://./.data?create_dir=true&no_tmp_dir=true"`
	LogLevel       slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	HasSampleData  bool       `env:"DEV_SEED" envDefault:"true"`
	HasRateLimits  bool       `env:"DEV_RATE_LIMIT" envDefault:"true"`
	PreviewOrigins []string   `env:"PREVIEW_ORIGIN" envDefault:"http://localhost:8081,http://127.0.0.1:8081"`
}

func main() {
	if err := runServer(); err != nil {
		fmt.Fprintln(os.Stderr, "dev server:", err)
		os.Exit(1)
	}
}

func runServer() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	devSettings := settings{DatabaseURL: devserver.DefaultDatabaseURL}
	if err := env.Parse(&devSettings); err != nil {
		return err
	}
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: devSettings.LogLevel})))

	if err := devserver.CreateDatabaseIfMissing(ctx, devSettings.DatabaseURL); err != nil {
		return err
	}
	environment := env.ToMap(os.Environ())
	environment["BUCKET_URL"] = devSettings.BucketURL
	configuredProviders, err := providers.Load(environment)
	if err != nil && !errors.Is(err, providers.ErrNoProvider) {
		return err
	}
	server, err := devserver.New(ctx, devserver.Options{
		Environment:    environment,
		Logger:         slog.Default(),
		PreviewOrigins: devSettings.PreviewOrigins,
		HasRateLimits:  devSettings.HasRateLimits,
		// A configured provider replaces the fake for its method, as a configured gateway or SMTP server does.
		ReplaceDependencies: func(dependencies *app.Dependencies) { maps.Copy(dependencies.Providers, configuredProviders) },
	})
	if err != nil {
		return err
	}
	defer server.Close()
	if devSettings.HasSampleData {
		if err := sampledata.InsertIfEmpty(ctx, server); err != nil {
			return err
		}
	}
	return server.ListenAndServe(ctx)
}
