-- One row for each document of a market source, stored as JSON after parsing.
CREATE TABLE market_cache (
    key           text COLLATE "C" PRIMARY KEY,
    -- The last successful request. With a null payload, the source answered 404.
    fetched_at    timestamptz,
    -- No request is sent before this time.
    refresh_at    timestamptz NOT NULL,
    has_failed    boolean NOT NULL,
    etag          text NOT NULL DEFAULT '',
    last_modified text NOT NULL DEFAULT '',
    -- A small projection of payload that frequent requests read instead.
    summary       bytea,
    payload       bytea
);

CREATE INDEX tracker_records ON records (entity) WHERE entity IN ('tracked', 'topic') AND NOT is_deleted;
