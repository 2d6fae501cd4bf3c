CREATE TABLE accounts (
    id                uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email             text NOT NULL UNIQUE,
    password_hash     text NOT NULL,
    is_email_verified boolean NOT NULL DEFAULT false,
    created_at        timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
    id           uuid PRIMARY KEY,
    account_id   uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    device_name  text NOT NULL,
    created_at   timestamptz NOT NULL DEFAULT now(),
    last_used_at timestamptz NOT NULL DEFAULT now(),
    expires_at   timestamptz NOT NULL
);

CREATE INDEX sessions_by_account ON sessions (account_id);

-- Every instance rechecks the account's WebSockets, whichever statement deleted the session.
CREATE FUNCTION notify_session_deleted() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('session_deleted', json_build_object('accountId', OLD.account_id)::text);
    RETURN NULL;
END
$$;

CREATE TRIGGER session_deleted AFTER DELETE ON sessions
    FOR EACH ROW EXECUTE FUNCTION notify_session_deleted();

CREATE TABLE sign_in_codes (
    account_id    uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
    code_hash     bytea NOT NULL,
    failure_count integer NOT NULL DEFAULT 0,
    expires_at    timestamptz NOT NULL
);
