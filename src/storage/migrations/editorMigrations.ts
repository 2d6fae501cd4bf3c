import type { Migration } from './runMigrations';

export const editorMigrations: Migration[] = [];
