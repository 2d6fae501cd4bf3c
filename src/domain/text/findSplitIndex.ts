/** From the strongest boundary to the weakest: paragraph, line, sentence, word. */
const SEPARATORS = ['\n\n', '\n', '. ', '。', ' '];

/** Returns the end of the first part of `text`: at most `maxLength`, after the strongest separator in its second half. */
export function findSplitIndex(text: string, maxLength: number): number {
  if (text.length <= maxLength) return text.length;

  const part = text.slice(0, maxLength);
  const separator = SEPARATORS.find(candidate => part.lastIndexOf(candidate) > maxLength / 2);
  if (separator) return part.lastIndexOf(separator) + separator.length;

  const splitsSurrogatePair = (text.codePointAt(maxLength - 1) ?? 0) > 0xffff;
  return splitsSurrogatePair ? maxLength - 1 : maxLength;
}
