import type { ReactNode } from 'react';

import { CampaignDetail } from './CampaignDetail';
import { CampaignEditor } from './CampaignEditor';
import { CampaignLoader } from './CampaignLoader';

export function CampaignScreen(): ReactNode {
  return (
    <CampaignLoader>
      {(campaign) =>
        campaign.status === 'draft' ? (
          <CampaignEditor key={campaign.id} campaign={campaign} />
        ) : (
          <CampaignDetail campaign={campaign} />
        )
      }
    </CampaignLoader>
  );
}
