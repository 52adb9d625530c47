package sampledata

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"rosini.lv/server/dev/devserver"
)

// completeAuditLog renumbers the sample events by time, which is the order of real ids,
// and attributes the moderation events to the test moderator.
func completeAuditLog(ctx context.Context, server *devserver.Server) error {
	rows, err := server.DB.Pool.Query(ctx, "SELECT id FROM initiative_events ORDER BY created_at, id")
	if err != nil {
		return fmt.Errorf("list sample events: %w", err)
	}
	eventIDs, err := pgx.CollectRows(rows, pgx.RowTo[int64])
	if err != nil {
		return fmt.Errorf("read sample events: %w", err)
	}

	var batch pgx.Batch
	for _, eventID := range eventIDs {
		batch.Queue("UPDATE initiative_events SET id = DEFAULT WHERE id = $1", eventID)
	}
	batch.Queue(`
		UPDATE initiative_events SET actor_id = (SELECT id FROM users WHERE role = 'moderator' LIMIT 1)
		WHERE kind IN ('published', 'rejected', 'submitted', 'accepted', 'declined', 'removed')`)
	return server.DB.Pool.SendBatch(ctx, &batch).Close()
}
