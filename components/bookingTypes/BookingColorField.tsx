import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { Field } from '@/components/form/Field';
import { useColors } from '@/context/ThemeContext';
import type { FieldBinding } from '@/hooks/useForm';
import type { BookingColor } from '@/services/api/generated';

const BOOKING_COLORS: BookingColor[] = ['violet', 'sky', 'pink', 'green', 'blue'];

export function BookingColorField({ value, onChange }: FieldBinding<BookingColor>): ReactNode {
  const { t } = useTranslation('availability');
  const colors = useColors();
  return (
    <Field label={t('fields.color')}>
      <View role="radiogroup" aria-label={t('fields.color')} className="-ml-1 flex-row gap-1">
        {BOOKING_COLORS.map((color) => (
          <Touchable
            key={color}
            role="radio"
            aria-label={t(`colors.${color}`)}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            className="p-1"
          >
            <View
              className="h-9 w-9 items-center justify-center rounded-full"
              style={{ backgroundColor: colors[color] }}
            >
              {color === value && <Icon name="checkmark" color="card" />}
            </View>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}
