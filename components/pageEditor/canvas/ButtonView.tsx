import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ButtonPropsOutput } from '@/services/api/generated';

import { CanvasButton, CanvasIcon, useCardStyle } from './CanvasShapes';
import { CanvasNote, CanvasText, DetailText } from './CanvasText';

export function ButtonView({ label, layout, note }: ButtonPropsOutput): ReactNode {
  const cardStyle = useCardStyle();
  if (layout !== 'row')
    return (
      <>
        <CanvasButton label={label} isOutlined={layout === 'outline'} />
        <CanvasNote text={note} />
      </>
    );
  return (
    <View
      className="min-h-[60px] w-full flex-row items-center gap-3"
      style={{ ...cardStyle, paddingVertical: 8 }}
    >
      <View className="flex-1">
        <CanvasText font="strong" align="left">
          {label}
        </CanvasText>
        <DetailText text={note} />
      </View>
      <CanvasIcon name="chevron-forward" />
    </View>
  );
}
