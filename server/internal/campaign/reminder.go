package campaign

import (
	"context"
	"fmt"

	"rosini.lv/server/internal/calendar"
	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/initiative"
	"rosini.lv/server/internal/jobs"
)

const (
	reminderDayCount = 7
	// reminderHour keeps the push out of the night.
	reminderHour = 10
)

// RegisterJobs schedules the reminder.
func (s *Service) RegisterJobs(registry *jobs.Registry) {
	registry.AddTask(jobs.Task{Name: "record_closing_soon", Schedule: jobs.RepeatDailyAt(reminderHour, 0), Run: s.RecordClosingSoon})
}

// RecordClosingSoon records the closing_soon event of each open initiative whose last day is at most a week away.
// An initiative gets one such event, even if its deadline is extended afterwards.
func (s *Service) RecordClosingSoon(ctx context.Context) error {
	now := s.Clock.Now()
	reminderDate := calendar.GetDate(now)
	// The task also runs on start, which may be at night. Today's reminders then wait for reminderHour.
	if now.In(calendar.Riga).Hour() < reminderHour {
		reminderDate = reminderDate.AddDate(0, 0, -1)
	}
	initiativeIDs, err := s.DB.ListInitiativesClosingSoon(ctx, database.ListInitiativesClosingSoonParams{
		Now:            now,
		LatestDeadline: calendar.GetDeadline(reminderDate.AddDate(0, 0, reminderDayCount)),
	})
	if err != nil {
		return fmt.Errorf("list initiatives closing soon: %w", err)
	}
	for _, initiativeID := range initiativeIDs {
		err := s.DB.RunTransaction(ctx, func(tx database.Tx) error {
			return s.Initiatives.RecordEvent(ctx, tx, database.EventKindClosingSoon, initiative.Event{InitiativeID: initiativeID})
		})
		// The violation means that a concurrent run has recorded the event.
		if err != nil && !database.IsViolation(err, "initiative_events_one_closing_soon") {
			return err
		}
	}
	return nil
}
