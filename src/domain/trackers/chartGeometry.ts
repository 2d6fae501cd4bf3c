export interface ChartSize {
  width: number;
  height: number;
}

/** Spreads `values` evenly across the width, and scales them to the height less `inset` at the top and bottom. */
export function getLineCoordinates(
  values: readonly number[],
  { width, height }: ChartSize,
  inset: number,
): [x: number, y: number][] {
  const minimum = Math.min(...values);
  const spread = Math.max(...values) - minimum;
  return values.map((value, index) => [
    (index / Math.max(1, values.length - 1)) * width,
    height - inset - (spread === 0 ? 0.5 : (value - minimum) / spread) * (height - 2 * inset),
  ]);
}
