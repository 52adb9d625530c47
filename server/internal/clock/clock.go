// Package clock is the source of the current time for every rule.
package clock

import "time"

// Clock reports the current time.
type Clock interface {
	Now() time.Time
}

// System is the operating system's clock.
type System struct{}

// Now returns the time in UTC at PostgreSQL's precision, so that a time equals its stored copy.
func (System) Now() time.Time {
	return time.Now().UTC().Truncate(time.Microsecond)
}
