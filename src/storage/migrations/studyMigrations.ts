import type { Migration } from './runMigrations';

export const studyMigrations: Migration[] = [
  {
    name: 'study-1',
    statements: [
      // Each index ends in source_page_id, so that live_flashcards is filtered without reading a card's text.
      'CREATE INDEX flashcards_by_due ON flashcards (due, "order", source_page_id) WHERE deleted_at IS NULL',
      `CREATE INDEX flashcards_by_deck_due ON flashcards (deck_name, due, "order", source_page_id)
        WHERE deleted_at IS NULL`,
      'CREATE INDEX flashcards_by_deck ON flashcards (deck_name, "order", source_page_id) WHERE deleted_at IS NULL',
      `CREATE VIEW live_flashcards AS SELECT rowid AS row_id, * FROM flashcards
        WHERE deleted_at IS NULL AND (source_page_id IS NULL OR source_page_id NOT IN trashed_page_ids)`,
    ],
  },
];
