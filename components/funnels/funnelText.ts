import type { FunnelFigures } from '@/services/api/generated';

export const MAX_SLUG_LENGTH = 60;
export const SLUG_PATTERN = new RegExp(`^[a-z0-9-]{1,${MAX_SLUG_LENGTH}}$`);

export function formatDisplayUrl(url: string): string {
  return url.replace(/^https?:\/\/|\/$/g, '');
}

/** A lead can convert on a visit that was counted before the period began, hence the limit. */
export function formatConversionRate({ visitCount, leadCount }: FunnelFigures): string {
  return visitCount === 0 ? '–' : `${Math.round(Math.min(leadCount / visitCount, 1) * 100)}%`;
}
