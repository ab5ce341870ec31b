import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { RowGroup } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Section } from '@/components/common/Section';
import { Sheet } from '@/components/common/Sheet';
import { Touchable } from '@/components/common/Touchable';
import { useImportCacheWriter } from '@/hooks/useContactImport';
import { useDisclosure } from '@/hooks/useDisclosure';
import type {
  ContactImportResponse,
  CustomFieldResponse,
  ImportColumn,
} from '@/services/api/generated';
import { mapContactImportColumnMutation } from '@/services/api/generated/@tanstack/react-query.gen';

import { DestinationChoices } from './DestinationChoices';
import { formatSample, isColumnMapped } from './importColumns';
import { MappingRow } from './MappingRow';

interface ColumnSectionProps {
  draft: ContactImportResponse;
  customFields: CustomFieldResponse[];
}

export function ColumnSection({ draft, customFields }: ColumnSectionProps): ReactNode {
  const { t } = useTranslation('imports');
  const [showsLeftOut, setShowsLeftOut] = useState(false);
  const [editedIndex, setEditedIndex] = useState(0);
  const sheet = useDisclosure();
  const mapColumn = useMutation({
    ...mapContactImportColumnMutation(),
    onSuccess: useImportCacheWriter(),
    onSettled: sheet.onClose,
  });
  const columns = draft.columns.map((column, index) => ({
    ...column,
    index,
    title: column.header || t('columns.unnamed', { position: index + 1 }),
  }));
  const mappedColumns = columns.filter(isColumnMapped);
  const leftOutCount = columns.length - mappedColumns.length;
  const editedColumn = columns[editedIndex];
  const toggleAction = {
    label: showsLeftOut ? t('columns.hideLeftOut') : t('columns.leftOut', { count: leftOutCount }),
    onPress: () => setShowsLeftOut(!showsLeftOut),
  };

  function getDestinationLabel({ target, customFieldId }: ImportColumn): string {
    if (target) return t(`targets.${target}`);
    return customFields.find(({ id }) => id === customFieldId)?.name ?? t('columns.leaveOut');
  }

  function editColumn(index: number): void {
    setEditedIndex(index);
    sheet.onOpen();
  }

  return (
    <Section title={t('columns.title')} action={leftOutCount > 0 ? toggleAction : undefined}>
      <RowGroup>
        {(showsLeftOut || mappedColumns.length === 0 ? columns : mappedColumns).map((column) => (
          <MappingRow
            key={column.index}
            title={column.title}
            caption={formatSample(column.sample) || t('columns.noSample')}
          >
            <Touchable
              aria-label={`${column.title}: ${getDestinationLabel(column)}`}
              onPress={() => editColumn(column.index)}
              className="min-h-12 flex-row items-center gap-1 rounded-input bg-input px-3 py-1"
            >
              <AppText
                variant="row"
                color={isColumnMapped(column) ? 'primary' : 'muted'}
                numberOfLines={2}
                className="flex-1"
              >
                {getDestinationLabel(column)}
              </AppText>
              <Icon name="chevron-down" size={18} color="muted" />
            </Touchable>
          </MappingRow>
        ))}
      </RowGroup>
      {editedColumn && (
        <Sheet {...sheet} title={t('columns.importAs', { header: editedColumn.title })}>
          <DestinationChoices
            value={mapColumn.isPending ? mapColumn.variables.body : editedColumn}
            customFields={customFields}
            onChange={(body) =>
              mapColumn.mutate({ path: { import_id: draft.id, column_index: editedIndex }, body })
            }
            onAddCustomField={() => {
              sheet.onClose();
              router.push('/settings/custom-fields');
            }}
          />
        </Sheet>
      )}
    </Section>
  );
}
