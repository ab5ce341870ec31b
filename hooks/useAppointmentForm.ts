import { useMutation, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { useWorkspace } from '@/context/WorkspaceContext';
import type { BookingPaymentMethod, ContactResponse } from '@/services/api/generated';
import {
  createAppointmentMutation,
  getContactOptions,
  listPackagePurchasesOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/services/toast';
import { createId } from '@/utils/ids';

import { type Form, useForm } from './useForm';

interface AppointmentValues {
  contactId: string;
  bookingTypeId: string;
  startAt: string;
  /** Null until the user chooses, so that the default follows the contact and the type. */
  paymentMethod: BookingPaymentMethod | null;
  smsConsent: boolean;
}

export type AppointmentPreset = Pick<AppointmentValues, 'contactId' | 'bookingTypeId' | 'startAt'>;

interface AppointmentFormState {
  form: Form<AppointmentValues>;
  contact: ContactResponse | undefined;
  paymentMethods: BookingPaymentMethod[];
  paymentMethod: BookingPaymentMethod;
}

export function useAppointmentForm(preset: AppointmentPreset): AppointmentFormState {
  const { t } = useTranslation('appointments');
  const { paymentAccountId } = useWorkspace();
  const [id] = useState(createId);
  const booking = useMutation(createAppointmentMutation());
  const form = useForm<AppointmentValues>({
    initialValues: { ...preset, paymentMethod: null, smsConsent: false },
    validationSchema: object({
      contactId: string().required(t('new.clientRequired')),
      startAt: string().required(t('start.required')),
    }),
    onSubmit: submitBooking,
  });

  const { contactId, bookingTypeId } = form.values;
  const enabled = contactId !== '';
  const { data: contact } = useQuery({
    ...getContactOptions({ path: { contact_id: contactId } }),
    enabled,
  });
  const { data: purchases } = useQuery({
    ...listPackagePurchasesOptions({ query: { contactId } }),
    enabled,
  });

  const paymentMethods: BookingPaymentMethod[] = [];
  if (
    purchases?.items.some((item) => item.bookingTypeId === bookingTypeId && item.remainingCount > 0)
  )
    paymentMethods.push('package');
  if (paymentAccountId !== null && contact?.email !== null) paymentMethods.push('payment_link');
  const defaultMethod = paymentMethods[0] ?? 'paid_elsewhere';
  paymentMethods.push('paid_elsewhere', 'free');
  const paymentMethod =
    paymentMethods.find((method) => method === form.values.paymentMethod) ?? defaultMethod;

  async function submitBooking(values: AppointmentValues): Promise<void> {
    const { status } = await booking.mutateAsync({ body: { ...values, id, paymentMethod } });
    showToast({ message: t(status === 'booked' ? 'new.booked' : 'new.linkSent') });
    router.replace(`/appointment/${id}`);
  }

  return { form, contact, paymentMethods, paymentMethod };
}
