import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { getErrorMessage } from '@/services/api/errors';
import { PasskeyError } from '@/services/device/passkeys';

/** Shows a failure of the device or the server. Cancelling the system prompt is not one. */
export function PasskeyErrorNotice({ error }: { error: Error | null }): ReactNode {
  const { t } = useTranslation('device', { keyPrefix: 'passkeys.failures' });
  const reason = error instanceof PasskeyError ? error.reason : undefined;
  if (!error || reason === 'cancelled') return null;
  return (
    <Notice
      tone="red"
      icon="alert-circle-outline"
      message={reason ? t(reason) : getErrorMessage(error)}
    />
  );
}
