import { Fragment, useMemo, type ReactElement, type ReactNode } from 'react';
import { Text, type StyleProp, type TextStyle } from 'react-native';
import type { FontFaces } from '../../constants/pageThemes';
import { fonts } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import type { BlockContent } from '../../domain/blocks/blockContent';
import { getBoundId } from '../../domain/inline/bindings';
import { parseInline, type InlineSpan } from '../../domain/inline/parseInline';
import { useBlockTypography, type TextRole } from './blockTypography';
import { FootnoteMarker } from './FootnoteMarker';
import { getItalicStyle } from './getItalicStyle';
import { BoundPageLink, UnboundPageLink, UrlLink } from './InlineLinks';
import { InlineMath } from './MathView';
import { PressableWords } from './PressableWords';

export interface InlineHandlers {
  /** Receives the source offset after the pressed word. */
  onPressOffset?(offset: number): void;
  onPressMissingLink?(target: string): void;
  onPressTag?(tag: string): void;
  /** Renders a `[^label]` marker. */
  renderFootnote?(label: string): ReactNode;
  /** Renders a `[1]` marker. */
  renderCitation?(label: string): ReactNode;
}

interface InlineTextProps extends InlineHandlers {
  source: string;
  /** The content that holds the bindings of the markers in `source`. */
  bindings?: BlockContent;
  textRole?: TextRole;
  style?: StyleProp<TextStyle>;
  numberOfLines?: number;
}

const CITATION_PATTERN = /\[(\d+)\]/;
const CODE_SCALE = 0.88;

function getFontStyle({ styles }: InlineSpan, faces: FontFaces): TextStyle | undefined {
  if (styles.includes('italic')) return getItalicStyle(styles.includes('bold') ? faces.boldItalic : faces.italic);
  return styles.includes('bold') ? { fontFamily: faces.bold } : undefined;
}

/** Renders inline Markdown. An image shows as a link, so nothing is loaded from the network. */
export function InlineText(props: InlineTextProps): ReactElement {
  const { source, bindings = {}, textRole = 'text', style, numberOfLines } = props;
  const { onPressOffset, onPressMissingLink, onPressTag, renderFootnote, renderCitation } = props;
  const styles = useStyles();
  const typography = useBlockTypography(textRole);
  const { fontSize } = typography.style;
  const spans = useMemo(() => parseInline(source), [source]);

  function renderSpan(span: InlineSpan): ReactNode {
    switch (span.kind) {
      case 'text':
        if (!renderCitation)
          return <PressableWords text={span.text} start={span.start} onPressOffset={onPressOffset} />;
        return span.text
          .split(CITATION_PATTERN)
          .map((part, index) => <Fragment key={index}>{index % 2 === 0 ? part : renderCitation(part)}</Fragment>);
      case 'code':
        return (
          <Text style={[styles.code, { fontSize: fontSize * CODE_SCALE }]}>
            <PressableWords text={span.text} start={span.start + 1} onPressOffset={onPressOffset} />
          </Text>
        );
      case 'math':
        return <InlineMath tex={span.text} fontSize={fontSize} />;
      case 'tag':
        return (
          <Text
            role={onPressTag && 'link'}
            onPress={onPressTag && (() => onPressTag(span.text.slice(1)))}
            style={styles.tag}
          >
            {span.text}
          </Text>
        );
      case 'footnote':
        return renderFootnote ? renderFootnote(span.text) : <FootnoteMarker label={span.text} />;
      case 'url':
        return <UrlLink span={span} />;
      case 'pageLink': {
        const pageId = getBoundId(bindings, 'links', span.target);
        if (pageId === null) return <UnboundPageLink span={span} onPressMissingLink={onPressMissingLink} />;
        return <BoundPageLink pageId={pageId} span={span} onPressMissingLink={onPressMissingLink} />;
      }
    }
  }

  return (
    <Text
      role={/^h\d$/.test(textRole) ? 'heading' : undefined}
      numberOfLines={numberOfLines}
      style={[typography.style, style]}
    >
      {spans.map((span, index) =>
        span.styles.length === 0 ? (
          <Fragment key={index}>{renderSpan(span)}</Fragment>
        ) : (
          <Text
            key={index}
            style={[
              getFontStyle(span, typography.faces),
              span.styles.includes('strikethrough') && styles.strikethrough,
              span.styles.includes('highlight') && styles.highlight,
            ]}
          >
            {renderSpan(span)}
          </Text>
        ),
      )}
    </Text>
  );
}

const useStyles = createThemedStyles(colors => ({
  code: { fontFamily: fonts.monospace, color: colors.rose, backgroundColor: colors.surfaceMuted },
  tag: { color: colors.primary, backgroundColor: colors.primaryTint },
  strikethrough: { textDecorationLine: 'line-through' },
  highlight: { backgroundColor: colors.amberTint },
}));
