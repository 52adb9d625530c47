package apitest

import (
	"cmp"
	"context"
	"database/sql"
	"os"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"rosini.lv/server/dev/devserver"
	"rosini.lv/server/internal/database"
	"rosini.lv/server/migrations"
)

const migrationConnectionCount = 4

// CreateDatabase returns the URL of a new migrated database on the PostgreSQL server of DATABASE_URL.
// The database is dropped after a test that passes, and kept for inspection after one that fails.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	return createDatabase(t, templateMigrator{})
}

// CreateEmptyDatabase is CreateDatabase without the migrations.
func CreateEmptyDatabase(t testing.TB) string {
	t.Helper()
	return createDatabase(t, pgtestdb.NoopMigrator{})
}

func createDatabase(t testing.TB, migrator pgtestdb.Migrator) string {
	t.Helper()
	config, err := pgx.ParseConfig(cmp.Or(os.Getenv("DATABASE_URL"), devserver.DefaultDatabaseURL))
	require.NoError(t, err)
	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      config.Host,
		Port:                      strconv.Itoa(int(config.Port)),
		User:                      config.User,
		Password:                  config.Password,
		Database:                  "postgres",
		TestRole:                  &pgtestdb.Role{Username: config.User, Password: config.Password},
		ForceTerminateConnections: true,
	}, migrator).URL()
}

// templateMigrator builds the template database that pgtestdb copies for each test.
type templateMigrator struct{}

func (templateMigrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (templateMigrator) Migrate(ctx context.Context, _ *sql.DB, config pgtestdb.Config) error {
	db, err := database.Connect(ctx, config.URL(), migrationConnectionCount)
	if err != nil {
		return err
	}
	defer db.Close()
	return db.Migrate(ctx)
}
