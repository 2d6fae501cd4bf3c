import { z } from 'zod';

export const nativeLanguageNames = {
  Arabic: 'العربية',
  Chinese: '简体中文',
  Dutch: 'Nederlands',
  English: 'English',
  French: 'Français',
  German: 'Deutsch',
  Hebrew: 'עברית',
  Hindi: 'हिन्दी',
  Indonesian: 'Indonesia',
  Italian: 'Italiano',
  Japanese: '日本語',
  Korean: '한국어',
  Persian: 'فارسی',
  Polish: 'Polski',
  Portuguese: 'Português',
  Russian: 'Русский',
  Spanish: 'Español',
  Turkish: 'Türkçe',
  Ukrainian: 'Українська',
  Vietnamese: 'Tiếng Việt',
};

export type Language = keyof typeof nativeLanguageNames;

export const languages = Object.keys(nativeLanguageNames) as Language[];

export const languageSchema = z.enum(languages);

export function isRightToLeft(language: Language | null): boolean {
  return language === 'Arabic' || language === 'Hebrew' || language === 'Persian';
}
