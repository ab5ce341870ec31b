import { useTranslation } from 'react-i18next';
import { array, object, string } from 'yup';

import { useWorkspace } from '@/context/WorkspaceContext';
import { type Form, useForm } from '@/hooks/useForm';
import type { BookingTypeFields } from '@/services/api/generated';
import { formatAmountInput, parseMinorAmount } from '@/utils/money';
import { areHoursValid } from '@/utils/weeklyHours';

export type BookingTypeDraft = Required<BookingTypeFields>;

/** `price` is the text in the price field. Blank means free. */
export type BookingTypeForm = Form<Omit<BookingTypeDraft, 'priceMinor'> & { price: string }> & {
  hasPrice: boolean;
};

export function useBookingTypeForm(
  { name, location, priceMinor, ...otherFields }: BookingTypeDraft,
  onSave: (fields: BookingTypeFields) => Promise<unknown>,
): BookingTypeForm {
  const { t } = useTranslation(['availability', 'common']);
  const workspace = useWorkspace();
  const form = useForm({
    initialValues: {
      name,
      location,
      price: priceMinor > 0 ? formatAmountInput(priceMinor, workspace) : '',
      ...otherFields,
    },
    validationSchema: object({
      name: string().trim().required(t('fields.nameRequired')),
      location: string()
        .trim()
        .when('locationType', {
          is: 'video',
          then: (schema) => schema.url(t('errors.invalid_video_link')),
        }),
      price: string()
        .trim()
        .test(
          'amount',
          t('common:form.invalidAmount'),
          (text) => !text || parseMinorAmount(text, workspace) !== null,
        ),
      weeklyHours: array().test('ranges', t('hours.invalid'), (hours = []) => areHoursValid(hours)),
    }),
    onSubmit: ({ price, ...fields }) =>
      onSave({ ...fields, priceMinor: parseMinorAmount(price, workspace) ?? 0 }),
  });
  return { ...form, hasPrice: Boolean(parseMinorAmount(form.values.price, workspace)) };
}
