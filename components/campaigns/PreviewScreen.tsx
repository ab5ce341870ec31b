import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { StackHeader } from '@/components/common/Header';
import { QueryContent } from '@/components/common/QueryContent';
import { Row } from '@/components/common/Row';
import { Screen, ScreenScroll } from '@/components/common/Screen';
import { TextPreview } from '@/components/messageEditor/TextPreview';
import { useAdapters } from '@/context/AdaptersContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { previewCampaignOptions } from '@/services/api/generated/@tanstack/react-query.gen';

export function PreviewScreen(): ReactNode {
  const { t } = useTranslation('campaigns', { keyPrefix: 'preview' });
  const { id } = useLocalSearchParams<{ id: string }>();
  const { WebView, apiUrl } = useAdapters();
  const workspace = useWorkspace();
  const query = useQuery(previewCampaignOptions({ path: { campaign_id: id } }));
  const name = query.data?.recipientName;
  return (
    <Screen>
      <StackHeader title={t('title')} subtitle={name ? t('recipient', { name }) : undefined} />
      <QueryContent query={query} subject={t('subject')}>
        {({ subject, body, htmlBody }) =>
          htmlBody === null ? (
            <ScreenScroll>
              <TextPreview text={body} />
            </ScreenScroll>
          ) : (
            <>
              <View className="border-b border-border bg-card">
                <Row
                  title={subject || t('noSubject')}
                  subtitle={workspace.name}
                  leading={<Avatar name={workspace.name} />}
                />
              </View>
              <WebView title={t('email')} source={{ html: htmlBody, baseUrl: apiUrl }} />
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}
