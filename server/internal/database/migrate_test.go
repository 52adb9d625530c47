package database_test

import (
	"errors"
	"strings"
	"testing"
	"time"

	"github.com/golang-migrate/migrate/v4"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/internal/database"
	"rosini.lv/server/migrations"
)

// migrateFromVersion runs insertStatements on the schema of version, and then applies the later migrations.
func migrateFromVersion(t *testing.T, version uint, insertStatements string) *database.DB {
	t.Helper()
	databaseURL := apitest.CreateEmptyDatabase(t)
	source, err := iofs.New(migrations.Files, ".")
	require.NoError(t, err)
	migrator, err := migrate.NewWithSourceInstance("iofs", source, strings.Replace(databaseURL, "postgres://", "pgx5://", 1))
	require.NoError(t, err)
	require.NoError(t, migrator.Migrate(version))
	require.NoError(t, errors.Join(migrator.Close()))

	db, err := database.Connect(t.Context(), databaseURL, 4)
	require.NoError(t, err)
	t.Cleanup(db.Close)
	_, err = db.Pool.Exec(t.Context(), insertStatements)
	require.NoError(t, err)
	require.NoError(t, db.Migrate(t.Context()))
	return db
}

func TestMigrate_SumsExistingPaymentsByRigaMonth(t *testing.T) {
	db := migrateFromVersion(t, 12, `
		INSERT INTO donations (kind, amount_cents, status, idempotency_key, request_digest, language, created_at) VALUES
			('one_time', 500, 'succeeded', 'a', '', 'lv', '2027-01-31 21:59Z'),
			('one_time', 700, 'succeeded', 'b', '', 'lv', '2027-01-10 10:00Z'),
			('one_time', 1300, 'failed', 'c', '', 'lv', '2027-01-10 10:00Z'),
			('one_time', 2500, 'succeeded', 'd', '', 'lv', '2027-01-31 22:00Z');
		INSERT INTO donation_payments (donation_id, period_start, status, attempted_at, checked_at)
		SELECT id, created_at::date, status::text::payment_status, created_at, created_at FROM donations`)

	totals, err := db.ListMonthTotals(t.Context(), time.Time{})

	require.NoError(t, err)
	assert.Equal(t, []database.DonationMonthTotal{
		{MonthStart: time.Date(2027, time.February, 1, 0, 0, 0, 0, time.UTC), PaymentCount: 1, OneTimeCents: 2500},
		{MonthStart: time.Date(2027, time.January, 1, 0, 0, 0, 0, time.UTC), PaymentCount: 2, OneTimeCents: 1200},
	}, totals)
}

func TestMigrate_SumsExistingActiveMonthlyDonations(t *testing.T) {
	db := migrateFromVersion(t, 12, `
		INSERT INTO users (personal_code_hash, full_name, display_name, language, identified_at, id_method, created_at)
		VALUES ('a', 'Anna Liepa', 'Anna L.', 'lv', now(), 'bank_1', now());
		INSERT INTO donations (user_id, kind, amount_cents, status, idempotency_key, request_digest, language, created_at)
		SELECT id, kind::donation_kind, amount_cents, status::donation_status, amount_cents, '', 'lv', now()
		FROM users, (VALUES ('monthly', 500, 'succeeded'), ('monthly', 1300, 'failed'), ('one_time', 2500, 'succeeded'))
			AS donated (kind, amount_cents, status)`)

	totals, err := db.GetActiveMonthlyTotals(t.Context())

	require.NoError(t, err)
	assert.Equal(t, database.ActiveMonthlyTotal{DonationCount: 1, TotalCents: 500}, totals)
}
