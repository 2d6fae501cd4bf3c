CREATE TABLE media_files (
    owner_id    uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id          uuid NOT NULL,
    kind        text NOT NULL,
    storage_key text NOT NULL,
    byte_count  bigint NOT NULL,
    mime_type   text NOT NULL,
    created_at  timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (owner_id, id)
);

-- Files to remove from the media directory: those of deleted rows, and those of uploads that never finished.
CREATE TABLE media_removals (
    storage_key text PRIMARY KEY,
    due_at      timestamptz NOT NULL
);

CREATE FUNCTION queue_media_removal() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO media_removals VALUES (OLD.storage_key, now());
    RETURN NULL;
END
$$;

CREATE TRIGGER media_file_deleted AFTER DELETE ON media_files
    FOR EACH ROW EXECUTE FUNCTION queue_media_removal();
