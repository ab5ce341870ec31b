import { setStringAsync } from 'expo-clipboard';
import { t } from 'i18next';

import { showToast } from './toast';

export async function copyText(text: string): Promise<void> {
  await setStringAsync(text);
  showToast({ message: t('copied') });
}
