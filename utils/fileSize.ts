import { t } from 'i18next';

const BYTES_PER_KILOBYTE = 1000;

export function formatFileSize(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / BYTES_PER_KILOBYTE);
  return kilobytes < BYTES_PER_KILOBYTE
    ? t('fileSize.kilobytes', { size: kilobytes })
    : t('fileSize.megabytes', { size: (kilobytes / BYTES_PER_KILOBYTE).toFixed(1) });
}
