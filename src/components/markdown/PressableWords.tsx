import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { splitWords } from '../../domain/inline/splitWords';

interface PressableWordsProps {
  text: string;
  /** The offset of `text` in its block's source. */
  start: number;
  onPressOffset?(offset: number): void;
}

const MAX_TARGET_COUNT = 200;

/** Reports the source offset after a pressed word. React Native has no API that maps a point in a `Text` to an offset. */
export function PressableWords({ text, start, onPressOffset }: PressableWordsProps): ReactNode {
  if (!onPressOffset) return text;
  return splitWords(text, MAX_TARGET_COUNT).map((word, index) => (
    <Text key={index} role="none" suppressHighlighting onPress={() => onPressOffset(start + word.endOffset)}>
      {word.text}
    </Text>
  ));
}
