import type { ReactNode } from 'react';

import { AppText } from './AppText';

/** Ends the header of a PagedList, and is spaced like the title of a Section. */
export function ListHeading({ title }: { title: string }): ReactNode {
  return (
    <AppText variant="section" role="heading" className="px-0.5 pt-2">
      {title}
    </AppText>
  );
}
