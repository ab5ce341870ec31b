import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SectionProps extends PropsWithChildren {
  title: string;
  action?: { label: string; onPress: () => void };
}

/** An explanation below a card. */
export function Footnote({ children }: PropsWithChildren): ReactNode {
  return (
    <AppText variant="caption" className="px-0.5">
      {children}
    </AppText>
  );
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <View>
      <View className="min-h-9 flex-row items-center gap-3 px-0.5">
        <AppText variant="section" role="heading" className="flex-1">
          {title}
        </AppText>
        {action && (
          <Touchable
            onPress={() => action.onPress()}
            className="-my-1 min-h-11 min-w-11 items-end justify-center"
          >
            <AppText variant="label" color="blue">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
      <View className="gap-2">{children}</View>
    </View>
  );
}
