import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { QueryScreen } from '@/components/common/QueryContent';
import { FormScreen } from '@/components/form/FormScreen';
import { FormSection } from '@/components/form/FormSection';
import { TextField } from '@/components/form/TextField';
import { OwnerGate } from '@/components/shell/OwnerGate';
import { RegionFields } from '@/components/workspaces/RegionFields';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useForm } from '@/hooks/useForm';
import type { RegionOptions } from '@/services/api/generated';
import {
  getRegionOptionsOptions,
  updateWorkspaceMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { closeScreen } from '@/services/navigation';
import { showToast } from '@/services/toast';

export function WorkspaceSettingsScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'auth']);
  const query = useQuery(getRegionOptionsOptions());
  const title = t('rows.workspace.title');
  return (
    <OwnerGate title={title}>
      <QueryScreen query={query} title={title} subject={t('auth:workspace.subject')}>
        {(options) => <WorkspaceForm options={options} />}
      </QueryScreen>
    </OwnerGate>
  );
}

function WorkspaceForm({ options }: { options: RegionOptions }): ReactNode {
  const { t } = useTranslation(['settings', 'common', 'auth']);
  const { name, postalAddress, timeZone, currency, country } = useWorkspace();
  const updateWorkspace = useMutation(updateWorkspaceMutation());
  const form = useForm({
    initialValues: { name, postalAddress, timeZone, currency, country },
    validationSchema: object({ name: string().trim().required(t('auth:workspace.nameRequired')) }),
    onSubmit: async (body) => {
      await updateWorkspace.mutateAsync({ body });
      showToast({ message: t('saved') });
      closeScreen();
    },
  });
  return (
    <FormScreen
      form={form}
      title={t('rows.workspace.title')}
      submitLabel={t('common:actions.save')}
    >
      <FormSection title={t('workspace.business')}>
        <TextField
          {...form.bindField('name')}
          label={t('auth:workspace.name')}
          hint={t('auth:workspace.nameHint')}
          autoCapitalize="words"
        />
        <TextField
          {...form.bindField('postalAddress')}
          label={t('workspace.postalAddress')}
          hint={t('workspace.postalAddressHint')}
          autoComplete="street-address"
        />
      </FormSection>
      <RegionFields options={options} bindField={form.bindField} />
    </FormScreen>
  );
}
