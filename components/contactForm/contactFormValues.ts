import type { FormikErrors } from 'formik';
import { t } from 'i18next';

import { parseCustomNumber } from '@/components/customFields/customValues';
import type { ContactChanges } from '@/hooks/useContactEdits';
import type { ContactResponse, CustomFieldResponse, Stage } from '@/services/api/generated';
import { formatPhoneNumber, normalizePhoneNumber } from '@/utils/phoneNumbers';

// The server has the full rules. This catches a typo while offline and allows non-ASCII addresses.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;

export interface ContactFormValues {
  firstName: string;
  lastName: string;
  email: string;
  phone: string;
  igHandle: string;
  stage: Stage;
  tags: string[];
  source: string;
  followUpOn: string | null;
  customValues: Record<string, string>;
}

export interface ContactFormContext {
  country: string;
  customFields: CustomFieldResponse[];
}

export function buildFormValues(
  contact: ContactResponse | undefined,
  country: string,
): ContactFormValues {
  const customEntries = Object.entries(contact?.customValues ?? {});
  return {
    firstName: contact?.firstName ?? '',
    lastName: contact?.lastName ?? '',
    email: contact?.email ?? '',
    phone: contact?.phone ? formatPhoneNumber(contact.phone, country) : '',
    igHandle: contact?.igHandle ?? '',
    stage: contact?.stage ?? 'new',
    tags: contact?.tags ?? [],
    source: contact?.source ?? '',
    followUpOn: contact?.followUpOn ?? null,
    customValues: Object.fromEntries(customEntries.map(([id, value]) => [id, String(value)])),
  };
}

/** A contact that has none of the form's addresses is identified by an Instagram or Facebook id. */
export function hasSocialId(contact: ContactResponse): boolean {
  return Boolean(contact.fbId) || !(contact.email || contact.phone || contact.igHandle);
}

export function validateFormValues(
  values: ContactFormValues,
  { country, customFields }: ContactFormContext,
  requiresAddress: boolean,
): FormikErrors<ContactFormValues> {
  const { email, phone, igHandle } = normalizeStandardFields(values, country);
  const errors: FormikErrors<ContactFormValues> = {};
  if (values.phone !== '' && !phone) errors.phone = t('errors.invalid_phone');
  else if (requiresAddress && !email && !phone && !igHandle)
    errors.email = t('contacts:errors.identifier_required');
  if (email && !EMAIL_PATTERN.test(email)) errors.email = t('errors.invalid_email');
  for (const { id, type } of customFields) {
    const text = values.customValues[id]?.trim();
    if (type === 'number' && text && parseCustomNumber(text) === null)
      errors.customValues = { ...errors.customValues, [id]: t('contacts:form.invalidNumber') };
  }
  return errors;
}

/** Returns only what the user changed, so that saving keeps a teammate's edits of other fields. */
export function buildChanges(
  initialValues: ContactFormValues,
  values: ContactFormValues,
  { country, customFields }: ContactFormContext,
): ContactChanges {
  const changes = pickChangedEntries(
    normalizeStandardFields(initialValues, country),
    normalizeStandardFields(values, country),
  );
  const customValues = Object.fromEntries(
    customFields
      .filter(
        ({ id }) => (values.customValues[id] ?? '') !== (initialValues.customValues[id] ?? ''),
      )
      .map((field) => [field.id, parseCustomText(field, values.customValues[field.id] ?? '')]),
  );
  return Object.keys(customValues).length > 0 ? { ...changes, customValues } : changes;
}

function normalizeStandardFields(values: ContactFormValues, country: string): ContactChanges {
  return {
    firstName: values.firstName.trim(),
    lastName: values.lastName.trim() || null,
    email: values.email.trim().toLowerCase() || null,
    phone: normalizePhoneNumber(values.phone, country),
    igHandle: values.igHandle.trim().replace(/^@+/, '') || null,
    stage: values.stage,
    source: values.source.trim(),
    followUpOn: values.followUpOn,
  };
}

function parseCustomText(field: CustomFieldResponse, text: string): string | number | null {
  return field.type === 'number' ? parseCustomNumber(text) : text.trim() || null;
}

function pickChangedEntries(
  before: Record<string, unknown>,
  after: ContactChanges,
): ContactChanges {
  return Object.fromEntries(
    Object.entries(after).filter(([name, value]) => value !== before[name]),
  );
}
