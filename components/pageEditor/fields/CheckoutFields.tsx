import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { MoneyField } from '@/components/form/MoneyField';
import { SwitchRow } from '@/components/form/SwitchRow';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useAllPages } from '@/hooks/useAllPages';
import { useCourseProducts } from '@/hooks/useCourseProducts';
import type { FieldBinding } from '@/hooks/useForm';
import type {
  CheckoutPropsOutput,
  CourseOfferOutput,
  NamedOfferOutput,
  PackageOfferOutput,
} from '@/services/api/generated';
import { listPackagesOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { formatAmountInput, parseMinorAmount } from '@/utils/money';

import { type BlockFieldsProps, createFieldBinder } from './fieldBinding';
import { OptionRow } from './OptionRows';
import { RecordChoiceField } from './RecordChoiceField';
import { TagsField } from './TagsField';
import { LineField, ParagraphsField } from './TextInputs';

type Offer = CheckoutPropsOutput['offer'];

const EMPTY_OFFERS: { [Item in Offer as Item['kind']]: Item } = {
  product: { kind: 'product', name: '', priceMinor: 0 },
  package: { kind: 'package', packageId: null },
  course: { kind: 'course', courseId: null },
};

export function CheckoutFields(props: BlockFieldsProps<'checkout'>): ReactNode {
  const { t } = useTranslation('funnels', { keyPrefix: 'fields' });
  const bindField = createFieldBinder(props);
  const { paymentAccountId } = useWorkspace();
  const { value: offer, onChange: setOffer } = bindField('offer');
  return (
    <>
      {paymentAccountId === null && (
        <Notice
          tone="amber"
          icon="card-outline"
          message={t('noPaymentAccount')}
          action={{ label: t('connectPayments'), onPress: () => router.push('/settings/payments') }}
        />
      )}
      <OptionRow
        label={t('offerKind')}
        options={Object.values(EMPTY_OFFERS).map(({ kind }) => kind)}
        value={offer.kind}
        onChange={(kind) => kind !== offer.kind && setOffer(EMPTY_OFFERS[kind])}
      />
      {offer.kind === 'product' && <ProductFields value={offer} onChange={setOffer} />}
      {offer.kind === 'package' && <PackageFields value={offer} onChange={setOffer} />}
      {offer.kind === 'course' && <CourseFields value={offer} onChange={setOffer} />}
      <ParagraphsField {...bindField('description')} label={t('description')} />
      <LineField {...bindField('buttonLabel')} label={t('buttonLabel')} />
      <LineField {...bindField('note')} label={t('note')} />
      <TagsField {...bindField('tags')} label={t('buyerTags')} />
      <Card>
        <SwitchRow {...bindField('acceptsCoupons')} label={t('acceptsCoupons')} />
      </Card>
    </>
  );
}

function ProductFields({ value: offer, onChange }: FieldBinding<NamedOfferOutput>): ReactNode {
  const { t } = useTranslation(['funnels', 'common']);
  const workspace = useWorkspace();
  const [typedText, setTypedText] = useState('');
  const parsePrice = (text: string): number => parseMinorAmount(text, workspace) ?? 0;
  // The typed text, such as "19.", stays until an undo changes the price.
  const priceText =
    parsePrice(typedText) === offer.priceMinor
      ? typedText
      : formatAmountInput(offer.priceMinor, workspace);
  const isInvalid = priceText !== '' && parseMinorAmount(priceText, workspace) === null;

  function setPrice(text: string): void {
    setTypedText(text);
    onChange({ ...offer, priceMinor: parsePrice(text) });
  }

  return (
    <>
      <LineField
        label={t('fields.productName')}
        value={offer.name}
        onChange={(name) => onChange({ ...offer, name })}
      />
      <MoneyField
        label={t('fields.price')}
        value={priceText}
        onChange={setPrice}
        error={isInvalid ? t('common:form.invalidAmount') : undefined}
      />
    </>
  );
}

function PackageFields({ value: offer, onChange }: FieldBinding<PackageOfferOutput>): ReactNode {
  const { t } = useTranslation('funnels', { keyPrefix: 'fields' });
  const query = useAllPages(listPackagesOptions());
  return (
    <RecordChoiceField
      label={t('package')}
      query={query}
      value={offer.packageId}
      onChange={(packageId) => onChange({ ...offer, packageId })}
      createAction={{ label: t('newPackage'), onPress: () => router.push('/package/new') }}
    />
  );
}

function CourseFields({ value: offer, onChange }: FieldBinding<CourseOfferOutput>): ReactNode {
  const { t } = useTranslation('funnels', { keyPrefix: 'fields' });
  const query = useCourseProducts();
  return (
    <RecordChoiceField
      label={t('course')}
      query={query}
      value={offer.courseId}
      onChange={(courseId) => onChange({ ...offer, courseId })}
      createAction={{ label: t('newCourse'), onPress: () => router.push('/courses/new') }}
    />
  );
}
