import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { RowGroup } from '@/components/common/Card';
import { Icon, type IconName } from '@/components/common/Icon';
import { Section } from '@/components/common/Section';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useNow } from '@/hooks/useNow';
import type { AppointmentReminder, ReminderStatus } from '@/services/api/generated';
import { formatDate, formatDuration, formatTime, getLocalDay } from '@/utils/dates';
import type { ColorName } from '@/utils/theme';

import type { AppointmentProps } from './AppointmentLoader';

const ICON_BY_STATUS: Record<ReminderStatus, { name: IconName; color: ColorName }> = {
  scheduled: { name: 'time-outline', color: 'muted' },
  sending: { name: 'paper-plane-outline', color: 'blue' },
  sent: { name: 'checkmark-circle', color: 'green' },
  failed: { name: 'alert-circle', color: 'red' },
  skipped: { name: 'remove-circle-outline', color: 'muted' },
};

export function RemindersSection({
  appointment: { reminders, status },
}: AppointmentProps): ReactNode {
  const { t } = useTranslation('appointments', { keyPrefix: 'reminders' });
  if (reminders.length === 0 && status !== 'booked') return null;
  return (
    <Section title={t('title')}>
      <RowGroup>
        {reminders.map((reminder, index) => (
          <ReminderRow key={index} reminder={reminder} />
        ))}
        {reminders.length === 0 && (
          <AppText color="secondary" className="p-3.5">
            {t('none')}
          </AppText>
        )}
      </RowGroup>
    </Section>
  );
}

function ReminderRow({ reminder }: { reminder: AppointmentReminder }): ReactNode {
  const { t } = useTranslation('appointments', { keyPrefix: 'reminders' });
  const { timeZone } = useWorkspace();
  const { channel, offsetMin, dueAt, status } = reminder;
  const isDueToday = getLocalDay(dueAt, timeZone) === getLocalDay(useNow(), timeZone);
  const dueText = isDueToday ? formatTime(dueAt, timeZone) : formatDate(dueAt, timeZone);
  return (
    <View accessible className="min-h-11 flex-row items-center gap-2.5 px-3.5 py-2">
      <Icon {...ICON_BY_STATUS[status]} size={18} />
      <AppText className="flex-1">
        {t(offsetMin > 0 ? 'before' : 'atStart', {
          channel: t(`channels.${channel}`),
          duration: formatDuration(offsetMin),
        })}
      </AppText>
      <AppText variant="caption" color={status === 'failed' ? 'red' : 'muted'}>
        {status === 'scheduled' ? dueText : t(`status.${status}`)}
      </AppText>
    </View>
  );
}
