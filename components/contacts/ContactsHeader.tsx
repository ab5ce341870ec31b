import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '@/components/common/ActionSheet';
import { DebouncedSearchBar } from '@/components/common/DebouncedSearchBar';
import { TabHeader } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { MoreMenu } from '@/components/common/MoreMenu';
import { useContactCount } from '@/hooks/useContactCount';
import { useContactExport } from '@/hooks/useContactExport';

import { AddContactButton } from './AddContactButton';
import type { ContactsView } from './useContactsView';

interface ContactsHeaderProps {
  view: ContactsView;
  onOpenFilter: () => void;
  onStartSelecting: () => void;
}

export function ContactsHeader({
  view,
  onOpenFilter,
  onStartSelecting,
}: ContactsHeaderProps): ReactNode {
  const { t } = useTranslation(['segments', 'common']);
  const totalCount = useContactCount();
  const { exportContacts, isExporting } = useContactExport();
  const isListShown = view.name === 'all';

  function getSubtitle(): string | undefined {
    if (isExporting) return t('header.exporting');
    if (totalCount === undefined) return undefined;
    const people = t('header.people', { count: totalCount });
    const { hasCriteria, matchCount } = view;
    if (!isListShown || !hasCriteria || matchCount === undefined) return people;
    return t('header.matches', { matchCount, people });
  }

  const actions: SheetAction[] = [
    {
      label: t('header.exportAll'),
      icon: 'share-outline',
      tone: 'green',
      onPress: () => exportContacts({ filter: {} }),
    },
    {
      label: t('header.deleted'),
      icon: 'trash-bin-outline',
      tone: 'slate',
      onPress: () => router.push('/contact/deleted'),
    },
  ];
  if (isListShown)
    actions.unshift({
      label: t('header.select'),
      icon: 'checkmark-circle-outline',
      tone: 'blue',
      onPress: onStartSelecting,
    });

  return (
    <TabHeader
      title={t('common:tabs.contacts')}
      subtitle={getSubtitle()}
      actions={
        <>
          <MoreMenu title={t('common:tabs.contacts')} actions={actions} />
          <IconButton
            icon="cloud-upload-outline"
            label={t('header.import')}
            variant="outlined"
            onPress={() => router.push('/import')}
          />
          <AddContactButton />
        </>
      }
    >
      {isListShown && (
        <DebouncedSearchBar
          value={view.criteria.search}
          onChange={view.setSearch}
          placeholder={t('list.search')}
          action={
            <IconButton
              icon="options-outline"
              label={t('filter.title')}
              color="primary"
              onPress={onOpenFilter}
            />
          }
        />
      )}
    </TabHeader>
  );
}
