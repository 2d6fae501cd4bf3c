import { countBy, difference, groupBy, orderBy, sumBy, uniq } from 'es-toolkit';
import type { Graph, GraphEdge } from '../../domain/graph/graphTypes';
import type { SqlDatabase } from '../../platform/storage';
import {
  countGraphPages,
  listBestConnectedPageIds,
  listNeighborEdges,
  type GraphFilter,
} from '../../storage/graph/graphRepository';
import { listPageLabels } from '../../storage/search/pageSearchRepository';
import type { Workspace } from '../workspace/Workspace';

export const INITIAL_NODE_COUNT = 50;
const HUB_COUNT = 20;
const NODES_PER_EXPANSION = 20;
const MAX_NODE_COUNT = 500;

export interface GraphRequest extends GraphFilter {
  /** Shows this page and its neighbours instead of the whole notebook. */
  focusPageId?: string;
  /** Each entry adds further neighbours of that page. */
  expandedPageIds: readonly string[];
}

/** Returns the ends of `edges` that are not in `shownIds`, most strongly attached first. */
function listHiddenNeighborIds(edges: readonly GraphEdge[], shownIds: readonly string[]): string[] {
  const neighbors = Object.entries(groupBy(edges, edge => edge.toPageId)).map(([id, neighborEdges]) => ({
    id,
    weight: sumBy(neighborEdges, edge => edge.weight),
  }));
  return difference(
    orderBy(neighbors, ['weight'], ['desc']).map(({ id }) => id),
    shownIds,
  );
}

/** A large notebook starts from its hubs and their neighbours, because the hubs alone may have no links between them. */
async function selectInitialPageIds(database: SqlDatabase, request: GraphRequest): Promise<string[]> {
  const { focusPageId } = request;
  const rankedIds = focusPageId
    ? (await listPageLabels(database, [focusPageId])).map(page => page.id)
    : await listBestConnectedPageIds(database, request, INITIAL_NODE_COUNT);
  const hubIds = rankedIds.slice(0, HUB_COUNT);
  const neighborIds = listHiddenNeighborIds(await listNeighborEdges(database, hubIds, request), hubIds);
  return uniq([...hubIds, ...neighborIds, ...rankedIds]).slice(0, INITIAL_NODE_COUNT);
}

export async function readGraph({ database }: Workspace, request: GraphRequest): Promise<Graph> {
  const pageIds = await selectInitialPageIds(database, request);
  for (const expandedId of request.expandedPageIds) {
    if (!pageIds.includes(expandedId)) continue;
    const neighborIds = listHiddenNeighborIds(await listNeighborEdges(database, [expandedId], request), pageIds);
    pageIds.push(...neighborIds.slice(0, Math.min(NODES_PER_EXPANSION, MAX_NODE_COUNT - pageIds.length)));
  }

  const pages = await listPageLabels(database, pageIds);
  const shownIds = new Set(pages.map(page => page.id));
  const edges = await listNeighborEdges(database, [...shownIds], request);
  const edgeCounts = countBy(edges, ({ fromPageId, kind }) => `${kind} ${fromPageId}`);
  return {
    nodes: pages.map(({ id, title, icon, isDatabase }) => ({
      id,
      title,
      icon,
      isDatabase,
      linkCount: edgeCounts[`wiki ${id}`] ?? 0,
      similarCount: edgeCounts[`semantic ${id}`] ?? 0,
    })),
    edges: edges.filter(({ fromPageId, toPageId }) => fromPageId < toPageId && shownIds.has(toPageId)),
    totalPageCount: await countGraphPages(database, request),
  };
}
