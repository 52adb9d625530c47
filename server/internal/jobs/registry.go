package jobs

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/riverqueue/river"
	"github.com/robfig/cron/v3"

	"rosini.lv/server/internal/calendar"
)

// Nightly is the schedule of the tasks that run once a day, just after the deadlines of midnight in Riga.
var Nightly = RepeatDailyAt(0, 5)

// RepeatDailyAt returns a schedule for a time of day in Riga. It panics if hour or minute is out of range.
func RepeatDailyAt(hour, minute int) cron.Schedule {
	schedule, err := cron.ParseStandard(fmt.Sprintf("CRON_TZ=%s %d %d * * *", calendar.Riga, minute, hour))
	if err != nil {
		panic(err)
	}
	return schedule
}

// RepeatEvery returns a schedule with a fixed interval.
func RepeatEvery(interval time.Duration) cron.Schedule {
	return cron.Every(interval)
}

// Task is work that runs on a schedule, and also on start to catch up after downtime.
// Run must be idempotent, and safe beside a concurrent Run on another instance.
type Task struct {
	Name     string
	Schedule cron.Schedule
	Run      func(ctx context.Context) error
}

// Registry collects the workers and tasks of the domain packages.
type Registry struct {
	workers *river.Workers
	tasks   []Task
}

// NewRegistry returns an empty registry.
func NewRegistry() *Registry {
	registry := &Registry{workers: river.NewWorkers()}
	river.AddWorker(registry.workers, &taskWorker{registry: registry})
	return registry
}

// AddWorker makes work handle the jobs with arguments of type Args. River retries a job whose work fails.
func AddWorker[Args river.JobArgs](registry *Registry, work func(context.Context, *river.Job[Args]) error) {
	river.AddWorker(registry.workers, river.WorkFunc(work))
}

// AddTask schedules task.
func (r *Registry) AddTask(task Task) {
	r.tasks = append(r.tasks, task)
}

// RunAllTasks runs every task now, in the order of registration.
func (r *Registry) RunAllTasks(ctx context.Context) error {
	var failures []error
	for _, task := range r.tasks {
		if err := task.Run(ctx); err != nil {
			failures = append(failures, fmt.Errorf("run task %s: %w", task.Name, err))
		}
	}
	return errors.Join(failures...)
}

type taskArgs struct {
	Name string `json:"name"`
}

func (taskArgs) Kind() string { return "scheduled_task" }

type taskWorker struct {
	river.WorkerDefaults[taskArgs]
	registry *Registry
}

// Timeout implements river.Worker. River rescues no job before its worker's timeout.
func (*taskWorker) Timeout(*river.Job[taskArgs]) time.Duration { return taskTimeout }

// Work implements river.Worker.
func (w *taskWorker) Work(ctx context.Context, job *river.Job[taskArgs]) error {
	for _, task := range w.registry.tasks {
		if task.Name == job.Args.Name {
			return task.Run(ctx)
		}
	}
	return river.JobCancel(fmt.Errorf("no task is registered with name %q", job.Args.Name))
}
