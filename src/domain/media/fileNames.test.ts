import { sanitizeFileName } from './fileNames';

it.each([
  ['Q1/Q2: plan?.md', 'Q1 Q2  plan.md'],
  ['../../notes.md', 'notes.md'],
  ['机器学习.pdf', '机器学习.pdf'],
  ['..', 'Untitled'],
])('turns %s into the path segment %s', (fileName, expected) => {
  expect(sanitizeFileName(fileName)).toBe(expected);
});

it('keeps a long name within 255 bytes', () => {
  expect(Buffer.byteLength(sanitizeFileName(`${'🔋'.repeat(200)}.pdf`))).toBeLessThanOrEqual(255);
});
