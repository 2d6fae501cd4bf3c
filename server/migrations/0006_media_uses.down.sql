DROP INDEX records_by_media, live_recordings, revisions_by_media;
