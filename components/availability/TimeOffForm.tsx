import { isPast } from 'date-fns/isPast';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SegmentedControl } from '@/components/common/SegmentedControl';
import { DateTimeField } from '@/components/form/DateTimeField';
import { Field } from '@/components/form/Field';
import { FormScreen } from '@/components/form/FormScreen';
import { FormSection } from '@/components/form/FormSection';
import { TextField } from '@/components/form/TextField';
import { useWorkspace } from '@/context/WorkspaceContext';
import { type FieldBinding, useForm } from '@/hooks/useForm';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import type { TimeOffFields } from '@/services/api/generated';
import { closeScreen } from '@/services/navigation';
import { showToast } from '@/services/toast';
import { formatTimeZone } from '@/utils/dates';
import { MAX_SHORT_TEXT_LENGTH } from '@/utils/limits';

import { OverlappingAppointments } from './OverlappingAppointments';
import { buildTimeOffRange, type TimeOffValues } from './timeOffValues';

interface TimeOffFormProps {
  title: string;
  initialValues: TimeOffValues & { label: string };
  headerActions?: ReactNode;
  isDeleting?: boolean;
  onSave: (fields: TimeOffFields) => Promise<unknown>;
}

export function TimeOffForm({
  initialValues,
  onSave,
  ...screenProps
}: TimeOffFormProps): ReactNode {
  const { t } = useTranslation(['availability', 'common']);
  const { timeZone } = useWorkspace();
  const form = useForm({
    initialValues,
    validate: (values) => {
      const { startAt, endAt } = buildTimeOffRange(values, timeZone);
      if (endAt <= startAt) return { endDay: t('errors.end_not_after_start') };
      // The list omits time off that has ended, so saving it would appear to do nothing.
      return isPast(endAt) ? { endDay: t('timeOff.endIsPast') } : {};
    },
    onSubmit: async (values) => {
      await onSave({
        label: values.label.trim() || t('timeOff.title'),
        ...buildTimeOffRange(values, timeZone),
      });
      showToast({ message: t('timeOff.saved') });
      closeScreen();
    },
  });
  const { values, bindField } = form;
  const range = buildTimeOffRange(values, timeZone);

  function changeStartDay(startDay: string): void {
    const keepsEndDay = values.endDay !== values.startDay && values.endDay >= startDay;
    void form.setValues({ ...values, startDay, endDay: keepsEndDay ? values.endDay : startDay });
  }

  return (
    <FormScreen
      {...screenProps}
      form={form}
      subtitle={formatTimeZone(timeZone)}
      submitLabel={t('common:actions.save')}
    >
      <FormSection title={t('timeOff.when')}>
        <SegmentedControl
          label={t('timeOff.when')}
          options={[
            { value: 'days', label: t('timeOff.wholeDays') },
            { value: 'hours', label: t('timeOff.someHours') },
          ]}
          value={values.isAllDay ? 'days' : 'hours'}
          onChange={(unit) => bindField('isAllDay').onChange(unit === 'days')}
        />
        <BoundaryField
          boundary="start"
          day={{ ...bindField('startDay'), onChange: changeStartDay }}
          time={values.isAllDay ? null : bindField('startTime')}
        />
        <BoundaryField
          boundary="end"
          day={bindField('endDay')}
          time={values.isAllDay ? null : bindField('endTime')}
        />
        <TextField
          {...bindField('label')}
          label={t('timeOff.label')}
          placeholder={t('timeOff.labelPlaceholder')}
          hint={t('timeOff.labelHint')}
          maxLength={MAX_SHORT_TEXT_LENGTH}
        />
      </FormSection>
      {range.startAt < range.endAt && <OverlappingAppointments range={range} />}
    </FormScreen>
  );
}

interface BoundaryFieldProps {
  boundary: 'start' | 'end';
  day: FieldBinding<string>;
  time: FieldBinding<string> | null;
}

function BoundaryField({ boundary, day: { error, ...day }, time }: BoundaryFieldProps): ReactNode {
  const { t } = useTranslation('availability', { keyPrefix: 'timeOff' });
  const isNarrow = useIsNarrowScreen();
  return (
    <Field label={t(`${boundary}.${time ? 'label' : 'dayLabel'}`)} error={error}>
      <View className={isNarrow ? 'gap-2' : 'flex-row gap-2'}>
        <DateTimeField
          {...day}
          mode="date"
          label={t(`${boundary}.day`)}
          isLabelHidden
          className={isNarrow ? '' : 'flex-[3]'}
        />
        {time && (
          <DateTimeField
            {...time}
            mode="time"
            label={t(`${boundary}.time`)}
            isLabelHidden
            className={isNarrow ? '' : 'flex-[2]'}
          />
        )}
      </View>
    </Field>
  );
}
