package moderation

import (
	"time"

	"rosini.lv/server/internal/calendar"
	"rosini.lv/server/internal/refusal"
)

const (
	defaultCollectionMonths = 12
	// maxCollectionMonths catches a mistyped year.
	maxCollectionMonths = 60
)

// checkDeadlineDate adds an error to fields unless deadlineDate is between today and maxCollectionMonths from today.
func checkDeadlineDate(fields refusal.Fields, deadlineDate, now time.Time) {
	today := calendar.GetDate(now)
	switch {
	case deadlineDate.Before(today):
		fields["deadline_date"] = refusal.FieldError{Code: "date_in_past"}
	case deadlineDate.After(calendar.AddMonths(today, maxCollectionMonths)):
		fields["deadline_date"] = refusal.FieldError{Code: "deadline_too_far", Data: map[string]any{"Limit": maxCollectionMonths}}
	}
}

// checkEffectiveDate adds an error to fields unless effectiveDate is between the day of previousStepTime and today.
func checkEffectiveDate(fields refusal.Fields, effectiveDate, previousStepTime, now time.Time) {
	switch {
	case effectiveDate.After(calendar.GetDate(now)):
		fields["effective_date"] = refusal.FieldError{Code: "date_in_future"}
	case effectiveDate.Before(calendar.GetDate(previousStepTime)):
		fields["effective_date"] = refusal.FieldError{Code: "date_before_previous_step"}
	}
}

// getEffectiveTime returns an instant on effectiveDate that keeps the timeline in order.
func getEffectiveTime(effectiveDate, previousStepTime, now time.Time) time.Time {
	if effectiveDate.Equal(calendar.GetDate(now)) {
		return now
	}
	if effectiveDate.Equal(calendar.GetDate(previousStepTime)) {
		return previousStepTime
	}
	return calendar.GetDayStart(effectiveDate)
}
