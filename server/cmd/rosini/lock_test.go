package main

import (
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/faulttest"
)

// heldLock is a session of the test that makes a process wait at a known point, so that a signal arrives exactly there.
type heldLock struct {
	t          *testing.T
	server     *apitest.Server
	connection *pgx.Conn
}

func holdLock(t *testing.T, server *apitest.Server, lockStatements string) heldLock {
	t.Helper()
	connection, err := pgx.Connect(t.Context(), server.Config.DatabaseURL)
	require.NoError(t, err)
	_, err = connection.Exec(t.Context(), lockStatements)
	require.NoError(t, err)
	return heldLock{t, server, connection}
}

func (l heldLock) waitForBlockedSession() {
	l.t.Helper()
	faulttest.WaitUntil(l.t, "a session waits for the lock", func() bool {
		return apitest.QueryValue[bool](l.server,
			"SELECT EXISTS (SELECT FROM pg_stat_activity WHERE $1 = ANY (pg_blocking_pids(pid)))", l.connection.PgConn().PID())
	})
}

// release ends the session, which rolls back its transaction.
func (l heldLock) release() {
	require.NoError(l.t, l.connection.Close(l.t.Context()))
}
