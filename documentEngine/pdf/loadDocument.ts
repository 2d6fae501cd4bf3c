import { fromBase64 } from '@exodus/bytes/base64.js';
import { Mutex } from 'async-mutex';
import { range } from 'es-toolkit';
import {
  getDocument,
  GlobalWorkerOptions,
  PDFDataRangeTransport,
  type PDFDocumentProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import { PDF_CHUNK_BYTES, type PdfHostMethods } from '../../src/domain/documents/pdfProtocol';
import type { RpcPeer } from '../../src/domain/documents/RpcPeer';
import { createScriptUrl } from '../createScriptUrl';

type App = RpcPeer<PdfHostMethods>;

GlobalWorkerOptions.workerPort = new Worker(createScriptUrl(PDF_WORKER_SOURCE));

/** Reads only the ranges that pdf.js asks for, one chunk at a time, so that the app never holds the whole file. */
class AppRangeTransport extends PDFDataRangeTransport {
  private readonly mutex = new Mutex();

  constructor(
    private readonly app: App,
    byteCount: number,
    private readonly onReadError: (error: unknown) => void,
  ) {
    super(byteCount, null);
  }

  override requestDataRange(begin: number, end: number): void {
    this.mutex
      .runExclusive(async () => this.onDataRange(begin, await this.readRange(begin, end)))
      .catch(this.onReadError);
  }

  private async readRange(begin: number, end: number): Promise<Uint8Array> {
    const bytes = new Uint8Array(end - begin);
    for (const offset of range(begin, end, PDF_CHUNK_BYTES)) {
      const length = Math.min(PDF_CHUNK_BYTES, end - offset);
      bytes.set(fromBase64(await this.app.call('readDocument', { offset, length })), offset - begin);
    }
    return bytes;
  }
}

const assetDirectories = { cMapUrl: 'cmaps', standardFontDataUrl: 'standard_fonts', wasmUrl: 'wasm' };

/** Returns pdf.js's loader of character maps, fonts and image decoders. */
function createAssetFactory(app: App): object {
  return class {
    async fetch({ kind, filename }: { kind: keyof typeof assetDirectories; filename: string }): Promise<Uint8Array> {
      return fromBase64(await app.call('readAsset', `${assetDirectories[kind]}/${filename}`));
    }
  };
}

export function loadDocument(
  app: App,
  byteCount: number,
  password?: string,
): Promise<PDFDocumentProxy | 'encrypted' | 'damaged'> {
  return new Promise((resolve, reject) => {
    getDocument({
      range: new AppRangeTransport(app, byteCount, reject),
      rangeChunkSize: PDF_CHUNK_BYTES,
      disableAutoFetch: true,
      disableStream: true,
      isEvalSupported: false,
      useSystemFonts: false,
      BinaryDataFactory: createAssetFactory(app),
      password,
    }).promise.then(resolve, (error: Error) => resolve(error.name === 'PasswordException' ? 'encrypted' : 'damaged'));
  });
}
