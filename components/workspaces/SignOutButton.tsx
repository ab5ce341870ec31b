import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/IconButton';
import { useSessionStore } from '@/context/SessionContext';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation('auth');
  const sessionStore = useSessionStore();
  return (
    <IconButton
      icon="log-out-outline"
      label={t('signOut')}
      variant="outlined"
      onPress={() => void sessionStore.signOut()}
    />
  );
}
