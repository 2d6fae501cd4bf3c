// Package scheduler runs periodic tasks, each on one of the instances that share a database.
package scheduler

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/robfig/cron/v3"
)

// Task is a periodic job.
type Task struct {
	// Name identifies the task across instances.
	Name string
	// Schedule is a five-field cron expression in UTC.
	Schedule string
	Run      func(context.Context) error
}

// Start runs tasks on their schedules until stop is called, which cancels the running tasks and waits for them.
func Start(connectionConfig *pgx.ConnConfig, logger *slog.Logger, tasks []Task) (stop func(), err error) {
	ctx, cancel := context.WithCancel(context.Background())
	panicLogger := cron.PrintfLogger(slog.NewLogLogger(logger.Handler(), slog.LevelError))
	runner := cron.New(cron.WithLocation(time.UTC), cron.WithChain(cron.Recover(panicLogger)))
	for _, task := range tasks {
		schedule, err := cron.ParseStandard(task.Schedule)
		if err != nil {
			cancel()
			return nil, fmt.Errorf("parse schedule %q of task %s: %w", task.Schedule, task.Name, err)
		}
		runner.Schedule(schedule, cron.FuncJob(func() {
			now := time.Now().UTC()
			if err := runIfDue(ctx, connectionConfig, task, now, schedule.Next(now)); err != nil && ctx.Err() == nil {
				logger.Error("scheduled task failed", "task", task.Name, "error", err)
			}
		}))
	}
	runner.Start()
	return func() {
		cancel()
		<-runner.Stop().Done()
	}, nil
}

// runIfDue runs task unless another instance is running it, which the advisory lock detects,
// or has already finished this occurrence, which next_run_at detects.
func runIfDue(ctx context.Context, connectionConfig *pgx.ConnConfig, task Task, now, nextRunAt time.Time) (err error) {
	// The connection is not pooled: closing it releases the lock, and a long task takes no connection from requests.
	connection, err := pgx.ConnectConfig(ctx, connectionConfig)
	if err != nil {
		return fmt.Errorf("connect for the advisory lock: %w", err)
	}
	defer func() { err = errors.Join(err, connection.Close(ctx)) }()

	var hasLock bool
	if err := connection.QueryRow(ctx, `SELECT pg_try_advisory_lock(hashtextextended($1, 0))`, task.Name).Scan(&hasLock); err != nil {
		return fmt.Errorf("take the advisory lock: %w", err)
	}
	if !hasLock {
		return nil
	}
	tag, err := connection.Exec(ctx, `
		INSERT INTO scheduled_tasks (name, next_run_at) VALUES ($1, $2)
		ON CONFLICT (name) DO UPDATE SET next_run_at = excluded.next_run_at WHERE scheduled_tasks.next_run_at <= $3`,
		task.Name, nextRunAt, now)
	if err != nil {
		return fmt.Errorf("advance next_run_at: %w", err)
	}
	if tag.RowsAffected() == 0 {
		return nil
	}
	return task.Run(ctx)
}
