// Package fakeclock provides a clock that the dev server and tests can move.
package fakeclock

import (
	"sync"
	"time"

	"rosini.lv/server/internal/clock"
)

// Clock follows the system clock at an offset, or stands still. The zero value shows the system time.
type Clock struct {
	mutex    sync.RWMutex
	offset   time.Duration
	frozenAt *time.Time
}

// Now implements clock.Clock.
func (c *Clock) Now() time.Time {
	c.mutex.RLock()
	defer c.mutex.RUnlock()
	if c.frozenAt != nil {
		return *c.frozenAt
	}
	return clock.System{}.Now().Add(c.offset)
}

// MoveTo sets the time, from which the clock keeps running.
func (c *Clock) MoveTo(now time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.offset, c.frozenAt = time.Until(now).Round(time.Microsecond), nil
}

// FreezeAt sets the time, and stops the clock there.
func (c *Clock) FreezeAt(now time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.frozenAt = new(now.UTC())
}

// AdvanceBy stops the clock at duration after its current time.
func (c *Clock) AdvanceBy(duration time.Duration) {
	c.FreezeAt(c.Now().Add(duration))
}
