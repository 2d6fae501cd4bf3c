import { keyBy } from 'es-toolkit';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { getPageIcon } from '../../constants/icons';
import { useColors } from '../../context/ThemeContext';
import type { GraphEdge, Size } from '../../domain/graph/graphTypes';
import { HALO_WIDTH, isInViewport, type ProjectedNode } from '../../domain/graph/graphViewport';

/** The scene extends this far beyond the viewport, so that a pan reveals drawn content. */
const OVERSCAN = 180;

interface GraphSceneProps {
  nodes: readonly ProjectedNode[];
  edges: readonly GraphEdge[];
  selectedId: string | null;
  viewport: Size;
}

/** Wiki links are solid. Semantic links are dashed, and heavier the more similar their pages are. */
export function GraphScene({ nodes, edges, selectedId, viewport }: GraphSceneProps): ReactElement {
  const colors = useColors();
  const nodesById = keyBy(nodes, node => node.id);
  const width = viewport.width + 2 * OVERSCAN;
  const height = viewport.height + 2 * OVERSCAN;

  function renderEdge({ fromPageId, toPageId, kind, weight }: GraphEdge): ReactElement {
    const [from, to] = [nodesById[fromPageId], nodesById[toPageId]];
    const isSelected = fromPageId === selectedId || toPageId === selectedId;
    return (
      <Line
        key={fromPageId + toPageId}
        x1={from?.x}
        y1={from?.y}
        x2={to?.x}
        y2={to?.y}
        stroke={isSelected ? colors.primary : colors.textSecondary}
        strokeOpacity={isSelected ? 1 : 0.55}
        strokeWidth={kind === 'wiki' ? 1.2 : 2.6 * weight * weight}
        strokeDasharray={kind === 'semantic' ? '3 4' : undefined}
      />
    );
  }

  function renderNode(node: ProjectedNode): ReactElement {
    const { id, x, y, radius } = node;
    const { tone } = getPageIcon(node);
    const outline = id === selectedId ? colors[tone] : 'none';
    return (
      <Fragment key={id}>
        <Circle cx={x} cy={y} r={radius + HALO_WIDTH} fill={colors[`${tone}Tint`]} stroke={outline} strokeWidth={1.5} />
        <Circle cx={x} cy={y} r={radius} fill={colors[tone]} />
      </Fragment>
    );
  }

  return (
    <Svg
      aria-hidden
      width={width}
      height={height}
      viewBox={`${-OVERSCAN} ${-OVERSCAN} ${width} ${height}`}
      style={styles.scene}
    >
      {edges.map(renderEdge)}
      {nodes.filter(node => isInViewport(node, viewport, OVERSCAN)).map(renderNode)}
    </Svg>
  );
}

const styles = StyleSheet.create({
  scene: { position: 'absolute', left: -OVERSCAN, top: -OVERSCAN },
});
