DROP TABLE media_removals, media_files;
DROP FUNCTION queue_media_removal;
