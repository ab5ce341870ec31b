import { t } from 'i18next';

import type { LessonSummary } from '@/services/api/generated';

const BYTES_PER_KILOBYTE = 1000;

/** Returns "Video · 12 min". */
export function describeLesson({ format, durationMin }: LessonSummary): string {
  const formatLabel = t(`courses:formats.${format}`);
  return durationMin ? `${formatLabel} · ${t('age.minutes', { count: durationMin })}` : formatLabel;
}

export function formatFileSize(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / BYTES_PER_KILOBYTE);
  return kilobytes < BYTES_PER_KILOBYTE
    ? t('courses:fileSize.kilobytes', { size: kilobytes })
    : t('courses:fileSize.megabytes', { size: (kilobytes / BYTES_PER_KILOBYTE).toFixed(1) });
}
