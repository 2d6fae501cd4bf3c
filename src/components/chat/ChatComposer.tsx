import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { fonts, shadows, sizes, spacing, typography } from '../../constants/theme';
import { createThemedStyles, useColors, useColorSchemeName } from '../../context/ThemeContext';
import { showErrorToast } from '../../hooks/core/toasts';
import { useTextDraft } from '../../hooks/core/useTextDraft';
import { IconButton } from '../common';

interface ChatComposerProps {
  initialText?: string;
  onSend(text: string): Promise<void>;
  /** Given while an answer is being generated. */
  onStop?(): void;
}

/** The draft is stored as it is typed, and cleared only after the question is saved. */
export function ChatComposer({ initialText, onSend, onStop }: ChatComposerProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const scheme = useColorSchemeName();
  const draft = useTextDraft('chatDraft');
  const [hasTyped, setHasTyped] = useState(false);
  const text = initialText && !hasTyped ? initialText : draft.text;

  function changeText(newText: string): void {
    setHasTyped(true);
    draft.setText(newText);
  }
  const submission = useMutation({ mutationFn: onSend, onSuccess: () => changeText(''), onError: showErrorToast });

  function sendQuestion(): void {
    if (text.trim() !== '' && !onStop && !submission.isPending) submission.mutate(text.trim());
  }

  return (
    <View style={styles.bar}>
      <TextInput
        aria-label="Ask your notes"
        placeholder="Ask your notes"
        multiline
        submitBehavior="blurAndSubmit"
        value={text}
        onChangeText={changeText}
        onSubmitEditing={sendQuestion}
        returnKeyType="send"
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        keyboardAppearance={scheme}
        style={styles.input}
      />
      {onStop ? (
        <IconButton variant="filled" icon="stop" label="Stop" onPress={onStop} />
      ) : (
        <IconButton variant="filled" icon="arrow-up" label="Send" onPress={sendQuestion} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    padding: spacing.xs,
    borderRadius: sizes.row / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    maxHeight: 140,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.md,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
}));
