import { orderBy } from 'es-toolkit';
import { countMatchedWords } from '../../domain/search/findMatches';
import type { Command } from './commandTypes';

/** Returns the listed commands whose title, keywords or group match every word. Title matches come first. */
export function matchCommands(commands: readonly Command[], words: readonly string[]): Command[] {
  const matches = commands.filter(
    ({ title, keywords = '', group, isHidden }) =>
      !isHidden && countMatchedWords(`${title} ${keywords} ${group}`, words) === words.length,
  );
  return orderBy(matches, [({ title }) => countMatchedWords(title, words)], ['desc']);
}
