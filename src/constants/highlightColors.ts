export interface HighlightColor {
  /** The value of `Highlight.color`. */
  name: string;
  label: string;
  /** PDF pages are white in both colour schemes, so one fill serves both. */
  fill: string;
}

const yellow: HighlightColor = { name: 'yellow', label: 'Yellow', fill: '#FFE066' };

export const highlightColors: HighlightColor[] = [
  yellow,
  { name: 'green', label: 'Green', fill: '#9BE8B6' },
  { name: 'blue', label: 'Blue', fill: '#A8CEFF' },
  { name: 'pink', label: 'Pink', fill: '#FFB3C7' },
];

export function getHighlightColor(name: string): HighlightColor {
  return highlightColors.find(color => color.name === name) ?? yellow;
}
