package main

import (
	"context"

	"rosini.lv/server/internal/database"
)

// commandConnectionCount is enough for a migration, which holds its lock on a connection of its own.
const commandConnectionCount = 4

// databaseFlags is the one setting that the administration commands need.
type databaseFlags struct {
	DatabaseURL string `name:"database-url" env:"DATABASE_URL" required:"" help:"The address of PostgreSQL."`
}

func (f databaseFlags) connectDatabase(ctx context.Context) (*database.DB, error) {
	return database.Connect(ctx, f.DatabaseURL, commandConnectionCount)
}

type migrateCommand struct {
	databaseFlags
}

func (c migrateCommand) Run(ctx context.Context) error {
	db, err := c.connectDatabase(ctx)
	if err != nil {
		return err
	}
	defer db.Close()
	return db.Migrate(ctx)
}
