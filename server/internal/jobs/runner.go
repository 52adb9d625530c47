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
	minJobTimeout   = time.Minute
	// taskTimeout replaces the job timeout for a Task, which can read whole tables.
	taskTimeout = 4 * time.Minute
)

// Runner works the queue and, on the one instance that River elects, inserts the scheduled tasks.
type Runner = river.Client[pgx.Tx]

// NewRunner returns a stopped runner for the workers and tasks of registry.
// maxCallDuration is the longest that a job waits for one call to an outside service.
func NewRunner(db *database.DB, registry *Registry, maxCallDuration time.Duration, logger *slog.Logger) (*Runner, error) {
	jobTimeout := max(minJobTimeout, maxCallDuration)
	// River has no heartbeat: it runs a job again after rescueDelay, whether or not its instance was killed.
	// A live job has ended by then, even if it started a call just before its timeout.
	rescueDelay := 2 * jobTimeout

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
