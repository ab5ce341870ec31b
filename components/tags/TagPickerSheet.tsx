import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Sheet, type SheetControl } from '@/components/common/Sheet';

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
  const { t } = useTranslation();
  const [draftNames, setDraftNames] = useState<string[] | null>(null);
  const names = draftNames ?? [...selectedNames];

  function closeSheet(): void {
    setDraftNames(null);
    onClose();
  }

  function confirmSelection(): void {
    onConfirm(names);
    closeSheet();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={title}
      isTall
      footer={<Button label={t('actions.done')} onPress={confirmSelection} />}
    >
      <TagChoices selectedNames={names} canCreate={canCreate} onChange={setDraftNames} />
    </Sheet>
  );
}
