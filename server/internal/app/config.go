package app

import (
	"cmp"
	"errors"
	"fmt"
	"log/slog"
	"maps"
	"net/netip"
	"net/url"
	"slices"

	"github.com/caarlos0/env/v11"

	"rosini.lv/server/internal/donation"
	"rosini.lv/server/internal/identity"
	"rosini.lv/server/internal/notification/gorush"
	"rosini.lv/server/internal/notification/smtpmail"
	"rosini.lv/server/internal/sharepage"
)

// minimumDatabaseConnections leaves connections for reads while signing and jobs hold all of theirs.
const minimumDatabaseConnections = 10

// Config holds the settings that the server reads from its environment.
type Config struct {
	DatabaseURL            string               `env:"DATABASE_URL,required,notEmpty"`
	DatabaseMaxConnections int32                `env:"DATABASE_MAX_CONNECTIONS" envDefault:"16"`
	HTTPAddress            string               `env:"HTTP_ADDRESS" envDefault:":8080"`
	MetricsAddress         string               `env:"METRICS_ADDRESS"`
	PublicURL              string               `env:"PUBLIC_URL,required,notEmpty"`
	TrustedProxies         []netip.Prefix       `env:"TRUSTED_PROXIES"`
	LogLevel               slog.Level           `env:"LOG_LEVEL" envDefault:"info"`
	HashKey                identity.HashKey     `env:"PERSONAL_CODE_HASH_KEY,required,notEmpty"`
	HandoverKey            identity.HandoverKey `env:"HANDOVER_PUBLIC_KEY,required,notEmpty"`
	IdentityReturnURLs     []string             `env:"IDENTITY_RETURN_URLS" envDefault:"rosini://identity"`
	PrivacyContact         string               `env:"PRIVACY_CONTACT"`
	BucketURL              string               `env:"BUCKET_URL,required,notEmpty"`
	LiveMaxConnections     int                  `env:"LIVE_MAX_CONNECTIONS" envDefault:"15000"`
	AppLinks               sharepage.AppLinks
	BankTransfer           donation.BankTransfer
	PushGateway            gorush.Config
	SMTP                   smtpmail.Config
}

// ParseConfig reads the settings from environment, which maps variable names to values.
func ParseConfig(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, cmp.Or(checkSettingFormats(environment), err)
	}
	if config.DatabaseMaxConnections < minimumDatabaseConnections {
		return Config{}, fmt.Errorf("DATABASE_MAX_CONNECTIONS is %d, expected at least %d",
			config.DatabaseMaxConnections, minimumDatabaseConnections)
	}
	if err := config.BankTransfer.Validate(); err != nil {
		return Config{}, err
	}
	publicURL, err := url.Parse(config.PublicURL)
	if err != nil || publicURL.Host == "" || (publicURL.Path != "" && publicURL.Path != "/") {
		return Config{}, errors.New("PUBLIC_URL must be an origin with no path, such as https://rosini.example")
	}
	config.PublicURL = publicURL.Scheme + "://" + publicURL.Host
	return config, nil
}

// checkSettingFormats parses each variable alone, because the error of package env names only the struct field.
func checkSettingFormats(environment map[string]string) error {
	var failures []error
	for _, name := range slices.Sorted(maps.Keys(environment)) {
		_, err := env.ParseAsWithOptions[Config](env.Options{Environment: map[string]string{name: environment[name]}})
		if parseError, isParseError := errors.AsType[env.ParseError](err); isParseError {
			failures = append(failures, fmt.Errorf("parse %s: %w", name, parseError.Err))
		}
	}
	return errors.Join(failures...)
}
