import { memoize, uniq } from 'es-toolkit';
import type { HardwareKeyboard } from '../../platform/surfacesPlatform';

interface KeyScope {
  keys: string[];
  handleKey(key: string): void;
}

const getScopes = memoize((keyboard: HardwareKeyboard): KeyScope[] => {
  const scopes: KeyScope[] = [];
  keyboard.subscribe(key => scopes.find(scope => scope.keys.includes(key))?.handleKey(key));
  return scopes;
});

/** Captures `scope.keys` until the returned function is called. The newest scope that lists a key receives it. */
export function addKeyScope(keyboard: HardwareKeyboard, scope: KeyScope): () => void {
  const scopes = getScopes(keyboard);
  const captureKeys = (): void => keyboard.setCapturedKeys(uniq(scopes.flatMap(({ keys }) => keys)));
  scopes.unshift(scope);
  captureKeys();
  return () => {
    scopes.splice(scopes.indexOf(scope), 1);
    captureKeys();
  };
}
