import type { ReactElement } from 'react';
import { useTypedValue, type TypedValueOptions } from '../../../hooks/databases/useTypedValue';
import { TextField, type TextFieldProps } from '../../common';
import { valueInputProps } from './valueInputProps';

type ValueFieldProps = TextFieldProps & Pick<TypedValueOptions, 'type' | 'initialValue' | 'unsavedValue' | 'onSave'>;

/** A labelled field that saves its text, as a value of `type`, while the user types. */
export function ValueField({ type, initialValue, unsavedValue, onSave, ...fieldProps }: ValueFieldProps): ReactElement {
  const { text, setText, errorMessage } = useTypedValue({
    type,
    initialValue,
    unsavedValue,
    onSave,
    savesWhileTyping: true,
  });
  return (
    <TextField
      {...valueInputProps[type]}
      {...fieldProps}
      value={text}
      onChangeText={setText}
      errorMessage={errorMessage ?? fieldProps.errorMessage}
    />
  );
}
