export const MAX_ACTION_MUTATIONS = 500;
/** The server's limit is 1 MB; the margin covers the action's envelope. */
export const MAX_ACTION_BYTES = 990_000;
export const MAX_BLOCK_CONTENT_BYTES = 256_000;
export const MAX_SYNC_ATTEMPTS = 5;
export const MAX_PAGE_DEPTH = 64;
export const MAX_MEDIA_BYTES = 200 * 1024 * 1024;
export const TRASH_RETENTION_DAYS = 30;
