import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { StackHeader } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { QueryScreen } from '@/components/common/QueryContent';
import { Screen, ScreenScroll } from '@/components/common/Screen';
import { UnderlineTabs } from '@/components/common/UnderlineTabs';
import { getFormOptions } from '@/services/api/generated/@tanstack/react-query.gen';

import { FormEntryList } from './FormEntryList';
import { FormMenu } from './FormMenu';
import { FormPreview } from './FormPreview';

export function FormDetailScreen(): ReactNode {
  const { t } = useTranslation('forms');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(getFormOptions({ path: { form_id: id } }));
  const [tab, setTab] = useState<'entries' | 'preview'>('entries');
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
                  onPress={() => router.push(`/forms/${id}/edit`)}
                />
                <FormMenu form={form} />
              </>
            }
          >
            <View className="gap-0.5">
              <AppText variant="title" role="heading" numberOfLines={3}>
                {form.name}
              </AppText>
              <AppText variant="secondary">{`${t('entryCount', { count: form.entryCount })} · ${t('questionCount', { count: form.fields.length })}`}</AppText>
            </View>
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
            <ScreenScroll>
              <FormPreview fields={form.fields} />
            </ScreenScroll>
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}
