import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

/** Two short facts below the row of a Card, one at each end. */
export function CardFooter({ children }: PropsWithChildren): ReactNode {
  return (
    <View className="mx-3.5 flex-row flex-wrap items-center justify-between gap-x-3 border-t border-border py-2.5">
      {children}
    </View>
  );
}
