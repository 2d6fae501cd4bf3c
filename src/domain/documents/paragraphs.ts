/** A line of a PDF page. `baseline` grows upwards, in the unit of `fontSize`. */
export interface TextLine {
  text: string;
  baseline: number;
  fontSize: number;
}

const HYPHENATED_BREAK = /([a-zà-ÿ])[-\u00ad]\n(?=[a-zà-ÿ])/g;
const BREAK_AFTER_HYPHEN = /(\w-)\n/g;
const UNSPACED_SCRIPT_BREAK = /([\u3000-\u9fff\uff00-\uffef])\n(?=[\u3000-\u9fff\uff00-\uffef])/g;
const PARAGRAPH_GAP_RATIO = 1.3;
const MAX_LINE_HEIGHT_RATIO = 2.5;
const FONT_SIZE_TOLERANCE = 0.15;

/** Undoes the line wrapping of printed text. */
export function unwrapLines(text: string): string {
  const lines = text.split('\n').map(line => line.trim());
  return lines
    .filter(Boolean)
    .join('\n')
    .replace(HYPHENATED_BREAK, '$1')
    .replace(BREAK_AFTER_HYPHEN, '$1')
    .replace(UNSPACED_SCRIPT_BREAK, '$1')
    .replace(/\s+/g, ' ');
}

/** Splits `text` at blank lines. */
export function splitParagraphs(text: string): string[] {
  return text
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim())
    .filter(Boolean);
}

/** Returns the lower median of the distances between consecutive lines. */
function getUsualLineGap(lines: readonly TextLine[]): number {
  const gaps = lines
    .map((line, index) => (lines[index - 1]?.baseline ?? -Infinity) - line.baseline)
    .filter(gap => gap > 0)
    .sort((left, right) => left - right);
  return gaps[Math.floor((gaps.length - 1) / 2)] ?? 0;
}

/** Starts a paragraph after a wide gap and at a change of font size. A paragraph continues into the next column. */
export function groupParagraphs(lines: readonly TextLine[]): string[] {
  const maxGap = getUsualLineGap(lines) * PARAGRAPH_GAP_RATIO;
  const separatedLines = lines.map(({ text, baseline, fontSize }, index) => {
    const previous = lines[index - 1];
    const continuesParagraph =
      previous !== undefined &&
      previous.baseline - baseline <= Math.min(maxGap, fontSize * MAX_LINE_HEIGHT_RATIO) &&
      Math.abs(previous.fontSize - fontSize) <= fontSize * FONT_SIZE_TOLERANCE;
    return continuesParagraph ? text : `\n${text}`;
  });
  return splitParagraphs(separatedLines.join('\n')).map(unwrapLines);
}
