package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"rosini.lv/server/internal/database"
)

func TestConnect_NamesTheSettingWhenPostgreSQLIsUnreachable(t *testing.T) {
	_, err := database.Connect(t.Context(), "postgres:///rosini?host="+t.TempDir(), 1)

	assert.ErrorContains(t, err, "set DATABASE_URL")
}
