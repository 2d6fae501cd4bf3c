import type { Migration } from './runMigrations';

export const surfacesMigrations: Migration[] = [];
