import type { ReactElement } from 'react';
import Svg, { Line, Rect } from 'react-native-svg';
import { useColors } from '../../../context/ThemeContext';
import type { ChartSize } from '../../../domain/trackers/chartGeometry';
import { getDirection } from '../../../domain/trackers/formatNumbers';
import type { SentimentDay } from '../../../domain/trackers/marketTypes';
import { directionTones } from '../directionTones';

const BAR_WIDTH_FRACTION = 0.72;
/** Keeps a neutral day visible, so that it differs from a day without news. */
const MIN_BAR_HEIGHT = 2;
const MIN_SCALE_SCORE = 0.25;

/** One bar a day, above or below the zero line. A day without news has no bar. */
export function SentimentBars({ days, width, height }: ChartSize & { days: readonly SentimentDay[] }): ReactElement {
  const colors = useColors();
  const scores = days.map(day => day.score ?? 0);
  const topScore = Math.max(MIN_SCALE_SCORE, ...scores);
  const pointsPerScore = height / (topScore - Math.min(-MIN_SCALE_SCORE, ...scores));
  const zeroY = topScore * pointsPerScore;
  const barPitch = width / days.length;

  return (
    <Svg width={width} height={height} aria-hidden>
      <Line x1={0} x2={width} y1={zeroY} y2={zeroY} stroke={colors.border} />
      {days.map(({ date, score }, index) => {
        if (score === null) return null;
        const barHeight = Math.max(MIN_BAR_HEIGHT, Math.abs(score) * pointsPerScore);
        return (
          <Rect
            key={date}
            x={index * barPitch}
            y={score < 0 ? zeroY : zeroY - barHeight}
            width={barPitch * BAR_WIDTH_FRACTION}
            height={barHeight}
            rx={1.5}
            fill={colors[directionTones[getDirection(score)]]}
          />
        );
      })}
    </Svg>
  );
}
