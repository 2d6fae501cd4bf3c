import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { radius, sizes, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { Icon } from '../common';
import { MarkdownView } from '../markdown/MarkdownView';

interface QuizChoiceProps {
  markdown: string;
  isCorrect: boolean;
  isChosen: boolean;
  /** True once any choice was made. The correct choice and a wrong chosen one are then marked. */
  isAnswered: boolean;
  onPress(): void;
}

export function QuizChoice({ markdown, isCorrect, isChosen, isAnswered, onPress }: QuizChoiceProps): ReactElement {
  const styles = useStyles();
  const isMarked = isAnswered && (isCorrect || isChosen);

  // Touchable would dim the disabled choices, and they must stay readable.
  return (
    <Pressable
      role="radio"
      aria-checked={isChosen}
      disabled={isAnswered}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.choice,
        pressed && styles.pressed,
        isMarked && (isCorrect ? styles.correct : styles.wrong),
      ]}
    >
      <View style={styles.text}>
        <MarkdownView markdown={markdown} />
      </View>
      {isMarked ? (
        <Icon name={isCorrect ? 'check-circle' : 'close-circle'} color={isCorrect ? 'green' : 'rose'} />
      ) : (
        <Icon name="circle-outline" color={isAnswered ? 'border' : 'textSecondary'} />
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles(colors => ({
  choice: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  text: { flex: 1 },
  pressed: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  correct: { borderColor: colors.green, backgroundColor: colors.greenTint },
  wrong: { borderColor: colors.rose, backgroundColor: colors.roseTint },
}));
