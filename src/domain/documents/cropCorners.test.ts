import { isValidCrop, WHOLE_PHOTO_CORNERS } from './cropCorners';

it('accepts a page in perspective', () => {
  expect(isValidCrop({ ...WHOLE_PHOTO_CORNERS, topLeft: { x: 0.3, y: 0.1 } })).toBe(true);
});

it('refuses a corner that is dragged past the diagonal', () => {
  expect(isValidCrop({ ...WHOLE_PHOTO_CORNERS, topLeft: { x: 0.7, y: 0.7 } })).toBe(false);
});
