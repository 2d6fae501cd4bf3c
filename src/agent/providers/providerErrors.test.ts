import { convertProviderError, getRequestedDelayMs } from './providerErrors';

const NOW_MS = Date.parse('2027-01-09T12:00:00Z');

it.each([
  ['retry-after-ms', { 'retry-after-ms': '1500', 'retry-after': '2' }, '', 1500],
  ['retry-after in seconds', { 'retry-after': '20' }, '', 20_000],
  ['retry-after as a date', { 'retry-after': 'Sat, 09 Jan 2027 12:00:30 GMT' }, '', 30_000],
  ['Gemini’s RetryInfo', {}, '{"error": {"details": [{"retryDelay": "37s"}]}}', 37_000],
  ['a response without a delay', {}, '{}', null],
])('reads the delay of %s', (_name, headers, body, expectedDelayMs) => {
  expect(getRequestedDelayMs(headers, body, NOW_MS)).toBe(expectedDelayMs);
});

it.each([
  [403, '<html>Forbidden</html>', 'key_refused'],
  [403, '{"error": {"message": "Flagged", "metadata": {"flagged_input": "text"}}}', 'content_refused'],
  [400, '{"error": {"message": "prompt is too long: 210000 tokens"}}', 'input_too_long'],
  [404, '', 'model_not_found'],
  [418, '', 'provider_error'],
])('classifies status %i with body %s as %s', (status, body, expectedCode) => {
  expect(convertProviderError(status, body, 'key').code).toBe(expectedCode);
});
