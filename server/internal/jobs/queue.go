// Package jobs runs background work on River: jobs that commit with the change that causes them,
// and tasks on a schedule.
package jobs

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"

	"rosini.lv/server/internal/database"
)

// Queue inserts jobs.
type Queue struct {
	client *river.Client[pgx.Tx]
}

// NewQueue returns a queue that stores its jobs in db.
func NewQueue(db *database.DB) (*Queue, error) {
	client, err := river.NewClient(riverpgxv5.New(db.Pool), &river.Config{})
	if err != nil {
		return nil, fmt.Errorf("create job queue: %w", err)
	}
	return &Queue{client: client}, nil
}

// Enqueue inserts a job that runs if tx commits. options may be nil.
func (q *Queue) Enqueue(ctx context.Context, tx database.Tx, args river.JobArgs, options *river.InsertOpts) error {
	if _, err := q.client.InsertTx(ctx, tx.PgxTx, args, options); err != nil {
		return fmt.Errorf("enqueue %s job: %w", args.Kind(), err)
	}
	return nil
}
