import type { ReactNode } from 'react';

import { Button, type ButtonProps } from './Button';

/** The dashed button that ends an editable list. */
export function AddButton(props: Pick<ButtonProps, 'label' | 'onPress'>): ReactNode {
  return (
    <Button {...props} variant="link" icon="add" className="border border-dashed border-blue" />
  );
}
