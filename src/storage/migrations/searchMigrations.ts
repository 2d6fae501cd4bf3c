import type { Migration } from './runMigrations';

/** `selectPageIds` selects the pages that show a row's text, and refers to the row as `ROW`. */
export function buildQueueTriggers(table: string, indexedColumns: string[], selectPageIds: string): string[] {
  const hasChanged = indexedColumns.map(column => `NEW."${column}" IS NOT OLD."${column}"`).join(' OR ');
  const enqueue = (row: 'OLD' | 'NEW'): string =>
    `INSERT INTO index_queue (page_id, changed_at)
     SELECT page_id, ${row}.updated_at FROM (${selectPageIds.replaceAll('ROW.', `${row}.`)}) WHERE page_id IS NOT NULL
     ON CONFLICT (page_id) DO UPDATE
       SET stage = 'text', revision = revision + 1, changed_at = max(changed_at, excluded.changed_at);`;
  return [
    `CREATE TRIGGER ${table}_insert_index AFTER INSERT ON ${table} BEGIN ${enqueue('NEW')} END`,
    `CREATE TRIGGER ${table}_update_index AFTER UPDATE ON ${table} WHEN ${hasChanged} BEGIN
       ${enqueue('OLD')} ${enqueue('NEW')}
     END`,
    `CREATE TRIGGER ${table}_delete_index AFTER DELETE ON ${table} BEGIN ${enqueue('OLD')} END`,
  ];
}

/** Holds when `row` is an entity or topic, and its page has no stored mention with the same key. */
function buildOnlyMentionCondition(row: 'OLD' | 'NEW'): string {
  return `${row}.kind <> 'keyword'
    AND NOT EXISTS (SELECT 1 FROM concepts WHERE key = ${row}.key AND page_id = ${row}.page_id AND kind <> 'keyword')`;
}

/** Text is folded before it reaches FTS5. Combining marks are token characters, as Indic scripts and Thai require. */
const TOKENIZER = "unicode61 remove_diacritics 0 categories 'L* N* M*'";

