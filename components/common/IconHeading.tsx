import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/utils/theme';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

export interface IconHeadingProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

export function IconHeading({ icon, tone, title, message }: IconHeadingProps): ReactNode {
  return (
    <View className="items-center gap-2 py-1">
      <IconTile icon={icon} tone={tone} size={54} />
      <AppText variant="heading" role="heading" className="mt-1 text-center">
        {title}
      </AppText>
      <AppText color="secondary" className="text-center">
        {message}
      </AppText>
    </View>
  );
}
