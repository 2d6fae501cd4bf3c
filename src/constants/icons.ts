import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons/static';
import type { Page } from '../domain/records/recordTypes';
import type { Tone } from './theme';

export type IconName = MaterialDesignIconsIconName;

export interface PageIcon {
  name: IconName;
  label: string;
  tone: Tone;
}

const documentIcon: PageIcon = { name: 'file-document-outline', label: 'Document', tone: 'primary' };
const databaseIcon: PageIcon = { name: 'view-column-outline', label: 'Board', tone: 'primary' };

/** The values of `Page.icon`. */
export const pageIcons: PageIcon[] = [
  documentIcon,
  databaseIcon,
  { name: 'inbox-outline', label: 'Inbox', tone: 'primary' },
  { name: 'book-open-page-variant-outline', label: 'Book', tone: 'primary' },
  { name: 'folder-outline', label: 'Folder', tone: 'primary' },
  { name: 'chat-outline', label: 'Chat', tone: 'primary' },
  { name: 'flask-outline', label: 'Flask', tone: 'teal' },
  { name: 'atom', label: 'Atom', tone: 'teal' },
  { name: 'sigma', label: 'Maths', tone: 'teal' },
  { name: 'code-tags', label: 'Code', tone: 'teal' },
  { name: 'cards-outline', label: 'Cards', tone: 'teal' },
  { name: 'school-outline', label: 'Study', tone: 'teal' },
  { name: 'web', label: 'Globe', tone: 'blue' },
  { name: 'calendar-outline', label: 'Calendar', tone: 'blue' },
  { name: 'briefcase-outline', label: 'Briefcase', tone: 'blue' },
  { name: 'airplane', label: 'Travel', tone: 'blue' },
  { name: 'map-outline', label: 'Map', tone: 'blue' },
  { name: 'home-outline', label: 'House', tone: 'blue' },
  { name: 'chart-line', label: 'Chart', tone: 'green' },
  { name: 'bank-outline', label: 'Bank', tone: 'green' },
  { name: 'checkbox-marked-outline', label: 'Tasks', tone: 'green' },
  { name: 'sprout-outline', label: 'Sprout', tone: 'green' },
  { name: 'battery-charging-outline', label: 'Battery', tone: 'green' },
  { name: 'target', label: 'Target', tone: 'green' },
  { name: 'lightbulb-outline', label: 'Idea', tone: 'amber' },
  { name: 'star-outline', label: 'Star', tone: 'amber' },
  { name: 'file-pdf-box', label: 'PDF', tone: 'amber' },
  { name: 'line-scan', label: 'Scan', tone: 'amber' },
  { name: 'podcast', label: 'Podcast', tone: 'amber' },
  { name: 'newspaper-variant-outline', label: 'News', tone: 'amber' },
  { name: 'account-voice', label: 'Meeting', tone: 'rose' },
  { name: 'microphone-outline', label: 'Microphone', tone: 'rose' },
  { name: 'heart-outline', label: 'Heart', tone: 'rose' },
  { name: 'feather', label: 'Quill', tone: 'violet' },
  { name: 'translate', label: 'Languages', tone: 'violet' },
  { name: 'creation-outline', label: 'Sparkles', tone: 'violet' },
];

export function getPageIcon({ icon, isDatabase }: Pick<Page, 'icon' | 'isDatabase'>): PageIcon {
  return pageIcons.find(({ name }) => name === icon) ?? (isDatabase ? databaseIcon : documentIcon);
}
