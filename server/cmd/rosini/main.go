// Command rosini is the production server and its administration commands.
package main

import (
	"context"
	"os"
	"os/signal"
	"syscall"

	"github.com/alecthomas/kong"
)

type commandLine struct {
	Serve   serveCommand   `cmd:"" help:"Migrate the database, then serve the API and work the jobs."`
	Migrate migrateCommand `cmd:"" help:"Apply the pending database migrations."`
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	command := kong.Parse(&commandLine{},
		kong.Name("rosini"),
		kong.Description("The Rosini server. It reads its settings from environment variables."),
		kong.BindTo(ctx, (*context.Context)(nil)),
	)
	command.FatalIfErrorf(command.Run())
}
