import { useState, type ReactElement, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../constants/theme';
import type { Graph, GraphNode, Size } from '../../domain/graph/graphTypes';
import { formatCount } from '../../domain/text/formatCount';
import { useGraphLayout, type GraphLayout } from '../../hooks/graph/useGraphLayout';
import { useCreatePage } from '../../hooks/pages/useCreatePage';
import type { GraphFilter } from '../../storage/graph/graphRepository';
import { Banner, EmptyState, IconButton, QueryBoundary } from '../common';
import { IndexingBanner } from '../search/IndexingBanner';
import { GraphCanvas, type GraphCanvasHandle } from './GraphCanvas';
import { GraphSkeleton } from './GraphSkeleton';
import { NodePreviewCard } from './NodePreviewCard';

interface GraphExplorerProps {
  filter: GraphFilter;
  focusPageId?: string;
  onFocusPage(pageId: string): void;
  /** Clears the tag and the focused page. */
  onShowAll(): void;
  canvasRef: RefObject<GraphCanvasHandle | null>;
}

const ZOOM_STEP = 1.6;

function hasHiddenNeighbors({ edges }: Graph, { id, linkCount, similarCount }: GraphNode): boolean {
  return edges.filter(edge => edge.fromPageId === id || edge.toPageId === id).length < linkCount + similarCount;
}

function getHint({ nodes, edges, totalPageCount }: Graph): string {
  if (edges.length === 0) return 'No connections here yet. Type [[ on a page to link it to another.';
  if (nodes.length >= totalPageCount) return 'Tap a page. Dashed lines join similar ones.';
  return `Showing ${nodes.length} of ${formatCount(totalPageCount, 'page')}. Tap one to see more around it.`;
}

/** The graph with its selection and expansions. It must be remounted when `filter` or `focusPageId` changes. */
export function GraphExplorer({
  filter,
  focusPageId,
  onFocusPage,
  onShowAll,
  canvasRef,
}: GraphExplorerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const createPage = useCreatePage();
  const [viewport, setViewport] = useState<Size | null>(null);
  const [selectedId, setSelectedId] = useState(focusPageId ?? null);
  const [expandedPageIds, setExpandedPageIds] = useState<string[]>([]);
  const layoutQuery = useGraphLayout({ ...filter, focusPageId, expandedPageIds });

  function zoomGraph(factor: number): void {
    canvasRef.current?.zoomGraph(factor);
  }

  function selectNode(graph: Graph, node: GraphNode | undefined): void {
    setSelectedId(node?.id ?? null);
    if (node && hasHiddenNeighbors(graph, node)) setExpandedPageIds([...expandedPageIds, node.id]);
  }

  function renderGraph(layout: GraphLayout): ReactElement {
    const { graph } = layout;
    const selectedNode = graph.nodes.find(node => node.id === selectedId);
    if (graph.nodes.length === 0 && (focusPageId || filter.tag !== null)) {
      return (
        <EmptyState
          icon="graph-outline"
          tone="neutral"
          title="Nothing to show here"
          message={focusPageId ? 'This page is in the trash or was deleted.' : `No page has the tag #${filter.tag}.`}
          action={{ label: 'Show all pages', onPress: onShowAll }}
        />
      );
    }
    if (graph.nodes.length === 0) {
      return (
        <EmptyState
          icon="graph-outline"
          title="No pages to show"
          message="The graph joins pages that you link, and pages about similar things."
          action={{ label: 'New page', onPress: createPage }}
        />
      );
    }
    return (
      <>
        {viewport && (
          <GraphCanvas
            key={`${layout.generation} ${viewport.width}`}
            ref={canvasRef}
            layout={layout}
            viewport={viewport}
            selectedId={selectedId}
            onSelect={node => selectNode(graph, node)}
          />
        )}
        <View style={[styles.overlay, { bottom: insets.bottom + spacing.md }]}>
          <View style={styles.zoomButtons}>
            <IconButton icon="plus" label="Zoom in" variant="muted" onPress={() => zoomGraph(ZOOM_STEP)} />
            <IconButton icon="minus" label="Zoom out" variant="muted" onPress={() => zoomGraph(1 / ZOOM_STEP)} />
          </View>
          <IndexingBanner stage="similarity" />
          {selectedNode ? (
            <NodePreviewCard
              key={selectedNode.id}
              node={selectedNode}
              onFocus={selectedNode.id === focusPageId ? undefined : () => onFocusPage(selectedNode.id)}
            />
          ) : (
            <Banner tone="neutral" icon="gesture-tap" message={getHint(graph)} />
          )}
        </View>
      </>
    );
  }

  return (
    // A covered screen can be laid out at zero size, which must not reset the camera.
    <View style={styles.fill} onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setViewport(layout)}>
      <QueryBoundary query={layoutQuery} loadingState={<GraphSkeleton />}>
        {renderGraph}
      </QueryBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: {
    position: 'absolute',
    width: '100%',
    maxWidth: sizes.formColumn,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    pointerEvents: 'box-none',
  },
  zoomButtons: { alignSelf: 'flex-end', marginRight: -6, marginBottom: -spacing.xs },
});
