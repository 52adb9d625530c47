package sampledata

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"rosini.lv/server/dev/devserver"
	"rosini.lv/server/dev/fakeidentity"
)

const (
	visitorDonationCount = 420
	sampleDayCount       = 240
)

// insertDonations gives the ledger eight months of payments, and two test persons a monthly donation.
// The adult test person has none, and can start one.
func insertDonations(ctx context.Context, server *devserver.Server) error {
	monthlyAmountsCents := map[fakeidentity.Person]int{fakeidentity.Moderator: 1000, fakeidentity.NewFormat: 500}
	for person, amountCents := range monthlyAmountsCents {
		userID, err := server.Fixtures.CreateUser(ctx, person)
		if err != nil {
			return err
		}
		if err := insertMonthlyDonation(ctx, server, userID, amountCents); err != nil {
			return fmt.Errorf("insert sample monthly donation: %w", err)
		}
	}

	// The exponent puts more donations in the recent months.
	_, err := server.DB.Pool.Exec(ctx, `
		WITH inserted AS (
			INSERT INTO donations (kind, amount_cents, status, idempotency_key, request_digest, language, created_at)
			SELECT 'one_time', (ARRAY[500, 1000, 1000, 2500, 500, 1250, 5000])[1 + number % 7], 'succeeded',
				gen_random_uuid(), '', 'lv', $1::timestamptz - interval '1 day' * $3::int * power(number::float / $2::int, 1.2)
			FROM generate_series(1, $2::int) number
			RETURNING id, created_at
		)
		INSERT INTO donation_payments (donation_id, period_start, status, processor_ref, attempted_at, checked_at)
		SELECT id, created_at AT TIME ZONE 'Europe/Riga', 'succeeded', 'sample_' || id, created_at, created_at FROM inserted`,
		server.Clock.Now(), visitorDonationCount, sampleDayCount)
	if err != nil {
		return fmt.Errorf("insert sample one-time donations: %w", err)
	}
	return nil
}

// insertMonthlyDonation inserts a donation with four payments, of which the latest is about a week old.
func insertMonthlyDonation(ctx context.Context, server *devserver.Server, userID uuid.UUID, amountCents int) error {
	_, err := server.DB.Pool.Exec(ctx, `
		WITH inserted AS (
			INSERT INTO donations (user_id, kind, amount_cents, status, processor_ref, idempotency_key, request_digest,
				language, next_charge_date, created_at)
			VALUES ($1, 'monthly', $2, 'succeeded', 'sample_' || gen_random_uuid(), gen_random_uuid(), '',
				'lv', ($3::timestamptz AT TIME ZONE 'Europe/Riga') + interval '4 months', $3)
			ON CONFLICT DO NOTHING
			RETURNING id, created_at
		)
		INSERT INTO donation_payments (donation_id, period_start, status, processor_ref, attempted_at, checked_at)
		SELECT id, paid_at AT TIME ZONE 'Europe/Riga', 'succeeded', 'sample_' || gen_random_uuid(), paid_at, paid_at
		FROM inserted, generate_series(0, 3) month_index, LATERAL (SELECT created_at + interval '1 month' * month_index) AS payment (paid_at)`,
		userID, amountCents, server.Clock.Now().AddDate(0, -3, -8))
	return err
}
