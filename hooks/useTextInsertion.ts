import { useRef } from 'react';
import type { TextInputProps } from 'react-native';

import type { FieldBinding } from './useForm';

interface TextInsertion {
  onSelectionChange: TextInputProps['onSelectionChange'];
  insertText: (text: string) => void;
}

/** Inserts text at the cursor of an input, or at the end if it has had no cursor yet. */
export function useTextInsertion({ value, onChange }: FieldBinding<string>): TextInsertion {
  const selection = useRef<{ start: number; end: number }>(null);
  return {
    onSelectionChange: ({ nativeEvent }) => {
      selection.current = nativeEvent.selection;
    },
    insertText: (text) => {
      const { start, end } = selection.current ?? { start: value.length, end: value.length };
      onChange(value.slice(0, start) + text + value.slice(end));
      selection.current = { start: start + text.length, end: start + text.length };
    },
  };
}
