import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** The base of every control: it has a role and shows that it is pressed. */
export function Touchable({
  role = 'button',
  className = '',
  ...props
}: PressableProps): ReactNode {
  return <Pressable role={role} className={`active:opacity-70 ${className}`} {...props} />;
}
