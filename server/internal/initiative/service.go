// Package initiative holds the state flow of initiatives, and their public lists, details and follows.
package initiative

import (
	"time"

	"rosini.lv/server/internal/clock"
	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/jobs"
)

// Service reads and changes initiatives.
type Service struct {
	DB    *database.DB
	Clock clock.Clock
	Queue *jobs.Queue
}

// RegisterJobs schedules the tasks that maintain initiatives.
func (s *Service) RegisterJobs(registry *jobs.Registry) {
	registry.AddTask(jobs.Task{Name: "refresh_trending_scores", Schedule: jobs.RepeatEvery(10 * time.Minute), Run: s.RefreshTrendingScores})
}
