import { normalizeServerUrl } from './accountFields';

it.each([
  ['notes.example.com', 'https://notes.example.com'],
  [' "HTTPS://Notes.Example.com/" ', 'https://notes.example.com'],
  ['http://localhost:8080/sheaf/?tab=1', 'http://localhost:8080/sheaf'],
])('normalizes the server address %j', (input, expectedUrl) => {
  expect(normalizeServerUrl(input)).toBe(expectedUrl);
});

it.each(['', 'two words', 'ftp://example.com'])('rejects the server address %j', input => {
  expect(normalizeServerUrl(input)).toBeNull();
});
