import type { Filing } from './marketTypes';

export const filingForms = ['10-K', '10-Q', '8-K'] as const;
export type FilingForm = (typeof filingForms)[number];

/** Separates the cells of a table row in the text of a section. */
export const CELL_SEPARATOR = ' | ';

const reportNames: Record<FilingForm, string> = {
  '10-K': 'annual report',
  '10-Q': 'quarterly report',
  '8-K': 'current report',
};

/** Returns "10-K" also for the amendment "10-K/A" and the transition report "10-KT". */
export function getBaseForm({ form }: Pick<Filing, 'form'>): FilingForm {
  return filingForms.find(baseForm => form.startsWith(baseForm)) ?? '8-K';
}

/** Returns a lower-case name, such as "amended annual report". */
export function getReportName(filing: Pick<Filing, 'form'>): string {
  return `${filing.form.endsWith('/A') ? 'amended ' : ''}${reportNames[getBaseForm(filing)]}`;
}
