import { area, line } from 'd3-shape';
import { useId, useMemo, type ReactElement } from 'react';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import { useColors } from '../../../context/ThemeContext';
import { getLineCoordinates, type ChartSize } from '../../../domain/trackers/chartGeometry';
import { getPriceDirection } from '../../../domain/trackers/formatNumbers';
import { directionTones } from '../directionTones';

interface PriceLineProps extends ChartSize {
  values: readonly number[];
  /** Draws a thinner line and no area. */
  isSparkline?: boolean;
  markedIndex?: number | null;
}

const MARKER_RADIUS = 5;

/** A line that is green when it ends above its start, and red when it ends below. */
export function PriceLine({ values, width, height, isSparkline, markedIndex = null }: PriceLineProps): ReactElement {
  const colors = useColors();
  const gradientId = useId();
  const color = colors[directionTones[getPriceDirection(values[0] ?? 0, values.at(-1) ?? 0)]];
  const { coordinates, linePath, areaPath } = useMemo(() => {
    const points = getLineCoordinates(values, { width, height }, isSparkline ? 2 : MARKER_RADIUS + 2);
    return { coordinates: points, linePath: line()(points) ?? '', areaPath: area().y0(height)(points) ?? '' };
  }, [values, width, height, isSparkline]);
  const marker = markedIndex === null ? undefined : coordinates[markedIndex];

  return (
    <Svg width={width} height={height} aria-hidden>
      {!isSparkline && (
        <>
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={color} stopOpacity={0.22} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Path d={areaPath} fill={`url(#${gradientId})`} />
        </>
      )}
      <Path d={linePath} fill="none" stroke={color} strokeWidth={isSparkline ? 1.5 : 2} strokeLinejoin="round" />
      {marker && (
        <>
          <Line x1={marker[0]} x2={marker[0]} y1={0} y2={height} stroke={colors.textSecondary} strokeDasharray="3 3" />
          <Circle
            cx={marker[0]}
            cy={marker[1]}
            r={MARKER_RADIUS}
            fill={color}
            stroke={colors.background}
            strokeWidth={2}
          />
        </>
      )}
    </Svg>
  );
}
