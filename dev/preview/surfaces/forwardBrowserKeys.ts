function getKeyName({ key, code, ctrlKey, metaKey, shiftKey }: KeyboardEvent): string {
  // With Shift held, `key` is the digit's symbol.
  const name = code.startsWith('Digit') ? code.slice('Digit'.length) : key.replace('Arrow', '').toLowerCase();
  return `${ctrlKey || metaKey ? 'mod+' : ''}${shiftKey ? 'shift+' : ''}${name}`;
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
