import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AddButton } from '@/components/common/AddButton';
import { Card } from '@/components/common/Card';
import { EmptyState, NoSearchResults } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { PagedList } from '@/components/common/PagedList';
import { Row } from '@/components/common/Row';
import { SearchBar } from '@/components/common/SearchBar';
import { useDebouncedSearch } from '@/hooks/useDebouncedSearch';
import { useDisclosure } from '@/hooks/useDisclosure';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { TagResponse } from '@/services/api/generated';
import { listTagsOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { flattenPages } from '@/services/api/paging';
import { getAvatarTone } from '@/utils/avatars';

import { TagActionsSheet } from './TagActionsSheet';
import { TagNameSheet } from './TagNameSheet';

export function TagList({ onOpenTag }: { onOpenTag: (tag: TagResponse) => void }): ReactNode {
  const { t } = useTranslation('contacts');
  const [search, setSearch] = useState('');
  const term = useDebouncedSearch(search);
  const query = usePagedQuery(listTagsOptions({ query: { search: term } }), {
    keepsPreviousData: true,
  });
  const [selectedTag, setSelectedTag] = useState<TagResponse | null>(null);
  const actionsSheet = useDisclosure();
  const createSheet = useDisclosure();
  const createAction = { label: t('tags.new'), onPress: createSheet.onOpen };
  const hasTags = flattenPages(query.data).length > 0;

  function openActions(tag: TagResponse): void {
    setSelectedTag(tag);
    actionsSheet.onOpen();
  }

  return (
    <>
      {(hasTags || search !== '' || query.isPlaceholderData) && (
        <View className="px-4 pt-3">
          <SearchBar value={search} onChange={setSearch} placeholder={t('tags.search')} />
        </View>
      )}
      <PagedList
        query={query}
        subject={t('tags.subject')}
        header={hasTags ? <AddButton {...createAction} /> : undefined}
        empty={
          term ? (
            <NoSearchResults search={term} onClear={() => setSearch('')} />
          ) : (
            <EmptyState
              icon="pricetags-outline"
              title={t('tags.emptyTitle')}
              message={t('tags.emptyMessage')}
              action={{ ...createAction, icon: 'add' }}
            />
          )
        }
        renderItem={(tag) => (
          <Card>
            <Row
              title={tag.name}
              subtitle={t('tags.contactCount', { count: tag.contactCount })}
              leading={<IconTile icon="pricetag" tone={getAvatarTone(tag.name)} />}
              onPress={() => onOpenTag(tag)}
              action={
                <IconButton
                  icon="ellipsis-horizontal"
                  label={t('tags.actionsFor', { name: tag.name })}
                  onPress={() => openActions(tag)}
                />
              }
            />
          </Card>
        )}
      />
      <TagNameSheet {...createSheet} />
      {selectedTag && <TagActionsSheet {...actionsSheet} tag={selectedTag} onOpenTag={onOpenTag} />}
    </>
  );
}
