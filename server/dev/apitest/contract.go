package apitest

import (
	"testing"

	"github.com/stretchr/testify/require"

	"rosini.lv/server/api"
)

// GetMaxPageSize returns the largest limit parameter that openapi.yaml allows.
func GetMaxPageSize(t testing.TB) int {
	t.Helper()
	document, err := api.LoadDocument()
	require.NoError(t, err)
	return int(*document.Components.Parameters["Limit"].Value.Schema.Value.Max)
}
