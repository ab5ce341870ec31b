import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { RowGroup } from '@/components/common/Card';
import { Chip } from '@/components/common/Chip';
import { ChoiceRow } from '@/components/common/ChoiceRow';
import { Section } from '@/components/common/Section';
import { Sheet } from '@/components/common/Sheet';
import { DateTimeField } from '@/components/form/DateTimeField';
import { Field } from '@/components/form/Field';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { FieldBinding } from '@/hooks/useForm';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import {
  formatDateTime,
  formatTimeZone,
  getLocalDay,
  getWallTime,
  getZonedInstant,
  shiftDay,
} from '@/utils/dates';

const DEFAULT_TIME = '09:00';

/** `value` is an ISO timestamp, or null to send now. */
export function SendTimeSection({
  value,
  onChange,
  ...field
}: FieldBinding<string | null>): ReactNode {
  const { t } = useTranslation('campaigns', { keyPrefix: 'sendTime' });
  const { timeZone } = useWorkspace();
  const isNarrow = useIsNarrowScreen();

  function selectSchedule(): void {
    const tomorrow = shiftDay(getLocalDay(new Date(), timeZone), 1);
    onChange(value ?? getZonedInstant(tomorrow, DEFAULT_TIME, timeZone).toISOString());
  }

  return (
    <Section title={t('title')}>
      <Field
        {...field}
        label={t('title')}
        isLabelHidden
        hint={value ? formatTimeZone(timeZone) : undefined}
      >
        <RowGroup>
          <ChoiceRow title={t('now')} isSelected={value === null} onPress={() => onChange(null)} />
          <View className={isNarrow ? '' : 'flex-row flex-wrap items-center'}>
            <View className="min-w-36 grow">
              <ChoiceRow
                title={t('schedule')}
                isSelected={value !== null}
                onPress={selectSchedule}
              />
            </View>
            {value !== null && (
              <View className={isNarrow ? '-mt-1 items-start pb-2.5 pl-12' : 'px-3.5 py-1'}>
                <SendTimeChip value={value} onChange={onChange} />
              </View>
            )}
          </View>
        </RowGroup>
      </Field>
    </Section>
  );
}

function SendTimeChip({ value, onChange }: FieldBinding<string>): ReactNode {
  const { t } = useTranslation(['campaigns', 'common']);
  const { timeZone } = useWorkspace();
  const sheet = useDisclosure();
  const day = getLocalDay(value, timeZone);
  const time = getWallTime(value, timeZone);

  function setSendTime(newDay: string, newTime: string): void {
    onChange(getZonedInstant(newDay, newTime, timeZone).toISOString());
  }

  return (
    <>
      <Chip label={formatDateTime(value, timeZone)} variant="tinted" onPress={sheet.onOpen} />
      <Sheet {...sheet} title={t('sendTime.sheetTitle')}>
        <DateTimeField
          label={t('sendTime.date')}
          mode="date"
          value={day}
          onChange={(newDay) => setSendTime(newDay, time)}
        />
        <DateTimeField
          label={t('sendTime.time')}
          hint={formatTimeZone(timeZone)}
          mode="time"
          value={time}
          onChange={(newTime) => setSendTime(day, newTime)}
        />
        <Button label={t('common:actions.done')} onPress={sheet.onClose} />
      </Sheet>
    </>
  );
}
