import type { StackNavigationOptions } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';
import { useLayout } from '../hooks/core/useLayout';

export function useStackOptions(): StackNavigationOptions {
  const isMotionReduced = useReducedMotion();
  const { hasThreePanes } = useLayout();
  return {
    headerShown: false,
    cardStyle: { flex: 1 },
    ...((isMotionReduced || hasThreePanes) && { animation: 'none' }),
  };
}
