package sources

import (
	"cmp"
	"context"
	"fmt"
	"net/http"
	"sync/atomic"
	"time"

	"golang.org/x/time/rate"
)

// Access holds the request headers and the rate limit of one source.
type Access struct {
	Headers           map[string]string `json:"headers"`
	RequestsPerMinute int               `json:"requestsPerMinute"`
	// Label names the source in logs.
	Label       string `json:"-"`
	limiter     *rate.Limiter
	pausedUntil *atomic.Pointer[time.Time]
}

func (a *Access) createLimiter(label string, defaultRequestsPerMinute int) error {
	if a.RequestsPerMinute < 0 {
		return fmt.Errorf("%s: requestsPerMinute is %d, expected a positive number", label, a.RequestsPerMinute)
	}
	a.Label = label
	a.limiter = rate.NewLimiter(rate.Limit(cmp.Or(a.RequestsPerMinute, defaultRequestsPerMinute))/60, 1)
	a.pausedUntil = &atomic.Pointer[time.Time]{}
	return nil
}

// GetHeader returns Headers with canonical names.
func (a *Access) GetHeader() http.Header {
	header := http.Header{}
	for name, value := range a.Headers {
		header.Set(name, value)
	}
	return header
}

// WaitForLimit blocks until the rate limit admits a request. It fails at once while requests are paused.
func (a *Access) WaitForLimit(ctx context.Context) error {
	if until := a.pausedUntil.Load(); until != nil && time.Now().Before(*until) {
		return fmt.Errorf("requests are paused until %s after status 429", until.Format(time.RFC3339))
	}
	return a.limiter.Wait(ctx)
}

// PauseRequests makes WaitForLimit fail for duration.
func (a *Access) PauseRequests(duration time.Duration) {
	a.pausedUntil.Store(new(time.Now().Add(duration)))
}
