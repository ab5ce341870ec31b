import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import type { PagedQuery } from '@/services/api/queryState';

export function ShowMoreButton({ query }: { query: PagedQuery<unknown> }): ReactNode {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <Button
      label={t(query.isFetchNextPageError ? 'states.loadMoreFailed' : 'actions.showMore')}
      variant="link"
      isLoading={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );
}
