export type Point = { x: number; y: number };

/** In clockwise order. */
export const cornerNames = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'] as const;

export type CornerName = (typeof cornerNames)[number];

/** Each coordinate is a fraction of the photo's width or height. */
export type CropCorners = Record<CornerName, Point>;

export const WHOLE_PHOTO_CORNERS: CropCorners = {
  topLeft: { x: 0, y: 0 },
  topRight: { x: 1, y: 0 },
  bottomRight: { x: 1, y: 1 },
  bottomLeft: { x: 0, y: 1 },
};

const MIN_CROSS_PRODUCT = 0.01;

function isClockwiseTurn(start: Point, middle: Point, end: Point): boolean {
  return (middle.x - start.x) * (end.y - middle.y) - (middle.y - start.y) * (end.x - middle.x) >= MIN_CROSS_PRODUCT;
}

/** Perspective correction needs a convex quadrilateral that is neither mirrored nor nearly flat. */
export function isValidCrop({ topLeft, topRight, bottomRight, bottomLeft }: CropCorners): boolean {
  return (
    isClockwiseTurn(topLeft, topRight, bottomRight) &&
    isClockwiseTurn(topRight, bottomRight, bottomLeft) &&
    isClockwiseTurn(bottomRight, bottomLeft, topLeft) &&
    isClockwiseTurn(bottomLeft, topLeft, topRight)
  );
}
