package database

import (
	"context"
	"errors"
	"fmt"
	"io"
	"strings"

	"github.com/golang-migrate/migrate/v4"
	migratedatabase "github.com/golang-migrate/migrate/v4/database"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/riverqueue/river/rivermigrate"

	"rosini.lv/server/migrations"
)

// Migrate applies the pending migrations of Rosini and of River. Instances that start together take turns.
func (db *DB) Migrate(ctx context.Context) error {
	return pgx.BeginFunc(ctx, db.Pool, func(lockTx pgx.Tx) error {
		// lockTx is idle for as long as the migrations take on other connections.
		_, err := lockTx.Exec(ctx, `
			SET LOCAL idle_in_transaction_session_timeout = 0;
			SELECT pg_advisory_xact_lock(hashtext('rosini_migrations'))`)
		if err != nil {
			return fmt.Errorf("acquire migration lock: %w", err)
		}
		if err := db.migrateRosini(); err != nil {
			return fmt.Errorf("migrate Rosini schema: %w", err)
		}
		if err := db.migrateRiver(ctx); err != nil {
			return fmt.Errorf("migrate River schema: %w", err)
		}
		return nil
	})
}

func (db *DB) migrateRosini() error {
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return err
	}
	driver, err := migratepgx.WithInstance(stdlib.OpenDBFromPool(db.Pool), &migratepgx.Config{})
	if err != nil {
		return err
	}
	defer driver.Close()

	migrator, err := migrate.NewWithInstance("iofs", source, "pgx5", &atomicDriver{Driver: driver})
	if err != nil {
		return err
	}
	if err := migrator.Up(); !errors.Is(err, migrate.ErrNoChange) {
		return err
	}
	return nil
}

// atomicDriver commits each migration together with its version. golang-migrate by itself marks the database
// as dirty during a migration, and after a kill at that point no instance starts until an operator repairs it.
type atomicDriver struct {
	migratedatabase.Driver
	targetVersion int
}

// SetVersion is called before and after each Run, which stores the version.
func (d *atomicDriver) SetVersion(version int, _ bool) error {
	d.targetVersion = version
	return nil
}

// Run sends all statements in one query, which PostgreSQL runs as one transaction.
func (d *atomicDriver) Run(migration io.Reader) error {
	storeVersion := fmt.Sprintf("\n; DELETE FROM schema_migrations; INSERT INTO schema_migrations VALUES (%d, false)", d.targetVersion)
	return d.Driver.Run(io.MultiReader(migration, strings.NewReader(storeVersion)))
}

func (db *DB) migrateRiver(ctx context.Context) error {
	migrator, err := rivermigrate.New(riverpgxv5.New(db.Pool), nil)
	if err != nil {
		return err
	}
	_, err = migrator.Migrate(ctx, rivermigrate.DirectionUp, nil)
	return err
}
