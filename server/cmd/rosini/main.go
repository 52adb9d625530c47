// Command rosini is the production server and its administration commands.
package main

import (
	"context"
	"io"
	"os"
	"os/signal"
	"syscall"

	"github.com/alecthomas/kong"
)

type commandLine struct {
	Serve     serveCommand     `cmd:"" help:"Migrate the database, then serve the API and work the jobs."`
	Migrate   migrateCommand   `cmd:"" help:"Apply the pending database migrations."`
	Moderator moderatorCommand `cmd:"" help:"Manage the moderator role."`
	Handover  handoverCommand  `cmd:"" help:"Work with the sealed personal codes of the hand-over."`
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	command := kong.Parse(&commandLine{},
		kong.Name("rosini"),
		kong.Description("The Rosini server. It reads its settings from environment variables."),
		kong.BindTo(ctx, (*context.Context)(nil)),
		kong.BindTo(os.Stdin, (*io.Reader)(nil)),
		kong.BindTo(os.Stdout, (*io.Writer)(nil)),
	)
	command.FatalIfErrorf(command.Run())
}
