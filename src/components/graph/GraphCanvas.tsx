import { useImperativeHandle, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import type { GraphNode, Size } from '../../domain/graph/graphTypes';
import { findNodeAt, fitCamera, isInViewport, projectNodes } from '../../domain/graph/graphViewport';
import { useGraphCamera } from '../../hooks/graph/useGraphCamera';
import type { GraphLayout } from '../../hooks/graph/useGraphLayout';
import { GraphLabels } from './GraphLabels';
import { GraphScene } from './GraphScene';

const PREVIEW_CARD_HEIGHT = 190;

export interface GraphCanvasHandle {
  fitGraph(): void;
  zoomGraph(factor: number): void;
}

interface GraphCanvasProps {
  layout: GraphLayout;
  viewport: Size;
  selectedId: string | null;
  /** Receives undefined for a tap on the background. */
  onSelect(node: GraphNode | undefined): void;
  ref: Ref<GraphCanvasHandle>;
}

export function GraphCanvas({ layout, viewport, selectedId, onSelect, ref }: GraphCanvasProps): ReactElement {
  const { graph, positions } = layout;
  const fittedCamera = fitCamera(positions, viewport, Math.min(PREVIEW_CARD_HEIGHT, viewport.height / 3));
  const camera = useGraphCamera(fittedCamera, viewport, point => onSelect(findNodeAt(nodes, point)));
  const nodes = projectNodes(graph.nodes, positions, { camera: camera.restingCamera, viewport });
  useImperativeHandle(ref, () => ({ fitGraph: () => camera.moveCamera(fittedCamera), zoomGraph: camera.zoomCamera }));

  return (
    <GestureDetector gesture={camera.gesture}>
      <View collapsable={false} style={styles.frame}>
        <Animated.View style={[StyleSheet.absoluteFill, camera.liveStyle]}>
          <View style={[StyleSheet.absoluteFill, camera.inverseStyle]}>
            <GraphScene nodes={nodes} edges={graph.edges} selectedId={selectedId} viewport={viewport} />
            <GraphLabels
              nodes={nodes.filter(node => isInViewport(node, viewport))}
              selectedId={selectedId}
              onActivate={onSelect}
            />
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
});
