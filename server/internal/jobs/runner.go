package jobs

import (
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"

	"rosini.lv/server/internal/database"
)

// Deliveries have queues of their own, so that a hanging gateway or SMTP server blocks no other job.
const (
	PushQueue  = "push"
	EmailQueue = "email"
)

const (
	// maxWorkers applies to each queue.
	maxWorkers      = 4
	maxTaskAttempts = 5
	jobTimeout      = 4 * time.Minute
	// rescueDelay is the time after which the job of a killed instance runs again.
	rescueDelay = 5 * time.Minute
)

// Runner works the queue and, on the one instance that River elects, inserts the scheduled tasks.
type Runner = river.Client[pgx.Tx]

// NewRunner returns a stopped runner for the workers and tasks of registry.
func NewRunner(db *database.DB, registry *Registry, logger *slog.Logger) (*Runner, error) {
	periodicJobs := make([]*river.PeriodicJob, len(registry.tasks))
	for index, task := range registry.tasks {
		periodicJobs[index] = river.NewPeriodicJob(task.Schedule, func() (river.JobArgs, *river.InsertOpts) {
			return taskArgs{Name: task.Name}, &river.InsertOpts{MaxAttempts: maxTaskAttempts}
		}, &river.PeriodicJobOpts{RunOnStart: true})
	}
	runner, err := river.NewClient(riverpgxv5.New(db.Pool), &river.Config{
		Queues: map[string]river.QueueConfig{
			river.QueueDefault: {MaxWorkers: maxWorkers},
			PushQueue:          {MaxWorkers: maxWorkers},
			EmailQueue:         {MaxWorkers: maxWorkers},
		},
		Workers:              registry.workers,
		PeriodicJobs:         periodicJobs,
		JobTimeout:           jobTimeout,
		RescueStuckJobsAfter: rescueDelay,
		Logger:               logger,
	})
	if err != nil {
		return nil, fmt.Errorf("create job runner: %w", err)
	}
	return runner, nil
}
