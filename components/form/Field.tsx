import { type PropsWithChildren, type ReactNode, use, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import type { FieldBinding } from '@/hooks/useForm';
import { hideToast } from '@/services/toast';

import { FormLayoutContext } from './FormLayoutContext';

export interface FieldProps extends Pick<FieldBinding<unknown>, 'error' | 'scrollRequest'> {
  label: string;
  /** The label is then only the control's accessible name. */
  isLabelHidden?: boolean;
  hint?: string;
  className?: string;
}

/** The label, hint and error around one control. */
export function Field({
  label,
  isLabelHidden = false,
  hint,
  error,
  scrollRequest,
  className = '',
  children,
}: PropsWithChildren<FieldProps>): ReactNode {
  const container = useRef<View>(null);
  const layout = use(FormLayoutContext);

  useEffect(() => {
    if (!scrollRequest || !container.current) return;
    // The toast of a refused request would repeat this field's error, or cover it.
    hideToast();
    layout?.scrollToField(container.current);
  }, [layout, scrollRequest]);

  return (
    <View ref={container} collapsable={false} className={`gap-1.5 ${className}`}>
      {!isLabelHidden && (
        <AppText variant="label" color="secondary">
          {label}
        </AppText>
      )}
      {children}
      {error ? (
        <AppText variant="secondary" color="red" role="alert">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? <AppText variant="caption">{hint}</AppText> : null}
    </View>
  );
}
