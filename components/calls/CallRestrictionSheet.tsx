import { openSettings } from 'expo-linking';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import type { SheetControl } from '@/components/common/Sheet';
import { useWorkspace } from '@/context/WorkspaceContext';

import { openDialer } from './openDialer';

const RESTRICTION_STYLES = {
  offline: { icon: 'cloud-offline-outline', tone: 'amber' },
  notConnected: { icon: 'call-outline', tone: 'green' },
  microphoneDenied: { icon: 'mic-off-outline', tone: 'amber' },
} as const;

export type CallRestriction = keyof typeof RESTRICTION_STYLES;

interface CallRestrictionSheetProps extends SheetControl {
  restriction: CallRestriction;
  phone: string;
}

export function CallRestrictionSheet({
  isOpen,
  onClose,
  restriction,
  phone,
}: CallRestrictionSheetProps): ReactNode {
  const { t } = useTranslation('calls');
  const isOwner = useWorkspace().role === 'owner';
  const canConnect = isOwner && restriction === 'notConnected';

  function closeAndRun(action: () => unknown): void {
    onClose();
    action();
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      {...RESTRICTION_STYLES[restriction]}
      title={t(`restriction.${restriction}.title`)}
      message={t(
        canConnect ? 'restriction.notConnected.connectHint' : `restriction.${restriction}.message`,
      )}
      confirmLabel={t('useDialer')}
      onConfirm={() => closeAndRun(() => openDialer(phone))}
    >
      {restriction === 'microphoneDenied' && (
        <Button
          label={t('microphone.openSettings')}
          icon="settings-outline"
          variant="tinted"
          onPress={() => closeAndRun(openSettings)}
        />
      )}
      {canConnect && (
        <Button
          label={t('restriction.notConnected.connect')}
          variant="tinted"
          onPress={() => closeAndRun(() => router.push('/settings/channels/call'))}
        />
      )}
    </ConfirmSheet>
  );
}
