import type { ReactNode } from 'react';
import { formatWithMask } from 'react-native-mask-input';

import { useWorkspace } from '@/context/WorkspaceContext';
import { buildPhoneMask } from '@/utils/phoneNumbers';

import { TextField, type TextFieldProps } from './TextField';

/** Masks a number of the workspace's country, or of any country after "+". See normalizePhoneNumber. */
export function PhoneField({ value, onChange, ...props }: TextFieldProps): ReactNode {
  const { country } = useWorkspace();

  function applyMask(text: string): string {
    return formatWithMask({ text, mask: buildPhoneMask(text, country) }).masked;
  }

  return (
    <TextField
      inputMode="tel"
      {...props}
      value={applyMask(value)}
      onChange={(text) => onChange(applyMask(text))}
    />
  );
}
