import { clamp, mapValues } from 'es-toolkit';
import { extractDocument, scanDocument } from 'scanic';
import { isValidCrop, type CropCorners } from '../../src/domain/documents/cropCorners';
import { MAX_SCAN_DIMENSION, type ScannerEngineMethods } from '../../src/domain/documents/scannerProtocol';
import { convertToJpeg, createCanvasContext } from '../canvases';

/** The browser detects the format from the bytes, and applies the EXIF orientation. */
function decodeImage(base64: string): Promise<HTMLImageElement | null> {
  return new Promise(resolve => {
    const image = new Image();
    image.onload = () => resolve(image);
    image.onerror = () => resolve(null);
    image.src = `data:image/jpeg;base64,${base64}`;
  });
}

async function detectCorners(canvas: HTMLCanvasElement): Promise<CropCorners | null> {
  const { corners } = await scanDocument(canvas, { mode: 'detect', detector: 'classical' });
  if (!corners) return null;
  const fractions = mapValues(corners, ({ x, y }) => ({
    x: clamp(x / canvas.width, 0, 1),
    y: clamp(y / canvas.height, 0, 1),
  }));
  return isValidCrop(fractions) ? fractions : null;
}

export const preparePhoto: ScannerEngineMethods['preparePhoto'] = async base64 => {
  const image = await decodeImage(base64);
  if (!image) return null;
  const scale = Math.min(1, MAX_SCAN_DIMENSION / Math.max(image.width, image.height));
  const context = createCanvasContext(image.width * scale, image.height * scale);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, context.canvas.width, context.canvas.height);
  const corners = await detectCorners(context.canvas);
  return { corners, aspectRatio: image.width / image.height, base64: convertToJpeg(context.canvas) };
};

function rotateCanvas(source: HTMLCanvasElement, quarterTurns: number): HTMLCanvasElement {
  if (quarterTurns === 0) return source;
  const { width, height } = source;
  const context = quarterTurns % 2 === 0 ? createCanvasContext(width, height) : createCanvasContext(height, width);
  context.translate(context.canvas.width / 2, context.canvas.height / 2);
  context.rotate((quarterTurns * Math.PI) / 2);
  context.drawImage(source, -width / 2, -height / 2);
  return context.canvas;
}

export const cropPhoto: ScannerEngineMethods['cropPhoto'] = async ({ base64, corners, quarterTurns }) => {
  const image = await decodeImage(base64);
  if (!image) throw new Error('Parameter base64 is not an image');
  const pixelCorners = mapValues(corners, ({ x, y }) => ({ x: x * image.width, y: y * image.height }));
  const { output, message } = await extractDocument(image, pixelCorners, { output: 'canvas' });
  if (!(output instanceof HTMLCanvasElement)) throw new Error(`Perspective correction failed: ${message}`);
  return convertToJpeg(rotateCanvas(output, quarterTurns));
};
