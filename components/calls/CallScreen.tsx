import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { IconButton } from '@/components/common/IconButton';
import { useBottomInset } from '@/components/common/tabBarLayout';
import { ColorScope } from '@/context/ThemeContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { COLORS_BY_SCHEME, HEADER_COLORS } from '@/utils/theme';

import { CallStatus, type CallViewProps } from './CallStatus';

interface CallScreenProps extends CallViewProps, PropsWithChildren {
  /** Hides the avatar, to make room for the keypad. */
  isCompact?: boolean;
  onClose: () => void;
}

/** The full-screen frame of a call. `children` are its controls. */
export function CallScreen({
  party,
  state,
  direction,
  isCompact = false,
  onClose,
  children,
}: CallScreenProps): ReactNode {
  const { t } = useTranslation(['calls', 'common']);
  const workspaceName = useWorkspace().name;
  const paddingTop = Math.max(useSafeAreaInsets().top, 8) + 6;
  const paddingBottom = useBottomInset() + 16;
  const hasEnded = state.status === 'ended';
  return (
    <Modal
      aria-label={t('callWith', { name: party.name })}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <ColorScope colors={HEADER_COLORS} className="flex-1 overflow-hidden">
        <View className="flex-1 bg-header px-4" style={{ paddingTop }}>
          <View className="absolute -right-24 -top-24 h-72 w-72 rounded-full bg-header-circle" />
          <View className="flex-row items-center gap-3 pr-14">
            <IconButton
              icon={hasEnded ? 'close' : 'chevron-down'}
              label={t(hasEnded ? 'common:actions.close' : 'controls.minimize')}
              variant="outlined"
              onPress={onClose}
            />
            <AppText
              variant="label"
              color="secondary"
              numberOfLines={1}
              className="flex-1 text-center"
            >
              {workspaceName}
            </AppText>
          </View>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={{ flexGrow: 1, paddingBottom }}
          >
            <View className="grow items-center justify-center gap-1.5 py-4">
              {!isCompact && (
                <View className="mb-4 rounded-[58px] border border-border p-3">
                  <View className="rounded-[46px] bg-card p-3">
                    <ColorScope colors={COLORS_BY_SCHEME.light} className="shrink-0">
                      <Avatar name={party.number ? party.name : ''} size={104} />
                    </ColorScope>
                  </View>
                </View>
              )}
              <AppText
                variant="title"
                role="heading"
                numberOfLines={isCompact ? 1 : 3}
                className="text-center"
              >
                {party.name}
              </AppText>
              {party.number && !isCompact ? (
                <AppText color="secondary" className="mb-2">
                  {party.number}
                </AppText>
              ) : null}
              <CallStatus state={state} direction={direction} variant="heading" />
            </View>
            {children}
          </ScrollView>
        </View>
      </ColorScope>
    </Modal>
  );
}
