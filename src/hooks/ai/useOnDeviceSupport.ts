import { usePlatform } from '../../context/ServicesContext';
import type { OnDeviceSupport } from '../../platform/aiPlatform';
import { useObservable } from '../core/useObservable';

export function useOnDeviceSupport(): OnDeviceSupport & { canTranscribe: boolean } {
  const { lifecycle, onDeviceModel, speechRecognizer } = usePlatform();
  // Renders again on return from the system settings, where the user can turn the system's model on.
  useObservable(lifecycle, ({ isForeground }) => isForeground);
  return { ...onDeviceModel.getSupport(), canTranscribe: speechRecognizer.isAvailable() };
}
