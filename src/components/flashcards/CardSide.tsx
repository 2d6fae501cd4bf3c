import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { pageThemes, type PageTheme } from '../../constants/pageThemes';
import { parseMarkdown } from '../../domain/markdown/parseMarkdown';
import { getBlockText } from '../../domain/pages/pageText';
import { PageThemeContext } from '../markdown/blockTypography';
import { InlineText } from '../markdown/InlineText';
import { MarkdownView } from '../markdown/MarkdownView';

const MAX_CENTERED_LENGTH = 160;

const { journal } = pageThemes;

const centeredThemes = {
  front: { ...journal, bodyFonts: journal.headingFonts, fontSize: 22, lineHeight: 32 },
  back: { ...journal, fontSize: 19, lineHeight: 28 },
} satisfies Record<string, PageTheme>;

/** One short paragraph is large and centred. Anything longer reads like a page. */
export function CardSide({ side, markdown }: { side: keyof typeof centeredThemes; markdown: string }): ReactElement {
  const [firstDraft, ...otherDrafts] = useMemo(
    () => (markdown.length <= MAX_CENTERED_LENGTH ? parseMarkdown(markdown) : []),
    [markdown],
  );
  const isCentered = firstDraft?.type === 'text' && otherDrafts.length === 0;

  return (
    <PageThemeContext value={isCentered ? centeredThemes[side] : journal}>
      {isCentered ? (
        <InlineText source={getBlockText(firstDraft)} style={styles.centered} />
      ) : (
        <MarkdownView markdown={markdown} />
      )}
    </PageThemeContext>
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
