import type { Migration } from './runMigrations';

export const aiMigrations: Migration[] = [];
