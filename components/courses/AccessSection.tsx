import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/common/Card';
import { ChoiceRow } from '@/components/common/ChoiceRow';
import { Notice } from '@/components/common/Notice';
import { Section } from '@/components/common/Section';
import { Sheet } from '@/components/common/Sheet';
import { MoneyField } from '@/components/form/MoneyField';
import { PressableField } from '@/components/form/PressableField';
import { TagChoices } from '@/components/tags/TagChoices';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { FieldBinding, Form } from '@/hooks/useForm';
import type { CourseAccess } from '@/services/api/generated';

import type { CourseValues } from './useCourseForm';

interface AccessSectionProps {
  form: Form<CourseValues>;
  savedTagName: string | null;
}

export function AccessSection({ form, savedTagName }: AccessSectionProps): ReactNode {
  const { t } = useTranslation('courses', { keyPrefix: 'access' });
  const { paymentAccountId } = useWorkspace();
  const { access, accessTag } = form.values;
  const revokesTagAccess =
    savedTagName !== null && (access !== 'tag' || accessTag !== savedTagName);

  function renderOption(option: CourseAccess): ReactNode {
    return (
      <ChoiceRow
        title={t(`${option}.title`)}
        subtitle={t(`${option}.hint`)}
        isSelected={option === access}
        onPress={() => void form.setFieldValue('access', option)}
      />
    );
  }

  return (
    <Section title={t('title')}>
      <RowGroup>
        {renderOption('paid')}
        {access === 'paid' && (
          <MoneyField {...form.bindField('price')} label={t('price')} className="p-3.5" />
        )}
        {renderOption('free')}
        {renderOption('tag')}
        {access === 'tag' && <AccessTagField {...form.bindField('accessTag')} />}
      </RowGroup>
      {access === 'paid' && paymentAccountId === null && (
        <Notice
          tone="amber"
          icon="card-outline"
          message={t('noPaymentAccount')}
          action={{ label: t('connectPayments'), onPress: () => router.push('/settings/payments') }}
        />
      )}
      {revokesTagAccess && (
        <Notice
          tone="amber"
          icon="alert-circle-outline"
          message={t('tagChangeWarning', { name: savedTagName })}
        />
      )}
    </Section>
  );
}

function AccessTagField({ value, onChange, ...status }: FieldBinding<string | null>): ReactNode {
  const { t } = useTranslation('courses', { keyPrefix: 'access' });
  const sheet = useDisclosure();
  return (
    <>
      <PressableField
        {...status}
        label={t('tagLabel')}
        hint={t('tagHint')}
        text={value}
        placeholder={t('chooseTag')}
        icon="pricetag-outline"
        onPress={sheet.onOpen}
        className="p-3.5"
      />
      <Sheet {...sheet} title={t('chooseTag')} isTall>
        <TagChoices
          selectedNames={[]}
          canCreate
          onChange={([name = null]) => {
            onChange(name);
            sheet.onClose();
          }}
        />
      </Sheet>
    </>
  );
}
