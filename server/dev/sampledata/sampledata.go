// Package sampledata fills an empty dev database. All of its people, texts and figures are invented.
package sampledata

import (
	"context"
	"fmt"

	"rosini.lv/server/dev/devserver"
)

// InsertIfEmpty inserts the sample data, unless the database has an initiative.
func InsertIfEmpty(ctx context.Context, server *devserver.Server) error {
	var hasInitiatives bool
	if err := server.DB.Pool.QueryRow(ctx, "SELECT EXISTS (SELECT FROM initiatives)").Scan(&hasInitiatives); err != nil {
		return fmt.Errorf("check for initiatives: %w", err)
	}
	if hasInitiatives {
		return nil
	}
	if err := insertInitiatives(ctx, server); err != nil {
		return err
	}
	if err := completeAuditLog(ctx, server); err != nil {
		return err
	}
	if err := insertNews(ctx, server); err != nil {
		return err
	}
	if err := insertDonations(ctx, server); err != nil {
		return err
	}
	return server.Services.Initiatives.RefreshTrendingScores(ctx)
}
