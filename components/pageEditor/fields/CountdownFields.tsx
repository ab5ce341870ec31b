import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateTimeField } from '@/components/form/DateTimeField';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useNow } from '@/hooks/useNow';
import { formatTimeZone, getLocalDay, getWallTime, getZonedInstant } from '@/utils/dates';

import { type BlockFieldsProps, createFieldBinder } from './fieldBinding';
import { OptionRow } from './OptionRows';
import { LineField } from './TextInputs';

export function CountdownFields(props: BlockFieldsProps<'countdown'>): ReactNode {
  const { t } = useTranslation('funnels', { keyPrefix: 'fields' });
  const bindField = createFieldBinder(props);
  const { timeZone } = useWorkspace();
  const now = useNow();
  const endsAt = props.values.endsAt ?? now;
  const day = getLocalDay(endsAt, timeZone);
  const time = getWallTime(endsAt, timeZone);

  function setEnd(endDay: string, endTime: string): void {
    props.onChange({ endsAt: getZonedInstant(endDay, endTime, timeZone).toISOString() });
  }

  return (
    <>
      <View className="flex-row gap-2">
        <DateTimeField
          label={t('endDay')}
          mode="date"
          value={day}
          onChange={(value) => setEnd(value, time)}
          className="flex-[3]"
        />
        <DateTimeField
          label={t('endTime')}
          hint={formatTimeZone(timeZone)}
          mode="time"
          value={time}
          onChange={(value) => setEnd(day, value)}
          className="flex-[2]"
        />
      </View>
      <LineField {...bindField('label')} label={t('eyebrow')} />
      <LineField {...bindField('expiredText')} label={t('expiredText')} />
      <OptionRow {...bindField('layout')} label={t('layout')} options={['tiles', 'plain']} />
    </>
  );
}
