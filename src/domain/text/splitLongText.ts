/** A UTF-16 code unit takes at most 6 bytes of JSON, so a part of this length is within the block content limit. */
const MAX_PART_LENGTH = 40_000;

/** Splits `text` into parts that each fit one block, after a space where there is one. The parts concatenate to `text`. */
export function splitLongText(text: string): string[] {
  const parts: string[] = [];
  let remainder = text;
  while (remainder.length > MAX_PART_LENGTH) {
    const spaceIndex = remainder.lastIndexOf(' ', MAX_PART_LENGTH - 1);
    const splitsSurrogatePair = (remainder.codePointAt(MAX_PART_LENGTH - 1) ?? 0) > 0xffff;
    const endIndex = spaceIndex > 0 ? spaceIndex + 1 : MAX_PART_LENGTH - Number(splitsSurrogatePair);
    parts.push(remainder.slice(0, endIndex));
    remainder = remainder.slice(endIndex);
  }
  return [...parts, remainder];
}
