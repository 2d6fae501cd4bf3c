import { addDefaultScheme } from './addDefaultScheme';

it.each(['example.org', 'example.org/a?b=c', 'example.org:8080/a'])('adds https to %s', address => {
  expect(addDefaultScheme(address)).toBe(`https://${address}`);
});

it.each(['http://example.org', 'mailto:ada@example.org', 'ada@example.org', 'two words', ''])('keeps "%s"', address => {
  expect(addDefaultScheme(address)).toBe(address);
});
