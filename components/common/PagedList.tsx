import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { flattenPages } from '@/services/api/paging';
import type { PagedQuery } from '@/services/api/queryState';

import { Button } from './Button';
import { useHeaderCollapse } from './headerCollapse';
import { QueryContent } from './QueryContent';
import { ScreenScroll } from './Screen';
import { Skeleton, SkeletonRows } from './Skeleton';
import { useContentBottomPadding } from './tabBarLayout';

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  /** Completes "We couldn't load …". */
  subject: string;
  renderItem: (item: Item, index: number) => ReactElement;
  empty: ReactNode;
  /** Scrolls with the items, and is also shown above `empty`. */
  header?: ReactElement;
  skeleton?: ReactNode;
  itemGap?: number;
}

/** A cursor-paged list with its loading, error, empty and load-more states. */
export function PagedList<Item extends { id: string | number }>({
  query,
  subject,
  renderItem,
  empty,
  header,
  skeleton,
  itemGap = 8,
}: PagedListProps<Item>): ReactNode {
  const items = useMemo(() => flattenPages(query.data), [query.data]);
  const pullToRefresh = usePullToRefresh();
  const headerCollapse = useHeaderCollapse();
  const paddingBottom = useContentBottomPadding();
  const canLoadMore = query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError;

  return (
    <QueryContent query={query} subject={subject} skeleton={skeleton}>
      {() =>
        items.length === 0 ? (
          <ScreenScroll>
            {header}
            {empty}
          </ScreenScroll>
        ) : (
          <FlashList
            {...pullToRefresh}
            {...headerCollapse}
            data={items}
            keyExtractor={(item) => String(item.id)}
            renderItem={({ item, index }) => (
              <View style={{ paddingBottom: itemGap }}>{renderItem(item, index)}</View>
            )}
            ListHeaderComponent={header && <View className="gap-2 pb-2">{header}</View>}
            ListFooterComponent={<NextPageStatus query={query} />}
            onEndReached={() => canLoadMore && query.fetchNextPage()}
            onEndReachedThreshold={1}
            // New items arrive at the top and must be visible there.
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingHorizontal: 16, paddingTop: 8, paddingBottom }}
          />
        )
      }
    </QueryContent>
  );
}

export function NextPageStatus({ query }: { query: PagedQuery<unknown> }): ReactNode {
  const { t } = useTranslation();
  if (query.isFetchNextPageError)
    return (
      <Button label={t('states.loadMoreFailed')} variant="link" onPress={query.fetchNextPage} />
    );
  return (
    query.isFetchingNextPage && (
      <Skeleton>
        <SkeletonRows rowCount={1} />
      </Skeleton>
    )
  );
}
