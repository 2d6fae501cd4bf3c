import type { Migration } from './runMigrations';

export const searchMigrations: Migration[] = [];
