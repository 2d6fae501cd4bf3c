import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { useColors } from '../../context/ThemeContext';

const NODES = [
  { cx: 0, cy: 0, r: 22 },
  { cx: -90, cy: -80, r: 14 },
  { cx: 80, cy: -100, r: 12 },
  { cx: 110, cy: 50, r: 15 },
  { cx: 10, cy: 120, r: 11 },
  { cx: -105, cy: 65, r: 13 },
];

export function GraphSkeleton(): ReactElement {
  const { border } = useColors();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.frame}>
      <Svg width={280} height={280} viewBox="-140 -140 280 280">
        {NODES.map(({ cx, cy }) => (
          <Line key={cx} x1={0} y1={0} x2={cx} y2={cy} stroke={border} strokeWidth={2} />
        ))}
        {NODES.map(node => (
          <Circle key={node.cx} {...node} fill={border} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
