import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { useQuery } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useAdapters } from '@/context/AdaptersContext';
import { useStoragePrefix } from '@/context/WorkspaceContext';
import { getNotificationFeedOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import type { RoutePath } from '@/services/navigation';
import { DUE_FOLLOW_UPS_HREF } from '@/services/notifications/content';
import { applyFeed } from '@/services/notifications/notifier';

import { useNotificationPermission } from './useNotificationPermission';
import { useNotificationPreferences } from './useNotificationPreferences';
import { getVisibleConversationIds } from './useVisibleConversation';

/** Keeps the device's notifications in step with the open workspace, and opens a tapped one. */
export function useNotifications(): void {
  const { notifications } = useAdapters();
  const storagePrefix = useStoragePrefix();
  const pathname = usePathname();
  const sheets = useBottomSheetModal();
  const isGranted = useNotificationPermission().permission === 'granted';
  const { disabledKinds } = useNotificationPreferences();
  const { data: feed } = useQuery({ ...getNotificationFeedOptions(), enabled: isGranted });

  const openRoute = useEffectEvent((href: RoutePath) => {
    if (href === pathname) return;
    // Sheets are drawn above the stack, so an open one would cover the new screen.
    sheets.dismissAll();
    // Pushing a tab from another screen would stack a second copy of the tabs.
    if (href === DUE_FOLLOW_UPS_HREF && router.canDismiss()) router.dismissTo(href);
    else router.push(href);
  });
  useEffect(() => notifications.addTapListener((href) => openRoute(href)), [notifications]);

  useEffect(() => {
    if (!isGranted || !feed || !disabledKinds) return;
    void applyFeed(notifications, {
      feed,
      storagePrefix,
      disabledKinds,
      visibleConversationIds: getVisibleConversationIds(),
      now: new Date(),
    });
  }, [disabledKinds, feed, isGranted, notifications, storagePrefix]);
}
