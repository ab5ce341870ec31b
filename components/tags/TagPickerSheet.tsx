import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Sheet, type SheetControl } from '@/components/common/Sheet';
import { hasTagName } from '@/utils/tags';

import { TagChoices } from './TagChoices';

interface TagPickerSheetProps extends SheetControl {
  title: string;
  selectedNames: readonly string[];
  /** False where only existing tags make sense, as in a filter. */
  canCreate?: boolean;
  /** Receives the whole selection. The sheet closes itself. */
  onConfirm: (names: string[]) => void;
}

export function TagPickerSheet({
  isOpen,
  onClose,
  title,
  selectedNames,
  canCreate = true,
  onConfirm,
}: TagPickerSheetProps): ReactNode {
  const { t } = useTranslation(['contacts', 'common']);
  const [draftNames, setDraftNames] = useState<string[] | null>(null);
  const [searchText, setSearchText] = useState('');
  const names = draftNames ?? [...selectedNames];
  const typedName = searchText.trim();
  const addsTypedName = canCreate && typedName !== '' && !hasTagName(names, typedName);

  function closeSheet(): void {
    setDraftNames(null);
    setSearchText('');
    onClose();
  }

  function confirmSelection(): void {
    onConfirm(addsTypedName ? [...names, typedName] : names);
    closeSheet();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={title}
      isTall
      footer={
        <Button
          label={addsTypedName ? t('tags.addNamed', { name: typedName }) : t('common:actions.done')}
          onPress={confirmSelection}
        />
      }
    >
      <TagChoices
        selectedNames={names}
        canCreate={canCreate}
        onChange={setDraftNames}
        onSearchChange={setSearchText}
      />
    </Sheet>
  );
}
