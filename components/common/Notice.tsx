import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useColors } from '@/context/ThemeContext';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import type { Tone } from '@/utils/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface NoticeProps {
  tone: Tone;
  icon: IconName;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function Notice({ tone, icon, title, message, action }: NoticeProps): ReactNode {
  const isNarrow = useIsNarrowScreen();
  const actionLink = action && (
    <Touchable
      onPress={() => action.onPress()}
      className={`min-h-11 min-w-11 justify-center ${isNarrow ? '-mb-3 -mt-1.5 self-start' : 'items-end'}`}
    >
      <AppText variant="label" color={tone} className="underline">
        {action.label}
      </AppText>
    </Touchable>
  );
  return (
    <View
      role={tone === 'red' ? 'alert' : undefined}
      className="flex-row items-center gap-3 rounded-card px-3.5"
      style={{ backgroundColor: useColors()[`${tone}-tint`] }}
    >
      <Icon name={icon} size={22} color={tone} />
      <View className="flex-1 py-3">
        {title ? (
          <AppText variant="row" color={tone}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="secondary" color={tone}>
          {message}
        </AppText>
        {isNarrow && actionLink}
      </View>
      {!isNarrow && actionLink}
    </View>
  );
}
