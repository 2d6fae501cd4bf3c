import { isRightToLeftBlock, isRightToLeftText } from './textDirection';

it.each([
  ['**1. ملاحظات** on energy', true],
  ['שלום', true],
  ['Notes: ملاحظات', false],
  ['机器学习', false],
  ['', false],
])('takes the direction of "%s" from its first letter', (text, isRightToLeft) => {
  expect(isRightToLeftText(text)).toBe(isRightToLeft);
});

it('keeps code left to right', () => {
  expect(isRightToLeftBlock({ type: 'code', content: { text: '// שלום' } })).toBe(false);
});
