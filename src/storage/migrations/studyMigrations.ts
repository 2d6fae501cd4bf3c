import type { Migration } from './runMigrations';

export const studyMigrations: Migration[] = [];
