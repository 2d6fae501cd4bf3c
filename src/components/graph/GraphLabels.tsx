import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { LABEL_SIZE, positionLabels, type ProjectedNode } from '../../domain/graph/graphViewport';
import { getPageTitle } from '../../domain/pages/pageText';
import { AppText } from '../common';

interface GraphLabelsProps {
  nodes: readonly ProjectedNode[];
  selectedId: string | null;
  onActivate(node: ProjectedNode): void;
}

/** Titles for the nodes that have room for one, and a screen reader target for every node. */
export function GraphLabels({ nodes, selectedId, onActivate }: GraphLabelsProps): ReactElement[] {
  const styles = useStyles();
  const labelTops = positionLabels(nodes, selectedId);
  return nodes.map(node => (
    <Fragment key={node.id}>
      {labelTops.has(node.id) && (
        <View
          aria-hidden
          style={[styles.labelFrame, { left: node.x - LABEL_SIZE.width / 2, top: labelTops.get(node.id) }]}
        >
          <AppText
            variant="badge"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            selectable={false}
            style={styles.label}
          >
            {getPageTitle(node)}
          </AppText>
        </View>
      )}
      <View
        accessible
        role="button"
        aria-label={getPageTitle(node)}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={() => onActivate(node)}
        style={[styles.target, { left: node.x - node.radius, top: node.y - node.radius, padding: node.radius }]}
      />
    </Fragment>
  ));
}

const useStyles = createThemedStyles(colors => ({
  target: { position: 'absolute' },
  labelFrame: { position: 'absolute', width: LABEL_SIZE.width, alignItems: 'center', pointerEvents: 'none' },
  label: {
    maxWidth: '100%',
    overflow: 'hidden',
    paddingHorizontal: spacing.xs / 2,
    borderRadius: radius.badge,
    backgroundColor: colors.background,
    opacity: 0.9,
  },
}));
