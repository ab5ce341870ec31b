import { t } from 'i18next';

import type { TimelineEvent, WorkspaceResponse } from '@/services/api/generated';
import { formatContactAddresses } from '@/utils/contactAddresses';
import { formatDateTime } from '@/utils/dates';
import { type CurrencySettings, formatMinorAmount } from '@/utils/money';
import { STAGE_TONES } from '@/utils/stages';

import type { EventSummary } from './eventSummary';
import { summarizeMessage } from './summarizeMessage';

type RegionSettings = CurrencySettings & Pick<WorkspaceResponse, 'country' | 'timeZone'>;

const MAX_TITLE_TAG_COUNT = 2;

const APPOINTMENT_STYLES = {
  booking_made: { icon: 'calendar', tone: 'violet' },
  appointment_rescheduled: { icon: 'swap-horizontal', tone: 'violet' },
  appointment_cancelled: { icon: 'close-circle', tone: 'red' },
  appointment_completed: { icon: 'checkmark-circle', tone: 'green' },
  appointment_no_show: { icon: 'alert-circle', tone: 'amber' },
} as const;

const COURSE_STYLES = {
  course_enrolled: { icon: 'school', tone: 'pink' },
  course_revoked: { icon: 'lock-closed', tone: 'slate' },
  lesson_completed: { icon: 'checkmark-circle', tone: 'green' },
} as const;

/** The switch is exhaustive, so a new EventType fails to compile until it has a case. */
export function summarizeEvent(
  event: TimelineEvent,
  contactId: string,
  region: RegionSettings,
): EventSummary {
  const { type, data, subjectId } = event;
  switch (type) {
    case 'contact_created':
      return {
        icon: data.isImported ? 'cloud-upload' : 'person-add',
        tone: 'blue',
        title: t(data.isImported ? 'contacts:timeline.imported' : 'contacts:timeline.created'),
        detail: data.source && t('contacts:timeline.source', { source: data.source }),
      };
    case 'contact_merged':
      return {
        icon: 'git-merge',
        tone: 'violet',
        title: t('contacts:timeline.merged', { name: data.name }),
        detail: formatContactAddresses(data, region.country),
      };
    case 'stage_changed': {
      const stage = data.stage ?? 'new';
      return {
        icon: 'flag',
        tone: STAGE_TONES[stage],
        title: t('contacts:timeline.moved', { stage: t(`contacts:stages.${stage}`) }),
      };
    }
    case 'note_added':
      return summarizeNote(event.note?.authorName ?? null);
    case 'tag_added':
    case 'tag_removed':
      return summarizeTagChange(type, event.tagNames ?? []);
    case 'opted_out':
      return {
        icon: 'notifications-off',
        tone: 'red',
        title: t(`contacts:timeline.optedOut.${data.channel ?? 'email'}`),
        detail: data.cause && t(`contacts:optOuts.causes.${data.cause}`),
      };
    case 'opted_in':
      return {
        icon: 'notifications',
        tone: 'green',
        title: t(`contacts:timeline.optedIn.${data.channel ?? 'email'}`),
      };
    case 'message':
      return summarizeMessage(event.message, contactId);
    case 'form_submitted':
      return {
        icon: 'clipboard',
        tone: 'sky',
        title: t('contacts:timeline.formSubmitted', { name: data.name }),
        href: `/forms/${data.formId}`,
      };
    case 'booking_made':
    case 'appointment_rescheduled':
    case 'appointment_cancelled':
    case 'appointment_completed':
    case 'appointment_no_show':
      return {
        ...APPOINTMENT_STYLES[type],
        title: t(`contacts:timeline.events.${type}`, { name: data.name }),
        detail: data.startAt && formatDateTime(data.startAt, region.timeZone),
        href: `/appointment/${subjectId}`,
      };
    case 'payment_succeeded':
    case 'payment_refunded':
      return {
        icon: type === 'payment_succeeded' ? 'card' : 'arrow-undo',
        tone: type === 'payment_succeeded' ? 'green' : 'amber',
        title: t(`contacts:timeline.events.${type}`, {
          amount: formatMinorAmount(data.amountMinor ?? 0, region),
        }),
        detail: data.name,
        href: `/payment/${subjectId}`,
      };
    case 'course_enrolled':
    case 'course_revoked':
    case 'lesson_completed':
      return {
        ...COURSE_STYLES[type],
        title: t(`courses:timeline.${type}`, { name: data.name }),
        detail: data.courseName,
        href: `/courses/${data.courseId ?? subjectId}?tab=members`,
      };
  }
}

export function summarizeNote(authorName: string | null): EventSummary {
  return {
    icon: 'document-text',
    tone: 'pink',
    title: authorName
      ? t('contacts:timeline.noteBy', { name: authorName })
      : t('contacts:timeline.note'),
  };
}

function summarizeTagChange(type: 'tag_added' | 'tag_removed', tagNames: string[]): EventSummary {
  const style = {
    icon: type === 'tag_added' ? 'pricetag' : 'pricetag-outline',
    tone: 'slate',
  } as const;
  const names = tagNames.join(', ');
  const count = tagNames.length;
  return count > MAX_TITLE_TAG_COUNT
    ? { ...style, title: t(`contacts:timeline.tagCounts.${type}`, { count }), detail: names }
    : { ...style, title: t(`contacts:timeline.events.${type}`, { names }) };
}
