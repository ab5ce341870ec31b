import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/common/Card';
import { Section } from '@/components/common/Section';
import { Sheet } from '@/components/common/Sheet';
import { SelectButton } from '@/components/form/SelectButton';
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
  const [showsUnmapped, setShowsUnmapped] = useState(false);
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
  const unmappedCount = columns.length - mappedColumns.length;
  const editedColumn = columns[editedIndex];
  const toggleAction = {
    label: showsUnmapped
      ? t('columns.hideLeftOut')
      : t('columns.leftOut', { count: unmappedCount }),
    onPress: () => setShowsUnmapped(!showsUnmapped),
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
    <Section title={t('columns.title')} action={unmappedCount > 0 ? toggleAction : undefined}>
      <RowGroup>
        {(showsUnmapped || mappedColumns.length === 0 ? columns : mappedColumns).map((column) => (
          <MappingRow
            key={column.index}
            title={column.title}
            caption={formatSample(column.sample) || t('columns.noSample')}
          >
            <SelectButton
              label={column.title}
              text={getDestinationLabel(column)}
              isMuted={!isColumnMapped(column)}
              onPress={() => editColumn(column.index)}
            />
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
