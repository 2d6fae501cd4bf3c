CREATE TABLE scheduled_tasks (
    name        text PRIMARY KEY,
    next_run_at timestamptz NOT NULL
);
