import type { ReactElement } from 'react';
import { parseAddress } from '../../../domain/editor/editorFields';
import { TextPromptSheet, urlFieldProps } from '../../common';

interface AddressSheetProps {
  title: string;
  initialUrl?: string;
  onSubmit(url: string): void;
  onClose(): void;
}

export function AddressSheet({ title, initialUrl, onSubmit, onClose }: AddressSheetProps): ReactElement {
  return (
    <TextPromptSheet
      title={title}
      field={{ label: 'Web address', ...urlFieldProps }}
      initialText={initialUrl}
      submitLabel="Add link"
      onSubmit={async address => onSubmit(parseAddress(address))}
      onClose={onClose}
    />
  );
}
