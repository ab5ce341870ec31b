import { t } from 'i18next';

import { findWordingError } from '@/components/messageEditor/mergeFields';
import type { CampaignResponse, CampaignUpdate } from '@/services/api/generated';

export type CampaignChannel = CampaignResponse['channel'];
export type DraftValues = Required<CampaignUpdate>;
type DraftErrors = Partial<Record<keyof DraftValues, string>>;

const WORDING_PARTS = { email: ['subject', 'body'], sms: ['body'] } as const;

export interface CampaignProps {
  campaign: CampaignResponse;
}

export function getDraftValues(campaign: CampaignResponse): DraftValues {
  const { name, segmentId, isForAllContacts, subject, body, scheduledAt } = campaign;
  return { name, segmentId, isForAllContacts, subject, body, scheduledAt };
}

/** Returns what stops a review, in the order of the fields on screen. */
export function findDraftErrors(
  values: DraftValues,
  channel: CampaignChannel,
  now: Date,
): DraftErrors {
  const errors: DraftErrors = {};
  if (!values.segmentId && !values.isForAllContacts)
    errors.segmentId = t('campaigns:errors.audience_missing');
  for (const part of WORDING_PARTS[channel]) {
    const error = findWordingError(part, values[part]);
    if (error) errors[part] = error;
  }
  if (values.scheduledAt && new Date(values.scheduledAt) <= now)
    errors.scheduledAt = t('campaigns:errors.send_time_past');
  return errors;
}
