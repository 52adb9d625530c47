package devserver

import (
	"context"
	"fmt"
	"time"
)

const jobPollInterval = 20 * time.Millisecond

// RunScheduledTasks runs every scheduled task now, and waits for the jobs that they enqueue.
func (s *Server) RunScheduledTasks(ctx context.Context) error {
	if err := s.Jobs.RunAllTasks(ctx); err != nil {
		return err
	}
	return s.WaitForJobs(ctx)
}

// WaitForJobs returns when no job is running or due. It does not wait for a later retry.
func (s *Server) WaitForJobs(ctx context.Context) error {
	for {
		var hasActiveJobs bool
		err := s.DB.Pool.QueryRow(ctx, `
			SELECT EXISTS (SELECT FROM river_job WHERE state = 'running' OR (state = 'available' AND scheduled_at <= now()))
		`).Scan(&hasActiveJobs)
		if err != nil {
			return fmt.Errorf("check for active jobs: %w", err)
		}
		if !hasActiveJobs {
			return nil
		}
		time.Sleep(jobPollInterval)
	}
}
