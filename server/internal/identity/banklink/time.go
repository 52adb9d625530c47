package banklink

import (
	"fmt"
	"time"

	"rosini.lv/server/internal/calendar"
)

// MaxClockSkew is the largest accepted difference between the time of a response and ours, in either direction.
const MaxClockSkew = 5 * time.Minute

// CheckTime fails if responseTime is more than MaxClockSkew from now.
func CheckTime(responseTime, now time.Time) error {
	if age := now.Sub(responseTime); age.Abs() > MaxClockSkew {
		return fmt.Errorf("response time is off by %s, expected at most %s", age.Round(time.Second), MaxClockSkew)
	}
	return nil
}

// CheckRigaTime is CheckTime for a value in local time with no UTC offset.
// In the hour that repeats when summer time ends, value denotes two instants, and either may be the current one.
func CheckRigaTime(layout, value string, now time.Time) error {
	responseTime, err := time.ParseInLocation(layout, value, calendar.Riga)
	if err != nil {
		return fmt.Errorf("response time does not match the layout %s", layout)
	}
	for _, alternative := range []time.Time{responseTime.Add(-time.Hour), responseTime.Add(time.Hour)} {
		if alternative.Format(layout) == value && CheckTime(alternative, now) == nil {
			return nil
		}
	}
	return CheckTime(responseTime, now)
}
