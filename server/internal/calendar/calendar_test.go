package calendar_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"rosini.lv/server/internal/calendar"
)

func buildDate(year int, month time.Month, day int) time.Time {
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

func TestGetDeadline_FollowsSummerTime(t *testing.T) {
	assert.Equal(t, "2027-01-10T22:00:00Z", calendar.GetDeadline(buildDate(2027, time.January, 10)).Format(time.RFC3339))
	assert.Equal(t, "2027-07-10T21:00:00Z", calendar.GetDeadline(buildDate(2027, time.July, 10)).Format(time.RFC3339))
}

func TestGetLastDate_InvertsGetDeadline(t *testing.T) {
	lastDate := buildDate(2027, time.October, 31)

	assert.Equal(t, lastDate, calendar.GetLastDate(calendar.GetDeadline(lastDate)))
}

func TestAddMonths_EndsOnLastDayOfShorterMonth(t *testing.T) {
	assert.Equal(t, buildDate(2027, time.February, 28), calendar.AddMonths(buildDate(2027, time.January, 31), 1))
	assert.Equal(t, buildDate(2029, time.February, 28), calendar.AddMonths(buildDate(2028, time.February, 29), 12))
}
