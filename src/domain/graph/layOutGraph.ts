import { forceLink, forceManyBody, forceSimulation, forceX, forceY, type SimulationNodeDatum } from 'd3-force';
import type { GraphEdge, NodePositions, Point } from './graphTypes';
import { findLargestComponent, getSpiralPoint, seedPositions, type AdjacencyLists } from './seedPositions';

const EDGE_LENGTH = 20;
const SEED_EDGE_LENGTH = 60;
const TICK_COUNT = 36;
const INITIAL_ALPHA = 0.6;
const UPDATE_ALPHA = 0.2;
const FINAL_ALPHA = 0.05;
const VELOCITY_DECAY = 0.3;
const BARNES_HUT_THETA = 1.2;
const GRAVITY = { x: 0.025, y: 0.008 };
/** Pages that no edge ties to the main component would otherwise drift far from it. */
const DETACHED_GRAVITY = { x: 0.2, y: 0.1 };

type LayoutNode = SimulationNodeDatum & Point & { id: string };

export interface LayoutInput {
  nodeIds: readonly string[];
  edges: readonly Pick<GraphEdge, 'fromPageId' | 'toPageId'>[];
  /** Nodes start from these positions, so that an expanded graph keeps its shape. */
  previousPositions?: NodePositions;
  /** Stays at its previous position. */
  pinnedId?: string | null;
}

function buildAdjacencyLists({ nodeIds, edges }: LayoutInput): AdjacencyLists {
  const entries = new Map(nodeIds.map((id, index) => [id, { index, neighborIndexes: [] as number[] }]));
  for (const { fromPageId, toPageId } of edges) {
    const [from, to] = [entries.get(fromPageId), entries.get(toPageId)];
    if (!from || !to) throw new Error(`Edge ${fromPageId} -> ${toPageId} has an end outside nodeIds`);
    from.neighborIndexes.push(to.index);
    to.neighborIndexes.push(from.index);
  }
  return [...entries.values()].map(({ neighborIndexes }) => neighborIndexes);
}

/** Keeps the previous positions, and puts each new node beside a neighbour that has one. */
function extendPositions(input: LayoutInput, previousPositions: NodePositions): Point[] {
  const knownPoints = input.nodeIds.map(id => previousPositions.get(id));
  return buildAdjacencyLists(input).map((neighborIndexes, index) => {
    const anchor = neighborIndexes.map(neighborIndex => knownPoints[neighborIndex]).find(Boolean) ?? { x: 0, y: 0 };
    const offset = getSpiralPoint(index, EDGE_LENGTH);
    return knownPoints[index] ?? { x: anchor.x + offset.x, y: anchor.y + offset.y };
  });
}

function* getStartingPoints(input: LayoutInput): Generator<void, Point[]> {
  if (input.previousPositions) return extendPositions(input, input.previousPositions);
  const points = yield* seedPositions(buildAdjacencyLists(input));
  return points.map(({ x, y }) => ({ x: x * SEED_EDGE_LENGTH, y: y * SEED_EDGE_LENGTH }));
}

/** Refines seeded positions with a short force simulation. It yields between steps, so the caller can pause it. */
export function* layOutGraph(input: LayoutInput): Generator<void, NodePositions> {
  const points = yield* getStartingPoints(input);
  const nodes = input.nodeIds.map((id, index): LayoutNode => {
    const { x = 0, y = 0 } = points[index] ?? {};
    return { id, x, y, ...(id === input.pinnedId && { fx: x, fy: y }) };
  });
  const links = input.edges.map(({ fromPageId, toPageId }) => ({ source: fromPageId, target: toPageId }));
  const alpha = input.previousPositions ? UPDATE_ALPHA : INITIAL_ALPHA;
  const mainComponent = findLargestComponent(buildAdjacencyLists(input));
  const hasMainComponent = mainComponent.size > nodes.length / 2;
  const getGravity = (index: number): Point =>
    hasMainComponent && mainComponent.has(index) ? GRAVITY : DETACHED_GRAVITY;

  const simulation = forceSimulation(nodes)
    .stop()
    .alpha(alpha)
    .alphaDecay(1 - (FINAL_ALPHA / alpha) ** (1 / TICK_COUNT))
    .velocityDecay(VELOCITY_DECAY)
    .force(
      'link',
      forceLink<LayoutNode, (typeof links)[number]>(links)
        .id(node => node.id)
        .distance(EDGE_LENGTH),
    )
    .force('charge', forceManyBody().theta(BARNES_HUT_THETA))
    .force(
      'x',
      forceX().strength((_node, index) => getGravity(index).x),
    )
    .force(
      'y',
      forceY().strength((_node, index) => getGravity(index).y),
    );
  for (let tick = 0; tick < TICK_COUNT; tick++) {
    simulation.tick();
    yield;
  }
  return new Map(nodes.map(({ id, x, y }) => [id, { x, y }]));
}
