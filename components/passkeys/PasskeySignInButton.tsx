import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { useAdapters } from '@/context/AdaptersContext';
import { usePasskeySignIn } from '@/hooks/usePasskeys';

import { PasskeyErrorNotice } from './PasskeyErrorNotice';

export function PasskeySignInButton(): ReactNode {
  const { t } = useTranslation('device');
  const { passkeys } = useAdapters();
  const signIn = usePasskeySignIn();
  if (!passkeys.isSupported()) return null;
  return (
    <>
      <Button
        label={t('passkeys.signIn')}
        icon="finger-print"
        variant="tinted"
        isLoading={signIn.isPending}
        onPress={signIn.mutate}
      />
      <PasskeyErrorNotice error={signIn.error} />
    </>
  );
}
