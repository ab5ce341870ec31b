import { t } from 'i18next';

import type { LessonSummary } from '@/services/api/generated';

/** Returns "Video · 12 min". */
export function describeLesson({ format, durationMin }: LessonSummary): string {
  const formatLabel = t(`courses:formats.${format}`);
  return durationMin ? `${formatLabel} · ${t('age.minutes', { count: durationMin })}` : formatLabel;
}
