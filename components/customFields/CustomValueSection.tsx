import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/common/Card';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { LabeledValue } from '@/components/detail/LabeledValue';
import { useCustomFields } from '@/hooks/useCustomFields';
import type { ContactResponse } from '@/services/api/generated';

import { listCustomValueTexts } from './customValues';

function openCustomFields(): void {
  router.push('/settings/custom-fields');
}

export function CustomValueSection({ contact }: { contact: ContactResponse }): ReactNode {
  const { t } = useTranslation('contacts');
  const fields = useCustomFields();
  if (!fields) return null;
  const blankFields = fields.filter((field) => contact.customValues[field.id] === undefined);
  return (
    <Section
      title={t('customFields.title')}
      action={{ label: t('detail.manage'), onPress: openCustomFields }}
    >
      <RowGroup>
        {listCustomValueTexts(fields, contact.customValues).map((text) => (
          <LabeledValue key={text.label} {...text} />
        ))}
        {blankFields.length > 0 && (
          <Row
            title={t('customFields.fillIn')}
            titleColor="blue"
            subtitle={blankFields.map((field) => field.name).join(', ')}
            onPress={() => router.push(`/contact/${contact.id}/edit`)}
          />
        )}
        {fields.length === 0 && (
          <Row
            title={t('customFields.add')}
            titleColor="blue"
            subtitle={t('customFields.addHint')}
            onPress={openCustomFields}
          />
        )}
      </RowGroup>
    </Section>
  );
}
