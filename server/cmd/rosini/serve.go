package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"os"
	"slices"
	"strings"

	"github.com/caarlos0/env/v11"

	"rosini.lv/server/internal/app"
	"rosini.lv/server/internal/clock"
	"rosini.lv/server/internal/httpapi"
	"rosini.lv/server/internal/identity/providers"
)

type serveCommand struct{}

func (serveCommand) Run(ctx context.Context) error {
	config, dependencies, err := loadProductionSetup(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	slog.SetDefault(dependencies.Logger)

	server, err := app.New(ctx, config, dependencies)
	if err != nil {
		return err
	}
	defer server.Close()
	return server.ListenAndServe(ctx)
}

// loadProductionSetup reads the settings from environment, and builds the real dependencies.
func loadProductionSetup(environment map[string]string) (app.Config, app.Dependencies, error) {
	config, err := app.ParseConfig(environment)
	if err != nil {
		return app.Config{}, app.Dependencies{}, err
	}
	if !strings.HasPrefix(config.PublicURL, "https://") {
		return app.Config{}, app.Dependencies{}, fmt.Errorf("PUBLIC_URL is %q, expected an https:// address", config.PublicURL)
	}
	// The bytes 0, 1, 2… are the usual example key, and the key of the dev server.
	if slices.IsSorted(config.HashKey) {
		return app.Config{}, app.Dependencies{}, errors.New("PERSONAL_CODE_HASH_KEY is a publicly known key; generate one with `openssl rand -base64 32`")
	}

	identityProviders, err := providers.Load(environment)
	if err != nil {
		return app.Config{}, app.Dependencies{}, err
	}

	dependencies := app.Dependencies{
		Providers:        identityProviders,
		Logger:           slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: config.LogLevel})),
		Clock:            clock.System{},
		ResolvePublicURL: func(*http.Request) string { return config.PublicURL },
		NewRateLimiter:   httpapi.NewRateLimiter,
	}
	return config, dependencies, nil
}
