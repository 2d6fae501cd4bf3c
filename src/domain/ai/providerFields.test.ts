import { getProviderFieldsSchema, maskApiKey, normalizeEndpointUrl } from './providerFields';

it.each([
  [' "https://ai.example.com" ', 'https://ai.example.com/v1'],
  ['“ai.example.com/api/v1/”', 'https://ai.example.com/api/v1'],
  ['https://ai.example.com/v1/chat/completions', 'https://ai.example.com/v1'],
  ['https://ai.example.com/v1beta/openai', 'https://ai.example.com/v1beta/openai'],
  ['192.168.1.20:11434', 'http://192.168.1.20:11434/v1'],
  ['localhost: 1234', 'http://localhost:1234/v1'],
  ['10.0.0.1.example.com', 'https://10.0.0.1.example.com/v1'],
  ['ftp://ai.example.com', null],
  ['', null],
])('normalizes the endpoint %j to %j', (input, expectedUrl) => {
  expect(normalizeEndpointUrl(input)).toBe(expectedUrl);
});

it('refuses a public endpoint without TLS', () => {
  const fields = { endpointUrl: 'http://ai.example.com', apiKey: 'abc-123' };

  expect(getProviderFieldsSchema('custom', false).safeParse(fields).success).toBe(false);
});

it('removes spaces and quotes around a pasted key', () => {
  const fields = getProviderFieldsSchema('openai', false).parse({ endpointUrl: '', apiKey: ' "abc-123"\n' });

  expect(fields.apiKey).toBe('abc-123');
});

it.each(['', 'abc…123'])('refuses the key %j for a hosted provider', apiKey => {
  expect(getProviderFieldsSchema('openai', false).safeParse({ endpointUrl: '', apiKey }).success).toBe(false);
});

it.each([
  ['0123456789abcdef', '••••••••cdef'],
  ['short', '••••••••'],
])('masks %s as %s', (apiKey, expectedText) => {
  expect(maskApiKey(apiKey)).toBe(expectedText);
});
