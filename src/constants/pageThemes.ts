import type { Settings } from '../domain/records/recordTypes';

export type PageThemeName = Settings['theme'];

export interface FontFaces {
  regular: string;
  italic: string;
  bold: string;
  boldItalic: string;
}

export interface PageTheme {
  label: string;
  bodyFonts: FontFaces;
  headingFonts: FontFaces;
  fontSize: number;
  lineHeight: number;
}

function getBodyFonts(family: string): FontFaces {
  return {
    regular: `${family}-Regular`,
    italic: `${family}-Italic`,
    bold: `${family}-Bold`,
    boldItalic: `${family}-BoldItalic`,
  };
}

function getHeadingFonts(family: string, weight: string = 'Bold'): FontFaces {
  return { ...getBodyFonts(family), regular: `${family}-${weight}`, italic: `${family}-BoldItalic` };
}

function defineTheme(label: string, family: string, fontSize: number, lineHeight: number): PageTheme {
  return { label, bodyFonts: getBodyFonts(family), headingFonts: getHeadingFonts(family), fontSize, lineHeight };
}

export const pageThemes: Record<PageThemeName, PageTheme> = {
  modern: defineTheme('Modern', 'Inter', 16, 25),
  journal: defineTheme('Journal', 'Literata', 17, 27),
  academic: { ...defineTheme('Academic', 'SourceSerif4', 17, 26), headingFonts: getHeadingFonts('Inter', 'SemiBold') },
  typewriter: defineTheme('Typewriter', 'JetBrainsMono', 15, 25),
  friendly: defineTheme('Friendly', 'Nunito', 17, 26),
  legible: defineTheme('Legible', 'AtkinsonHyperlegible', 18, 29),
};
