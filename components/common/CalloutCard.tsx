import type { ReactNode } from 'react';

import type { Tone } from '@/utils/theme';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface CalloutCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  action?: ButtonProps;
}

/** Introduces a feature that is not set up yet, above other content. */
export function CalloutCard({ icon, tone, title, message, action }: CalloutCardProps): ReactNode {
  return (
    <Card className="items-center gap-2 px-4 pb-4 pt-5">
      <IconTile icon={icon} tone={tone} size={54} />
      <AppText variant="heading" role="heading" className="mt-1 text-center">
        {title}
      </AppText>
      <AppText color="secondary" className="text-center">
        {message}
      </AppText>
      {action && <Button {...action} className="mt-2 self-stretch" />}
    </Card>
  );
}
