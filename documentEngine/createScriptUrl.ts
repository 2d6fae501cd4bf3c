/** A page at a file:// address can start a worker only from a blob URL. */
export function createScriptUrl(source: string): string {
  return URL.createObjectURL(new Blob([source], { type: 'text/javascript' }));
}
