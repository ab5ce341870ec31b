import type { ReactNode } from 'react';

import { CampaignDetail } from './CampaignDetail';
import { CampaignEditor } from './CampaignEditor';
import { RouteCampaign } from './RouteCampaign';

export function CampaignScreen(): ReactNode {
  return (
    <RouteCampaign>
      {(campaign) =>
        campaign.status === 'draft' ? (
          <CampaignEditor key={campaign.id} campaign={campaign} />
        ) : (
          <CampaignDetail campaign={campaign} />
        )
      }
    </RouteCampaign>
  );
}
