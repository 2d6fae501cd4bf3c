import { uniq } from 'es-toolkit';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { PageSelection, PdfEngineMethods, PdfHostMethods } from '../../domain/documents/pdfProtocol';
import { isOpenableUrl } from '../../domain/text/isOpenableUrl';
import type { LocalFile } from '../../platform/files';
import { readPreference, writePreference, type Preference } from '../../storage/preferences';
import type { Workspace } from '../workspace/Workspace';
import { EngineConnection, EngineStoppedError } from './EngineConnection';
import { createPdfFileMethods } from './pdfFileMethods';

export interface PdfReaderState {
  status: 'opening' | 'opened' | 'encrypted' | 'damaged' | 'failed';
  /** The cause of the `failed` status. */
  error: unknown;
  pageCount: number;
  pageNumber: number;
  isImageOnly: boolean;
  selection: PageSelection[];
  pressedHighlightId: string | null;
}

/** One open PDF: its engine, and the state that the engine reports. */
export class PdfReader {
  readonly state = createStore<PdfReaderState>(() => ({
    status: 'opening',
    error: null,
    pageCount: 0,
    pageNumber: 1,
    isImageOnly: false,
    selection: [],
    pressedHighlightId: null,
  }));
  readonly engine: EngineConnection<PdfEngineMethods>;
  private readonly lastPagePreference: Preference<number>;

  constructor(
    private readonly workspace: Workspace,
    mediaId: string,
    private readonly file: LocalFile,
    private readonly initialPageNumber?: number,
  ) {
    this.lastPagePreference = { key: `pdf-page-${mediaId}`, schema: z.number(), defaultValue: 1 };
    this.engine = new EngineConnection('pdf', this.createHostMethods());
    this.engine.session.subscribe(session => {
      if (!session && this.state.getState().status === 'opened') this.fail(new EngineStoppedError());
    });
  }

  /** Opens the PDF at `initialPageNumber` or the page that was read last. A failure is reported through `state`. */
  async open(password?: string): Promise<void> {
    const { platform, preferences } = this.workspace;
    try {
      const pageNumber = this.initialPageNumber ?? (await readPreference(preferences, this.lastPagePreference));
      this.state.setState({ status: password === undefined ? 'opening' : 'encrypted', pageNumber, selection: [] });
      const byteCount = await platform.files.getByteCount(this.file.path);
      const result = await this.engine.call('openDocument', { byteCount, pageNumber, password });
      this.state.setState(result);
      if (result.status === 'opened') this.runCommand(() => this.detectImageOnly(result.pageCount));
    } catch (error) {
      this.fail(error);
    }
  }

  /** Starts a call to the engine of an open PDF without awaiting it. */
  runCommand(command: (engine: EngineConnection<PdfEngineMethods>) => Promise<void>): void {
    if (this.state.getState().status === 'opened')
      command(this.engine).catch((error: unknown) => this.logFailure(error));
  }

  clearSelection(): void {
    this.state.setState({ selection: [] });
    this.runCommand(engine => engine.call('clearSelection'));
  }

  /** Samples three pages, because reading all of a long scan would load the whole file. */
  private async detectImageOnly(pageCount: number): Promise<void> {
    for (const pageNumber of uniq([1, Math.ceil(pageCount / 2), pageCount])) {
      if ((await this.engine.call('readParagraphs', pageNumber)).length > 0) return;
    }
    this.state.setState({ isImageOnly: true });
  }

  private fail(error: unknown): void {
    this.logFailure(error);
    this.state.setState({ status: 'failed', error });
  }

  private logFailure(error: unknown): void {
    if (!(error instanceof EngineStoppedError)) this.workspace.platform.logError('PDF engine failed', error);
  }

  private createHostMethods(): PdfHostMethods {
    const { platform, preferences, runInBackground } = this.workspace;
    return {
      ...createPdfFileMethods(platform.files, () => this.file.path),
      async openLink(url) {
        if (isOpenableUrl(url)) await platform.openUrl(url);
      },
      reportPageNumber: pageNumber => {
        this.state.setState({ pageNumber });
        runInBackground('Save PDF position', () => writePreference(preferences, this.lastPagePreference, pageNumber));
      },
      reportSelection: selection => this.state.setState({ selection }),
      reportHighlightPress: pressedHighlightId => this.state.setState({ pressedHighlightId }),
    };
  }
}
