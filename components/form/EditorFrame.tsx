import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

interface EditorFrameProps extends PropsWithChildren {
  isFocused: boolean;
  isInvalid: boolean;
  footer?: ReactNode;
}

/** The card around a long-form input and its tools. */
export function EditorFrame({
  isFocused,
  isInvalid,
  footer,
  children,
}: EditorFrameProps): ReactNode {
  const validBorder = isFocused ? 'border-accent' : 'border-border';
  return (
    <View
      className={`overflow-hidden rounded-card border-[1.5px] bg-card ${isInvalid ? 'border-red' : validBorder}`}
    >
      {children}
      {footer ? (
        <View className="mx-3.5 flex-row items-center gap-3 border-t border-border">{footer}</View>
      ) : null}
    </View>
  );
}
