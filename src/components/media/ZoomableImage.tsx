import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '../../constants/theme';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

/** The offsets move the image's centre from the frame's centre. */
type Zoom = { scale: number; offsetX: number; offsetY: number };

/** Fills its parent. Pinch or double-tap zooms around the touch, and a drag pans. */
export function ZoomableImage({ uri, label }: { uri: string; label: string }): ReactElement {
  const [{ width, height }, setFrame] = useState({ width: 0, height: 0 });
  const zoom = useSharedValue<Zoom>({ scale: 1, offsetX: 0, offsetY: 0 });

  const clampZoom = (scale: number, offsetX: number, offsetY: number): Zoom => {
    'worklet';
    const maxX = (width * (scale - 1)) / 2;
    const maxY = (height * (scale - 1)) / 2;
    return { scale, offsetX: clamp(offsetX, -maxX, maxX), offsetY: clamp(offsetY, -maxY, maxY) };
  };

  const getZoomAround = (scale: number, x: number, y: number): Zoom => {
    'worklet';
    const ratio = scale / zoom.value.scale;
    const offsetX = (x - width / 2) * (1 - ratio) + zoom.value.offsetX * ratio;
    const offsetY = (y - height / 2) * (1 - ratio) + zoom.value.offsetY * ratio;
    return clampZoom(scale, offsetX, offsetY);
  };

  const pinchGesture = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      zoom.value = getZoomAround(clamp(zoom.value.scale * scaleChange, 1, MAX_SCALE), focalX, focalY);
    },
  });
  const panGesture = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      zoom.value = clampZoom(zoom.value.scale, zoom.value.offsetX + changeX, zoom.value.offsetY + changeY);
    },
  });
  const doubleTapGesture = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: ({ x, y }) => {
      'worklet';
      const scale = zoom.value.scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      zoom.value = withTiming(getZoomAround(scale, x, y), { duration: MOTION_DURATION_MS });
    },
  });
  const gesture = useSimultaneousGestures(pinchGesture, panGesture, doubleTapGesture);

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: zoom.value.offsetX }, { translateY: zoom.value.offsetY }, { scale: zoom.value.scale }],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View onLayout={event => setFrame(event.nativeEvent.layout)} style={styles.frame}>
        <Animated.View style={[styles.fill, zoomStyle]}>
          <Image
            accessible
            aria-label={label}
            source={{ uri }}
            resizeMode="contain"
            resizeMethod="scale"
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
});
