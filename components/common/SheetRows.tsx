import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { RowGroup } from '@/components/common/Card';
import { ErrorState } from '@/components/common/ErrorState';
import { Skeleton, SkeletonRows } from '@/components/common/Skeleton';
import { flattenPages } from '@/services/api/paging';
import type { PagedQuery } from '@/services/api/queryState';

interface SheetRowsProps<Item> {
  query: PagedQuery<Item>;
  /** Completes "We couldn't load …". */
  subject: string;
  renderRow: (item: Item) => ReactElement;
  empty?: ReactNode;
}

/** A paged list for a Sheet, which does the scrolling. */
export function SheetRows<Item>({
  query,
  subject,
  renderRow,
  empty,
}: SheetRowsProps<Item>): ReactNode {
  const { t } = useTranslation('inbox');
  const items = flattenPages(query.data);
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
      {query.hasNextPage && (
        <Button
          label={t('showMore')}
          variant="link"
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </RowGroup>
  );
}
