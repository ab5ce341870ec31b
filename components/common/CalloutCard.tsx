import type { ReactNode } from 'react';

import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { IconHeading, type IconHeadingProps } from './IconHeading';

interface CalloutCardProps extends IconHeadingProps {
  action?: ButtonProps;
}

/** Introduces a feature that is not set up yet, above other content. */
export function CalloutCard({ action, ...heading }: CalloutCardProps): ReactNode {
  return (
    <Card className="gap-3 p-4">
      <IconHeading {...heading} />
      {action && <Button {...action} />}
    </Card>
  );
}
