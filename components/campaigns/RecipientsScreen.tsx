import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describeDeliveryError } from '@/components/channels/deliveryErrors';
import { Avatar } from '@/components/common/Avatar';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { FilterChips } from '@/components/common/FilterChips';
import { StackHeader } from '@/components/common/Header';
import { PagedList } from '@/components/common/PagedList';
import { Row } from '@/components/common/Row';
import { Screen } from '@/components/common/Screen';
import { useWorkspace } from '@/context/WorkspaceContext';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { CampaignRecipientResponse } from '@/services/api/generated';
import { listCampaignRecipientsOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { formatCount } from '@/utils/numbers';
import { formatPhoneNumber } from '@/utils/phoneNumbers';

import { CampaignLoader } from './CampaignLoader';
import { DELIVERY_OUTCOMES, RESPONSE_OUTCOMES } from './CampaignResults';
import type { CampaignChannel, CampaignProps } from './campaignValues';
import { ResendNotices } from './ResendNotices';

export function RecipientsScreen(): ReactNode {
  return <CampaignLoader>{(campaign) => <RecipientList campaign={campaign} />}</CampaignLoader>;
}

function RecipientList({ campaign }: CampaignProps): ReactNode {
  const { t } = useTranslation('campaigns');
  const parameters = useLocalSearchParams<{ outcome?: string }>();
  const outcomes = [...DELIVERY_OUTCOMES, ...RESPONSE_OUTCOMES[campaign.channel]];
  const outcome = outcomes.find((name) => name === parameters.outcome) ?? 'sent';
  const query = usePagedQuery(
    listCampaignRecipientsOptions({ path: { campaign_id: campaign.id }, query: { outcome } }),
  );
  return (
    <Screen>
      <StackHeader title={t(`outcomes.${outcome}`)} subtitle={campaign.name} />
      <FilterChips
        values={outcomes}
        value={outcome}
        onChange={(name) => router.setParams({ outcome: name })}
        getLabel={(name) => `${t(`outcomes.${name}`)} ${formatCount(campaign[`${name}Count`])}`}
      />
      <PagedList
        query={query}
        subject={t('recipients.subject')}
        header={outcome === 'failed' ? <ResendNotices campaign={campaign} /> : undefined}
        renderItem={(recipient) => (
          <RecipientCard recipient={recipient} channel={campaign.channel} />
        )}
        empty={
          <EmptyState
            icon="people-outline"
            tone="slate"
            title={t('recipients.emptyTitle')}
            message={t(`recipients.emptyMessages.${outcome}`)}
          />
        }
      />
    </Screen>
  );
}

interface RecipientCardProps {
  recipient: CampaignRecipientResponse;
  channel: CampaignChannel;
}

function RecipientCard({
  recipient: { contact, errorCode },
  channel,
}: RecipientCardProps): ReactNode {
  const { country } = useWorkspace();
  const address =
    channel === 'email'
      ? contact.email
      : contact.phone && formatPhoneNumber(contact.phone, country);
  return (
    <Card>
      <Row
        title={contact.displayName}
        subtitle={errorCode ? describeDeliveryError(errorCode) : (address ?? undefined)}
        leading={<Avatar name={contact.displayName} />}
        onPress={() => router.push(`/contact/${contact.id}`)}
      />
    </Card>
  );
}
