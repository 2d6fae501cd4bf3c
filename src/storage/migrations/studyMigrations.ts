import type { Migration } from './runMigrations';

/** The last two columns make the index cover `live_flashcards`, so that counting reads no card's text. */
function buildCardIndex(name: string, leadingColumns: string): string {
  return `CREATE INDEX ${name} ON flashcards (${leadingColumns}, "order", source_page_id, deleted_at)
    WHERE deleted_at IS NULL`;
}

export const studyMigrations: Migration[] = [
  {
    name: 'study-1',
    statements: [
      buildCardIndex('flashcards_by_due', 'due'),
      buildCardIndex('flashcards_by_deck', 'deck_name'),
      buildCardIndex('flashcards_by_deck_due', 'deck_name, due'),
      `CREATE VIEW live_flashcards AS SELECT rowid AS row_id, * FROM flashcards
        WHERE deleted_at IS NULL AND (source_page_id IS NULL OR source_page_id NOT IN trashed_page_ids)`,
    ],
  },
];
