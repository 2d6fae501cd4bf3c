import { formatPassages } from './formatPassages';

it('keeps the bracketed numbers of a note, in a form that is not a passage number', () => {
  const prompt = formatPassages([{ pageTitle: 'Dose', text: 'The safe range is [10, 20] mg.' }]);

  expect(prompt).toContain('[1] Dose\nThe safe range is ［10, 20］ mg.');
});
