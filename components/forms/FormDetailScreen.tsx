import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { StackHeader } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { QueryScreen } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { UnderlineTabs } from '@/components/common/UnderlineTabs';
import { DetailTitle } from '@/components/detail/DetailTitle';
import { FormScroll } from '@/components/form/FormScroll';
import { getFormOptions } from '@/services/api/generated/@tanstack/react-query.gen';

import { FormEntryList } from './FormEntryList';
import { FormMenu } from './FormMenu';
import { FormPreview } from './FormPreview';

export function FormDetailScreen(): ReactNode {
  const { t } = useTranslation('forms');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(getFormOptions({ path: { form_id: id } }));
  const [tab, setTab] = useState<'entries' | 'preview'>('entries');
  const openEditor = (): void => router.push(`/forms/${id}/edit`);
  return (
    <QueryScreen query={query} title={t('detail.title')} subject={t('detail.subject')}>
      {(form) => (
        <Screen>
          <StackHeader
            title={t('detail.title')}
            actions={
              <>
                <IconButton
                  icon="create-outline"
                  label={t('editForm')}
                  variant="outlined"
                  onPress={openEditor}
                />
                <FormMenu form={form} />
              </>
            }
          >
            <DetailTitle
              title={form.name}
              subtitle={`${t('entryCount', { count: form.entryCount })} · ${t('questionCount', { count: form.fields.length })}`}
            />
          </StackHeader>
          <UnderlineTabs
            value={tab}
            onChange={setTab}
            tabs={[
              { value: 'entries', label: t('entries.title') },
              { value: 'preview', label: t('preview.title') },
            ]}
          />
          {tab === 'entries' ? (
            <FormEntryList form={form} />
          ) : (
            <FormScroll
              footer={<Button label={t('preview.edit')} variant="secondary" onPress={openEditor} />}
            >
              <FormPreview fields={form.fields} />
            </FormScroll>
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}
