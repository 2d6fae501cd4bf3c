const textEncoder = new TextEncoder();

/** Returns the length of `text` in UTF-8 bytes. */
export function getByteLength(text: string): number {
  return textEncoder.encode(text).length;
}
