import { useCallback, useEffect, useRef, useState } from 'react';
import { usePlatform } from '../../context/ServicesContext';
import type { CellValue, PropertyType } from '../../domain/databases/databaseTypes';
import {
  formatTypedValue,
  getDeviceDecimalSeparator,
  parseTypedValue,
} from '../../domain/databases/values/typedValues';

export interface TypedValueOptions {
  type: PropertyType;
  initialValue: CellValue;
  /** Replaces `initialValue`, and is saved even when the user types nothing. */
  unsavedValue?: CellValue;
  /** False when a valid prefix must not replace the stored value, such as the "12" of "12 apples". */
  savesWhileTyping: boolean;
  onSave(value: CellValue): void;
  /** Called when the field unmounts with text that is not a value of `type`. */
  onReject?(text: string, errorMessage: string): void;
}

interface TypedValueField {
  text: string;
  errorMessage: string | undefined;
  setText(text: string): void;
}

const SAVE_INTERVAL_MS = 300;

/** The text of a field that edits one value. Valid text is saved when the field unmounts or the app is backgrounded. */
export function useTypedValue(options: TypedValueOptions): TypedValueField {
  const { lifecycle } = usePlatform();
  const [decimalSeparator] = useState(getDeviceDecimalSeparator);
  const [text, setText] = useState(() =>
    formatTypedValue(options.unsavedValue ?? options.initialValue, decimalSeparator),
  );
  const unsavedTextRef = useRef(options.unsavedValue === undefined ? null : text);
  const optionsRef = useRef(options);

  useEffect(() => {
    optionsRef.current = options;
  });

  /** Returns the error message when the unsaved text is invalid. */
  const saveText = useCallback((): string | undefined => {
    if (unsavedTextRef.current === null) return undefined;
    const typedValue = parseTypedValue(unsavedTextRef.current, optionsRef.current.type, decimalSeparator);
    if (typedValue.errorMessage !== undefined) return typedValue.errorMessage;
    unsavedTextRef.current = null;
    optionsRef.current.onSave(typedValue.value);
    return undefined;
  }, [decimalSeparator]);

  useEffect(() => {
    const timer = optionsRef.current.savesWhileTyping ? setInterval(saveText, SAVE_INTERVAL_MS) : undefined;
    const unsubscribe = lifecycle.subscribe(saveText);
    return () => {
      if (timer !== undefined) clearInterval(timer);
      unsubscribe();
      const errorMessage = saveText();
      if (errorMessage) optionsRef.current.onReject?.(unsavedTextRef.current ?? '', errorMessage);
    };
  }, [lifecycle, saveText]);

  return {
    text,
    errorMessage: parseTypedValue(text, options.type, decimalSeparator).errorMessage,
    setText(newText) {
      unsavedTextRef.current = newText;
      setText(newText);
    },
  };
}
