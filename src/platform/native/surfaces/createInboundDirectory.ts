import { once } from 'es-toolkit';
import type { NativeEventEmitter } from 'react-native';
import type { InboundDirectory, SurfacesPlatform } from '../../surfacesPlatform';

/** The adapters that iOS and Android implement separately. */
export type SystemSurfaces = Pick<
  SurfacesPlatform,
  'watchKind' | 'presentLiveStatuses' | 'publishSnapshot' | 'inboundDirectory'
>;

export function createInboundDirectory(emitter: NativeEventEmitter, getPath: () => Promise<string>): InboundDirectory {
  return {
    getPath: once(getPath),
    subscribe(listener) {
      const subscription = emitter.addListener('sheafInboundEventAdded', listener);
      return () => subscription.remove();
    },
  };
}
