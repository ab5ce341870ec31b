import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { TAB_BAR_HEIGHT, useBottomInset } from '@/components/common/tabBarLayout';
import { Touchable } from '@/components/common/Touchable';
import { ColorScope } from '@/context/ThemeContext';
import { FLOATING_SHADOW, HEADER_COLORS } from '@/utils/theme';

import { CallStatus, type CallViewProps } from './CallStatus';

/** Floats above the app while a call continues, and returns to the call screen. */
export function MinimizedCall({
  party,
  state,
  direction,
  onPress,
}: CallViewProps & { onPress: () => void }): ReactNode {
  const { t } = useTranslation('calls');
  return (
    <View className="absolute right-4" style={{ bottom: useBottomInset() + TAB_BAR_HEIGHT + 12 }}>
      <ColorScope colors={HEADER_COLORS} className="max-w-64">
        <Touchable
          aria-label={t('controls.restore', { name: party.name })}
          onPress={onPress}
          className="min-h-12 flex-row items-center gap-2 rounded-full border border-green bg-header px-4"
          style={{ boxShadow: FLOATING_SHADOW }}
        >
          <Icon name="call" size={17} color="green" />
          <AppText variant="label" numberOfLines={1} className="shrink">
            {party.name}
          </AppText>
          <CallStatus state={state} direction={direction} variant="label" />
        </Touchable>
      </ColorScope>
    </View>
  );
}
