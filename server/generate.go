// Package server holds the directives that generate the HTTP interface and the database queries.
package server

//go:generate go tool -modfile=tools/oapi-codegen/go.mod oapi-codegen -config api/oapi-codegen.yaml api/openapi.yaml
//go:generate go tool -modfile=tools/sqlc/go.mod sqlc generate
