package sampledata_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/fixtures"
	"rosini.lv/server/dev/sampledata"
)

func TestInsertIfEmpty(t *testing.T) {
	server := apitest.NewServer(t)

	require.NoError(t, sampledata.InsertIfEmpty(t.Context(), server.Server))

	t.Run("covers every status", func(t *testing.T) {
		assert.Empty(t, apitest.QueryValue[[]string](server,
			"SELECT ARRAY(SELECT unnest(enum_range(NULL::initiative_status)) EXCEPT SELECT status FROM initiatives)::text[]"))
	})
	t.Run("covers every topic", func(t *testing.T) {
		assert.Empty(t, apitest.QueryValue[[]string](server,
			"SELECT ARRAY(SELECT unnest(enum_range(NULL::topic)) EXCEPT SELECT topic FROM initiative_summaries)::text[]"))
	})
	t.Run("has a signature row for each counted signature", func(t *testing.T) {
		assert.Zero(t, apitest.QueryValue[int](server, `
			SELECT count(*) FROM initiatives
			WHERE signature_count <> (SELECT count(*) FROM signatures WHERE initiative_id = initiatives.id)`))
	})
}

func TestInsertIfEmpty_LeavesExistingDataAlone(t *testing.T) {
	server := apitest.NewServer(t)
	server.CreateInitiative(fixtures.Initiative{})

	require.NoError(t, sampledata.InsertIfEmpty(t.Context(), server.Server))

	assert.Equal(t, 1, apitest.QueryValue[int](server, "SELECT count(*) FROM initiatives"))
}
