import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { getLineLimit, preventBreaksInParts } from '@/utils/lineBreaks';
import type { ColorName } from '@/utils/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const CONTENT_CLASS_NAME = 'min-h-[52px] flex-1 flex-row items-center gap-3 px-3.5 py-3';

interface RowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  leading?: ReactNode;
  /** A status. It is at the end, or below the text on a narrow screen. */
  badge?: ReactNode;
  /** Static content at the end. A pressable row shows a chevron by default. */
  trailing?: ReactNode;
  /** A second control. It is outside the row's own press target, so screen readers reach both. */
  action?: ReactNode;
  onPress?: () => void;
}

export function Row({
  title,
  titleColor,
  subtitle,
  leading,
  badge,
  trailing,
  action,
  onPress,
}: RowProps): ReactNode {
  const isNarrow = useIsNarrowScreen();
  const hasChevron = onPress !== undefined && trailing === undefined && !action && !badge;
  const content = (
    <>
      {leading}
      <View className="flex-1 gap-0.5">
        <AppText
          variant="row"
          color={titleColor}
          numberOfLines={getLineLimit(title, isNarrow ? 3 : 2)}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" numberOfLines={getLineLimit(subtitle, isNarrow ? 5 : 3)}>
            {preventBreaksInParts(subtitle)}
          </AppText>
        ) : null}
        {badge && isNarrow ? <View className="items-start pt-1">{badge}</View> : null}
      </View>
      {!isNarrow && badge}
      {hasChevron ? <Icon name="chevron-forward" size={18} color="muted" /> : trailing}
    </>
  );
  return (
    <View className="flex-row items-center">
      {onPress ? (
        <Touchable onPress={() => onPress()} className={CONTENT_CLASS_NAME}>
          {content}
        </Touchable>
      ) : (
        <View className={CONTENT_CLASS_NAME}>{content}</View>
      )}
      {action ? <View className="-ml-2 flex-row items-center pr-3">{action}</View> : null}
    </View>
  );
}
