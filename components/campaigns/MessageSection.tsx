import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { ErrorState } from '@/components/common/ErrorState';
import { Section } from '@/components/common/Section';
import { Skeleton, SkeletonBlock } from '@/components/common/Skeleton';
import { TextPreview } from '@/components/messageEditor/TextPreview';
import { previewCampaignOptions } from '@/services/api/generated/@tanstack/react-query.gen';

import type { CampaignProps } from './campaignValues';

const EXCERPT_LINE_COUNT = 5;

export function MessageSection({ campaign }: CampaignProps): ReactNode {
  const { t } = useTranslation('campaigns');
  const previewAction = {
    label: t('preview.open'),
    onPress: () => router.push(`/campaigns/${campaign.id}/preview`),
  };
  return (
    <Section
      title={t('editor.message')}
      action={campaign.channel === 'email' ? previewAction : undefined}
    >
      <MessageExcerpt campaign={campaign} />
    </Section>
  );
}

function MessageExcerpt({ campaign }: CampaignProps): ReactNode {
  const { t } = useTranslation('campaigns', { keyPrefix: 'preview' });
  const {
    data: preview,
    error,
    refetch,
  } = useQuery(previewCampaignOptions({ path: { campaign_id: campaign.id } }));
  if (!preview && error)
    return <ErrorState error={error} subject={t('subject')} onRetry={refetch} />;
  if (!preview)
    return (
      <Skeleton>
        <SkeletonBlock className="h-32" />
      </Skeleton>
    );
  if (campaign.channel === 'sms') return <TextPreview text={preview.body} />;
  return (
    <Card className="gap-1.5 p-3.5">
      <AppText variant="row">{preview.subject}</AppText>
      <AppText color="secondary" numberOfLines={EXCERPT_LINE_COUNT}>
        {preview.body.replace(/\n+/g, '\n')}
      </AppText>
    </Card>
  );
}
