import type { ReactElement } from 'react';
import { parseAddress } from '../../../domain/editor/editorFields';
import { TextPromptSheet, type TextFieldProps } from '../../common';

interface AddressSheetProps {
  title: string;
  initialUrl?: string;
  onSubmit(url: string): void;
  onClose(): void;
}

export const addressFieldProps = {
  placeholder: 'https://',
  keyboardType: 'url',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies Partial<TextFieldProps>;

export function AddressSheet({ title, initialUrl, onSubmit, onClose }: AddressSheetProps): ReactElement {
  return (
    <TextPromptSheet
      title={title}
      field={{ label: 'Web address', ...addressFieldProps }}
      initialText={initialUrl}
      submitLabel="Add link"
      onSubmit={async address => onSubmit(parseAddress(address))}
      onClose={onClose}
    />
  );
}
