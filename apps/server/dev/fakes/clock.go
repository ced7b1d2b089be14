// Package fakes holds the dependencies that the dev entry point and the tests hand to the app.
package fakes

import (
	"sync/atomic"
	"time"
)

// Clock runs at the system clock's rate from an adjustable offset, so consecutive writes keep
// distinct timestamps. The zero value tells the system time.
type Clock struct {
	offset atomic.Int64
}

// Now returns the current time of the clock.
func (c *Clock) Now() time.Time {
	return time.Now().Add(time.Duration(c.offset.Load())).UTC()
}

// Set moves the clock to instant.
func (c *Clock) Set(instant time.Time) {
	c.offset.Store(int64(time.Until(instant)))
}

// Advance moves the clock forward by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.offset.Add(int64(duration))
}
