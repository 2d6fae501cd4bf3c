import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { fonts, type ColorName } from '../../constants/theme';
import { useColors } from '../../context/ThemeContext';
import { findMatchRanges } from '../../domain/search/findMatches';

interface HighlightedTextProps {
  text: string;
  /** Folded query words. */
  words: readonly string[];
  matchColor: ColorName;
}

/** Inline content for a Text, with the matches of `words` emphasized. */
export function HighlightedText({ text, words, matchColor }: HighlightedTextProps): ReactElement {
  const color = useColors()[matchColor];
  const ranges = findMatchRanges(text, words);
  return (
    <>
      {ranges.flatMap(({ start, end }, index) => [
        text.slice(ranges[index - 1]?.end, start),
        <Text key={start} style={[styles.match, { color }]}>
          {text.slice(start, end)}
        </Text>,
      ])}
      {text.slice(ranges.at(-1)?.end)}
    </>
  );
}

const styles = StyleSheet.create({
  match: { fontFamily: fonts.semibold },
});
