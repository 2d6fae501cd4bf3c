import { createId } from '../records/recordIds';
import { buildAppUrl, parseAppUrl, type AppLink } from './appLinks';

it.each<AppLink>([
  { type: 'page', pageId: createId(), blockId: createId() },
  { type: 'capture', text: '50% & more #idea 电池?' },
  { type: 'search', query: 'a+b c' },
  { type: 'record' },
])('parses the $type link that it builds', link => {
  expect(parseAppUrl(buildAppUrl(link))).toEqual(link);
});

it.each(['https://example.com/capture', 'sheaf://delete', 'sheaf://page/42', 'sheaf://page', ''])(
  'rejects "%s"',
  url => {
    expect(parseAppUrl(url)).toBeNull();
  },
);

it('keeps a malformed percent escape as text', () => {
  expect(parseAppUrl('sheaf://capture?text=100%')).toEqual({ type: 'capture', text: '100%' });
});

it('rejects a URL of over 100,000 characters', () => {
  expect(parseAppUrl(`sheaf://capture?text=${'a'.repeat(100_000)}`)).toBeNull();
});
