package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rosini.lv/server/internal/identity"
)

func buildEnvironmentWithoutProviders(t *testing.T) map[string]string {
	return map[string]string{
		"DATABASE_URL":           "postgres://127.0.0.1/unused",
		"PUBLIC_URL":             "https://rosini.example",
		"PERSONAL_CODE_HASH_KEY": "AAECAwQFBgcICQoLDA0ODxAREhMUFRYXGBkaGxwdHh8=",
		"HANDOVER_PUBLIC_KEY":    "none",
		"BUCKET_URL":             "file://" + t.TempDir(),
	}
}

func TestLoadProductionSetup_FailsWithNoIdentityProvider(t *testing.T) {
	_, _, err := loadProductionSetup(buildEnvironmentWithoutProviders(t))

	assert.ErrorContains(t, err, "no identification provider is configured")
}

func TestLoadProductionSetup_OffersConfiguredIdentityProvider(t *testing.T) {
	environment := buildEnvironmentWithoutProviders(t)
	environment["EPARAKSTS_URL"] = "http://127.0.0.1/unused"
	environment["EPARAKSTS_CLIENT_ID"] = "rosini"
	environment["EPARAKSTS_CLIENT_SECRET"] = "secret"

	_, dependencies, err := loadProductionSetup(environment)

	require.NoError(t, err)
	assert.Len(t, dependencies.Providers, 1)
	assert.Contains(t, dependencies.Providers, identity.MethodEParaksts)
}
