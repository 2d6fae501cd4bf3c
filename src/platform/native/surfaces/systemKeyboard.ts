import { NativeEventEmitter, Platform, TurboModuleRegistry, type NativeModule, type TurboModule } from 'react-native';
import type { HardwareKeyboard } from '../../surfacesPlatform';

interface KeyboardModule extends TurboModule, NativeModule {
  setCapturedKeys(keys: string[]): void;
}

const keyboardModule = TurboModuleRegistry.getEnforcing<KeyboardModule>('SheafKeyboard');

export const systemKeyboard: HardwareKeyboard = {
  modifierLabel: Platform.OS === 'ios' ? '⌘' : 'Ctrl',
  setCapturedKeys: keys => keyboardModule.setCapturedKeys(keys),
  subscribe(listener) {
    const subscription = new NativeEventEmitter(keyboardModule).addListener('sheafKeyPressed', listener);
    return () => subscription.remove();
  },
};
