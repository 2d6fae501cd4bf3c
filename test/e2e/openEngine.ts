import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import type { PdfEngineMethods, PdfHostMethods } from '../../src/domain/documents/pdfProtocol';
import { RpcPeer, type RpcMethods } from '../../src/domain/documents/RpcPeer';
import type { ScannerEngineMethods } from '../../src/domain/documents/scannerProtocol';

const ENGINE_DIRECTORY = path.resolve('assets/documentEngine');

/** Loads a built engine offline from a file:// address, and exchanges messages with it as Android's WebView does. */
async function openEngine<Engine extends RpcMethods>(page: Page, name: string, hostMethods: RpcMethods) {
  const sendMessage = (json: string) =>
    // The page may close while a reply is in flight.
    void Promise.allSettled([
      page.evaluate(data => document.dispatchEvent(new MessageEvent('message', { data })), json),
    ]);
  const engine = new RpcPeer<Engine>(sendMessage, hostMethods);
  await page.context().setOffline(true);
  await page.exposeFunction('postToApp', (json: string) => engine.receiveMessage(json));
  await page.addInitScript('window.ReactNativeWebView = { postMessage: json => void window.postToApp(json) }');
  await page.goto(pathToFileURL(path.join(ENGINE_DIRECTORY, `${name}.html`)).href);
  return engine;
}

export function openScannerEngine(page: Page) {
  return openEngine<ScannerEngineMethods>(page, 'scanner', {});
}

export async function openPdfInEngine(page: Page, pdf: Buffer, onRead?: (length: number) => void) {
  const hostMethods: PdfHostMethods = {
    async readDocument({ offset, length }) {
      onRead?.(length);
      return pdf.toString('base64', offset, offset + length);
    },
    readAsset: assetPath => readFile(path.join(ENGINE_DIRECTORY, assetPath), 'base64'),
    async openLink() {},
    reportPageNumber() {},
    reportSelection() {},
    reportHighlightPress() {},
  };
  const engine = await openEngine<PdfEngineMethods>(page, 'pdf', hostMethods);
  return { engine, result: await engine.call('openDocument', { byteCount: pdf.length, pageNumber: 1 }) };
}
