import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { StackHeader } from '@/components/common/Header';
import { QueryScreen } from '@/components/common/QueryContent';
import { Screen, ScreenFooter } from '@/components/common/Screen';
import { WebPage } from '@/components/common/WebPage';
import { PageSkeleton } from '@/components/pageEditor/PageSkeleton';
import { useAdapters } from '@/context/AdaptersContext';
import { getTemplateOptions } from '@/services/api/generated/@tanstack/react-query.gen';

import { useTemplateChoice } from './useTemplateChoice';

export function TemplatePreviewScreen(): ReactNode {
  const { t } = useTranslation('funnels');
  const { templateId, funnelId } = useLocalSearchParams<{
    templateId: string;
    funnelId?: string;
  }>();
  const { apiUrl } = useAdapters();
  const query = useQuery(getTemplateOptions({ path: { template_id: templateId } }));
  const { chooseTemplate, pendingTemplateId } = useTemplateChoice(funnelId);
  return (
    <QueryScreen
      query={query}
      title={t('preview.title')}
      subject={t('preview.subject')}
      skeleton={<PageSkeleton />}
    >
      {({ id, name, audience, category }) => (
        <Screen>
          <StackHeader
            title={name}
            subtitle={`${t(`templates.categories.${category}`)} · ${audience}`}
          />
          <WebPage
            title={name}
            url={`${apiUrl}/templates/${id}/preview`}
            subject={t('preview.subject')}
          />
          <ScreenFooter>
            <Button
              label={t('templates.use')}
              isLoading={pendingTemplateId === id}
              onPress={() => chooseTemplate(id)}
            />
          </ScreenFooter>
        </Screen>
      )}
    </QueryScreen>
  );
}
