import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CHANNEL_STYLES } from '@/components/channels/channelStyles';
import { Avatar } from '@/components/common/Avatar';
import { Icon } from '@/components/common/Icon';
import { useColors } from '@/context/ThemeContext';
import type { Channel } from '@/services/api/generated';

export function ChannelAvatar({ name, channel }: { name: string; channel: Channel }): ReactNode {
  const { icon, tone } = CHANNEL_STYLES[channel];
  return (
    <View>
      <Avatar name={name} />
      <View
        className="absolute -bottom-1.5 -right-1.5 h-[22px] w-[22px] items-center justify-center rounded-full border-2 border-card"
        style={{ backgroundColor: useColors()[tone] }}
      >
        <Icon name={icon} size={11} color="card" />
      </View>
    </View>
  );
}
