import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import type { ChartSize } from '../../../domain/trackers/chartGeometry';
import { PriceLine } from './PriceLine';

interface ScrubbableChartProps extends ChartSize {
  values: readonly number[];
  scrubbedIndex: number | null;
  /** What a screen reader says for the current point. */
  valueText: string;
  /** Receives null when the touch ends. */
  onScrub(index: number | null): void;
}

const ACCESSIBILITY_STEP_COUNT = 20;

export function ScrubbableChart({
  values,
  scrubbedIndex,
  valueText,
  onScrub,
  ...size
}: ScrubbableChartProps): ReactElement {
  const lastIndex = values.length - 1;
  const currentIndex = scrubbedIndex ?? lastIndex;
  const accessibilityStep = Math.ceil(lastIndex / ACCESSIBILITY_STEP_COUNT);
  const scrubToIndex = (index: number): void => onScrub(clamp(Math.round(index), 0, lastIndex));
  const scrubToTouch = ({ x }: { x: number }): void => scrubToIndex((x / size.width) * lastIndex);

  // A vertical drag fails the gesture, and scrolls the screen.
  const gesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-4, 4],
    failOffsetY: [-12, 12],
    onBegin: scrubToTouch,
    onUpdate: scrubToTouch,
    onFinalize: () => onScrub(null),
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        // iOS gives `role="slider"` no adjustable trait.
        accessibilityRole="adjustable"
        aria-label="Price chart"
        aria-valuemin={0}
        aria-valuemax={lastIndex}
        aria-valuenow={currentIndex}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          scrubToIndex(currentIndex + (nativeEvent.actionName === 'increment' ? accessibilityStep : -accessibilityStep))
        }
      >
        <PriceLine values={values} markedIndex={scrubbedIndex} {...size} />
      </View>
    </GestureDetector>
  );
}
