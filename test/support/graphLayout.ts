import { sumBy } from 'es-toolkit';
import type { NodePositions, Point } from '../../src/domain/graph/graphTypes';
import { layOutGraph, type LayoutInput } from '../../src/domain/graph/layOutGraph';

type Segment = [start: Point, end: Point];

/** Runs the layout without pausing. */
export function runLayout(input: LayoutInput): NodePositions {
  const steps = layOutGraph(input);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

function getSide([start, end]: Segment, point: Point): number {
  return (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x);
}

function straddlesLine(segment: Segment, line: Segment): boolean {
  return getSide(line, segment[0]) * getSide(line, segment[1]) < 0;
}

/** Edges that only share an end do not cross. */
export function countEdgeCrossings(edges: LayoutInput['edges'], positions: NodePositions): number {
  const segments = edges.map(edge => [positions.get(edge.fromPageId), positions.get(edge.toPageId)] as Segment);
  return sumBy(
    [...segments.entries()],
    ([index, segment]) =>
      segments.slice(0, index).filter(other => straddlesLine(segment, other) && straddlesLine(other, segment)).length,
  );
}
