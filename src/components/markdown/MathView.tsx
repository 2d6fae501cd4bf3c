import { useMemo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { fonts, spacing, type ColorName } from '../../constants/theme';
import { useColors } from '../../context/ThemeContext';
import { renderTex } from '../../domain/blocks/renderTex';
import { Banner } from '../common';
import { useBlockTypography } from './blockTypography';

/** TeX's glyphs are smaller than the page fonts' at the same size. */
const MATH_SCALE = 1.12;

function useEmSize(fontSize: number): number {
  return fontSize * MATH_SCALE * useWindowDimensions().fontScale;
}

interface InlineMathProps {
  tex: string;
  fontSize: number;
  color?: ColorName;
}

/** A formula inside a `Text`. Invalid TeX shows as its source. */
export function InlineMath({ tex, fontSize, color = 'text' }: InlineMathProps): ReactElement {
  const colors = useColors();
  const emSize = useEmSize(fontSize);
  const formula = useMemo(() => renderTex(tex, false), [tex]);
  if ('errorMessage' in formula) return <Text style={[styles.source, { color: colors.rose }]}>{tex}</Text>;
  return (
    <View role="img" aria-label={tex} style={{ transform: [{ translateY: formula.depth * emSize }] }}>
      <SvgXml xml={formula.xml} width={formula.width * emSize} height={formula.height * emSize} color={colors[color]} />
    </View>
  );
}

interface DisplayMathProps {
  tex: string;
  /** True while an input shows the source, so that an error does not repeat it. */
  isSourceVisible?: boolean;
}

/** A centred formula that scrolls when it is wide. Invalid TeX shows as its source with the error. */
export function DisplayMath({ tex, isSourceVisible }: DisplayMathProps): ReactElement {
  const { color, fontSize } = useBlockTypography('text').style;
  const sourceStyle = useBlockTypography('math').style;
  const emSize = useEmSize(fontSize);
  const formula = useMemo(() => renderTex(tex, true), [tex]);

  if ('errorMessage' in formula) {
    return (
      <View style={styles.error}>
        {!isSourceVisible && <Text style={sourceStyle}>{tex}</Text>}
        <Banner tone="rose" message={formula.errorMessage} />
      </View>
    );
  }
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.display}>
      <View accessible role="img" aria-label={tex}>
        <SvgXml xml={formula.xml} width={formula.width * emSize} height={formula.height * emSize} color={color} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  source: { fontFamily: fonts.monospace },
  error: { gap: spacing.sm, paddingVertical: spacing.xs },
  display: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.sm },
});
