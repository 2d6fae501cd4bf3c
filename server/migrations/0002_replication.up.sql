-- One row. The id is part of every cursor, and a restore replaces it.
CREATE TABLE database_identity (
    id uuid PRIMARY KEY
);

INSERT INTO database_identity VALUES (gen_random_uuid());

-- A writer locks its account's row, so sequence order is commit order.
CREATE TABLE account_sequences (
    owner_id      uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
    last_sequence bigint NOT NULL DEFAULT 0
);

CREATE TABLE records (
    owner_id           uuid NOT NULL,
    id                 uuid NOT NULL,
    sequence           bigint NOT NULL,
    received_at        timestamptz NOT NULL,
    -- Unix milliseconds of the last edit of every field that field_times does not list.
    default_field_time bigint NOT NULL,
    -- When an edit of this block last produced a revision.
    revised_at         timestamptz,
    -- The page that the record belongs to; for a page, its parent.
    page_id            uuid,
    byte_count         integer NOT NULL,
    is_deleted         boolean NOT NULL,
    is_purged          boolean NOT NULL,
    entity             text COLLATE "C" NOT NULL,
    field_times        jsonb,
    data               jsonb NOT NULL,
    PRIMARY KEY (owner_id, id, entity)
);

-- These indexes are partial so that the planner cannot choose them for a primary-key lookup,
-- which it otherwise does for an owner_id that the table statistics have not seen.
CREATE INDEX records_by_sequence ON records (owner_id, sequence) WHERE sequence IS NOT NULL;
CREATE INDEX records_by_page ON records (owner_id, page_id) WHERE page_id IS NOT NULL;
CREATE INDEX trashed_pages ON records (owner_id) WHERE entity = 'page' AND is_deleted AND NOT is_purged;

CREATE TABLE applied_actions (
    owner_id uuid NOT NULL,
    id       uuid NOT NULL,
    PRIMARY KEY (owner_id, id)
);

-- Replaces ON DELETE CASCADE for the two bulk-written tables, where a foreign key costs a lookup for each inserted row.
CREATE FUNCTION delete_account_records() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM records WHERE owner_id = OLD.owner_id;
    DELETE FROM applied_actions WHERE owner_id = OLD.owner_id;
    RETURN NULL;
END
$$;

CREATE TRIGGER account_sequence_deleted AFTER DELETE ON account_sequences
    FOR EACH ROW EXECUTE FUNCTION delete_account_records();

CREATE TABLE revisions (
    id         bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    owner_id   uuid NOT NULL REFERENCES account_sequences ON DELETE CASCADE,
    page_id    uuid NOT NULL,
    block_id   uuid NOT NULL,
    block_type text NOT NULL,
    content    jsonb NOT NULL,
    media_id   uuid,
    reason     text NOT NULL CHECK (reason IN ('edit', 'deletion', 'conflict')),
    edited_at  timestamptz NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE INDEX revisions_by_page ON revisions (owner_id, page_id, id);
