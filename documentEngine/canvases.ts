const JPEG_QUALITY = 0.88;

/** Returns the context of a white canvas, because JPEG would turn transparent pixels black. */
export function createCanvasContext(width: number, height: number): CanvasRenderingContext2D {
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(width);
  canvas.height = Math.ceil(height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`No 2D context for a canvas of width ${width} and height ${height}`);
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  return context;
}

/** Returns base64 and empties `canvas`, because iOS limits the total memory of a page's canvases. */
export function convertToJpeg(canvas: HTMLCanvasElement): string {
  const dataUrl = canvas.toDataURL('image/jpeg', JPEG_QUALITY);
  canvas.width = 0;
  return dataUrl.slice(dataUrl.indexOf(',') + 1);
}
