package main

import (
	"context"
	"io"
	"strings"
	"testing"

	"github.com/alecthomas/kong"
	"github.com/stretchr/testify/require"
)

// runCommand runs rosini with arguments and the standard input inputText, and returns its standard output.
func runCommand(t *testing.T, inputText string, arguments ...string) (string, error) {
	t.Helper()
	var output strings.Builder
	command, err := kong.Must(&commandLine{},
		kong.BindTo(t.Context(), (*context.Context)(nil)),
		kong.BindTo(strings.NewReader(inputText), (*io.Reader)(nil)),
		kong.BindTo(&output, (*io.Writer)(nil)),
	).Parse(arguments)
	require.NoError(t, err)
	err = command.Run()
	return output.String(), err
}

// requireCommand is runCommand for a command that must succeed.
func requireCommand(t *testing.T, arguments ...string) string {
	t.Helper()
	output, err := runCommand(t, "", arguments...)
	require.NoError(t, err)
	return output
}
