import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/common/ActionSheet';
import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { EventType } from '@/services/api/generated';
import type { Tone } from '@/utils/theme';

const FILTER_NAMES = [
  'all',
  'notes',
  'messages',
  'bookings',
  'payments',
  'forms',
  'courses',
  'tags',
  'stages',
] as const;

export type TimelineFilterName = (typeof FILTER_NAMES)[number];

export const TIMELINE_FILTERS: Record<
  TimelineFilterName,
  { icon: IconName; tone: Tone; types?: EventType[] }
> = {
  all: { icon: 'time', tone: 'blue' },
  notes: { icon: 'document-text', tone: 'pink', types: ['note_added'] },
  messages: { icon: 'chatbubble', tone: 'amber', types: ['message'] },
  bookings: {
    icon: 'calendar',
    tone: 'violet',
    types: [
      'booking_made',
      'appointment_rescheduled',
      'appointment_cancelled',
      'appointment_completed',
      'appointment_no_show',
    ],
  },
  payments: { icon: 'card', tone: 'green', types: ['payment_succeeded', 'payment_refunded'] },
  forms: { icon: 'clipboard', tone: 'sky', types: ['form_submitted'] },
  courses: {
    icon: 'school',
    tone: 'pink',
    types: ['course_enrolled', 'course_revoked', 'lesson_completed'],
  },
  tags: { icon: 'pricetag', tone: 'slate', types: ['tag_added', 'tag_removed'] },
  stages: { icon: 'flag', tone: 'violet', types: ['stage_changed'] },
};

interface TimelineFilterProps {
  value: TimelineFilterName;
  onChange: (value: TimelineFilterName) => void;
}

export function TimelineFilter({ value, onChange }: TimelineFilterProps): ReactNode {
  const { t } = useTranslation('contacts');
  const sheet = useDisclosure();
  const label = t(`timeline.filters.${value}`);
  return (
    <>
      <Touchable
        aria-label={t('timeline.filterLabel', { filter: label })}
        onPress={sheet.onOpen}
        className="-my-2 min-h-11 flex-row items-center gap-1 self-start"
      >
        <AppText variant="label" color="secondary">
          {label}
        </AppText>
        <Icon name="chevron-down" size={15} />
      </Touchable>
      <ActionSheet
        {...sheet}
        title={t('timeline.filterTitle')}
        actions={FILTER_NAMES.map((name) => ({
          ...TIMELINE_FILTERS[name],
          label: t(`timeline.filters.${name}`),
          onPress: () => onChange(name),
        }))}
      />
    </>
  );
}
