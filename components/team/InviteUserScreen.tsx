import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { Card } from '@/components/common/Card';
import { Section } from '@/components/common/Section';
import { FormScreen } from '@/components/form/FormScreen';
import { EMAIL_INPUT, TextField } from '@/components/form/TextField';
import { OwnerGate } from '@/components/shell/OwnerGate';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useForm } from '@/hooks/useForm';
import type { Role } from '@/services/api/generated';
import { inviteUserMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { closeScreen } from '@/services/navigation';
import { showToast } from '@/services/toast';
import { buildEmailSchema } from '@/utils/validation';

import { RoleChoices } from './RoleChoices';

export function InviteUserScreen(): ReactNode {
  const { t } = useTranslation('team');
  return (
    <OwnerGate title={t('invite.title')}>
      <InviteUserForm />
    </OwnerGate>
  );
}

function InviteUserForm(): ReactNode {
  const { t } = useTranslation('team');
  const workspace = useWorkspace();
  const invitation = useMutation(inviteUserMutation());
  const form = useForm<{ email: string; role: Role }>({
    initialValues: { email: '', role: 'team' },
    validationSchema: object({ email: buildEmailSchema() }),
    onSubmit: async (body) => {
      const { email } = await invitation.mutateAsync({ body });
      showToast({ message: t('invite.sent', { email }) });
      closeScreen();
    },
  });
  return (
    <FormScreen
      form={form}
      title={t('invite.title')}
      subtitle={workspace.name}
      submitLabel={t('invite.submit')}
    >
      <Card className="mt-1 p-3.5">
        <TextField
          {...form.bindField('email')}
          {...EMAIL_INPUT}
          label={t('invite.email')}
          hint={t('invite.hint')}
          autoFocus
        />
      </Card>
      <Section title={t('role')}>
        <RoleChoices {...form.bindField('role')} />
      </Section>
    </FormScreen>
  );
}
