import { addDays } from 'date-fns/addDays';
import { startOfHour } from 'date-fns/startOfHour';
import { t } from 'i18next';

import type { IconName } from '@/components/common/Icon';
import type { BlockStyleOutput, PageContentOutput } from '@/services/api/generated';
import { createId } from '@/utils/ids';
import type { Tone } from '@/utils/theme';

export type Block = PageContentOutput['blocks'][number];
export type BlockType = Block['type'];
export type BlockPropsByType = { [Item in Block as Item['type']]: Item['props'] };

/** In the order of the palette. */
export const BLOCK_TILES: Record<BlockType, { icon: IconName; tone: Tone }> = {
  heading: { icon: 'text', tone: 'blue' },
  text: { icon: 'reorder-four', tone: 'blue' },
  button: { icon: 'arrow-forward-circle-outline', tone: 'blue' },
  image: { icon: 'image-outline', tone: 'pink' },
  video: { icon: 'play-circle-outline', tone: 'pink' },
  countdown: { icon: 'timer-outline', tone: 'amber' },
  form: { icon: 'document-text-outline', tone: 'sky' },
  checkout: { icon: 'card-outline', tone: 'green' },
  booking: { icon: 'calendar-outline', tone: 'violet' },
  features: { icon: 'checkmark-done', tone: 'green' },
  testimonial: { icon: 'star-outline', tone: 'amber' },
  faq: { icon: 'help-circle-outline', tone: 'sky' },
  divider: { icon: 'remove', tone: 'slate' },
};

const DEFAULT_COUNTDOWN_DAY_COUNT = 7;

function buildDefaultProps(): BlockPropsByType {
  return {
    heading: { text: '', eyebrow: '', size: 'medium', color: 'text' },
    text: { text: '', size: 'medium', color: 'muted', layout: 'plain' },
    button: {
      label: t('funnels:defaults.button'),
      action: 'url',
      url: '',
      pageId: null,
      layout: 'solid',
      note: '',
    },
    image: { url: '', alt: '', shape: 'rounded', ratio: 'landscape', size: 'large' },
    video: { url: '', posterUrl: '', caption: '' },
    countdown: {
      endsAt: startOfHour(addDays(new Date(), DEFAULT_COUNTDOWN_DAY_COUNT)).toISOString(),
      label: t('funnels:defaults.countdownLabel'),
      expiredText: t('funnels:defaults.countdownExpired'),
      layout: 'tiles',
    },
    form: {
      formId: null,
      title: '',
      buttonLabel: t('funnels:defaults.form'),
      note: '',
      successMessage: '',
      tags: [],
      layout: 'plain',
    },
    checkout: {
      offer: { kind: 'product', name: '', priceMinor: 0 },
      description: '',
      buttonLabel: t('funnels:defaults.checkout'),
      note: '',
      acceptsCoupons: true,
      tags: [],
    },
    booking: {
      bookingTypeId: null,
      buttonLabel: t('funnels:defaults.booking'),
      note: '',
      layout: 'calendar',
    },
    features: { items: [{ title: '', text: '' }], layout: 'checks' },
    testimonial: {
      quote: '',
      name: '',
      role: '',
      photoUrl: '',
      hasStars: false,
      layout: 'card',
      isSample: false,
    },
    faq: { items: [{ question: '', answer: '' }], layout: 'rows' },
    divider: { layout: 'line' },
  };
}

/** Returns a new block that continues the section of `previousBlock`. */
export function createBlock(type: BlockType, previousBlock?: Block): Block {
  const style: BlockStyleOutput = {
    background: previousBlock?.style.background ?? 'page',
    alignment: previousBlock?.style.alignment ?? 'left',
    spacing: 'normal',
    column: 'main',
  };
  // The list index orders blocks. The server assigns `order` from it.
  return { id: createId(), order: 0, type, style, props: buildDefaultProps()[type] } as Block;
}
