import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { number, object, string } from 'yup';

import { SegmentedControl } from '@/components/common/SegmentedControl';
import { FormScreen } from '@/components/form/FormScreen';
import { FormSection } from '@/components/form/FormSection';
import { EMAIL_INPUT, TextField, URL_INPUT } from '@/components/form/TextField';
import { type Form, useForm } from '@/hooks/useForm';
import type { ChannelResponse } from '@/services/api/generated';
import { connectMailboxMutation } from '@/services/api/generated/@tanstack/react-query.gen';

import {
  applyAddress,
  buildMailboxValues,
  DEFAULT_PORTS,
  type MailboxValues,
  type MailProtocol,
} from './mailboxValues';

const MAX_PORT = 65535;
const SECURITY_MODES = ['tls', 'starttls'] as const;

interface MailboxFormProps {
  mailbox: ChannelResponse['mailbox'];
  onConnected: () => void;
}

export function MailboxForm({ mailbox, onConnected }: MailboxFormProps): ReactNode {
  const { t } = useTranslation('inbox', { keyPrefix: 'mailbox' });
  const connect = useMutation({ ...connectMailboxMutation(), onSuccess: onConnected });
  const host = string().trim().required(t('hostRequired'));
  const port = number()
    .typeError(t('portInvalid'))
    .required(t('portInvalid'))
    .min(1, t('portInvalid'))
    .max(MAX_PORT, t('portInvalid'));
  const form = useForm({
    initialValues: buildMailboxValues(mailbox),
    validationSchema: object({
      address: string().trim().required(t('addressRequired')).email(t('addressRequired')),
      username: string().trim().required(t('usernameRequired')),
      password: string().required(t('passwordRequired')),
      smtpHost: host,
      smtpPort: port,
      imapHost: host,
      imapPort: port,
    }),
    onSubmit: ({ smtpPort, imapPort, ...values }) =>
      connect.mutateAsync({
        body: { ...values, smtpPort: Number(smtpPort), imapPort: Number(imapPort) },
      }),
  });

  return (
    <FormScreen form={form} title={t('title')} subtitle={t('subtitle')} submitLabel={t('submit')}>
      <FormSection title={t('account')}>
        <TextField
          {...form.bindField('address')}
          {...EMAIL_INPUT}
          label={t('address')}
          autoComplete="email"
          onChange={(address) => void form.setValues(applyAddress(form.values, address))}
        />
        <TextField {...form.bindField('username')} {...EMAIL_INPUT} label={t('username')} />
        <TextField
          {...form.bindField('password')}
          label={t('password')}
          hint={t('passwordHint')}
          secureTextEntry
          autoCapitalize="none"
          autoComplete="off"
        />
      </FormSection>
      <MailServerSection protocol="smtp" form={form} />
      <MailServerSection protocol="imap" form={form} />
    </FormScreen>
  );
}

function MailServerSection({
  protocol,
  form,
}: {
  protocol: MailProtocol;
  form: Form<MailboxValues>;
}): ReactNode {
  const { t } = useTranslation('inbox', { keyPrefix: 'mailbox' });
  return (
    <FormSection title={t(protocol)}>
      <View className="flex-row gap-2">
        <TextField
          {...form.bindField(`${protocol}Host`)}
          {...URL_INPUT}
          label={t(`${protocol}Host`)}
          className="flex-1"
        />
        <TextField
          {...form.bindField(`${protocol}Port`)}
          label={t('port')}
          inputMode="numeric"
          maxLength={5}
          className="w-20"
        />
      </View>
      <SegmentedControl
        label={t('security')}
        options={SECURITY_MODES.map((value) => ({ value, label: t(value) }))}
        value={form.values[`${protocol}Security`]}
        onChange={(security) =>
          void form.setValues({
            ...form.values,
            [`${protocol}Security`]: security,
            [`${protocol}Port`]: String(DEFAULT_PORTS[protocol][security]),
          })
        }
      />
    </FormSection>
  );
}
