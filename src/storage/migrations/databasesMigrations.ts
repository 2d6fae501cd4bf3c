import type { Migration } from './runMigrations';

export const databasesMigrations: Migration[] = [];
