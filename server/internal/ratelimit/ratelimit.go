// Package ratelimit keeps an in-memory token bucket for each key.
package ratelimit

import (
	"maps"
	"sync"
	"time"

	"golang.org/x/time/rate"
)

const evictionInterval = time.Minute

// Limit allows Burst attempts at once and one more after each RefillInterval.
type Limit struct {
	Burst          int
	RefillInterval time.Duration
}

// Limiter applies one Limit to each key separately. It is safe for concurrent use.
type Limiter struct {
	limit     Limit
	mutex     sync.Mutex
	buckets   map[string]*rate.Limiter
	evictedAt time.Time
}

// New returns a Limiter whose buckets start full.
func New(limit Limit) *Limiter {
	return &Limiter{limit: limit, buckets: map[string]*rate.Limiter{}}
}

// Allow consumes one token of key and reports whether there was one.
func (l *Limiter) Allow(key string) bool {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if time.Since(l.evictedAt) > evictionInterval {
		l.evictFullBuckets()
	}
	if l.buckets[key] == nil {
		l.buckets[key] = rate.NewLimiter(rate.Every(l.limit.RefillInterval), l.limit.Burst)
	}
	return l.buckets[key].Allow()
}

// Reset refills the bucket of key.
func (l *Limiter) Reset(key string) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	delete(l.buckets, key)
}

func (l *Limiter) evictFullBuckets() {
	maps.DeleteFunc(l.buckets, func(_ string, bucket *rate.Limiter) bool {
		return bucket.Tokens() >= float64(l.limit.Burst)
	})
	l.evictedAt = time.Now()
}
