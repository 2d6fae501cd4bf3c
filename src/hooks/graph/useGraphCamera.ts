import { useState } from 'react';
import type { ViewStyle } from 'react-native';
import { usePanGesture, usePinchGesture, useSimultaneousGestures, useTapGesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION_DURATION_MS } from '../../constants/theme';
import type { Point, Size } from '../../domain/graph/graphTypes';
import type { Camera } from '../../domain/graph/graphViewport';

const MIN_SCALE = 0.1;
const MAX_SCALE = 12;
const MAX_TAP_DISTANCE = 10;

interface GraphCamera {
  /** The camera at the end of the last gesture. The scene is drawn for it. */
  restingCamera: Camera;
  /** Applies the live camera on the UI thread. */
  liveStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  /** Undoes `restingCamera`. Nested inside `liveStyle`, it changes in the same commit as the scene, so nothing jumps. */
  inverseStyle: ViewStyle;
  gesture: ReturnType<typeof useSimultaneousGestures>;
  moveCamera(camera: Camera): void;
  zoomCamera(factor: number): void;
}

/** `focus` is relative to the viewport's centre, and stays in place. */
function zoomAround({ x, y, scale }: Camera, factor: number, focus: Point): Camera {
  'worklet';
  const ratio = clamp(scale * factor, MIN_SCALE, MAX_SCALE) / scale;
  return { x: x * ratio + focus.x * (1 - ratio), y: y * ratio + focus.y * (1 - ratio), scale: scale * ratio };
}

export function useGraphCamera(
  initialCamera: Camera,
  { width, height }: Size,
  onTap: (point: Point) => void,
): GraphCamera {
  const [restingCamera, setRestingCamera] = useState(initialCamera);
  const camera = useSharedValue({ ...initialCamera });

  const commitCamera = (): void => {
    'worklet';
    scheduleOnRN(setRestingCamera, { ...camera.value });
  };
  const panGesture = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const { x, y, scale } = camera.value;
      camera.value = { x: x + changeX, y: y + changeY, scale };
    },
    onDeactivate: commitCamera,
  });
  const pinchGesture = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      camera.value = zoomAround(camera.value, scaleChange, { x: focalX - width / 2, y: focalY - height / 2 });
    },
    onDeactivate: commitCamera,
  });
  const tapGesture = useTapGesture({
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      'worklet';
      scheduleOnRN(onTap, { x, y });
    },
  });

  function moveCamera(targetCamera: Camera): void {
    setRestingCamera(targetCamera);
    camera.value = withTiming(targetCamera, { duration: MOTION_DURATION_MS });
  }

  return {
    restingCamera,
    gesture: useSimultaneousGestures(panGesture, pinchGesture, tapGesture),
    liveStyle: useAnimatedStyle<ViewStyle>(() => ({
      transform: [{ translateX: camera.value.x }, { translateY: camera.value.y }, { scale: camera.value.scale }],
    })),
    inverseStyle: {
      transform: [
        { scale: 1 / restingCamera.scale },
        { translateX: -restingCamera.x },
        { translateY: -restingCamera.y },
      ],
    },
    moveCamera,
    zoomCamera: factor => moveCamera(zoomAround(restingCamera, factor, { x: 0, y: 0 })),
  };
}