export const searchMigrations: Migration[] = [
  {
    name: 'search-1',
    statements: [
      `CREATE TABLE index_queue (
        page_id TEXT PRIMARY KEY NOT NULL,
        stage TEXT NOT NULL DEFAULT 'text',
        revision INTEGER NOT NULL DEFAULT 0,
        changed_at TEXT NOT NULL
      ) WITHOUT ROWID`,
      'CREATE INDEX index_queue_by_stage ON index_queue (stage, changed_at)',
      'INSERT INTO index_queue (page_id, changed_at) SELECT id, updated_at FROM pages',

      'CREATE INDEX footnotes_by_block_id ON footnotes (block_id)',
      'CREATE INDEX highlights_by_page_id ON highlights (page_id)',
      'CREATE INDEX recordings_by_page_id ON recordings (page_id)',
      ...buildQueueTriggers('pages', ['title', 'aliases', 'tags', 'parent_id'], 'SELECT ROW.id AS page_id'),
      ...buildQueueTriggers(
        'blocks',
        ['content', 'type', 'order', 'page_id', 'deleted_at'],
        'SELECT ROW.page_id AS page_id',
      ),
      ...buildQueueTriggers(
        'footnotes',
        ['text', 'source_url', 'block_id', 'deleted_at'],
        'SELECT page_id FROM blocks WHERE id = ROW.block_id',
      ),
      ...buildQueueTriggers('row_values', ['value', 'deleted_at'], 'SELECT ROW.row_page_id AS page_id'),
      ...buildQueueTriggers(
        'properties',
        ['name', 'type', 'deleted_at'],
        'SELECT id AS page_id FROM pages WHERE parent_id = ROW.database_id',
      ),
      ...buildQueueTriggers(
        'property_options',
        ['name', 'deleted_at'],
        'SELECT row_page_id AS page_id FROM row_values WHERE property_id = ROW.property_id AND instr(value, ROW.id)',
      ),
      ...buildQueueTriggers('recordings', ['transcript', 'page_id', 'deleted_at'], 'SELECT ROW.page_id AS page_id'),
      ...buildQueueTriggers('highlights', ['text', 'page_id', 'deleted_at'], 'SELECT ROW.page_id AS page_id'),

      // `id` is the page's rowid in title_index and page_index. Neither is stemmed, because stems break prefix queries.
      'CREATE TABLE indexed_pages (id INTEGER PRIMARY KEY, page_id TEXT NOT NULL UNIQUE)',
      `CREATE VIRTUAL TABLE title_index USING fts5(title, content = '', contentless_delete = 1, tokenize = "${TOKENIZER}")`,
      `CREATE VIRTUAL TABLE page_index USING fts5(
        title, text, todo, pdf, content = '', contentless_delete = 1, tokenize = "${TOKENIZER}"
      )`,
      `CREATE TRIGGER indexed_pages_insert AFTER INSERT ON indexed_pages BEGIN
        INSERT INTO title_index (rowid, title)
        SELECT NEW.id, group_concat(terms, ' ') FROM passages WHERE page_id = NEW.page_id AND kind = 'title';
        INSERT INTO page_index (rowid, title, text, todo, pdf)
        SELECT NEW.id,
          group_concat(terms, ' ') FILTER (WHERE kind = 'title'), group_concat(terms, ' ') FILTER (WHERE kind = 'text'),
          group_concat(terms, ' ') FILTER (WHERE kind = 'todo'), group_concat(terms, ' ') FILTER (WHERE kind = 'pdf')
        FROM passages WHERE page_id = NEW.page_id;
      END`,
      `CREATE TRIGGER indexed_pages_delete AFTER DELETE ON indexed_pages BEGIN
        DELETE FROM title_index WHERE rowid = OLD.id;
        DELETE FROM page_index WHERE rowid = OLD.id;
      END`,

      // A passage is never updated: a changed one gets a new id, and AUTOINCREMENT keeps ids from being reused.
      `CREATE TABLE passages (
        id INTEGER PRIMARY KEY AUTOINCREMENT,
        page_id TEXT NOT NULL,
        kind TEXT NOT NULL,
        position REAL,
        pdf_page_number INTEGER,
        source_key TEXT NOT NULL,
        terms TEXT NOT NULL,
        text TEXT NOT NULL,
        anchors TEXT NOT NULL,
        links TEXT NOT NULL,
        tags TEXT NOT NULL
      )`,
      'CREATE INDEX passages_by_page ON passages (page_id, kind)',
      `CREATE VIRTUAL TABLE passage_index USING fts5(
        terms, content = 'passages', content_rowid = 'id', tokenize = "porter ${TOKENIZER}"
      )`,

      `CREATE TABLE wiki_links (
        passage_id INTEGER NOT NULL,
        from_page_id TEXT NOT NULL,
        block_id TEXT NOT NULL,
        to_page_id TEXT,
        target TEXT NOT NULL COLLATE NOCASE
      )`,
      'CREATE INDEX wiki_links_by_source ON wiki_links (from_page_id, passage_id)',
      'CREATE INDEX wiki_links_by_target ON wiki_links (to_page_id, target)',
      `CREATE TABLE page_tags (
        tag TEXT NOT NULL,
        page_id TEXT NOT NULL,
        passage_id INTEGER NOT NULL,
        PRIMARY KEY (tag, page_id, passage_id)
      ) WITHOUT ROWID`,
      'CREATE INDEX page_tags_by_passage ON page_tags (passage_id)',

      // A row without `passage_id` is the vector of the whole page.
      `CREATE TABLE vectors (
        id INTEGER PRIMARY KEY AUTOINCREMENT,
        model_id TEXT NOT NULL,
        page_id TEXT NOT NULL,
        passage_id INTEGER,
        norm REAL NOT NULL,
        signature BLOB,
        vector BLOB
      )`,
      'CREATE UNIQUE INDEX vectors_by_passage ON vectors (passage_id, model_id) WHERE passage_id IS NOT NULL',
      'CREATE UNIQUE INDEX vectors_by_page ON vectors (page_id) WHERE passage_id IS NULL',
      `CREATE TABLE semantic_links (
        from_page_id TEXT NOT NULL,
        to_page_id TEXT NOT NULL,
        weight REAL NOT NULL,
        PRIMARY KEY (from_page_id, to_page_id)
      ) WITHOUT ROWID`,
      'CREATE INDEX semantic_links_by_target ON semantic_links (to_page_id)',
      'CREATE INDEX semantic_links_by_weight ON semantic_links (weight)',

      'CREATE TABLE extracted_passages (passage_id INTEGER PRIMARY KEY, extracted_at TEXT NOT NULL)',
      `CREATE TABLE concepts (
        passage_id INTEGER NOT NULL,
        kind TEXT NOT NULL,
        key TEXT NOT NULL,
        label TEXT NOT NULL,
        page_id TEXT NOT NULL,
        mention_count INTEGER NOT NULL,
        PRIMARY KEY (passage_id, kind, key)
      ) WITHOUT ROWID`,
      "CREATE INDEX concepts_by_key ON concepts (key, page_id) WHERE kind <> 'keyword'",

      `CREATE TRIGGER passages_insert AFTER INSERT ON passages BEGIN
        INSERT INTO passage_index (rowid, terms) VALUES (NEW.id, NEW.terms);
        INSERT INTO wiki_links (passage_id, from_page_id, block_id, to_page_id, target)
        SELECT NEW.id, NEW.page_id, value ->> 'blockId', value ->> 'pageId', value ->> 'target' FROM json_each(NEW.links);
        INSERT INTO page_tags (tag, page_id, passage_id) SELECT value, NEW.page_id, NEW.id FROM json_each(NEW.tags);
      END`,
      `CREATE TRIGGER passages_delete AFTER DELETE ON passages BEGIN
        INSERT INTO passage_index (passage_index, rowid, terms) VALUES ('delete', OLD.id, OLD.terms);
        DELETE FROM wiki_links WHERE from_page_id = OLD.page_id AND passage_id = OLD.id;
        DELETE FROM page_tags WHERE passage_id = OLD.id;
        DELETE FROM vectors WHERE passage_id = OLD.id;
        DELETE FROM extracted_passages WHERE passage_id = OLD.id;
        DELETE FROM concepts WHERE passage_id = OLD.id;
      END`,
    ],
  },
  {
    name: 'search-2',
    statements: [
      // The trailing columns let knowledge gaps and the graph read only these indexes.
      'DROP INDEX concepts_by_key',
      "CREATE INDEX concepts_by_key ON concepts (key, page_id, label) WHERE kind <> 'keyword'",
      'DROP INDEX wiki_links_by_source',
      'CREATE INDEX wiki_links_by_source ON wiki_links (from_page_id, passage_id, to_page_id)',
      'DROP INDEX wiki_links_by_target',
      'CREATE INDEX wiki_links_by_target ON wiki_links (to_page_id, from_page_id)',
    ],
  },
  {
    name: 'search-concept-counts',
    statements: [
      // The number of pages that mention each entity or topic, trashed pages included.
      `CREATE TABLE concept_counts (
        key TEXT PRIMARY KEY NOT NULL,
        label TEXT NOT NULL,
        page_count INTEGER NOT NULL
      ) WITHOUT ROWID`,
      `INSERT INTO concept_counts
        SELECT key, min(label), count(DISTINCT page_id) FROM concepts WHERE kind <> 'keyword' GROUP BY key`,
      `CREATE TRIGGER concepts_insert_count BEFORE INSERT ON concepts WHEN ${buildOnlyMentionCondition('NEW')} BEGIN
        INSERT INTO concept_counts VALUES (NEW.key, NEW.label, 1)
        ON CONFLICT (key) DO UPDATE SET label = min(label, excluded.label), page_count = page_count + 1;
      END`,
      `CREATE TRIGGER concepts_delete_count AFTER DELETE ON concepts WHEN ${buildOnlyMentionCondition('OLD')} BEGIN
        UPDATE concept_counts SET page_count = page_count - 1 WHERE key = OLD.key;
        DELETE FROM concept_counts WHERE key = OLD.key AND page_count = 0;
      END`,
    ],
  },
];
