// Package database holds the connection pool, transactions, migrations and the queries.
// sqlc generates the files named *.sql.go and *.gen.go from queries/.
package database

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/pgxpool"

	"rosini.lv/server/internal/refusal"
)

const connectTimeout = 5 * time.Second

// DB runs each query on a connection of its pool.
type DB struct {
	*Queries
	Pool *pgxpool.Pool
}

// Tx runs each query in one transaction.
type Tx struct {
	*Queries
	PgxTx pgx.Tx
}

// Connect opens a pool of at most maxConnections, and checks that PostgreSQL answers.
func Connect(ctx context.Context, databaseURL string, maxConnections int32) (*DB, error) {
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	config.MaxConns = maxConnections
	config.ConnConfig.ConnectTimeout = connectTimeout
	config.AfterConnect = func(ctx context.Context, connection *pgx.Conn) error {
		scanTimesInUTC(connection)
		connection.TypeMap().RegisterType(&pgtype.Type{Name: "uuid", OID: pgtype.UUIDOID, Codec: uuidCodec{}})
		return limitAbandonedSessions(ctx, connection)
	}

	pool, err := pgxpool.NewWithConfig(ctx, config)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		return nil, fmt.Errorf(
			"cannot reach PostgreSQL; start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:5432/DATABASE: %w", err)
	}
	return &DB{Queries: New(pool), Pool: pool}, nil
}

func scanTimesInUTC(connection *pgx.Conn) {
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
}

// limitAbandonedSessions makes PostgreSQL release, after 15 seconds, the row locks of an instance that has frozen or
// lost its host. They would otherwise block signing on every instance for hours. It keeps what the operator has set.
//
// The transaction timeout exceeds the longest wait inside a transaction, which is for the card processor.
// It does not apply to a batch that has arrived in part, which the TCP settings end.
func limitAbandonedSessions(ctx context.Context, connection *pgx.Conn) error {
	_, err := connection.Exec(ctx, `
		SELECT set_config(name, value, false)
		FROM (VALUES
			('idle_in_transaction_session_timeout', '15s'),
			('tcp_keepalives_idle', '5s'), ('tcp_keepalives_interval', '5s'), ('tcp_keepalives_count', '2'),
			('tcp_user_timeout', '15s')
		) AS limits (name, value)
		JOIN pg_settings USING (name)
		WHERE source = 'default'`)
	return err
}

// Close closes the pool.
func (db *DB) Close() {
	db.Pool.Close()
}

// RunTransaction commits if run returns nil, and otherwise rolls back and returns that error.
func (db *DB) RunTransaction(ctx context.Context, run func(tx Tx) error) error {
	return pgx.BeginFunc(ctx, db.Pool, func(pgxTx pgx.Tx) error {
		return run(Tx{Queries: New(pgxTx), PgxTx: pgxTx})
	})
}

// RunOnConnection runs queries outside a transaction, on one connection that is held until run returns.
func (db *DB) RunOnConnection(ctx context.Context, run func(queries *Queries) error) error {
	return db.Pool.AcquireFunc(ctx, func(connection *pgxpool.Conn) error { return run(New(connection)) })
}

// IsNoRows reports whether err is the result of a single-row query that matched nothing.
func IsNoRows(err error) bool {
	return errors.Is(err, pgx.ErrNoRows)
}

// RefuseIfNoRows turns the error of a query that matched nothing into the not_found refusal.
func RefuseIfNoRows(err error) error {
	if IsNoRows(err) {
		return refusal.ErrNotFound
	}
	return err
}

// IsViolation reports whether err is a violation of the constraint or unique index constraintName.
func IsViolation(err error, constraintName string) bool {
	postgresError, isPostgresError := errors.AsType[*pgconn.PgError](err)
	return isPostgresError && postgresError.ConstraintName == constraintName
}
