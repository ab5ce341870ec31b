import type { ReactNode } from 'react';

import { useWorkspace } from '@/context/WorkspaceContext';

import { TextField, type TextFieldProps } from './TextField';

/** The value is text. Convert it with formatAmountInput and parseMinorAmount. */
export function MoneyField(props: TextFieldProps): ReactNode {
  const { currency, currencyExponent } = useWorkspace();
  return (
    <TextField
      inputMode={currencyExponent > 0 ? 'decimal' : 'numeric'}
      suffix={currency}
      {...props}
    />
  );
}
