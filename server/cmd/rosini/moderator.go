package main

import (
	"bufio"
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"time"

	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/identity"
	"rosini.lv/server/internal/moderation"
)

type moderatorCommand struct {
	Grant  grantCommand          `cmd:"" help:"Give the moderator role to a person who has identified in the app."`
	Revoke revokeCommand         `cmd:"" help:"Take the moderator role from a person."`
	List   listModeratorsCommand `cmd:"" help:"Print the names of the moderators."`
}

type roleArguments struct {
	databaseFlags
	PersonalCode string `arg:"" optional:"" help:"Read from standard input if omitted, which keeps it out of the shell history."`
}

type grantCommand struct{ roleArguments }

func (c grantCommand) Run(ctx context.Context, input io.Reader, output io.Writer) error {
	return c.setRole(ctx, database.UserRoleModerator, input, output)
}

type revokeCommand struct{ roleArguments }

func (c revokeCommand) Run(ctx context.Context, input io.Reader, output io.Writer) error {
	return c.setRole(ctx, database.UserRoleCitizen, input, output)
}

func (a roleArguments) setRole(ctx context.Context, role database.UserRole, input io.Reader, output io.Writer) error {
	var hashKey identity.HashKey
	if err := hashKey.UnmarshalText([]byte(os.Getenv("PERSONAL_CODE_HASH_KEY"))); err != nil {
		return err
	}
	personalCode, err := a.readPersonalCode(input)
	if err != nil {
		return err
	}
	db, err := a.connectDatabase(ctx)
	if err != nil {
		return err
	}
	defer db.Close()
	if err := hashKey.CheckFingerprint(ctx, db); err != nil {
		return err
	}

	user, err := moderation.SetRole(ctx, db, hashKey.HashPersonalCode(personalCode), role, time.Now())
	if err != nil {
		return err
	}
	format := "%s now has the role %s, and must identify in the app again.\n"
	if user.Role == role {
		format = "%s already has the role %s.\n"
	}
	_, err = fmt.Fprintf(output, format, user.FullName, role)
	return err
}

func (a roleArguments) readPersonalCode(input io.Reader) (identity.PersonalCode, error) {
	if a.PersonalCode != "" {
		return identity.ParsePersonalCode(a.PersonalCode)
	}
	fmt.Fprint(os.Stderr, "Personal code: ")
	line, err := bufio.NewReader(input).ReadString('\n')
	if err != nil && !errors.Is(err, io.EOF) {
		return identity.PersonalCode{}, fmt.Errorf("read personal code: %w", err)
	}
	return identity.ParsePersonalCode(line)
}

type listModeratorsCommand struct{ databaseFlags }

func (c listModeratorsCommand) Run(ctx context.Context, output io.Writer) error {
	db, err := c.connectDatabase(ctx)
	if err != nil {
		return err
	}
	defer db.Close()
	names, err := db.ListModeratorNames(ctx)
	if err != nil {
		return fmt.Errorf("list moderators: %w", err)
	}
	for _, name := range names {
		if _, err := fmt.Fprintln(output, name); err != nil {
			return err
		}
	}
	return nil
}
