import type { IconName } from '@/components/common/Icon';
import type { CustomFieldType } from '@/services/api/generated';
import type { Tone } from '@/utils/theme';

export const CUSTOM_FIELD_STYLES: Record<CustomFieldType, { icon: IconName; tone: Tone }> = {
  text: { icon: 'text-outline', tone: 'blue' },
  number: { icon: 'calculator-outline', tone: 'green' },
  date: { icon: 'calendar-number-outline', tone: 'violet' },
  choice: { icon: 'list-outline', tone: 'amber' },
};
