import type { ReactNode } from 'react';

import { TextField, type TextFieldProps, URL_INPUT } from '@/components/form/TextField';
import { MAX_SHORT_TEXT_LENGTH, MAX_URL_LENGTH } from '@/utils/limits';

const MAX_PARAGRAPHS_LENGTH = 5000;

// The limits of the server's block schema. A longer value would make the draft unsavable.
export function LineField(props: TextFieldProps): ReactNode {
  return <TextField maxLength={MAX_SHORT_TEXT_LENGTH} {...props} />;
}

export function ParagraphsField(props: TextFieldProps): ReactNode {
  return <TextField maxLength={MAX_PARAGRAPHS_LENGTH} multiline {...props} />;
}

export function LinkField(props: TextFieldProps): ReactNode {
  return <TextField maxLength={MAX_URL_LENGTH} {...URL_INPUT} {...props} />;
}
