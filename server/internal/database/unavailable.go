package database

import (
	"errors"
	"io"
	"net"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

// unavailableCodePrefixes are the SQLSTATE codes with which PostgreSQL ends a session or cannot work for now.
var unavailableCodePrefixes = []string{
	"08",    // connection_exception, which a pooler reports
	"25006", // read_only_sql_transaction, from a former primary after a failover
	"25P03", // idle_in_transaction_session_timeout
	"53",    // insufficient_resources
	"57P",   // shutdown, restart, or a terminated session
}

// IsUnavailable reports whether err comes from a lost or refused connection, so that a retry can succeed.
// A commit that fails this way may have taken effect.
func IsUnavailable(err error) bool {
	if _, isConnectError := errors.AsType[*pgconn.ConnectError](err); isConnectError {
		return true
	}
	if postgresError, isPostgresError := errors.AsType[*pgconn.PgError](err); isPostgresError {
		return slices.ContainsFunc(unavailableCodePrefixes, func(prefix string) bool { return strings.HasPrefix(postgresError.Code, prefix) })
	}
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isNetworkError || errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, pgconn.ErrConnClosed)
}

// IsRejectedStatement reports whether PostgreSQL has rolled back because of the statement, and stays available.
func IsRejectedStatement(err error) bool {
	_, isPostgresError := errors.AsType[*pgconn.PgError](err)
	return isPostgresError && !IsUnavailable(err)
}
