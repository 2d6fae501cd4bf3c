import { normalizeServerUrl, serverUrlSchema } from './accountFields';
import { PLAIN_HTTP_MESSAGE } from './transportSecurity';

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

it('rejects a public server address without TLS', () => {
  expect(serverUrlSchema.safeParse('http://notes.example.com').error?.issues).toMatchObject([
    { message: PLAIN_HTTP_MESSAGE },
  ]);
});

it('reports an invalid server address once', () => {
  expect(serverUrlSchema.safeParse('two words').error?.issues).toHaveLength(1);
});
