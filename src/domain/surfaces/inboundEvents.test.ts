import { findSharedUrl } from './inboundEvents';

it.each([
  ['Read this: https://example.com/a.', 'https://example.com/a'],
  ['(see https://example.com/a)', 'https://example.com/a'],
  ['Look https://example.com/wiki/Cell_(battery)', 'https://example.com/wiki/Cell_(battery)'],
  ['No address here', null],
])('finds the web address in "%s"', (text, expectedUrl) => {
  expect(findSharedUrl(text)).toBe(expectedUrl);
});
