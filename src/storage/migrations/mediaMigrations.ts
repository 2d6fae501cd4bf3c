import type { Migration } from './runMigrations';

export const mediaMigrations: Migration[] = [];
