import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatBookingTypeSummary } from '@/components/bookingTypes/bookingTypeLabels';
import { BookingTypeTile } from '@/components/bookingTypes/BookingTypeTile';
import { Avatar } from '@/components/common/Avatar';
import { RowGroup } from '@/components/common/Card';
import { ChoiceRow } from '@/components/common/ChoiceRow';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { ShowMoreButton } from '@/components/common/ShowMoreButton';
import { ContactPickerSheet } from '@/components/contacts/ContactPickerSheet';
import { Field } from '@/components/form/Field';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { FieldBinding } from '@/hooks/useForm';
import type {
  BookingPaymentMethod,
  BookingTypeResponse,
  ContactResponse,
} from '@/services/api/generated';
import { flattenPages } from '@/services/api/paging';
import type { PagedQuery } from '@/services/api/queryState';
import { formatMinorAmount } from '@/utils/money';

interface ClientSectionProps extends FieldBinding<string> {
  contact: ContactResponse | undefined;
}

export function ClientSection({
  contact,
  onChange,
  error,
  scrollRequest,
}: ClientSectionProps): ReactNode {
  const { t } = useTranslation('appointments', { keyPrefix: 'new' });
  const picker = useDisclosure();
  return (
    <Section title={t('client')}>
      <Field
        label={t('client')}
        isLabelHidden
        error={error}
        scrollRequest={scrollRequest}
        hint={contact?.email === null ? t('noEmail') : undefined}
      >
        <RowGroup>
          {contact ? (
            <Row
              title={contact.displayName}
              subtitle={contact.email ?? undefined}
              leading={<Avatar name={contact.displayName} />}
              onPress={picker.onOpen}
            />
          ) : (
            <Row
              title={t('chooseClient')}
              titleColor="blue"
              leading={<IconTile icon="person-add-outline" tone="blue" />}
              onPress={picker.onOpen}
            />
          )}
        </RowGroup>
      </Field>
      <ContactPickerSheet
        {...picker}
        title={t('chooseClient')}
        onSelect={({ id }) => onChange(id)}
      />
    </Section>
  );
}

interface BookingTypeSectionProps extends FieldBinding<string> {
  query: PagedQuery<BookingTypeResponse>;
}

export function BookingTypeSection({ query, value, onChange }: BookingTypeSectionProps): ReactNode {
  const { t } = useTranslation('appointments');
  const workspace = useWorkspace();
  return (
    <Section title={t('new.session')}>
      <RowGroup>
        {flattenPages(query.data).map((bookingType) => (
          <ChoiceRow
            key={bookingType.id}
            title={bookingType.name}
            subtitle={formatBookingTypeSummary(bookingType, workspace)}
            trailing={<BookingTypeTile bookingType={bookingType} size={32} />}
            isSelected={bookingType.id === value}
            onPress={() => onChange(bookingType.id)}
          />
        ))}
      </RowGroup>
      <ShowMoreButton query={query} />
    </Section>
  );
}

interface PaymentMethodSectionProps extends FieldBinding<BookingPaymentMethod> {
  methods: BookingPaymentMethod[];
  priceMinor: number;
}

export function PaymentMethodSection({
  methods,
  priceMinor,
  value,
  onChange,
  ...field
}: PaymentMethodSectionProps): ReactNode {
  const { t } = useTranslation('appointments', { keyPrefix: 'new' });
  const amount = formatMinorAmount(priceMinor, useWorkspace());
  return (
    <Section title={t('payment')}>
      <Field {...field} label={t('payment')} isLabelHidden>
        <RowGroup>
          {methods.map((method) => (
            <ChoiceRow
              key={method}
              title={t(`methods.${method}.title`)}
              subtitle={t(`methods.${method}.subtitle`, { amount })}
              isSelected={method === value}
              onPress={() => onChange(method)}
            />
          ))}
        </RowGroup>
      </Field>
    </Section>
  );
}
