import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { EmptyState } from '@/components/common/EmptyState';
import { StackHeader } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { PagedList } from '@/components/common/PagedList';
import { Row } from '@/components/common/Row';
import { Screen } from '@/components/common/Screen';
import { Sheet } from '@/components/common/Sheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { CustomFieldResponse } from '@/services/api/generated';
import {
  deleteCustomFieldMutation,
  listCustomFieldsOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/services/toast';

import { CustomFieldForm } from './CustomFieldForm';
import { CUSTOM_FIELD_STYLES } from './customFieldStyles';

export function CustomFieldsScreen(): ReactNode {
  const { t } = useTranslation(['contacts', 'common']);
  const query = usePagedQuery(listCustomFieldsOptions());
  const [editedField, setEditedField] = useState<CustomFieldResponse>();
  const editor = useDisclosure();
  const deleteSheet = useDisclosure();
  const deletion = useMutation({
    ...deleteCustomFieldMutation(),
    onSuccess: () => {
      deleteSheet.onClose();
      showToast({ message: t('customFields.deleted') });
    },
  });

  function openEditor(field?: CustomFieldResponse): void {
    setEditedField(field);
    editor.onOpen();
  }

  return (
    <Screen>
      <StackHeader
        title={t('customFields.title')}
        subtitle={t('customFields.subtitle')}
        actions={
          <IconButton
            icon="add"
            label={t('customFields.new')}
            variant="primary"
            onPress={openEditor}
          />
        }
      />
      <PagedList
        query={query}
        subject={t('customFields.subject')}
        empty={
          <EmptyState
            icon="options-outline"
            title={t('customFields.emptyTitle')}
            message={t('customFields.emptyMessage')}
            action={{ label: t('customFields.add'), icon: 'add', onPress: openEditor }}
          />
        }
        renderItem={(field) => (
          <Card>
            <Row
              title={field.name}
              subtitle={field.options.join(', ') || t(`customFields.types.${field.type}`)}
              leading={<IconTile {...CUSTOM_FIELD_STYLES[field.type]} />}
              onPress={() => openEditor(field)}
            />
          </Card>
        )}
      />
      <Sheet {...editor} title={t(editedField ? 'customFields.edit' : 'customFields.new')}>
        <CustomFieldForm
          field={editedField}
          onSaved={editor.onClose}
          onDelete={() => {
            editor.onClose();
            deleteSheet.onOpen();
          }}
        />
      </Sheet>
      {editedField && (
        <ConfirmSheet
          {...deleteSheet}
          icon="trash-outline"
          title={t('customFields.deleteTitle', { name: editedField.name })}
          message={t('customFields.deleteMessage')}
          confirmLabel={t('common:actions.delete')}
          isLoading={deletion.isPending}
          onConfirm={() => deletion.mutate({ path: { field_id: editedField.id } })}
        />
      )}
    </Screen>
  );
}
