import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CHANNEL_STYLES } from '@/components/channels/channelStyles';
import { EmptyState } from '@/components/common/EmptyState';
import { NextPageStatus } from '@/components/common/PagedList';
import { ScreenScroll } from '@/components/common/Screen';
import type { ConversationDetail, MessageResponse } from '@/services/api/generated';
import { flattenPages } from '@/services/api/paging';
import type { PagedQuery } from '@/services/api/queryState';

import { MessageRow } from './MessageRow';

interface MessageListProps {
  conversation: ConversationDetail;
  query: PagedQuery<MessageResponse>;
}

export function MessageList({
  conversation: { contact, channel },
  query,
}: MessageListProps): ReactNode {
  const { t } = useTranslation('inbox', { keyPrefix: 'thread' });
  const list = useRef<FlashListRef<MessageResponse>>(null);
  const isNearEnd = useRef(true);
  const messages = useMemo(() => flattenPages(query.data).reverse(), [query.data]);
  const canLoadMore = query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError;

  if (messages.length === 0)
    return (
      <ScreenScroll>
        <EmptyState
          {...CHANNEL_STYLES[channel]}
          title={t(channel === 'call' ? 'noCalls' : 'noMessages')}
          message={t('emptyMessage', { name: contact.firstName || contact.displayName })}
        />
      </ScreenScroll>
    );
  return (
    // The keyboard and a growing composer shrink the list, which would hide the newest message.
    <View
      className="flex-1"
      onLayout={() => isNearEnd.current && list.current?.scrollToEnd({ animated: false })}
    >
      <FlashList
        ref={list}
        data={messages}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <MessageRow message={item} previous={messages[index - 1]} />
        )}
        ListHeaderComponent={<NextPageStatus query={query} />}
        onStartReached={() => canLoadMore && query.fetchNextPage()}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: 0.3,
        }}
        onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
          const hiddenHeight = contentSize.height - contentOffset.y - layoutMeasurement.height;
          isNearEnd.current = hiddenHeight < layoutMeasurement.height;
        }}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      />
    </View>
  );
}
