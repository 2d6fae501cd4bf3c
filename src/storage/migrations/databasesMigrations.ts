import type { Migration } from './runMigrations';

export const databasesMigrations: Migration[] = [
  {
    name: 'databases-1',
    statements: [
      'CREATE INDEX properties_by_database ON properties (database_id)',
      'CREATE INDEX property_options_by_property ON property_options (property_id)',
      'CREATE INDEX views_by_database ON views (database_id)',
      'CREATE INDEX row_values_by_row ON row_values (row_page_id)',
      'CREATE INDEX row_values_by_property ON row_values (property_id, value_type)',
      'CREATE INDEX pages_samples ON pages (id) WHERE is_sample = 1',
    ],
  },
];
