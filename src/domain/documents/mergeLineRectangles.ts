import type { PageRectangle } from './pdfProtocol';

/** A fraction of the page width. It is wider than a space and narrower than a column gutter. */
const MAX_WORD_GAP = 0.02;

function areAdjacentOnLine(first: PageRectangle, second: PageRectangle): boolean {
  const union = getUnion(first, second);
  const verticalOverlap = first.height + second.height - union.height;
  const horizontalGap = union.width - first.width - second.width;
  return verticalOverlap > Math.min(first.height, second.height) / 2 && horizontalGap < MAX_WORD_GAP;
}

function getUnion(first: PageRectangle, second: PageRectangle): PageRectangle {
  const left = Math.min(first.left, second.left);
  const top = Math.min(first.top, second.top);
  const right = Math.max(first.left + first.width, second.left + second.width);
  const bottom = Math.max(first.top + first.height, second.top + second.height);
  return { left, top, width: right - left, height: bottom - top };
}

/** Joins the rectangles of consecutive text runs into one for each line. */
export function mergeLineRectangles(rectangles: readonly PageRectangle[]): PageRectangle[] {
  const lines: PageRectangle[] = [];
  for (const rectangle of rectangles) {
    const line = lines.at(-1);
    if (line && areAdjacentOnLine(line, rectangle)) lines[lines.length - 1] = getUnion(line, rectangle);
    else lines.push(rectangle);
  }
  return lines;
}
