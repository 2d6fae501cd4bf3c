import { diffWords } from './diffWords';

it.each([
  ['The cells was hot.', 'The cells were hot.', ['The cells ', 'was', 'were', ' hot.']],
  ['It is very very big', 'It is very big', ['It is very ', 'very ', '', 'big']],
  ['电池失效了', '电池损坏了', ['电池', '失效', '损坏', '了']],
])('isolates the words that differ between "%s" and "%s"', (oldText, newText, [prefix, removed, inserted, suffix]) => {
  expect(diffWords(oldText, newText)).toEqual({ prefix, removed, inserted, suffix });
});
