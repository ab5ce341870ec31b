import { useMutation, useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { Card, RowGroup } from '@/components/common/Card';
import { ChoiceRow } from '@/components/common/ChoiceRow';
import { Notice } from '@/components/common/Notice';
import { QueryScreen } from '@/components/common/QueryContent';
import { Section } from '@/components/common/Section';
import { Field } from '@/components/form/Field';
import { FormScreen } from '@/components/form/FormScreen';
import { FormSection } from '@/components/form/FormSection';
import { SwitchRow } from '@/components/form/SwitchRow';
import { TextField, URL_INPUT } from '@/components/form/TextField';
import { useAllPages } from '@/hooks/useAllPages';
import { useForm } from '@/hooks/useForm';
import type { FunnelResponse } from '@/services/api/generated';
import {
  getFunnelOptions,
  listDomainsOptions,
  updateFunnelMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { closeScreen } from '@/services/navigation';
import { showToast } from '@/services/toast';
import { MAX_SHORT_TEXT_LENGTH } from '@/utils/limits';

import { MAX_SLUG_LENGTH, SLUG_PATTERN } from './funnelText';

export function FunnelSettingsScreen(): ReactNode {
  const { t } = useTranslation('funnels');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(getFunnelOptions({ path: { funnel_id: id } }));
  return (
    <QueryScreen query={query} title={t('settings.title')} subject={t('detail.subject')}>
      {(funnel) => <FunnelSettingsForm funnel={funnel} />}
    </QueryScreen>
  );
}

function FunnelSettingsForm({ funnel }: { funnel: FunnelResponse }): ReactNode {
  const { t } = useTranslation(['funnels', 'common']);
  const domains = useAllPages(listDomainsOptions()).data ?? (funnel.domain ? [funnel.domain] : []);
  const update = useMutation(updateFunnelMutation());
  const { name, domainId, pathPrefix, hasNavigation, footerText } = funnel;
  const form = useForm({
    initialValues: { name, domainId, pathPrefix, hasNavigation, footerText },
    validationSchema: object({
      name: string().trim().required(t('common:form.required')),
      pathPrefix: string()
        .matches(SLUG_PATTERN, t('errors.slug_invalid'))
        .when('domainId', ([id], schema) =>
          id ? schema : schema.required(t('common:form.required')),
        ),
    }),
    onSubmit: async (body) => {
      await update.mutateAsync({ path: { funnel_id: funnel.id }, body });
      showToast({ message: t('settings.saved') });
      closeScreen();
    },
  });
  const domainField = form.bindField('domainId');
  const isAddressChanged =
    form.values.domainId !== domainId || form.values.pathPrefix !== pathPrefix;

  return (
    <FormScreen
      form={form}
      title={t('settings.title')}
      subtitle={name}
      submitLabel={t('common:actions.save')}
    >
      <FormSection title={t('detail.title')}>
        <TextField
          {...form.bindField('name')}
          label={t('settings.name')}
          hint={t('settings.nameHint')}
          maxLength={MAX_SHORT_TEXT_LENGTH}
        />
      </FormSection>
      <Section
        title={t('settings.address')}
        action={{
          label: t('settings.manageDomains'),
          onPress: () => router.push('/settings/domains'),
        }}
      >
        <Field {...domainField} label={t('settings.domain')} isLabelHidden>
          <RowGroup>
            <ChoiceRow
              title={t('settings.sharedDomain')}
              subtitle={t('settings.sharedDomainHint')}
              isSelected={domainField.value === null}
              onPress={() => domainField.onChange(null)}
            />
            {domains.map((domain) => (
              <ChoiceRow
                key={domain.id}
                title={domain.hostname}
                subtitle={t(`domains.status.${domain.status}`)}
                isSelected={domainField.value === domain.id}
                onPress={() => domainField.onChange(domain.id)}
              />
            ))}
          </RowGroup>
        </Field>
        <Card className="p-3.5">
          <TextField
            {...form.bindField('pathPrefix')}
            {...URL_INPUT}
            label={t('settings.path')}
            hint={t(domainField.value ? 'settings.domainPathHint' : 'settings.pathHint')}
            maxLength={MAX_SLUG_LENGTH}
          />
        </Card>
        {funnel.status === 'published' && isAddressChanged && (
          <Notice tone="amber" icon="warning-outline" message={t('settings.moveWarning')} />
        )}
      </Section>
      <Section title={t('settings.website')}>
        <RowGroup>
          <SwitchRow
            {...form.bindField('hasNavigation')}
            label={t('settings.hasNavigation')}
            subtitle={t('settings.navigationHint')}
          />
          {form.values.hasNavigation && (
            <TextField
              {...form.bindField('footerText')}
              label={t('settings.footerText')}
              hint={t('settings.footerHint')}
              maxLength={MAX_SHORT_TEXT_LENGTH}
              className="p-3.5"
            />
          )}
        </RowGroup>
      </Section>
    </FormScreen>
  );
}
