import { groupBy } from 'es-toolkit';
import { listQueryWords } from '../../domain/search/matchExpressions';
import type { SwitcherFilter } from '../../hooks/search/useSearchResults';
import type { Command } from '../../navigation/commands/commandTypes';
import { matchCommands } from '../../navigation/commands/matchCommands';
import type { SearchHit } from '../../services/search/searchPages';

const MAX_MATCHED_COMMANDS = 4;

export type SwitcherItem = { key: string } & ({ hit: SearchHit } | { command: Command; query: string });

export interface SwitcherSection {
  label: string;
  items: SwitcherItem[];
  /** True for the keyword hits, which "Show more" extends. */
  isPaged?: boolean;
}

interface SwitcherContent {
  query: string;
  filter: SwitcherFilter;
  hits: readonly SearchHit[];
  relatedHits: readonly SearchHit[];
  commands: readonly Command[];
}

function buildHitItem(hit: SearchHit): SwitcherItem {
  return { key: `${hit.page.id} ${hit.blockId} ${hit.snippet}`, hit };
}

function buildCommandItems(commands: readonly Command[], query: string = ''): SwitcherItem[] {
  return commands.map(command => ({ key: command.id, command, query }));
}

/** Returns the non-empty sections of the quick switcher, in display order. */
export function buildSwitcherSections({
  query,
  filter,
  hits,
  relatedHits,
  commands,
}: SwitcherContent): SwitcherSection[] {
  const words = listQueryWords(query);
  const matchedCommands = matchCommands(commands, words);
  if (filter === 'actions') {
    const groups = Object.entries(groupBy(matchedCommands, command => command.group));
    return groups.map(([label, groupCommands]) => ({ label, items: buildCommandItems(groupCommands) }));
  }

  const namedCommands = words.length > 0 ? matchedCommands.slice(0, MAX_MATCHED_COMMANDS) : [];
  const queryCommands = commands.filter(command => command.acceptsQuery && !namedCommands.includes(command));
  const actionItems = [...buildCommandItems(namedCommands), ...buildCommandItems(queryCommands, query)];
  return [
    { label: query === '' ? 'Recent' : 'Best matches', items: hits.map(buildHitItem), isPaged: true },
    { label: 'Related by meaning', items: relatedHits.map(buildHitItem) },
    { label: 'Actions', items: filter === 'all' || filter === 'pages' ? actionItems : [] },
  ].filter(({ items }) => items.length > 0);
}
