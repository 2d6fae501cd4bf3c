import { partition, sortBy } from 'es-toolkit';
import { getTextSortKey } from '../../domain/databases/buildRow';
import type { DeckScope } from '../../domain/flashcards/cardFields';
import type { Deck } from '../../domain/flashcards/describeCards';
import type { Flashcard } from '../../domain/records/recordTypes';
import type { SqlDatabase, SqlValue } from '../../platform/storage';
import { queryRecords } from '../replica/recordQueries';

const TRIGRAM_LENGTH = 3;

/** Returns a condition that takes `deckName` as its parameter. Two forms let each scope use its own index. */
function getDeckCondition(deckName: DeckScope): string {
  return deckName === null ? '? IS NULL' : 'deck_name = ?';
}

/** SQLite folds the case of ASCII only, so each character becomes a GLOB class of its two cases. */
function buildSearchPattern(word: string): string {
  const characterPatterns = [...word].map(character => {
    const variants = [character.toLowerCase(), character.toUpperCase()].filter(
      variant => variant !== character && variant.length === character.length,
    );
    return variants.length > 0 || '*?['.includes(character) ? `[${character}${variants.join('')}]` : character;
  });
  return `*${characterPatterns.join('')}*`;
}

async function countRows(database: SqlDatabase, sql: string, parameters: SqlValue[] = []): Promise<number> {
  const [row] = await database.query<{ rowCount: number }>(`SELECT count(*) AS rowCount FROM (${sql})`, parameters);
  return row?.rowCount ?? 0;
}

/** Returns the decks by name, with the unnamed one last. */
export async function listDecks(database: SqlDatabase, today: string): Promise<Deck[]> {
  const decks = await database.query<Deck>(
    `SELECT deck_name AS name, sum(card_count) AS cardCount, sum(card_count * (due <= ?)) AS dueCount, min(due) AS firstDue
     FROM flashcard_counts WHERE source_page_id NOT IN trashed_page_ids
     GROUP BY deck_name`,
    [today],
  );
  return sortBy(decks, [({ name }) => name === '', ({ name }) => getTextSortKey(name)]);
}

/**
 * Returns the first `limit` cards that contain every word of `searchText`. They are in deck order, or in the order of
 * insertion when the trigram index finds them, so that neither query sorts all matches.
 */
export function listCards(
  database: SqlDatabase,
  deckName: DeckScope,
  { searchText = '', limit }: { searchText?: string; limit: number },
): Promise<Flashcard[]> {
  const words = searchText.split(/[\s\0]+/).filter(Boolean);
  const [indexedWords, shortWords] = partition(words, word => [...word].length >= TRIGRAM_LENGTH);
  const condition = [getDeckCondition(deckName), ...shortWords.map(() => `front || ' ' || back GLOB ?`)].join(' AND ');
  const parameters = [deckName, ...shortWords.map(buildSearchPattern), limit];

  if (indexedWords.length === 0) {
    const sql = `SELECT * FROM live_flashcards WHERE ${condition} ORDER BY deck_name, "order" LIMIT ?`;
    return queryRecords(database, 'flashcard', sql, parameters);
  }
  return queryRecords(
    database,
    'flashcard',
    `SELECT live_flashcards.* FROM flashcard_index CROSS JOIN live_flashcards ON row_id = flashcard_index.rowid
     WHERE flashcard_index MATCH ? AND ${condition} ORDER BY flashcard_index.rowid LIMIT ?`,
    [indexedWords.map(word => `"${word.replaceAll('"', '""')}"`).join(' '), ...parameters],
  );
}

export async function listDeckCardIds(
  database: SqlDatabase,
  deckName: string,
  { includesTrashed }: { includesTrashed: boolean },
): Promise<string[]> {
  const rows = await database.query<{ id: string }>(
    `SELECT id FROM ${includesTrashed ? 'flashcards' : 'live_flashcards'} WHERE deck_name = ? AND deleted_at IS NULL`,
    [deckName],
  );
  return rows.map(({ id }) => id);
}

/** Returns the card that has been due longest on the calendar day `today`. */
export async function findNextDueCard(
  database: SqlDatabase,
  deckName: DeckScope,
  today: string,
): Promise<Flashcard | null> {
  const [card] = await queryRecords(
    database,
    'flashcard',
    `SELECT * FROM live_flashcards WHERE ${getDeckCondition(deckName)} AND due <= ? ORDER BY due, "order" LIMIT 1`,
    [deckName, today],
  );
  return card ?? null;
}

/** Counts the cards that are due on `today`, up to `limit`. */
export function countDueCards(
  database: SqlDatabase,
  deckName: DeckScope,
  today: string,
  limit: number,
): Promise<number> {
  const sql = `SELECT 1 FROM live_flashcards WHERE ${getDeckCondition(deckName)} AND due <= ? LIMIT ?`;
  return countRows(database, sql, [deckName, today, limit]);
}

export function countTrashedCards(database: SqlDatabase): Promise<number> {
  return countRows(
    database,
    'SELECT 1 FROM flashcards WHERE deleted_at IS NULL AND source_page_id IN trashed_page_ids',
  );
}

export function sampleCards(database: SqlDatabase, deckName: string, count: number): Promise<Flashcard[]> {
  return queryRecords(
    database,
    'flashcard',
    `SELECT * FROM flashcards
     WHERE rowid IN (SELECT row_id FROM live_flashcards WHERE deck_name = ? ORDER BY random() LIMIT ?)`,
    [deckName, count],
  );
}

export async function listPageCardFronts(database: SqlDatabase, pageId: string): Promise<string[]> {
  const sql = 'SELECT front FROM live_flashcards WHERE source_page_id = ?';
  return (await database.query<{ front: string }>(sql, [pageId])).map(({ front }) => front);
}
