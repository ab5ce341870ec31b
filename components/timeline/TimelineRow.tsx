import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { IconTile } from '@/components/common/IconTile';
import { Touchable } from '@/components/common/Touchable';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';

import type { EventSummary } from './eventSummary';

const SUMMARY_CLASS_NAME = 'min-h-11 justify-center gap-0.5';

interface TimelineRowProps extends PropsWithChildren {
  summary: EventSummary;
  age?: string;
  isLast?: boolean;
  onPress?: () => void;
}

/** An icon on the connecting line, a pressable summary, and `children` below the summary. */
export function TimelineRow({
  summary: { icon, tone, title, detail, status, badge },
  age,
  isLast = false,
  onPress,
  children,
}: TimelineRowProps): ReactNode {
  const isNarrow = useIsNarrowScreen();
  const content = (
    <>
      <View className="flex-row items-baseline gap-2">
        <AppText variant="row" numberOfLines={3} className="flex-1">
          {title}
        </AppText>
        <AppText variant="caption">{status && !isNarrow ? `${status} · ${age}` : age}</AppText>
      </View>
      {detail ? (
        <AppText variant="secondary" numberOfLines={2}>
          {detail}
        </AppText>
      ) : null}
      {badge && (
        <View className="flex-row pt-0.5">
          <Badge {...badge} />
        </View>
      )}
    </>
  );
  return (
    <View className="flex-row gap-3">
      <View className="items-center pt-1.5">
        <IconTile icon={icon} tone={tone} size={32} />
        {!isLast && <View className="-mb-1.5 w-0.5 flex-1 bg-border" />}
      </View>
      <View className="flex-1 gap-1 pb-3">
        {onPress ? (
          <Touchable onPress={onPress} className={SUMMARY_CLASS_NAME}>
            {content}
          </Touchable>
        ) : (
          <View accessible className={SUMMARY_CLASS_NAME}>
            {content}
          </View>
        )}
        {children}
      </View>
    </View>
  );
}
