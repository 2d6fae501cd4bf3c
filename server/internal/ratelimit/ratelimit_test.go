package ratelimit

import (
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
)

func TestBucketRefillsAfterTheInterval(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		limiter := New(Limit{Burst: 1, RefillInterval: time.Hour})
		limiter.Allow("key")

		time.Sleep(59 * time.Minute)
		assert.False(t, limiter.Allow("key"))

		time.Sleep(2 * time.Minute)
		assert.True(t, limiter.Allow("key"))
	})
}

func TestFullBucketsAreEvicted(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		limiter := New(Limit{Burst: 1, RefillInterval: time.Second})
		limiter.Allow("idle")
		time.Sleep(2 * evictionInterval)

		limiter.Allow("active")

		assert.NotContains(t, limiter.buckets, "idle")
	})
}
