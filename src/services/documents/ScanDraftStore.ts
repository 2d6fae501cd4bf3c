import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { cornerNames } from '../../domain/documents/cropCorners';
import { readPreference, writePreference, type Preference } from '../../storage/preferences';
import { getAccountDirectory } from '../workspace/accountDirectories';
import { defineWorkspaceService, type Workspace } from '../workspace/Workspace';

const scanPageSchema = z.object({
  id: z.string(),
  /** File names in the scan directory. */
  photoName: z.string(),
  croppedName: z.string().nullable(),
  photoAspectRatio: z.number(),
  corners: z.record(z.enum(cornerNames), z.object({ x: z.number(), y: z.number() })),
  quarterTurns: z.number(),
  /** Null until OCR has run. */
  text: z.string().nullable(),
  cleanedText: z.string().nullable(),
  usesCleanedText: z.boolean(),
  /** Text that the user has typed in survives a new crop. */
  isTextEdited: z.boolean(),
});

const scanDraftSchema = z.object({ title: z.string(), pages: z.array(scanPageSchema) });

export type ScanPage = z.infer<typeof scanPageSchema>;
export type ScanDraft = z.infer<typeof scanDraftSchema>;

const EMPTY_DRAFT: ScanDraft = { title: '', pages: [] };
const draftPreference: Preference<ScanDraft> = {
  key: 'scan-draft',
  schema: scanDraftSchema,
  defaultValue: EMPTY_DRAFT,
};

/** The unsaved scan. It is persisted, because the system may end the app while the camera is open. */
class ScanDraftStore {
  readonly state = createStore<ScanDraft>(() => EMPTY_DRAFT);
  private loading: Promise<void> | undefined;

  constructor(private readonly workspace: Workspace) {}

  async readDraft(): Promise<ScanDraft> {
    this.loading ??= readPreference(this.workspace.preferences, draftPreference).then(draft =>
      this.state.setState(draft),
    );
    await this.loading;
    return this.state.getState();
  }

  /** Updates `state` synchronously, for text fields. `readDraft` must have resolved. */
  updateDraft(fields: Partial<ScanDraft>): Promise<void> {
    this.state.setState(fields);
    return writePreference(this.workspace.preferences, draftPreference, this.state.getState());
  }

  updatePages(getPages: (pages: ScanPage[]) => ScanPage[]): Promise<void> {
    return this.updateDraft({ pages: getPages(this.state.getState().pages) });
  }

  updatePage(pageId: string, fields: Partial<ScanPage>): Promise<void> {
    return this.updatePages(pages => pages.map(page => (page.id === pageId ? { ...page, ...fields } : page)));
  }

  async clearDraft(): Promise<void> {
    await this.updateDraft(EMPTY_DRAFT);
    await this.workspace.platform.files.deletePath(this.getDirectory());
  }

  getImagePath(fileName: string): string {
    return `${this.getDirectory()}/${fileName}`;
  }

  private getDirectory(): string {
    return `${getAccountDirectory(this.workspace)}/scan`;
  }
}

export const getScanDraftStore = defineWorkspaceService(workspace => new ScanDraftStore(workspace));
