import type { Migration } from './runMigrations';

/** The last two columns make the index cover `live_flashcards`, so that counting reads no card's text. */
function buildCardIndex(name: string, leadingColumns: string): string {
  return `CREATE INDEX ${name} ON flashcards (${leadingColumns}, "order", source_page_id, deleted_at)
    WHERE deleted_at IS NULL`;
}

const COUNT_KEY = 'deck_name, source_page_id, due';

/** Returns the values of `COUNT_KEY` for the trigger's `row`. A key cannot be NULL. */
function getCountKey(row: 'OLD' | 'NEW'): string {
  return `${row}.deck_name, coalesce(${row}.source_page_id, ''), ${row}.due`;
}

const INCREMENT_COUNT = `INSERT INTO flashcard_counts SELECT ${getCountKey('NEW')}, 1 WHERE NEW.deleted_at IS NULL
  ON CONFLICT DO UPDATE SET card_count = card_count + 1;`;
const DECREMENT_COUNT = `DELETE FROM flashcard_counts WHERE (${COUNT_KEY}) = (${getCountKey('OLD')})
    AND card_count = 1 AND OLD.deleted_at IS NULL;
  UPDATE flashcard_counts SET card_count = card_count - 1 WHERE (${COUNT_KEY}) = (${getCountKey('OLD')})
    AND OLD.deleted_at IS NULL;`;
const INSERT_TEXT = `INSERT INTO flashcard_index (rowid, text)
  SELECT NEW.rowid, NEW.front || ' ' || NEW.back WHERE NEW.deleted_at IS NULL;`;
const DELETE_TEXT = 'DELETE FROM flashcard_index WHERE rowid = OLD.rowid;';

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
  {
    name: 'study-2',
    statements: [
      `CREATE TABLE flashcard_counts (
        deck_name TEXT NOT NULL,
        source_page_id TEXT NOT NULL,
        due TEXT NOT NULL,
        card_count INTEGER NOT NULL,
        PRIMARY KEY (${COUNT_KEY})
      ) WITHOUT ROWID`,
      `INSERT INTO flashcard_counts SELECT deck_name, coalesce(source_page_id, ''), due, count(*)
        FROM flashcards WHERE deleted_at IS NULL GROUP BY 1, 2, 3`,
      `CREATE VIRTUAL TABLE flashcard_index USING fts5(text, content = '', contentless_delete = 1, tokenize = 'trigram')`,
      `INSERT INTO flashcard_index (rowid, text) SELECT rowid, front || ' ' || back FROM flashcards WHERE deleted_at IS NULL`,
      `CREATE TRIGGER flashcards_insert AFTER INSERT ON flashcards BEGIN ${INCREMENT_COUNT} ${INSERT_TEXT} END`,
      `CREATE TRIGGER flashcards_delete AFTER DELETE ON flashcards BEGIN ${DECREMENT_COUNT} ${DELETE_TEXT} END`,
      `CREATE TRIGGER flashcards_update_count AFTER UPDATE ON flashcards BEGIN ${DECREMENT_COUNT} ${INCREMENT_COUNT} END`,
      `CREATE TRIGGER flashcards_update_text AFTER UPDATE ON flashcards
        WHEN (NEW.front, NEW.back, NEW.deleted_at) IS NOT (OLD.front, OLD.back, OLD.deleted_at)
        BEGIN ${DELETE_TEXT} ${INSERT_TEXT} END`,
    ],
  },
];
