import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { AppLifecycle } from './device';

export function createAppLifecycle(): AppLifecycle {
  const lifecycle = createStore(() => ({ isForeground: AppState.currentState === 'active' }));
  AppState.addEventListener('change', state => lifecycle.setState({ isForeground: state === 'active' }));
  return lifecycle;
}
