import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { SwitchRow } from '@/components/form/SwitchRow';

import { type BlockFieldsProps, createFieldBinder } from './fieldBinding';
import { OptionRow, SwatchRow } from './OptionRows';
import { PageImageField } from './PageImageField';
import { LineField, ParagraphsField } from './TextInputs';

const TEXT_COLORS = ['text', 'accent', 'muted'] as const;

export function HeadingFields(props: BlockFieldsProps<'heading'>): ReactNode {
  const { t } = useTranslation('funnels', { keyPrefix: 'fields' });
  const bindField = createFieldBinder(props);
  return (
    <>
      <LineField
        {...bindField('text')}
        label={t('headingText')}
        isLabelHidden
        placeholder={t('headingText')}
        hint={t('headingHint')}
        multiline
        style={{ minHeight: 0 }}
      />
      <OptionRow
        {...bindField('size')}
        label={t('size')}
        options={['small', 'medium', 'large', 'huge']}
      />
      <SwatchRow
        {...bindField('color')}
        label={t('color')}
        options={TEXT_COLORS}
        getColor={(option) => props.colors[option]}
      />
      <LineField {...bindField('eyebrow')} label={t('eyebrow')} />
    </>
  );
}

export function ParagraphFields(props: BlockFieldsProps<'text'>): ReactNode {
  const { t } = useTranslation('funnels', { keyPrefix: 'fields' });
  const bindField = createFieldBinder(props);
  return (
    <>
      <ParagraphsField
        {...bindField('text')}
        label={t('text')}
        isLabelHidden
        placeholder={t('text')}
        hint={t('textHint')}
      />
      <OptionRow {...bindField('size')} label={t('size')} options={['small', 'medium', 'large']} />
      <SwatchRow
        {...bindField('color')}
        label={t('color')}
        options={TEXT_COLORS}
        getColor={(option) => props.colors[option]}
      />
      <OptionRow
        {...bindField('layout')}
        label={t('layout')}
        options={['plain', 'callout', 'badge']}
      />
    </>
  );
}

export function TestimonialFields(props: BlockFieldsProps<'testimonial'>): ReactNode {
  const { t } = useTranslation('funnels', { keyPrefix: 'fields' });
  const bindField = createFieldBinder(props);
  return (
    <>
      <ParagraphsField
        value={props.values.quote}
        onChange={(quote) => props.onChange({ quote, isSample: false })}
        label={t('quote')}
        hint={props.values.isSample ? t('sampleHint') : undefined}
      />
      <LineField {...bindField('name')} label={t('clientName')} autoCapitalize="words" />
      <LineField {...bindField('role')} label={t('clientRole')} />
      <PageImageField {...bindField('photoUrl')} label={t('photo')} />
      <OptionRow {...bindField('layout')} label={t('layout')} options={['card', 'quote', 'bar']} />
      <Card>
        <SwitchRow {...bindField('hasStars')} label={t('hasStars')} />
      </Card>
    </>
  );
}
