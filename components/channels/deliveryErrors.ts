import { t } from 'i18next';

import { findErrorText } from '@/services/api/errors';

/** Returns the user text for the stored error code of a message or a channel. */
export function describeDeliveryError(errorCode?: string | null): string {
  return (errorCode && findErrorText(errorCode)) || t('errors.unknown');
}
