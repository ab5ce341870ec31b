import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { EmptyState } from '@/components/common/EmptyState';
import { StackHeader } from '@/components/common/Header';
import { PagedList } from '@/components/common/PagedList';
import { Screen, ScreenFooter } from '@/components/common/Screen';
import { useDisclosure } from '@/hooks/useDisclosure';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useRestoreContacts } from '@/hooks/useRestoreContacts';
import { listDeletedContactsOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { flattenPages } from '@/services/api/paging';

import { DeletedContactCard } from './DeletedContactCard';

export function DeletedContactsScreen(): ReactNode {
  const { t } = useTranslation('contacts');
  const query = usePagedQuery(listDeletedContactsOptions());
  const { restoreContacts, isRestoring } = useRestoreContacts();
  const confirmation = useDisclosure();
  return (
    <Screen>
      <StackHeader title={t('deleted.title')} subtitle={t('deleted.subtitle')} />
      <PagedList
        query={query}
        subject={t('deleted.subject')}
        empty={
          <EmptyState
            icon="trash-outline"
            tone="slate"
            title={t('deleted.emptyTitle')}
            message={t('deleted.emptyMessage')}
          />
        }
        renderItem={(contact) => <DeletedContactCard contact={contact} />}
      />
      {flattenPages(query.data).length > 1 && (
        <ScreenFooter>
          <Button
            label={t('deleted.restoreAll')}
            variant="secondary"
            isLoading={isRestoring}
            onPress={confirmation.onOpen}
          />
        </ScreenFooter>
      )}
      <ConfirmSheet
        {...confirmation}
        icon="arrow-undo-outline"
        tone="blue"
        title={t('deleted.restoreAllTitle')}
        message={t('deleted.restoreAllMessage')}
        confirmLabel={t('deleted.restoreAll')}
        onConfirm={() => {
          confirmation.onClose();
          restoreContacts(null);
        }}
      />
    </Screen>
  );
}
