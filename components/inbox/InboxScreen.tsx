import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CHANNELS } from '@/components/channels/channelStyles';
import { RowGroup } from '@/components/common/Card';
import { ChipBar, RemovableChip, ToggleChip } from '@/components/common/Chip';
import { ChoiceRow } from '@/components/common/ChoiceRow';
import { DebouncedSearchBar } from '@/components/common/DebouncedSearchBar';
import { NoSearchResults } from '@/components/common/EmptyState';
import { TabHeader } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { Sheet } from '@/components/common/Sheet';
import { NotificationPrompt } from '@/components/notifications/NotificationPrompt';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useNow } from '@/hooks/useNow';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useUnreadCount } from '@/hooks/useUnreadCount';
import type { Channel, InboxFilter } from '@/services/api/generated';
import { listConversationsOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { flattenPages } from '@/services/api/paging';

import { ChannelErrorNotice } from './ChannelErrorNotice';
import { ConversationRow } from './ConversationRow';
import { EmptyInbox } from './EmptyInbox';
import { NewMessageSheet } from './NewMessageSheet';

const FILTERS: InboxFilter[] = ['open', 'unread', 'mine', 'done'];

export function InboxScreen(): ReactNode {
  const { t } = useTranslation('inbox');
  // The filter is a route parameter, so that the Dashboard can link to unread conversations.
  const parameters = useLocalSearchParams<{ filter?: string }>();
  const filter = FILTERS.find((name) => name === parameters.filter) ?? 'open';
  const [channel, setChannel] = useState<Channel>();
  const [search, setSearch] = useState('');
  const unreadCount = useUnreadCount();
  const now = useNow();
  const filterSheet = useDisclosure();
  const newMessageSheet = useDisclosure();
  const query = usePagedQuery(listConversationsOptions({ query: { filter, channel, search } }), {
    keepsPreviousData: true,
  });

  function selectFilter(name: InboxFilter): void {
    filterSheet.onClose();
    router.setParams({ filter: name });
  }

  function clearFilters(): void {
    setChannel(undefined);
    selectFilter('open');
  }

  return (
    <Screen>
      <TabHeader
        title={t('list.title')}
        subtitle={unreadCount > 0 ? t('list.unread', { count: unreadCount }) : t('list.subtitle')}
        actions={
          <IconButton
            icon="create-outline"
            label={t('list.newMessage')}
            variant="primary"
            onPress={newMessageSheet.onOpen}
          />
        }
      >
        <DebouncedSearchBar
          value={search}
          onChange={setSearch}
          placeholder={t('list.search')}
          action={
            <IconButton
              icon="options-outline"
              label={t('list.filter')}
              color="primary"
              onPress={filterSheet.onOpen}
            />
          }
        />
      </TabHeader>
      <ChipBar>
        {filter !== 'open' && (
          <RemovableChip
            label={t(`filter.${filter}.label`)}
            onRemove={() => selectFilter('open')}
          />
        )}
        <ToggleChip
          label={t('list.allChannels')}
          isSelected={!channel}
          onPress={() => setChannel(undefined)}
        />
        {CHANNELS.map((name) => (
          <ToggleChip
            key={name}
            label={t(`channel.${name}`)}
            isSelected={name === channel}
            onPress={() => setChannel(name)}
          />
        ))}
      </ChipBar>
      <ChannelErrorNotice />
      {flattenPages(query.data).length > 0 && (
        <NotificationPrompt kind="messages" className="mx-4 mt-2" />
      )}
      <PagedList
        query={query}
        subject={t('list.subject')}
        renderItem={(conversation) => <ConversationRow conversation={conversation} now={now} />}
        empty={
          search ? (
            <NoSearchResults search={search} onClear={() => setSearch('')} />
          ) : (
            <EmptyInbox
              filter={filter}
              channel={channel}
              onClearFilters={clearFilters}
              onNewMessage={newMessageSheet.onOpen}
            />
          )
        }
      />
      <Sheet {...filterSheet} title={t('list.filter')}>
        <RowGroup>
          {FILTERS.map((name) => (
            <ChoiceRow
              key={name}
              title={t(`filter.${name}.label`)}
              subtitle={t(`filter.${name}.hint`)}
              isSelected={name === filter}
              onPress={() => selectFilter(name)}
            />
          ))}
        </RowGroup>
      </Sheet>
      <NewMessageSheet {...newMessageSheet} />
    </Screen>
  );
}
