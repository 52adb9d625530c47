// Package migrations embeds the schema migrations. They only go up, and a released one never changes.
// Each file runs in one transaction, so it holds no BEGIN, COMMIT or CREATE INDEX CONCURRENTLY.
package migrations

import "embed"

// Files holds the migrations in golang-migrate's naming scheme.
//
//go:embed *.sql
var Files embed.FS
