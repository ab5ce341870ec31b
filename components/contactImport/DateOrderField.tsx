import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { RowGroup } from '@/components/common/Card';
import { ChoiceRow } from '@/components/common/ChoiceRow';
import { Section } from '@/components/common/Section';
import { Field } from '@/components/form/Field';
import type { FieldBinding } from '@/hooks/useForm';
import type { DateOrder, ImportColumn } from '@/services/api/generated';

import { formatDateReading } from './importColumns';

const DATE_ORDERS: DateOrder[] = ['month_first', 'day_first'];

interface DateOrderFieldProps extends FieldBinding<DateOrder | null> {
  column: ImportColumn;
}

export function DateOrderField({
  column,
  value,
  onChange,
  ...field
}: DateOrderFieldProps): ReactNode {
  const { t } = useTranslation('imports', { keyPrefix: 'dates' });
  const example = column.ambiguousDate ?? '';
  const question = t('question', { example });
  return (
    <Section title={question}>
      <Field {...field} label={question} isLabelHidden hint={t('hint', { header: column.header })}>
        <RowGroup>
          {DATE_ORDERS.map((order) => (
            <ChoiceRow
              key={order}
              title={formatDateReading(example, order)}
              trailing={<AppText variant="secondary">{t(order)}</AppText>}
              isSelected={order === value}
              onPress={() => onChange(order)}
            />
          ))}
        </RowGroup>
      </Field>
    </Section>
  );
}
