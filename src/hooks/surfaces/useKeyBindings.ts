import { useEffect, useRef } from 'react';
import { usePlatform } from '../../context/ServicesContext';
import { addKeyScope } from '../../services/surfaces/keyBindings';

/** Runs `handlers[key]` for each hardware key press while `isEnabled`. See `HardwareKeyboard` for key names. */
export function useKeyBindings(handlers: Record<string, () => void>, isEnabled: boolean = true): void {
  const { keyboard } = usePlatform();
  const handlersRef = useRef(handlers);
  const keyList = isEnabled ? Object.keys(handlers).join(' ') : '';

  useEffect(() => {
    handlersRef.current = handlers;
  });
  useEffect(() => {
    if (keyList === '') return undefined;
    return addKeyScope(keyboard, { keys: keyList.split(' '), handleKey: key => handlersRef.current[key]?.() });
  }, [keyboard, keyList]);
}
