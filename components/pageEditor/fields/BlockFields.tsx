import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BlockType } from '@/components/pageEditor/blocks';

import { BookingFields } from './BookingFields';
import { ButtonFields } from './ButtonFields';
import { CheckoutFields } from './CheckoutFields';
import { CountdownFields } from './CountdownFields';
import { type BlockFieldsProps, createFieldBinder } from './fieldBinding';
import { FormBlockFields } from './FormBlockFields';
import { FaqFields, FeaturesFields } from './ListFields';
import { ImageFields, VideoFields } from './MediaFields';
import { OptionRow } from './OptionRows';
import { HeadingFields, ParagraphFields, TestimonialFields } from './TextBlockFields';

const FIELDS: { [Type in BlockType]: ComponentType<BlockFieldsProps<Type>> } = {
  heading: HeadingFields,
  text: ParagraphFields,
  image: ImageFields,
  video: VideoFields,
  button: ButtonFields,
  form: FormBlockFields,
  countdown: CountdownFields,
  checkout: CheckoutFields,
  booking: BookingFields,
  features: FeaturesFields,
  testimonial: TestimonialFields,
  faq: FaqFields,
  divider: DividerFields,
};

export function BlockFields<Type extends BlockType>({
  type,
  ...props
}: BlockFieldsProps<Type> & { type: Type }): ReactNode {
  const Component: ComponentType<BlockFieldsProps<Type>> = FIELDS[type];
  return <Component {...props} />;
}

function DividerFields(props: BlockFieldsProps<'divider'>): ReactNode {
  const { t } = useTranslation('funnels', { keyPrefix: 'fields' });
  const bindField = createFieldBinder(props);
  return (
    <OptionRow
      {...bindField('layout')}
      label={t('layout')}
      options={['line', 'bar', 'dots', 'space']}
    />
  );
}
