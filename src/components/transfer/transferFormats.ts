import type { IconName } from '../../constants/icons';
import type { Tone } from '../../constants/theme';
import type { ImportFormat } from '../../domain/transfer/importTypes';
import type { OutputFormat } from '../../services/transfer/export/exportFiles';
import type { TransferKind } from '../../services/transfer/TransferSession';

export interface FormatOption<Value extends string> {
  value: Value;
  label: string;
  detail: string;
  icon: IconName;
  tone: Tone;
  /** Shown under the cards while the option is selected. */
  explanation: string;
}

export const importFormats: FormatOption<ImportFormat>[] = [
  {
    value: 'markdown',
    label: 'Markdown',
    detail: 'Obsidian, Logseq or plain files',
    icon: 'language-markdown-outline',
    tone: 'violet',
    explanation:
      'Choose notes, or zip your vault’s folder and choose that. Folders, links, tags and attachments come along.',
  },
  {
    value: 'notion',
    label: 'Notion',
    detail: 'Pages and databases',
    icon: 'notebook-outline',
    tone: 'blue',
    explanation: 'In Notion, export as “Markdown & CSV” with sub-pages. Choose the zip just as you downloaded it.',
  },
  {
    value: 'spreadsheet',
    label: 'Spreadsheet',
    detail: 'CSV or TSV, as a database',
    icon: 'table',
    tone: 'green',
    explanation:
      'Save the sheet as “CSV UTF-8” with a header row. You check each column’s type before anything is added.',
  },
  {
    value: 'flashcards',
    label: 'Flashcards',
    detail: 'Anki, or a CSV of two columns',
    icon: 'cards-outline',
    tone: 'amber',
    explanation: 'In Anki, export “Notes in Plain Text”. A CSV needs the front in one column and the back in the next.',
  },
];

export const exportFormats: FormatOption<OutputFormat>[] = [
  {
    value: 'markdown',
    label: 'Markdown',
    detail: 'Opens in Obsidian and other apps',
    icon: 'language-markdown-outline',
    tone: 'violet',
    explanation: 'A zip with a note for each page, a CSV for each database, and your attachments. Links keep working.',
  },
  {
    value: 'backup',
    label: 'Backup',
    detail: 'An exact copy of your account',
    icon: 'archive-outline',
    tone: 'teal',
    explanation:
      'Your pages, trash, attachments, flashcards, chats, trackers and settings, ready to restore into an empty account. Page history and AI keys are left out.',
  },
];

export const transferTitles: Record<TransferKind, string> = { import: 'Import', export: 'Export', restore: 'Restore' };
