import type { CorePlatform } from '../../platform/corePlatform';

type AvailabilitySources = Pick<CorePlatform, 'network' | 'lifecycle'>;

export function isOnlineInForeground({ network, lifecycle }: AvailabilitySources): boolean {
  return network.getState().isConnected && lifecycle.getState().isForeground;
}

/** Calls `listener` when the app gains or loses the network or the foreground. Returns a function that unsubscribes. */
export function subscribeToAvailability(
  { network, lifecycle }: AvailabilitySources,
  listener: (isGained: boolean) => void,
): () => void {
  const unsubscribeFromNetwork = network.subscribe(({ isConnected }, previous) => {
    if (isConnected !== previous.isConnected) listener(isConnected);
  });
  const unsubscribeFromLifecycle = lifecycle.subscribe(({ isForeground }, previous) => {
    if (isForeground !== previous.isForeground) listener(isForeground);
  });
  return () => {
    unsubscribeFromNetwork();
    unsubscribeFromLifecycle();
  };
}
