import { createHash } from 'node:crypto';
import type { Page } from '@playwright/test';
import { range } from 'es-toolkit';
import { PDFDocument, PDFHexString, StandardFonts } from 'pdf-lib';

export const PRINTED_TITLE = 'Battery field notes';
export const PRINTED_PARAGRAPHS = [
  ['The garnet cells failed after forty cycles,', 'so the group will repeat the run at a', 'higher stack pressure.'],
  ['Sulfide electrolytes need dry rooms, which', 'are the largest added expense.'],
];

const PDF_PARAGRAPHS = [
  [
    'Lithium filaments follow grain boundaries when the current density is high.',
    'Raising the stack pressure closes the voids that form at the inter-',
    'face during stripping, and so delays the first short circuit.',
  ],
  [
    'Dry rooms remain the largest added expense for sulfide cells. Oxide cells',
    'avoid them, but need sintering at a high temperature.',
  ],
];

/** Each page has the heading "Section N" and `PDF_PARAGRAPHS`. */
async function createTextDocument(pageCount: number) {
  const document = await PDFDocument.create();
  const font = await document.embedFont(StandardFonts.TimesRoman);
  for (const pageNumber of range(1, pageCount + 1)) {
    const page = document.addPage();
    page.drawText(`Section ${pageNumber}`, { font, x: 56, y: 760, size: 26 });
    PDF_PARAGRAPHS.forEach((lines, index) =>
      page.drawText(lines.join('\n'), { font, x: 56, y: 716 - index * 84, size: 15, lineHeight: 22 }),
    );
  }
  return document;
}

export async function generateTextPdf(pageCount: number) {
  return Buffer.from(await (await createTextDocument(pageCount)).save());
}

/** Returns a one-page PDF that also holds a stream of `byteCount` bytes, which no page uses. */
export async function generatePaddedPdf(byteCount: number) {
  const document = await createTextDocument(1);
  document.context.register(document.context.stream(new Uint8Array(byteCount)));
  return Buffer.from(await document.save());
}

export async function generateImageOnlyPdf(png: Buffer) {
  const document = await PDFDocument.create();
  const page = document.addPage([600, 800]);
  page.drawImage(await document.embedPng(png), page.getSize());
  return Buffer.from(await document.save());
}

/** Uses the standard security handler at revision 5 with the identity filter, so only the password check is computed. */
export async function generateEncryptedPdf(password: string) {
  const document = await createTextDocument(1);
  const salts = Buffer.alloc(16, 1);
  const hash = createHash('sha256').update(password).update(salts.subarray(0, 8)).digest();
  const verifier = PDFHexString.of(Buffer.concat([hash, salts]).toString('hex'));
  const key = PDFHexString.of('00'.repeat(32));
  const { context } = document;
  const handler = { Filter: 'Standard', V: 5, R: 5, Length: 256, P: -4, CF: {}, StmF: 'Identity', StrF: 'Identity' };
  context.trailerInfo.Encrypt = context.register(
    context.obj({ ...handler, U: verifier, O: verifier, UE: key, OE: key, Perms: key }),
  );
  return Buffer.from(await document.save({ useObjectStreams: false }));
}

/**
 * Renders a printed sheet as a PNG in `page`. With `isTilted`, it lies in perspective on a dark desk.
 * `corners` are the sheet's true corners as fractions of the image.
 */
export async function generateSheetPhoto(page: Page, { isTilted }: { isTilted: boolean }) {
  const size = isTilted ? { width: 1200, height: 1600 } : { width: 900, height: 1200 };
  const tilt = isTilted ? 'left: 150px; top: 190px; transform: perspective(1800px) rotateX(20deg) rotateZ(5deg);' : '';
  const cornerStyles = ['left: 0; top: 0', 'right: 0; top: 0', 'right: 0; bottom: 0', 'left: 0; bottom: 0'];
  await page.setViewportSize(size);
  await page.setContent(`
    <body style="margin: 0; overflow: hidden; background: #4a3b30">
      <div style="position: absolute; box-sizing: border-box; width: 900px; height: 1200px; padding: 80px; background: #faf8f2; font: 32px/1.4 serif; ${tilt}">
        <h2>${PRINTED_TITLE}</h2>
        ${PRINTED_PARAGRAPHS.map(lines => `<p style="margin: 64px 0">${lines.join('<br>')}</p>`).join('')}
        ${cornerStyles.map(style => `<i style="position: absolute; ${style}"></i>`).join('')}
      </div>
    </body>`);
  const corners = await page
    .locator('i')
    .evaluateAll(markers =>
      markers
        .map(marker => marker.getBoundingClientRect())
        .map(({ x, y }) => ({ x: x / innerWidth, y: y / innerHeight })),
    );
  return { png: await page.screenshot(), corners };
}
