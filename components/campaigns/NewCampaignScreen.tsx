import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { CHANNEL_STYLES } from '@/components/channels/channelStyles';
import { RowGroup } from '@/components/common/Card';
import { ChoiceRow } from '@/components/common/ChoiceRow';
import { IconTile } from '@/components/common/IconTile';
import { Section } from '@/components/common/Section';
import { FormScreen } from '@/components/form/FormScreen';
import { FormSection } from '@/components/form/FormSection';
import { TextField } from '@/components/form/TextField';
import { useForm } from '@/hooks/useForm';
import { createCampaignMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { createId } from '@/utils/ids';
import { MAX_SHORT_TEXT_LENGTH } from '@/utils/limits';

import { type CampaignChannel } from './campaignValues';

const CAMPAIGN_CHANNELS: CampaignChannel[] = ['email', 'sms'];

export function NewCampaignScreen(): ReactNode {
  const { t } = useTranslation(['campaigns', 'common']);
  const [id] = useState(createId);
  const createCampaign = useMutation(createCampaignMutation());
  const form = useForm<{ channel: CampaignChannel; name: string }>({
    initialValues: { channel: 'email', name: '' },
    validationSchema: object({ name: string().trim().required(t('common:form.required')) }),
    onSubmit: async (values) => {
      await createCampaign.mutateAsync({ body: { id, ...values } });
      router.replace(`/campaigns/${id}`);
    },
  });
  const channel = form.bindField('channel');
  return (
    <FormScreen form={form} title={t('list.add')} submitLabel={t('create.submit')}>
      <Section title={t('create.channel')}>
        <RowGroup>
          {CAMPAIGN_CHANNELS.map((name) => (
            <ChoiceRow
              key={name}
              title={t(`create.${name}.title`)}
              subtitle={t(`create.${name}.subtitle`)}
              trailing={<IconTile {...CHANNEL_STYLES[name]} />}
              isSelected={name === channel.value}
              onPress={() => channel.onChange(name)}
            />
          ))}
        </RowGroup>
      </Section>
      <FormSection title={t('create.details')}>
        <TextField
          {...form.bindField('name')}
          label={t('name.label')}
          hint={t('name.hint')}
          placeholder={t('name.placeholder')}
          maxLength={MAX_SHORT_TEXT_LENGTH}
          onSubmitEditing={form.submitForm}
        />
      </FormSection>
    </FormScreen>
  );
}
