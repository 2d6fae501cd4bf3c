import { usePlatform } from '../../context/ServicesContext';
import { useObservable } from './useObservable';

export function useIsConnected(): boolean {
  return useObservable(usePlatform().network, state => state.isConnected);
}
