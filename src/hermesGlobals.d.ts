/** Hermes implements TextEncoder, but React Native's type definitions omit it. */
declare class TextEncoder {
  encode(text: string): Uint8Array;
}
