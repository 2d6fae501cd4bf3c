import { clamp, minBy, orderBy } from 'es-toolkit';
import { getPageTitle } from '../pages/pageText';
import type { GraphNode, NodePositions, Point, Size } from './graphTypes';

export const LABEL_SIZE: Size = { width: 128, height: 16 };
export const HALO_WIDTH = 4;

const MIN_NODE_RADIUS = 4;
const MAX_NODE_RADIUS = 15;
const MAX_FITTED_SCALE = 6;
const FIT_PADDING = { x: 58, y: 40 };
const HIT_RADIUS = 26;
const AVERAGE_CHARACTER_WIDTH = 6.5;
const LABEL_GAP = HALO_WIDTH + 2;
/** This many labels may cover smaller nodes, so that a dense graph still names its hubs. */
const PRIORITY_LABEL_COUNT = 4;

/** A layout point appears at the viewport's centre plus `point * scale + (x, y)`. */
export type Camera = { x: number; y: number; scale: number };

/** A node in viewport coordinates. Its size on screen does not grow with the zoom. */
export interface ProjectedNode extends GraphNode, Point {
  radius: number;
}

/** Returns the camera that shows every position above `bottomInset`. */
export function fitCamera(positions: NodePositions, { width, height }: Size, bottomInset: number): Camera {
  const points = [...positions.values()];
  const [xValues, yValues] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [left, right] = [Math.min(...xValues), Math.max(...xValues)];
  const [top, bottom] = [Math.min(...yValues), Math.max(...yValues)];
  const scale = Math.min(
    Math.max(width - 2 * FIT_PADDING.x, 1) / (right - left),
    Math.max(height - bottomInset - 2 * FIT_PADDING.y, 1) / (bottom - top),
    MAX_FITTED_SCALE,
  );
  return { x: (-scale * (left + right)) / 2, y: (-scale * (top + bottom) - bottomInset) / 2, scale };
}

export function projectNodes(
  nodes: readonly GraphNode[],
  positions: NodePositions,
  { camera, viewport }: { camera: Camera; viewport: Size },
): ProjectedNode[] {
  const radiusFactor = clamp(camera.scale / 2.5, 0.5, 1);
  return nodes.map(node => {
    const { x = 0, y = 0 } = positions.get(node.id) ?? {};
    const radius = Math.min(MIN_NODE_RADIUS + 1.6 * node.linkCount + 0.6 * node.similarCount, MAX_NODE_RADIUS);
    return {
      ...node,
      x: viewport.width / 2 + camera.x + x * camera.scale,
      y: viewport.height / 2 + camera.y + y * camera.scale,
      radius: radius * radiusFactor,
    };
  });
}

export function isInViewport({ x, y }: Point, { width, height }: Size, margin: number = 0): boolean {
  return x >= -margin && x <= width + margin && y >= -margin && y <= height + margin;
}

/** Returns the node nearest to `point`, if one is within reach of a fingertip. */
export function findNodeAt(nodes: readonly ProjectedNode[], point: Point): ProjectedNode | undefined {
  const getDistance = ({ x, y }: Point): number => Math.hypot(x - point.x, y - point.y);
  return minBy(
    nodes.filter(node => getDistance(node) <= HIT_RADIUS),
    getDistance,
  );
}

/** A rectangle by its centre. */
type Box = Point & Size;

function doBoxesOverlap(first: Box, second: Box): boolean {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2
  );
}

/** East Asian characters are about twice as wide as Latin ones. */
function estimateLabelWidth(node: GraphNode): number {
  const characterCount = getPageTitle(node).replace(/[\u2e80-\ud7ff]/g, '  ').length;
  return Math.min((characterCount + 1) * AVERAGE_CHARACTER_WIDTH, LABEL_SIZE.width);
}

function getNodeBox({ x, y, radius }: ProjectedNode): Box {
  return { x, y, width: 2 * radius, height: 2 * radius };
}

/** Returns the box below the node, then the one above it. */
function listLabelBoxes(node: ProjectedNode): Box[] {
  const size = { width: estimateLabelWidth(node), height: LABEL_SIZE.height };
  const distance = node.radius + LABEL_GAP + size.height / 2;
  return [distance, -distance].map(offset => ({ ...size, x: node.x, y: node.y + offset }));
}

/** Returns the top of each label that has room, by page id. The selected node and the largest nodes go first. */
export function positionLabels(nodes: readonly ProjectedNode[], selectedId: string | null): Map<string, number> {
  const nodeBoxes = nodes.map(getNodeBox);
  const occupiedBoxes: Box[] = [];
  const labelTops = new Map<string, number>();
  const isClearOf = (boxes: Box[]) => (box: Box) => !boxes.some(other => doBoxesOverlap(box, other));

  orderBy(nodes, [({ id }) => id === selectedId, 'radius'], ['desc', 'desc']).forEach((node, rank) => {
    const freeBoxes = listLabelBoxes(node).filter(isClearOf(occupiedBoxes));
    const box = freeBoxes.find(isClearOf(nodeBoxes)) ?? (rank < PRIORITY_LABEL_COUNT ? freeBoxes[0] : undefined);
    if (!box) return;
    occupiedBoxes.push(box, getNodeBox(node));
    labelTops.set(node.id, box.y - box.height / 2);
  });
  return labelTops;
}
