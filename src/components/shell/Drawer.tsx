import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureDetector, GestureHandlerRootView, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { BACKDROP_OPACITY, MOTION_DURATION_MS, radius, sizes } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { useObservable } from '../../hooks/core/useObservable';
import { closeDrawer, drawerState } from '../../navigation/navigator';
import { restoreKeyboard } from '../common/restoreKeyboard';

const DRAWER_WIDTH = sizes.drawer;
const CLOSING_VELOCITY = -500;
const TIMING = { duration: MOTION_DURATION_MS };

/** A modal, so that it holds the screen reader's focus and receives Android's back button. */
export function Drawer({ children }: { children: ReactNode }): ReactElement | null {
  const isOpen = useObservable(drawerState, state => state.isOpen);
  const [isMounted, setIsMounted] = useState(false);
  if (isOpen && !isMounted) setIsMounted(true);
  useEffect(() => closeDrawer, []);

  if (!isMounted) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label="Menu"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={closeDrawer}
    >
      <DrawerPanel isOpen={isOpen} setIsMounted={setIsMounted}>
        {children}
      </DrawerPanel>
    </Modal>
  );
}

interface DrawerPanelProps {
  isOpen: boolean;
  setIsMounted(isMounted: boolean): void;
  children: ReactNode;
}

function DrawerPanel({ isOpen, setIsMounted, children }: DrawerPanelProps): ReactElement {
  const styles = useStyles();
  const openFraction = useSharedValue(0);

  useEffect(() => {
    openFraction.value = withTiming(isOpen ? 1 : 0, TIMING, isFinished => {
      if (isFinished && !isOpen) scheduleOnRN(setIsMounted, false);
    });
  }, [isOpen, openFraction, setIsMounted]);
  useEffect(() => restoreKeyboard, []);

  const swipeGesture = usePanGesture({
    enabled: isOpen,
    activeOffsetX: -12,
    failOffsetY: [-12, 12],
    onUpdate: ({ translationX }) => {
      'worklet';
      openFraction.value = Math.min(1, 1 + translationX / DRAWER_WIDTH);
    },
    onDeactivate: ({ velocityX }) => {
      'worklet';
      if (openFraction.value < 0.6 || velocityX < CLOSING_VELOCITY) scheduleOnRN(closeDrawer);
      else openFraction.value = withTiming(1, TIMING);
    },
  });

  const backdropStyle = useAnimatedStyle(() => ({ opacity: openFraction.value * BACKDROP_OPACITY }));
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateX: (openFraction.value - 1) * DRAWER_WIDTH }] }));

  return (
    <GestureHandlerRootView>
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]}>
        <Pressable role="button" aria-label="Close menu" onPress={closeDrawer} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <GestureDetector gesture={swipeGesture}>
        <Animated.View style={[styles.panel, panelStyle]}>{children}</Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles(colors => ({
  backdrop: { backgroundColor: colors.black },
  panel: {
    flex: 1,
    width: DRAWER_WIDTH,
    maxWidth: '85%',
    borderTopRightRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
}));
