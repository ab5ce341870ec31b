import type { IconName } from '@/components/common/Icon';
import type { RoutePath } from '@/services/navigation';
import type { Tone } from '@/utils/theme';

/** What a timeline row shows for one event. */
export interface EventSummary {
  icon: IconName;
  tone: Tone;
  title: string;
  detail?: string | null;
  /** A routine state, shown beside the age. One that needs attention is a badge. */
  status?: string;
  badge?: { label: string; tone: Tone };
  /** The screen of the event's subject. */
  href?: RoutePath;
}
