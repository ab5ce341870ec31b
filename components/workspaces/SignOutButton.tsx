import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/IconButton';
import { useSignOut } from '@/components/settings/useSignOut';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation('auth');
  const { requestSignOut, signOutSheet } = useSignOut();
  return (
    <>
      <IconButton
        icon="log-out-outline"
        label={t('signOut')}
        variant="outlined"
        onPress={requestSignOut}
      />
      {signOutSheet}
    </>
  );
}
