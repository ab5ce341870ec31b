import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { useSessionStore } from '@/context/SessionContext';
import { useDisclosure } from '@/hooks/useDisclosure';
import { countUnsyncedChanges } from '@/services/offline/unsyncedChanges';

/** Asks before signing out, and warns about changes that exist only on this device. */
export function useSignOut(): { requestSignOut: () => void; signOutSheet: ReactNode } {
  const { t } = useTranslation('settings', { keyPrefix: 'signOut' });
  const sessionStore = useSessionStore();
  const sheet = useDisclosure();
  const [unsyncedCount, setUnsyncedCount] = useState(0);

  async function requestSignOut(): Promise<void> {
    const { tokens } = sessionStore.getState();
    if (tokens) setUnsyncedCount(await countUnsyncedChanges(tokens.userId));
    sheet.onOpen();
  }

  return {
    requestSignOut,
    signOutSheet: (
      <ConfirmSheet
        {...sheet}
        icon="log-out-outline"
        title={t('title')}
        message={unsyncedCount > 0 ? t('unsynced', { count: unsyncedCount }) : t('message')}
        confirmLabel={t('confirm')}
        onConfirm={() => void sessionStore.signOut()}
      />
    ),
  };
}
