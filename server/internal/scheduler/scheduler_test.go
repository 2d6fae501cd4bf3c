package scheduler

import (
	"context"
	"log/slog"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sheaf/server/internal/databasetest"
)

var noon = time.Date(2024, time.March, 4, 12, 0, 0, 0, time.UTC)

// newHourlyRunner returns a function that does what one instance does when its clock reaches an occurrence.
func newHourlyRunner(t *testing.T) func(now time.Time, run func()) {
	connectionConfig := databasetest.OpenMigrated(t).Config().ConnConfig
	return func(now time.Time, run func()) {
		task := Task{Name: "hourly", Run: func(context.Context) error {
			run()
			return nil
		}}
		require.NoError(t, runIfDue(t.Context(), connectionConfig, task, now, now.Truncate(time.Hour).Add(time.Hour)))
	}
}

func TestTwoInstancesRunEachOccurrenceOnce(t *testing.T) {
	t.Parallel()
	runAt := newHourlyRunner(t)
	var runHours []int

	for _, delay := range []time.Duration{0, time.Second, time.Hour, time.Hour + time.Second} {
		now := noon.Add(delay)
		runAt(now, func() { runHours = append(runHours, now.Hour()) })
	}

	assert.Equal(t, []int{12, 13}, runHours)
}

func TestOccurrenceIsSkippedWhileAnotherInstanceRunsTheTask(t *testing.T) {
	t.Parallel()
	runAt := newHourlyRunner(t)
	runCount := 0

	runAt(noon, func() {
		runCount++
		runAt(noon.Add(time.Hour), func() { runCount++ })
	})

	assert.Equal(t, 1, runCount)
}

func TestStopCancelsARunningTask(t *testing.T) {
	t.Parallel()
	var isRunning atomic.Bool
	task := Task{Name: "blocking", Schedule: "@every 1s", Run: func(ctx context.Context) error {
		isRunning.Store(true)
		<-ctx.Done()
		isRunning.Store(false)
		return nil
	}}
	stop, err := Start(databasetest.OpenMigrated(t).Config().ConnConfig, slog.New(slog.DiscardHandler), []Task{task})
	require.NoError(t, err)
	require.Eventually(t, isRunning.Load, 20*time.Second, 20*time.Millisecond)

	stop()

	assert.False(t, isRunning.Load())
}
