import type { ReactElement, ReactNode } from 'react';

import { flattenPages } from '@/services/api/paging';
import type { PagedQuery } from '@/services/api/queryState';

import { RowGroup } from './Card';
import { ErrorState } from './ErrorState';
import { ShowMoreButton } from './ShowMoreButton';
import { Skeleton, SkeletonRows } from './Skeleton';

interface SheetRowsProps<Item> {
  query: PagedQuery<Item>;
  /** Completes "We couldn't load …". */
  subject: string;
  renderRow: (item: Item) => ReactElement;
  isItemListed?: (item: Item) => boolean;
  empty?: ReactNode;
}

/** A paged list for a Sheet, which does the scrolling. */
export function SheetRows<Item>({
  query,
  subject,
  renderRow,
  isItemListed = () => true,
  empty,
}: SheetRowsProps<Item>): ReactNode {
  const items = flattenPages(query.data).filter(isItemListed);
  if (!query.data && query.error)
    return <ErrorState error={query.error} subject={subject} onRetry={query.refetch} />;
  if (!query.data)
    return (
      <Skeleton>
        <SkeletonRows rowCount={3} />
      </Skeleton>
    );
  if (items.length === 0) return empty;
  return (
    <RowGroup>
      {items.map(renderRow)}
      <ShowMoreButton query={query} />
    </RowGroup>
  );
}
