import type { IconName } from '@/components/common/Icon';
import type { Stage } from '@/services/api/generated';

export const STAGE_ICONS: Record<Stage, IconName> = {
  new: 'sparkles',
  contacted: 'chatbubble',
  qualified: 'ribbon',
  customer: 'heart',
  lost: 'archive',
};
