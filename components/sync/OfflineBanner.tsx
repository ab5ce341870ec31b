import { router, usePathname } from 'expo-router';
import { type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { OfflineContext } from '@/context/OfflineContext';
import { useColors } from '@/context/ThemeContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Tone } from '@/utils/theme';

import { useSyncState } from './useSyncState';

/** Says that the device is offline and, in a workspace, what is waiting to sync. */
export function OfflineBanner(): ReactNode {
  return use(OfflineContext) ? <SyncBanner /> : <ConnectionBanner />;
}

function ConnectionBanner(): ReactNode {
  const { t } = useTranslation('sync');
  return (
    !useIsOnline() && (
      <Banner tone="amber" icon="cloud-offline-outline" message={t('banner.offline')} />
    )
  );
}

function SyncBanner(): ReactNode {
  const { t } = useTranslation('sync');
  const isOnline = useIsOnline();
  const { reviewEntries, waitingEntries, reviewDrafts, waitingDrafts } = useSyncState();
  const attentionCount = reviewEntries.length + reviewDrafts.length;
  // Online, a draft waits briefly after every keystroke, which must not show a banner.
  const delayedDrafts = waitingDrafts.filter(({ status }) => !isOnline || status === 'failed');
  const count = waitingEntries.length + delayedDrafts.length;

  if (!isOnline && count > 0)
    return (
      <Banner
        tone="amber"
        icon="cloud-offline-outline"
        message={t('banner.offlinePending', { count })}
        hasLink
      />
    );
  if (isOnline && attentionCount > 0)
    return (
      <Banner
        tone="red"
        icon="alert-circle-outline"
        message={t('banner.attention', { count: attentionCount })}
        hasLink
      />
    );
  if (count > 0)
    return (
      <Banner tone="blue" icon="sync-outline" message={t('banner.syncing', { count })} hasLink />
    );
  return <ConnectionBanner />;
}

interface BannerProps {
  tone: Tone;
  icon: IconName;
  message: string;
  hasLink?: boolean;
}

function Banner({ tone, icon, message, hasLink = false }: BannerProps): ReactNode {
  const isOnSyncScreen = usePathname() === '/sync';
  const { t } = useTranslation('sync');
  return (
    <View
      role="status"
      aria-live="polite"
      className="min-h-11 flex-row items-center gap-2 px-4"
      style={{ backgroundColor: useColors()[`${tone}-tint`] }}
    >
      <Icon name={icon} size={18} color={tone} />
      <AppText variant="label" color={tone} className="flex-1 py-1.5">
        {message}
      </AppText>
      {hasLink && !isOnSyncScreen && (
        <Touchable
          onPress={() => router.navigate('/sync')}
          className="min-h-11 min-w-11 items-end justify-center"
        >
          <AppText variant="label" color={tone} className="underline">
            {t('banner.view')}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}
