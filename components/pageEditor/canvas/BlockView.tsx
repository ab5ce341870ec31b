import type { ComponentType, ReactNode } from 'react';

import type { BlockPropsByType, BlockType } from '@/components/pageEditor/blocks';

import { BookingView } from './BookingView';
import { ButtonView } from './ButtonView';
import { CheckoutView } from './CheckoutView';
import { CountdownView } from './CountdownView';
import { DividerView } from './DividerView';
import { FaqView } from './FaqView';
import { FeaturesView } from './FeaturesView';
import { FormView } from './FormView';
import { ImageView, VideoView } from './MediaViews';
import { TestimonialView } from './TestimonialView';
import { HeadingView, ParagraphView } from './TextViews';

// Each view draws the phone layout of the server's templates/public_site/blocks/<type>.html.
const VIEWS: { [Type in BlockType]: ComponentType<BlockPropsByType[Type]> } = {
  heading: HeadingView,
  text: ParagraphView,
  image: ImageView,
  video: VideoView,
  button: ButtonView,
  form: FormView,
  countdown: CountdownView,
  checkout: CheckoutView,
  booking: BookingView,
  features: FeaturesView,
  testimonial: TestimonialView,
  faq: FaqView,
  divider: DividerView,
};

interface BlockViewProps<Type extends BlockType> {
  type: Type;
  props: BlockPropsByType[Type];
}

export function BlockView<Type extends BlockType>({
  type,
  props,
}: BlockViewProps<Type>): ReactNode {
  const Component: ComponentType<BlockPropsByType[Type]> = VIEWS[type];
  return <Component {...props} />;
}
