import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { getUserMessage } from '../../domain/errors';
import { Button } from './Button';
import { Sheet, useSheet } from './Sheet';
import { TextField, type TextFieldProps } from './TextField';

interface TextPromptSheetProps {
  title: string;
  field: TextFieldProps;
  initialText?: string;
  submitLabel?: string;
  /** Receives the trimmed text. When it rejects, the sheet stays open and shows the message beside the text. */
  onSubmit(text: string): Promise<unknown>;
  onClose(): void;
}

export function TextPromptSheet({
  title,
  field,
  initialText = '',
  submitLabel = 'Save',
  onSubmit,
  onClose,
}: TextPromptSheetProps): ReactElement {
  const sheet = useSheet(onClose);
  const [text, setText] = useState(initialText);
  const submission = useMutation({ mutationFn: () => onSubmit(text.trim()), onSuccess: () => sheet.close() });
  const isSubmitted = submission.isPending || submission.isSuccess;
  const isEmpty = text.trim() === '';

  function submitText(): void {
    if (!isEmpty && !isSubmitted) submission.mutate();
  }

  return (
    <Sheet
      sheet={sheet}
      title={title}
      hasUnsavedText={!isEmpty && text !== initialText}
      footer={<Button label={submitLabel} disabled={isEmpty} isLoading={isSubmitted} onPress={submitText} />}
    >
      <TextField
        autoFocus
        returnKeyType="done"
        {...field}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
        errorMessage={submission.error ? getUserMessage(submission.error) : undefined}
      />
    </Sheet>
  );
}
