import { createContext, useContext } from 'react';
import { pageThemes, type FontFaces, type PageTheme } from '../../constants/pageThemes';
import { useColors } from '../../context/ThemeContext';
import type { BlockType } from '../../domain/records/recordTypes';

export type TextRole = BlockType | 'title' | 'caption';

export interface BlockTypography {
  faces: FontFaces;
  style: { fontFamily: string; fontSize: number; lineHeight: number; color: string };
}

/** The editor provides the account's theme. Markdown elsewhere uses the default one. */
export const PageThemeContext = createContext<PageTheme>(pageThemes.modern);

const headingScales: Partial<Record<TextRole, number>> = { title: 1.76, h1: 1.48, h2: 1.25, h3: 1.08 };
const HEADING_LINE_HEIGHT = 1.3;
const CODE_FONT_SIZE = 14;
const CODE_LINE_HEIGHT = 22;

function getMetrics(theme: PageTheme, role: TextRole): [faces: FontFaces, fontSize: number, lineHeight: number] {
  const headingScale = headingScales[role];
  if (headingScale) {
    const fontSize = Math.round(theme.fontSize * headingScale);
    return [theme.headingFonts, fontSize, Math.round(fontSize * HEADING_LINE_HEIGHT)];
  }
  if (role === 'code' || role === 'math') return [pageThemes.typewriter.bodyFonts, CODE_FONT_SIZE, CODE_LINE_HEIGHT];
  if (role === 'table' || role === 'caption') return [theme.bodyFonts, theme.fontSize - 2, theme.lineHeight - 4];
  return [theme.bodyFonts, theme.fontSize, theme.lineHeight];
}

export function useBlockTypography(role: TextRole): BlockTypography {
  const colors = useColors();
  const [faces, fontSize, lineHeight] = getMetrics(useContext(PageThemeContext), role);
  const color = role === 'caption' ? colors.textSecondary : colors.text;
  return { faces, style: { fontFamily: faces.regular, fontSize, lineHeight, color } };
}
