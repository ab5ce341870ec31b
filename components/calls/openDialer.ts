import { openURL } from 'expo-linking';
import { t } from 'i18next';

import { showToast } from '@/services/toast';

export function openDialer(phone: string): void {
  openURL(`tel:${phone}`).catch(() =>
    showToast({ message: t('contacts:actions.callFailed'), isError: true }),
  );
}
