function getKeyName({ key, ctrlKey, metaKey, shiftKey }: KeyboardEvent): string {
  const modifiers = `${ctrlKey || metaKey ? 'command' : 'none'}${shiftKey ? 'Shift' : ''}`;
  return `${modifiers} ${key.length === 1 ? key.toLowerCase() : key}`;
}

/** `pressKey` returns whether the app captured the key, which the browser then does not handle. */
export function forwardBrowserKeys(pressKey: (key: string) => boolean): void {
  function handleKeyDown(event: KeyboardEvent): void {
    if (event.altKey || event.isComposing || !pressKey(getKeyName(event))) return;
    event.preventDefault();
    event.stopPropagation();
  }
  window.addEventListener('keydown', handleKeyDown, { capture: true });
}
