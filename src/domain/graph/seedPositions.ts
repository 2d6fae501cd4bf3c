import { meanBy, sumBy } from 'es-toolkit';
import type { Point } from './graphTypes';

// Stochastic stress minimization: pairs of nodes move towards a distance equal to the number of edges between them.
// It untangles a graph in a fraction of the time that a force simulation needs.

const EPOCH_COUNT = 15;
const PARTNERS_PER_EPOCH = 32;
const FINAL_STEP_SIZE = 0.1;
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;
const UNREACHABLE = 0;

/** The neighbours' indexes for each node index. */
export type AdjacencyLists = readonly (readonly number[])[];

function measureHopCounts(adjacencyLists: AdjacencyLists, startIndex: number): Uint16Array {
  const hopCounts = new Uint16Array(adjacencyLists.length);
  const queue = [startIndex];
  for (const index of queue) {
    for (const neighborIndex of adjacencyLists[index] ?? []) {
      if (neighborIndex === startIndex || hopCounts[neighborIndex] !== UNREACHABLE) continue;
      hopCounts[neighborIndex] = (hopCounts[index] ?? 0) + 1;
      queue.push(neighborIndex);
    }
  }
  return hopCounts;
}

/** Returns the indexes of the nodes in the largest connected component. */
export function findLargestComponent(adjacencyLists: AdjacencyLists): ReadonlySet<number> {
  const unvisitedIndexes = new Set(adjacencyLists.keys());
  let largestComponent: number[] = [];
  for (const startIndex of adjacencyLists.keys()) {
    const component = unvisitedIndexes.delete(startIndex) ? [startIndex] : [];
    for (const index of component) {
      for (const neighborIndex of adjacencyLists[index] ?? []) {
        if (unvisitedIndexes.delete(neighborIndex)) component.push(neighborIndex);
      }
    }
    if (component.length > largestComponent.length) largestComponent = component;
  }
  return new Set(largestComponent);
}

/** Centres `points` on the origin and turns their principal axis upright, because phones are tall. */
function orientVertically(points: readonly Point[]): Point[] {
  const center = { x: meanBy(points, ({ x }) => x), y: meanBy(points, ({ y }) => y) };
  const offsets = points.map(({ x, y }) => ({ x: x - center.x, y: y - center.y }));
  const axisAngle =
    Math.atan2(
      sumBy(offsets, ({ x, y }) => 2 * x * y),
      sumBy(offsets, ({ x, y }) => x * x - y * y),
    ) / 2;
  const [sine, cosine] = [Math.sin(axisAngle), Math.cos(axisAngle)];
  return offsets.map(({ x, y }) => ({ x: x * sine - y * cosine, y: x * cosine + y * sine }));
}

function relaxPair(first: Point, second: Point, targetDistance: number, stepSize: number): void {
  const deltaX = first.x - second.x;
  const deltaY = first.y - second.y;
  const distance = Math.sqrt(deltaX * deltaX + deltaY * deltaY);
  if (distance === 0) return;
  const factor =
    (Math.min(stepSize / (targetDistance * targetDistance), 1) * (distance - targetDistance)) / (2 * distance);
  first.x -= deltaX * factor;
  first.y -= deltaY * factor;
  second.x += deltaX * factor;
  second.y += deltaY * factor;
}

/** Returns a point on a sunflower spiral, which spreads any number of points evenly and without overlap. */
export function getSpiralPoint(index: number, radius: number = Math.sqrt(index)): Point {
  const angle = 2 * Math.PI * GOLDEN_RATIO * index;
  return { x: radius * Math.cos(angle), y: radius * Math.sin(angle) };
}

/** Returns a position for each node, in units of one edge length. It is deterministic, and yields between steps. */
export function* seedPositions(adjacencyLists: AdjacencyLists): Generator<void, Point[]> {
  const nodeCount = adjacencyLists.length;
  const nodes: (Point & { hopCounts: Uint16Array; neighborIndexes: readonly number[] })[] = [];
  let diameter = 2;
  for (const [index, neighborIndexes] of adjacencyLists.entries()) {
    const hopCounts = measureHopCounts(adjacencyLists, index);
    const { x, y } = getSpiralPoint(index);
    nodes.push({ x, y, hopCounts, neighborIndexes });
    diameter = Math.max(diameter, ...hopCounts);
    yield;
  }

  const initialStepSize = diameter * diameter;
  const componentDistance = diameter / 2 + 1;
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    const stepSize = initialStepSize * (FINAL_STEP_SIZE / initialStepSize) ** (epoch / (EPOCH_COUNT - 1));
    for (let round = 0; round < Math.min(PARTNERS_PER_EPOCH, nodeCount); round++) {
      const offset = Math.floor((((epoch * PARTNERS_PER_EPOCH + round) * GOLDEN_RATIO) % 1) * nodeCount);
      nodes.forEach((node, index) => {
        // Every fourth round pairs a node with a neighbour, because uniform pairs are rarely adjacent.
        const { neighborIndexes } = node;
        const partnerIndex =
          round % 4 === 3 ? neighborIndexes[offset % neighborIndexes.length] : (index + offset) % nodeCount;
        const partner = nodes[partnerIndex ?? index];
        if (partner) relaxPair(node, partner, partner.hopCounts[index] || componentDistance, stepSize);
      });
      yield;
    }
  }
  return orientVertically(nodes);
}
