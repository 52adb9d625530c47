package devserver

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const undefinedDatabaseCode = "3D000"

// CreateDatabaseIfMissing creates the database that databaseURL names. It leaves any other
// connection error to database.Connect, whose message says what to set.
func CreateDatabaseIfMissing(ctx context.Context, databaseURL string) error {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	connection, err := pgx.ConnectConfig(ctx, config)
	if err == nil {
		return connection.Close(ctx)
	}
	if postgresError, isPostgresError := errors.AsType[*pgconn.PgError](err); !isPostgresError || postgresError.Code != undefinedDatabaseCode {
		return nil
	}

	databaseName := config.Database
	config.Database = "postgres"
	if connection, err = pgx.ConnectConfig(ctx, config); err != nil {
		return fmt.Errorf("connect to database postgres: %w", err)
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{databaseName}.Sanitize()); err != nil {
		return fmt.Errorf("create database %s: %w", databaseName, err)
	}
	return nil
}
