import { once } from 'es-toolkit';
import { createWorker, OEM, PSM, type Worker } from 'tesseract.js';
import { splitParagraphs, unwrapLines } from '../../src/domain/documents/paragraphs';
import { createScriptUrl } from '../createScriptUrl';

const getWorker = once(async (): Promise<Worker> => {
  const worker = await new Promise<Worker>((resolve, reject) => {
    createWorker('eng', OEM.LSTM_ONLY, {
      workerPath: createScriptUrl(OCR_WORKER_SOURCE),
      workerBlobURL: false,
      // Tesseract.js 7 cannot initialize from language bytes. It appends a file name to this URL, which the "#" makes a fragment.
      langPath: `data:application/gzip;base64,${OCR_LANGUAGE_BASE64}#`,
      cacheMethod: 'none',
      // The promise of `createWorker` never settles when the language fails to load.
      errorHandler: reject,
    }).then(resolve, reject);
  });
  // The default mode reads straight across columns.
  await worker.setParameters({ tessedit_pageseg_mode: PSM.AUTO });
  return worker;
});

export async function recognizeParagraphs(base64: string): Promise<string[]> {
  const worker = await getWorker();
  const { data } = await worker.recognize(`data:image/jpeg;base64,${base64}`);
  return splitParagraphs(data.text).map(unwrapLines);
}
