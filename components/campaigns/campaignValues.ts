import { t } from 'i18next';

import type { CampaignResponse, CampaignUpdate } from '@/services/api/generated';

export type CampaignChannel = CampaignResponse['channel'];
export type DraftValues = Required<CampaignUpdate>;
type DraftErrors = Partial<Record<keyof DraftValues, string>>;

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
  if (channel === 'email' && !values.subject.trim())
    errors.subject = t('campaigns:editor.subjectRequired');
  if (!values.body.trim()) errors.body = t('campaigns:editor.bodyRequired');
  if (values.scheduledAt && new Date(values.scheduledAt) <= now)
    errors.scheduledAt = t('campaigns:errors.send_time_past');
  return errors;
}
