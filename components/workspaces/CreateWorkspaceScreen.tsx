import { useMutation, useQuery } from '@tanstack/react-query';
import { getCalendars, getLocales } from 'expo-localization';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { AccountMenuButton } from '@/components/account/AccountMenuButton';
import { Button } from '@/components/common/Button';
import { StackHeader, TabHeader } from '@/components/common/Header';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { FormScroll } from '@/components/form/FormScroll';
import { FormSection } from '@/components/form/FormSection';
import { TextField } from '@/components/form/TextField';
import { useSessionStore } from '@/context/SessionContext';
import { useForm } from '@/hooks/useForm';
import type { RegionOptions, UserResponse } from '@/services/api/generated';
import {
  createWorkspaceMutation,
  getCurrentUserOptions,
  getRegionOptionsOptions,
  updateCurrentUserMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { createId } from '@/utils/ids';

import { RegionFields } from './RegionFields';

export function CreateWorkspaceScreen({
  isFirstWorkspace = false,
}: {
  isFirstWorkspace?: boolean;
}): ReactNode {
  const { t } = useTranslation('auth', { keyPrefix: 'workspace' });
  const userQuery = useQuery(getCurrentUserOptions());
  const optionsQuery = useQuery(getRegionOptionsOptions());
  const titles = { title: t('title'), subtitle: t('subtitle') };
  return (
    <Screen>
      {isFirstWorkspace ? (
        <TabHeader {...titles} actions={<AccountMenuButton />} />
      ) : (
        <StackHeader {...titles} />
      )}
      <QueryContent query={userQuery} subject={t('subject')}>
        {(user) => (
          <QueryContent query={optionsQuery} subject={t('subject')}>
            {(options) => <WorkspaceForm user={user} options={options} />}
          </QueryContent>
        )}
      </QueryContent>
    </Screen>
  );
}

function proposeRegion({ currencyByCountry }: RegionOptions): {
  timeZone: string;
  currency: string;
  country: string;
} {
  const { regionCode } = getLocales()[0];
  const country = regionCode && regionCode in currencyByCountry ? regionCode : 'US';
  return {
    timeZone: getCalendars()[0].timeZone ?? 'UTC',
    currency: currencyByCountry[country] ?? 'USD',
    country,
  };
}

function WorkspaceForm({
  user,
  options,
}: {
  user: UserResponse;
  options: RegionOptions;
}): ReactNode {
  const { t } = useTranslation('auth', { keyPrefix: 'workspace' });
  const sessionStore = useSessionStore();
  const [id] = useState(createId);
  const updateUser = useMutation({ ...updateCurrentUserMutation(), meta: { skipsRefetch: true } });
  const createWorkspace = useMutation({
    ...createWorkspaceMutation(),
    meta: { skipsRefetch: true },
  });
  const form = useForm({
    initialValues: { displayName: user.displayName, name: '', ...proposeRegion(options) },
    validationSchema: object({
      displayName: string().trim().required(t('yourNameRequired')),
      name: string().trim().required(t('nameRequired')),
    }),
    onSubmit: async ({ displayName, ...workspace }) => {
      await updateUser.mutateAsync({ body: { displayName } });
      await createWorkspace.mutateAsync({ body: { id, ...workspace } });
      await sessionStore.selectWorkspace(id);
    },
  });

  return (
    <FormScroll
      footer={
        <Button label={t('submit')} isLoading={form.isSubmitting} onPress={form.submitForm} />
      }
    >
      <FormSection title={t('about')}>
        <TextField
          {...form.bindField('displayName')}
          label={t('yourName')}
          autoCapitalize="words"
          autoComplete="name"
        />
        <TextField
          {...form.bindField('name')}
          label={t('name')}
          hint={t('nameHint')}
          autoCapitalize="words"
          autoComplete="organization"
        />
      </FormSection>
      <RegionFields options={options} bindField={form.bindField} />
    </FormScroll>
  );
}
