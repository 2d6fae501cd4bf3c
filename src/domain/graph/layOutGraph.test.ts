import { range } from 'es-toolkit';
import { countEdgeCrossings, runLayout } from '../../../test/support/graphLayout';
import type { GraphNode } from './graphTypes';
import { findNodeAt, fitCamera, isInViewport, positionLabels, projectNodes } from './graphViewport';

const nodeIds = range(30).map(String);
const ringEdges = range(30).map(index => ({ fromPageId: String(index), toPageId: String((index + 7) % 30) }));
const viewport = { width: 390, height: 700 };

function buildNode(id: string): GraphNode {
  return { id, title: `Page ${id}`, icon: null, isDatabase: false, linkCount: 0, similarCount: 0 };
}

describe('layOutGraph', () => {
  it('lays out a ring without crossings', () => {
    expect(countEdgeCrossings(ringEdges, runLayout({ nodeIds, edges: ringEdges }))).toBe(0);
  });

  it('gives the same positions for the same graph', () => {
    expect(runLayout({ nodeIds, edges: ringEdges })).toEqual(runLayout({ nodeIds, edges: ringEdges }));
  });

  it('keeps the expanded node in place', () => {
    const previousPositions = runLayout({ nodeIds, edges: ringEdges });
    const edges = [...ringEdges, { fromPageId: '3', toPageId: 'new' }];

    const positions = runLayout({ nodeIds: [...nodeIds, 'new'], edges, previousPositions, pinnedId: '3' });

    expect(positions.get('3')).toEqual(previousPositions.get('3'));
  });
});

describe('the viewport', () => {
  const closeNodes = [
    { ...buildNode('large'), x: 100, y: 100, radius: 12 },
    { ...buildNode('small'), x: 120, y: 104, radius: 4 },
  ];

  it.each([1, 2, 30])('fits %i unconnected nodes', nodeCount => {
    const shownIds = nodeIds.slice(0, nodeCount);
    const positions = runLayout({ nodeIds: shownIds, edges: [] });

    const nodes = projectNodes(shownIds.map(buildNode), positions, {
      camera: fitCamera(positions, viewport, 190),
      viewport,
    });

    expect(nodes.filter(node => isInViewport(node, viewport))).toHaveLength(nodeCount);
  });

  it('resolves a tap to the nearest node', () => {
    expect(findNodeAt(closeNodes, { x: 114, y: 100 })?.id).toBe('small');
  });

  it('puts a label above its node when the space below is taken', () => {
    expect(positionLabels(closeNodes, 'small').get('large')).toBeLessThan(100);
  });

  it('omits a label that would cover a larger node or its label', () => {
    expect([...positionLabels(closeNodes, null).keys()]).toEqual(['large']);
  });
});
