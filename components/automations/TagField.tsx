import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { Sheet } from '@/components/common/Sheet';
import { PressableField } from '@/components/form/PressableField';
import { TagChoices } from '@/components/tags/TagChoices';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { FieldBinding } from '@/hooks/useForm';

/** Chooses or creates one tag. */
export function TagField({
  value,
  onChange,
  ...field
}: FieldBinding<string | null> & { placeholder: string }): ReactNode {
  const { t } = useTranslation('automations', { keyPrefix: 'fields' });
  const picker = useDisclosure();

  function selectTag(names: string[]): void {
    onChange(names.find((name) => name !== value) ?? null);
    picker.onClose();
  }

  return (
    <Card className="p-3.5">
      <PressableField
        {...field}
        label={t('tag')}
        icon="pricetag-outline"
        text={value}
        onPress={picker.onOpen}
        onClear={() => onChange(null)}
      />
      <Sheet {...picker} title={t('chooseTag')} isTall>
        <TagChoices selectedNames={value ? [value] : []} canCreate onChange={selectTag} />
      </Sheet>
    </Card>
  );
}
