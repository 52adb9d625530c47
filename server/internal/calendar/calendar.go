// Package calendar converts between instants and calendar dates in Europe/Riga.
//
// A date is a time.Time at midnight UTC, as pgx and the API types represent it.
package calendar

import (
	"time"
	_ "time/tzdata" // The binary must not depend on the host's time zone database.
)

// Riga is the time zone of ages, deadlines and displayed dates.
var Riga = mustLoadLocation("Europe/Riga")

func mustLoadLocation(name string) *time.Location {
	location, err := time.LoadLocation(name)
	if err != nil {
		panic(err)
	}
	return location
}

// GetDate returns the date in Riga at instant.
func GetDate(instant time.Time) time.Time {
	year, month, day := instant.In(Riga).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

// GetDayStart returns the instant at which date begins in Riga.
func GetDayStart(date time.Time) time.Time {
	year, month, day := date.Date()
	return time.Date(year, month, day, 0, 0, 0, 0, Riga).UTC()
}

// GetDeadline returns the exclusive deadline of a period whose last day is lastDate.
func GetDeadline(lastDate time.Time) time.Time {
	return GetDayStart(lastDate.AddDate(0, 0, 1))
}

// GetLastDate returns the last day of a period with the exclusive deadline.
func GetLastDate(deadline time.Time) time.Time {
	return GetDate(deadline.Add(-time.Microsecond))
}

// AddMonths moves date by monthCount months, to the last day of the month if that month is too short.
func AddMonths(date time.Time, monthCount int) time.Time {
	year, month, day := date.Date()
	lastDate := time.Date(year, month+time.Month(monthCount)+1, 0, 0, 0, 0, 0, time.UTC)
	return time.Date(lastDate.Year(), lastDate.Month(), min(day, lastDate.Day()), 0, 0, 0, 0, time.UTC)
}

// FormatDate writes date as the locale of language does: 10.01.2027 for "lv", 10 Jan 2027 for "en".
func FormatDate(date time.Time, language string) string {
	if language == "en" {
		return date.Format("2 Jan 2006")
	}
	return date.Format("02.01.2006")
}
