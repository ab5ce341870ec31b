import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { parseDayParameter, parseTimeParameter } from '@/components/calendar/routeParameters';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useNow } from '@/hooks/useNow';
import { createTimeOffMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { getLocalDay } from '@/utils/dates';
import { createId } from '@/utils/ids';

import { TimeOffForm } from './TimeOffForm';
import { createAllDayValues, createOneHourValues } from './timeOffValues';

export function NewTimeOffScreen(): ReactNode {
  const { t } = useTranslation('availability');
  const { timeZone } = useWorkspace();
  const today = getLocalDay(useNow(), timeZone);
  const parameters = useLocalSearchParams<{ day?: string; time?: string }>();
  const day = parseDayParameter(parameters.day) ?? today;
  const time = parseTimeParameter(parameters.time);
  const [id] = useState(createId);
  const createTimeOff = useMutation(createTimeOffMutation());
  const values = time ? createOneHourValues(day, time, timeZone) : createAllDayValues(day);
  return (
    <TimeOffForm
      title={t('timeOff.add')}
      initialValues={{ ...values, label: '' }}
      onSave={(fields) => createTimeOff.mutateAsync({ body: { id, ...fields } })}
    />
  );
}
