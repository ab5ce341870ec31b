import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/common/Card';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { SwitchRow } from '@/components/form/SwitchRow';
import { TagPickerSheet } from '@/components/tags/TagPickerSheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { Form } from '@/hooks/useForm';
import type { ImportOptions } from '@/services/api/generated';

interface OptionsSectionProps {
  form: Form<Required<ImportOptions>>;
  asksAboutConsent: boolean;
}

export function OptionsSection({ form, asksAboutConsent }: OptionsSectionProps): ReactNode {
  const { t } = useTranslation('imports', { keyPrefix: 'options' });
  const tagSheet = useDisclosure();
  const { tags, isEveryoneUnsubscribed, startsAutomations } = form.values;
  return (
    <Section title={t('title')}>
      <RowGroup>
        {asksAboutConsent && (
          <SwitchRow
            {...form.bindField('isEveryoneUnsubscribed')}
            label={t('unsubscribed')}
            subtitle={t(isEveryoneUnsubscribed ? 'unsubscribedOn' : 'unsubscribedOff')}
          />
        )}
        <Row
          title={t('tags')}
          subtitle={tags.join(', ') || t('noTags')}
          onPress={tagSheet.onOpen}
        />
        <SwitchRow
          {...form.bindField('startsAutomations')}
          label={t('automations')}
          subtitle={t(startsAutomations ? 'automationsOn' : 'automationsOff')}
        />
      </RowGroup>
      <TagPickerSheet
        {...tagSheet}
        title={t('tags')}
        selectedNames={tags}
        onConfirm={form.bindField('tags').onChange}
      />
    </Section>
  );
}
