import type { ReactElement, ReactNode } from 'react';
import { Text, useWindowDimensions, View } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { createThemedStyles, useColors } from '../../context/ThemeContext';
import type { BlockFields } from '../../domain/blocks/blockDrafts';
import { isRightToLeftBlock } from '../../domain/blocks/textDirection';
import { Icon } from '../common';
import { useBlockTypography } from './blockTypography';
import { getCalloutVariant } from './calloutVariants';

interface TextBlockFrameProps {
  block: BlockFields;
  listNumber: number;
  /** Replaces the static marker with a control. */
  marker?: ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

const MARKER_WIDTH = 22;
const MARKER_GAP = 10;
const INDENT_WIDTH = MARKER_WIDTH + MARKER_GAP;
const MAX_VISIBLE_INDENT_LEVEL = 5;

/** Deeper levels share one offset, so that text keeps a usable width on a phone. */
export function getIndentWidth(indentLevel: number = 0): number {
  'worklet';
  return Math.min(indentLevel, MAX_VISIBLE_INDENT_LEVEL) * INDENT_WIDTH;
}

/** The marker and box around a block's text. Every kind has the same tree, so a conversion keeps its input mounted. */
export function TextBlockFrame({
  block,
  listNumber,
  marker,
  header,
  footer,
  children,
}: TextBlockFrameProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const textStyle = useBlockTypography(block.type).style;
  const { fontScale } = useWindowDimensions();
  const { type } = block;
  const isRightToLeft = isRightToLeftBlock(block);
  const callout = type === 'callout' ? getCalloutVariant(block.content) : null;

  function renderStaticMarker(): ReactNode {
    if (callout) return <Icon name={callout.icon} color={callout.tone} />;
    if (type === 'bullet') return <View style={styles.bullet} />;
    if (type === 'numbered') return <Text style={textStyle}>{listNumber}.</Text>;
    if (type === 'todo') return <Icon name={block.checked ? 'checkbox-marked' : 'checkbox-blank-outline'} />;
    return type === 'toggle' && <Icon name="chevron-down" />;
  }

  const shownMarker = marker ?? renderStaticMarker();
  return (
    <View
      collapsable={false}
      style={[
        (type === 'h1' || type === 'h2' || type === 'h3') && styles.heading,
        type === 'quote' && [styles.quote, isRightToLeft ? styles.rightBar : styles.leftBar],
        type === 'code' && styles.box,
        callout && [styles.box, { backgroundColor: colors[`${callout.tone}Tint`] }],
      ]}
    >
      {header}
      <View style={[styles.line, isRightToLeft && styles.reversed]}>
        {shownMarker ? (
          <View style={[styles.marker, { height: textStyle.lineHeight * fontScale }]}>{shownMarker}</View>
        ) : null}
        <View style={styles.text}>
          {children}
          {footer}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  heading: { marginTop: spacing.md },
  quote: { marginVertical: spacing.xs, borderColor: colors.primary },
  leftBar: { paddingLeft: 14, borderLeftWidth: 3 },
  rightBar: { paddingRight: 14, borderRightWidth: 3 },
  box: {
    marginVertical: 2,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radius.field,
    backgroundColor: colors.surfaceMuted,
  },
  line: { flexDirection: 'row', gap: MARKER_GAP },
  reversed: { flexDirection: 'row-reverse' },
  marker: { minWidth: MARKER_WIDTH, alignItems: 'center', justifyContent: 'center' },
  bullet: { width: 6, height: 6, borderRadius: radius.round, backgroundColor: colors.text },
  text: { flex: 1 },
}));
