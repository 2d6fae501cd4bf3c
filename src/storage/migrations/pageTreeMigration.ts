import type { Migration } from './runMigrations';

function selectSubtreeIds(rootIdsSql: string): string {
  return `SELECT id FROM (
    WITH RECURSIVE subtree (id) AS (${rootIdsSql} UNION SELECT pages.id FROM subtree JOIN pages ON pages.parent_id = subtree.id)
    SELECT id FROM subtree
  )`;
}

/** Returns the statements that recompute `trashed_page_ids` for the page `pageIdSql` and its descendants. */
function buildTrashRefresh(pageIdSql: string): string {
  const subtreeIdsSql = selectSubtreeIds(`SELECT ${pageIdSql}`);
  // The unary plus keeps the planner on the subtree's ids instead of an index over the whole trash.
  const trashRootIdsSql = `SELECT id FROM pages
    WHERE id IN (${subtreeIdsSql}) AND (+deleted_at IS NOT NULL OR +parent_id IN trashed_page_ids)`;
  return `DELETE FROM trashed_page_ids WHERE id IN (${subtreeIdsSql});
    INSERT INTO trashed_page_ids ${selectSubtreeIds(trashRootIdsSql)};`;
}

/** `trashed_page_ids` holds each tombstone and its descendants, so that no read traverses the trash. */
const trashStatements = [
  'DROP VIEW trashed_page_ids',
  'CREATE TABLE trashed_page_ids (id TEXT PRIMARY KEY NOT NULL) WITHOUT ROWID',
  `INSERT INTO trashed_page_ids ${selectSubtreeIds('SELECT id FROM pages WHERE deleted_at IS NOT NULL')}`,
  `CREATE TRIGGER pages_insert_trash AFTER INSERT ON pages
    WHEN NEW.deleted_at IS NOT NULL OR NEW.parent_id IN trashed_page_ids
    BEGIN ${buildTrashRefresh('NEW.id')} END`,
  `CREATE TRIGGER pages_update_trash AFTER UPDATE OF parent_id, deleted_at ON pages
    WHEN NEW.deleted_at IS NOT OLD.deleted_at OR NEW.parent_id IS NOT OLD.parent_id
    BEGIN ${buildTrashRefresh('NEW.id')} END`,
  `CREATE TRIGGER pages_delete_trash AFTER DELETE ON pages
    WHEN OLD.id IN trashed_page_ids
    BEGIN ${buildTrashRefresh('OLD.id')} END`,
];

/** `detached_page_candidates` holds at least every page whose parent is missing, and one page of every parent cycle. */
const detachedPageStatements = [
  'CREATE TABLE detached_page_candidates (id TEXT PRIMARY KEY NOT NULL) WITHOUT ROWID',
  `INSERT INTO detached_page_candidates SELECT id FROM pages
    WHERE parent_id NOT IN (SELECT id FROM pages) OR id IN (SELECT parent_id FROM pages)`,
  `CREATE TRIGGER pages_insert_detached AFTER INSERT ON pages BEGIN
    DELETE FROM detached_page_candidates WHERE id IN (SELECT id FROM pages WHERE parent_id = NEW.id);
    INSERT INTO detached_page_candidates SELECT NEW.id
      WHERE NEW.parent_id NOT IN (SELECT id FROM pages) OR EXISTS (SELECT 1 FROM pages WHERE parent_id = NEW.id)
      ON CONFLICT DO NOTHING;
  END`,
  `CREATE TRIGGER pages_update_detached AFTER UPDATE OF parent_id ON pages WHEN NEW.parent_id IS NOT OLD.parent_id BEGIN
    INSERT INTO detached_page_candidates VALUES (NEW.id) ON CONFLICT DO NOTHING;
  END`,
  `CREATE TRIGGER pages_delete_detached AFTER DELETE ON pages BEGIN
    DELETE FROM detached_page_candidates WHERE id = OLD.id;
    INSERT INTO detached_page_candidates SELECT id FROM pages WHERE parent_id = OLD.id ON CONFLICT DO NOTHING;
  END`,
];

export const pageTreeMigration: Migration = {
  name: 'pages-tree-1',
  statements: [...trashStatements, ...detachedPageStatements],
};
