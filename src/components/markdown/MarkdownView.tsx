import { uniqBy } from 'es-toolkit';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { numberListItems } from '../../domain/blocks/numberListItems';
import { formatFootnoteMarker } from '../../domain/inline/bindings';
import { parseMarkdown } from '../../domain/markdown/parseMarkdown';
import { hideUnclosedMarkup } from './hideUnclosedMarkup';
import { InlineText } from './InlineText';
import { StaticBlock } from './StaticBlock';
import { getIndentWidth } from './TextBlockFrame';

interface MarkdownViewProps {
  markdown: string;
  /** True while more of `markdown` is arriving. */
  isStreaming?: boolean;
  /** Renders each `[^label]` and `[1]` marker. The result is nested in a `Text`. */
  renderCitation?(label: string): ReactNode;
}

/** Read-only Markdown, such as an AI answer. It loads no image. */
export function MarkdownView({ markdown, isStreaming, renderCitation }: MarkdownViewProps): ReactElement {
  const drafts = useMemo(
    () => parseMarkdown(isStreaming ? hideUnclosedMarkup(markdown) : markdown),
    [markdown, isStreaming],
  );
  const listNumbers = numberListItems(drafts);
  const footnotes = uniqBy(
    drafts.flatMap(draft => draft.footnotes ?? []),
    footnote => footnote.label,
  );

  return (
    <View style={styles.blocks}>
      {drafts.map((draft, index) => (
        <View key={index} style={{ marginLeft: getIndentWidth(draft.indentLevel) }}>
          <StaticBlock
            block={draft}
            listNumber={listNumbers[index]}
            renderFootnote={renderCitation}
            renderCitation={renderCitation}
          />
        </View>
      ))}
      {footnotes.map(({ label, text, sourceUrl }) => (
        <InlineText
          key={label}
          source={`${formatFootnoteMarker(label)} ${text} ${sourceUrl ?? ''}`}
          textRole="caption"
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.sm },
});
