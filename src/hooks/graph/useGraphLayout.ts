import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import type { Graph, NodePositions } from '../../domain/graph/graphTypes';
import { computeLayout } from '../../services/graph/computeLayout';
import { readGraph, type GraphRequest } from '../../services/graph/readGraph';
import { useIndexQuery } from '../search/useIndexQuery';

export interface GraphLayout {
  graph: Graph;
  positions: NodePositions;
  /** Incremented when the graph is laid out from scratch, which makes the current camera meaningless. */
  generation: number;
}

function describeTopology({ nodes, edges }: Graph): string {
  return [...nodes.map(node => node.id), ...edges.map(edge => edge.fromPageId + edge.toPageId)].sort().join();
}

/** Reads the graph and lays it out. An expansion extends the previous layout instead of replacing it. */
export function useGraphLayout(request: GraphRequest): UseQueryResult<GraphLayout> {
  const previousLayoutRef = useRef<GraphLayout>(undefined);
  const layoutQuery = useIndexQuery<GraphLayout>({
    stage: 'similarity',
    queryKey: ['graph', request],
    async read(workspace, signal) {
      const graph = await readGraph(workspace, request);
      const previousLayout = previousLayoutRef.current;
      if (previousLayout && describeTopology(previousLayout.graph) === describeTopology(graph)) {
        return { ...previousLayout, graph };
      }
      const pinnedId = request.expandedPageIds.at(-1);
      const previousPositions = pinnedId ? previousLayout?.positions : undefined;
      const nodeIds = graph.nodes.map(node => node.id);
      const positions = await computeLayout({ nodeIds, edges: graph.edges, previousPositions, pinnedId }, signal);
      return { graph, positions, generation: (previousLayout?.generation ?? 0) + (previousPositions ? 0 : 1) };
    },
  });
  useEffect(() => {
    previousLayoutRef.current = layoutQuery.data;
  });
  return layoutQuery;
}
