import { createContext } from 'react';
import type { TextInput, View } from 'react-native';

export interface FormLayout {
  scrollToField: (field: View) => void;
  /** The mounted text inputs, in the order in which the return key visits them. */
  inputs: Set<TextInput>;
}

export const FormLayoutContext = createContext<FormLayout | null>(null);
