import type { ReactNode } from 'react';

import { TextField, type TextFieldProps, URL_INPUT } from '@/components/form/TextField';
import { MAX_SHORT_TEXT_LENGTH } from '@/utils/limits';

// The limits of the server's block schema. A longer value would make the draft unsavable.
export function LineField(props: TextFieldProps): ReactNode {
  return <TextField maxLength={MAX_SHORT_TEXT_LENGTH} {...props} />;
}

export function ParagraphsField(props: TextFieldProps): ReactNode {
  return <TextField maxLength={5000} multiline {...props} />;
}

export function LinkField(props: TextFieldProps): ReactNode {
  return <TextField maxLength={2000} {...URL_INPUT} {...props} />;
}
