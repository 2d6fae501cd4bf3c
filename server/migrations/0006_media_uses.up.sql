-- A purge looks up the other uses of each file. These indexes hold only the rows that can refer to one.
CREATE INDEX records_by_media ON records (owner_id, ((data ->> 'mediaId')::uuid)) WHERE data ->> 'mediaId' IS NOT NULL;
CREATE INDEX live_recordings ON records (owner_id) WHERE entity = 'recording' AND NOT is_deleted;
CREATE INDEX revisions_by_media ON revisions (owner_id, media_id) WHERE media_id IS NOT NULL;
