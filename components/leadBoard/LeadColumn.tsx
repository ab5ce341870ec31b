import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ErrorState } from '@/components/common/ErrorState';
import { Icon } from '@/components/common/Icon';
import { NextPageStatus } from '@/components/common/PagedList';
import { Skeleton, SkeletonRows } from '@/components/common/Skeleton';
import { STAGE_ICONS } from '@/components/contacts/stageIcons';
import { useContactList } from '@/hooks/useContactList';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import type { ContactResponse, Stage } from '@/services/api/generated';
import { flattenPages } from '@/services/api/paging';
import type { PagedQuery } from '@/services/api/queryState';
import { formatCount } from '@/utils/numbers';
import { STAGE_TONES } from '@/utils/stages';

import { COLUMN_INSET } from './boardGeometry';
import { LeadCard } from './LeadCard';
import type { BoardDrag } from './useBoardDrag';

const BORDER_WIDTH = 2;

interface LeadColumnProps {
  stage: Stage;
  search: string;
  count: number | undefined;
  width: number;
  drag: BoardDrag;
  onOpenMenu: (contact: ContactResponse) => void;
}

export function LeadColumn({
  stage,
  search,
  count,
  width,
  drag,
  onOpenMenu,
}: LeadColumnProps): ReactNode {
  const { t } = useTranslation('contacts');
  const query = useContactList({ search, stages: [stage] });
  const contacts = useMemo(() => flattenPages(query.data), [query.data]);
  const pullToRefresh = usePullToRefresh();
  const canLoadMore = query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError;
  const isDropTarget = drag.targetStage === stage && drag.draggedContact?.stage !== stage;
  const name = t(`stages.${stage}`);

  return (
    <View
      role="group"
      aria-label={name}
      className={`overflow-hidden rounded-bar ${isDropTarget ? 'border-accent bg-blue-tint' : 'border-input bg-input'}`}
      style={{ width, borderWidth: BORDER_WIDTH }}
    >
      <View className="flex-row items-center gap-1.5 p-2.5">
        <Icon name={STAGE_ICONS[stage]} size={15} color={STAGE_TONES[stage]} />
        <AppText variant="label" color={STAGE_TONES[stage]} className="flex-1">
          {name}
        </AppText>
        {count !== undefined && (
          <AppText variant="label" color="secondary">
            {formatCount(count)}
          </AppText>
        )}
      </View>
      <FlashList
        {...pullToRefresh}
        data={contacts}
        keyExtractor={(contact) => contact.id}
        renderItem={({ item }) => (
          <View className="pb-2">
            <LeadCard
              contact={item}
              gesture={drag.createGesture(item)}
              isLifted={drag.draggedContact?.id === item.id}
              onOpenMenu={() => onOpenMenu(item)}
            />
          </View>
        )}
        ListEmptyComponent={<ColumnPlaceholder query={query} search={search} />}
        ListFooterComponent={<NextPageStatus query={query} />}
        onEndReached={() => canLoadMore && query.fetchNextPage()}
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: COLUMN_INSET - BORDER_WIDTH }}
      />
    </View>
  );
}

function ColumnPlaceholder({
  query,
  search,
}: {
  query: PagedQuery<unknown>;
  search: string;
}): ReactNode {
  const { t } = useTranslation('segments');
  if (query.data)
    return (
      <View className="items-center gap-2 rounded-card border border-dashed border-outline px-4 py-6">
        <Icon name={search ? 'search-outline' : 'hand-left-outline'} size={24} color="muted" />
        <AppText variant="secondary" className="max-w-full text-center">
          {search ? t('board.noMatches', { search }) : t('board.emptyColumn')}
        </AppText>
      </View>
    );
  if (query.error)
    return <ErrorState error={query.error} subject={t('board.subject')} onRetry={query.refetch} />;
  return (
    <Skeleton>
      <SkeletonRows rowCount={4} />
    </Skeleton>
  );
}
